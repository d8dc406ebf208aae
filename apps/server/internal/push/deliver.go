package push

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/text"
)

const (
	// sendBatchSize is the number of concurrent sends, and so the most that a crash can repeat.
	sendBatchSize = 16
	sendTimeout   = 10 * time.Second
	// APNs and FCM refuse a payload above 4 KiB.
	maxTitleLength = 150
	maxBodyLength  = 300
)

// recipient is an active member who has a device.
type recipient struct {
	access.Principal
	// NeedsBadge is for iOS only: Android counts the notifications itself.
	NeedsBadge bool
}

// deliverDue queues new events, then attempts each due delivery.
func (s *Service) deliverDue(ctx context.Context) error {
	if err := s.enqueueNewEvents(ctx); err != nil {
		return fmt.Errorf("enqueue events: %w", err)
	}
	for {
		delivery, isClaimed, err := s.claimDelivery(ctx)
		if err != nil || !isClaimed {
			return err
		}
		if err := s.attemptDelivery(ctx, delivery); err != nil {
			return err
		}
	}
}

// attemptDelivery deletes delivery once it is sent or too old, and schedules another attempt otherwise.
func (s *Service) attemptDelivery(ctx context.Context, delivery Delivery) error {
	if s.Clock.Now().Sub(delivery.CreatedAt) < maxDeliveryAge {
		isDeferred, err := s.composeAndSend(ctx, &delivery)
		if err != nil {
			s.Logger.Warn("send push", "eventType", delivery.Type, "attemptCount", delivery.AttemptCount, "error", err)
			return s.saveProgress(ctx, delivery, getRetryDelay(delivery.AttemptCount))
		}
		if isDeferred {
			return s.saveProgress(ctx, delivery, deferralDelay)
		}
	}
	return s.DB.WithContext(context.WithoutCancel(ctx)).Delete(&delivery).Error
}

// composeAndSend reports isDeferred when a recipient that the filter excluded has to be notified later.
func (s *Service) composeAndSend(ctx context.Context, delivery *Delivery) (isDeferred bool, err error) {
	compose, ok := s.composers[delivery.Type]
	if !ok {
		return false, fmt.Errorf("event type %q has no composer in this release", delivery.Type)
	}
	notification, err := compose(ctx, delivery.Event)
	if err != nil || len(notification.RecipientIDs) == 0 {
		return false, err
	}
	recipientIDs, err := s.FilterRecipients(ctx, notification.RecipientIDs)
	if err != nil {
		return false, err
	}
	isDeferred = notification.IsOutsideBadge && len(recipientIDs) < len(notification.RecipientIDs)
	return isDeferred, s.sendToRecipients(ctx, delivery, notification, recipientIDs)
}

// sendToRecipients adds each success to delivery.SentMemberIDs. One failure does not stop the other sends.
func (s *Service) sendToRecipients(ctx context.Context, delivery *Delivery, notification Notification, recipientIDs []uuid.UUID) (firstSendErr error) {
	recipients, err := s.listRecipients(ctx, *delivery, recipientIDs)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(recipients, sendBatchSize) {
		for index, sendErr := range s.sendBatch(ctx, batch, notification) {
			if sendErr == nil {
				delivery.SentMemberIDs = append(delivery.SentMemberIDs, batch[index].MemberID)
			}
			firstSendErr = cmp.Or(firstSendErr, sendErr)
		}
		if err := cmp.Or(s.saveProgress(ctx, *delivery, leaseDuration), ctx.Err()); err != nil {
			return err
		}
	}
	return firstSendErr
}

func (s *Service) listRecipients(ctx context.Context, delivery Delivery, memberIDs []uuid.UUID) ([]recipient, error) {
	var recipients []recipient
	err := s.DB.WithContext(ctx).Raw(`
		SELECT members.id AS member_id, members.org_id, members.user_id, members.role,
			bool_or(platform = ?) AND count(*) OVER () <= ? AS needs_badge
		FROM members JOIN push_tokens ON push_tokens.member_id = members.id
		WHERE members.org_id = ? AND members.active AND members.id = ANY(?) AND members.id <> ALL(?)
		GROUP BY members.id`,
		api.PushPlatformIos, maxBadgeRecipients, delivery.OrgID, database.UUIDArray(memberIDs), database.UUIDArray(delivery.SentMemberIDs),
	).Scan(&recipients).Error
	return recipients, err
}

// sendBatch returns the result of each send, by index. Badges are counted one member at a time, so that a
// large audience does not take the connection pool from requests.
func (s *Service) sendBatch(ctx context.Context, batch []recipient, notification Notification) []error {
	title, body := text.Truncate(notification.Title, maxTitleLength), text.Truncate(notification.Body, maxBodyLength)
	sendErrs := make([]error, len(batch))
	var group sync.WaitGroup
	for index, recipient := range batch {
		var data map[string]string
		if data, sendErrs[index] = s.addBadge(ctx, notification.Data, recipient); sendErrs[index] != nil {
			continue
		}
		group.Go(func() {
			sendCtx, cancel := context.WithTimeout(ctx, sendTimeout)
			defer cancel()
			sendErrs[index] = s.sender.Send(sendCtx, recipient.MemberID, title, body, data)
		})
	}
	group.Wait()
	return sendErrs
}
