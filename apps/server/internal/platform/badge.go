package platform

import (
	"context"

	"gorm.io/gorm"

	"awning/internal/access"
)

// MaxBadgeCount is where every badge and unread count stops.
const MaxBadgeCount = 100

// BadgeCounter returns the count on one tab for a member.
type BadgeCounter func(ctx context.Context, principal access.Principal) (int, error)

// CountUpToBadgeLimit counts the rows of selection, and reads at most MaxBadgeCount of them.
func CountUpToBadgeLimit(db, selection *gorm.DB) (int, error) {
	var rowCount int
	err := db.Raw("SELECT count(*) FROM (?) capped", selection.Limit(MaxBadgeCount)).Scan(&rowCount).Error
	return rowCount, err
}
