package main

import (
	"context"
	"fmt"

	"awning/internal/mail"
	"awning/test/fake"
)

// printingMailer records each e-mail and prints its subject, which holds the sign-in code.
type printingMailer struct {
	*fake.InMemoryMailer
}

func (m printingMailer) Send(ctx context.Context, message mail.Message) error {
	fmt.Printf("E-mail to %s: %s\n", message.To, message.Subject)
	return m.InMemoryMailer.Send(ctx, message)
}
