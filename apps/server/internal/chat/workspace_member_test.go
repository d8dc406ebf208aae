package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestAddedMemberIsToldOfTheirNewAccess(t *testing.T) {
	org, topic := setUpTopic(t)
	newcomer := org.AddMember(api.RoleMember, "New Member")
	socket := newcomer.OpenSocket()

	org.Manager.AddToWorkspace(topic.WorkspaceID, newcomer).RequireStatus(http.StatusOK)

	require.Equal(t, topic.WorkspaceID, apitest.WaitForFrame[api.AccessChange](socket, "access.changed").ID)
}

func TestAddedMemberCanReadEarlierMessages(t *testing.T) {
	org, topic := setUpTopic(t)
	earlier := org.Member.SendText(topic.ID, "Earlier")
	newcomer := org.AddMember(api.RoleMember, "New Member")

	org.Manager.AddToWorkspace(topic.WorkspaceID, newcomer).RequireStatus(http.StatusOK)

	require.Equal(t, []api.Message{earlier}, newcomer.ListMessages(topic.ID))
}

func TestUnreadCountStartsAtJoining(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Member.SendText(topic.ID, "Before joining")
	newcomer := org.AddMember(api.RoleMember, "New Member")
	org.Manager.AddToWorkspace(topic.WorkspaceID, newcomer).RequireStatus(http.StatusOK)

	org.Member.SendText(topic.ID, "After joining")

	require.Equal(t, 1, getBadgeCount(newcomer))
}

func TestAddingAnExistingMemberKeepsTheirUnreadMessages(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Manager.SendText(topic.ID, "Unread")

	org.Manager.AddToWorkspace(topic.WorkspaceID, org.Member).RequireStatus(http.StatusOK)

	require.Equal(t, 1, getBadgeCount(org.Member))
}

func TestMemberRemovedFromTheOrganizationCannotBeAdded(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	workspace := org.Manager.CreateWorkspace("Stores")
	org.RemoveMember(org.Member)

	org.Manager.AddToWorkspace(workspace.ID, org.Member).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestRemovalFromAWorkspaceEndsLiveDeliveryAtOnce(t *testing.T) {
	org, topic := setUpTopic(t)
	socket := org.Member.OpenSocket()
	org.Manager.RemoveFromWorkspace(topic.WorkspaceID, org.Member).RequireStatus(http.StatusNoContent)
	socket.ReadUntil("access.changed")

	org.Manager.SendText(topic.ID, "After the removal")
	visible := org.Manager.SendText(org.CreateSharedTopic().ID, "In another workspace")

	require.Equal(t, visible, apitest.WaitForFrame[api.Message](socket, "message.new"))
}

func TestRemovalFromAWorkspaceHidesItsEarlierEvents(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Manager.SendText(topic.ID, "Before the removal")

	org.Manager.RemoveFromWorkspace(topic.WorkspaceID, org.Member).RequireStatus(http.StatusNoContent)

	require.Empty(t, apitest.ListEventData[api.Message](org.Member, "message.new"))
}

func TestRemovalFromAWorkspaceEndsAccessToItsPhotos(t *testing.T) {
	org, topic := setUpTopic(t)
	photo := org.Manager.SendPhoto(topic.ID, nil)

	org.Manager.RemoveFromWorkspace(topic.WorkspaceID, org.Member).RequireStatus(http.StatusNoContent)

	org.Member.Get("/attachments/" + photo.AttachmentID.String()).RequireStatus(http.StatusNotFound)
}

func TestLeavingClearsTheWorkspaceAndItsBadge(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Manager.SendText(topic.ID, "Unread")

	org.Member.Post(apitest.GetWorkspacePath(topic.WorkspaceID)+"/leave", nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, listWorkspaces(org.Member))
	require.Zero(t, getBadgeCount(org.Member))
}

func TestRemainingMembersReceiveTheNewMemberCount(t *testing.T) {
	org, topic := setUpTopic(t)
	socket := org.Manager.OpenSocket()

	org.Member.Post(apitest.GetWorkspacePath(topic.WorkspaceID)+"/leave", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, 2, apitest.WaitForFrame[api.Workspace](socket, "workspace.updated").MemberCount)
}
