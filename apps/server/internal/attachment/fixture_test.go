package attachment_test

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/blob"
	"awning/internal/server"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

// fixture is an organization on a server whose blob store a test can inspect and break.
type fixture struct {
	*apitest.Org
	store *instrumentedStore
}

func newFixture(t *testing.T, options ...apitest.Option) fixture {
	store := &instrumentedStore{directory: t.TempDir()}
	var err error
	store.Store, err = blob.NewDiskStore(store.directory)
	require.NoError(t, err)
	options = append(options, func(dependencies *server.Dependencies) { dependencies.Blobs = store })
	return fixture{Org: apitest.NewServer(t, options...).CreateOrg(), store: store}
}

type instrumentedStore struct {
	blob.Store
	directory string
	// afterPut runs when a blob has been written, and its result replaces that of Put.
	afterPut        atomic.Pointer[func() error]
	isDeleteFailing atomic.Bool
}

var errStoreUnavailable = errors.New("the blob store is unavailable")

func (s *instrumentedStore) Put(ctx context.Context, key string, content io.ReadSeeker, size int64) error {
	err := s.Store.Put(ctx, key, content, size)
	if afterPut := s.afterPut.Load(); err == nil && afterPut != nil {
		return (*afterPut)()
	}
	return err
}

func (s *instrumentedStore) Delete(ctx context.Context, key string) error {
	if s.isDeleteFailing.Load() {
		return errStoreUnavailable
	}
	return s.Store.Delete(ctx, key)
}

// synchronizePuts blocks each of the next putCount writes until all of them are written.
func (s *instrumentedStore) synchronizePuts(putCount int32) {
	var writtenCount atomic.Int32
	allWritten := make(chan struct{})
	s.afterPut.Store(new(func() error {
		if writtenCount.Add(1) == putCount {
			close(allWritten)
		}
		<-allWritten
		return nil
	}))
}

func (s *instrumentedStore) countBlobs(t *testing.T) (blobCount int) {
	require.NoError(t, filepath.WalkDir(s.directory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			blobCount++
		}
		return err
	}))
	return blobCount
}
