// Package database opens the PostgreSQL connection pool, migrates the schema and classifies driver errors.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strconv"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/config"
)

const (
	defaultConnectTimeout = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
)

// Pool is a bounded set of connections. pgx prepares and caches each statement per connection.
type Pool struct {
	DB  *gorm.DB
	SQL *sql.DB

	connectionConfig *pgx.ConnConfig
	statementCounter *statementCounter
}

// Open connects to the database. GORM takes the values of CreatedAt and UpdatedAt fields from timeSource.
func Open(ctx context.Context, cfg config.Database, timeSource clock.Clock) (*Pool, error) {
	connectionConfig, err := parseURL(cfg.URL)
	if err != nil {
		return nil, err
	}
	counter := &statementCounter{}
	connectionConfig.Tracer = counter
	timeoutMs := strconv.FormatInt(cfg.StatementTimeout.Milliseconds(), 10)
	connectionConfig.RuntimeParams["statement_timeout"] = timeoutMs
	// Otherwise an instance whose host has failed holds its row locks, and blocks scans, until TCP keepalive expires.
	connectionConfig.RuntimeParams["idle_in_transaction_session_timeout"] = timeoutMs

	sqlDB := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimestampsInUTC))
	sqlDB.SetMaxOpenConns(cfg.PoolSize)
	sqlDB.SetMaxIdleConns(cfg.PoolSize)
	sqlDB.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := sqlDB.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), sqlDB.Close())
	}

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: sqlDB}), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		NowFunc:                timeSource.Now,
		// GORM's logger prints bound values. Callers log the errors that it returns.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialise GORM: %w", err), sqlDB.Close())
	}
	return &Pool{DB: db, SQL: sqlDB, connectionConfig: connectionConfig, statementCounter: counter}, nil
}

// Close closes every pooled connection.
func (p *Pool) Close() error {
	return p.SQL.Close()
}

// ConnectDedicated opens a connection outside the pool, for LISTEN. The caller closes it.
func (p *Pool) ConnectDedicated(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, p.connectionConfig)
}

// GetStatementCount returns the number of SQL statements sent since Open, BEGIN and COMMIT included.
func (p *Pool) GetStatementCount() int64 {
	return p.statementCounter.count.Load()
}

func parseURL(url string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	// Compiling a plan that looks expensive takes hundreds of milliseconds, longer than any statement here gains from it.
	connectionConfig.RuntimeParams["jit"] = "off"
	return connectionConfig, nil
}

func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// statementCounter implements pgx.QueryTracer.
type statementCounter struct {
	count atomic.Int64
}

func (c *statementCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.count.Add(1)
	return ctx
}

func (*statementCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
