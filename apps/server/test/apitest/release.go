package apitest

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"awning/internal/server"
)

// UpgradeFromRelease restores the database dump and the blobs that an earlier release stored in fixtureDirectory,
// migrates them, and starts this release's server on them.
func UpgradeFromRelease(t *testing.T, fixtureDirectory string) *Server {
	t.Helper()
	dump, err := os.ReadFile(filepath.Join(fixtureDirectory, "database.sql"))
	require.NoError(t, err)
	databaseURL := createDatabase(t, "")
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), string(dump))
	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))

	blobDirectory := t.TempDir()
	require.NoError(t, os.CopyFS(blobDirectory, os.DirFS(filepath.Join(fixtureDirectory, "blobs"))))
	return startServer(t, databaseURL, blobDirectory, []Option{func(dependencies *server.Dependencies) {
		require.NoError(t, server.Migrate(t.Context(), dependencies.DB))
	}})
}
