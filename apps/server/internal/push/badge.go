package push

import (
	"context"
	"fmt"
	"maps"
	"strconv"

	"awning/internal/access"
)

const (
	badgeKey = "badge"
	// maxBadgeRecipients bounds the queries of one delivery, because each count takes several. Above it the icon
	// keeps its number until the next notification or launch.
	maxBadgeRecipients = 250
)

// iconBadgeTabs add up to the number on the app icon. The gallery is left out: its photos already count as messages.
var iconBadgeTabs = []string{"workspaces", "broadcasts", "photoRequests", "tasks", "forms"}

// addBadge returns data with the recipient's icon badge count. It returns data itself unless recipient.NeedsBadge.
func (s *Service) addBadge(ctx context.Context, data map[string]string, recipient recipient) (map[string]string, error) {
	if !recipient.NeedsBadge {
		return data, nil
	}
	badgeCount, err := s.CountIconBadge(ctx, recipient.Principal)
	if err != nil {
		return nil, err
	}
	dataWithBadge := map[string]string{badgeKey: strconv.Itoa(badgeCount)}
	maps.Copy(dataWithBadge, data)
	return dataWithBadge, nil
}

// CountIconBadge returns the number on the member's app icon.
func (s *Service) CountIconBadge(ctx context.Context, principal access.Principal) (int, error) {
	badgeCount := 0
	for _, tabName := range iconBadgeTabs {
		if countBadge, ok := s.BadgeCounters[tabName]; ok {
			tabCount, err := countBadge(ctx, principal)
			if err != nil {
				return 0, fmt.Errorf("count the %s badge: %w", tabName, err)
			}
			badgeCount += tabCount
		}
	}
	return badgeCount, nil
}

// SplitBadge separates the data that a Sender receives into the icon badge count, nil when absent, and the rest.
func SplitBadge(data map[string]string) (badgeCount *int, appData map[string]string) {
	appData = maps.Clone(data)
	delete(appData, badgeKey)
	if count, err := strconv.Atoi(data[badgeKey]); err == nil {
		badgeCount = &count
	}
	return badgeCount, appData
}
