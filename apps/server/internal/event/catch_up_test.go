package event_test

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/event"
	"awning/test/apitest"
)

func listEvents(client *apitest.Client, after int64) apitest.Response {
	return client.Get(fmt.Sprintf("/events?after=%d", after))
}

func getPage(client *apitest.Client, after int64) api.EventPage {
	return apitest.Decode[api.EventPage](listEvents(client, after))
}

func TestCatchUpReturns120MissedMessagesOnceAndInOrder(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	var expected []api.Message
	for index := range 120 {
		expected = append(expected, org.Manager.SendText(topic.ID, strconv.Itoa(index)))
	}

	require.Equal(t, expected, apitest.ListEventData[api.Message](org.Member, "message.new"))
}

func TestPhotoDeletedWhileOfflineNeverReplays(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	photo := org.Manager.SendPhoto(org.CreateSharedTopic().ID, nil)

	org.Manager.Delete("/messages/" + photo.ID.String()).RequireStatus(http.StatusOK)

	// The one remaining reference tells the phone which cached file to erase.
	erasure := `"deletedAttachmentId":"` + photo.AttachmentID.String()
	require.NotContains(t, strings.ReplaceAll(string(listEvents(org.Member, 0).Body), erasure, ""), photo.AttachmentID.String())
	require.NotNil(t, apitest.ListEventData[api.Message](org.Member, "message.new")[0].DeletedAt)
}

func TestCursorMovesPastEventsThatTheMemberCannotRead(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	cursor := org.Member.GetMe().EventSequence

	org.Manager.SendText(org.Manager.CreateTopic(org.Manager.CreateWorkspace("Managers").ID, "Rota").ID, "Private")

	require.Equal(t, api.EventPage{Items: []api.ServerEvent{}, LastSequence: org.Member.GetMe().EventSequence}, getPage(org.Member, cursor))
}

func TestCursorAboveTheCounterIsExpired(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	listEvents(org.Member, org.Member.GetMe().EventSequence+1).RequireError(http.StatusGone, "cursor_expired")
}

func TestBacklogLimitCountsOnlyTheMembersOwnEvents(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	cursor := org.Member.GetMe().EventSequence

	emitEvents(t, org, org.Member, event.MaxCatchUpEvents+1)

	listEvents(org.Member, cursor).RequireError(http.StatusGone, "cursor_expired")
	listEvents(org.Member, cursor+1).RequireStatus(http.StatusOK)
	listEvents(org.Manager, cursor).RequireStatus(http.StatusOK)
}

// pruneAllButOneEvent returns the sequence of the last deleted event.
func pruneAllButOneEvent(t *testing.T, org *apitest.Org) int64 {
	lastExpiredSequence := org.Member.GetMe().EventSequence
	org.Server.Clock.Advance(time.Second)
	emitEvents(t, org, org.Member, 1)
	org.Server.Clock.Advance(event.Retention)
	org.Server.RunJob("prune-events")
	return lastExpiredSequence
}

func TestCleanupDeletesOnlyEventsOlderThan30Days(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	cursor := pruneAllButOneEvent(t, org)

	require.Equal(t, 1, org.Server.CountRows("events"))
	require.Len(t, getPage(org.Member, cursor).Items, 1)
}

func TestCursorBeforeADeletedEventIsExpired(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	cursor := pruneAllButOneEvent(t, org)

	listEvents(org.Member, cursor-1).RequireError(http.StatusGone, "cursor_expired")
}

func TestCurrentCursorOfAnIdleOrganizationSurvivesCleanup(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	cursor := org.Member.GetMe().EventSequence
	org.Server.Clock.Advance(2 * event.Retention)

	org.Server.RunJob("prune-events")

	require.Zero(t, org.Server.CountRows("events"))
	require.Equal(t, cursor, getPage(org.Member, cursor).LastSequence)
}
