package server_test

import (
	"errors"
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/server"
	"awning/test/apitest"
)

// createOrgWithLog returns a function that reads everything that the server has logged.
func createOrgWithLog(t *testing.T, options ...apitest.Option) (org *apitest.Org, readLog func() string) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = logFile.Close() })
	org = apitest.NewServer(t, append(options, func(dependencies *server.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})...).CreateOrg()
	return org, func() string {
		content, err := os.ReadFile(logFile.Name())
		require.NoError(t, err)
		return string(content)
	}
}

func TestFailureIsLoggedWithItsCauseUnderTheResponsesRequestID(t *testing.T) {
	org, readLog := createOrgWithLog(t)
	org.Server.Mailer.SetSendError(errors.New("connection refused"))

	requestID := org.Member.Post("/auth/code", apitest.Object{"email": "shop@example.com"}).Header.Get("X-Request-Id")

	require.Regexp(t, `"level":"ERROR".*"requestId":"`+requestID+`","operation":"requestSignInCode","status":503.*connection refused`, readLog())
}

func TestLogHoldsNoTokenCodeQueryOrMessageText(t *testing.T) {
	org, readLog := createOrgWithLog(t)
	topic := org.CreateSharedTopic()

	org.Member.OpenSocket()
	org.Member.Post("/auth/verify", apitest.Object{"email": org.Member.Email, "code": "secret code"})
	org.Member.Get("/search?q=secret")
	org.Member.Get("/members?limit=secret")
	org.Member.SendText(topic.ID, "secret text")
	org.Member.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("secret\x00"))

	require.Contains(t, readLog(), "sendMessage")
	require.NotContains(t, readLog(), "secret")
	require.NotContains(t, readLog(), org.Member.Token)
}
