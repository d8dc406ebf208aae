package gallery

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/pagination"
)

// item is the row that a source selects for one image or video.
type item struct {
	Source   api.GallerySource
	SourceID uuid.UUID
	// Position is the index of the attachment in its record.
	Position       int
	AttachmentID   uuid.UUID
	SenderID       uuid.UUID
	CreatedAt      time.Time
	Caption        *string
	LocationID     *uuid.UUID
	WorkspaceID    *uuid.UUID
	TopicID        *uuid.UUID
	Sequence       *int64
	PhotoRequestID *uuid.UUID
}

// itemKey orders records with the newest first, and the items of one record by ascending Position.
type itemKey struct {
	pagination.Key
	Position int `json:"position"`
}

func getItemKey(item item) itemKey {
	return itemKey{Key: pagination.Key{Time: item.CreatedAt, ID: item.SourceID}, Position: item.Position}
}

func compareItems(a, b item) int {
	return cmp.Or(pagination.CompareNewestFirst(getItemKey(a).Key, getItemKey(b).Key), cmp.Compare(a.Position, b.Position))
}

func presentItems(db *gorm.DB, items []item) ([]api.GalleryItem, error) {
	attachmentIDs := make([]uuid.UUID, len(items))
	for index, item := range items {
		attachmentIDs[index] = item.AttachmentID
	}
	attachments, err := attachment.LoadByID(db, attachmentIDs)
	if err != nil {
		return nil, err
	}
	presentedItems := make([]api.GalleryItem, 0, len(items))
	for _, item := range items {
		// An attachment is absent when its record was deleted and cleaned up between the two queries.
		if attachments[item.AttachmentID] == nil {
			continue
		}
		presentedItems = append(presentedItems, api.GalleryItem{
			Source:         item.Source,
			SourceID:       item.SourceID,
			SenderID:       item.SenderID,
			CreatedAt:      item.CreatedAt,
			Attachment:     *attachments[item.AttachmentID],
			Caption:        item.Caption,
			LocationID:     item.LocationID,
			WorkspaceID:    item.WorkspaceID,
			TopicID:        item.TopicID,
			Sequence:       item.Sequence,
			PhotoRequestID: item.PhotoRequestID,
		})
	}
	return presentedItems, nil
}
