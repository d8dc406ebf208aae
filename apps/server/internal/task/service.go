// Package task assigns and tracks tasks.
package task

import (
	"awning/internal/attachment"
	"awning/internal/platform"
	"awning/internal/push"
)

// Service holds the rules of the feature.
type Service struct {
	*platform.Platform
	attachments *attachment.Service
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, attachments *attachment.Service, _ *push.Service) *Service {
	return &Service{Platform: platform, attachments: attachments}
}
