package password_test

import (
	"context"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"shiftmark/server/internal/password"
)

func TestPoolLeavesOneCoreFreeOfHashing(t *testing.T) {
	pool := password.NewPool(bcrypt.MinCost)
	lentCount := 0
	var borrowUntilTimeout func() error
	borrowUntilTimeout = func() error {
		ctx, cancel := context.WithTimeout(t.Context(), 500*time.Millisecond)
		defer cancel()
		return pool.Run(ctx, func(password.Hasher) error {
			lentCount++
			return borrowUntilTimeout()
		})
	}

	require.ErrorIs(t, borrowUntilTimeout(), context.DeadlineExceeded)

	assert.Equal(t, max(1, runtime.GOMAXPROCS(0)-1), lentCount)
}

func TestValidateCountsCharactersForTheMinimumAndBytesForTheMaximum(t *testing.T) {
	for characterCount, isExpectedValid := range map[int]bool{7: false, 8: true, 36: true, 37: false} {
		assert.Equal(t, isExpectedValid, password.Validate("password", strings.Repeat("ş", characterCount)) == nil, characterCount)
	}
}
