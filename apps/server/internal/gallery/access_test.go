package gallery_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"awning/test/apitest"
)

func requireEmptyGallery(t *testing.T, client *apitest.Client, query string) {
	t.Helper()
	require.Empty(t, listItems(client, ""))
	require.Empty(t, listItems(client, query))
	require.Empty(t, listLatestIDs(client))
	require.Zero(t, getBadge(client))
}

func TestAnotherWorkspaceIsHiddenEvenFromAnAdmin(t *testing.T) {
	f := setUpFixture(t)
	message := f.sendPhoto(f.createTopicWithoutMember(), f.downtown)

	requireEmptyGallery(t, f.Admin, "workspaceId="+message.WorkspaceID.String())
}

func TestAnotherAudienceIsHidden(t *testing.T) {
	f := setUpFixture(t)
	f.broadcastPhotos(1, f.CreateTeam("East", f.Admin))

	requireEmptyGallery(t, f.Member, "")
}

func TestAnotherOrganizationIsHidden(t *testing.T) {
	f := setUpFixture(t)
	otherOrg := f.Server.CreateOrg()
	f.sendPhoto(f.topic, f.downtown)
	f.broadcastPhotos(1)

	requireEmptyGallery(t, otherOrg.Admin, "locationId="+f.downtown.String())
}
