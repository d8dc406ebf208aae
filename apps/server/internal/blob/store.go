// Package blob stores the bytes of attachments.
package blob

import (
	"context"
	"io"
)

// Store holds immutable blobs under keys that the server generates.
type Store interface {
	// Put stores content, which has size bytes, durably. A failed Put leaves no readable blob.
	Put(ctx context.Context, key string, content io.ReadSeeker, size int64) error
	// Open returns the content of key. A missing key is fs.ErrNotExist.
	Open(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// Delete removes key. A missing key is not an error.
	Delete(ctx context.Context, key string) error
}
