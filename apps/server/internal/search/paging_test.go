package search_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/form"
	"awning/test/apitest"
)

func listAllPages(client *apitest.Client, firstPath string) (results []api.SearchResult) {
	for path := firstPath; ; {
		page := apitest.Decode[api.SearchPage](client.Get(path))
		results = append(results, page.Items...)
		if page.NextCursor == nil {
			return results
		}
		path = firstPath + "&cursor=" + *page.NextCursor
	}
}

// insertMessages stores messageCount messages with body, newer than every earlier one.
func (f fixture) insertMessages(t *testing.T, body string, messageCount int) {
	f.Server.Clock.Advance(time.Minute)
	require.NoError(t, f.Server.Platform.DB.Exec(`
		WITH topic AS (UPDATE topics SET last_sequence = last_sequence + ? WHERE id = ? RETURNING *)
		INSERT INTO messages (id, org_id, workspace_id, topic_id, sequence, sender_id, kind, body, search_text, created_at, version)
		SELECT gen_random_uuid(), org_id, workspace_id, id, last_sequence - age, created_by, 'text', ?, ?, ?, 1
		FROM topic, generate_series(0, ?) age`, messageCount, f.topic.ID, body, body, f.Server.Clock.Now(), messageCount-1).Error)
}

// insertFillerMessages stores messages that match no test's words.
func (f fixture) insertFillerMessages(t *testing.T, messageCount int) {
	f.insertMessages(t, "ok", messageCount)
}

func TestPagesListTemplatesAndThenEverySourceNewestFirst(t *testing.T) {
	f := setUpFixture(t)
	oldMessage := f.sendText("Leave the rail")
	f.Server.Clock.Advance(time.Minute)
	task := f.Manager.AssignTask("Leave a note", f.Member)
	f.Server.Clock.Advance(time.Minute)
	submission := f.Member.Submit(apitest.NewLeaveInput())
	f.Server.Clock.Advance(time.Minute)
	broadcast := f.Manager.SendBroadcast(apitest.NewAnnouncementInput("Leave policy"))
	newMessage := f.sendText("Leave it")

	results := listAllPages(f.Member, "/search?q=leave&limit=1")

	require.Equal(t, []uuid.UUID{form.LeaveTemplateID, newMessage.ID, broadcast.ID, submission.ID, task.ID, oldMessage.ID}, getSourceIDs(results))
}

func TestMatchesAreFoundAtEveryDepthOfTheHistory(t *testing.T) {
	f := setUpFixture(t)
	oldest := f.sendText("Scarf XL")
	f.insertFillerMessages(t, 21_000)
	middle := f.sendText("Scarf XL")
	f.insertFillerMessages(t, 1_500)
	newest := f.sendText("Scarf XL")

	for _, words := range []string{"scarf", "xl"} {
		require.Equal(t, []uuid.UUID{newest.ID, middle.ID, oldest.ID}, getSourceIDs(listAllPages(f.Member, getSearchPath(words)+"&limit=1")))
	}
}

func TestMatchesAroundTheEndOfTheSampleAreListedOnce(t *testing.T) {
	f := setUpFixture(t)
	var expectedIDs []uuid.UUID
	for range 4 {
		f.Server.Clock.Advance(time.Minute)
		expectedIDs = slices.Insert(expectedIDs, 0, f.sendText("Red scarf").ID)
	}
	// The second match is the last of the 500 sampled messages.
	f.insertFillerMessages(t, 498)

	require.Equal(t, expectedIDs, getSourceIDs(searchFor(f.Member, "scarf")))
}

func TestFrequentWordOfOldMessagesIsListedNewestFirst(t *testing.T) {
	for _, newerMessageCount := range []int{600, 26_000} {
		t.Run(fmt.Sprintf("behind %d messages", newerMessageCount), func(t *testing.T) {
			f := setUpFixture(t)
			f.insertMessages(t, "scarf", 2_100)
			f.Server.Clock.Advance(time.Minute)
			newest := f.sendText("Red scarf")
			f.insertFillerMessages(t, newerMessageCount)

			require.Equal(t, newest.ID, searchFor(f.Member, "scarf")[0].SourceID)
		})
	}
}

func TestResultFarBackOpensAPageThatContinuesBothWays(t *testing.T) {
	f := setUpFixture(t)
	f.insertFillerMessages(t, 200)
	message := f.sendText("Red scarf")
	f.insertFillerMessages(t, 5_000)
	listMessages := func(anchor string, sequence int64) []api.Message {
		return apitest.Decode[api.MessagePage](f.Member.Get(fmt.Sprintf("%s?%s=%d", apitest.GetMessagesPath(f.topic.ID), anchor, sequence))).Items
	}

	page := listMessages("around", *searchFor(f.Member, "scarf")[0].Sequence)

	require.Contains(t, page, message)
	require.Len(t, listMessages("before", page[0].Sequence), 50)
	require.Len(t, listMessages("after", page[len(page)-1].Sequence), 50)
}
