// Package account implements what people do with their own account: register, sign in, change or reset the
// password, and ask for deletion.
package account

import (
	"context"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/mail"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/password"
)

const lockoutDuration = 15 * time.Minute

// The limits on an e-mail address apply whether or not an account has it, so a lockout reveals nothing.
var (
	// addressLimit allows four typing errors to each of 500 people who share one Wi-Fi address.
	addressLimit   = attempt.Limit{Name: "address", MaxFailures: 2000, Window: lockoutDuration, Lockout: lockoutDuration}
	passwordLimit  = attempt.Limit{Name: "password", MaxFailures: 10, Window: lockoutDuration, Lockout: lockoutDuration}
	resetCodeLimit = attempt.Limit{Name: "reset_code", MaxFailures: 5, Window: lockoutDuration, Lockout: lockoutDuration}

	// The last mailed code stays valid for the whole lockout, so a stranger's requests cannot prevent a reset.
	resetMailLimit = attempt.Limit{
		Name: "reset_mail", MaxFailures: 3, Window: time.Hour, Lockout: onetimecode.PurposeMailedReset.GetLifetime(),
	}
	resetRequestLimit = attempt.Limit{Name: "reset_request", MaxFailures: 1000, Window: time.Hour, Lockout: lockoutDuration}
)

// Service implements the account operations.
type Service struct {
	DB      *gorm.DB
	Auth    *auth.Service
	Codes   *onetimecode.Store
	Limiter *attempt.Limiter
	Hashers *password.Pool
	Outbox  *mail.Outbox
}

// runAttempt runs check with a hasher, under the limits of counters. Waiting for the hasher comes first, so that
// the requests of a burst that are still waiting do not count against their shared address.
func (s *Service) runAttempt(ctx context.Context, counters []attempt.Counter, check func(password.Hasher) error) error {
	return s.Hashers.Run(ctx, func(hasher password.Hasher) error {
		return s.Limiter.Guard(ctx, counters, func() error { return check(hasher) })
	})
}
