package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"shiftmark/server/internal/job"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 2 * time.Minute  // A 5 MiB roster on a slow mobile connection.
	writeTimeout      = 10 * time.Minute // A year's export on a slow mobile connection.
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
)

// Serve answers requests with handler, delivers events and runs the scheduled jobs until ctx is cancelled or a
// listener fails. It then stops accepting connections, closes the sockets and finishes the requests in progress.
func (a *App) Serve(ctx context.Context, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, "api", a.Config.ListenAddress, handler) })
	if a.Config.MetricsAddress != "" {
		group.Go(func() error { return a.serveHTTP(ctx, "metrics", a.Config.MetricsAddress, a.Metrics.NewHandler()) })
	}
	group.Go(func() error { return job.RunSchedules(ctx, a.DB, a.Logger, a.ListJobs()) })
	group.Go(func() error {
		<-ctx.Done()
		a.Events.Close()
		return nil
	})
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, name, address string, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("open %s listener: %w", name, err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	a.Logger.Info("listening", "listener", name, "address", listener.Addr().String())
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve %s listener: %w", name, err)
	case <-ctx.Done():
	}
	a.Logger.Info("shutting down", "listener", name)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), a.Config.ShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("finish requests within SHUTDOWN_TIMEOUT: %w", err), server.Close())
	}
	return nil
}
