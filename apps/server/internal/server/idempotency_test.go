package server_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/contract"
	"awning/test/apitest"
)

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"cancelWrite": useFixedRequest("POST", "/write-cancellations", apitest.Object{"writeId": uuid.New()}),
	})
}

func isIdempotent(operation contract.Operation) bool { return operation.IsIdempotent }

// cancelWrite cancels the clientId of request, and returns whether its write was stored.
func cancelWrite(t *testing.T, caller *apitest.Client, request apitest.Request) bool {
	encodedBody, err := json.Marshal(request.Body)
	require.NoError(t, err)
	var body struct{ ClientID uuid.UUID }
	require.NoError(t, json.Unmarshal(encodedBody, &body))
	response := caller.Post("/write-cancellations", apitest.Object{"writeId": body.ClientID})
	return apitest.Decode[struct{ WasStored bool }](response).WasStored
}

func TestWriteThatArrivesAfterItsCancellationIsRefused(t *testing.T) {
	forEachOperation(t, isIdempotent, func(t *testing.T, _ contract.Operation, f operationFixture) {
		sequenceBefore := f.caller.GetMe().EventSequence
		cancelWrite(t, f.caller, f.request)

		f.caller.Send(f.request).RequireError(http.StatusConflict, "write_cancelled")

		require.Equal(t, sequenceBefore, f.caller.GetMe().EventSequence)
	})
}

func TestCancellationReportsAStoredWrite(t *testing.T) {
	forEachOperation(t, isIdempotent, func(t *testing.T, _ contract.Operation, f operationFixture) {
		requireSuccess(t, f.caller.Send(f.request))

		require.True(t, cancelWrite(t, f.caller, f.request))
	})
}

func TestRepeatedCancellationReportsNoStoredWrite(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	request := requestBuilders["createTask"](org, org.Member)
	cancelWrite(t, org.Member, request)

	require.False(t, cancelWrite(t, org.Member, request))
}

func TestCancellationDoesNotAffectAnotherMembersWrite(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	request := requestBuilders["createTask"](org, org.Member)
	cancelWrite(t, org.Admin, request)

	org.Member.Send(request).RequireStatus(http.StatusCreated)
}

func TestCancellationConcurrentWithItsWriteReportsWhetherItWasStored(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	for range 20 {
		request := requestBuilders["createTask"](org, org.Member)
		responses := make(chan apitest.Response, 1)
		go func() { responses <- org.Member.Send(request) }()

		wasStored := cancelWrite(t, org.Member, request)

		require.Equal(t, (<-responses).Status == http.StatusCreated, wasStored)
	}
}

func TestRepeatOfAStoredBroadcastSucceedsAfterDemotion(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	input := apitest.NewDirectiveInput("Winter window")
	expected := org.Manager.SendBroadcast(input)
	org.Admin.Patch("/members/"+org.Manager.MemberID.String(), apitest.Object{"role": api.RoleMember}).RequireStatus(http.StatusOK)

	require.Equal(t, expected, org.Manager.SendBroadcast(input))
}

func TestRepeatOfAStoredStatusChangeSucceedsWithoutTheTaskAfterReassignment(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	taskPath := apitest.GetTaskPath(org.Manager.AssignTask("Restock", org.Member).ID)
	request := newRequest("POST", taskPath+"/status", apitest.WithClientID(apitest.Object{"status": "in_progress"}))
	requireSuccess(t, org.Member.Send(request))
	requireSuccess(t, org.Manager.Patch(taskPath, apitest.WithClientID(apitest.Object{"assigneeId": org.Admin.MemberID})))

	org.Member.Send(request).RequireStatus(http.StatusNoContent)
}

func TestRepeatOfAStoredReactionSucceedsWithoutTheMessageAfterLeavingItsWorkspace(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	message := org.Manager.SendText(org.CreateSharedTopic().ID, "Hello")
	request := apitest.NewReactionRequest(message.ID, true)
	requireSuccess(t, org.Member.Send(request))
	requireSuccess(t, org.Admin.RemoveFromWorkspace(message.WorkspaceID, org.Member))

	org.Member.Send(request).RequireStatus(http.StatusNoContent)
}

func TestRepeatOfAStoredPhotoAnswerSucceedsWithoutTheResponseAfterALocationChange(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	request := requestBuilders["answerPhotoRequest"](org, org.Member)
	requireSuccess(t, org.Member.Send(request))
	org.AssignLocation(org.CreateLocation("Airport"), org.Member)

	org.Member.Send(request).RequireStatus(http.StatusNoContent)
}

func TestEveryIdempotentOperationDeclaresTheResponseWithoutARecord(t *testing.T) {
	loaded, err := contract.Load()
	require.NoError(t, err)

	for _, operation := range loaded.Operations {
		if operation.IsIdempotent {
			require.NotNil(t, operation.Route.Operation.Responses.Status(http.StatusNoContent), operation.ID)
		}
	}
}
