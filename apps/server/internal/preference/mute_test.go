package preference_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

func createMutedTopic(t *testing.T) (*apitest.Org, api.Topic) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	org.Member.Send(apitest.NewMuteRequest(topic.ID, true)).RequireStatus(http.StatusOK)
	return org, topic
}

func TestMutedTopicSendsNoPushToThatMember(t *testing.T) {
	org, topic := createMutedTopic(t)

	org.Manager.SendText(topic.ID, "Hello")

	require.Empty(t, org.Member.ListPushes())
	require.Len(t, org.Admin.ListPushes(), 1)
}

func TestMutedWorkspaceSendsNoPushForItsTopics(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	org.Member.Send(apitest.NewMuteRequest(topic.WorkspaceID, true)).RequireStatus(http.StatusOK)

	org.Manager.SendText(topic.ID, "Hello")

	require.Empty(t, org.Member.ListPushes())
}

func TestMutedConversationSendsNoPush(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.Member.OpenConversation(org.Manager)
	org.Member.Send(apitest.NewMuteRequest(topic.ID, true)).RequireStatus(http.StatusOK)

	org.Manager.SendText(topic.ID, "Hello")

	require.Empty(t, org.Member.ListPushes())
}

func TestMentionIsPushedInAMutedTopic(t *testing.T) {
	org, topic := createMutedTopic(t)

	org.Manager.SendMention(topic.ID, org.Member)

	require.Len(t, org.Member.ListPushes(), 1)
}

func TestMutedTopicStillCountsAsUnread(t *testing.T) {
	org, topic := createMutedTopic(t)

	org.Manager.SendText(topic.ID, "Hello")

	require.Equal(t, 1, org.Member.GetMe().Badges["workspaces"])
}

func TestUnmutedTopicIsPushedAgain(t *testing.T) {
	org, topic := createMutedTopic(t)
	org.Member.Send(apitest.NewMuteRequest(topic.ID, false)).RequireStatus(http.StatusOK)

	org.Manager.SendText(topic.ID, "Hello")

	require.Len(t, org.Member.ListPushes(), 1)
}

func TestPreferenceEventsReachOnlyTheirMember(t *testing.T) {
	org, _ := createMutedTopic(t)

	require.Len(t, apitest.ListEventData[api.Preferences](org.Member, "preferences.updated"), 1)
	require.Empty(t, apitest.ListEventData[api.Preferences](org.Admin, "preferences.updated"))
}
