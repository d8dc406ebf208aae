package attachment_test

import (
	"mime"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func newFileInput(attachmentID uuid.UUID) api.MessageInput {
	return api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindFile, AttachmentID: &attachmentID}
}

func TestUnlinkedAttachmentIsReadableOnlyByItsUploader(t *testing.T) {
	f := newFixture(t)
	path := apitest.GetAttachmentPath(f.Member.UploadPhoto().ID)

	f.Member.Get(path).RequireStatus(http.StatusOK)
	f.Admin.Get(path).RequireStatus(http.StatusNotFound)
}

func TestLinkedAttachmentIsReadableOnlyByTheRecordsAudience(t *testing.T) {
	f := newFixture(t)
	path := apitest.GetAttachmentPath(f.Member.SendPhoto(f.CreateSharedTopic().ID, nil).Attachment.ID)
	outsider := f.AddMember(api.RoleAdmin, "Otto Outsider")

	for _, path := range []string{path, path + "/thumbnail"} {
		f.Manager.Get(path).RequireStatus(http.StatusOK)
		outsider.Get(path).RequireStatus(http.StatusNotFound)
	}
}

func TestAttachmentOfADeletedMessageIsNotReadable(t *testing.T) {
	f := newFixture(t)
	message := f.Member.SendPhoto(f.CreateSharedTopic().ID, nil)

	f.Member.Delete("/messages/" + message.ID.String())

	f.Manager.Get(apitest.GetAttachmentPath(message.Attachment.ID)).RequireStatus(http.StatusNotFound)
}

func TestUnreadableAttachmentCannotBeLinked(t *testing.T) {
	f := newFixture(t)
	input := newFileInput(f.Member.UploadPhoto().ID)

	f.Admin.Post(apitest.GetMessagesPath(f.CreateSharedTopic().ID), input).RequireError(http.StatusConflict, "attachment_missing")
}

func TestIncompleteUploadCannotBeLinked(t *testing.T) {
	f := newFixture(t)
	input := newFileInput(f.Member.StartUpload("a.txt", 1).ID)

	f.Member.Post(apitest.GetMessagesPath(f.CreateSharedTopic().ID), input).RequireError(http.StatusConflict, "attachment_missing")
}

func TestDownloadServesARange(t *testing.T) {
	f := newFixture(t)
	path := apitest.GetAttachmentPath(f.Member.UploadFile("a.txt", []byte("abcdef")).ID)

	response := f.Member.Send(apitest.Request{Method: http.MethodGet, Path: path, Header: http.Header{"Range": {"bytes=2-3"}}})

	require.Equal(t, "cd", string(response.RequireStatus(http.StatusPartialContent).Body))
}

func TestDownloadWithAMatchingETagIsNotModified(t *testing.T) {
	f := newFixture(t)
	path := apitest.GetAttachmentPath(f.Member.UploadPhoto().ID)
	header := http.Header{"If-None-Match": {f.Member.Get(path).Header.Get("ETag")}}

	f.Member.Send(apitest.Request{Method: http.MethodGet, Path: path, Header: header}).RequireStatus(http.StatusNotModified)
}

func TestMarkupIsServedAsADownload(t *testing.T) {
	f := newFixture(t)
	for _, content := range []string{`<svg xmlns="http://www.w3.org/2000/svg"/>`, "<!doctype html><p>text"} {
		header := f.Member.Get(apitest.GetAttachmentPath(f.Member.UploadFile("photo.jpg", []byte(content)).ID)).Header

		require.Equal(t, "attachment; filename=photo.jpg", header.Get("Content-Disposition"))
		require.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	}
}

func TestFileNameIsTheSameInChatAndDownload(t *testing.T) {
	f := newFixture(t)
	const expectedName = "Витрина 春 50%.pdf"
	message := f.Member.SendMessage(f.CreateSharedTopic().ID, newFileInput(f.Member.UploadFile(expectedName, []byte("%PDF-1.4")).ID))

	_, parameters, err := mime.ParseMediaType(f.Manager.Get(apitest.GetAttachmentPath(message.Attachment.ID)).Header.Get("Content-Disposition"))

	require.NoError(t, err)
	require.Equal(t, expectedName, message.Attachment.FileName)
	require.Equal(t, expectedName, parameters["filename"])
}

func TestResponsesStayOutOfHTTPCaches(t *testing.T) {
	f := newFixture(t)
	file := f.Member.UploadFile("plan.txt", []byte("plan"))

	for _, path := range []string{"/me", apitest.GetAttachmentPath(file.ID)} {
		require.Equal(t, "no-store", f.Member.Get(path).RequireStatus(http.StatusOK).Header.Get("Cache-Control"), path)
	}
}
