package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"shiftmark/server/internal/clock"
)

const (
	requestIDHeader    = "X-Request-Id"
	serverTimeHeader   = "X-Server-Time"
	sessionTokenHeader = "X-Session-Token"
	retryAfterHeader   = "Retry-After"
)

// observeRequest sets the headers that every response has, and writes the access log and metrics. The log has the
// route pattern, never the URL, headers or body, so that no token, code or coordinate can reach it.
func (m *middleware) observeRequest(c *gin.Context) {
	startTime := time.Now()
	requestID := uuid.NewString()
	c.Header(requestIDHeader, requestID)
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	writer := &timestampingWriter{ResponseWriter: c.Writer, clock: m.Clock}
	writer.setServerTime()
	c.Writer = writer

	defer func() {
		duration := time.Since(startTime)
		operationID := "unknown"
		if operation := m.operations.find(c); operation != nil {
			operationID = operation.id
		}
		m.Metrics.ObserveRequest(operationID, c.Writer.Status(), duration)

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("durationMs", float64(duration.Microseconds())/1000),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		m.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}()
	c.Next()
}

// recoverPanic answers a panic with the API's error shape. gin.Recovery would log the request's headers and
// swallow http.ErrAbortHandler.
func recoverPanic(c *gin.Context) {
	defer func() {
		recovered := recover()
		if recovered == nil {
			return
		}
		if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
			panic(err)
		}
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	}()
	c.Next()
}

// timestampingWriter refreshes X-Server-Time when the status is chosen. Phones correct their clock by it, so a slow
// handler must not make it stale.
type timestampingWriter struct {
	gin.ResponseWriter
	clock clock.Clock
}

func (w *timestampingWriter) WriteHeader(status int) {
	w.setServerTime()
	w.ResponseWriter.WriteHeader(status)
}

// Unwrap lets http.ResponseController reach the connection.
func (w *timestampingWriter) Unwrap() http.ResponseWriter {
	return w.ResponseWriter
}

func (w *timestampingWriter) setServerTime() {
	w.Header().Set(serverTimeHeader, strconv.FormatInt(w.clock.Now().UnixMilli(), 10))
}
