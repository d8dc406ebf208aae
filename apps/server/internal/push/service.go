// Package push sends notifications for events, off the path of the write that caused them.
package push

import (
	"context"
	"time"

	"github.com/google/uuid"

	"awning/internal/event"
	"awning/internal/job"
	"awning/internal/platform"
)

// DeliveryJobName is the job that queues, sends and retries notifications.
const DeliveryJobName = "deliver-pushes"

// Sender delivers notifications to the devices of a member. An error from Send makes the queue retry.
type Sender interface {
	Register(ctx context.Context, memberID uuid.UUID, token, platform string) error
	Send(ctx context.Context, memberID uuid.UUID, title, body string, data map[string]string) error
}

// Notification is what an event tells its recipients.
type Notification struct {
	// RecipientIDs may include removed members and members without a device; they are skipped.
	RecipientIDs []uuid.UUID
	Title        string
	Body         string
	// Data holds "screen", the name of the app screen that a tap opens, and that screen's parameters.
	Data map[string]string
	// IsOutsideBadge is true when no badge counts the subject, so the summary after quiet hours cannot replace it.
	IsOutsideBadge bool
}

// Composer builds the notification of an event from current state, before each delivery attempt. It leaves out
// the actor and whoever has already seen the change, and returns no recipients when the content is gone.
type Composer func(ctx context.Context, e event.Event) (Notification, error)

// RecipientFilter returns those of memberIDs who may be notified now. The others get the notification later
// if it has IsOutsideBadge, and otherwise never.
type RecipientFilter func(ctx context.Context, memberIDs []uuid.UUID) ([]uuid.UUID, error)

// Service queues and delivers notifications.
type Service struct {
	*platform.Platform
	sender    Sender
	composers map[event.Type]Composer
	// FilterRecipients applies to every notification. Set it during setup only.
	FilterRecipients RecipientFilter
}

// Setup registers the feature on platform and returns its service. A nil sender turns push off.
func Setup(platform *platform.Platform, sender Sender) *Service {
	s := &Service{Platform: platform, sender: sender, composers: map[event.Type]Composer{}}
	if sender != nil {
		s.Jobs.Register(job.Job{Name: DeliveryJobName, Interval: time.Second, Run: s.deliverDue})
	}
	return s
}

// RegisterComposer makes every event of eventType a notification. The type needs no resolver. Call it during setup only.
func (s *Service) RegisterComposer(eventType event.Type, compose Composer) {
	s.composers[eventType] = compose
}
