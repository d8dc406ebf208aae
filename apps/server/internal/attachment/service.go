package attachment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/job"
	"awning/internal/platform"
)

// Service holds the rules of attachments.
type Service struct {
	*platform.Platform
}

// Setup returns the service and registers the cleanup job.
func Setup(platform *platform.Platform) *Service {
	s := &Service{Platform: platform}
	s.Jobs.Register(job.Job{Name: CleanupJobName, Interval: cleanupInterval, Run: s.runCleanup})
	return s
}

// restrictToReadable limits a query to the completed attachments that the caller uploaded or can read through a link.
func (s *Service) restrictToReadable(db *gorm.DB, principal access.Principal) *gorm.DB {
	return restrictToCompleted(db, principal).
		Where("uploader_id = ? OR EXISTS (SELECT 1 FROM attachment_links links WHERE links.attachment_id = attachments.id AND ?)",
			principal.MemberID, s.Audiences.BuildReadCondition("links", principal.MemberID))
}

func restrictToCompleted(db *gorm.DB, principal access.Principal) *gorm.DB {
	return db.Where("org_id = ? AND completed_at IS NOT NULL", principal.OrgID)
}

// LoadByID returns the attachments of records that the caller may read. It performs no access check.
func LoadByID(db *gorm.DB, attachmentIDs []uuid.UUID) (map[uuid.UUID]*api.Attachment, error) {
	itemsByID := make(map[uuid.UUID]*api.Attachment, len(attachmentIDs))
	if len(attachmentIDs) == 0 {
		return itemsByID, nil
	}
	var attachments []Attachment
	err := db.Select(presentedColumns).Find(&attachments, "id = ANY(?)", database.UUIDArray(attachmentIDs)).Error
	for _, attachment := range attachments {
		itemsByID[attachment.ID] = new(presentAttachment(attachment))
	}
	return itemsByID, err
}

// presentedColumns are those that presentAttachment reads.
const presentedColumns = "id, kind, file_name, mime, bytes, width, height, duration_sec, thumbnail_key, waveform"

func presentAttachment(attachment Attachment) api.Attachment {
	item := api.Attachment{
		ID:           attachment.ID,
		Kind:         attachment.Kind,
		FileName:     attachment.FileName,
		Mime:         attachment.Mime,
		Bytes:        attachment.Bytes,
		Width:        attachment.Width,
		Height:       attachment.Height,
		DurationSec:  attachment.DurationSec,
		HasThumbnail: attachment.ThumbnailKey != nil,
	}
	if attachment.Kind == api.AttachmentKindVoice && len(attachment.Waveform) > 0 {
		item.Waveform = &attachment.Waveform
	}
	return item
}
