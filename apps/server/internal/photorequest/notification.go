package photorequest

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/broadcast"
	"awning/internal/event"
	"awning/internal/push"
)

const reminderInterval = time.Hour

// RemindLocations notifies the locations whose response is open. It returns 403 forbidden unless the caller is a
// reviewer, 409 no_location_missing, and 429 reminder_too_soon within an hour of the last reminder.
func (s *Service) RemindLocations(ctx context.Context, principal access.Principal, requestID uuid.UUID) (api.PhotoRequest, error) {
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		if _, err := findReviewedRequest(tx.DB, principal, requestID); err != nil {
			return err
		}
		var openCount int64
		if err := selectBoardResponses(tx.DB, principal.OrgID).Where("request_id = ? AND "+isOpenSQL, requestID).Count(&openCount).Error; err != nil {
			return err
		}
		if openCount == 0 {
			return apperror.Conflict("no_location_missing", "photo request %s has no open response", requestID)
		}
		now := s.Clock.Now()
		result := tx.Exec("UPDATE photo_requests SET next_reminder_at = ?, version = version + 1 WHERE id = ? AND (next_reminder_at IS NULL OR next_reminder_at <= ?)",
			now.Add(reminderInterval), requestID, now)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.New(http.StatusTooManyRequests, "reminder_too_soon", "the last reminder was less than %s ago", reminderInterval)
		}
		tx.Emit(eventRequestUpdated, requestID, getRequestAudience(requestID))
		tx.Emit(eventRequestReminder, requestID, getRequestAudience(requestID))
		return result.Error
	})
	if err != nil {
		return api.PhotoRequest{}, err
	}
	return s.GetRequest(ctx, principal, requestID)
}

func (s *Service) composeReminder(ctx context.Context, e event.Event) (push.Notification, error) {
	db := s.DB.WithContext(ctx)
	title, err := findTitle(db, e.EntityID)
	if err != nil {
		return push.Notification{}, err
	}
	notification := push.Notification{Title: "Reminder: a photo is needed", Body: title, Data: getNotificationData(e.EntityID)}
	err = selectRespondents(db).Where("request_id = ? AND "+isOpenSQL, e.EntityID).Pluck("member_id", &notification.RecipientIDs).Error
	return notification, err
}

// composeRetakeNotification has no recipients once the location has answered again, or the request is deleted.
func (s *Service) composeRetakeNotification(ctx context.Context, e event.Event) (push.Notification, error) {
	db := s.DB.WithContext(ctx)
	var retake Entry
	if err := db.Find(&retake, "id = ?", e.EntityID).Error; err != nil {
		return push.Notification{}, err
	}
	title, err := findTitle(db, retake.RequestID)
	if err != nil {
		return push.Notification{}, err
	}
	notification := push.Notification{Title: "Retake needed: " + title, Body: retake.Note, Data: getNotificationData(retake.RequestID)}
	err = selectRespondents(db).Where("response_id = ? AND member_id <> ? AND "+isOpenSQL, retake.ResponseID, retake.MemberID).
		Pluck("member_id", &notification.RecipientIDs).Error
	return notification, err
}

// findTitle returns an empty title for a deleted request.
func findTitle(db *gorm.DB, requestID uuid.UUID) (string, error) {
	var directive broadcast.Broadcast
	err := db.Select("title").Find(&directive, "id = (SELECT broadcast_id FROM photo_requests WHERE id = ?)", requestID).Error
	return directive.Title, err
}

func getNotificationData(requestID uuid.UUID) map[string]string {
	return map[string]string{"screen": "PhotoRequest", "photoRequestId": requestID.String()}
}
