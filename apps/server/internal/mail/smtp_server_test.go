//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
)

// trustedTLSConfig holds httptest's certificate for 127.0.0.1, the only root of this test binary.
var trustedTLSConfig *tls.Config

func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	trustedTLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	goleak.VerifyTestMain(m)
}

type tlsMode int

const (
	tlsNone tlsMode = iota
	tlsOnRequest
	tlsImplicit
)

type receivedMail struct {
	clientHost, from, to, username, content string
	isEncrypted                             bool
}

// startSMTPServer accepts the password "p@ss word", and returns its address and the mail that it receives.
func startSMTPServer(t *testing.T, mode tlsMode) (address string, received chan receivedMail) {
	received = make(chan receivedMail, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{connection: connection, received: received}, nil
	}))
	server.AllowInsecureAuth = true
	listener := listenOnLoopback(t)
	switch mode {
	case tlsOnRequest:
		server.TLSConfig = trustedTLSConfig
	case tlsImplicit:
		listener = tls.NewListener(listener, trustedTLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	return listener.Addr().String(), received
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

type smtpSession struct {
	connection *smtp.Conn
	received   chan receivedMail
	mail       receivedMail
}

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != "p@ss word" {
			return smtp.ErrAuthFailed
		}
		s.mail.username = username
		return nil
	}), nil
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	s.mail.clientHost, s.mail.from = s.connection.Hostname(), from
	return nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.mail.to = to
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.mail.content = string(content)
	_, s.mail.isEncrypted = s.connection.TLSConnectionState()
	s.received <- s.mail
	return err
}

func (*smtpSession) Reset()        {}
func (*smtpSession) Logout() error { return nil }
