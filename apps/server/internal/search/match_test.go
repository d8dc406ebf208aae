package search_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

type fixture struct {
	*apitest.Org
	topic api.Topic
}

func setUpFixture(t *testing.T) fixture {
	org := apitest.NewServer(t).CreateOrg()
	return fixture{Org: org, topic: org.CreateSharedTopic()}
}

// sendText sends a message as the manager, one minute after the previous write.
func (f fixture) sendText(body string) api.Message {
	f.Server.Clock.Advance(time.Minute)
	return f.Manager.SendText(f.topic.ID, body)
}

func (f fixture) uploadFile(fileName string) uuid.UUID {
	return f.Manager.UploadFile(fileName, []byte("%PDF-1.4")).ID
}

func (f fixture) sendFile(topic api.Topic, fileName string) api.Message {
	return f.Manager.SendMessage(topic.ID, api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindFile, AttachmentID: new(f.uploadFile(fileName))})
}

func getSearchPath(words string) string { return "/search?q=" + url.QueryEscape(words) }

func listResults(client *apitest.Client, path string) []api.SearchResult {
	return apitest.Decode[api.SearchPage](client.Get(path)).Items
}

func searchFor(client *apitest.Client, words string) []api.SearchResult {
	return listResults(client, getSearchPath(words))
}

func getSourceIDs(results []api.SearchResult) (sourceIDs []uuid.UUID) {
	for _, result := range results {
		sourceIDs = append(sourceIDs, result.SourceID)
	}
	return sourceIDs
}

// formatSegments returns the text with each match in brackets.
func formatSegments(segments []api.TextSegment) string {
	var formatted strings.Builder
	for _, segment := range segments {
		if segment.IsMatch {
			segment.Text = "[" + segment.Text + "]"
		}
		formatted.WriteString(segment.Text)
	}
	return formatted.String()
}

func TestEachQueryFindsAndHighlightsExactlyOneMessage(t *testing.T) {
	f := setUpFixture(t)
	expectedExcerpts := map[string]string{
		"echarpe":      "[Écharpe] rouge",
		"mannequ":      "Dress the [mannequ]ins",
		"4471":         "Recall SC-[4471]-RD",
		"围巾":           "红色[围巾]到货",
		"목도":           "빨간[목도]리",
		"ВИТРИН":       "Новая [витрин]а",
		"lodz":         "Shipped to [Łódź]",
		"strasse":      "Haupt[straße] 5",
		"ｘｌ":           "Only 2[XL] left",
		"wool blue":    "[Blue] coats in [wool]",
		"%":            "Take 50[%] off",
		"_":            "See plan[_]b",
		`\`:            `Saved in C:[\]rota`,
		"'":            "Sam[’]s shift",
		"<b>":          "[<b>]x</b>",
		"🧣":            "New [🧣] today",
		"cafe\u0301 z": "[Café] [Z]",
	}
	for _, excerpt := range expectedExcerpts {
		f.sendText(strings.NewReplacer("[", "", "]", "").Replace(excerpt))
	}

	for words, expectedExcerpt := range expectedExcerpts {
		t.Run(words, func(t *testing.T) {
			results := searchFor(f.Member, words)

			require.Len(t, results, 1)
			require.Equal(t, expectedExcerpt, formatSegments(results[0].Excerpt))
		})
	}
}

func TestEveryWordMustMatch(t *testing.T) {
	f := setUpFixture(t)
	f.sendText("Red scarf")

	require.Empty(t, searchFor(f.Member, "blue scarf"))
}

func TestExcerptOfALongMessageSurroundsTheFirstMatch(t *testing.T) {
	f := setUpFixture(t)
	f.sendText(strings.Repeat("before\n", 100) + "scarf" + strings.Repeat(" after", 100))

	excerpt := formatSegments(searchFor(f.Member, "scarf")[0].Excerpt)

	require.Regexp(t, `^…(before ){4}\[scarf\]( after){21} …$`, excerpt)
}

func TestQueryWithoutAWordIsRefused(t *testing.T) {
	setUpFixture(t).Member.Get(getSearchPath(" \u0301 ")).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestQueryWithNULIsRefused(t *testing.T) {
	setUpFixture(t).Member.Get(getSearchPath("a\x00b")).RequireStatus(http.StatusBadRequest)
}
