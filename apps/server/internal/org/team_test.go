package org_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func getTeamPath(team api.Team) string { return "/teams/" + team.ID.String() }

func TestTeamNamesAreUniqueWhateverTheirCase(t *testing.T) {
	org := createTestOrg(t)
	org.CreateTeam("East")

	org.Admin.Post("/teams", api.TeamInput{Name: " east"}).RequireError(http.StatusConflict, "duplicate_name")
	org.Admin.Patch(getTeamPath(org.CreateTeam("West")), api.TeamChanges{Name: new("EAST")}).RequireError(http.StatusConflict, "duplicate_name")
}

func TestTeamIsCreatedWithItsMembers(t *testing.T) {
	org := createTestOrg(t)

	team := apitest.Decode[api.Team](org.Admin.Post("/teams", api.TeamInput{Name: "East", MemberIDs: &[]uuid.UUID{org.Member.MemberID}}))

	require.Equal(t, []uuid.UUID{team.ID}, org.Member.GetMe().Member.TeamIDs)
}

func TestTeamChangesAddAndRemoveMembers(t *testing.T) {
	org := createTestOrg(t)
	team := org.CreateTeam("East", org.Member)

	org.Admin.Patch(getTeamPath(team), api.TeamChanges{AddMemberIDs: &[]uuid.UUID{org.Manager.MemberID}, RemoveMemberIDs: &[]uuid.UUID{org.Member.MemberID}})

	require.Equal(t, []uuid.UUID{team.ID}, org.Manager.GetMe().Member.TeamIDs)
	require.Empty(t, org.Member.GetMe().Member.TeamIDs)
}

func TestTeamRefusesAnotherOrgsMember(t *testing.T) {
	org := createTestOrg(t)
	changes := api.TeamChanges{AddMemberIDs: &[]uuid.UUID{org.Server.CreateOrg().Member.MemberID}}

	org.Admin.Patch(getTeamPath(org.CreateTeam("East")), changes).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestTeamDeletionPublishesANewVersionOfEachMember(t *testing.T) {
	org := createTestOrg(t)
	team := org.CreateTeam("East", org.Member)
	previous := org.Member.GetMe()

	org.Admin.Delete(getTeamPath(team))

	members := apitest.ListEventData[api.Member](org.Manager, "member.updated")
	require.Equal(t, previous.EventSequence+2, org.Member.GetMe().EventSequence)
	require.Equal(t, previous.Member.Version+1, members[len(members)-1].Version)
	require.Empty(t, members[len(members)-1].TeamIDs)
}

func TestDeletedTeamStaysListedWithItsName(t *testing.T) {
	org := createTestOrg(t)

	org.Admin.Delete(getTeamPath(org.CreateTeam("East")))

	team := apitest.Decode[api.TeamPage](org.Member.Get("/teams")).Items[0]
	require.Equal(t, "East", team.Name)
	require.NotNil(t, team.DeletedAt)
}

func TestDeletedTeamFreesItsName(t *testing.T) {
	org := createTestOrg(t)

	org.Admin.Delete(getTeamPath(org.CreateTeam("East")))

	org.Admin.Post("/teams", api.TeamInput{Name: "East"}).RequireStatus(http.StatusCreated)
}
