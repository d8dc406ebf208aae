package org

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/apperror"
	"awning/internal/event"
)

// purgeDelay gives every instance time to read the event that closes the last sockets.
const purgeDelay = 10 * time.Minute

// CloseOrg deletes the caller's organization with all its data. It returns 409 members_remain unless the caller is
// the only active member.
func (s *Service) CloseOrg(ctx context.Context, principal access.Principal) error {
	return s.transactWithOrgLock(ctx, principal.OrgID, func(tx *event.Tx) error {
		var otherCount int64
		if err := tx.Model(&Member{}).Where("org_id = ? AND active AND id <> ?", principal.OrgID, principal.MemberID).Count(&otherCount).Error; err != nil {
			return err
		}
		if otherCount > 0 {
			return apperror.Conflict("members_remain", "the organization has %d other active members", otherCount)
		}
		// This event needs the next sequence, so the counter stays until purgeClosedOrgs.
		tx.EmitAccessChanged(principal.OrgID, principal.MemberID)
		return deleteOrgRows(tx.DB, principal.OrgID, "event_counters")
	})
}

// purgeClosedOrgs deletes the last event and the counter of each closed organization, with any rows that a request that
// was in progress at the time has stored.
func (s *Service) purgeClosedOrgs(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var orgIDs []uuid.UUID
	err := db.Raw(`
		SELECT org_id FROM event_counters c
		WHERE NOT EXISTS (SELECT 1 FROM orgs WHERE id = c.org_id)
			AND NOT EXISTS (SELECT 1 FROM events WHERE org_id = c.org_id AND sequence = c.sequence AND created_at > ?)`,
		s.Clock.Now().Add(-purgeDelay)).Scan(&orgIDs).Error
	if err != nil {
		return err
	}
	for _, orgID := range orgIDs {
		if err := deleteOrgRows(db, orgID); err != nil {
			return err
		}
	}
	return nil
}

// deleteOrgRows deletes from every table that has an org_id column, so a new table cannot be forgotten.
// It keeps the attachments: their cleanup job deletes each row with its blobs, now that no link remains.
func deleteOrgRows(db *gorm.DB, orgID uuid.UUID, keptTables ...string) error {
	var tableNames []string
	err := db.Raw(`
		SELECT quote_ident(table_name) FROM information_schema.columns
		WHERE table_schema = current_schema() AND column_name = 'org_id' AND table_name NOT IN ?`,
		append(keptTables, "attachments")).Scan(&tableNames).Error
	if err != nil {
		return err
	}
	// One statement checks the foreign keys once, at its end, so the order of the tables does not matter.
	var statement strings.Builder
	statement.WriteString("WITH keys AS (DELETE FROM idempotency_keys WHERE member_id IN (SELECT id FROM members WHERE org_id = @org))")
	for index, tableName := range tableNames {
		fmt.Fprintf(&statement, ", deletion_%d AS (DELETE FROM %s WHERE org_id = @org)", index, tableName)
	}
	statement.WriteString(" DELETE FROM orgs WHERE id = @org")
	return db.Exec(statement.String(), sql.Named("org", orgID)).Error
}
