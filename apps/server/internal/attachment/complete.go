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
	"awning/internal/media"
)

var maxDurations = map[api.AttachmentKind]time.Duration{
	api.AttachmentKindVideo: 60 * time.Second,
	api.AttachmentKindVoice: 300 * time.Second,
}

// encoderTolerance allows for a recorder that stops slightly after the limit.
const encoderTolerance = time.Second

// joinedFile is an inspected upload whose blobs are stored and not yet claimed.
type joinedFile struct {
	media.Info
	storageKey   string
	thumbnailKey *string
}

// CompleteUpload joins the chunks and replaces the client's claims with what the bytes are. A repeat changes nothing.
// It returns 409 upload_incomplete, and 413 video_too_long or voice_too_long.
func (s *Service) CompleteUpload(ctx context.Context, principal access.Principal, attachmentID uuid.UUID) (api.Attachment, error) {
	// The join continues when the client times out, so that its retry finds the upload complete.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), storageTimeout)
	defer cancel()
	db := s.DB.WithContext(ctx)
	// Chunks are read first: a concurrent completion deletes them, and the attachment is then read as complete.
	var chunks []Chunk
	if err := db.Order("start_offset").Find(&chunks, "attachment_id = ?", attachmentID).Error; err != nil {
		return api.Attachment{}, err
	}
	attachment, err := findUpload(db, principal, attachmentID)
	if err != nil || attachment.CompletedAt != nil {
		return presentAttachment(attachment), err
	}
	file, err := s.joinChunks(ctx, attachment, chunks)
	if err != nil {
		return api.Attachment{}, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		attachment, err = findUpload(tx.Clauses(database.ForUpdate), principal, attachmentID)
		if err != nil || attachment.CompletedAt != nil {
			return err
		}
		return s.replaceChunks(tx, &attachment, file)
	})
	return presentAttachment(attachment), err
}

func (s *Service) joinChunks(ctx context.Context, attachment Attachment, chunks []Chunk) (joined joinedFile, err error) {
	err = withTemporaryFile(func(file *os.File) error {
		var size int64
		for _, chunk := range chunks {
			chunkSize, err := s.copyBlob(ctx, file, chunk.StorageKey)
			if err != nil {
				return fmt.Errorf("read the chunk at offset %d: %w", chunk.StartOffset, err)
			}
			size += chunkSize
		}
		if size != attachment.Bytes {
			return apperror.Conflict("upload_incomplete", "%d of %d bytes are stored", size, attachment.Bytes)
		}
		content := io.NewSectionReader(file, 0, size)
		if joined.Info, err = inspectContent(ctx, content, attachment.AsFile); err != nil {
			return err
		}
		if err := media.EraseVideoMetadata(file, size, joined.Mime); err != nil {
			return fmt.Errorf("erase video metadata: %w", err)
		}
		joined.storageKey, err = s.storeBlob(ctx, content)
		return err
	})
	if err != nil || joined.Thumbnail == nil {
		return joined, err
	}
	thumbnailKey, err := s.storeBlob(ctx, newBytesSection(joined.Thumbnail))
	joined.thumbnailKey = &thumbnailKey
	return joined, err
}

func (s *Service) copyBlob(ctx context.Context, destination io.Writer, storageKey string) (int64, error) {
	content, err := s.Blobs.Open(ctx, storageKey)
	if err != nil {
		return 0, err
	}
	size, err := io.Copy(destination, content)
	return size, errors.Join(err, content.Close())
}

func inspectContent(ctx context.Context, content *io.SectionReader, asFile bool) (media.Info, error) {
	if asFile {
		return media.InspectAsFile(content)
	}
	info, err := media.Inspect(ctx, content)
	if limit, hasLimit := maxDurations[info.Kind]; hasLimit && info.Duration > limit+encoderTolerance {
		return media.Info{}, apperror.New(http.StatusRequestEntityTooLarge, string(info.Kind)+"_too_long", "duration %s exceeds the limit of %s", info.Duration, limit)
	}
	return info, err
}

// replaceChunks makes file the content of attachment, whose row tx has locked.
func (s *Service) replaceChunks(tx *gorm.DB, attachment *Attachment, file joinedFile) error {
	releasedKeys, err := deleteChunks(tx, database.UUIDArray{attachment.ID})
	if err != nil {
		return err
	}
	// Only a video keeps the poster that the client sent.
	if file.Kind != api.AttachmentKindVideo {
		if attachment.ThumbnailKey != nil {
			releasedKeys = append(releasedKeys, *attachment.ThumbnailKey)
		}
		attachment.ThumbnailKey = file.thumbnailKey
	}
	if err := s.releaseBlobs(tx, releasedKeys...); err != nil {
		return err
	}
	if file.thumbnailKey != nil {
		if err := claimBlob(tx, *file.thumbnailKey); err != nil {
			return err
		}
	}
	if err := claimBlob(tx, file.storageKey); err != nil {
		return err
	}

	attachment.Kind, attachment.Mime, attachment.Width, attachment.Height = file.Kind, file.Mime, file.Width, file.Height
	if limit, hasLimit := maxDurations[file.Kind]; hasLimit {
		attachment.DurationSec = new(int(min(max(file.Duration.Round(time.Second), time.Second), limit).Seconds()))
	}
	attachment.StorageKey, attachment.CompletedAt = &file.storageKey, new(s.Clock.Now())
	return tx.Select("*").Updates(attachment).Error
}

func deleteChunks(tx *gorm.DB, attachmentIDs database.UUIDArray) (storageKeys []string, err error) {
	err = tx.Raw("DELETE FROM attachment_chunks WHERE attachment_id = ANY(?) RETURNING storage_key", attachmentIDs).Scan(&storageKeys).Error
	return storageKeys, err
}
