package preference

import (
	"context"
	"slices"
	"time"
	_ "time/tzdata" // The release image has no zone files.

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/idempotency"
)

const minutesPerDay = 24 * 60

// SetQuietHours replaces the caller's quiet hours, or clears them when input has none.
// It returns 400 invalid_input for an empty period or an unknown time zone.
func (s *Service) SetQuietHours(ctx context.Context, principal access.Principal, input api.QuietHoursInput) (api.Preferences, error) {
	if hours := input.QuietHours; hours != nil {
		if hours.StartMinute == hours.EndMinute {
			return api.Preferences{}, apperror.InvalidField("quietHours.endMinute", "must differ from startMinute")
		}
		if _, err := time.LoadLocation(hours.TimeZone); err != nil || hours.TimeZone == "Local" {
			return api.Preferences{}, apperror.InvalidField("quietHours.timeZone", "is not an IANA time zone")
		}
	}
	_, err := idempotency.Transact(ctx, s.Events, principal, "setQuietHours", input.ClientID, func(tx *event.Tx) error {
		return updatePreferences(tx, principal, func(preferences *Preferences) {
			preferences.QuietHours = input.QuietHours
			if preferences.SummaryDueAt != nil {
				// The summary is held again if the new hours are in effect.
				preferences.SummaryDueAt = new(s.Clock.Now())
			}
		})
	})
	if err != nil {
		return api.Preferences{}, err
	}
	return s.GetPreferences(ctx, principal)
}

// excludeQuietMembers is the push.RecipientFilter. It schedules a summary for each member that it leaves out.
func (s *Service) excludeQuietMembers(ctx context.Context, memberIDs []uuid.UUID) ([]uuid.UUID, error) {
	db := s.DB.WithContext(ctx)
	var rows []Preferences
	err := db.Select("id", "quiet_hours", "summary_due_at").Find(&rows, "id = ANY(?) AND quiet_hours IS NOT NULL", database.UUIDArray(memberIDs)).Error
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	locations := map[string]*time.Location{}
	isHeld := map[uuid.UUID]bool{}
	unscheduledIDsByEnd := map[time.Time]database.UUIDArray{}
	for _, row := range rows {
		zoneName := row.QuietHours.TimeZone
		if locations[zoneName] == nil {
			if locations[zoneName], err = time.LoadLocation(zoneName); err != nil {
				return nil, err
			}
		}
		end, isQuiet := getQuietEnd(*row.QuietHours, now.In(locations[zoneName]))
		isHeld[row.ID] = isQuiet
		if isQuiet && row.SummaryDueAt == nil {
			unscheduledIDsByEnd[end] = append(unscheduledIDsByEnd[end], row.ID)
		}
	}
	for end, ids := range unscheduledIDsByEnd {
		if err := db.Exec("UPDATE preferences SET summary_due_at = ? WHERE id = ANY(?)", end, ids).Error; err != nil {
			return nil, err
		}
	}
	return slices.DeleteFunc(slices.Clone(memberIDs), func(memberID uuid.UUID) bool { return isHeld[memberID] }), nil
}

// getQuietEnd reports whether the wall clock of localNow is within hours, and returns the end of that period in UTC.
func getQuietEnd(hours api.QuietHours, localNow time.Time) (end time.Time, isQuiet bool) {
	minute := localNow.Hour()*60 + localNow.Minute()
	elapsedMinutes := (minute - hours.StartMinute + minutesPerDay) % minutesPerDay
	periodMinutes := (hours.EndMinute - hours.StartMinute + minutesPerDay) % minutesPerDay
	year, month, day := localNow.Date()
	end = time.Date(year, month, day, 0, minute+periodMinutes-elapsedMinutes, 0, 0, localNow.Location())
	return end.UTC(), elapsedMinutes < periodMinutes
}
