package broadcast

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/database"
)

// presentBroadcasts returns the payloads that all readers share.
func presentBroadcasts(db *gorm.DB, broadcasts []Broadcast) ([]api.Broadcast, error) {
	var broadcastIDs database.UUIDArray
	var records []attachment.Record
	for _, broadcast := range broadcasts {
		broadcastIDs = append(broadcastIDs, broadcast.ID)
		records = append(records, getAttachmentRecord(broadcast.ID))
	}
	attachments, err := attachment.LoadByRecord(db, records)
	if err != nil {
		return nil, err
	}
	var teams []Team
	if err := db.Find(&teams, "broadcast_id = ANY(?)", broadcastIDs).Error; err != nil {
		return nil, err
	}
	teamIDs := map[uuid.UUID][]uuid.UUID{}
	for _, team := range teams {
		teamIDs[team.BroadcastID] = append(teamIDs[team.BroadcastID], team.TeamID)
	}

	items := make([]api.Broadcast, len(broadcasts))
	for index, broadcast := range broadcasts {
		attachmentIDs := []uuid.UUID{}
		for _, attachment := range attachments[broadcast.ID] {
			attachmentIDs = append(attachmentIDs, attachment.ID)
		}
		items[index] = api.Broadcast{
			ID:             broadcast.ID,
			SenderID:       broadcast.SenderID,
			Title:          broadcast.Title,
			Body:           broadcast.Body,
			Audience:       broadcast.Audience,
			TeamIDs:        database.DeduplicateIDs(teamIDs[broadcast.ID]),
			IsDirective:    broadcast.IsDirective,
			AttachmentIDs:  attachmentIDs,
			Attachments:    attachments[broadcast.ID],
			CreatedAt:      broadcast.CreatedAt,
			RetractedAt:    broadcast.RetractedAt,
			PhotoRequestID: broadcast.PhotoRequestID,
			Version:        broadcast.Version,
		}
	}
	return items, nil
}

// presentForCaller adds the stats of each broadcast that the caller sent, and their receipt of each other one.
func presentForCaller(db *gorm.DB, principal access.Principal, broadcasts []Broadcast) ([]api.Broadcast, error) {
	var sentIDs, receivedIDs database.UUIDArray
	for _, broadcast := range broadcasts {
		if broadcast.SenderID == principal.MemberID {
			sentIDs = append(sentIDs, broadcast.ID)
		} else {
			receivedIDs = append(receivedIDs, broadcast.ID)
		}
	}
	statsByBroadcast, err := loadStats(db, sentIDs)
	if err != nil {
		return nil, err
	}
	var receipts []Receipt
	if err := db.Find(&receipts, "member_id = ? AND broadcast_id = ANY(?)", principal.MemberID, receivedIDs).Error; err != nil {
		return nil, err
	}
	receiptsByBroadcast := map[uuid.UUID]*api.BroadcastReceipt{}
	for _, receipt := range receipts {
		receiptsByBroadcast[receipt.BroadcastID] = new(presentReceipt(receipt))
	}

	items, err := presentBroadcasts(db, broadcasts)
	for index, item := range items {
		items[index].Stats, items[index].Receipt = statsByBroadcast[item.ID], receiptsByBroadcast[item.ID]
	}
	return items, err
}
