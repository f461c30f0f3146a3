// Command testserver runs the server for tests and demo data, with a clock and organisations that are controlled over
// HTTP. It is not for production: its /test routes need no token.
package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/crypto/bcrypt"

	"shiftmark/server/internal/app"
	"shiftmark/server/internal/clock/clocktest"
	"shiftmark/server/internal/config"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "testserver:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	cfg, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	_, port, err := net.SplitHostPort(cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	cfg.ListenAddress = net.JoinHostPort("127.0.0.1", port)

	testClock := &clocktest.Clock{}
	instance, err := app.New(ctx, cfg, app.Options{Clock: testClock, LogOutput: os.Stdout, BcryptCost: bcrypt.MinCost})
	if err != nil {
		return err
	}
	return errors.Join(instance.Serve(ctx, newControlHandler(instance, testClock)), instance.Close())
}
