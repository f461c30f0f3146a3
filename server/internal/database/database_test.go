package database_test

import (
	"errors"
	"io/fs"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/testkit"
	"shiftmark/server/migrations"
)

func openPool(t *testing.T, statementTimeout time.Duration) *database.Pool {
	cfg := config.Database{URL: testkit.CreateDatabase(t), PoolSize: 2, StatementTimeout: statementTimeout}
	pool, err := database.Open(t.Context(), cfg, clock.System{})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return pool
}

func TestInstancesThatStartTogetherApplyEachMigrationOnce(t *testing.T) {
	url := testkit.CreateEmptyDatabase(t)
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	var totalAppliedCount atomic.Int64
	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error {
			appliedCount, err := database.Migrate(t.Context(), url)
			totalAppliedCount.Add(int64(appliedCount))
			return err
		})
	}

	require.NoError(t, instances.Wait())
	require.EqualValues(t, len(fileNames), totalAppliedCount.Load())
}

func TestPoolOpensAtMostItsSize(t *testing.T) {
	pool := openPool(t, time.Minute)

	var queries errgroup.Group
	for range 10 {
		queries.Go(func() error { return pool.DB.Exec("SELECT pg_sleep(0.01)").Error })
	}

	require.NoError(t, queries.Wait())
	var connectionCount int
	require.NoError(t, pool.DB.Raw(`SELECT count(*) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend'`).Scan(&connectionCount).Error)
	require.LessOrEqual(t, connectionCount, 2)
}

func TestStatementTimeoutEndsAQueryWithATransientError(t *testing.T) {
	err := openPool(t, 100*time.Millisecond).DB.Exec("SELECT pg_sleep(20)").Error

	require.ErrorContains(t, err, "statement timeout")
	require.True(t, database.IsTransient(err))
}

// An instance whose host loses power closes no connection, so PostgreSQL sees only an idle transaction.
func TestAbandonedTransactionReleasesItsLocks(t *testing.T) {
	pool := openPool(t, 500*time.Millisecond)
	abandoned := pool.DB.Begin()
	defer abandoned.Rollback()
	require.NoError(t, abandoned.Exec("LOCK TABLE users").Error)

	testkit.WaitUntil(t, func() bool { return pool.DB.Exec("SELECT FROM users").Error == nil })

	err := abandoned.Exec("SELECT 1").Error
	require.True(t, database.IsTransient(err), "%T: %v", err, err)
}

func TestEveryErrorOfATerminatedTransactionIsTransient(t *testing.T) {
	pool := openPool(t, time.Minute)
	var errs []error

	commitErr := pool.DB.Transaction(func(tx *gorm.DB) error {
		errs = append(errs, tx.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error, tx.Exec("SELECT 1").Error)
		return nil
	})

	for _, err := range append(errs, commitErr) {
		require.True(t, database.IsTransient(err), "%T: %v", err, err)
	}
}

func TestProgrammingErrorIsNotTransient(t *testing.T) {
	require.False(t, database.IsTransient(openPool(t, time.Minute).DB.Exec("SELECT unknown_column").Error))
	require.False(t, database.IsTransient(errors.New("unexpected")))
}

func TestIsUniqueViolationMatchesTheConstraintName(t *testing.T) {
	err := openPool(t, time.Minute).DB.Exec("INSERT INTO job_runs VALUES ('name', 'epoch'), ('name', 'epoch')").Error

	require.True(t, database.IsUniqueViolation(err, "job_runs_pkey"))
	require.False(t, database.IsUniqueViolation(err, "users_email_key"))
}

func TestInvalidURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := database.Open(t.Context(), config.Database{URL: "postgres://user:private@127.0.0.1:port/db"}, clock.System{})

	require.ErrorContains(t, err, "DATABASE_URL")
	require.NotContains(t, err.Error(), "private")
}
