package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func createMessageToReactTo(t *testing.T) (*apitest.Org, api.Message) {
	org := apitest.NewServer(t).CreateOrg()
	return org, org.Manager.SendText(org.CreateSharedTopic().ID, "Window is done")
}

func setLike(client *apitest.Client, message api.Message, isActive bool) api.Message {
	return apitest.Decode[api.Message](client.Send(apitest.NewReactionRequest(message.ID, isActive)))
}

func TestReactionReachesOtherReadersAsAnEvent(t *testing.T) {
	org, message := createMessageToReactTo(t)

	setLike(org.Member, message, true)

	expected := []api.Reaction{{Kind: api.ReactionKindLike, MemberIDs: []uuid.UUID{org.Member.MemberID}}}
	require.Equal(t, expected, apitest.ListEventData[api.Message](org.Admin, "message.updated")[0].Reactions)
}

func TestConcurrentReactionsCountEachMemberOnce(t *testing.T) {
	org, message := createMessageToReactTo(t)
	clients := []*apitest.Client{org.Admin, org.Manager, org.Member}

	apitest.SendConcurrently(6, func(index int) apitest.Response {
		return clients[index%3].Send(apitest.NewReactionRequest(message.ID, true))
	})

	require.Len(t, org.Member.ListMessages(message.TopicID)[0].Reactions[0].MemberIDs, 3)
}

func TestLateRepeatDoesNotRestoreARemovedReaction(t *testing.T) {
	org, message := createMessageToReactTo(t)
	request := apitest.NewReactionRequest(message.ID, true)
	org.Member.Send(request).RequireStatus(http.StatusOK)
	setLike(org.Member, message, false)

	require.Empty(t, apitest.Decode[api.Message](org.Member.Send(request)).Reactions)
}

func TestDeletedMessageHasNoReactions(t *testing.T) {
	org, message := createMessageToReactTo(t)
	setLike(org.Member, message, true)

	org.Manager.Delete("/messages/" + message.ID.String()).RequireStatus(http.StatusOK)

	require.Empty(t, setLike(org.Admin, message, true).Reactions)
}

func TestArchivedTopicRefusesAReaction(t *testing.T) {
	org, message := createMessageToReactTo(t)
	org.Manager.Patch("/topics/"+message.TopicID.String(), apitest.Object{"archived": true}).RequireStatus(http.StatusOK)

	org.Member.Send(apitest.NewReactionRequest(message.ID, true)).RequireError(http.StatusConflict, "topic_archived")
}
