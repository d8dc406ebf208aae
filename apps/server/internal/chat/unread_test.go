package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func getBadgeCount(client *apitest.Client) int { return client.GetMe().Badges["workspaces"] }

func listUnread(client *apitest.Client) []api.TopicUnread {
	return apitest.Decode[api.TopicUnreadList](client.Get("/unread")).Items
}

func markRead(client *apitest.Client, topicID uuid.UUID, sequence int) api.TopicUnread {
	return apitest.Decode[api.TopicUnread](client.Put(getTopicPath(topicID)+"/read-marker", apitest.Object{"sequence": sequence}))
}

func TestOnlyOthersMessagesAboveTheMarkerAreUnread(t *testing.T) {
	org, topic := setUpTopic(t)
	sendNumberedMessages(org.Manager, topic.ID, 3)
	org.Member.SendText(topic.ID, "Own")

	markRead(org.Member, topic.ID, 1)

	require.Equal(t, []api.TopicUnread{
		{TopicID: topic.ID, WorkspaceID: topic.WorkspaceID, LastReadSequence: 1, UnreadCount: 2, CoveredSequence: 4},
	}, listUnread(org.Member))
}

func TestBadgeSumsEveryTopic(t *testing.T) {
	org, topic := setUpTopic(t)

	sendNumberedMessages(org.Manager, topic.ID, 2)
	sendNumberedMessages(org.Manager, org.CreateSharedTopic().ID, 1)

	require.Equal(t, 3, getBadgeCount(org.Member))
}

func TestUnreadCountStopsAt100(t *testing.T) {
	org, topic := setUpTopic(t)

	sendNumberedMessages(org.Manager, topic.ID, 101)

	require.Equal(t, 100, listUnread(org.Member)[0].UnreadCount)
}

func TestListingMessagesMarksNothingRead(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Manager.SendText(topic.ID, "Hello")

	org.Member.ListMessages(topic.ID)

	require.Equal(t, 1, getBadgeCount(org.Member))
}

func TestMarkerNeverMovesBack(t *testing.T) {
	org, topic := setUpTopic(t)
	sendNumberedMessages(org.Manager, topic.ID, 3)
	markRead(org.Member, topic.ID, 3)

	require.EqualValues(t, 3, markRead(org.Member, topic.ID, 1).LastReadSequence)
}

func TestMarkerCannotCoverFutureMessages(t *testing.T) {
	org, topic := setUpTopic(t)
	markRead(org.Member, topic.ID, 999)

	org.Manager.SendText(topic.ID, "Hello")

	require.Equal(t, 1, getBadgeCount(org.Member))
}

func TestDeletingTheOnlyUnreadMessageClearsTheBadge(t *testing.T) {
	org, topic := setUpTopic(t)

	deleteMessage(org.Manager, org.Manager.SendText(topic.ID, "Hello").ID).RequireStatus(http.StatusOK)

	require.Zero(t, getBadgeCount(org.Member))
}

func TestReadingOnOnePhoneClearsTheBadgeOnAnother(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Manager.SendText(topic.ID, "Hello")
	otherPhone := org.Server.SignIn(org.Member.Email)
	socket := otherPhone.OpenSocket()

	markRead(org.Member, topic.ID, 1)

	require.Equal(t, topic.ID, apitest.WaitForFrame[api.TopicRead](socket, "topic.read").ID)
	require.Zero(t, getBadgeCount(otherPhone))
}

func TestReadingIsNotReportedToOtherMembers(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Manager.SendText(topic.ID, "Hello")

	markRead(org.Member, topic.ID, 1)

	require.Empty(t, apitest.ListEventData[api.TopicRead](org.Manager, "topic.read"))
}
