package search

import (
	"regexp"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/pagination"
	"awning/internal/text"
)

const newestFirst = "created_at DESC, id DESC"

var wildcardEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// trigramPattern matches a word from which pg_trgm extracts a trigram: three letters or digits in a row, or the start
// or the end of such a run.
var trigramPattern = regexp.MustCompile(`[\pL\pN]{2}.|[^\pL\pN][\pL\pN]`)

// pageQuery is the words, the filter and the position of one page.
type pageQuery struct {
	TypedWords      []string
	NormalizedWords []string
	Type            *api.SearchType
	// After is nil on the first page.
	After    *pagination.Key
	RowLimit int
}

func parseQuery(params api.ListSearchResultsParams) (query pageQuery, err error) {
	query = pageQuery{TypedWords: strings.Fields(params.Q), Type: params.Type, RowLimit: pagination.GetLimit(params.Limit) + 1}
	for _, typedWord := range query.TypedWords {
		if word := text.NormalizeForSearch(typedWord); word != "" && !slices.Contains(query.NormalizedWords, word) {
			query.NormalizedWords = append(query.NormalizedWords, word)
		}
	}
	if len(query.NormalizedWords) == 0 {
		return query, apperror.InvalidField("q", "must contain a word")
	}
	query.After, err = pagination.DecodeOptionalCursor[pagination.Key](params.Cursor)
	return query, err
}

// isMatch reports whether value contains every word.
func (q pageQuery) isMatch(value string) bool {
	searchText := text.NormalizeForSearch(value)
	return !slices.ContainsFunc(q.NormalizedWords, func(word string) bool { return !strings.Contains(searchText, word) })
}

// buildMatchCondition returns a condition that is true when the search_text column contains every word.
func (q pageQuery) buildMatchCondition() clause.Expression {
	conditions := make([]clause.Expression, len(q.NormalizedWords))
	for index, word := range q.NormalizedWords {
		if trigramPattern.MatchString(word) {
			conditions[index] = gorm.Expr("search_text LIKE ?", "%"+wildcardEscaper.Replace(word)+"%")
		} else {
			// LIKE could make PostgreSQL read the whole trigram index, which is slower than reading the table.
			conditions[index] = gorm.Expr("strpos(search_text, ?) > 0", word)
		}
	}
	return clause.And(conditions...)
}

// restrictToOlder limits db to the rows whose created_at and id columns follow the cursor.
func (q pageQuery) restrictToOlder(db *gorm.DB) *gorm.DB {
	if q.After == nil {
		return db
	}
	return db.Where("(created_at, id) < (?, ?)", q.After.Time, q.After.ID)
}

// restrictToPage orders and limits db by its created_at and id columns.
func (q pageQuery) restrictToPage(db *gorm.DB) *gorm.DB {
	return q.restrictToOlder(db).Order(newestFirst).Limit(q.RowLimit)
}

// findPage returns the page of matches among the rows that db selects.
func (q pageQuery) findPage(db *gorm.DB) (results []result, err error) {
	err = q.restrictToPage(database.WithCustomPlan(db).Where(q.buildMatchCondition())).Scan(&results).Error
	return results, err
}
