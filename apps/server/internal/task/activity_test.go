package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestTimelineHoldsCommentsAndChangesNewestFirst(t *testing.T) {
	org, task := setUpTask(t)
	moveToStatus(org.Member, task, api.TaskStatusInProgress)
	addComment(org.Member, task, "Top shelves are full")
	patchTask(org.Manager, task, apitest.Object{"title": "Restock knitwear"}).RequireStatus(http.StatusOK)
	reassignTask(org.Manager, task, org.Admin)

	var actualKinds []api.TaskActivityKind
	for _, activity := range listActivity(org.Manager, task) {
		actualKinds = append(actualKinds, activity.Kind)
	}

	require.Equal(t, []api.TaskActivityKind{"reassigned", "edited", "comment", "status", "created"}, actualKinds)
}

func TestStatusEntryNamesWhoAndWhen(t *testing.T) {
	org, task := setUpTask(t)

	moveToStatus(org.Member, task, api.TaskStatusInProgress)

	entry := listActivity(org.Manager, task)[0]
	require.Equal(t, org.Member.MemberID, entry.AuthorID)
	require.WithinDuration(t, org.Server.Clock.Now(), entry.CreatedAt, 0)
}

func TestTimelineCursorContinuesWithOlderEntries(t *testing.T) {
	org, task := setUpTask(t)
	addComment(org.Member, task, "On it")
	path := apitest.GetTaskPath(task.ID) + "/activity?limit=1"
	firstPage := apitest.Decode[api.TaskActivityPage](org.Member.Get(path))

	secondPage := apitest.Decode[api.TaskActivityPage](org.Member.Get(path + "&cursor=" + *firstPage.NextCursor))

	require.Equal(t, api.TaskActivityKindCreated, secondPage.Items[0].Kind)
}

func TestCreatorReceivesACommentLive(t *testing.T) {
	org, task := setUpTask(t)
	socket := org.Manager.OpenSocket()

	comment := addProof(org.Member, task)

	require.Equal(t, comment, apitest.WaitForFrame[api.TaskActivity](socket, "task.activity"))
}

func TestLatestCommentPhotoIsTheProof(t *testing.T) {
	org, task := setUpTask(t)
	addProof(org.Member, task)

	latest := addProof(org.Member, task)
	addComment(org.Member, task, "Done")

	require.Equal(t, latest.Attachment, getTask(org.Manager, task).Proof)
}

func TestCommentFileIsNotProof(t *testing.T) {
	org, task := setUpTask(t)

	postComment(org.Member, task, apitest.Object{"attachmentId": org.Member.UploadFile("count.txt", []byte("42")).ID}).RequireStatus(http.StatusCreated)

	require.Nil(t, getTask(org.Manager, task).Proof)
}

func TestBlankCommentIsRefused(t *testing.T) {
	org, task := setUpTask(t)

	postComment(org.Member, task, apitest.Object{"body": " \n"}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestCommentOnACancelledTaskIsRefused(t *testing.T) {
	org, task := setUpTask(t)
	moveToStatus(org.Manager, task, api.TaskStatusCancelled)

	postComment(org.Member, task, apitest.Object{"body": "On it"}).RequireError(http.StatusConflict, "task_cancelled")
}

func TestRepeatOfAStoredCommentSucceedsAfterReassignment(t *testing.T) {
	org, task := setUpTask(t)
	comment := addComment(org.Member, task, "On it")
	reassignTask(org.Manager, task, org.Admin)

	repeated := apitest.Decode[api.TaskActivity](postComment(org.Member, task, apitest.Object{"clientId": comment.ID, "body": "On it"}))

	require.Equal(t, comment, repeated)
}
