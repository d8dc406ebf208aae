package apitest

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"net/http"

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

// UploadFile uploads content in one chunk and completes the upload.
func (c *Client) UploadFile(fileName string, content []byte) api.Attachment {
	c.server.t.Helper()
	upload := c.StartUpload(fileName, len(content))
	c.Send(NewChunkRequest(upload, content, 0, len(content))).RequireStatus(http.StatusNoContent)
	return Decode[api.Attachment](c.Post("/attachments/"+upload.ID.String()+"/complete", nil))
}

// UploadPhoto uploads a 40×30 JPEG.
func (c *Client) UploadPhoto() api.Attachment {
	var content bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return c.UploadFile("photo.jpg", content.Bytes())
}
