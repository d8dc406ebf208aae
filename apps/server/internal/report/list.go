package report

import (
	"context"
	"time"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/event"
	"awning/internal/pagination"
	"awning/internal/push"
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

// ListReports returns one page of the organization's open reports, with the newest first.
func (s *Service) ListReports(ctx context.Context, principal access.Principal, params pagination.Params) (api.ReportPage, error) {
	db := s.DB.WithContext(ctx)
	query := db.Table("reports").Joins("JOIN messages ON messages.id = reports.message_id").
		Select("reports.*, sender_id, messages.created_at AS sent_at, deleted_at IS NOT NULL AS is_message_deleted, body, attachment_id").
		Where("reports.org_id = ? AND resolution IS NULL", principal.OrgID)
	rows, nextCursor, err := pagination.FindNewestFirst(query, params, "reports.created_at", "reports.id", func(row reportRow) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return api.ReportPage{}, err
	}
	var attachmentIDs []uuid.UUID
	for _, row := range rows {
		if row.AttachmentID != nil {
			attachmentIDs = append(attachmentIDs, *row.AttachmentID)
		}
	}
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

// composeNotification keeps the reported content off the lock screen.
func (s *Service) composeNotification(ctx context.Context, e event.Event) (push.Notification, error) {
	notification := push.Notification{
		Title:          "A message was reported",
		Body:           "Review it, then remove it or dismiss the report.",
		Data:           map[string]string{"screen": "Reports", "reportId": e.EntityID.String()},
		IsOutsideBadge: true,
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT members.id FROM reports JOIN members USING (org_id)
		WHERE reports.id = ? AND resolution IS NULL AND active AND role = 'admin' AND members.id <> reporter_id`, e.EntityID).Scan(&notification.RecipientIDs).Error
	return notification, err
}
