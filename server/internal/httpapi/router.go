// Package httpapi serves the operations of openapi.yaml. Its middleware authorises and validates each request; a
// handler then calls one function of a feature package.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/mail"
	"shiftmark/server/internal/metrics"
)

//go:generate go tool oapi-codegen -config server.codegen.yaml ../../api/openapi.yaml

// Dependencies is what the handlers build their services from.
type Dependencies struct {
	Config     config.Config
	DB         *gorm.DB
	Clock      clock.Clock
	Logger     *slog.Logger
	Auth       *auth.Service
	Events     *event.Hub
	Outbox     *mail.Outbox
	Metrics    *metrics.Registry
	BcryptCost int
}

type middleware struct {
	Dependencies
	operations operationIndex
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of the API's listener.
func NewRouter(deps Dependencies) (http.Handler, error) {
	operations, err := indexOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(deps.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	m := &middleware{Dependencies: deps, operations: operations}
	engine.Use(m.observeRequest, recoverPanic)
	if len(deps.Config.CORSOrigins) > 0 {
		corsConfig := newCORSConfig(deps.Config.CORSOrigins)
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
		}
		engine.Use(cors.New(corsConfig))
	}
	engine.NoRoute(func(c *gin.Context) { writeError(c, apperror.NewNotFound("route")) })
	engine.NoMethod(func(c *gin.Context) {
		writeError(c, apperror.New(api.ErrorCodeMethodNotAllowed, "the route does not support this method"))
	})

	strictHandler := NewStrictHandlerWithOptions(newHandlers(deps), []StrictMiddlewareFunc{detachContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(engine.Group("", m.admitRequest), strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodingError(c, err) },
	})
	return engine, nil
}

func newCORSConfig(origins []string) cors.Config {
	return cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type"},
		ExposeHeaders: []string{requestIDHeader, serverTimeHeader, sessionTokenHeader, retryAfterHeader, "Content-Disposition"},
		MaxAge:        time.Hour,
	}
}

// detachContext gives handlers a copy of Gin's context. Gin reuses the original for another request, while
// goroutines of database/sql may still read it.
func detachContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// getClientAddress returns the caller's IP address. Forwarding headers count only from TRUSTED_PROXIES.
func getClientAddress(ctx context.Context) string {
	return getGinContext(ctx).ClientIP()
}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}
