package chat_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func listWorkspaces(client *apitest.Client) []api.Workspace {
	return apitest.Decode[api.WorkspacePage](client.Get("/workspaces")).Items
}

func getWorkspace(client *apitest.Client, workspaceID uuid.UUID) api.Workspace {
	return apitest.Decode[api.Workspace](client.Get(apitest.GetWorkspacePath(workspaceID)))
}

func TestWorkspaceHoldsItsCreatorAndEachChosenMemberOnce(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	workspace := org.Manager.CreateWorkspace("Stores", org.Member, org.Member)

	require.ElementsMatch(t, []uuid.UUID{org.Manager.MemberID, org.Member.MemberID}, *workspace.MemberIDs)
}

func TestInvalidWorkspaceNameIsRefused(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	for _, name := range []string{"", "   ", strings.Repeat("a", 61)} {
		org.Manager.Post("/workspaces", apitest.Object{"name": name, "memberIds": []uuid.UUID{}}).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestWorkspaceRefusesAMemberOfAnotherOrganization(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	stranger := org.Server.CreateOrg().Member

	response := org.Manager.Post("/workspaces", apitest.Object{"name": "Stores", "memberIds": []uuid.UUID{stranger.MemberID}})

	require.Contains(t, *response.RequireError(http.StatusBadRequest, "invalid_input").Fields, "memberIds")
}

func TestWorkspaceListHoldsOnlyTheCallersWorkspaces(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Manager.CreateWorkspace("Stores", org.Member)

	require.Len(t, listWorkspaces(org.Member), 1)
	require.Empty(t, listWorkspaces(org.Admin))
}

func TestWorkspaceShowsTheLatestMessageOfAllItsTopics(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Member.SendText(org.Member.CreateTopic(topic.WorkspaceID, "Deliveries").ID, "Earlier")
	org.Server.Clock.Advance(time.Minute)

	latest := org.Member.SendText(topic.ID, "Later")

	require.Equal(t, latest, *listWorkspaces(org.Manager)[0].LastMessage)
}

func TestRenameReachesTheWorkspacesMembers(t *testing.T) {
	org, topic := setUpTopic(t)
	socket := org.Member.OpenSocket()

	org.Manager.Patch(apitest.GetWorkspacePath(topic.WorkspaceID), apitest.Object{"name": " All  stores "}).RequireStatus(http.StatusOK)

	workspace := apitest.WaitForFrame[api.Workspace](socket, "workspace.updated")
	require.Equal(t, "All stores", workspace.Name)
	require.EqualValues(t, 2, workspace.Version)
}

func TestManagerOutsideTheWorkspaceCannotManageIt(t *testing.T) {
	org, topic := setUpTopic(t)
	outsider := org.AddMember(api.RoleManager, "Outside Manager")

	outsider.Patch(apitest.GetWorkspacePath(topic.WorkspaceID), apitest.Object{"name": "Mine"}).RequireStatus(http.StatusNotFound)
	outsider.AddToWorkspace(topic.WorkspaceID, outsider).RequireStatus(http.StatusNotFound)
	outsider.RemoveFromWorkspace(topic.WorkspaceID, org.Member).RequireStatus(http.StatusNotFound)
}

func TestAdminOutsideTheWorkspaceCanManageIt(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	workspace := org.Manager.CreateWorkspace("Stores")

	org.Admin.AddToWorkspace(workspace.ID, org.Member).RequireStatus(http.StatusOK)
	org.Admin.RemoveFromWorkspace(workspace.ID, org.Manager).RequireStatus(http.StatusNoContent)

	require.Equal(t, []uuid.UUID{org.Member.MemberID}, *getWorkspace(org.Admin, workspace.ID).MemberIDs)
}

func TestAdminOutsideTheWorkspaceSeesItsNameButNoMessage(t *testing.T) {
	org, topic := setUpTopic(t)
	outsider := org.AddMember(api.RoleAdmin, "Outside Admin")
	org.Member.SendText(topic.ID, "Private")
	path := apitest.GetWorkspacePath(topic.WorkspaceID)

	for _, response := range []apitest.Response{
		outsider.Get("/org-workspaces"),
		outsider.Get(path),
		outsider.Patch(path, apitest.Object{"name": "Stores"}),
		outsider.AddToWorkspace(topic.WorkspaceID, org.Member),
	} {
		require.Contains(t, string(response.Body), "Stores")
		require.NotContains(t, string(response.Body), "Private")
	}
}

func TestAdminOutsideTheWorkspaceCannotReadItsTopics(t *testing.T) {
	org, topic := setUpTopic(t)
	outsider := org.AddMember(api.RoleAdmin, "Outside Admin")

	outsider.Get(apitest.GetWorkspacePath(topic.WorkspaceID) + "/topics").RequireStatus(http.StatusNotFound)
	outsider.Get(getTopicPath(topic.ID)).RequireStatus(http.StatusNotFound)
	outsider.Get(apitest.GetMessagesPath(topic.ID)).RequireStatus(http.StatusNotFound)
}
