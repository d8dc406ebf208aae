package org

import (
	"context"
	"fmt"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/auth"
)

// GetMe returns the caller's account and renews their session.
func (s *Service) GetMe(ctx context.Context, principal access.Principal) (api.Me, error) {
	db := s.DB.WithContext(ctx)
	var user auth.User
	if err := db.Take(&user, "id = ?", principal.UserID).Error; err != nil {
		return api.Me{}, err
	}
	renewedToken, err := s.sessions.RenewSession(ctx, principal)
	if err != nil {
		return api.Me{}, err
	}
	me := api.Me{User: api.User{ID: user.ID, Email: user.Email}, ServerTime: s.Clock.Now(), Badges: map[string]int{}, RenewedToken: renewedToken}
	if !principal.IsMember() {
		return me, nil
	}

	// Read the counter first: each later change reaches the client as an event.
	counter, err := s.Events.GetCounter(ctx, principal.OrgID)
	if err != nil {
		return api.Me{}, err
	}
	member, err := getMember(db, principal.OrgID, principal.MemberID)
	if err != nil {
		return api.Me{}, err
	}
	org, err := s.getOrg(db, principal.OrgID)
	if err != nil {
		return api.Me{}, err
	}
	me.EventSequence, me.Member, me.Org = counter.Sequence, &member, &org
	for tabName, countBadge := range s.BadgeCounters {
		if me.Badges[tabName], err = countBadge(ctx, principal); err != nil {
			return api.Me{}, fmt.Errorf("count the %s badge: %w", tabName, err)
		}
	}
	return me, nil
}
