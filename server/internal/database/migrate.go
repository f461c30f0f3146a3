package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"shiftmark/server/migrations"
)

const (
	migrationLockRetrySec      = 1
	migrationLockMaxRetryCount = 600
)

// Migrate applies the pending migrations and returns their number. An advisory lock serialises instances that
// start together. It uses connections of its own, because a migration may outlast the pool's statement timeout.
func Migrate(ctx context.Context, url string) (int, error) {
	connectionConfig, err := parseURL(url)
	if err != nil {
		return 0, err
	}
	sqlDB := stdlib.OpenDB(*connectionConfig)
	defer sqlDB.Close()

	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySec, migrationLockMaxRetryCount))
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, sqlDB, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("load migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}
