package report

import (
	"context"
	"time"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/database"
	"awning/internal/pagination"
)

// reportRow is a report with the only columns of its message that admins may read.
type reportRow struct {
	Report
	SenderID         uuid.UUID
	SentAt           time.Time
	IsMessageDeleted bool
	Body             *string
	AttachmentID     *uuid.UUID
}

// ListReports returns one page of the open reports that the caller reviews, with the newest first.
func (s *Service) ListReports(ctx context.Context, principal access.Principal, params pagination.Params) (api.ReportPage, error) {
	db := s.DB.WithContext(ctx)
	query := restrictToReviewable(db.Table("reports"), principal).Joins("JOIN messages ON messages.id = reports.message_id").
		Select("reports.*, sender_id, messages.created_at AS sent_at, deleted_at IS NOT NULL AS is_message_deleted, body, attachment_id").
		Where("resolution IS NULL")
	rows, nextCursor, err := pagination.FindNewestFirst(query, params, "reports.created_at", "reports.id", func(row reportRow) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return api.ReportPage{}, err
	}
	attachmentIDs := database.CollectIDs(rows, func(row reportRow) *uuid.UUID { return row.AttachmentID })
	attachments, err := attachment.LoadByID(db, attachmentIDs)
	items := make([]api.Report, len(rows))
	for index, row := range rows {
		items[index] = api.Report{
			ID: row.ID, ReporterID: row.ReporterID, Reason: row.Reason, CreatedAt: row.CreatedAt,
			SenderID: row.SenderID, SentAt: row.SentAt, IsMessageDeleted: row.IsMessageDeleted, Body: row.Body,
		}
		if row.AttachmentID != nil {
			items[index].Attachment = attachments[*row.AttachmentID]
		}
	}
	return api.ReportPage{Items: items, NextCursor: nextCursor}, err
}
