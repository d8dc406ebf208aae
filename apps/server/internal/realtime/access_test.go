package realtime_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/realtime"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

func TestSocketNeedsAMembersToken(t *testing.T) {
	server := apitest.NewServer(t)

	server.NewClient().Get("/ws?token=unknown").RequireError(http.StatusUnauthorized, "unauthenticated")
	server.NewClient().Get("/ws?token="+server.SignInNewUser().Token).RequireError(http.StatusForbidden, "no_membership")
}

func TestIncompleteHandshakeIsRefusedAsInvalidInput(t *testing.T) {
	member := apitest.NewServer(t).CreateOrg().Member

	response := member.Send(apitest.Request{Method: http.MethodGet, Path: "/ws?token=" + member.Token, Header: http.Header{"Connection": {"Upgrade"}, "Upgrade": {"websocket"}}})

	response.RequireError(http.StatusBadRequest, "invalid_input")
}

func TestSignOutClosesOnlyTheSocketsOfItsSession(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	phoneSocket, tabletSocket := org.Member.OpenSocket(), org.Server.SignIn(org.Member.Email).OpenSocket()

	org.Member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	org.Manager.SendText(topic.ID, "Hello")

	require.Empty(t, phoneSocket.ReadUntilClosed(realtime.CloseAccessEnded))
	tabletSocket.ReadUntil("message.new")
}

func TestRemovalClosesTheSocketBeforeTheNextMessage(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	socket := org.Member.OpenSocket()

	org.RemoveMember(org.Member)
	org.Manager.SendText(topic.ID, "Hello")

	require.Empty(t, socket.ReadUntilClosed(realtime.CloseAccessEnded))
}

func TestSocketReceivesNoMessageFromAnotherWorkspaceOrOrganization(t *testing.T) {
	server := apitest.NewServer(t)
	org, otherOrg := server.CreateOrg(), server.CreateOrg()
	socket := org.Member.OpenSocket()

	org.Manager.SendText(org.Manager.CreateTopic(org.Manager.CreateWorkspace("Managers").ID, "Rota").ID, "Private")
	otherOrg.Manager.SendText(otherOrg.CreateSharedTopic().ID, "Another chain")
	expected := org.Manager.SendText(org.CreateSharedTopic().ID, "Shared")

	require.Equal(t, expected, apitest.WaitForFrame[api.Message](socket, "message.new"))
}

func TestMessageCommittedRightAfterCatchUpArrivesLive(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	socket := org.Member.OpenSocket()
	require.Empty(t, apitest.ListEventData[api.Message](org.Member, "message.new"))

	expected := org.Manager.SendText(topic.ID, "Hello")

	require.Equal(t, expected, apitest.WaitForFrame[api.Message](socket, "message.new"))
}
