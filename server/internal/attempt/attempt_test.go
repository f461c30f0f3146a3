package attempt_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/testkit"
)

var (
	limit      = attempt.Limit{Name: "test", MaxFailures: 3, Window: time.Hour, Lockout: 10 * time.Minute}
	errRefused = apperror.New(api.ErrorCodeInvalidCode, "refused")
)

type fixture struct {
	*testkit.Server
	t       *testing.T
	limiter *attempt.Limiter
}

func startFixture(t *testing.T) fixture {
	server := testkit.StartServer(t)
	return fixture{Server: server, t: t, limiter: attempt.NewLimiter(server.DB, server.Clock)}
}

// runAttempts makes attemptCount attempts whose check returns checkResult, and returns the last one's error.
func (f fixture) runAttempts(attemptCount int, checkResult error, counters ...attempt.Counter) (err error) {
	for range attemptCount {
		err = f.limiter.Guard(f.t.Context(), counters, func() error { return checkResult })
	}
	return err
}

func isLockout(err error) bool {
	return apperror.HasCode(err, api.ErrorCodeTooManyAttempts)
}

func TestConcurrentAttemptsRunNoMoreChecksThanTheLimit(t *testing.T) {
	f := startFixture(t)
	checks := make(chan struct{}, 30)
	var group sync.WaitGroup

	for range cap(checks) {
		group.Go(func() {
			assert.Error(t, f.limiter.Guard(t.Context(), []attempt.Counter{limit.NewCounter("a")}, func() error {
				checks <- struct{}{}
				return errRefused
			}))
		})
	}
	group.Wait()

	assert.Len(t, checks, limit.MaxFailures)
}

func TestFailuresExpireWithTheWindowOfTheFirst(t *testing.T) {
	f, counter := startFixture(t), limit.NewCounter("a")
	for range 6 {
		assert.ErrorIs(t, f.runAttempts(1, errRefused, counter), errRefused)
		f.Clock.Advance(limit.Window / 2)
	}
}

func TestSuccessDoesNotEraseEarlierFailures(t *testing.T) {
	f, counter := startFixture(t), limit.NewCounter("a")
	require.ErrorIs(t, f.runAttempts(2, errRefused, counter), errRefused)

	require.NoError(t, f.runAttempts(2, nil, counter))

	assert.True(t, isLockout(f.runAttempts(1, errRefused, counter)))
}

func TestServerErrorsAreNotCounted(t *testing.T) {
	errDatabase := errors.New("connection lost")

	assert.ErrorIs(t, startFixture(t).runAttempts(5, errDatabase, limit.NewCounter("a")), errDatabase)
}

func TestAttemptIsNotCountedAfterTheClientDisconnects(t *testing.T) {
	f := startFixture(t)
	ctx, cancel := context.WithCancel(t.Context())

	err := f.limiter.Guard(ctx, []attempt.Counter{limit.NewCounter("a")}, func() error {
		cancel()
		return ctx.Err()
	})

	require.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, f.CountRows("attempt_counters WHERE failure_count > 0"))
}

func TestLockoutOfOneCounterDoesNotCountAgainstAnother(t *testing.T) {
	f, shared, locked := startFixture(t), limit.NewCounter("shared"), limit.NewCounter("locked")
	require.True(t, isLockout(f.runAttempts(3, errRefused, locked)))

	require.True(t, isLockout(f.runAttempts(5, errRefused, shared, locked)))

	assert.NoError(t, f.runAttempts(1, nil, shared))
}

func TestAddressesOfOneIPv6NetworkShareACounter(t *testing.T) {
	assert.Equal(t, limit.NewAddressCounter("2001:db8::1"), limit.NewAddressCounter("2001:db8::ffff:2"))
	assert.NotEqual(t, limit.NewAddressCounter("2001:db8::1"), limit.NewAddressCounter("2001:db8:0:1::1"))
}

func TestJobDeletesOnlyExpiredCounters(t *testing.T) {
	f := startFixture(t)
	require.True(t, isLockout(f.runAttempts(3, errRefused, limit.NewCounter("locked"))))
	require.ErrorIs(t, f.runAttempts(1, errRefused, limit.NewCounter("counting")), errRefused)
	f.Clock.Advance(limit.Lockout)

	f.RunJob("delete_expired_counters")

	assert.Equal(t, 1, f.CountRows("attempt_counters"))
	assert.Equal(t, 1, f.CountRows("attempt_counters WHERE failure_count = 1"))
}
