package server

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"net/http"

	"awning/internal/apperror"
	"awning/internal/blob"
)

var errStorageUnavailable = apperror.New(http.StatusServiceUnavailable, "storage_unavailable", "the blob store does not answer")

// reportingStore makes a failure of the blob store a 503 that names it, whichever feature meets it.
type reportingStore struct {
	blob.Store
}

func (s reportingStore) Put(ctx context.Context, key string, content io.ReadSeeker, size int64) error {
	if err := s.Store.Put(ctx, key, content, size); err != nil {
		return errors.Join(errStorageUnavailable, err)
	}
	return nil
}

func (s reportingStore) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	content, err := s.Store.Open(ctx, key)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, errors.Join(errStorageUnavailable, err)
	}
	return content, err
}
