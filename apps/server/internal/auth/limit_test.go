package auth_test

import (
	"bytes"
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/auth"
	"awning/internal/server"
	"awning/test/apitest"
)

func TestFifthAttemptCanStillSucceed(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)

	for range 4 {
		verifyCode(server, wrongCode).RequireError(http.StatusUnauthorized, "invalid_code")
	}

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestAttemptLimitHoldsUnderConcurrentRequests(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)

	comparedCount := 0
	for _, response := range apitest.SendConcurrently(20, func(int) apitest.Response { return verifyCode(server, wrongCode) }) {
		comparedCount += bytes.Count(response.Body, []byte(`"invalid_code"`))
	}

	require.Equal(t, 5, comparedCount)
	verifyCode(server, code).RequireError(http.StatusUnauthorized, "too_many_attempts")
}

func TestAddressGetsFiveCodesAnHourUnderConcurrentRequests(t *testing.T) {
	server := apitest.NewServer(t)

	responses := apitest.SendConcurrently(12, func(int) apitest.Response { return requestCode(server, email) })

	require.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 7}, apitest.CountStatuses(responses))
}

func TestAddressGetsFifteenCodesADay(t *testing.T) {
	server := apitest.NewServer(t)

	for range 15 {
		receiveCode(server)
		server.Clock.Advance(time.Hour)
	}
	server.RunJob("delete-old-sign-in-codes")

	requestCode(server, email).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestUnsentCodesDoNotCountTowardTheLimit(t *testing.T) {
	server := apitest.NewServer(t)
	server.Mailer.SetSendError(errors.New("connection refused"))
	for range 5 {
		requestCode(server, email).RequireStatus(http.StatusServiceUnavailable)
	}

	server.Mailer.SetSendError(nil)

	requestCode(server, email).RequireStatus(http.StatusNoContent)
}

func storeCodesForLoopback(t *testing.T, server *apitest.Server, codeCount int) {
	codes := make([]auth.SignInCode, codeCount)
	for index := range codes {
		codes[index] = auth.SignInCode{Email: "other@example.com", ClientIP: "127.0.0.1", CodeHash: []byte{0}, CreatedAt: server.Clock.Now()}
	}
	require.NoError(t, server.Platform.DB.Create(&codes).Error)
}

func TestIPAddressGets300CodesAnHourUnderConcurrentRequests(t *testing.T) {
	server := apitest.NewServer(t)
	storeCodesForLoopback(t, server, 298)

	responses := apitest.SendConcurrently(8, func(index int) apitest.Response {
		return requestCode(server, fmt.Sprintf("staff%d@example.com", index))
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusTooManyRequests: 6}, apitest.CountStatuses(responses))
}

var forwardedCodeRequest = apitest.Request{
	Method: http.MethodPost, Path: "/auth/code", Body: apitest.Object{"email": email}, Header: http.Header{"X-Forwarded-For": {"203.0.113.7"}},
}

func TestForwardedAddressIsIgnoredFromAnUntrustedPeer(t *testing.T) {
	server := apitest.NewServer(t)
	storeCodesForLoopback(t, server, 300)

	server.NewClient().Send(forwardedCodeRequest).RequireStatus(http.StatusTooManyRequests)
}

func TestForwardedAddressIsUsedFromATrustedProxy(t *testing.T) {
	server := apitest.NewServer(t, func(dependencies *server.Dependencies) {
		dependencies.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})
	storeCodesForLoopback(t, server, 300)

	server.NewClient().Send(forwardedCodeRequest).RequireStatus(http.StatusNoContent)
}

func TestCleanupDeletesCodesAfterADay(t *testing.T) {
	server := apitest.NewServer(t)
	receiveCode(server)
	server.Clock.Advance(24 * time.Hour)

	server.RunJob("delete-old-sign-in-codes")

	require.Zero(t, server.CountRows("sign_in_codes"))
}
