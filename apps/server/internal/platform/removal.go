package platform

import (
	"github.com/google/uuid"

	"awning/internal/event"
)

// RemovalHook runs inside the transaction that ends a membership: removal, leaving and account deletion.
// The member's row is already inactive. An error rolls the removal back.
type RemovalHook func(tx *event.Tx, orgID, memberID uuid.UUID) error

// RegisterRemovalHook adds hook. Call it during setup only.
func (p *Platform) RegisterRemovalHook(hook RemovalHook) {
	p.removalHooks = append(p.removalHooks, hook)
}

// RunRemovalHooks runs every hook, in the order of registration.
func (p *Platform) RunRemovalHooks(tx *event.Tx, orgID, memberID uuid.UUID) error {
	for _, hook := range p.removalHooks {
		if err := hook(tx, orgID, memberID); err != nil {
			return err
		}
	}
	return nil
}
