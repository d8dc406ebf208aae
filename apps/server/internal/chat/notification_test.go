package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/test/apitest"
	"awning/test/fake"
)

func TestMessagePushNamesTheTopicAndOpensTheMessage(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()

	org.Manager.SendText(topic.ID, "Doors open at 9")

	require.Equal(t, []fake.Push{{
		Title: "Window displays · Stores",
		Body:  "Max Manager: Doors open at 9",
		Data:  map[string]string{"screen": "Chat", "topicId": topic.ID.String(), "sequence": "1"},
	}}, org.Member.ListPushes())
}

func TestPushForAPhotoWithoutACaptionSaysWhoSentAPhoto(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Manager.SendPhoto(org.CreateSharedTopic().ID, nil)

	require.Equal(t, "Max Manager sent a photo", org.Member.ListPushes()[0].Body)
}

func TestSenderGetsNoPush(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Manager.SendText(org.CreateSharedTopic().ID, "Hello")

	require.Empty(t, org.Manager.ListPushes())
}

func TestMemberOutsideTheWorkspaceGetsNoPush(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.Manager.CreateTopic(org.Manager.CreateWorkspace("Managers", org.Admin).ID, "Rota")

	org.Manager.SendText(topic.ID, "Hello")

	require.Empty(t, org.Member.ListPushes())
}

func TestMessageReadBeforeDeliveryIsNotPushed(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	message := org.Manager.SendText(topic.ID, "Hello")

	org.Member.Put("/topics/"+topic.ID.String()+"/read-marker", apitest.Object{"sequence": message.Sequence}).RequireStatus(http.StatusOK)

	require.Empty(t, org.Member.ListPushes())
	require.Len(t, org.Admin.ListPushes(), 1)
}

func TestMessageDeletedBeforeDeliveryIsNotPushed(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	message := org.Manager.SendText(org.CreateSharedTopic().ID, "Wrong topic")

	org.Manager.Delete("/messages/" + message.ID.String()).RequireStatus(http.StatusOK)

	require.Empty(t, org.Member.ListPushes())
}
