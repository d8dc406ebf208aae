// Package gallery lists the photos and videos that a member can read.
// It stores no items: each source queries the records of its own feature.
package gallery

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/pagination"
	"awning/internal/platform"
)

// source is a type of record whose images and videos enter the gallery. Every method applies the caller's access.
type source interface {
	// listItems returns the first query.RowLimit items that match query.
	listItems(db *gorm.DB, principal access.Principal, query pageQuery) ([]item, error)
	// listLatestImages returns the newest image of each location.
	listLatestImages(db *gorm.DB, principal access.Principal) ([]item, error)
	// countUnseen counts others' items created after seenAt. It may stop at platform.MaxBadgeCount.
	countUnseen(db *gorm.DB, principal access.Principal, seenAt time.Time) (int, error)
}

var sources = []source{messageSource{}, broadcastSource{}, photoRequestSource{}}

// pageQuery is the filters and the position of one page.
type pageQuery struct {
	api.ListGalleryItemsParams
	// After is nil on the first page.
	After    *itemKey
	RowLimit int
}

// Service holds the rules of the gallery.
type Service struct {
	*platform.Platform
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform) *Service {
	s := &Service{Platform: platform}
	event.RegisterResolver(s.Events, eventGallerySeen, event.ResolveToID)
	s.RegisterJoinHook(s.startSeenMarker)
	s.BadgeCounters["gallery"] = s.countUnseen
	return s
}

// ListItems returns one page of the items that the caller can read, with the newest first.
func (s *Service) ListItems(ctx context.Context, principal access.Principal, params api.ListGalleryItemsParams) (api.GalleryPage, error) {
	after, err := pagination.DecodeOptionalCursor[itemKey](params.Cursor)
	if err != nil {
		return api.GalleryPage{}, err
	}
	db, limit := s.DB.WithContext(ctx), pagination.GetLimit(params.Limit)
	items, err := mergeSources(db, principal, pageQuery{ListGalleryItemsParams: params, After: after, RowLimit: limit + 1})
	if err != nil {
		return api.GalleryPage{}, err
	}
	var page api.GalleryPage
	if items, page.NextCursor, err = pagination.CutPage(items, limit, getItemKey); err != nil {
		return api.GalleryPage{}, err
	}
	page.Items, err = presentItems(db, items)
	return page, err
}

// ListLatestImages returns the newest image that the caller can read of each location.
func (s *Service) ListLatestImages(ctx context.Context, principal access.Principal) (api.GalleryItemList, error) {
	db := s.DB.WithContext(ctx)
	var items []item
	for _, source := range sources {
		sourceItems, err := source.listLatestImages(db, principal)
		if err != nil {
			return api.GalleryItemList{}, err
		}
		items = append(items, sourceItems...)
	}
	slices.SortFunc(items, compareItems)
	var latestItems []item
	hasItem := map[uuid.UUID]bool{}
	for _, item := range items {
		if !hasItem[*item.LocationID] {
			hasItem[*item.LocationID] = true
			latestItems = append(latestItems, item)
		}
	}
	presentedItems, err := presentItems(db, latestItems)
	return api.GalleryItemList{Items: presentedItems}, err
}

func mergeSources(db *gorm.DB, principal access.Principal, query pageQuery) ([]item, error) {
	var items []item
	for _, source := range sources {
		sourceItems, err := source.listItems(db, principal, query)
		if err != nil {
			return nil, err
		}
		items = append(items, sourceItems...)
		slices.SortFunc(items, compareItems)
		// Once the page is full, the remaining sources need not read anything older than its last item.
		if len(items) >= query.RowLimit {
			query.From = new(items[query.RowLimit-1].CreatedAt)
		}
	}
	return items, nil
}

// restrictToDates applies the date filter to the created_at column of a query.
func (q pageQuery) restrictToDates(db *gorm.DB) *gorm.DB {
	if q.From != nil {
		db = db.Where("created_at >= ?", database.HideFromPlanner(q.From, "timestamptz"))
	}
	if q.To != nil {
		db = db.Where("created_at < ?", database.HideFromPlanner(q.To, "timestamptz"))
	}
	return db
}
