// Package fake holds the in-memory implementations that tests and the dev entry hand to the server.
package fake

import (
	"sync"
	"time"
)

// Clock moves only when told to.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a clock stopped at now.
func NewClock(now time.Time) *Clock { return &Clock{now: now} }

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.Set(c.Now().Add(duration)) }
