// Package migrations holds the goose steps for what AutoMigrate cannot express: foreign keys, extensions,
// special indexes and backfills. They run after AutoMigrate.
package migrations

import "embed"

// Files are the numbered steps.
//
//go:embed *.sql
var Files embed.FS
