package mail_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/mail"
)

const credentials = "awning:p%40ss%20word@"

func sendTestMail(ctx context.Context, t *testing.T, smtpURL string) error {
	mailer, err := mail.NewSMTPMailer(smtpURL, "Awning <no-reply@awning.example>")
	require.NoError(t, err)
	return mailer.Send(ctx, mail.Message{To: "shop@example.com", Subject: "Your code", Body: "It is 481902"})
}

func TestMailCarriesItsAddressesSubjectAndBody(t *testing.T) {
	address, received := startSMTPServer(t, tlsNone)

	require.NoError(t, sendTestMail(t.Context(), t, "smtp://"+address+"?tls=none"))

	actual := <-received
	require.Equal(t, "no-reply@awning.example", actual.from)
	require.Equal(t, "shop@example.com", actual.to)
	require.Contains(t, actual.content, "Subject: Your code")
	require.Contains(t, actual.content, "It is 481902")
}

func TestGreetingAndMessageIDNameTheSendersDomain(t *testing.T) {
	address, received := startSMTPServer(t, tlsNone)

	require.NoError(t, sendTestMail(t.Context(), t, "smtp://"+address+"?tls=none"))

	actual := <-received
	require.Equal(t, "awning.example", actual.clientHost)
	require.Regexp(t, `Message-ID: <\w+@awning\.example>`, actual.content)
}

func TestEachURLFormAuthenticatesOverItsTransport(t *testing.T) {
	for name, testCase := range map[string]struct {
		mode          tlsMode
		scheme, query string
	}{
		"STARTTLS": {tlsOnRequest, "smtp://", ""},
		"smtps":    {tlsImplicit, "smtps://", ""},
		"tls=none": {tlsNone, "smtp://", "?tls=none"},
	} {
		t.Run(name, func(t *testing.T) {
			address, received := startSMTPServer(t, testCase.mode)

			require.NoError(t, sendTestMail(t.Context(), t, testCase.scheme+credentials+address+testCase.query))

			actual := <-received
			require.Equal(t, "awning", actual.username)
			require.Equal(t, testCase.mode != tlsNone, actual.isEncrypted)
		})
	}
}

func TestServerWithoutSTARTTLSReceivesNothing(t *testing.T) {
	address, received := startSMTPServer(t, tlsNone)

	require.ErrorContains(t, sendTestMail(t.Context(), t, "smtp://"+credentials+address), "STARTTLS")
	require.Empty(t, received)
}

func TestCertificateForAnotherHostIsRefused(t *testing.T) {
	for scheme, mode := range map[string]tlsMode{"smtp": tlsOnRequest, "smtps": tlsImplicit} {
		t.Run(scheme, func(t *testing.T) {
			address, _ := startSMTPServer(t, mode)

			require.ErrorContains(t, sendTestMail(t.Context(), t, scheme+"://"+strings.Replace(address, "127.0.0.1", "localhost", 1)), "certificate")
		})
	}
}

func TestWrongPasswordFailsWithoutQuotingIt(t *testing.T) {
	address, _ := startSMTPServer(t, tlsOnRequest)

	err := sendTestMail(t.Context(), t, "smtp://awning:wrong-password@"+address)

	require.Error(t, err)
	require.NotContains(t, err.Error(), "wrong-password")
}

func TestUnreachableServerFails(t *testing.T) {
	listener := listenOnLoopback(t)
	require.NoError(t, listener.Close())

	require.Error(t, sendTestMail(t.Context(), t, "smtp://"+listener.Addr().String()))
}

func TestSilentServerFailsAtTheDeadline(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	require.Error(t, sendTestMail(ctx, t, "smtp://"+listenOnLoopback(t).Addr().String()))
}

func TestInvalidSettingIsRefusedByName(t *testing.T) {
	for _, testCase := range []struct{ smtpURL, from, expectedName string }{
		{"mail.example:587", "a@example.com", "SMTP_URL"},
		{"https://mail.example", "a@example.com", "SMTP_URL"},
		{"smtp://", "a@example.com", "SMTP_URL"},
		{"smtp://mail.example:99999", "a@example.com", "SMTP_URL"},
		{"smtp://mail.example", "Awning", "MAIL_FROM"},
	} {
		_, err := mail.NewSMTPMailer(testCase.smtpURL, testCase.from)

		require.ErrorContains(t, err, testCase.expectedName, testCase.smtpURL)
	}
}
