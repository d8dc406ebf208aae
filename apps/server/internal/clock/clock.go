// Package clock lets tests control the current time.
package clock

import "time"

// Clock returns the current time.
type Clock interface {
	Now() time.Time
}

// System is the clock of the operating system.
type System struct{}

// Now returns the time in UTC at PostgreSQL's precision, so that a stored value reads back equal.
func (System) Now() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }
