package org_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/realtime"
	"awning/test/apitest"
)

func TestRemovalClosesTheSocketBeforeALaterMessage(t *testing.T) {
	org := createTestOrg(t)
	topic := org.CreateSharedTopic()
	socket := org.Member.ConnectTo(org.Server.StartInstance()).OpenSocket()

	org.RemoveMember(org.Member)
	org.Manager.SendText(topic.ID, "After the removal")

	require.Empty(t, socket.ReadUntilClosed(realtime.CloseAccessEnded))
}

func TestRemovedMemberGetsNoPush(t *testing.T) {
	org := createTestOrg(t)
	topic := org.CreateSharedTopic()
	org.Member.RegisterPushToken("device-token", api.PushPlatformAndroid)

	org.RemoveMember(org.Member)
	org.Manager.SendText(topic.ID, "After the removal")

	require.Empty(t, org.Member.ListPushes())
	require.Len(t, org.Admin.ListPushes(), 1)
}

func TestRemovedMemberCannotDownloadTheirOwnPhoto(t *testing.T) {
	org := createTestOrg(t)
	photo := org.Member.SendPhoto(org.CreateSharedTopic().ID, nil)

	org.RemoveMember(org.Member)

	org.Member.Get("/attachments/"+photo.Attachment.ID.String()).RequireError(http.StatusForbidden, "no_membership")
}

func TestTokenOfARemovedMemberNamesNoOrg(t *testing.T) {
	org := createTestOrg(t)

	org.RemoveMember(org.Member)

	require.Nil(t, org.Member.GetMe().Org)
}

func TestRemovedMemberKeepsTheirNameInTheDirectory(t *testing.T) {
	org := createTestOrg(t)

	org.RemoveMember(org.Member)

	require.Equal(t, "Mia Member", findMember(t, org, org.Member.MemberID).DisplayName)
}

func TestRemovalTakesTheMemberOutOfTeamsAndWorkspaces(t *testing.T) {
	org := createTestOrg(t)
	org.CreateTeam("East", org.Member)
	workspace := org.Manager.CreateWorkspace("Stores", org.Member)

	org.RemoveMember(org.Member)

	require.Empty(t, findMember(t, org, org.Member.MemberID).TeamIDs)
	require.Equal(t, 1, apitest.Decode[api.Workspace](org.Manager.Get("/workspaces/"+workspace.ID.String())).MemberCount)
}

func TestLeavingEndsAccess(t *testing.T) {
	org := createTestOrg(t)

	org.Member.Delete("/me/membership").RequireStatus(http.StatusNoContent)

	org.Member.Get("/members").RequireError(http.StatusForbidden, "no_membership")
}

func TestRemovedMemberCanJoinAnotherOrg(t *testing.T) {
	org := createTestOrg(t)
	otherOrg := org.Server.CreateOrg()
	org.RemoveMember(org.Member)

	org.Member.AcceptInvite(otherOrg.CreateInvite(memberInvite).Code)

	require.Equal(t, otherOrg.ID, org.Member.GetMe().Org.ID)
}

func TestMemberInvitedBackIsTheSenderOfTheirOldMessages(t *testing.T) {
	org := createTestOrg(t)
	topic := org.CreateSharedTopic()
	org.Member.SendText(topic.ID, "Last season")
	org.RemoveMember(org.Member)
	invite := org.CreateInvite(api.InviteInput{Role: api.RoleMember, WorkspaceIDs: &[]uuid.UUID{topic.WorkspaceID}})

	member := apitest.Decode[api.Member](org.Member.AcceptInvite(invite.Code))

	require.Equal(t, member.ID, org.Member.ListMessages(topic.ID)[0].SenderID)
}

func TestRemovedMemberCannotReturnWithAnEarlierInvite(t *testing.T) {
	org := createTestOrg(t)
	seasonalInvite := org.CreateInvite(api.InviteInput{Role: api.RoleMember, MaxUses: new(50)})
	org.Server.Clock.Advance(time.Minute)
	org.RemoveMember(org.Member)

	org.Member.AcceptInvite(seasonalInvite.Code).RequireError(http.StatusConflict, "invite_outdated")
}

func TestRemovalOfAnAdminRevokesTheirInvites(t *testing.T) {
	org := createTestOrg(t)
	secondAdmin := org.AddMember(api.RoleAdmin, "Second Admin")
	invite := apitest.Decode[api.Invite](secondAdmin.Post("/invites", api.InviteInput{Role: api.RoleAdmin}))

	org.RemoveMember(secondAdmin)

	org.Server.SignInNewUser().AcceptInvite(invite.Code).RequireError(http.StatusNotFound, "invite_unknown")
}
