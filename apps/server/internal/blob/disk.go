package blob

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// DiskStore keeps blobs as files in one directory tree.
type DiskStore struct {
	rootDirectory string
}

// NewDiskStore creates rootDirectory when it is missing.
func NewDiskStore(rootDirectory string) (*DiskStore, error) {
	if err := os.MkdirAll(rootDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY: %w", err)
	}
	return &DiskStore{rootDirectory: rootDirectory}, nil
}

// Put implements Store.
func (s *DiskStore) Put(_ context.Context, key string, content io.ReadSeeker, size int64) error {
	path := s.getPath(key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = io.CopyN(file, content, size)
	if err = errors.Join(err, file.Sync(), file.Close()); err != nil {
		return errors.Join(err, os.Remove(path))
	}
	// A new file, and a new shard directory, survive a power failure only once their parents are synced.
	return errors.Join(syncDirectory(filepath.Dir(path)), syncDirectory(s.rootDirectory))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Open implements Store.
func (s *DiskStore) Open(_ context.Context, key string) (io.ReadSeekCloser, error) {
	return os.Open(s.getPath(key))
}

// Delete implements Store.
func (s *DiskStore) Delete(_ context.Context, key string) error {
	if err := os.Remove(s.getPath(key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// getPath shards by the first two characters of key, which bounds the size of each directory.
func (s *DiskStore) getPath(key string) string {
	return filepath.Join(s.rootDirectory, key[:2], key)
}
