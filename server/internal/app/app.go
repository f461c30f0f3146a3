// Package app assembles and runs one server instance.
package app

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/httpapi"
	"shiftmark/server/internal/mail"
	"shiftmark/server/internal/metrics"
)

// Options holds the dependencies that an entry point chooses.
type Options struct {
	Clock      clock.Clock
	LogOutput  io.Writer
	BcryptCost int
}

// App is one server instance.
type App struct {
	httpapi.Dependencies
	Pool   *database.Pool
	Router http.Handler
}

// New migrates the database and connects to it. The caller closes the result.
func New(ctx context.Context, cfg config.Config, options Options) (*App, error) {
	logger := slog.New(slog.NewJSONHandler(options.LogOutput, &slog.HandlerOptions{Level: cfg.LogLevel}))
	pool, err := database.Open(ctx, cfg.Database, options.Clock)
	if err != nil {
		return nil, err
	}
	if _, err := database.Migrate(ctx, cfg.Database.URL); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	hub, err := event.StartHub(ctx, pool, logger)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	instance := &App{Pool: pool, Dependencies: httpapi.Dependencies{
		Config:     cfg,
		DB:         pool.DB,
		Clock:      options.Clock,
		Logger:     logger,
		Auth:       auth.NewService(pool.DB, options.Clock, cfg.TokenSecret),
		Events:     hub,
		Outbox:     mail.NewOutbox(pool.DB, options.Clock, logger, cfg.SMTP),
		Metrics:    metrics.NewRegistry(pool, hub.CountSubscriptions),
		BcryptCost: options.BcryptCost,
	}}
	if instance.Router, err = httpapi.NewRouter(instance.Dependencies); err != nil {
		return nil, errors.Join(err, instance.Close())
	}
	return instance, nil
}

// Close closes the sockets and the database connections.
func (a *App) Close() error {
	a.Events.Close()
	return a.Pool.Close()
}
