package attachment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
	"awning/test/mediafile"
)

// uploadMediaFile stores the fixture that input names, and leaves the upload incomplete.
func uploadMediaFile(client *apitest.Client, input api.UploadInput) api.Upload {
	content := mediafile.Read(input.FileName)
	input.Bytes = int64(len(content))
	return client.UploadContent(apitest.Decode[api.Upload](client.Post("/attachments", input)), content)
}

func completeMediaFile(client *apitest.Client, input api.UploadInput) apitest.Response {
	return client.CompleteUpload(uploadMediaFile(client, input))
}

func TestCompleteRefusesMissingBytes(t *testing.T) {
	f := newFixture(t)
	upload := f.Member.StartUpload("a.txt", 2)
	f.Member.Send(apitest.NewChunkRequest(upload, []byte("a"), 0, 2))

	f.Member.CompleteUpload(upload).RequireError(http.StatusConflict, "upload_incomplete")
}

func TestRepeatedCompleteReturnsTheSameAttachment(t *testing.T) {
	f := newFixture(t)
	upload := uploadMediaFile(f.Member, api.UploadInput{FileName: "photo.jpg"})

	require.JSONEq(t, string(f.Member.CompleteUpload(upload).Body), string(f.Member.CompleteUpload(upload).RequireStatus(http.StatusOK).Body))
}

func TestBytesOverrideTheClaimedType(t *testing.T) {
	actual := apitest.Decode[api.Attachment](completeMediaFile(newFixture(t).Member, api.UploadInput{FileName: "video.mp4", Mime: "image/png"}))

	require.Equal(t, api.AttachmentKindVideo, actual.Kind)
	require.Equal(t, "video/mp4", actual.Mime)
}

func TestRecordingAtItsLimitIsAccepted(t *testing.T) {
	f := newFixture(t)
	for fileName, expectedSeconds := range map[string]int{"video-61s.mp4": 60, "voice-300s.mp4": 300} {
		actual := apitest.Decode[api.Attachment](completeMediaFile(f.Member, api.UploadInput{FileName: fileName}))

		require.Equal(t, &expectedSeconds, actual.DurationSec)
	}
}

func TestRecordingOverItsLimitIsRefused(t *testing.T) {
	f := newFixture(t)
	for fileName, expectedCode := range map[string]string{"video-62s.mp4": "video_too_long", "voice-302s.m4a": "voice_too_long"} {
		completeMediaFile(f.Member, api.UploadInput{FileName: fileName}).RequireError(http.StatusRequestEntityTooLarge, expectedCode)
	}
}

func TestLongVideoSentAsAFileIsAPlainFile(t *testing.T) {
	response := completeMediaFile(newFixture(t).Member, api.UploadInput{FileName: "video-62s.mp4", AsFile: new(true)})

	require.Equal(t, api.AttachmentKindFile, apitest.Decode[api.Attachment](response).Kind)
}

func TestStoredVideoHoldsNoLocation(t *testing.T) {
	f := newFixture(t)
	location := "+48.8577+002.2950"
	require.Contains(t, string(mediafile.Read("located.mov")), location)
	for _, asFile := range []bool{false, true} {
		video := apitest.Decode[api.Attachment](completeMediaFile(f.Member, api.UploadInput{FileName: "located.mov", AsFile: &asFile}))

		content := f.Member.Get(apitest.GetAttachmentPath(video.ID)).RequireStatus(http.StatusOK).Body

		require.NotContains(t, string(content), location)
	}
}

func TestVoiceNoteKeepsItsWaveform(t *testing.T) {
	waveform := api.Waveform{0, 40, 100}

	response := completeMediaFile(newFixture(t).Member, api.UploadInput{FileName: "voice.m4a", Waveform: &waveform})

	require.Equal(t, &waveform, apitest.Decode[api.Attachment](response).Waveform)
}

func TestPosterBecomesTheThumbnailOfAVideo(t *testing.T) {
	f := newFixture(t)
	upload := uploadMediaFile(f.Member, api.UploadInput{FileName: "video.mp4"})

	f.Member.Send(apitest.NewPosterRequest(upload, mediafile.Read("photo.jpg")))

	require.True(t, apitest.Decode[api.Attachment](f.Member.CompleteUpload(upload)).HasThumbnail)
	thumbnail := f.Member.Get(apitest.GetAttachmentPath(upload.ID) + "/thumbnail")
	require.Equal(t, "image/jpeg", http.DetectContentType(thumbnail.Body))
}

func TestPosterAfterCompletionChangesNothing(t *testing.T) {
	f := newFixture(t)
	upload := uploadMediaFile(f.Member, api.UploadInput{FileName: "video.mp4"})
	f.Member.CompleteUpload(upload)

	f.Member.Send(apitest.NewPosterRequest(upload, mediafile.Read("photo.jpg"))).RequireStatus(http.StatusNoContent)

	f.Member.Get(apitest.GetAttachmentPath(upload.ID) + "/thumbnail").RequireStatus(http.StatusNotFound)
}

func TestPosterMustBeAnImage(t *testing.T) {
	f := newFixture(t)

	f.Member.Send(apitest.NewPosterRequest(f.Member.StartUpload("a.mp4", 1), []byte("text"))).RequireError(http.StatusBadRequest, "invalid_input")
}
