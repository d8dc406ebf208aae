package apitest

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
)

// StartUpload starts an upload of byteCount bytes.
func (c *Client) StartUpload(fileName string, byteCount int) api.Upload {
	return Decode[api.Upload](c.Post("/attachments", Object{"fileName": fileName, "mime": "application/octet-stream", "bytes": byteCount}))
}

// NewChunkRequest returns the request that stores chunk at offset in a file of totalBytes.
func NewChunkRequest(upload api.Upload, chunk []byte, offset, totalBytes int) Request {
	return Request{Method: http.MethodPut, Path: upload.Target, Body: chunk, Header: http.Header{
		"Content-Type":  {"application/octet-stream"},
		"Content-Range": {fmt.Sprintf("bytes %d-%d/%d", offset, offset+len(chunk)-1, totalBytes)},
	}}
}

// NewPosterRequest returns the request that sets the poster of upload.
func NewPosterRequest(upload api.Upload, poster []byte) Request {
	return Request{Method: http.MethodPut, Path: GetAttachmentPath(upload.ID) + "/thumbnail", Body: poster, Header: http.Header{"Content-Type": {"application/octet-stream"}}}
}

// GetAttachmentPath returns the path that downloads an attachment.
func GetAttachmentPath(attachmentID uuid.UUID) string { return "/attachments/" + attachmentID.String() }

// UploadContent stores content in one chunk.
func (c *Client) UploadContent(upload api.Upload, content []byte) api.Upload {
	c.server.t.Helper()
	c.Send(NewChunkRequest(upload, content, 0, len(content))).RequireStatus(http.StatusNoContent)
	return upload
}

// CompleteUpload sends the request that completes upload.
func (c *Client) CompleteUpload(upload api.Upload) Response {
	return c.Post(GetAttachmentPath(upload.ID)+"/complete", nil)
}

// UploadFile uploads content in one chunk and completes the upload.
func (c *Client) UploadFile(fileName string, content []byte) api.Attachment {
	c.server.t.Helper()
	return Decode[api.Attachment](c.CompleteUpload(c.UploadContent(c.StartUpload(fileName, len(content)), content)))
}

// SendStream sends request with body, and copies the response body to destination. It buffers neither, and so does
// not validate the response. It returns the status.
func (c *Client) SendStream(request Request, body io.Reader, destination io.Writer) int {
	t := c.server.t
	t.Helper()
	httpRequest, err := http.NewRequestWithContext(t.Context(), request.Method, c.server.http.URL+request.Path, body)
	require.NoError(t, err)
	httpRequest.Header.Set("Authorization", "Bearer "+c.Token)
	maps.Copy(httpRequest.Header, request.Header)
	response, err := c.server.http.Client().Do(httpRequest)
	require.NoError(t, err)
	_, err = io.Copy(destination, response.Body)
	require.NoError(t, errors.Join(err, response.Body.Close()))
	return response.StatusCode
}

// UploadPhoto uploads a 40×30 JPEG.
func (c *Client) UploadPhoto() api.Attachment {
	var content bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return c.UploadFile("photo.jpg", content.Bytes())
}
