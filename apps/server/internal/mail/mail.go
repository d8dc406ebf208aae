// Package mail sends plain-text e-mail.
package mail

import "context"

// Message is one e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer delivers e-mail.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}
