// Package search finds the records that a member can read. Each source queries the search_text column of its own feature.
package search

import (
	"context"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/pagination"
	"awning/internal/platform"
)

// source is a type of searchable record.
type source struct {
	types []api.SearchType
	// find returns the newest query.RowLimit matches that the caller can read.
	find func(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error)
}

var sources = []source{
	{[]api.SearchType{api.SearchTypeMessage, api.SearchTypeFile}, findMessages},
	{[]api.SearchType{api.SearchTypeFile}, findAttachedFiles},
	{[]api.SearchType{api.SearchTypeTask}, findTasks},
	{[]api.SearchType{api.SearchTypeForm}, findForms},
	{[]api.SearchType{api.SearchTypeBroadcast}, findBroadcasts},
}

// Service holds the rules of search.
type Service struct {
	*platform.Platform
}

// Setup returns the service.
func Setup(platform *platform.Platform) *Service {
	return &Service{Platform: platform}
}

// ListResults returns one page of the records that contain every word of params.Q, with the newest first.
// It returns 400 invalid_input when Q has no word.
func (s *Service) ListResults(ctx context.Context, principal access.Principal, params api.ListSearchResultsParams) (api.SearchPage, error) {
	query, err := parseQuery(params)
	if err != nil {
		return api.SearchPage{}, err
	}
	db := s.DB.WithContext(ctx)
	results, err := findResults(db, principal, query)
	if err != nil {
		return api.SearchPage{}, err
	}
	var page api.SearchPage
	if results, page.NextCursor, err = pagination.CutPage(results, pagination.GetLimit(params.Limit), getResultKey); err != nil {
		return api.SearchPage{}, err
	}
	page.Items, err = presentResults(db, results, query.TypedWords)
	return page, err
}

// findResults queries the sources in parallel, and merges their results.
func findResults(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	resultsBySource := make([][]result, len(sources))
	var searches errgroup.Group
	for index, source := range sources {
		if query.Type == nil || slices.Contains(source.types, *query.Type) {
			searches.Go(func() (err error) {
				resultsBySource[index], err = source.find(db, principal, query)
				return err
			})
		}
	}
	err := searches.Wait()
	results := slices.Concat(resultsBySource...)
	slices.SortFunc(results, func(a, b result) int { return pagination.CompareNewestFirst(getResultKey(a), getResultKey(b)) })
	return results, err
}
