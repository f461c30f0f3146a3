// Package password hashes and verifies passwords with bcrypt, on a bounded share of the processor.
package password

import (
	"context"
	"fmt"
	"runtime"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"shiftmark/server/internal/apperror"
)

const (
	minLength = 8
	// maxBytes is bcrypt's limit. It refuses to hash more, and ignores the excess when it compares.
	maxBytes = 72
)

// Pool limits concurrent hashing to one hasher fewer than there are cores, so that a burst of sign-ins leaves a core to scans.
type Pool struct {
	semaphore *semaphore.Weighted
	hasher    Hasher
}

// Hasher runs bcrypt. Do not call it inside a transaction: it would hold a connection for the duration of the hash.
type Hasher struct {
	cost int
}

// NewPool returns a pool that hashes at the given bcrypt cost.
func NewPool(cost int) *Pool {
	size := max(1, runtime.GOMAXPROCS(0)-1)
	return &Pool{semaphore: semaphore.NewWeighted(int64(size)), hasher: Hasher{cost: cost}}
}

// Run waits for a free hasher and passes it to work. Callers put their queries inside work too, so that a burst
// waits here and not in the connection pool, which scans share.
func (p *Pool) Run(ctx context.Context, work func(Hasher) error) error {
	if err := p.semaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer p.semaphore.Release(1)
	return work(p.hasher)
}

// Validate returns an invalid_request error for field unless plaintext can be a new password.
func Validate(field, plaintext string) error {
	if utf8.RuneCountInString(plaintext) < minLength || len(plaintext) > maxBytes {
		return apperror.NewInvalid(field, fmt.Sprintf("must have at least %d characters and at most %d bytes", minLength, maxBytes))
	}
	return nil
}

// Hash returns the hash of a plaintext that Validate has accepted.
func (h Hasher) Hash(plaintext string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(plaintext), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// Verify reports whether plaintext matches hash. An empty hash, which stands for an unknown account, takes as long
// to refuse as a wrong password.
func (h Hasher) Verify(hash, plaintext string) bool {
	if len(plaintext) > maxBytes {
		return false
	}
	if hash == "" {
		_, _ = h.Hash(plaintext)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(plaintext)) == nil
}
