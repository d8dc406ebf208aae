package broadcast_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestBroadcastToEveryoneReachesActiveMembersExceptTheSender(t *testing.T) {
	f := setUpTeam(t)
	f.RemoveMember(f.colleague)

	broadcast := f.Manager.SendBroadcast(apitest.NewAnnouncementInput("Best December"))

	require.Equal(t, []uuid.UUID{f.Admin.MemberID, f.Member.MemberID}, getMemberIDs(f.listReceipts(broadcast, "status=pending")))
}

func TestMemberOfTwoSelectedTeamsIsOneRecipient(t *testing.T) {
	f := setUpTeam(t)
	west := f.CreateTeam("West", f.Member)

	broadcast := f.Manager.SendBroadcast(apitest.NewDirectiveInput("Winter window", f.east, west, west))

	require.Equal(t, 2, broadcast.Stats.RecipientCount)
	require.ElementsMatch(t, []uuid.UUID{f.east.ID, west.ID}, broadcast.TeamIDs)
}

func TestAudienceOfOnlyTheSenderIsRefused(t *testing.T) {
	f := setUpTeam(t)
	input := apitest.NewDirectiveInput("Winter window", f.CreateTeam("Managers", f.Manager))

	f.Manager.Post("/broadcasts", input).RequireError(http.StatusBadRequest, "empty_audience")

	require.Empty(t, listTitles(f.Manager, ""))
}

func TestAudienceWithoutTeamsIsRefused(t *testing.T) {
	input := apitest.NewDirectiveInput("Winter window")
	input.Audience = api.BroadcastAudienceTeams

	setUpTeam(t).Manager.Post("/broadcasts", input).RequireError(http.StatusBadRequest, "empty_audience")
}

func TestTeamOfAnotherOrganizationIsRefused(t *testing.T) {
	f := setUpTeam(t)

	response := f.Server.CreateOrg().Manager.Post("/broadcasts", apitest.NewDirectiveInput("Winter window", f.east))

	response.RequireError(http.StatusBadRequest, "invalid_input")
}

func TestTitleMustHave1To120CodePoints(t *testing.T) {
	f := setUpTeam(t)
	expectedStatuses := map[string]int{
		"":                       http.StatusBadRequest,
		" \n":                    http.StatusBadRequest,
		strings.Repeat("🧣", 120): http.StatusCreated,
		strings.Repeat("🧣", 121): http.StatusBadRequest,
	}

	for title, expectedStatus := range expectedStatuses {
		f.Manager.Post("/broadcasts", apitest.NewAnnouncementInput(title)).RequireStatus(expectedStatus)
	}
}

func TestConcurrentRepeatsStoreOneBroadcast(t *testing.T) {
	f := setUpTeam(t)
	input := apitest.NewDirectiveInput("Winter window")

	responses := apitest.SendConcurrently(6, func(int) apitest.Response { return f.Manager.Post("/broadcasts", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 6}, apitest.CountStatuses(responses))
	require.Equal(t, []string{"Winter window"}, listTitles(f.Member, ""))
}

func TestRecipientReceivesABroadcastLiveWithoutStats(t *testing.T) {
	f := setUpTeam(t)
	socket := f.Member.OpenSocket()

	expected := f.Manager.SendBroadcast(apitest.NewDirectiveInput("Winter window", f.east))

	expected.Stats = nil
	require.Equal(t, expected, apitest.WaitForFrame[api.Broadcast](socket, "broadcast.new"))
}

func TestSenderReceivesTheInitialStatsAsAnEvent(t *testing.T) {
	f, directive := setUpDirective(t)

	require.Equal(t, []api.BroadcastStats{*directive.Stats}, apitest.ListEventData[api.BroadcastStats](f.Manager, "broadcast.stats"))
}
