package main

import (
	"context"
	"errors"
	"flag"
	"io"
	"os"

	"golang.org/x/crypto/bcrypt"

	"shiftmark/server/internal/app"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/config"
)

const bcryptCost = bcrypt.DefaultCost

func runServe(ctx context.Context, arguments []string, output io.Writer) error {
	if err := parseFlags(flag.NewFlagSet("serve", flag.ContinueOnError), arguments); err != nil {
		return err
	}
	cfg, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, cfg, app.Options{Clock: clock.System{}, LogOutput: output, BcryptCost: bcryptCost})
	if err != nil {
		return err
	}
	return errors.Join(instance.Serve(ctx, instance.Router), instance.Close())
}
