package attachment

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/audience"
	"awning/internal/database"
)

// MaxPerRecord is the most attachments that one record links.
const MaxPerRecord = 10

// Record is what links attachments: a message, a task, a comment, a broadcast or a submission.
type Record struct {
	ID       uuid.UUID
	Audience audience.Audience
}

// Link makes attachmentIDs readable by the audience of record, and returns them in order without repeats.
// It returns 409 attachment_missing unless each one is completed and readable by the caller.
// To replace the attachments of a record, use ReplaceLinks.
func (s *Service) Link(tx *gorm.DB, principal access.Principal, record Record, attachmentIDs []uuid.UUID) ([]api.Attachment, error) {
	if len(attachmentIDs) > MaxPerRecord {
		return nil, apperror.InvalidField("attachmentIds", "must have at most 10 items")
	}
	items := []api.Attachment{}
	if len(attachmentIDs) == 0 {
		return items, nil
	}
	attachments, err := s.lockReadable(tx, principal, database.DeduplicateIDs(attachmentIDs))
	if err != nil {
		return nil, err
	}

	var links []Link
	for position, attachmentID := range attachmentIDs {
		index := slices.IndexFunc(attachments, func(attachment Attachment) bool { return attachment.ID == attachmentID })
		if index < 0 {
			return nil, apperror.Conflict("attachment_missing", "attachment %s is not a completed upload that the caller can read", attachmentID)
		}
		if slices.Index(attachmentIDs, attachmentID) == position {
			items = append(items, presentAttachment(attachments[index]))
			links = append(links, Link{RecordID: record.ID, AttachmentID: attachmentID, OrgID: principal.OrgID, Position: position, Audience: record.Audience})
		}
	}
	keepExistingLink := clause.OnConflict{
		Columns:   []clause.Column{{Name: "record_id"}, {Name: "attachment_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"position"}),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Expr{SQL: "attachment_links.audience_id = excluded.audience_id"}}},
	}
	return items, tx.Clauses(keepExistingLink).Create(&links).Error
}

// lockReadable keeps cleanup from deleting the attachments that it returns. It first tries the caller's own uploads,
// because planning the audience check takes longer than the rest of a send.
func (s *Service) lockReadable(tx *gorm.DB, principal access.Principal, attachmentIDs database.UUIDArray) ([]Attachment, error) {
	keyShare := clause.Locking{Strength: "KEY SHARE"}
	var attachments []Attachment
	err := restrictToCompleted(tx, principal).Clauses(keyShare).
		Find(&attachments, "id = ANY(?) AND uploader_id = ?", attachmentIDs, principal.MemberID).Error
	if err == nil && len(attachments) < len(attachmentIDs) {
		err = s.restrictToReadable(tx, principal).Clauses(keyShare).Find(&attachments, "id = ANY(?)", attachmentIDs).Error
	}
	return attachments, err
}

// ReplaceLinks links attachmentIDs and unlinks the record's other attachments.
func (s *Service) ReplaceLinks(tx *gorm.DB, principal access.Principal, record Record, attachmentIDs []uuid.UUID) error {
	if _, err := s.Link(tx, principal, record, attachmentIDs); err != nil {
		return err
	}
	return restrictToRecord(tx, record).Delete(&Link{}, "attachment_id <> ALL(?)", database.UUIDArray(attachmentIDs)).Error
}

// Unlink ends the access that record gave. Cleanup later deletes an attachment without links.
func Unlink(tx *gorm.DB, record Record) error {
	return restrictToRecord(tx, record).Delete(&Link{}).Error
}

// Clients choose record IDs, so two records of different types can share one. The audience tells them apart.
func restrictToRecord(db *gorm.DB, record Record) *gorm.DB {
	return db.Where("record_id = ? AND audience_kind = ? AND audience_id = ?", record.ID, record.Audience.Kind, record.Audience.ID)
}

// LoadByRecord returns the attachments of records that the caller may read, in order, by record ID.
// Every record has an entry. It performs no access check.
func LoadByRecord(db *gorm.DB, records []Record) (map[uuid.UUID][]api.Attachment, error) {
	itemsByRecord := make(map[uuid.UUID][]api.Attachment, len(records))
	audiencesByRecord := make(map[uuid.UUID]audience.Audience, len(records))
	var recordIDs database.UUIDArray
	for _, record := range records {
		itemsByRecord[record.ID] = []api.Attachment{}
		audiencesByRecord[record.ID] = record.Audience
		recordIDs = append(recordIDs, record.ID)
	}
	var links []Link
	if err := db.Order("position").Find(&links, "record_id = ANY(?)", recordIDs).Error; err != nil {
		return nil, err
	}
	links = slices.DeleteFunc(links, func(link Link) bool { return link.Audience != audiencesByRecord[link.RecordID] })
	var attachmentIDs []uuid.UUID
	for _, link := range links {
		attachmentIDs = append(attachmentIDs, link.AttachmentID)
	}
	attachments, err := LoadByID(db, attachmentIDs)
	if err != nil {
		return nil, err
	}
	for _, link := range links {
		// An attachment is absent when its record was deleted and cleaned up between the two queries.
		if attachment := attachments[link.AttachmentID]; attachment != nil {
			itemsByRecord[link.RecordID] = append(itemsByRecord[link.RecordID], *attachment)
		}
	}
	return itemsByRecord, nil
}
