package testkit

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// WaitTimeout bounds the wait for something that must happen. Only a failing test reaches it.
const WaitTimeout = 30 * time.Second

// WaitUntil polls isDone until it returns true, and stops the test after WaitTimeout.
func WaitUntil(t testing.TB, isDone func() bool) {
	t.Helper()
	require.Eventually(t, isDone, WaitTimeout, 10*time.Millisecond)
}
