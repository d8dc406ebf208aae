package idempotency

import (
	"context"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/event"
)

// TransactWithoutTrialCheck is Transact for an operation that declares x-allowed-when-expired.
func TransactWithoutTrialCheck(ctx context.Context, events *event.Log, principal access.Principal, operation string, clientID uuid.UUID, write func(tx *event.Tx) error) (isRepeat bool, err error) {
	principal.OrgStatus = api.OrgStatusActive
	return Transact(ctx, events, principal, operation, clientID, write)
}
