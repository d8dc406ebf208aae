package search

import (
	"slices"
	"strings"

	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/pagination"
	"awning/internal/text"
)

// pageQuery is the words, the filter and the position of one page.
type pageQuery struct {
	// Words are as typed.
	Words []string
	// patterns holds the LIKE pattern of each word.
	patterns []string
	Type     *api.SearchType
	// After is nil on the first page.
	After    *pagination.Key
	RowLimit int
}

var wildcardEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

func parseQuery(params api.ListSearchResultsParams) (query pageQuery, err error) {
	query = pageQuery{Words: strings.Fields(params.Q), Type: params.Type, RowLimit: pagination.GetLimit(params.Limit) + 1}
	for _, word := range query.Words {
		normalizedWord := text.NormalizeForSearch(word)
		pattern := "%" + wildcardEscaper.Replace(normalizedWord) + "%"
		if normalizedWord != "" && !slices.Contains(query.patterns, pattern) {
			query.patterns = append(query.patterns, pattern)
		}
	}
	if len(query.patterns) == 0 {
		return query, apperror.InvalidField("q", "must contain a word")
	}
	query.After, err = pagination.DecodeOptionalCursor[pagination.Key](params.Cursor)
	return query, err
}

// restrictToMatches limits db to the rows whose search_text column contains every word.
func (q pageQuery) restrictToMatches(db *gorm.DB) *gorm.DB {
	for _, pattern := range q.patterns {
		db = db.Where("search_text LIKE ?", pattern)
	}
	return db
}

// restrictToPosition limits db to the rows whose created_at and id columns follow the cursor.
func (q pageQuery) restrictToPosition(db *gorm.DB) *gorm.DB {
	if q.After == nil {
		return db
	}
	return db.Where("(created_at, id) < (?, ?)", q.After.Time, q.After.ID)
}

func takeNewest(db *gorm.DB, rowLimit int) *gorm.DB {
	return db.Order("created_at DESC, id DESC").Limit(rowLimit)
}
