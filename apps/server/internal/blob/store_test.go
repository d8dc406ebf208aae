package blob_test

import (
	"io"
	"io/fs"
	"net/http/httptest"
	"os"
	"strings"
	"testing"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"awning/internal/blob"
)

const (
	testBucket  = "awning-test"
	testContent = "0123456789"
)

var testAWSConfig = aws.Config{Credentials: credentials.NewStaticCredentialsProvider("awning-test", "awning-test", ""), RetryMaxAttempts: 1}

// getS3Endpoint starts an in-process store, unless TEST_S3_ENDPOINT names a real one that has testBucket.
func getS3Endpoint(t *testing.T) string {
	if endpoint := os.Getenv("TEST_S3_ENDPOINT"); endpoint != "" {
		return endpoint
	}
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(testBucket))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return server.URL
}

// forEachStore runs check on each implementation, with a key that holds testContent.
func forEachStore(t *testing.T, check func(t *testing.T, store blob.Store, key string)) {
	diskStore, err := blob.NewDiskStore(t.TempDir())
	require.NoError(t, err)
	s3Store, err := blob.NewS3Store(t.Context(), testAWSConfig, getS3Endpoint(t), testBucket)
	require.NoError(t, err)
	for name, store := range map[string]blob.Store{"disk": diskStore, "s3": s3Store} {
		t.Run(name, func(t *testing.T) {
			key := uuid.NewString()
			require.NoError(t, store.Put(t.Context(), key, strings.NewReader(testContent), int64(len(testContent))))
			check(t, store, key)
		})
	}
}

func openBlob(t *testing.T, store blob.Store, key string) io.ReadSeeker {
	content, err := store.Open(t.Context(), key)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, content.Close()) })
	return content
}

func readAfterSeek(t *testing.T, content io.ReadSeeker, offset int64, whence int) string {
	_, err := content.Seek(offset, whence)
	require.NoError(t, err)
	rest, err := io.ReadAll(content)
	require.NoError(t, err)
	return string(rest)
}

func TestOpenReturnsWhatWasPut(t *testing.T) {
	forEachStore(t, func(t *testing.T, store blob.Store, key string) {
		require.Equal(t, testContent, readAfterSeek(t, openBlob(t, store, key), 0, io.SeekStart))
	})
}

func TestSeekToTheEndReturnsTheSize(t *testing.T) {
	forEachStore(t, func(t *testing.T, store blob.Store, key string) {
		size, err := openBlob(t, store, key).Seek(0, io.SeekEnd)

		require.NoError(t, err)
		require.EqualValues(t, len(testContent), size)
	})
}

func TestReadContinuesAtEverySeekOffset(t *testing.T) {
	forEachStore(t, func(t *testing.T, store blob.Store, key string) {
		content := openBlob(t, store, key)

		require.Equal(t, "789", readAfterSeek(t, content, 7, io.SeekStart))
		require.Equal(t, "56789", readAfterSeek(t, content, -5, io.SeekCurrent))
		require.Equal(t, "9", readAfterSeek(t, content, -1, io.SeekEnd))
		require.Empty(t, readAfterSeek(t, content, 20, io.SeekStart))
	})
}

func TestDeletedBlobDoesNotExist(t *testing.T) {
	forEachStore(t, func(t *testing.T, store blob.Store, key string) {
		require.NoError(t, store.Delete(t.Context(), key))

		_, err := store.Open(t.Context(), key)
		require.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestDeleteAcceptsAMissingKey(t *testing.T) {
	forEachStore(t, func(t *testing.T, store blob.Store, _ string) {
		require.NoError(t, store.Delete(t.Context(), uuid.NewString()))
	})
}

func TestPutOfShortContentLeavesNoBlob(t *testing.T) {
	forEachStore(t, func(t *testing.T, store blob.Store, _ string) {
		key := uuid.NewString()

		require.Error(t, store.Put(t.Context(), key, strings.NewReader("short"), 10))

		_, err := store.Open(t.Context(), key)
		require.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestNewS3StoreNamesAMissingBucket(t *testing.T) {
	_, err := blob.NewS3Store(t.Context(), testAWSConfig, getS3Endpoint(t), "missing-bucket")

	require.ErrorContains(t, err, `S3_BUCKET "missing-bucket"`)
}
