package attachment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/audience"
	"awning/test/apitest"
	"awning/test/mediafile"
)

const (
	day = 24 * time.Hour
	// blobsPerPhoto counts the content and the thumbnail.
	blobsPerPhoto = 2
)

// runCleanupAfter runs the job twice, because a blob is deleted an hour after its attachment.
func (f fixture) runCleanupAfter(delay time.Duration) {
	for _, duration := range []time.Duration{delay, time.Hour} {
		f.Server.Clock.Advance(duration)
		f.Server.RunJob(attachment.CleanupJobName)
	}
}

func TestCleanupDeletesJoinedChunks(t *testing.T) {
	f := newFixture(t)
	f.Member.UploadPhoto()

	f.runCleanupAfter(0)

	require.Equal(t, blobsPerPhoto, f.store.countBlobs(t))
}

func TestCleanupKeepsAnUnlinkedUploadFor7Days(t *testing.T) {
	f := newFixture(t)
	photo := f.Member.UploadPhoto()

	f.runCleanupAfter(7*day - 2*time.Hour)

	f.Member.Get(apitest.GetAttachmentPath(photo.ID)).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesAbandonedAndUnlinkedUploadsAfter7Days(t *testing.T) {
	f := newFixture(t)
	f.Member.UploadPhoto()
	abandoned := f.Member.StartUpload("a.mp4", 2)
	f.Member.Send(apitest.NewChunkRequest(abandoned, []byte("a"), 0, 2))
	f.Member.Send(apitest.NewPosterRequest(abandoned, mediafile.Read("photo.jpg")))

	f.runCleanupAfter(7 * day)

	require.Zero(t, f.store.countBlobs(t))
}

func TestCleanupKeepsALinkedAttachment(t *testing.T) {
	f := newFixture(t)
	message := f.Member.SendPhoto(f.CreateSharedTopic().ID, nil)

	f.runCleanupAfter(8 * day)

	f.Manager.Get(apitest.GetAttachmentPath(message.Attachment.ID)).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesTheBlobsOfADeletedMessage(t *testing.T) {
	f := newFixture(t)
	message := f.Member.SendPhoto(f.CreateSharedTopic().ID, nil)
	f.runCleanupAfter(8 * day)

	f.Member.Delete("/messages/" + message.ID.String())
	f.runCleanupAfter(0)

	require.Zero(t, f.store.countBlobs(t))
}

func TestCleanupKeepsAnAttachmentThatAnotherRecordLinks(t *testing.T) {
	f := newFixture(t)
	topicID := f.CreateSharedTopic().ID
	message := f.Member.SendPhoto(topicID, nil)
	f.Manager.SendMessage(topicID, newFileInput(message.Attachment.ID))

	f.Member.Delete("/messages/" + message.ID.String())
	f.runCleanupAfter(0)

	f.Admin.Get(apitest.GetAttachmentPath(message.Attachment.ID)).RequireStatus(http.StatusOK)
}

func TestCleanupSkipsAnAttachmentThatIsBeingLinked(t *testing.T) {
	f := newFixture(t)
	photo := f.Member.UploadPhoto()
	principal, err := f.Server.Platform.Authenticator.Authenticate(t.Context(), f.Member.Token)
	require.NoError(t, err)
	tx := f.Server.Platform.DB.Begin()
	_, err = f.Server.Services.Attachments.Link(tx, principal, attachment.Record{ID: uuid.New(), Audience: audience.ForOrg(f.ID)}, []uuid.UUID{photo.ID})
	require.NoError(t, err)

	f.runCleanupAfter(8 * day)

	require.NoError(t, tx.Commit().Error)
	f.Admin.Get(apitest.GetAttachmentPath(photo.ID)).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesMoreThanOneBatch(t *testing.T) {
	f := newFixture(t)
	for range 101 {
		f.Member.UploadContent(f.Member.StartUpload("a.txt", 1), []byte("a"))
	}

	f.runCleanupAfter(7 * day)

	require.Zero(t, f.store.countBlobs(t))
}

func TestChunkThatLosesTheCompareAndSetLeaksNoBlob(t *testing.T) {
	f := newFixture(t)
	request := apitest.NewChunkRequest(f.Member.StartUpload("a.txt", 2), []byte("a"), 0, 2)
	f.store.synchronizePuts(3)

	responses := apitest.SendConcurrently(3, func(int) apitest.Response { return f.Member.Send(request) })
	f.runCleanupAfter(0)

	require.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 2}, apitest.CountStatuses(responses))
	require.Equal(t, 1, f.store.countBlobs(t))
}

func TestConcurrentCompletionsLeakNoBlob(t *testing.T) {
	f := newFixture(t)
	upload := uploadMediaFile(f.Member, api.UploadInput{FileName: "photo.jpg"})
	f.store.synchronizePuts(3)

	responses := apitest.SendConcurrently(3, func(int) apitest.Response { return f.Member.CompleteUpload(upload) })
	f.runCleanupAfter(0)

	require.Equal(t, map[int]int{http.StatusOK: 3}, apitest.CountStatuses(responses))
	require.Equal(t, blobsPerPhoto, f.store.countBlobs(t))
}

func TestCrashAfterWritingABlobLeaksNoBlob(t *testing.T) {
	f := newFixture(t)
	upload := f.Member.StartUpload("a.txt", 1)
	f.store.afterPut.Store(new(func() error { panic("crash after the write") }))

	f.Member.Send(apitest.NewChunkRequest(upload, []byte("a"), 0, 1)).RequireStatus(http.StatusInternalServerError)
	f.runCleanupAfter(0)

	require.Zero(t, f.store.countBlobs(t))
}

func TestPosterOfAnUploadThatIsNoVideoLeaksNoBlob(t *testing.T) {
	f := newFixture(t)
	upload := uploadMediaFile(f.Member, api.UploadInput{FileName: "voice.m4a"})
	f.Member.Send(apitest.NewPosterRequest(upload, mediafile.Read("photo.jpg")))

	f.Member.CompleteUpload(upload)
	f.runCleanupAfter(0)

	require.Equal(t, 1, f.store.countBlobs(t))
}

func TestCleanupRetriesAFailedDeletion(t *testing.T) {
	f := newFixture(t)
	f.Member.UploadPhoto()
	f.Server.Clock.Advance(time.Hour)
	f.store.isDeleteFailing.Store(true)
	require.ErrorIs(t, f.Server.Platform.Jobs.RunJob(t.Context(), attachment.CleanupJobName), errStoreUnavailable)

	f.store.isDeleteFailing.Store(false)
	f.runCleanupAfter(0)

	require.Equal(t, blobsPerPhoto, f.store.countBlobs(t))
}
