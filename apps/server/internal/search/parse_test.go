package search

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
)

func FuzzParseQuery(f *testing.F) {
	for _, typedQuery := range []string{"red scarf", "Écharpe  ÉCHARPE", "围巾", `%_\'`, "\u0301", " "} {
		f.Add(typedQuery)
	}
	f.Fuzz(func(t *testing.T, typedQuery string) {
		query, err := parseQuery(api.ListSearchResultsParams{Q: typedQuery})

		require.True(t, err != nil || query.isMatch(typedQuery), "words %q do not match their own query", query.NormalizedWords)
	})
}

func FuzzBuildExcerpt(f *testing.F) {
	f.Add("The red scarf is in the window", "scarf")
	f.Add(strings.Repeat("红色", 100)+"围巾到货", "围巾")
	f.Add("fe\u0301s ﬁ ㎏", "é")
	f.Fuzz(func(t *testing.T, body, word string) {
		// PostgreSQL stores only valid UTF-8.
		body = strings.ToValidUTF8(body, "")

		var excerpt strings.Builder
		for _, segment := range buildExcerpt(body, []string{word}) {
			excerpt.WriteString(segment.Text)
		}

		require.Contains(t, strings.Join(strings.Fields(body), " "), strings.Trim(excerpt.String(), ellipsis.Text))
	})
}
