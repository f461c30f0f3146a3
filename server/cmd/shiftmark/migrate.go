package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"os"

	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/database"
)

func runMigrate(ctx context.Context, arguments []string, output io.Writer) error {
	if err := parseFlags(flag.NewFlagSet("migrate", flag.ContinueOnError), arguments); err != nil {
		return err
	}
	cfg, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return err
	}
	appliedCount, err := database.Migrate(ctx, cfg.URL)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Migrations applied: %d\n", appliedCount)
	return err
}

// openDatabase migrates and connects to DATABASE_URL, so that an operator command works on a new database.
func openDatabase(ctx context.Context) (*database.Pool, error) {
	cfg, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return nil, err
	}
	if _, err := database.Migrate(ctx, cfg.URL); err != nil {
		return nil, err
	}
	return database.Open(ctx, cfg, clock.System{})
}
