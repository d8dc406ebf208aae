package broadcast

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/audience"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/idempotency"
	"awning/internal/org"
	"awning/internal/text"
)

var errEmptyAudience = apperror.New(http.StatusBadRequest, "empty_audience", "the audience has no active member other than the sender")

// SendBroadcast stores a broadcast and fixes its recipients, once for each clientId. The number of queries does
// not depend on the number of recipients. It returns 400 empty_audience, 403 trial_expired and 409 attachment_missing.
func (s *Service) SendBroadcast(ctx context.Context, principal access.Principal, input api.BroadcastInput) (api.Broadcast, error) {
	_, err := idempotency.Transact(ctx, s.Events, principal, "sendBroadcast", input.ClientID, func(tx *event.Tx) error {
		broadcast, err := s.createBroadcast(tx.DB, principal, input)
		if err != nil {
			return err
		}
		if broadcast.Audience == api.BroadcastAudienceTeams {
			if err := createTeams(tx.DB, broadcast, input.TeamIDs); err != nil {
				return err
			}
		}
		recipientCount, err := createReceipts(tx.DB, broadcast)
		if err != nil {
			return err
		}
		if recipientCount == 0 {
			return errEmptyAudience
		}
		if broadcast.PhotoRequestID != nil {
			if err := s.PhotoRequestHooks.Create(tx, principal, broadcast, input); err != nil {
				return err
			}
		}
		tx.Emit(eventBroadcastNew, broadcast.ID, getAudience(broadcast.ID))
		tx.Emit(eventBroadcastStats, broadcast.ID, audience.ForMember(broadcast.SenderID))
		return tx.Create(&Stats{ID: broadcast.ID, OrgID: broadcast.OrgID, RecipientCount: recipientCount, PendingCount: recipientCount, Version: 1}).Error
	})
	if err != nil {
		return api.Broadcast{}, err
	}
	return s.GetBroadcast(ctx, principal, input.ClientID)
}

func (s *Service) createBroadcast(db *gorm.DB, principal access.Principal, input api.BroadcastInput) (Broadcast, error) {
	title, err := text.CleanName("title", input.Title)
	if err != nil {
		return Broadcast{}, err
	}
	if _, err := s.attachments.Link(db, principal, getAttachmentRecord(input.ClientID), input.AttachmentIDs); err != nil {
		return Broadcast{}, err
	}
	broadcast := Broadcast{
		ID:          input.ClientID,
		OrgID:       principal.OrgID,
		SenderID:    principal.MemberID,
		Title:       title,
		Body:        strings.TrimSpace(input.Body),
		Audience:    input.Audience,
		IsDirective: input.IsDirective,
		SearchText:  text.NormalizeForSearch(title, input.Body),
		CreatedAt:   s.Clock.Now(),
		Version:     1,
	}
	if input.PhotoRequest != nil {
		broadcast.PhotoRequestID = new(uuid.New())
	}
	return broadcast, db.Create(&broadcast).Error
}

func createTeams(db *gorm.DB, broadcast Broadcast, teamIDs []uuid.UUID) error {
	if err := org.CheckTeams(db, broadcast.OrgID, teamIDs); err != nil {
		return err
	}
	return db.Exec("INSERT INTO broadcast_teams (broadcast_id, org_id, team_id) SELECT ?, ?, unnest(?::uuid[])",
		broadcast.ID, broadcast.OrgID, database.UUIDArray(database.DeduplicateIDs(teamIDs))).Error
}

func createReceipts(db *gorm.DB, broadcast Broadcast) (recipientCount int, err error) {
	// A removal locks the organization too, so it either precedes this insert or deletes the receipt afterwards.
	if err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Take(&org.Org{}, "id = ?", broadcast.OrgID).Error; err != nil {
		return 0, err
	}
	recipients := db.Model(&org.Member{}).Select("id").Where("org_id = ? AND active AND id <> ?", broadcast.OrgID, broadcast.SenderID)
	if broadcast.Audience == api.BroadcastAudienceTeams {
		recipients = recipients.Where("id IN (SELECT member_id FROM team_members JOIN broadcast_teams USING (team_id) WHERE broadcast_id = ?)", broadcast.ID)
	}
	result := db.Exec(`
		INSERT INTO broadcast_receipts (id, org_id, broadcast_id, member_id, sent_at, is_pending, version)
		SELECT gen_random_uuid(), ?, ?, recipients.id, ?, true, 1 FROM (?) recipients`,
		broadcast.OrgID, broadcast.ID, broadcast.CreatedAt, recipients)
	return int(result.RowsAffected), result.Error
}
