package task_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func getBadge(client *apitest.Client) int { return client.GetMe().Badges["tasks"] }

func TestBadgeCountsEachChangedTaskOnceInBothRoles(t *testing.T) {
	org, task := setUpTask(t)
	addComment(org.Manager, task, "Start at the top")
	addComment(org.Manager, org.Member.AssignTask("Order hangers", org.Manager), "Ordered")

	require.Equal(t, 2, getBadge(org.Member))
}

func TestOwnChangesAreNotCounted(t *testing.T) {
	org, task := setUpTask(t)
	addComment(org.Manager, task, "Start at the top")
	org.Manager.AssignTask("Write the rota", org.Manager)

	require.Zero(t, getBadge(org.Manager))
}

func TestOpeningATaskClearsItsBadge(t *testing.T) {
	org, task := setUpTask(t)

	markSeen(org.Member, task)

	require.Zero(t, getBadge(org.Member))
}

func TestMarkerOfAnOlderVersionKeepsTheBadge(t *testing.T) {
	org, task := setUpTask(t)
	addComment(org.Manager, task, "Start at the top")

	markSeen(org.Member, task)

	require.Equal(t, 1, getBadge(org.Member))
}

func TestOwnChangeDoesNotHideAnUnseenComment(t *testing.T) {
	org, task := setUpTask(t)
	markSeen(org.Member, task)
	addComment(org.Manager, task, "Start at the top")

	moveToStatus(org.Member, task, api.TaskStatusInProgress)

	require.Equal(t, 1, getBadge(org.Member))
}

func TestOtherDevicesLearnThatATaskWasSeen(t *testing.T) {
	org, task := setUpTask(t)
	socket := org.Member.OpenSocket()

	markSeen(org.Member, task)

	require.Empty(t, apitest.WaitForFrame[api.Task](socket, "task.updated").UnseenBy)
}

func TestMarkerOfAnotherMembersTaskIsIgnored(t *testing.T) {
	org, task := setUpTask(t)

	require.Empty(t, markSeen(org.Admin, task))
	require.Equal(t, 1, getBadge(org.Member))
}

func TestReassignmentMovesTheBadge(t *testing.T) {
	org, task := setUpTask(t)

	reassignTask(org.Manager, task, org.Admin)

	require.Zero(t, getBadge(org.Member))
	require.Equal(t, 1, getBadge(org.Admin))
}

func TestTakingOverATaskLeavesNoBadge(t *testing.T) {
	org, task := setUpTask(t)

	reassignTask(org.Manager, task, org.Manager)

	require.Zero(t, getBadge(org.Manager))
}

func TestRemovalOfTheAssigneeFlagsActiveTasksForTheCreator(t *testing.T) {
	org, task := setUpTask(t)
	markSeen(org.Manager, moveToStatus(org.Member, org.Manager.AssignTask("Finished", org.Member), api.TaskStatusDone))

	org.RemoveMember(org.Member)

	require.Equal(t, []string{"Restock"}, listTitles(org.Manager, "/tasks?role=creator&filter=unseen&"))
	require.Equal(t, api.TaskActivityKindAssigneeRemoved, listActivity(org.Manager, task)[0].Kind)
}
