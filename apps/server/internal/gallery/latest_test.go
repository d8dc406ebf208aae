package gallery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
	"awning/test/mediafile"
)

func listLatestIDs(client *apitest.Client) []uuid.UUID {
	return getSourceIDs(apitest.Decode[api.GalleryItemList](client.Get("/gallery/latest")).Items)
}

func TestEachLocationHasItsNewestImageAcrossWorkspaces(t *testing.T) {
	f := setUpFixture(t)
	riverside, otherTopic := new(f.CreateLocation("Riverside").ID), f.CreateSharedTopic()
	f.sendPhoto(f.topic, f.downtown)
	f.sendPhoto(f.topic, riverside)
	atRiverside, atDowntown := f.sendPhoto(f.topic, riverside), f.sendPhoto(otherTopic, f.downtown)
	f.sendPhoto(f.topic, nil)

	require.Equal(t, []uuid.UUID{atDowntown.ID, atRiverside.ID}, listLatestIDs(f.Member))
}

func TestLatestImageFallsBackAfterADeletion(t *testing.T) {
	f := setUpFixture(t)
	previous, latest := f.sendPhoto(f.topic, f.downtown), f.sendPhoto(f.topic, f.downtown)

	f.Manager.Delete("/messages/" + latest.ID.String()).RequireStatus(http.StatusOK)

	require.Equal(t, []uuid.UUID{previous.ID}, listLatestIDs(f.Member))
}

func TestLatestImageSkipsAnUnreadableOne(t *testing.T) {
	f := setUpFixture(t)
	readable := f.sendPhoto(f.topic, f.downtown)
	f.sendPhoto(f.createTopicWithoutMember(), f.downtown)

	require.Equal(t, []uuid.UUID{readable.ID}, listLatestIDs(f.Member))
}

func TestLatestImageIsFoundBehindManyUnreadableOnes(t *testing.T) {
	f := setUpFixture(t)
	f.sendPhoto(f.CreateSharedTopic(), f.downtown)
	readable := f.sendPhoto(f.topic, f.downtown)
	unreadableTopic := f.createTopicWithoutMember()
	for range 10 {
		f.sendPhoto(unreadableTopic, f.downtown)
	}

	require.Equal(t, []uuid.UUID{readable.ID}, listLatestIDs(f.Member))
}

func TestVideoIsAnItemButNotALatestImage(t *testing.T) {
	f := setUpFixture(t)
	photo := f.sendPhoto(f.topic, f.downtown)
	f.Server.Clock.Advance(time.Minute)
	attachment := f.Manager.UploadFile("window.mp4", mediafile.Read("video.mp4"))
	video := f.Manager.SendMessage(f.topic.ID, api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindVideo, AttachmentID: &attachment.ID, LocationID: f.downtown})

	require.Equal(t, []uuid.UUID{video.ID, photo.ID}, getSourceIDs(listItems(f.Member, "")))
	require.Equal(t, []uuid.UUID{photo.ID}, listLatestIDs(f.Member))
}
