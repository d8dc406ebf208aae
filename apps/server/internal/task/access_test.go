package task_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

// listContentPaths adds an attachment and a proof to task, and returns every path that reads its content.
func listContentPaths(org *apitest.Org, task api.Task) []string {
	attachmentID := org.Manager.UploadPhoto().ID
	patchTask(org.Manager, task, apitest.Object{"attachmentIds": []uuid.UUID{attachmentID}}).RequireStatus(http.StatusOK)
	return []string{
		apitest.GetTaskPath(task.ID),
		apitest.GetTaskPath(task.ID) + "/activity",
		"/attachments/" + attachmentID.String(),
		"/attachments/" + addProof(org.Manager, task).Attachment.ID.String(),
	}
}

func TestAssigneeReadsAllContent(t *testing.T) {
	org, task := setUpTask(t)

	for _, path := range listContentPaths(org, task) {
		org.Member.Get(path).RequireStatus(http.StatusOK)
	}
}

func TestAdminWhoIsNoParticipantReadsNoContent(t *testing.T) {
	org, task := setUpTask(t)

	for _, path := range listContentPaths(org, task) {
		org.Admin.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestAdminWhoIsNoParticipantReceivesNoEvent(t *testing.T) {
	org, task := setUpTask(t)

	addComment(org.Member, task, "On it")

	require.Empty(t, apitest.ListEventData[api.Task](org.Admin, "task.updated"))
	require.Empty(t, apitest.ListEventData[api.TaskActivity](org.Admin, "task.activity"))
}

func TestReassignmentMovesAccessToTheNewAssignee(t *testing.T) {
	org, task := setUpTask(t)
	paths := listContentPaths(org, task)

	reassignTask(org.Manager, task, org.Admin)

	for _, path := range paths {
		org.Member.Get(path).RequireStatus(http.StatusNotFound)
		org.Admin.Get(path).RequireStatus(http.StatusOK)
	}
}

func TestFormerAssigneeIsToldToDropTheTask(t *testing.T) {
	org, task := setUpTask(t)
	socket := org.Member.OpenSocket()

	reassignTask(org.Manager, task, org.Admin)

	require.Equal(t, task.ID, apitest.WaitForFrame[api.AccessChange](socket, "access.changed").ID)
}

func TestLateWriteOfAFormerAssigneeNamesTheReassignment(t *testing.T) {
	org, task := setUpTask(t)

	reassignTask(org.Manager, task, org.Admin)

	postStatus(org.Member, task, api.TaskStatusInProgress).RequireError(http.StatusNotFound, "task_reassigned")
	postComment(org.Member, task, apitest.Object{"body": "On it"}).RequireError(http.StatusNotFound, "task_reassigned")
}

func TestRemovedAttachmentIsNoLongerReadable(t *testing.T) {
	org, task := setUpTask(t)
	attachmentID := org.Manager.UploadPhoto().ID
	patchTask(org.Manager, task, apitest.Object{"attachmentIds": []uuid.UUID{attachmentID}}).RequireStatus(http.StatusOK)

	patchTask(org.Manager, task, apitest.Object{"attachmentIds": []uuid.UUID{}}).RequireStatus(http.StatusOK)

	org.Member.Get("/attachments/" + attachmentID.String()).RequireStatus(http.StatusNotFound)
}
