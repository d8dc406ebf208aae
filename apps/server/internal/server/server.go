// Package server wires the platform and every feature into one HTTP handler.
package server

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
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

const shutdownTimeout = 15 * time.Second

// Dependencies are what an entry point hands to the server.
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
		Blobs:         dependencies.Blobs,
		Authenticator: &access.Authenticator{DB: dependencies.DB, Clock: dependencies.Clock, Secret: []byte(dependencies.Config.JWTSecret)},
		Audiences:     audience.NewRegistry(),
		Jobs:          job.NewScheduler(dependencies.Logger),
		BadgeCounters: map[string]platform.BadgeCounter{},
	}
	p.Events = event.NewLog(p.DB, p.Clock, p.Audiences)
	p.Sockets = realtime.NewHub(realtime.Dependencies{DB: p.DB, Logger: p.Logger, Events: p.Events, Audiences: p.Audiences, Authenticator: p.Authenticator})
	services := setUpServices(p, dependencies.PushSender)
	return &Server{Platform: p, Services: services, Handler: newRouter(p, newHandlers(p, services))}, nil
}

// Serve answers on listener and runs the scheduled jobs until ctx ends, then finishes the requests in progress.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	// There is no ReadTimeout or WriteTimeout, because either would cut a slow transfer.
	httpServer := &http.Server{Handler: s.Handler, ReadHeaderTimeout: 20 * time.Second, IdleTimeout: 2 * time.Minute}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		s.Platform.Jobs.Run(ctx)
		return nil
	})
	group.Go(func() error {
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownCtx)
	})
	return group.Wait()
}

// Close closes every socket.
func (s *Server) Close() { s.Platform.Sockets.Close() }
