package org

import (
	"context"
	"fmt"
	"sync"

	"golang.org/x/sync/errgroup"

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
	me.Badges, err = s.countBadges(ctx, principal)
	return me, err
}

// countBadges runs the counters in parallel.
func (s *Service) countBadges(ctx context.Context, principal access.Principal) (map[string]int, error) {
	badges := make(map[string]int, len(s.BadgeCounters))
	var mutex sync.Mutex
	var counters errgroup.Group
	for tabName, countBadge := range s.BadgeCounters {
		counters.Go(func() error {
			count, err := countBadge(ctx, principal)
			if err != nil {
				return fmt.Errorf("count the %s badge: %w", tabName, err)
			}
			mutex.Lock()
			defer mutex.Unlock()
			badges[tabName] = count
			return nil
		})
	}
	return badges, counters.Wait()
}
