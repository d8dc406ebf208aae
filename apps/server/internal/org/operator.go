package org

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/clock"
	"awning/internal/event"
)

const maxExtensionDays = 3650

// Operator performs the commands of `awning org`. It needs no running server: every instance polls the event log,
// so open apps learn of a change at once.
type Operator struct {
	db     *gorm.DB
	clock  clock.Clock
	events *event.Log
}

// Summary is an organization with its current status, for an operator to identify.
type Summary struct {
	Org
	MemberCount int
	// AdminEmails is comma-separated.
	AdminEmails string
}

// NewOperator returns an operator on a migrated database.
func NewOperator(db *gorm.DB, clock clock.Clock) *Operator {
	return &Operator{db: db, clock: clock, events: event.NewLog(db, clock, audience.NewRegistry())}
}

// ListOrgs returns every organization in name order.
func (o *Operator) ListOrgs(ctx context.Context) ([]Summary, error) {
	var summaries []Summary
	err := o.db.WithContext(ctx).Raw(`
		SELECT o.*, count(*) AS member_count, string_agg(u.email, ',' ORDER BY u.email) FILTER (WHERE m.role = 'admin') AS admin_emails
		FROM orgs o JOIN members m ON m.org_id = o.id AND m.active LEFT JOIN users u ON u.id = m.user_id
		GROUP BY o.id ORDER BY lower(o.name), o.created_at`).Scan(&summaries).Error
	for index, summary := range summaries {
		summaries[index].Status = access.GetOrgStatus(summary.Status, summary.TrialEndsAt, o.clock.Now())
	}
	return summaries, err
}

// ActivateOrg ends the trial restriction for good.
func (o *Operator) ActivateOrg(ctx context.Context, orgID uuid.UUID) (Org, error) {
	return changeOrg(ctx, o.events, orgID, func(org *Org) error {
		org.Status = api.OrgStatusActive
		return nil
	})
}

// ExtendTrial adds dayCount days to a running trial, or restarts an ended one for dayCount days from now.
func (o *Operator) ExtendTrial(ctx context.Context, orgID uuid.UUID, dayCount int) (Org, error) {
	if dayCount < 1 || dayCount > maxExtensionDays {
		return Org{}, fmt.Errorf("days is %d, expected 1 to %d", dayCount, maxExtensionDays)
	}
	return changeOrg(ctx, o.events, orgID, func(org *Org) error {
		if org.Status == api.OrgStatusActive {
			return fmt.Errorf("organization %s is active and has no trial to extend", orgID)
		}
		if now := o.clock.Now(); org.TrialEndsAt.Before(now) {
			org.TrialEndsAt = now
		}
		org.Status, org.TrialEndsAt = api.OrgStatusTrial, org.TrialEndsAt.Add(time.Duration(dayCount)*day)
		return nil
	})
}
