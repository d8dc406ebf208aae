package fake

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"awning/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`^\d{6}`)

// InMemoryMailer records e-mail instead of sending it.
type InMemoryMailer struct {
	mutex    sync.Mutex
	messages []mail.Message
	sendErr  error
}

// Send implements mail.Mailer.
func (m *InMemoryMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendErr == nil {
		m.messages = append(m.messages, message)
	}
	return m.sendErr
}

// SetSendError makes Send fail with err until it is called with nil.
func (m *InMemoryMailer) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendErr = err
}

// ListMessages returns what was sent to email, oldest first.
func (m *InMemoryMailer) ListMessages(email string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message mail.Message) bool { return message.To != email })
}

// GetLastCode returns the last sign-in code sent to email, or an empty string.
func (m *InMemoryMailer) GetLastCode(email string) string {
	for _, message := range slices.Backward(m.ListMessages(email)) {
		if code := signInCodePattern.FindString(message.Subject); code != "" {
			return code
		}
	}
	return ""
}
