// Package platform bundles the services that every feature is built on.
package platform

import (
	"log/slog"

	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/audience"
	"awning/internal/blob"
	"awning/internal/clock"
	"awning/internal/config"
	"awning/internal/contract"
	"awning/internal/event"
	"awning/internal/job"
	"awning/internal/mail"
	"awning/internal/realtime"
)

// Platform is passed to each feature's Setup, which registers its audiences, events, jobs and badge on it.
type Platform struct {
	Config        config.Config
	Contract      *contract.Contract
	DB            *gorm.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Mailer        mail.Mailer
	Blobs         blob.Store
	Authenticator *access.Authenticator
	Audiences     *audience.Registry
	Events        *event.Log
	Sockets       *realtime.Hub
	Jobs          *job.Scheduler
	// BadgeCounters is keyed by tab name.
	BadgeCounters map[string]BadgeCounter

	joinHooks    []MembershipHook
	removalHooks []MembershipHook
}
