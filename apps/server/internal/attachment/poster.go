package attachment

import (
	"context"
	"io"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/apperror"
	"awning/internal/media"
)

const maxPosterBytes = 2 << 20

// SetPoster stores the thumbnail that the caller's upload keeps if it is a video. It changes nothing once the upload
// has a poster or is complete. It returns 400 invalid_input and 413 body_too_large.
func (s *Service) SetPoster(ctx context.Context, principal access.Principal, attachmentID uuid.UUID, content io.Reader) error {
	db := s.DB.WithContext(ctx)
	if _, err := findUpload(db, principal, attachmentID); err != nil {
		return err
	}
	poster, err := io.ReadAll(io.LimitReader(requestBody{content}, maxPosterBytes+1))
	if err != nil {
		return err
	}
	if len(poster) > maxPosterBytes {
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", "the poster exceeds %d bytes", maxPosterBytes)
	}
	info, err := media.Inspect(ctx, newBytesSection(poster))
	if err != nil {
		return err
	}
	if info.Thumbnail == nil {
		return apperror.InvalidField("body", "is not an image")
	}
	storageKey, err := s.storeBlob(ctx, newBytesSection(info.Thumbnail))
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&Attachment{ID: attachmentID}).Where("completed_at IS NULL AND thumbnail_key IS NULL").Update("thumbnail_key", storageKey)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return claimBlob(tx, storageKey)
	})
}
