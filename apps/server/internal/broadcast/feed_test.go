package broadcast_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

// setUpFeed gives the manager, oldest first: a pending directive, an acknowledged one, an unread announcement and one of their own.
func setUpFeed(t *testing.T) fixture {
	f := setUpTeam(t)
	sendLater := func(sender *apitest.Client, input api.BroadcastInput) api.Broadcast {
		f.Server.Clock.Advance(time.Minute)
		return sender.SendBroadcast(input)
	}
	sendLater(f.Admin, apitest.NewDirectiveInput("Pending"))
	f.Manager.AcknowledgeBroadcast(sendLater(f.Admin, apitest.NewDirectiveInput("Acknowledged")).ID)
	sendLater(f.Admin, apitest.NewAnnouncementInput("Unread"))
	sendLater(f.Manager, apitest.NewDirectiveInput("Sent"))
	return f
}

func TestFeedMergesSentAndReceivedNewestFirst(t *testing.T) {
	require.Equal(t, []string{"Sent", "Unread", "Acknowledged", "Pending"}, listTitles(setUpFeed(t).Manager, ""))
}

func TestFeedContinuesAtItsCursor(t *testing.T) {
	f := setUpFeed(t)

	first := apitest.Decode[api.BroadcastPage](f.Manager.Get("/broadcasts?limit=2"))

	require.Equal(t, []string{"Acknowledged", "Pending"}, listTitles(f.Manager, "cursor="+*first.NextCursor))
}

func TestToAcknowledgeFilterListsOnlyPendingDirectives(t *testing.T) {
	require.Equal(t, []string{"Pending"}, listTitles(setUpFeed(t).Manager, "filter=to_acknowledge"))
}

func TestSentFilterListsOnlyTheCallersBroadcasts(t *testing.T) {
	require.Equal(t, []string{"Sent"}, listTitles(setUpFeed(t).Manager, "filter=sent"))
}

func TestBadgeCountsUnreadAnnouncementsAndUnacknowledgedDirectivesOnce(t *testing.T) {
	require.Equal(t, 2, getBadgeCount(setUpFeed(t).Manager))
}

func TestReadDirectiveStaysInTheBadge(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Member.MarkBroadcastRead(directive.ID)

	require.Equal(t, 1, getBadgeCount(f.Member))
}
