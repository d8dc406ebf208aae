package search_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/form"
	"awning/test/apitest"
)

func TestAnotherWorkspaceIsHiddenEvenFromAnAdmin(t *testing.T) {
	f := setUpFixture(t)
	topic := f.Manager.CreateTopic(f.Manager.CreateWorkspace("Head office").ID, "Plans")
	f.Manager.SendText(topic.ID, "Red scarf")
	f.sendFile(topic, "scarf.pdf")

	require.Empty(t, searchFor(f.Admin, "scarf"))
}

func TestAnotherAudienceIsHidden(t *testing.T) {
	f := setUpFixture(t)
	f.broadcastFile("Red scarf", "scarf.pdf", f.CreateTeam("East", f.Admin))

	require.Empty(t, searchFor(f.Member, "scarf"))
}

func TestOthersTasksAreHidden(t *testing.T) {
	f := setUpFixture(t)
	f.assignTaskWithFile("Red scarf", "scarf.pdf", f.Member)

	require.Empty(t, searchFor(f.Admin, "scarf"))
}

func TestOthersSubmissionsAreHiddenFromAMember(t *testing.T) {
	f := setUpFixture(t)
	f.Manager.Submit(apitest.NewLeaveInput())

	require.Equal(t, []uuid.UUID{form.LeaveTemplateID}, getSourceIDs(searchFor(f.Member, "leave")))
}

func TestAnotherOrganizationIsHidden(t *testing.T) {
	f := setUpFixture(t)
	f.sendText("Red scarf")
	f.broadcastFile("Red scarf", "scarf.pdf")
	f.assignTaskWithFile("Red scarf", "scarf.pdf", f.Member)
	template := f.PublishTemplate(apitest.NewFormDefinition("Scarf count"))
	f.Member.Submit(apitest.NewSubmissionInput(template.ID, 1, apitest.Object{"note": "12"}))

	require.Empty(t, searchFor(f.Server.CreateOrg().Admin, "scarf"))
}

func TestMemberOfManyWorkspacesFindsOnlyTheirOwn(t *testing.T) {
	f := setUpFixture(t)
	for range 13 {
		f.Manager.CreateWorkspace("Store", f.Member)
	}
	readable := []uuid.UUID{f.sendText("Red scarf").ID, f.sendText("Blue scarf").ID}
	f.Manager.SendText(f.Manager.CreateTopic(f.Manager.CreateWorkspace("Head office").ID, "Plans").ID, "Green scarf")

	require.ElementsMatch(t, readable, getSourceIDs(listAllPages(f.Member, "/search?q=scarf&limit=1")))
}
