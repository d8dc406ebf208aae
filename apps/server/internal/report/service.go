package report

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/attachment"
	"awning/internal/chat"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/idempotency"
	"awning/internal/platform"
	"awning/internal/push"
)

const (
	eventReportCreated  event.Type = "report.created"
	eventReportResolved event.Type = "report.resolved"
)

// Service holds the rules of reports.
type Service struct {
	*platform.Platform
	chat        *chat.Service
	attachments *attachment.Service
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, chatService *chat.Service, attachments *attachment.Service, notifications *push.Service) *Service {
	s := &Service{Platform: platform, chat: chatService, attachments: attachments}
	s.Audiences.Register(audienceReviewers, reviewersSQL)
	s.Audiences.Register(audienceContent, reviewersSQL+" AND messages.deleted_at IS NULL")
	event.RegisterResolver(s.Events, eventReportCreated, event.ResolveToID)
	event.RegisterResolver(s.Events, eventReportResolved, event.ResolveToID)
	notifications.RegisterComposer(eventReportCreated, s.composeNotification)
	return s
}

// ReportMessage opens a report of a message that the caller can read. It returns 403 forbidden for their own.
func (s *Service) ReportMessage(ctx context.Context, principal access.Principal, messageID uuid.UUID, input api.ReportInput) (api.ReportReference, error) {
	report := Report{ID: input.ClientID, OrgID: principal.OrgID, MessageID: messageID, ReporterID: principal.MemberID, Reason: input.Reason, CreatedAt: s.Clock.Now()}
	_, err := idempotency.TransactWithoutTrialCheck(ctx, s.Events, principal, "reportMessage", input.ClientID, func(tx *event.Tx) error {
		message, err := chat.FindMessage(tx.Clauses(database.ForUpdate), principal, messageID)
		if err != nil || message.DeletedAt != nil {
			return err
		}
		if message.SenderID == principal.MemberID {
			return apperror.Forbidden("the caller sent message %s", messageID)
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&report)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		tx.Emit(eventReportCreated, report.ID, getReviewerAudience(report.ID))
		if message.AttachmentID != nil {
			_, err = s.attachments.Link(tx.DB, principal, getAttachmentRecord(report.ID), []uuid.UUID{*message.AttachmentID})
		}
		return err
	})
	return api.ReportReference{ID: report.ID}, err
}

// ResolveReport closes every open report of the reported message, which ends the admins' access to it.
// A repeat changes nothing. It returns 409 report_resolved when the report has the other resolution.
func (s *Service) ResolveReport(ctx context.Context, principal access.Principal, reportID uuid.UUID, resolution api.ReportResolution) error {
	return s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		// The lock of the message orders all of its reports and resolutions.
		err := tx.Clauses(database.ForUpdate).Select("id").
			Take(&chat.Message{}, "id = (SELECT message_id FROM reports WHERE org_id = ? AND id = ?)", principal.OrgID, reportID).Error
		if err != nil {
			return err
		}
		var report Report
		if err := restrictToReviewable(tx.DB, principal).Take(&report, "id = ?", reportID).Error; err != nil {
			return err
		}
		if report.Resolution == nil {
			return s.closeReports(tx, principal, report.MessageID, resolution)
		}
		if *report.Resolution != resolution {
			return apperror.Conflict("report_resolved", "report %s is already %s", reportID, *report.Resolution)
		}
		return nil
	})
}

func (s *Service) closeReports(tx *event.Tx, principal access.Principal, messageID uuid.UUID, resolution api.ReportResolution) error {
	var reportIDs []uuid.UUID
	err := tx.Raw("UPDATE reports SET resolution = ?, resolved_by = ? WHERE message_id = ? AND resolution IS NULL RETURNING id",
		resolution, principal.MemberID, messageID).Scan(&reportIDs).Error
	if err != nil {
		return err
	}
	for _, reportID := range reportIDs {
		tx.Emit(eventReportResolved, reportID, getReviewerAudience(reportID))
		if err := attachment.Unlink(tx.DB, getAttachmentRecord(reportID)); err != nil {
			return err
		}
	}
	if resolution == api.ReportResolutionRemoved {
		return s.chat.RemoveMessage(tx, principal.OrgID, messageID)
	}
	return nil
}
