package org_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

var memberInvite = api.InviteInput{Role: api.RoleMember}

func TestInviteCodeHasEightCharactersWithoutLookAlikes(t *testing.T) {
	org := createTestOrg(t)

	for range 30 {
		require.Regexp(t, `^[A-HJ-NP-Z2-9]{8}$`, org.CreateInvite(memberInvite).Code)
	}
}

func TestOnlyAMemberInviteAllowsSeveralUses(t *testing.T) {
	org := createTestOrg(t)

	body := org.Admin.Post("/invites", api.InviteInput{Role: api.RoleManager, MaxUses: new(2)}).RequireError(http.StatusBadRequest, "invalid_input")

	require.Contains(t, *body.Fields, "maxUses")
}

func TestInviteCannotPresetAnotherOrgsRecords(t *testing.T) {
	org := createTestOrg(t)
	otherOrg := org.Server.CreateOrg()

	for _, input := range []api.InviteInput{
		{Role: api.RoleMember, TeamIDs: &[]uuid.UUID{otherOrg.CreateTeam("East").ID}},
		{Role: api.RoleMember, LocationID: new(otherOrg.CreateLocation("Downtown").ID)},
		{Role: api.RoleMember, WorkspaceIDs: &[]uuid.UUID{otherOrg.Admin.CreateWorkspace("Stores").ID}},
	} {
		org.Admin.Post("/invites", input).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestInviteListStartsWithTheNewestAndCountsItsUses(t *testing.T) {
	org := createTestOrg(t)
	org.Server.Clock.Advance(day)
	invite := org.CreateInvite(api.InviteInput{Role: api.RoleMember, MaxUses: new(5)})
	member := apitest.Decode[api.Member](org.Server.SignInNewUser().AcceptInvite(invite.Code))

	listedInvite := apitest.Decode[api.InvitePage](org.Admin.Get("/invites")).Items[0]

	invite.UseCount, invite.UsedBy = 1, &member.ID
	require.Equal(t, invite, listedInvite)
}

func TestRevokedInviteIsUnknown(t *testing.T) {
	org := createTestOrg(t)
	invite := org.CreateInvite(memberInvite)

	org.Admin.Delete("/invites/" + invite.ID.String()).RequireStatus(http.StatusNoContent)

	org.Server.SignInNewUser().AcceptInvite(invite.Code).RequireError(http.StatusNotFound, "invite_unknown")
}

func TestCleanupDeletesInvitesThirtyDaysAfterTheirExpiry(t *testing.T) {
	org := createTestOrg(t)
	org.Server.Clock.Advance(day)
	laterInvite := org.CreateInvite(memberInvite)
	org.Server.Clock.Advance(36 * day)

	org.Server.RunJob("delete-old-invites")

	require.Equal(t, []api.Invite{laterInvite}, apitest.Decode[api.InvitePage](org.Admin.Get("/invites")).Items)
}
