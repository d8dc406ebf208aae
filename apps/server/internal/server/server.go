// Package server wires the platform and every feature into one HTTP handler.
package server

import (
	"log/slog"
	"net/http"
	"time"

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
	"awning/internal/platform"
	"awning/internal/push"
	"awning/internal/realtime"
)

// Dependencies are what an entry point passes to the server.
type Dependencies struct {
	Config config.Config
	DB     *gorm.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Mailer mail.Mailer
	Blobs  blob.Store
	// PushSender is nil when push is off.
	PushSender push.Sender
}

// Server is one instance. It holds no durable state.
type Server struct {
	Platform *platform.Platform
	Services Services
	Handler  http.Handler
	metrics  *metrics
}

// New builds a server on a migrated database. Close releases it.
func New(dependencies Dependencies) (*Server, error) {
	apiContract, err := contract.Load()
	if err != nil {
		return nil, err
	}
	p := &platform.Platform{
		Config:        dependencies.Config,
		Contract:      apiContract,
		DB:            dependencies.DB,
		Clock:         dependencies.Clock,
		Logger:        dependencies.Logger,
		Mailer:        dependencies.Mailer,
		Blobs:         reportingStore{dependencies.Blobs},
		Authenticator: &access.Authenticator{DB: dependencies.DB, Clock: dependencies.Clock, Secret: []byte(dependencies.Config.JWTSecret)},
		Audiences:     audience.NewRegistry(),
		Jobs:          job.NewScheduler(dependencies.Logger),
		BadgeCounters: map[string]platform.BadgeCounter{},
	}
	p.Events = event.NewLog(p.DB, p.Clock, p.Audiences)
	p.Jobs.Register(job.Job{Name: "prune-events", Interval: time.Hour, Run: p.Events.PruneExpired})
	p.Sockets = realtime.NewHub(realtime.Dependencies{DB: p.DB, Logger: p.Logger, Events: p.Events, Audiences: p.Audiences, Authenticator: p.Authenticator})
	services := setUpServices(p, dependencies.PushSender)
	metrics, err := newMetrics(p, services.Push)
	if err != nil {
		p.Sockets.Close()
		return nil, err
	}
	router, err := newRouter(p, newHandlers(p, services), metrics)
	if err != nil {
		p.Sockets.Close()
		return nil, err
	}
	return &Server{Platform: p, Services: services, Handler: router, metrics: metrics}, nil
}
