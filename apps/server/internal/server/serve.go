package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const shutdownTimeout = 15 * time.Second

// Serve answers on listener, serves metrics on METRICS_ADDRESS when it is set, and runs the scheduled jobs until
// ctx ends. It then stops listening and finishes the requests in progress.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.serveHTTP(ctx, listener, s.Handler) })
	group.Go(func() error { return s.serveMetrics(ctx) })
	group.Go(func() error {
		s.Platform.Jobs.Run(ctx)
		return nil
	})
	return group.Wait()
}

// Close tells every socket's client to reconnect, and waits for the frames in progress.
func (s *Server) Close() { s.Platform.Sockets.Close() }

func (s *Server) serveMetrics(ctx context.Context) error {
	address := s.Platform.Config.MetricsAddress
	if address == "" {
		return nil
	}
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	s.Platform.Logger.Info("serving metrics", "address", listener.Addr().String())
	return s.serveHTTP(ctx, listener, s.metrics.handler)
}

func (s *Server) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	// There is no ReadTimeout or WriteTimeout, because either would cut a slow transfer.
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 20 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    64 << 10,
		ErrorLog:          slog.NewLogLogger(s.Platform.Logger.Handler(), slog.LevelWarn),
	}
	serveErrs := make(chan error, 1)
	go func() { serveErrs <- httpServer.Serve(listener) }()
	select {
	case err := <-serveErrs:
		return err
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := httpServer.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		s.Platform.Logger.Warn("closing unfinished requests", "shutdownTimeout", shutdownTimeout.String())
		return httpServer.Close()
	}
	return err
}
