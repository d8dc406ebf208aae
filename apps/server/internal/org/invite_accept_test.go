package org_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

const unknownCode = "ZZZZ0000"

func TestInviteeJoinsWithTheRoleOfTheInvite(t *testing.T) {
	org := createTestOrg(t)
	invitee := org.Server.SignInNewUser()

	invitee.AcceptInvite(org.CreateInvite(api.InviteInput{Role: api.RoleManager}).Code)

	require.Equal(t, api.RoleManager, invitee.GetMe().Member.Role)
}

func TestInviteCodeIgnoresCaseSeparatorsAndWidth(t *testing.T) {
	org := createTestOrg(t)
	invite := org.CreateInvite(api.InviteInput{Role: api.RoleMember, MaxUses: new(3)})
	require.NoError(t, org.Server.Platform.DB.Exec("UPDATE invites SET code = 'ABCD2345' WHERE id = ?", invite.ID).Error)

	for _, typedCode := range []string{"abcd-2345", " ABCD 2345 ", "ＡＢＣＤ２３４５"} {
		org.Server.SignInNewUser().AcceptInvite(typedCode).RequireStatus(http.StatusCreated)
	}
}

func TestPreviewNamesTheOrgWithoutUsingTheInvite(t *testing.T) {
	org := createTestOrg(t)
	invite, invitee := org.CreateInvite(memberInvite), org.Server.SignInNewUser()

	preview := apitest.Decode[api.InvitePreview](invitee.Post("/invites/preview", api.InviteCode{Code: invite.Code}))

	require.Equal(t, api.InvitePreview{OrgName: org.Name, Role: api.RoleMember}, preview)
	invitee.AcceptInvite(invite.Code).RequireStatus(http.StatusCreated)
}

func TestInviteWorksUntilItIsSevenDaysOld(t *testing.T) {
	org := createTestOrg(t)
	invite := org.CreateInvite(api.InviteInput{Role: api.RoleMember, MaxUses: new(2)})

	org.Server.Clock.Advance(7*day - time.Microsecond)
	org.Server.SignInNewUser().AcceptInvite(invite.Code).RequireStatus(http.StatusCreated)
	org.Server.Clock.Advance(time.Microsecond)
	org.Server.SignInNewUser().AcceptInvite(invite.Code).RequireError(http.StatusConflict, "invite_expired")
}

func TestInviteWorksOnceByDefault(t *testing.T) {
	org := createTestOrg(t)
	invite := org.CreateInvite(memberInvite)
	org.Server.SignInNewUser().AcceptInvite(invite.Code)

	org.Server.SignInNewUser().AcceptInvite(invite.Code).RequireError(http.StatusConflict, "invite_used")
}

func TestRepeatedAcceptanceReportsTheMembership(t *testing.T) {
	org := createTestOrg(t)
	invite, invitee := org.CreateInvite(memberInvite), org.Server.SignInNewUser()
	invitee.AcceptInvite(invite.Code)

	invitee.AcceptInvite(invite.Code).RequireError(http.StatusConflict, "already_member")
}

func TestConcurrentAcceptancesStopAtTheUseLimit(t *testing.T) {
	org := createTestOrg(t)
	invite := org.CreateInvite(api.InviteInput{Role: api.RoleMember, MaxUses: new(3)})

	responses := apitest.SendConcurrently(12, func(int) apitest.Response { return org.Server.SignInNewUser().AcceptInvite(invite.Code) })

	require.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 9}, apitest.CountStatuses(responses))
}

func TestInviteeReceivesThePresets(t *testing.T) {
	org := createTestOrg(t)
	team, location, workspace := org.CreateTeam("East"), org.CreateLocation("Downtown"), org.Manager.CreateWorkspace("Stores")
	invite := org.CreateInvite(api.InviteInput{Role: api.RoleMember, TeamIDs: &[]uuid.UUID{team.ID}, LocationID: &location.ID, WorkspaceIDs: &[]uuid.UUID{workspace.ID}})
	invitee := org.Server.SignInNewUser()

	member := apitest.Decode[api.Member](invitee.AcceptInvite(invite.Code))

	require.Equal(t, []uuid.UUID{team.ID}, member.TeamIDs)
	require.Equal(t, &location.ID, member.LocationID)
	invitee.Get("/workspaces/" + workspace.ID.String()).RequireStatus(http.StatusOK)
}

func TestPresetsDeletedSinceTheInviteAreSkipped(t *testing.T) {
	org := createTestOrg(t)
	team, location := org.CreateTeam("East"), org.CreateLocation("Downtown")
	invite := org.CreateInvite(api.InviteInput{Role: api.RoleMember, TeamIDs: &[]uuid.UUID{team.ID}, LocationID: &location.ID})
	org.Admin.Delete(getTeamPath(team))
	org.Admin.Delete(getLocationPath(location))

	member := apitest.Decode[api.Member](org.Server.SignInNewUser().AcceptInvite(invite.Code))

	require.Empty(t, member.TeamIDs)
	require.Nil(t, member.LocationID)
}

func TestUnknownCodesStopAtTenEvenWhenConcurrent(t *testing.T) {
	user := apitest.NewServer(t).SignInNewUser()

	responses := apitest.SendConcurrently(14, func(int) apitest.Response { return user.AcceptInvite(unknownCode) })

	require.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 4}, apitest.CountStatuses(responses))
}

func TestRateLimitRefusesAValidCodeForAnHour(t *testing.T) {
	org := createTestOrg(t)
	invite, user := org.CreateInvite(memberInvite), org.Server.SignInNewUser()
	for range 10 {
		user.Post("/invites/preview", api.InviteCode{Code: unknownCode})
	}

	user.AcceptInvite(invite.Code).RequireError(http.StatusTooManyRequests, "rate_limited")
	org.Server.Clock.Advance(time.Hour)
	user.AcceptInvite(invite.Code).RequireStatus(http.StatusCreated)
}
