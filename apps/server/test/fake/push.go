package fake

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"awning/internal/push"
)

// Push is one notification that a member was sent.
type Push struct {
	Title string
	Body  string
	Data  map[string]string
	// BadgeCount is nil for a member without an iOS device.
	BadgeCount *int
}

// FakePushSender records notifications instead of sending them.
type FakePushSender struct {
	mutex          sync.Mutex
	pushesByMember map[uuid.UUID][]Push
	errsByMember   map[uuid.UUID]error
}

// NewFakePushSender returns a sender that accepts everything.
func NewFakePushSender() *FakePushSender {
	return &FakePushSender{pushesByMember: map[uuid.UUID][]Push{}, errsByMember: map[uuid.UUID]error{}}
}

// Register implements push.Sender.
func (*FakePushSender) Register(context.Context, uuid.UUID, string, string) error { return nil }

// Send implements push.Sender.
func (s *FakePushSender) Send(_ context.Context, memberID uuid.UUID, title, body string, data map[string]string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.errsByMember[memberID]; err != nil {
		return err
	}
	badgeCount, appData := push.SplitBadge(data)
	s.pushesByMember[memberID] = append(s.pushesByMember[memberID], Push{Title: title, Body: body, Data: appData, BadgeCount: badgeCount})
	return nil
}

// SetSendError makes Send to memberID fail with err until it is called with nil.
func (s *FakePushSender) SetSendError(memberID uuid.UUID, err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.errsByMember[memberID] = err
}

// ListPushes returns what memberID was sent, oldest first.
func (s *FakePushSender) ListPushes(memberID uuid.UUID) []Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.pushesByMember[memberID])
}
