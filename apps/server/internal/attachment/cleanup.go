package attachment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/database"
)

// CleanupJobName names the job that deletes unlinked attachments and unreferenced blobs. Nothing else deletes a blob.
const CleanupJobName = "clean-up-attachments"

const (
	cleanupInterval  = 10 * time.Minute
	cleanupBatchSize = 100
)

func (s *Service) runCleanup(ctx context.Context) error {
	return errors.Join(s.runInBatches(ctx, s.deleteExpiredAttachments), s.runInBatches(ctx, s.deleteExpiredBlobs))
}

// runInBatches commits one batch after another until a batch is not full.
func (s *Service) runInBatches(ctx context.Context, runBatch func(tx *gorm.DB) (rowCount int, err error)) error {
	for rowCount := cleanupBatchSize; rowCount == cleanupBatchSize; {
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			rowCount, err = runBatch(tx)
			return err
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// lockExpiredRows skips the rows that another instance is cleaning up, or that a request is linking or writing.
func (s *Service) lockExpiredRows(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).
		Where("expires_at <= ?", s.Clock.Now()).Order("expires_at").Limit(cleanupBatchSize)
}

func (s *Service) deleteExpiredAttachments(tx *gorm.DB) (int, error) {
	var expiredIDs []uuid.UUID
	if err := s.lockExpiredRows(tx).Model(&Attachment{}).Pluck("id", &expiredIDs).Error; err != nil || len(expiredIDs) == 0 {
		return 0, err
	}
	// Links are read in a later statement than the lock, which therefore sees every link committed before the lock.
	var unlinked []Attachment
	err := tx.Find(&unlinked, "id = ANY(?) AND NOT EXISTS (SELECT 1 FROM attachment_links WHERE attachment_id = attachments.id)", database.UUIDArray(expiredIDs)).Error
	if err != nil {
		return 0, err
	}
	if err := s.deleteAttachments(tx, unlinked); err != nil {
		return 0, err
	}
	return len(expiredIDs), tx.Model(&Attachment{}).Where("id = ANY(?)", database.UUIDArray(expiredIDs)).Update("expires_at", nil).Error
}

func (s *Service) deleteAttachments(tx *gorm.DB, attachments []Attachment) error {
	var attachmentIDs database.UUIDArray
	var storageKeys []string
	for _, attachment := range attachments {
		attachmentIDs = append(attachmentIDs, attachment.ID)
		for _, storageKey := range []*string{attachment.StorageKey, attachment.ThumbnailKey} {
			if storageKey != nil {
				storageKeys = append(storageKeys, *storageKey)
			}
		}
	}
	chunkKeys, err := deleteChunks(tx, attachmentIDs)
	if err != nil {
		return err
	}
	if err := s.releaseBlobs(tx, append(storageKeys, chunkKeys...)...); err != nil {
		return err
	}
	return tx.Delete(&Attachment{}, "id = ANY(?)", attachmentIDs).Error
}

// deleteExpiredBlobs deletes each blob before its row commits, so that a failure repeats the deletion.
func (s *Service) deleteExpiredBlobs(tx *gorm.DB) (int, error) {
	var blobs []UnreferencedBlob
	if err := s.lockExpiredRows(tx).Find(&blobs).Error; err != nil || len(blobs) == 0 {
		return 0, err
	}
	ctx, cancel := context.WithTimeout(tx.Statement.Context, storageTimeout)
	defer cancel()
	for _, blob := range blobs {
		if err := s.Blobs.Delete(ctx, blob.StorageKey); err != nil {
			return 0, fmt.Errorf("delete blob %s: %w", blob.StorageKey, err)
		}
	}
	return len(blobs), tx.Delete(&blobs).Error
}
