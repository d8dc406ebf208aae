package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func deleteMessage(client *apitest.Client, messageID uuid.UUID) apitest.Response {
	return client.Delete("/messages/" + messageID.String())
}

func TestDeletedTextLeavesEveryResponse(t *testing.T) {
	org, topic := setUpTopic(t)
	original := org.Member.SendText(topic.ID, "Door code 4471-secret")
	sendReply(org.Manager, original)

	deleteMessage(org.Member, original.ID).RequireStatus(http.StatusOK)

	for _, path := range []string{
		apitest.GetMessagesPath(topic.ID), getTopicPath(topic.ID), apitest.GetWorkspacePath(topic.WorkspaceID) + "/topics", "/workspaces", "/events?after=0",
	} {
		require.NotContains(t, string(org.Admin.Get(path).RequireStatus(http.StatusOK).Body), "4471-secret", path)
	}
}

func TestPhotoDeletedWhileTheRecipientIsOfflineReplaysWithoutContent(t *testing.T) {
	org, topic := setUpTopic(t)
	photo := org.Member.SendPhoto(topic.ID, new(org.CreateLocation("Downtown").ID))

	deleteMessage(org.Member, photo.ID).RequireStatus(http.StatusOK)

	replayed := apitest.ListEventData[api.Message](org.Manager, "message.new")[0]
	require.NotNil(t, replayed.DeletedAt)
	require.Nil(t, replayed.Attachment)
	require.Nil(t, replayed.LocationID)
}

func TestDeletionNamesTheAttachmentThatPhonesMustErase(t *testing.T) {
	org, topic := setUpTopic(t)
	photo := org.Member.SendPhoto(topic.ID, nil)

	deleteMessage(org.Member, photo.ID).RequireStatus(http.StatusOK)

	require.Equal(t, photo.AttachmentID, apitest.ListEventData[api.Message](org.Manager, "message.deleted")[0].DeletedAttachmentID)
}

func TestDeletedPhotoCannotBeDownloaded(t *testing.T) {
	org, topic := setUpTopic(t)
	photo := org.Member.SendPhoto(topic.ID, nil)

	deleteMessage(org.Member, photo.ID).RequireStatus(http.StatusOK)

	org.Manager.Get("/attachments/" + photo.AttachmentID.String()).RequireStatus(http.StatusNotFound)
}

func TestAdminCannotDeleteAnotherMembersMessage(t *testing.T) {
	org, topic := setUpTopic(t)

	deleteMessage(org.Admin, org.Member.SendText(topic.ID, "Hello").ID).RequireError(http.StatusForbidden, "forbidden")
}

func TestRepeatedDeletionEmitsOneEvent(t *testing.T) {
	org, topic := setUpTopic(t)
	message := org.Member.SendText(topic.ID, "Hello")

	deleteMessage(org.Member, message.ID).RequireStatus(http.StatusOK)
	deleteMessage(org.Member, message.ID).RequireStatus(http.StatusOK)

	require.Len(t, apitest.ListEventData[api.Message](org.Manager, "message.deleted"), 1)
}

func TestResendDoesNotRestoreADeletedMessage(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Hello")
	deleteMessage(org.Member, org.Member.SendMessage(topic.ID, input).ID).RequireStatus(http.StatusOK)

	require.Nil(t, org.Member.SendMessage(topic.ID, input).Body)
}

func TestSendThatArrivesAfterItsDeletionIsNotDelivered(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Discarded")
	deleteMessage(org.Member, input.ClientID).RequireStatus(http.StatusNotFound)

	org.Member.Post(apitest.GetMessagesPath(topic.ID), input).RequireError(http.StatusConflict, "write_cancelled")

	require.Empty(t, org.Manager.ListMessages(topic.ID))
}

func TestDeletionCannotWithdrawAnotherMembersSend(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Hello")
	deleteMessage(org.Manager, input.ClientID).RequireStatus(http.StatusNotFound)

	require.Equal(t, "Hello", *org.Member.SendMessage(topic.ID, input).Body)
}

func TestSendConcurrentWithItsDeletionLeavesNoContent(t *testing.T) {
	org, topic := setUpTopic(t)

	for range 20 {
		input := apitest.NewTextInput("Discarded")
		requests := []apitest.Request{
			{Method: http.MethodPost, Path: apitest.GetMessagesPath(topic.ID), Body: input},
			{Method: http.MethodDelete, Path: "/messages/" + input.ClientID.String()},
		}
		apitest.SendConcurrently(len(requests), func(index int) apitest.Response { return org.Member.Send(requests[index]) })
	}

	for _, message := range org.Manager.ListMessages(topic.ID) {
		require.Nil(t, message.Body)
	}
}
