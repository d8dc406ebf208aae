package gallery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/platform"
	"awning/test/apitest"
)

func getBadge(client *apitest.Client) int { return client.GetMe().Badges["gallery"] }

func markSeen(client *apitest.Client, seenAt time.Time) {
	client.Put("/gallery/seen-marker", api.GallerySeenInput{SeenAt: seenAt}).RequireStatus(http.StatusNoContent)
}

func TestBadgeCountsOnlyOthersItems(t *testing.T) {
	f := setUpFixture(t)
	f.sendPhoto(f.topic, nil)
	f.broadcastPhotos(2)

	require.Equal(t, 3, getBadge(f.Member))
	require.Zero(t, getBadge(f.Manager))
}

func TestBadgeCountsItemsAfterTheMarker(t *testing.T) {
	f := setUpFixture(t)
	seen := f.sendPhoto(f.topic, nil)
	f.sendPhoto(f.topic, nil)

	markSeen(f.Member, seen.CreatedAt)

	require.Equal(t, 1, getBadge(f.Member))
}

func TestBadgeStopsAtTheLimit(t *testing.T) {
	f := setUpFixture(t)
	photoIDs := f.broadcastPhotos(10).AttachmentIDs
	for range 10 {
		input := apitest.NewAnnouncementInput("Lookbook")
		input.AttachmentIDs = photoIDs
		f.Manager.SendBroadcast(input)
	}

	require.Equal(t, platform.MaxBadgeCount, getBadge(f.Member))
}

func TestMarkerStartsAtJoining(t *testing.T) {
	f := setUpFixture(t)
	f.sendPhoto(f.topic, nil)
	newMember := f.AddMember(api.RoleMember, "Noor New")

	f.Manager.Post("/workspaces/"+f.topic.WorkspaceID.String()+"/members", apitest.Object{"memberIds": []any{newMember.MemberID}}).RequireStatus(http.StatusOK)

	require.Len(t, listItems(newMember, ""), 1)
	require.Zero(t, getBadge(newMember))
}

func TestMarkerNeverMovesBack(t *testing.T) {
	f := setUpFixture(t)
	first, second := f.sendPhoto(f.topic, nil), f.sendPhoto(f.topic, nil)

	markSeen(f.Member, second.CreatedAt)
	markSeen(f.Member, first.CreatedAt)

	require.Zero(t, getBadge(f.Member))
}

func TestMarkerInTheFutureDoesNotHideLaterItems(t *testing.T) {
	f := setUpFixture(t)
	markSeen(f.Member, f.Server.Clock.Now().Add(time.Hour))

	f.sendPhoto(f.topic, nil)

	require.Equal(t, 1, getBadge(f.Member))
}

func TestMovedMarkerReachesTheMembersOtherDevices(t *testing.T) {
	f := setUpFixture(t)
	socket := f.Member.OpenSocket()

	markSeen(f.Member, f.sendPhoto(f.topic, nil).CreatedAt)

	require.Equal(t, f.Member.MemberID, apitest.WaitForFrame[api.GallerySeen](socket, "gallery.seen").ID)
}
