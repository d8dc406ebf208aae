// Package idempotency makes a queued write take effect once, however often a client sends it.
package idempotency

import (
	"context"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/apperror"
	"awning/internal/event"
)

// Key records that a member's write has taken effect. Keys are permanent, because an outbox has no age limit.
type Key struct {
	MemberID  uuid.UUID `gorm:"type:uuid;primaryKey"`
	ClientID  uuid.UUID `gorm:"type:uuid;primaryKey"`
	Operation string    `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Key) TableName() string { return "idempotency_keys" }

// Models lists the tables of this package.
var Models = []any{&Key{}}

// Transact runs write unless principal has already used clientID, in which case it reports a repeat.
// Every operation that requires a clientId must write through it: it performs the trial check, after the key
// check, so that the repeat of a stored write still succeeds on an expired organization.
// A clientID that was used for another operation is 409 client_id_reused.
func Transact(ctx context.Context, events *event.Log, principal access.Principal, operation string, clientID uuid.UUID, write func(tx *event.Tx) error) (isRepeat bool, err error) {
	err = events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		// A concurrent repeat waits on the unique index until the first transaction ends.
		result := tx.Exec("INSERT INTO idempotency_keys (member_id, client_id, operation) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
			principal.MemberID, clientID, operation)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			isRepeat = true
			return checkSameOperation(tx, principal.MemberID, clientID, operation)
		}
		if err := principal.CheckWritable(); err != nil {
			return err
		}
		return write(tx)
	})
	return isRepeat, err
}

func checkSameOperation(tx *event.Tx, memberID, clientID uuid.UUID, operation string) error {
	var key Key
	if err := tx.Take(&key, "member_id = ? AND client_id = ?", memberID, clientID).Error; err != nil {
		return err
	}
	if key.Operation != operation {
		return apperror.Conflict("client_id_reused", "clientId %s was used for %s", clientID, key.Operation)
	}
	return nil
}
