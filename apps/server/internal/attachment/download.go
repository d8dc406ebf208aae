package attachment

import (
	"context"
	"io"
	"mime"
	"net/http"
	"time"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
)

// Download is an open blob with what its response headers need.
type Download struct {
	Content    io.ReadSeekCloser
	StorageKey string
	FileName   string
	Mime       string
	IsInline   bool
}

// OpenFile opens an attachment that the caller can read.
func (s *Service) OpenFile(ctx context.Context, principal access.Principal, attachmentID uuid.UUID) (Download, error) {
	attachment, err := s.findReadable(ctx, principal, attachmentID)
	if err != nil {
		return Download{}, err
	}
	content, err := s.Blobs.Open(ctx, *attachment.StorageKey)
	isInline := attachment.Kind != api.AttachmentKindFile
	return Download{Content: content, StorageKey: *attachment.StorageKey, FileName: attachment.FileName, Mime: attachment.Mime, IsInline: isInline}, err
}

// OpenThumbnail opens the thumbnail of an attachment that the caller can read.
func (s *Service) OpenThumbnail(ctx context.Context, principal access.Principal, attachmentID uuid.UUID) (Download, error) {
	attachment, err := s.findReadable(ctx, principal, attachmentID)
	if err != nil {
		return Download{}, err
	}
	if attachment.ThumbnailKey == nil {
		return Download{}, apperror.NotFound("thumbnail")
	}
	content, err := s.Blobs.Open(ctx, *attachment.ThumbnailKey)
	return Download{Content: content, StorageKey: *attachment.ThumbnailKey, FileName: "thumbnail.jpg", Mime: "image/jpeg", IsInline: true}, err
}

func (s *Service) findReadable(ctx context.Context, principal access.Principal, attachmentID uuid.UUID) (Attachment, error) {
	var attachment Attachment
	err := s.restrictToReadable(s.DB.WithContext(ctx), principal).Take(&attachment, "id = ?", attachmentID).Error
	return attachment, err
}

// serve answers Range and If-None-Match requests, and closes the blob.
func (d Download) serve(writer http.ResponseWriter, request *http.Request) error {
	disposition := "attachment"
	if d.IsInline {
		disposition = "inline"
	}
	header := writer.Header()
	header.Set("Content-Type", d.Mime)
	header.Set("Content-Disposition", mime.FormatMediaType(disposition, map[string]string{"filename": d.FileName}))
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("ETag", `"`+d.StorageKey+`"`)
	http.ServeContent(writer, request, "", time.Time{}, d.Content)
	return d.Content.Close()
}
