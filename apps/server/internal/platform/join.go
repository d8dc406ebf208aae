package platform

import (
	"github.com/google/uuid"

	"awning/internal/event"
)

// JoinHook runs inside the transaction that starts a membership, or restarts a removed one.
// An error rolls the join back.
type JoinHook func(tx *event.Tx, orgID, memberID uuid.UUID) error

// RegisterJoinHook adds hook. Call it during setup only.
func (p *Platform) RegisterJoinHook(hook JoinHook) {
	p.joinHooks = append(p.joinHooks, hook)
}

// RunJoinHooks runs every hook, in the order of registration.
func (p *Platform) RunJoinHooks(tx *event.Tx, orgID, memberID uuid.UUID) error {
	for _, hook := range p.joinHooks {
		if err := hook(tx, orgID, memberID); err != nil {
			return err
		}
	}
	return nil
}
