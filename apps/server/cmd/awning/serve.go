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
	"awning/internal/server"
)

func runServe(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies := server.Dependencies{Config: settings, Clock: clock.System{}, Logger: slog.New(slog.NewJSONHandler(os.Stderr, nil))}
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
		instance, err := server.New(dependencies)
		if err != nil {
			return err
		}
		defer instance.Close()
		listener, err := net.Listen("tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("LISTEN_ADDRESS: %w", err)
		}
		dependencies.Logger.Info("listening", "address", listener.Addr().String())
		return instance.Serve(ctx, listener)
	})
}
