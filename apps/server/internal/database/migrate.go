package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm"

	"awning/migrations"
)

// Migrate runs AutoMigrate on models and then the goose steps. Instances that start together migrate one at a time.
func Migrate(ctx context.Context, db *gorm.DB, models []any) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	return db.WithContext(ctx).Transaction(func(lockTx *gorm.DB) error {
		if err := LockName(lockTx, "migrate"); err != nil {
			return err
		}
		if err := db.WithContext(ctx).AutoMigrate(models...); err != nil {
			return fmt.Errorf("auto-migrate models: %w", err)
		}
		if _, err := provider.Up(ctx); err != nil {
			return fmt.Errorf("apply migrations: %w", err)
		}
		return nil
	})
}
