package chat

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"awning/internal/apperror"
)

// sendBurst is large so that an outbox can flush at once.
const sendBurst = 1000

// sendLimiter is a token bucket for each member who has sent through this instance.
type sendLimiter struct {
	messagesPerSecond uint
	mutex             sync.Mutex
	buckets           map[uuid.UUID]*rate.Limiter
}

func newSendLimiter(messagesPerSecond uint) *sendLimiter {
	return &sendLimiter{messagesPerSecond: messagesPerSecond, buckets: map[uuid.UUID]*rate.Limiter{}}
}

func (l *sendLimiter) checkLimit(memberID uuid.UUID, now time.Time) error {
	if l.messagesPerSecond == 0 {
		return nil
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.buckets[memberID] == nil {
		l.buckets[memberID] = rate.NewLimiter(rate.Limit(l.messagesPerSecond), sendBurst)
	}
	if !l.buckets[memberID].AllowN(now, 1) {
		return apperror.RateLimited("a member can send %d messages at once, then %d a second", sendBurst, l.messagesPerSecond)
	}
	return nil
}
