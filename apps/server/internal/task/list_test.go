package task_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

// assignTaskDueIn assigns a task from the manager to the member.
func assignTaskDueIn(org *apitest.Org, title string, duration time.Duration) api.Task {
	input := apitest.NewTaskInput(title, org.Member)
	input.DueAt = new(org.Server.Clock.Now().Add(duration))
	return org.Manager.CreateTask(input)
}

func TestEachRoleListsItsOwnTasks(t *testing.T) {
	org, _ := setUpTask(t)
	org.Member.AssignTask("Order hangers", org.Manager)

	require.Equal(t, []string{"Restock"}, listTitles(org.Member, "/tasks?role=assignee&"))
	require.Equal(t, []string{"Order hangers"}, listTitles(org.Member, "/tasks?role=creator&"))
}

func TestActiveTasksArePagedByDueTimeWithUndatedOnesLast(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	for _, title := range []string{"Undated 1", "Undated 2", "Undated 3"} {
		org.Manager.AssignTask(title, org.Member)
		org.Server.Clock.Advance(time.Second)
	}
	assignTaskDueIn(org, "Later", 48*time.Hour)
	assignTaskDueIn(org, "Overdue", -time.Hour)
	moveToStatus(org.Member, assignTaskDueIn(org, "Today", time.Hour), api.TaskStatusInProgress)
	moveToStatus(org.Member, assignTaskDueIn(org, "Done", time.Hour), api.TaskStatusDone)
	moveToStatus(org.Manager, assignTaskDueIn(org, "Cancelled", time.Hour), api.TaskStatusCancelled)

	require.Equal(t, []string{"Overdue", "Today", "Later", "Undated 1", "Undated 2", "Undated 3"}, listTitles(org.Member, "/tasks?"))
}

func TestDoneTasksArePagedByCompletionTime(t *testing.T) {
	org, _ := setUpTask(t)
	first, second, third := org.Manager.AssignTask("A", org.Member), org.Manager.AssignTask("B", org.Member), org.Manager.AssignTask("C", org.Member)
	for _, task := range []api.Task{second, third, first} {
		moveToStatus(org.Member, task, api.TaskStatusDone)
		org.Server.Clock.Advance(time.Minute)
	}

	require.Equal(t, []string{"A", "C", "B"}, listTitles(org.Manager, "/tasks?role=creator&filter=done&"))
}

func TestUnseenListHoldsChangedTasksOfAnyStatus(t *testing.T) {
	org, task := setUpTask(t)
	org.Manager.AssignTask("Unchanged", org.Member)

	moveToStatus(org.Member, task, api.TaskStatusDone)

	require.Equal(t, []string{"Restock"}, listTitles(org.Manager, "/tasks?role=creator&filter=unseen&"))
}
