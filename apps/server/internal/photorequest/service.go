// Package photorequest lets a directive ask each location for a photo, and its sender review the answers.
package photorequest

import (
	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/broadcast"
	"awning/internal/event"
	"awning/internal/platform"
	"awning/internal/push"
)

const (
	eventRequestUpdated  event.Type = "photo_request.updated"
	eventRequestDeleted  event.Type = "photo_request.deleted"
	eventRequestReminder event.Type = "photo_request.reminder"
	eventResponseUpdated event.Type = "photo_response.updated"
	eventRetakeRequested event.Type = "photo_response.retake_requested"
)

// Service holds the rules of photo requests.
type Service struct {
	*platform.Platform
	attachments *attachment.Service
}

// Setup registers the feature on platform and on broadcasts, and returns its service.
func Setup(platform *platform.Platform, attachments *attachment.Service, broadcasts *broadcast.Service, notifications *push.Service) *Service {
	s := &Service{Platform: platform, attachments: attachments}
	s.Audiences.Register(audienceRequest, requestReadersSQL)
	s.Audiences.Register(audienceResponse, responseReadersSQL)

	event.RegisterResolver(s.Events, eventRequestUpdated, event.ResolveRows(presentRequests, func(request api.PhotoRequest) uuid.UUID { return request.ID }))
	event.RegisterResolver(s.Events, eventRequestDeleted, event.ResolveToID)
	event.RegisterResolver(s.Events, eventResponseUpdated, event.ResolveRows(presentResponses, func(response api.PhotoRequestResponse) uuid.UUID { return response.ID }))

	notifications.RegisterComposer(eventRequestReminder, s.composeReminder)
	notifications.RegisterComposer(eventRetakeRequested, s.composeRetakeNotification)
	broadcasts.PhotoRequestHooks = broadcast.PhotoRequestHooks{Create: s.createRequest, MarkRead: markRead, Delete: deleteRequest}
	s.BadgeCounters["photoRequests"] = s.countOpen
	return s
}
