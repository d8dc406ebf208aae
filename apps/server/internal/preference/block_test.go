package preference_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/test/apitest"
)

func setBlock(client, other *apitest.Client, isBlocked bool) {
	client.Send(apitest.NewBlockRequest(other, isBlocked)).RequireStatus(http.StatusOK)
}

func sendDirectMessage(sender, recipient *apitest.Client) apitest.Response {
	return sender.Post(apitest.GetMessagesPath(sender.OpenConversation(recipient).ID), apitest.NewTextInput("Hello"))
}

func TestBlockedMemberCannotSendADirectMessage(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	setBlock(org.Member, org.Manager, true)

	sendDirectMessage(org.Manager, org.Member).RequireError(http.StatusConflict, "conversation_closed")
}

func TestUnblockingReopensTheConversation(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	setBlock(org.Member, org.Manager, true)

	setBlock(org.Member, org.Manager, false)

	sendDirectMessage(org.Manager, org.Member).RequireStatus(http.StatusCreated)
}

func TestBlockedMemberCannotLiftTheOthersBlock(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	setBlock(org.Member, org.Manager, true)

	setBlock(org.Manager, org.Member, false)

	sendDirectMessage(org.Manager, org.Member).RequireError(http.StatusConflict, "conversation_closed")
}

func TestBlockHidesNoDirectiveOrTask(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	setBlock(org.Member, org.Manager, true)

	directive := org.Manager.SendBroadcast(apitest.NewDirectiveInput("New window"))
	task := org.Manager.AssignTask("Restock", org.Member)

	org.Member.Get(apitest.GetBroadcastPath(directive.ID)).RequireStatus(http.StatusOK)
	org.Member.Get(apitest.GetTaskPath(task.ID)).RequireStatus(http.StatusOK)
	require.Len(t, org.Member.ListPushes(), 2)
}
