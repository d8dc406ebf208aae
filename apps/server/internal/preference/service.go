package preference

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/chat"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/job"
	"awning/internal/platform"
	"awning/internal/push"
)

const eventPreferencesUpdated event.Type = "preferences.updated"

// Service holds the rules of preferences.
type Service struct {
	*platform.Platform
	chat          *chat.Service
	notifications *push.Service
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, chatService *chat.Service, notifications *push.Service) *Service {
	s := &Service{Platform: platform, chat: chatService, notifications: notifications}
	event.RegisterResolver(s.Events, eventPreferencesUpdated, event.ResolveRows(presentRows, func(item api.Preferences) uuid.UUID { return item.ID }))
	notifications.FilterRecipients = s.excludeQuietMembers
	notifications.RegisterComposer(eventQuietHoursEnded, s.composeSummary)
	s.Jobs.Register(job.Job{Name: SummaryJobName, Interval: time.Minute, Run: s.queueDueSummaries})
	return s
}

// GetPreferences returns the caller's preferences.
func (s *Service) GetPreferences(ctx context.Context, principal access.Principal) (api.Preferences, error) {
	preferences := newDefaults(principal)
	err := s.DB.WithContext(ctx).Find(&preferences).Error
	return presentPreferences(preferences), err
}

// updatePreferences applies change under the lock of the caller's row, which it creates when missing.
func updatePreferences(tx *event.Tx, principal access.Principal, change func(*Preferences)) error {
	preferences := newDefaults(principal)
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&preferences).Error; err != nil {
		return err
	}
	if err := tx.Clauses(database.ForUpdate).Take(&preferences).Error; err != nil {
		return err
	}
	change(&preferences)
	preferences.Version++
	tx.Emit(eventPreferencesUpdated, principal.MemberID, audience.ForMember(principal.MemberID))
	return tx.Select("*").Updates(&preferences).Error
}

func newDefaults(principal access.Principal) Preferences {
	return Preferences{ID: principal.MemberID, OrgID: principal.OrgID, MutedIDs: []uuid.UUID{}, BlockedMemberIDs: []uuid.UUID{}}
}

func setIncluded(ids []uuid.UUID, id uuid.UUID, isIncluded bool) []uuid.UUID {
	ids = slices.DeleteFunc(ids, func(candidate uuid.UUID) bool { return candidate == id })
	if isIncluded {
		return append(ids, id)
	}
	return ids
}

func presentPreferences(row Preferences) api.Preferences {
	return api.Preferences{ID: row.ID, MutedIDs: row.MutedIDs, BlockedMemberIDs: row.BlockedMemberIDs, QuietHours: row.QuietHours, Version: row.Version}
}

func presentRows(_ *gorm.DB, rows []Preferences) ([]api.Preferences, error) {
	items := make([]api.Preferences, len(rows))
	for index, row := range rows {
		items[index] = presentPreferences(row)
	}
	return items, nil
}
