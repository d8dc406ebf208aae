package org_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/attachment"
	"awning/internal/realtime"
	"awning/test/apitest"
)

// listTablesContaining returns the tables in which any column of any row contains value.
func listTablesContaining(t *testing.T, server *apitest.Server, value string) []string {
	db := server.Platform.DB
	tableNames, err := db.Migrator().GetTables()
	require.NoError(t, err)
	var matches []string
	for _, tableName := range tableNames {
		var rowCount int64
		require.NoError(t, db.Table(tableName+" AS r").Where("strpos(r::text, ?) > 0", value).Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, tableName)
		}
	}
	return matches
}

// createOrgWithOnlyItsAdmin returns an organization with history, whose other members have been removed.
func createOrgWithOnlyItsAdmin(t *testing.T) *apitest.Org {
	org := createTestOrg(t)
	org.Member.SendPhoto(org.CreateSharedTopic().ID, new(org.CreateLocation("Downtown").ID))
	org.Manager.SendBroadcast(apitest.NewDirectiveInput("Winter windows", org.CreateTeam("East", org.Member, org.Admin)))
	org.RemoveMember(org.Manager)
	org.RemoveMember(org.Member)
	return org
}

func TestOrgWithOtherMembersCannotBeClosed(t *testing.T) {
	createTestOrg(t).Admin.Delete("/org").RequireError(http.StatusConflict, "members_remain")
}

func TestClosingAnOrgDeletesItsRowsExceptAttachmentsAndTheLastEvent(t *testing.T) {
	org := createOrgWithOnlyItsAdmin(t)

	org.Admin.Delete("/org").RequireStatus(http.StatusNoContent)

	require.ElementsMatch(t, []string{"attachments", "events", "event_counters"}, listTablesContaining(t, org.Server, org.ID.String()))
	require.Equal(t, []string{"attachments"}, listTablesContaining(t, org.Server, org.Member.MemberID.String()))
}

func TestCleanupJobsLeaveNoRowOfAClosedOrg(t *testing.T) {
	org := createOrgWithOnlyItsAdmin(t)
	org.Admin.Delete("/org")
	org.Server.Clock.Advance(time.Hour)

	org.Server.RunJob(attachment.CleanupJobName)
	org.Server.RunJob("purge-closed-orgs")

	require.Empty(t, listTablesContaining(t, org.Server, org.ID.String()))
}

func TestClosingAnOrgKeepsTheRowsOfAnother(t *testing.T) {
	org := createOrgWithOnlyItsAdmin(t)
	otherOrg := org.Server.CreateOrg()
	otherOrg.Member.SendPhoto(otherOrg.CreateSharedTopic().ID, nil)
	expectedTables := listTablesContaining(t, org.Server, otherOrg.Member.MemberID.String())

	org.Admin.Delete("/org")
	org.Server.Clock.Advance(time.Hour)
	org.Server.RunJob("purge-closed-orgs")

	require.Equal(t, expectedTables, listTablesContaining(t, org.Server, otherOrg.Member.MemberID.String()))
}

func TestClosingAnOrgClosesTheAdminsSockets(t *testing.T) {
	org := createOrgWithOnlyItsAdmin(t)
	socket := org.Admin.OpenSocket()

	org.Admin.Delete("/org")

	socket.ReadUntilClosed(realtime.CloseAccessEnded)
}

func TestAdminCanDeleteTheirAccountAfterClosingTheOrg(t *testing.T) {
	org := createOrgWithOnlyItsAdmin(t)
	org.Admin.Delete("/org")

	org.Admin.Delete("/me").RequireStatus(http.StatusNoContent)
}
