package idempotency

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
)

// operationCancelled is the Operation of a key that Cancel took before its write arrived.
const operationCancelled = "cancelled"

// Cancel makes Transact refuse the caller's write with clientID from now on, unless that write is already stored.
// It waits for a write in progress, so wasStored is final. A repeat returns the same result.
func Cancel(db *gorm.DB, principal access.Principal, clientID uuid.UUID) (wasStored bool, err error) {
	previousOperation, err := takeKey(db, Key{MemberID: principal.MemberID, ClientID: clientID, Operation: operationCancelled})
	return previousOperation != "" && previousOperation != operationCancelled, err
}

// Handler serves POST /write-cancellations.
type Handler struct {
	DB *gorm.DB
}

func (h Handler) CancelWrite(ctx context.Context, request api.CancelWriteRequestObject) (api.CancelWriteResponseObject, error) {
	wasStored, err := Cancel(h.DB.WithContext(ctx), access.GetPrincipal(ctx), request.Body.WriteID)
	return api.CancelWrite200JSONResponse{WasStored: wasStored}, err
}
