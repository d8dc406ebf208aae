package attachment_test

import (
	"bytes"
	"io"
	"net/http"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/server"
	"awning/test/apitest"
)

func TestUploadResumesOnAnotherInstance(t *testing.T) {
	f := newFixture(t)
	input := api.UploadInput{ID: new(uuid.New()), FileName: "a.txt", Bytes: 6}
	upload := apitest.Decode[api.Upload](f.Member.Post("/attachments", input))
	f.Member.Send(apitest.NewChunkRequest(upload, []byte("abcd"), 0, 6))
	client := f.Member.ConnectTo(f.Server.StartInstance())

	resumed := apitest.Decode[api.Upload](client.Post("/attachments", input))
	client.Send(apitest.NewChunkRequest(resumed, []byte("ef"), int(resumed.Offset), 6))
	client.CompleteUpload(resumed)

	require.Equal(t, "abcdef", string(client.Get(apitest.GetAttachmentPath(upload.ID)).Body))
}

func TestChunkAtAWrongOffsetReturnsTheStoredOffset(t *testing.T) {
	f := newFixture(t)
	upload := f.Member.StartUpload("a.txt", 6)
	f.Member.Send(apitest.NewChunkRequest(upload, []byte("ab"), 0, 6))

	response := f.Member.Send(apitest.NewChunkRequest(upload, []byte("ef"), 4, 6))

	response.RequireError(http.StatusConflict, "offset_mismatch")
	require.Equal(t, "2", response.Header.Get("Upload-Offset"))
}

func TestChunkMustMatchItsContentRange(t *testing.T) {
	f := newFixture(t)
	upload := f.Member.StartUpload("a.txt", 6)
	for _, contentRange := range []string{"bytes 0-1/6", "bytes 0-3/6", "bytes 0-2/7", "bytes 0-6/6", "bytes 2-0/6", "0-2"} {
		request := apitest.NewChunkRequest(upload, []byte("abc"), 0, 6)
		request.Header.Set("Content-Range", contentRange)

		f.Member.Send(request).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestFileOneByteOverTheLimitIsRefused(t *testing.T) {
	input := api.UploadInput{FileName: "a.zip", Bytes: attachment.MaxFileBytes + 1}

	newFixture(t).Member.Post("/attachments", input).RequireError(http.StatusRequestEntityTooLarge, "file_too_large")
}

func TestEmptyFileIsRefused(t *testing.T) {
	newFixture(t).Member.Post("/attachments", api.UploadInput{FileName: "a.txt"}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestAnotherMemberCannotWriteToAnUpload(t *testing.T) {
	f := newFixture(t)
	upload := f.Member.StartUpload("a.txt", 1)

	f.Admin.Send(apitest.NewChunkRequest(upload, []byte("a"), 0, 1)).RequireStatus(http.StatusNotFound)
}

func TestAnotherMemberCannotReuseAnUploadID(t *testing.T) {
	f := newFixture(t)
	input := api.UploadInput{ID: new(f.Member.StartUpload("a.txt", 1).ID), FileName: "a.txt", Bytes: 1}

	f.Admin.Post("/attachments", input).RequireError(http.StatusConflict, "already_exists")
}

func TestStalledChunkTimesOutAndTheUploadResumesAtItsOffset(t *testing.T) {
	f := newFixture(t, func(dependencies *server.Dependencies) { dependencies.Config.BodyIdleTimeout = time.Second })
	const megabyte = 1_000_000
	upload := f.Member.StartUpload("a.bin", 3*megabyte)
	f.Member.Send(apitest.NewChunkRequest(upload, make([]byte, megabyte), 0, 3*megabyte))
	request := apitest.NewChunkRequest(upload, make([]byte, 2*megabyte), megabyte, 3*megabyte)
	stalledBody, writer := io.Pipe()
	t.Cleanup(func() { require.NoError(t, writer.Close()) })

	actualStatus := f.Member.SendStream(request, io.MultiReader(strings.NewReader("first bytes"), stalledBody), io.Discard)

	require.Equal(t, http.StatusRequestTimeout, actualStatus)
	f.Member.Send(request).RequireStatus(http.StatusNoContent)
}

func TestLargestFileIsTransferredWithin16MiBOfAllocations(t *testing.T) {
	f := newFixture(t)
	content := make([]byte, attachment.MaxFileBytes)
	upload := f.Member.StartUpload("a.bin", len(content))
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	f.Member.SendStream(apitest.NewChunkRequest(upload, content, 0, len(content)), bytes.NewReader(content), io.Discard)
	f.Member.CompleteUpload(upload).RequireStatus(http.StatusOK)
	downloadStatus := f.Member.SendStream(apitest.Request{Method: http.MethodGet, Path: apitest.GetAttachmentPath(upload.ID)}, nil, io.Discard)

	runtime.ReadMemStats(&after)
	require.Equal(t, http.StatusOK, downloadStatus)
	require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(16<<20))
}
