package attachment

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// storageTimeout bounds one write to the blob store, and one completion.
	storageTimeout = 10 * time.Minute
	// unreferencedBlobLifetime exceeds storageTimeout, so that cleanup never runs ahead of a write or a join in progress.
	unreferencedBlobLifetime = time.Hour
)

// storeBlob writes content under a new key. Cleanup deletes the blob unless a transaction calls claimBlob.
func (s *Service) storeBlob(ctx context.Context, content *io.SectionReader) (storageKey string, err error) {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	storageKey = uuid.NewString()
	if err := s.releaseBlobs(s.DB.WithContext(ctx), storageKey); err != nil {
		return "", err
	}
	if err := s.Blobs.Put(ctx, storageKey, content, content.Size()); err != nil {
		return "", fmt.Errorf("store blob %s: %w", storageKey, err)
	}
	return storageKey, nil
}

// claimBlob keeps a blob from cleanup. tx must also store the reference to it.
func claimBlob(tx *gorm.DB, storageKey string) error {
	result := tx.Delete(&UnreferencedBlob{StorageKey: storageKey})
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("blob %s expired before it was claimed", storageKey)
	}
	return result.Error
}

// releaseBlobs schedules blobs for cleanup. tx must also delete any reference to them.
func (s *Service) releaseBlobs(tx *gorm.DB, storageKeys ...string) error {
	if len(storageKeys) == 0 {
		return nil
	}
	blobs := make([]UnreferencedBlob, len(storageKeys))
	for index, storageKey := range storageKeys {
		blobs[index] = UnreferencedBlob{StorageKey: storageKey, ExpiresAt: s.Clock.Now().Add(unreferencedBlobLifetime)}
	}
	return tx.Create(&blobs).Error
}

// withTemporaryFile unlinks the file before use, so that a crash leaves nothing on disk.
func withTemporaryFile(use func(file *os.File) error) error {
	file, err := os.CreateTemp("", "awning-upload-")
	if err != nil {
		return err
	}
	if err = os.Remove(file.Name()); err == nil {
		err = use(file)
	}
	return errors.Join(err, file.Close())
}

func newBytesSection(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}
