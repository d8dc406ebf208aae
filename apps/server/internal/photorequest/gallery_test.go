package photorequest_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestGalleryLinksAnAnswerToItsRequestForEachReader(t *testing.T) {
	f := setUpRequest(t)

	f.sendPhoto(f.Member)

	for _, client := range []*apitest.Client{f.Manager, f.Admin, f.colleague} {
		items := listAnswerPhotos(client, "/gallery?channel=retail&locationId="+f.downtown.ID.String())
		require.Len(t, items, 1)
		require.Equal(t, f.request.ID, *items[0].PhotoRequestID)
	}
}

func TestOverviewShowsTheLatestAnswerOfALocation(t *testing.T) {
	f := setUpRequest(t)
	f.sendPhoto(f.Member)
	f.Server.Clock.Advance(time.Minute)

	response := f.sendPhoto(f.colleague)

	for _, client := range []*apitest.Client{f.Manager, f.Admin, f.Member} {
		items := listAnswerPhotos(client, "/gallery/latest")
		require.Len(t, items, 1)
		require.Equal(t, response.Entries[1].ID, items[0].SourceID)
	}
}

func TestGalleryPagesThroughThePhotosOfOneAnswer(t *testing.T) {
	f := setUpRequest(t)
	f.Server.Clock.Advance(time.Minute)
	olderInput, newerInput := f.Member.NewPhotoAnswerInput(1), f.Member.NewPhotoAnswerInput(3)
	f.Member.AnswerPhotoRequest(f.request.ID, olderInput)
	f.Server.Clock.Advance(time.Minute)
	f.Member.AnswerPhotoRequest(f.request.ID, newerInput)

	var photoIDs []uuid.UUID
	for query := new(""); query != nil; {
		page := apitest.Decode[api.GalleryPage](f.Manager.Get("/gallery?limit=1&channel=retail" + *query))
		photoIDs, query = append(photoIDs, page.Items[0].Attachment.ID), nil
		if page.NextCursor != nil {
			query = new("&cursor=" + *page.NextCursor)
		}
	}

	require.Equal(t, append(newerInput.AttachmentIDs, olderInput.AttachmentIDs...), photoIDs)
}

func TestAnswerCountsInTheSendersGalleryBadge(t *testing.T) {
	f := setUpRequest(t)
	f.Server.Clock.Advance(time.Minute)

	f.Member.AnswerPhotoRequest(f.request.ID, f.Member.NewPhotoAnswerInput(2))

	require.Equal(t, 2, f.Manager.GetMe().Badges["gallery"])
}
