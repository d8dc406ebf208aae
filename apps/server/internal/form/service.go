// Package form manages form templates, submissions and approvals.
package form

import (
	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/event"
	"awning/internal/platform"
	"awning/internal/push"
)

const (
	eventTemplateUpdated   event.Type = "template.updated"
	eventSubmissionUpdated event.Type = "submission.updated"
	// These two have no resolver: they only cause a notification.
	eventSubmissionCreated event.Type = "submission.created"
	eventSubmissionDecided event.Type = "submission.decided"
)

// Service holds the rules of forms.
type Service struct {
	*platform.Platform
	attachments *attachment.Service
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, attachments *attachment.Service, notifications *push.Service) *Service {
	s := &Service{Platform: platform, attachments: attachments}
	s.Audiences.Register(audienceSubmission, submissionReadersSQL)
	event.RegisterResolver(s.Events, eventTemplateUpdated, event.ResolveToID)
	event.RegisterResolver(s.Events, eventSubmissionUpdated, event.ResolveRows(presentSubmissions, func(submission api.Submission) uuid.UUID { return submission.ID }))
	notifications.RegisterComposer(eventSubmissionCreated, s.composeApprovalRequest)
	notifications.RegisterComposer(eventSubmissionDecided, s.composeDecision)
	s.BadgeCounters["forms"] = s.countBadge
	return s
}
