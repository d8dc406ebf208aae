// Package idempotency makes a queued write take effect once, however often a client sends it.
package idempotency

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
// Every operation that requires a clientId must write through it: it checks the role and the trial after the key,
// so that the repeat of a stored write still succeeds after a demotion or on an expired organization.
// It returns 409 write_cancelled after Cancel, and 409 client_id_reused when another operation used clientID.
func Transact(ctx context.Context, events *event.Log, principal access.Principal, operation string, clientID uuid.UUID, write func(tx *event.Tx) error) (isRepeat bool, err error) {
	request := getRequestState(ctx)
	err = events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		previousOperation, err := takeKey(tx.DB, Key{MemberID: principal.MemberID, ClientID: clientID, Operation: operation})
		switch {
		case err != nil:
			return err
		case previousOperation == operation:
			isRepeat = true
			return nil
		case previousOperation == operationCancelled:
			return apperror.Conflict("write_cancelled", "clientId %s was cancelled before this write arrived", clientID)
		case previousOperation != "":
			return apperror.Conflict("client_id_reused", "clientId %s was used for %s", clientID, previousOperation)
		}
		if err := principal.CheckRole(request.requiredRole); err != nil {
			return err
		}
		if err := principal.CheckWritable(); err != nil {
			return err
		}
		return write(tx)
	})
	request.isStored = err == nil
	return isRepeat, err
}

// takeKey inserts key. When its ClientID is already taken, it returns the Operation of the stored key instead.
func takeKey(db *gorm.DB, key Key) (previousOperation string, err error) {
	// The insert waits on the unique index until a concurrent transaction with the same key ends.
	result := db.Exec("INSERT INTO idempotency_keys (member_id, client_id, operation) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		key.MemberID, key.ClientID, key.Operation)
	if result.Error != nil || result.RowsAffected > 0 {
		return "", result.Error
	}
	var storedKey Key
	err = db.Take(&storedKey, "member_id = ? AND client_id = ?", key.MemberID, key.ClientID).Error
	return storedKey.Operation, err
}
