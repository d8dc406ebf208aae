package task_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMemberCanAssignATaskToAnAdmin(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	task := org.Member.AssignTask("  Order   hangers ", org.Admin)

	require.Equal(t, "Order hangers", getTask(org.Admin, task).Title)
}

func TestConcurrentRepeatsStoreOneTask(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	input := apitest.NewTaskInput("Restock", org.Member)

	responses := apitest.SendConcurrently(6, func(int) apitest.Response { return org.Manager.Post("/tasks", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 6}, apitest.CountStatuses(responses))
	require.Equal(t, []string{"Restock"}, listTitles(org.Member, "/tasks?"))
}

func TestTitleOf120EmojiIsAccepted(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	title := strings.Repeat("🧣", 120)

	require.Equal(t, title, org.Manager.AssignTask(title, org.Member).Title)
}

func TestInvalidTaskFieldIsRefused(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	for _, fields := range []apitest.Object{
		{"title": "   "},
		{"title": strings.Repeat("a", 121)},
		{"title": "Restock", "description": strings.Repeat("a", 4001)},
		{"title": "Restock", "dueAt": "9999-12-31T23:59:59-12:00"},
	} {
		fields["assigneeId"] = org.Member.MemberID

		org.Manager.Post("/tasks", apitest.WithClientID(fields)).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestRemovedMemberCannotBeAssigned(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	org.RemoveMember(org.Member)

	org.Manager.Post("/tasks", apitest.NewTaskInput("Restock", org.Member)).RequireError(http.StatusBadRequest, "assignee_inactive")
}

func TestMemberOfAnotherOrganizationCannotBeAssigned(t *testing.T) {
	org, task := setUpTask(t)

	patchTask(org.Manager, task, apitest.Object{"assigneeId": org.Server.CreateOrg().Member.MemberID}).RequireError(http.StatusBadRequest, "assignee_inactive")
}

func TestEditKeepsTheFieldsThatItOmits(t *testing.T) {
	org, task := setUpTask(t)
	before := apitest.Decode[api.Task](patchTask(org.Manager, task, apitest.Object{
		"description": "Knitwear wall", "dueAt": "2027-03-28T08:00:00+02:00", "attachmentIds": []uuid.UUID{org.Manager.UploadPhoto().ID},
	}))

	after := apitest.Decode[api.Task](patchTask(org.Manager, task, apitest.Object{"title": "Restock knitwear"}))

	before.Title, before.Version = "Restock knitwear", before.Version+1
	require.Equal(t, before, after)
}

func TestNullRemovesTheDueTime(t *testing.T) {
	org, task := setUpTask(t)
	patchTask(org.Manager, task, apitest.Object{"dueAt": "2027-03-28T06:00:00Z"}).RequireStatus(http.StatusOK)

	require.Nil(t, apitest.Decode[api.Task](patchTask(org.Manager, task, apitest.Object{"dueAt": nil})).DueAt)
}

func TestAssigneeCannotEdit(t *testing.T) {
	org, task := setUpTask(t)

	patchTask(org.Member, task, apitest.Object{"title": "Nothing"}).RequireError(http.StatusForbidden, "forbidden")
}

func TestCancelledTaskCannotBeEdited(t *testing.T) {
	org, task := setUpTask(t)
	moveToStatus(org.Manager, task, api.TaskStatusCancelled)

	patchTask(org.Manager, task, apitest.Object{"title": "Again"}).RequireError(http.StatusConflict, "task_cancelled")
}

func TestTaskOfARemovedAssigneeCanBeReassigned(t *testing.T) {
	org, task := setUpTask(t)
	org.RemoveMember(org.Member)

	reassignTask(org.Manager, task, org.Admin)

	require.Equal(t, []string{"Restock"}, listTitles(org.Admin, "/tasks?"))
}
