package attachment

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
)

// MaxFileBytes is the size limit of every attachment.
const MaxFileBytes = 100 << 20

// OffsetMismatchError refuses a chunk that does not start at the stored offset.
type OffsetMismatchError struct {
	RequestedOffset int64
	StoredOffset    int64
}

func (e *OffsetMismatchError) Error() string {
	return fmt.Sprintf("upload offset %d does not match stored offset %d", e.RequestedOffset, e.StoredOffset)
}

// StartUpload creates an upload, or returns the caller's upload with input.ID. It returns 413 file_too_large.
func (s *Service) StartUpload(ctx context.Context, principal access.Principal, input api.UploadInput) (api.Upload, error) {
	if input.Bytes > MaxFileBytes {
		return api.Upload{}, apperror.New(http.StatusRequestEntityTooLarge, "file_too_large", "bytes %d exceeds the limit of %d", input.Bytes, MaxFileBytes)
	}
	attachment := Attachment{
		ID:         uuid.New(),
		OrgID:      principal.OrgID,
		UploaderID: principal.MemberID,
		Kind:       api.AttachmentKindFile,
		FileName:   input.FileName,
		Mime:       input.Mime,
		Bytes:      input.Bytes,
		CreatedAt:  s.Clock.Now(),
	}
	if input.ID != nil {
		attachment.ID = *input.ID
	}
	db := s.DB.WithContext(ctx)
	if err := db.Clauses(database.IgnoreConflict).Create(&attachment).Error; err != nil {
		return api.Upload{}, err
	}
	stored, err := findUpload(db, principal, attachment.ID)
	if errors.Is(err, gorm.ErrRecordNotFound) || (err == nil && stored.Bytes != input.Bytes) {
		return api.Upload{}, apperror.Conflict("already_exists", "id %s belongs to another upload", attachment.ID)
	}
	return api.Upload{ID: stored.ID, Target: fmt.Sprintf("/attachments/%s/content", stored.ID), Offset: stored.UploadedBytes}, err
}

// GetUploadOffset returns how many bytes of the caller's upload are stored.
func (s *Service) GetUploadOffset(ctx context.Context, principal access.Principal, attachmentID uuid.UUID) (int64, error) {
	attachment, err := findUpload(s.DB.WithContext(ctx), principal, attachmentID)
	return attachment.UploadedBytes, err
}

// AppendChunk stores the bytes of contentRange and returns the new offset, or an *OffsetMismatchError.
func (s *Service) AppendChunk(ctx context.Context, principal access.Principal, attachmentID uuid.UUID, contentRange string, content io.Reader) (int64, error) {
	db := s.DB.WithContext(ctx)
	attachment, err := findUpload(db, principal, attachmentID)
	if err != nil {
		return 0, err
	}
	var first, last, total int64
	if _, err := fmt.Sscanf(contentRange, "bytes %d-%d/%d", &first, &last, &total); err != nil || first > last || last >= total || total != attachment.Bytes {
		return 0, apperror.InvalidField("Content-Range", fmt.Sprintf("must have the form bytes first-last/%d", attachment.Bytes))
	}
	if first != attachment.UploadedBytes {
		return 0, &OffsetMismatchError{RequestedOffset: first, StoredOffset: attachment.UploadedBytes}
	}

	chunk := Chunk{AttachmentID: attachmentID, StartOffset: first, StorageKey: uuid.NewString()}
	err = s.Blobs.Put(ctx, chunk.StorageKey, content, last-first+1)
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return 0, apperror.InvalidField("Content-Range", "names more bytes than the body has")
	}
	if err != nil {
		return 0, fmt.Errorf("store chunk: %w", err)
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		// Compare again under the row lock: a concurrent request may have stored the same range.
		attachment, err := findUpload(tx.Clauses(database.ForUpdate), principal, attachmentID)
		if err != nil {
			return err
		}
		if first != attachment.UploadedBytes {
			return &OffsetMismatchError{RequestedOffset: first, StoredOffset: attachment.UploadedBytes}
		}
		if err := tx.Create(&chunk).Error; err != nil {
			return err
		}
		return tx.Model(&attachment).Update("uploaded_bytes", last+1).Error
	})
	return last + 1, err
}

func findUpload(db *gorm.DB, principal access.Principal, attachmentID uuid.UUID) (Attachment, error) {
	var attachment Attachment
	err := db.Take(&attachment, "id = ? AND org_id = ? AND uploader_id = ?", attachmentID, principal.OrgID, principal.MemberID).Error
	return attachment, err
}
