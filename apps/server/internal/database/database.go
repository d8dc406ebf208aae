// Package database opens and migrates PostgreSQL, and holds the query helpers that features share.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"
)

// DefaultPoolSize is the number of connections that one server instance holds.
const DefaultPoolSize = 16

// ForUpdate locks the selected rows until the transaction ends. It does not block foreign key checks.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// IgnoreConflict skips inserted rows that violate a unique index.
var IgnoreConflict = clause.OnConflict{DoNothing: true}

// Open connects to databaseURL with a pool of poolSize connections.
func Open(databaseURL string, poolSize int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	// Callers log the errors that they receive. GORM's own log would contain users' text.
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		CreateBatchSize:        2000,
		Logger:                 logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// Close closes every connection of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// LockName holds an advisory lock on name until tx ends.
func LockName(tx *gorm.DB, name string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// Without this, pgx formats each UUID parameter as text, fails to encode that, and parses it again.
	pgxuuid.Register(connection.TypeMap())
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// No query runs long enough to repay compilation, which an overestimated plan would start on every run.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}
