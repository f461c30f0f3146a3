// Package clocktest provides a clock that tests control.
package clocktest

import (
	"sync"
	"time"

	"shiftmark/server/internal/clock"
)

// Clock follows the system clock until Set or Advance stops it at a time. The zero value is ready to use.
type Clock struct {
	mutex     sync.Mutex
	fixedTime time.Time
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.readTime()
}

// Set stops the clock at now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.fixedTime = now.UTC().Truncate(time.Microsecond)
}

// Advance stops the clock at its current time plus duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.fixedTime = c.readTime().Add(duration)
}

// Reset returns the clock to system time.
func (c *Clock) Reset() {
	c.Set(time.Time{})
}

func (c *Clock) readTime() time.Time {
	if c.fixedTime.IsZero() {
		return clock.System{}.Now()
	}
	return c.fixedTime
}
