// Command dev runs the server for development, with recorded e-mail, a temporary blob directory and seed data.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/jackc/pgx/v5"

	"awning/dev/seed"
	"awning/internal/blob"
	"awning/internal/clock"
	"awning/internal/config"
	"awning/internal/database"
	"awning/internal/server"
	"awning/test/fake"
	"awning/test/scratchdb"
)

var (
	listenAddress    = flag.String("listen", ":8080", "the address to listen on")
	previewOrigin    = flag.String("preview-origin", "http://localhost:8082", "the origin of the browser preview")
	previewDirectory = flag.String("preview-directory", "", "serve an exported browser preview from this directory")
	isDisposable     = flag.Bool("disposable", false, "use a new database, and drop it on exit")
	isUnseeded       = flag.Bool("unseeded", false, "leave an empty database empty")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) (err error) {
	databaseURL := scratchdb.GetDevURL()
	if *isDisposable {
		if databaseURL, err = scratchdb.GenerateURL("awning_disposable"); err != nil {
			return err
		}
	}
	if err := scratchdb.Create(databaseURL, ""); err != nil {
		return err
	}
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	blobDirectory := filepath.Join(os.TempDir(), fmt.Sprintf("awning-blobs-%d", os.Getuid()), connectionConfig.Database)
	if *isDisposable {
		defer func() { err = errors.Join(err, scratchdb.Drop(databaseURL), os.RemoveAll(blobDirectory)) }()
	}
	return serve(ctx, databaseURL, blobDirectory)
}

func serve(ctx context.Context, databaseURL, blobDirectory string) (err error) {
	mailer := printingMailer{InMemoryMailer: &fake.InMemoryMailer{}}
	dependencies := server.Dependencies{
		Config: config.Config{
			JWTSecret:        cmp.Or(os.Getenv("JWT_SECRET"), "development-only-secret"),
			UpgradeContact:   "sales@awning.example",
			MessageRateLimit: 20,
		},
		Clock:  clock.System{},
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer: mailer,
	}
	if dependencies.Blobs, err = blob.NewDiskStore(blobDirectory); err != nil {
		return err
	}
	if dependencies.DB, err = database.Open(databaseURL, database.DefaultPoolSize); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(dependencies.DB)) }()
	if err := server.Migrate(ctx, dependencies.DB); err != nil {
		return err
	}
	if !*isUnseeded {
		if err := seed.SeedIfEmpty(ctx, dependencies); err != nil {
			return fmt.Errorf("seed the database: %w", err)
		}
	}

	instance, err := server.New(dependencies)
	if err != nil {
		return err
	}
	defer instance.Close()
	instance.Handler = allowOrigin(*previewOrigin, addDevRoutes(instance, mailer.InMemoryMailer, *previewDirectory))
	listener, err := net.Listen("tcp", *listenAddress)
	if err != nil {
		return err
	}
	fmt.Println("Test logins (each sign-in code is printed here):")
	for _, login := range seed.ListLogins() {
		fmt.Printf("  %-28s %s\n", login.Email, login.Description)
	}
	return instance.Serve(ctx, listener)
}
