package attachment

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/media"
)

// CompleteUpload joins the chunks and replaces the client's claims with what the bytes are. A repeat changes nothing.
// It returns 409 upload_incomplete.
func (s *Service) CompleteUpload(ctx context.Context, principal access.Principal, attachmentID uuid.UUID) (api.Attachment, error) {
	db := s.DB.WithContext(ctx)
	attachment, err := findUpload(db, principal, attachmentID)
	if err != nil || attachment.CompletedAt != nil {
		return presentAttachment(attachment), err
	}
	if attachment.UploadedBytes < attachment.Bytes {
		return api.Attachment{}, apperror.Conflict("upload_incomplete", "%d of %d bytes are stored", attachment.UploadedBytes, attachment.Bytes)
	}
	if err := s.storeJoinedFile(ctx, &attachment); err != nil {
		return api.Attachment{}, err
	}
	attachment.CompletedAt = new(s.Clock.Now())
	err = db.Select("*").Where("completed_at IS NULL").Updates(&attachment).Error
	return presentAttachment(attachment), err
}

func (s *Service) storeJoinedFile(ctx context.Context, attachment *Attachment) (err error) {
	file, err := os.CreateTemp("", "awning-upload-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close(), os.Remove(file.Name())) }()
	if err := s.copyChunks(ctx, attachment.ID, file); err != nil {
		return fmt.Errorf("join chunks: %w", err)
	}

	info, err := media.Inspect(ctx, io.NewSectionReader(file, 0, attachment.Bytes))
	if err != nil {
		return err
	}
	attachment.Kind, attachment.Mime, attachment.Width, attachment.Height = info.Kind, info.Mime, info.Width, info.Height
	if info.Thumbnail != nil {
		attachment.ThumbnailKey = new(uuid.NewString())
		if err := s.Blobs.Put(ctx, *attachment.ThumbnailKey, bytes.NewReader(info.Thumbnail), int64(len(info.Thumbnail))); err != nil {
			return fmt.Errorf("store thumbnail: %w", err)
		}
	}
	attachment.StorageKey = new(uuid.NewString())
	return s.Blobs.Put(ctx, *attachment.StorageKey, io.NewSectionReader(file, 0, attachment.Bytes), attachment.Bytes)
}

func (s *Service) copyChunks(ctx context.Context, attachmentID uuid.UUID, destination io.Writer) error {
	var chunks []Chunk
	if err := s.DB.WithContext(ctx).Order("start_offset").Find(&chunks, "attachment_id = ?", attachmentID).Error; err != nil {
		return err
	}
	for _, chunk := range chunks {
		content, err := s.Blobs.Open(ctx, chunk.StorageKey)
		if err != nil {
			return err
		}
		_, err = io.Copy(destination, content)
		if err = errors.Join(err, content.Close()); err != nil {
			return err
		}
	}
	return nil
}
