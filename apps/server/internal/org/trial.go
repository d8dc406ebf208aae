package org

import (
	"context"
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/event"
)

const day = 24 * time.Hour

// TrialDuration is the length of the free trial.
const TrialDuration = 30 * day

// countDaysLeft rounds up, and is zero from trialEndsAt on.
func countDaysLeft(trialEndsAt, now time.Time) int {
	return max(0, int((trialEndsAt.Sub(now)+day-1)/day))
}

// expireTrials stores the status of ended trials and emits org.updated. The write check does not depend on it.
func (s *Service) expireTrials(ctx context.Context) error {
	const hasEnded = "status = 'trial' AND trial_ends_at <= ?"
	now := s.Clock.Now()
	var orgIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&Org{}).Where(hasEnded, now).Pluck("id", &orgIDs).Error; err != nil {
		return err
	}
	for _, orgID := range orgIDs {
		err := s.Events.Transact(ctx, orgID, func(tx *event.Tx) error {
			// The repeated condition skips an organization that another instance or an operator has changed since.
			result := tx.Exec("UPDATE orgs SET status = ?, version = version + 1 WHERE id = ? AND "+hasEnded, api.OrgStatusExpired, orgID, now)
			if result.RowsAffected > 0 {
				tx.Emit(eventOrgUpdated, orgID, audience.ForOrg(orgID))
			}
			return result.Error
		})
		if err != nil {
			return err
		}
	}
	return nil
}
