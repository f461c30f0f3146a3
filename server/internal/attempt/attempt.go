// Package attempt limits guessing with failure counters in PostgreSQL, so that a limit holds across instances.
package attempt

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/clock"
)

// Limit locks a subject out for Lockout once it has failed MaxFailures times within Window of its first attempt.
type Limit struct {
	Name        string
	MaxFailures int
	Window      time.Duration
	Lockout     time.Duration
}

// Counter is the count of one subject's failures under one limit.
type Counter struct {
	limit Limit
	key   string
}

// NewCounter returns the counter of subject: a user id or an e-mail address. The subject is
// hashed, because it can be anything that someone typed into a sign-in form.
func (l Limit) NewCounter(subject string) Counter {
	digest := sha256.Sum256([]byte(subject))
	return Counter{limit: l, key: l.Name + ":" + hex.EncodeToString(digest[:])}
}

// NewAddressCounter returns the counter of a client's IP address. An IPv6 client chooses freely among the addresses
// of its /64 network, so those count as one.
func (l Limit) NewAddressCounter(clientAddress string) Counter {
	if address, err := netip.ParseAddr(clientAddress); err == nil && address.Unmap().Is6() {
		return l.NewCounter(netip.PrefixFrom(address, 64).Masked().String())
	}
	return l.NewCounter(clientAddress)
}

// Limiter reads and writes counters.
type Limiter struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewLimiter returns a limiter that keeps its counters in db.
func NewLimiter(db *gorm.DB, timeSource clock.Clock) *Limiter {
	return &Limiter{db: db, clock: timeSource}
}

type counterRow struct {
	FailureCount int
	ExpiresAt    time.Time
}

// Guard runs check unless one of counters is locked out. A check fails by returning an *apperror.Error; any other
// error is the server's and is not counted. The failure that reaches a limit is answered with too_many_attempts.
//
// The attempt is counted before check runs and subtracted after a success, so concurrent attempts cannot exceed a limit.
func (l *Limiter) Guard(ctx context.Context, counters []Counter, check func() error) error {
	var lockedUntil time.Time
	for index, counter := range counters {
		row, err := l.incrementCounter(ctx, counter)
		if err != nil {
			return errors.Join(err, l.decrementCounters(ctx, counters[:index]))
		}
		if row.FailureCount >= counter.limit.MaxFailures && row.ExpiresAt.After(lockedUntil) {
			lockedUntil = row.ExpiresAt
		}
	}
	err := check()
	if _, isFailure := errors.AsType[*apperror.Error](err); !isFailure {
		return errors.Join(err, l.decrementCounters(ctx, counters))
	}
	if !lockedUntil.IsZero() {
		return l.newLockoutError(lockedUntil)
	}
	return err
}

// Consume counts one use of counter, or returns too_many_attempts. It limits requests that cannot fail.
func (l *Limiter) Consume(ctx context.Context, counter Counter) error {
	_, err := l.incrementCounter(ctx, counter)
	return err
}

// FindLockoutEnd returns the end of the counter's lockout, or nil when it is not locked out.
func FindLockoutEnd(db *gorm.DB, counter Counter, now time.Time) (*time.Time, error) {
	var ends []time.Time
	err := db.Table("attempt_counters").
		Where("key = ? AND failure_count >= ? AND expires_at > ?", counter.key, counter.limit.MaxFailures, now).
		Pluck("expires_at", &ends).Error
	if err != nil || len(ends) == 0 {
		return nil, err
	}
	return &ends[0], nil
}

// Reset forgets the counter's failures and ends its lockout.
func Reset(db *gorm.DB, counter Counter) error {
	return db.Exec("DELETE FROM attempt_counters WHERE key = ?", counter.key).Error
}

// DeleteExpired removes the counters whose window or lockout has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM attempt_counters WHERE expires_at <= ?", l.clock.Now()).Error
}

// incrementStatement returns no row while the counter is locked out, so a refused attempt does not extend the lockout.
const incrementStatement = `
	INSERT INTO attempt_counters AS counter (key, failure_count, expires_at) VALUES (@key, 1, @windowEnd)
	ON CONFLICT (key) DO UPDATE SET
		failure_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.failure_count + 1 END,
		expires_at = CASE
			WHEN counter.expires_at <= @now THEN excluded.expires_at
			WHEN counter.failure_count + 1 = @maxFailures THEN @lockoutEnd
			ELSE counter.expires_at END
	WHERE counter.expires_at <= @now OR counter.failure_count < @maxFailures
	RETURNING failure_count, expires_at`

func (l *Limiter) incrementCounter(ctx context.Context, counter Counter) (counterRow, error) {
	db, now := l.db.WithContext(ctx), l.clock.Now()
	var row counterRow
	result := db.Raw(incrementStatement, map[string]any{
		"key":         counter.key,
		"now":         now,
		"maxFailures": counter.limit.MaxFailures,
		"windowEnd":   now.Add(counter.limit.Window),
		"lockoutEnd":  now.Add(counter.limit.Lockout),
	}).Scan(&row)
	if result.Error != nil {
		return row, fmt.Errorf("count %s attempt: %w", counter.limit.Name, result.Error)
	}
	if result.RowsAffected == 1 {
		return row, nil
	}
	lockoutEnd, err := FindLockoutEnd(db, counter, now)
	if err != nil {
		return row, fmt.Errorf("read %s lockout: %w", counter.limit.Name, err)
	}
	if lockoutEnd == nil {
		// A concurrent attempt held the last count and has subtracted it since.
		return row, l.newLockoutError(now.Add(time.Second))
	}
	return row, l.newLockoutError(*lockoutEnd)
}

// decrementCounters also runs after the client has disconnected, which must not turn a valid attempt into a failure.
func (l *Limiter) decrementCounters(ctx context.Context, counters []Counter) error {
	for _, counter := range counters {
		err := l.db.WithContext(context.WithoutCancel(ctx)).
			Exec("UPDATE attempt_counters SET failure_count = failure_count - 1 WHERE key = ? AND failure_count > 0", counter.key).Error
		if err != nil {
			return fmt.Errorf("decrement %s counter: %w", counter.limit.Name, err)
		}
	}
	return nil
}

func (l *Limiter) newLockoutError(lockoutEnd time.Time) error {
	return apperror.New(api.ErrorCodeTooManyAttempts, "too many failed attempts").WithRetryAfter(lockoutEnd.Sub(l.clock.Now()))
}
