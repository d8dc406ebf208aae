package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"awning/internal/auth"
	"awning/test/apitest"
)

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestUnusedSessionExpires(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(email)

	server.Clock.Advance(auth.SessionLifetime)

	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSessionInUseOutlivesItsFirstToken(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(email)

	for range 3 {
		server.Clock.Advance(auth.SessionLifetime - time.Hour)
		client.Token = *client.GetMe().RenewedToken
	}

	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenUnderADayOldIsNotRenewed(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(email)

	server.Clock.Advance(23 * time.Hour)

	require.Nil(t, client.GetMe().RenewedToken)
}

func TestRenewalIsOfferedAgainAfterALostResponse(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(email)
	server.Clock.Advance(24 * time.Hour)

	client.GetMe()

	require.NotNil(t, client.GetMe().RenewedToken)
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	client := apitest.NewServer(t).SignIn(email)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{jwt.SigningMethodHS256: []byte("another-secret"), jwt.SigningMethodNone: jwt.UnsafeAllowNoneSignatureType} {
		client.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignIn(email)
	server.Clock.Advance(auth.SessionLifetime)
	current := server.SignIn(email)

	server.RunJob("delete-expired-sessions")

	require.Equal(t, 1, server.CountRows("login_sessions"))
	current.Get("/me").RequireStatus(http.StatusOK)
}
