package task_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/task"
	"awning/test/apitest"
	"awning/test/fake"
)

const overdueBody = "This task is overdue"

func listPushBodies(client *apitest.Client) []string {
	bodies := []string{}
	for _, push := range client.ListPushes() {
		bodies = append(bodies, push.Body)
	}
	return bodies
}

func TestAssignmentNotifiesTheAssigneeOnly(t *testing.T) {
	org, restock := setUpTask(t)

	require.Equal(t, []fake.Push{{
		Title: "Restock",
		Body:  "Max Manager assigned you a task",
		Data:  map[string]string{"screen": "TaskDetail", "taskId": restock.ID.String()},
	}}, org.Member.ListPushes())
	require.Empty(t, org.Manager.ListPushes())
}

func TestReassignmentBeforeDeliveryNotifiesOnlyTheNewAssigneeOnce(t *testing.T) {
	org, restock := setUpTask(t)

	reassignTask(org.Manager, restock, org.Admin)

	require.Equal(t, []string{"Max Manager assigned you a task"}, listPushBodies(org.Admin))
	require.Empty(t, org.Member.ListPushes())
}

func TestCommentNotifiesTheOtherParticipant(t *testing.T) {
	org, restock := setUpTask(t)

	addComment(org.Member, restock, "On it")

	require.Equal(t, []string{"Mia Member: On it"}, listPushBodies(org.Manager))
}

func TestPhotoWithoutTextNamesItsSender(t *testing.T) {
	org, restock := setUpTask(t)

	addProof(org.Member, restock)

	require.Equal(t, []string{"Mia Member added photo proof"}, listPushBodies(org.Manager))
}

func TestCompletionIsTheOnlyStatusChangeThatNotifies(t *testing.T) {
	org, restock := setUpTask(t)

	moveToStatus(org.Member, restock, api.TaskStatusDone)

	require.Equal(t, []string{"Mia Member marked this task as done"}, listPushBodies(org.Manager))
}

func TestSeenChangeDoesNotNotify(t *testing.T) {
	org, restock := setUpTask(t)

	markSeen(org.Member, restock)

	require.Empty(t, org.Member.ListPushes())
}

// setUpDueTask returns a task that is due in an hour and that its assignee has seen.
func setUpDueTask(t *testing.T) (*apitest.Org, api.Task) {
	org := apitest.NewServer(t).CreateOrg()
	return org, markSeen(org.Member, assignTaskDueIn(org, "Restock", time.Hour))[0]
}

func runOverdueJobAfter(org *apitest.Org, duration time.Duration) {
	org.Server.Clock.Advance(duration)
	org.Server.RunJob(task.OverdueJobName)
}

func TestOverdueTaskNotifiesItsAssigneeOnce(t *testing.T) {
	org, _ := setUpDueTask(t)

	runOverdueJobAfter(org, 2*time.Hour)
	runOverdueJobAfter(org, time.Hour)

	require.Equal(t, []string{overdueBody}, listPushBodies(org.Member))
}

func TestTaskIsNotOverdueAtItsDueTime(t *testing.T) {
	org, _ := setUpDueTask(t)

	runOverdueJobAfter(org, time.Hour)

	require.Empty(t, org.Member.ListPushes())
}

func TestDoneTaskIsNeverOverdue(t *testing.T) {
	org, restock := setUpDueTask(t)
	moveToStatus(org.Member, restock, api.TaskStatusDone)

	runOverdueJobAfter(org, 2*time.Hour)

	require.Empty(t, org.Member.ListPushes())
}

func TestNewDueTimeNotifiesAgain(t *testing.T) {
	org, restock := setUpDueTask(t)
	runOverdueJobAfter(org, 2*time.Hour)
	require.Len(t, org.Member.ListPushes(), 1)
	patchTask(org.Manager, restock, apitest.Object{"dueAt": org.Server.Clock.Now().Add(time.Hour)}).RequireStatus(http.StatusOK)

	runOverdueJobAfter(org, 2*time.Hour)

	require.Equal(t, []string{overdueBody, overdueBody}, listPushBodies(org.Member))
}

func TestReadOnlyOrganizationGetsNoOverdueNotification(t *testing.T) {
	org, _ := setUpDueTask(t)
	org.ExpireTrial()

	org.Server.RunJob(task.OverdueJobName)

	require.Empty(t, org.Member.ListPushes())
}
