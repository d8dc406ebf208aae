// Package search finds the records that a member can read.
package search

import "awning/internal/platform"

// Service holds the rules of the feature.
type Service struct {
	*platform.Platform
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform) *Service {
	return &Service{Platform: platform}
}
