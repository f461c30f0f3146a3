package event

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"shiftmark/server/api"
	"shiftmark/server/internal/database"
)

const (
	reconnectDelay     = time.Second
	idlePingInterval   = 30 * time.Second
	pingTimeout        = 5 * time.Second
	timeChangeInterval = time.Second
)

// Hub receives the notifications of all instances and delivers them to the subscriptions of this one.
type Hub struct {
	*registry
	pool    *database.Pool
	logger  *slog.Logger
	stop    context.CancelFunc
	workers sync.WaitGroup
	// changedOrgIDs is the set of organisations with a time change that has not been published yet.
	changedOrgIDs sync.Map
}

// StartHub returns a hub that is listening. It reconnects after a failure, until Close.
func StartHub(ctx context.Context, pool *database.Pool, logger *slog.Logger) (*Hub, error) {
	hub := &Hub{registry: newRegistry(), pool: pool, logger: logger}
	connection, err := hub.startListening(ctx)
	if err != nil {
		return nil, err
	}
	ctx, hub.stop = context.WithCancel(context.WithoutCancel(ctx))
	hub.workers.Go(func() { hub.runListener(ctx, connection) })
	hub.workers.Go(func() { hub.runTimeChangePublisher(ctx) })
	return hub, nil
}

// Close ends every subscription and stops listening. It may be called more than once.
func (h *Hub) Close() {
	h.stop()
	h.workers.Wait()
}

// ReportTimeChange schedules a time_changed event for the administrators of orgID, at most one a second. Scans use
// it because NOTIFY holds a global lock during commit, which would serialise their transactions.
func (h *Hub) ReportTimeChange(orgID string) {
	h.changedOrgIDs.LoadOrStore(orgID, true)
}

func (h *Hub) startListening(ctx context.Context) (*pgx.Conn, error) {
	connection, err := h.pool.ConnectDedicated(ctx)
	if err != nil {
		return nil, fmt.Errorf("connect event listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return nil, errors.Join(fmt.Errorf("listen on %s: %w", channelName, err), connection.Close(ctx))
	}
	h.open()
	return connection, nil
}

func (h *Hub) runListener(ctx context.Context, connection *pgx.Conn) {
	for connection != nil {
		err := h.receiveNotifications(ctx, connection)
		// Notifications are lost while disconnected, a Disconnect among them, so no socket may stay open.
		h.close()
		_ = connection.Close(ctx) // The connection has already failed, or the hub is stopping.
		if ctx.Err() == nil {
			h.logger.Warn("event listener disconnected", "error", err)
		}
		connection = h.reconnect(ctx)
	}
}

// reconnect retries until it is listening again. It returns nil when ctx is cancelled.
func (h *Hub) reconnect(ctx context.Context) *pgx.Conn {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(reconnectDelay):
		}
		if connection, err := h.startListening(ctx); err == nil {
			h.logger.Info("event listener reconnected")
			return connection
		}
	}
}

func (h *Hub) receiveNotifications(ctx context.Context, connection *pgx.Conn) error {
	for {
		received, err := waitForNotification(ctx, connection)
		if err != nil {
			return err
		}
		var message notification
		if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
			h.logger.Warn("ignored malformed notification", "error", err)
			continue
		}
		h.dispatch(message)
	}
}

// waitForNotification pings an idle connection, because a read alone does not detect a peer that has vanished.
func waitForNotification(ctx context.Context, connection *pgx.Conn) (*pgconn.Notification, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, idlePingInterval)
		received, err := connection.WaitForNotification(waitCtx)
		cancelWait()
		if !pgconn.Timeout(err) || ctx.Err() != nil {
			return received, err
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, pingTimeout)
		err = connection.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return nil, err
		}
	}
}

func (h *Hub) runTimeChangePublisher(ctx context.Context) {
	ticker := time.NewTicker(timeChangeInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		var notifications []notification
		for orgID := range h.changedOrgIDs.Range {
			h.changedOrgIDs.Delete(orgID)
			notifications = append(notifications,
				notification{OrgID: orgID.(string), IsAdminOnly: true, Type: api.EventTypeTimeChanged})
		}
		if err := sendNotifications(h.pool.DB.WithContext(ctx), notifications...); err != nil && ctx.Err() == nil {
			h.logger.Warn("time_changed events were not published", "error", err)
		}
	}
}
