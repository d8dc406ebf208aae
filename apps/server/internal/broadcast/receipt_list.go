package broadcast

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/pagination"
	"awning/internal/text"
)

const (
	sortNameSQL    = "lower(members.display_name)"
	completedAtSQL = "coalesce(acknowledged_at, read_at)"
)

// sortedReceipt is a receipt with the value that orders its list.
type sortedReceipt struct {
	Receipt
	SortName    string
	CompletedAt time.Time
}

type nameKey struct {
	SortName string    `json:"name"`
	MemberID uuid.UUID `json:"id"`
}

// ListReceipts returns one page of the pending or the completed receipts of a broadcast.
// It returns 403 forbidden unless the caller is the sender.
func (s *Service) ListReceipts(ctx context.Context, principal access.Principal, broadcastID uuid.UUID, params api.ListBroadcastReceiptsParams) (api.BroadcastReceiptPage, error) {
	db := s.DB.WithContext(ctx)
	broadcast, err := findBroadcast(db, principal, broadcastID)
	if err != nil {
		return api.BroadcastReceiptPage{}, err
	}
	if err := checkSender(principal, broadcast); err != nil {
		return api.BroadcastReceiptPage{}, err
	}
	page := api.BroadcastReceiptPage{Items: []api.BroadcastReceipt{}}
	if broadcast.RetractedAt != nil {
		return page, nil
	}

	query := db.Model(&Receipt{}).Where("broadcast_id = ?", broadcastID)
	if params.Q != nil {
		memberIDs, err := searchMembers(db, principal.OrgID, *params.Q)
		if err != nil {
			return api.BroadcastReceiptPage{}, err
		}
		query = query.Where(database.BuildIDFilter("member_id", memberIDs))
	}
	var rows []sortedReceipt
	pageParams := pagination.Params{Cursor: params.Cursor, Limit: params.Limit}
	if params.Status == api.ReceiptStatusPending {
		rows, page.NextCursor, err = findPendingPage(db, broadcast, query, pageParams)
	} else {
		rows, page.NextCursor, err = findCompletedPage(query, pageParams)
	}
	for _, row := range rows {
		page.Items = append(page.Items, presentReceipt(row.Receipt))
	}
	return page, err
}

// findPendingPage reads the members in name order and stops when the page is full, so it sorts nothing.
// IS TRUE keeps the subquery a hashed filter. As a join, it would discard the index order.
func findPendingPage(db *gorm.DB, broadcast Broadcast, receipts *gorm.DB, params pagination.Params) ([]sortedReceipt, *string, error) {
	query := db.Table("members").Select("receipt.*, "+sortNameSQL+" AS sort_name").
		Joins("CROSS JOIN LATERAL (SELECT * FROM broadcast_receipts WHERE broadcast_id = ? AND member_id = members.id LIMIT 1) receipt", broadcast.ID).
		Where("members.org_id = ? AND (members.id IN (?)) IS TRUE", broadcast.OrgID, receipts.Select("member_id").Where("is_pending")).
		Order("sort_name, members.id")
	return pagination.Find(query, params,
		func(query *gorm.DB, key nameKey) *gorm.DB {
			return query.Where("("+sortNameSQL+", members.id) > (?, ?)", key.SortName, key.MemberID)
		},
		func(row sortedReceipt) nameKey { return nameKey{SortName: row.SortName, MemberID: row.MemberID} })
}

func findCompletedPage(query *gorm.DB, params pagination.Params) ([]sortedReceipt, *string, error) {
	query = query.Select("*, " + completedAtSQL + " AS completed_at").Where("NOT is_pending")
	return pagination.FindNewestFirst(query, params, completedAtSQL, "member_id",
		func(row sortedReceipt) pagination.Key { return pagination.Key{Time: row.CompletedAt, ID: row.MemberID} })
}

// searchMembers returns the active members whose name or location contains term. Names have no search column,
// so they are normalized here.
func searchMembers(db *gorm.DB, orgID uuid.UUID, term string) (database.UUIDArray, error) {
	var members []struct {
		ID                        uuid.UUID
		DisplayName, LocationName string
	}
	err := db.Raw(`
		SELECT members.id, display_name, coalesce(locations.name, '') AS location_name
		FROM members LEFT JOIN locations ON locations.id = location_id
		WHERE members.org_id = ? AND active`, orgID).Scan(&members).Error
	normalizedTerm := text.NormalizeForSearch(term)
	var memberIDs database.UUIDArray
	for _, member := range members {
		if strings.Contains(text.NormalizeForSearch(member.DisplayName, member.LocationName), normalizedTerm) {
			memberIDs = append(memberIDs, member.ID)
		}
	}
	return memberIDs, err
}
