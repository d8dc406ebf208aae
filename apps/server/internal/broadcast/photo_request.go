package broadcast

import (
	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/event"
)

// PhotoRequestHooks run inside the transactions of a broadcast that has a PhotoRequestID. An error rolls the
// transaction back. Package photorequest, which imports this one, sets them during setup.
type PhotoRequestHooks struct {
	// Create runs once the receipts exist.
	Create   func(tx *event.Tx, sender access.Principal, broadcast Broadcast, input api.BroadcastInput) error
	MarkRead func(tx *event.Tx, recipient access.Principal, requestID uuid.UUID) error
	Delete   func(tx *event.Tx, sender access.Principal, requestID uuid.UUID) error
}
