package org_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestRoleChangeAppliesToTheNextRequest(t *testing.T) {
	org := createTestOrg(t)

	org.Admin.Patch(getMemberPath(org.Manager), apitest.Object{"role": "member"})

	org.Manager.Post("/workspaces", api.WorkspaceInput{Name: "Stores", MemberIDs: []uuid.UUID{}}).RequireError(http.StatusForbidden, "forbidden")
}

func TestRoleChangeReachesTheMembersOpenSocket(t *testing.T) {
	org := createTestOrg(t)
	socket := org.Member.OpenSocket()

	org.Admin.Patch(getMemberPath(org.Member), apitest.Object{"role": "manager"})

	require.Equal(t, org.ID, apitest.WaitForFrame[api.AccessChange](socket, "access.changed").ID)
	require.Equal(t, api.RoleManager, apitest.WaitForFrame[api.Member](socket, "member.updated").Role)
}

func TestNullLocationClearsIt(t *testing.T) {
	org := createTestOrg(t)
	org.Admin.Patch(getMemberPath(org.Member), apitest.Object{"locationId": org.CreateLocation("Downtown").ID}).RequireStatus(http.StatusOK)

	org.Admin.Patch(getMemberPath(org.Member), apitest.Object{"locationId": nil})

	require.Nil(t, org.Member.GetMe().Member.LocationID)
}

func TestMemberCannotBeGivenAnotherOrgsTeamOrLocation(t *testing.T) {
	org := createTestOrg(t)
	otherOrg := org.Server.CreateOrg()

	for _, changes := range []apitest.Object{{"teamIds": []uuid.UUID{otherOrg.CreateTeam("East").ID}}, {"locationId": otherOrg.CreateLocation("Downtown").ID}} {
		org.Admin.Patch(getMemberPath(org.Member), changes).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestMemberChangesTheirDisplayName(t *testing.T) {
	org := createTestOrg(t)

	org.Member.Patch("/me/membership", api.ProfileChanges{DisplayName: " Mia  Moreau "})

	require.Equal(t, "Mia Moreau", findMember(t, org, org.Member.MemberID).DisplayName)
}

// adminDepartures are the requests with which an admin gives up the role.
var adminDepartures = map[string]func(admin *apitest.Client) apitest.Response{
	"demotion": func(admin *apitest.Client) apitest.Response {
		return admin.Patch(getMemberPath(admin), apitest.Object{"role": "member"})
	},
	"removal":          func(admin *apitest.Client) apitest.Response { return admin.Delete(getMemberPath(admin)) },
	"leaving":          func(admin *apitest.Client) apitest.Response { return admin.Delete("/me/membership") },
	"account deletion": func(admin *apitest.Client) apitest.Response { return admin.Delete("/me") },
}

func TestLastAdminCannotDepart(t *testing.T) {
	for name, sendDeparture := range adminDepartures {
		t.Run(name, func(t *testing.T) {
			sendDeparture(createTestOrg(t).Admin).RequireError(http.StatusConflict, "last_admin")
		})
	}
}

func TestConcurrentDeparturesLeaveOneAdmin(t *testing.T) {
	for name, sendDeparture := range adminDepartures {
		t.Run(name, func(t *testing.T) {
			org := createTestOrg(t)
			admins := []*apitest.Client{org.Admin}
			for range 5 {
				admins = append(admins, org.AddMember(api.RoleAdmin, "Another Admin"))
			}

			responses := apitest.SendConcurrently(len(admins), func(index int) apitest.Response { return sendDeparture(admins[index]) })

			require.Equal(t, 1, apitest.CountStatuses(responses)[http.StatusConflict])
		})
	}
}

func TestOnlyOneOfTwoAdminsWhoRemoveEachOtherSucceeds(t *testing.T) {
	org := createTestOrg(t)
	admins := []*apitest.Client{org.Admin, org.AddMember(api.RoleAdmin, "Second Admin")}

	responses := apitest.SendConcurrently(2, func(index int) apitest.Response { return admins[index].Delete(getMemberPath(admins[1-index])) })

	require.Equal(t, 1, apitest.CountStatuses(responses)[http.StatusNoContent])
}
