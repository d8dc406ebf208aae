package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"awning/internal/clock"
	"awning/internal/config"
	"awning/internal/mail"
	"awning/internal/push"
	"awning/internal/server"
)

func runServe(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	dependencies := server.Dependencies{Config: settings, Clock: clock.System{}, Logger: logger}
	if dependencies.Mailer, err = mail.NewSMTPMailer(settings.SMTPURL, settings.MailFrom); err != nil {
		return err
	}
	if dependencies.Blobs, err = openBlobStore(ctx, settings); err != nil {
		return err
	}

	return withDatabase(func(db *gorm.DB) error {
		if err := server.Migrate(ctx, db); err != nil {
			return err
		}
		dependencies.DB = db
		if settings.PushGatewayURL == "" {
			logger.Warn("push notifications are off, because PUSH_GATEWAY_URL is not set")
		} else {
			dependencies.PushSender = push.GatewaySender{DB: db, URL: settings.PushGatewayURL, IOSBundleID: settings.PushIOSBundleID}
		}
		instance, err := server.New(dependencies)
		if err != nil {
			return err
		}
		defer instance.Close()
		listener, err := net.Listen("tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("LISTEN_ADDRESS: %w", err)
		}
		logger.Info("listening", "address", listener.Addr().String())
		return instance.Serve(ctx, listener)
	})
}
