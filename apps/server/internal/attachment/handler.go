package attachment

import (
	"context"
	"errors"
	"net/http"
	"strconv"

	"awning/internal/access"
	"awning/internal/api"
)

// Handler serves the /attachments routes.
type Handler struct {
	Service *Service
}

func (h Handler) StartUpload(ctx context.Context, request api.StartUploadRequestObject) (api.StartUploadResponseObject, error) {
	upload, err := h.Service.StartUpload(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.StartUpload201JSONResponse(upload), err
}

func (h Handler) GetUploadOffset(ctx context.Context, request api.GetUploadOffsetRequestObject) (api.GetUploadOffsetResponseObject, error) {
	offset, err := h.Service.GetUploadOffset(ctx, access.GetPrincipal(ctx), request.ID)
	return api.GetUploadOffset200Response{Headers: api.GetUploadOffset200ResponseHeaders{UploadOffset: offset}}, err
}

func (h Handler) UploadChunk(ctx context.Context, request api.UploadChunkRequestObject) (api.UploadChunkResponseObject, error) {
	offset, err := h.Service.AppendChunk(ctx, access.GetPrincipal(ctx), request.ID, request.Params.ContentRange, request.Body)
	if mismatch, ok := errors.AsType[*OffsetMismatchError](err); ok {
		return offsetMismatchResponse{mismatch}, nil
	}
	return api.UploadChunk204Response{Headers: api.UploadChunk204ResponseHeaders{UploadOffset: offset}}, err
}

func (h Handler) UploadPoster(ctx context.Context, request api.UploadPosterRequestObject) (api.UploadPosterResponseObject, error) {
	return api.UploadPoster204Response{}, h.Service.SetPoster(ctx, access.GetPrincipal(ctx), request.ID, request.Body)
}

func (h Handler) CompleteUpload(ctx context.Context, request api.CompleteUploadRequestObject) (api.CompleteUploadResponseObject, error) {
	attachment, err := h.Service.CompleteUpload(ctx, access.GetPrincipal(ctx), request.ID)
	return api.CompleteUpload200JSONResponse(attachment), err
}

func (h Handler) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	download, err := h.Service.OpenFile(ctx, access.GetPrincipal(ctx), request.ID)
	return downloadResponse{download: download, request: access.GetRequest(ctx).HTTP}, err
}

func (h Handler) DownloadThumbnail(ctx context.Context, request api.DownloadThumbnailRequestObject) (api.DownloadThumbnailResponseObject, error) {
	download, err := h.Service.OpenThumbnail(ctx, access.GetPrincipal(ctx), request.ID)
	return downloadResponse{download: download, request: access.GetRequest(ctx).HTTP}, err
}

type offsetMismatchResponse struct {
	mismatch *OffsetMismatchError
}

func (r offsetMismatchResponse) VisitUploadChunkResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Upload-Offset", strconv.FormatInt(r.mismatch.StoredOffset, 10))
	body := api.ErrorBody{Code: "offset_mismatch", Message: r.mismatch.Error()}
	return api.UploadChunkdefaultJSONResponse{StatusCode: http.StatusConflict, Body: body}.VisitUploadChunkResponse(writer)
}

type downloadResponse struct {
	download Download
	request  *http.Request
}

func (r downloadResponse) VisitDownloadAttachmentResponse(writer http.ResponseWriter) error {
	return r.download.serve(writer, r.request)
}

func (r downloadResponse) VisitDownloadThumbnailResponse(writer http.ResponseWriter) error {
	return r.download.serve(writer, r.request)
}
