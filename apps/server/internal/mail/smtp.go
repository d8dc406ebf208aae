package mail

import (
	"context"
	"crypto/rand"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

// SMTPMailer delivers through one SMTP server.
type SMTPMailer struct {
	host string
	from string
	// domain replaces the host name in EHLO and Message-ID. That of a container is not qualified, which filters refuse.
	domain  string
	options []gomail.Option
	dial    gomail.DialContextFunc
}

// NewSMTPMailer accepts smtp:// (STARTTLS), smtps:// (implicit TLS) and smtp://…?tls=none (a local relay).
func NewSMTPMailer(smtpURL, from string) (*SMTPMailer, error) {
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must have the form smtp://[user:password@]host[:port] or smtps://…")
	}
	sender, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM: %w", err)
	}
	domain := sender.Address[strings.LastIndex(sender.Address, "@")+1:]

	mailer := &SMTPMailer{host: address.Hostname(), from: from, domain: domain, dial: (&net.Dialer{}).DialContext}
	port, authType := gomail.DefaultPortTLS, gomail.SMTPAuthAutoDiscover
	switch {
	case address.Scheme == "smtps":
		// go-mail takes a custom dialer's connection for unencrypted, so its discovery would refuse PLAIN.
		port, authType = gomail.DefaultPortSSL, gomail.SMTPAuthPlain
		mailer.dial = (&tls.Dialer{}).DialContext
		mailer.options = append(mailer.options, gomail.WithSSL())
	case address.Query().Get("tls") == "none":
		port, authType = gomail.DefaultPort, gomail.SMTPAuthPlainNoEnc
		mailer.options = append(mailer.options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if explicitPort, err := strconv.Atoi(address.Port()); err == nil {
		port = explicitPort
	}
	mailer.options = append(mailer.options, gomail.WithPort(port), gomail.WithTimeout(sendTimeout), gomail.WithHELO(domain))
	if password, ok := address.User.Password(); ok {
		mailer.options = append(mailer.options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	if _, err := gomail.NewClient(mailer.host, mailer.options...); err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return mailer, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := errors.Join(email.From(m.from), email.To(message.To)); err != nil {
		return err
	}
	email.SetMessageIDWithValue(rand.Text() + "@" + m.domain)
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	// go-mail leaves the connection open after a STARTTLS or authentication failure, so close it with ctx.
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	dial := gomail.WithDialContextFunc(func(dialCtx context.Context, network, address string) (net.Conn, error) {
		connection, err := m.dial(dialCtx, network, address)
		if err == nil {
			context.AfterFunc(ctx, func() { _ = connection.Close() })
		}
		return connection, err
	})
	client, err := gomail.NewClient(m.host, append([]gomail.Option{dial}, m.options...)...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, email)
}
