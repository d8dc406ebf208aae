package attachment

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/text"
)

// MaxFileBytes is the size limit of every attachment.
const MaxFileBytes = 100 << 20

// unlinkedUploadLifetime is how long an upload that was never linked is kept after its last chunk.
const unlinkedUploadLifetime = 7 * 24 * time.Hour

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
		SearchText: text.NormalizeForSearch(input.FileName),
		Mime:       input.Mime,
		Bytes:      input.Bytes,
		AsFile:     input.AsFile != nil && *input.AsFile,
		CreatedAt:  s.Clock.Now(),
		ExpiresAt:  new(s.Clock.Now().Add(unlinkedUploadLifetime)),
	}
	if input.Waveform != nil {
		attachment.Waveform = *input.Waveform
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
// It returns 408 upload_interrupted.
func (s *Service) AppendChunk(ctx context.Context, principal access.Principal, attachmentID uuid.UUID, contentRange string, content io.Reader) (int64, error) {
	db := s.DB.WithContext(ctx)
	attachment, err := findUpload(db, principal, attachmentID)
	if err != nil {
		return 0, err
	}
	first, last, err := parseContentRange(contentRange, attachment.Bytes)
	if err != nil {
		return 0, err
	}
	if first != attachment.UploadedBytes {
		return 0, &OffsetMismatchError{RequestedOffset: first, StoredOffset: attachment.UploadedBytes}
	}

	storageKey, err := s.storeChunk(ctx, content, last-first+1)
	if err != nil {
		return 0, err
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
		if err := claimBlob(tx, storageKey); err != nil {
			return err
		}
		if err := tx.Create(&Chunk{AttachmentID: attachmentID, StartOffset: first, StorageKey: storageKey}).Error; err != nil {
			return err
		}
		return tx.Model(&attachment).Updates(Attachment{UploadedBytes: last + 1, ExpiresAt: new(s.Clock.Now().Add(unlinkedUploadLifetime))}).Error
	})
	return last + 1, err
}

// storeChunk receives the whole body first, so that a slow client holds no connection to the blob store.
func (s *Service) storeChunk(ctx context.Context, content io.Reader, size int64) (storageKey string, err error) {
	err = withTemporaryFile(func(file *os.File) error {
		receivedBytes, err := io.Copy(file, io.LimitReader(requestBody{content}, size+1))
		if err != nil {
			return err
		}
		if receivedBytes != size {
			return apperror.InvalidField("Content-Range", fmt.Sprintf("names %d bytes, which is not the length of the body", size))
		}
		storageKey, err = s.storeBlob(ctx, io.NewSectionReader(file, 0, size))
		return err
	})
	return storageKey, err
}

// requestBody reports a stalled or broken connection as 408, which clients retry, instead of as a server failure.
type requestBody struct {
	content io.Reader
}

func (b requestBody) Read(buffer []byte) (int, error) {
	count, err := b.content.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = apperror.New(http.StatusRequestTimeout, "upload_interrupted", "the request body stalled or broke off")
	}
	return count, err
}

func findUpload(db *gorm.DB, principal access.Principal, attachmentID uuid.UUID) (Attachment, error) {
	var attachment Attachment
	err := db.Take(&attachment, "id = ? AND org_id = ? AND uploader_id = ?", attachmentID, principal.OrgID, principal.MemberID).Error
	return attachment, err
}
