package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func findMentionSequence(client *apitest.Client) *int64 {
	return apitest.Decode[api.TopicUnreadList](client.Get("/unread")).Items[0].MentionSequence
}

func TestMentionSentOverTheSocketIsStoredByMemberID(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	mentions := []api.Mention{{MemberID: org.Member.MemberID, Text: "@Mia Member"}}
	socket := org.Manager.OpenSocket()

	socket.SendFrame("message.send", apitest.WithClientID(apitest.Object{"topicId": topic.ID, "kind": "text", "body": "Thanks @Mia Member", "mentions": mentions}))
	apitest.WaitForFrame[api.FrameAck](socket, "ack")

	require.Equal(t, mentions, org.Member.ListMessages(topic.ID)[0].Mentions)
}

func TestMentionThatTheBodyDoesNotShowIsDropped(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	input := apitest.NewTextInput("Hello")
	input.Mentions = []api.Mention{{MemberID: org.Member.MemberID, Text: "@Mia Member"}}

	require.Empty(t, org.Manager.SendMessage(org.CreateSharedTopic().ID, input).Mentions)
}

func TestMessageWithoutMentionsStaysOutOfTheirIndex(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Manager.SendText(org.CreateSharedTopic().ID, "Hello")

	var rowCount int64
	require.NoError(t, org.Server.Platform.DB.Table("messages").Where("mentions IS NOT NULL").Count(&rowCount).Error)
	require.Zero(t, rowCount)
}

func TestUnreadMentionMarksTheTopicForThatMemberOnly(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	message := org.Manager.SendMention(org.CreateSharedTopic().ID, org.Member)

	require.Equal(t, &message.Sequence, findMentionSequence(org.Member))
	require.Nil(t, findMentionSequence(org.Admin))
}

func TestDeletedMentionNoLongerMarksTheTopic(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	message := org.Manager.SendMention(org.CreateSharedTopic().ID, org.Member)
	org.Manager.SendText(message.TopicID, "Never mind")

	org.Manager.Delete("/messages/" + message.ID.String()).RequireStatus(http.StatusOK)

	require.Nil(t, findMentionSequence(org.Member))
}

func TestMentionOfAMemberOutsideTheWorkspaceSendsThemNoPush(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.Manager.CreateTopic(org.Manager.CreateWorkspace("Managers").ID, "Rota")

	org.Manager.SendMention(topic.ID, org.Member)

	require.Empty(t, org.Member.ListPushes())
}
