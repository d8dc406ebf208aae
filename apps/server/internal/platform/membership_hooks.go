package platform

import (
	"github.com/google/uuid"

	"awning/internal/event"
)

// MembershipHook runs inside the transaction that starts or ends a membership. An error rolls that transaction back.
type MembershipHook func(tx *event.Tx, orgID, memberID uuid.UUID) error

// RegisterJoinHook adds a hook for the start of a membership, or the restart of a removed one. Call it during setup only.
func (p *Platform) RegisterJoinHook(hook MembershipHook) { p.joinHooks = append(p.joinHooks, hook) }

// RegisterRemovalHook adds a hook for removal, leaving and account deletion, which runs when the member's row is
// already inactive. Call it during setup only.
func (p *Platform) RegisterRemovalHook(hook MembershipHook) {
	p.removalHooks = append(p.removalHooks, hook)
}

// RunJoinHooks runs every join hook, in the order of registration.
func (p *Platform) RunJoinHooks(tx *event.Tx, orgID, memberID uuid.UUID) error {
	return runHooks(p.joinHooks, tx, orgID, memberID)
}

// RunRemovalHooks runs every removal hook, in the order of registration.
func (p *Platform) RunRemovalHooks(tx *event.Tx, orgID, memberID uuid.UUID) error {
	return runHooks(p.removalHooks, tx, orgID, memberID)
}

func runHooks(hooks []MembershipHook, tx *event.Tx, orgID, memberID uuid.UUID) error {
	for _, hook := range hooks {
		if err := hook(tx, orgID, memberID); err != nil {
			return err
		}
	}
	return nil
}
