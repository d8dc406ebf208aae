// Command awning runs and administers the Awning server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"awning/internal/clock"
	"awning/internal/config"
	"awning/internal/database"
	"awning/internal/org"
	"awning/internal/server"
)

const usage = `usage:
  awning serve                                 migrate the database, then serve the API
  awning migrate                               migrate the database
  awning org list                              list the organizations with their IDs
  awning org activate <org-id>                 lift the trial restriction for good
  awning org extend-trial <org-id> --days N    add N days to a trial, counted from now when it has ended`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	if len(args) == 0 {
		return errors.New(usage)
	}
	switch args[0] {
	case "serve":
		return runServe(ctx)
	case "migrate":
		return withDatabase(func(db *gorm.DB) error { return server.Migrate(ctx, db) })
	case "org":
		return withDatabase(func(db *gorm.DB) error {
			return runOrgCommand(ctx, org.NewOperator(db, clock.System{}), args[1:], os.Stdout)
		})
	default:
		return errors.New(usage)
	}
}

func withDatabase(run func(db *gorm.DB) error) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL, database.DefaultPoolSize)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
