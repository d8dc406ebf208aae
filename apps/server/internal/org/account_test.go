package org_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/realtime"
	"awning/test/apitest"
)

func TestDeletedAccountShowsAsFormerMember(t *testing.T) {
	org := createTestOrg(t)

	org.Member.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, "Former member", findMember(t, org, org.Member.MemberID).DisplayName)
}

func TestAccountDeletionErasesTheNameInAnEarlierOrg(t *testing.T) {
	org := createTestOrg(t)
	org.RemoveMember(org.Member)
	org.Member.AcceptInvite(org.Server.CreateOrg().CreateInvite(memberInvite).Code).RequireStatus(http.StatusCreated)

	org.Member.Delete("/me")

	require.Equal(t, "Former member", findMember(t, org, org.Member.MemberID).DisplayName)
}

func TestAccountDeletionErasesTheEmailAddressFromEveryTable(t *testing.T) {
	org := createTestOrg(t)
	org.Server.NewClient().Post("/auth/code", apitest.Object{"email": org.Member.Email}).RequireStatus(http.StatusNoContent)

	org.Member.Delete("/me")

	require.Empty(t, listTablesContaining(t, org.Server, org.Member.Email))
}

func TestAccountDeletionSignsOutEveryDevice(t *testing.T) {
	org := createTestOrg(t)
	otherDevice := org.Server.SignIn(org.Member.Email)
	socket := otherDevice.OpenSocket()

	org.Member.Delete("/me")

	socket.ReadUntilClosed(realtime.CloseAccessEnded)
	otherDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestUserWithoutAMembershipCanDeleteTheirAccount(t *testing.T) {
	apitest.NewServer(t).SignInNewUser().Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestRefusedAccountDeletionKeepsTheName(t *testing.T) {
	org := createTestOrg(t)

	org.Admin.Delete("/me").RequireError(http.StatusConflict, "last_admin")

	require.Equal(t, "Ada Admin", org.Admin.GetMe().Member.DisplayName)
}
