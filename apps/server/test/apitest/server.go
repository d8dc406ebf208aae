package apitest

import (
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/blob"
	"awning/internal/clock"
	"awning/internal/config"
	"awning/internal/database"
	"awning/internal/server"
	"awning/test/fake"
	"awning/test/scratchdb"
)

// Server is a running instance with its own database and a stopped clock. Jobs run only through RunJob.
type Server struct {
	*server.Server
	Clock      *fake.Clock
	Mailer     *fake.InMemoryMailer
	PushSender *fake.FakePushSender

	t            *testing.T
	http         *httptest.Server
	dependencies server.Dependencies
}

// Option changes a dependency before the server starts.
type Option func(*server.Dependencies)

// NewServer starts a server that stops when t ends.
func NewServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	return startServer(t, createDatabase(t, templateURL), t.TempDir(), options)
}

// createDatabase returns the address of a copy of sourceURL, or of an empty database, that is dropped when t ends.
func createDatabase(t *testing.T, sourceURL string) string {
	databaseURL, err := scratchdb.GenerateURL("awning_test")
	require.NoError(t, err)
	require.NoError(t, scratchdb.Create(databaseURL, sourceURL))
	t.Cleanup(func() { require.NoError(t, scratchdb.Drop(databaseURL)) })
	return databaseURL
}

func startServer(t *testing.T, databaseURL, blobDirectory string, options []Option) *Server {
	db, err := database.Open(databaseURL, testPoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	blobs, err := blob.NewDiskStore(blobDirectory)
	require.NoError(t, err)

	s := Server{Clock: fake.NewClock(clock.System{}.Now().Truncate(time.Second)), Mailer: &fake.InMemoryMailer{}, PushSender: fake.NewFakePushSender(), t: t}
	s.dependencies = server.Dependencies{
		Config:     config.Config{Database: config.Database{DatabaseURL: databaseURL}, JWTSecret: "test-secret", MessageRateLimit: 20},
		DB:         db,
		Clock:      s.Clock,
		Logger:     slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:     s.Mailer,
		Blobs:      blobs,
		PushSender: s.PushSender,
	}
	for _, option := range options {
		option(&s.dependencies)
	}
	return s.StartInstance()
}

// StartInstance starts another instance on the same database, clock and blob store.
func (s Server) StartInstance() *Server {
	var err error
	s.Server, err = server.New(s.dependencies)
	require.NoError(s.t, err)
	s.http = httptest.NewServer(s.Handler)
	s.t.Cleanup(func() {
		s.http.Close()
		s.Close()
	})
	return &s
}

// ForSubtest returns the same server, with clients that report failures to t.
func (s Server) ForSubtest(t *testing.T) *Server {
	s.t = t
	return &s
}

// GetURL returns the base address of this instance.
func (s *Server) GetURL() string { return s.http.URL }

// RunJob runs a scheduled job once.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Platform.Jobs.RunJob(s.t.Context(), name))
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(tableName string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.Platform.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}
