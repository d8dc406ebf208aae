package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"awning/internal/api"
	"awning/internal/auth"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

const (
	email = "shop@example.com"
	// wrongCode has seven digits, so it never equals a generated code.
	wrongCode = "0000000"
)

func requestCode(server *apitest.Server, address string) apitest.Response {
	return server.NewClient().Post("/auth/code", apitest.Object{"email": address})
}

func receiveCode(server *apitest.Server) string {
	requestCode(server, email).RequireStatus(http.StatusNoContent)
	return server.Mailer.GetLastCode(email)
}

func verifyCode(server *apitest.Server, code string) apitest.Response {
	return server.NewClient().Post("/auth/verify", apitest.Object{"email": email, "code": code})
}

func getUser(server *apitest.Server, verification apitest.Response) api.User {
	client := server.NewClient()
	client.Token = apitest.Decode[api.SessionToken](verification).Token
	return client.GetMe().User
}

func TestMailedCodeSignsInANewUser(t *testing.T) {
	server := apitest.NewServer(t)

	code := receiveCode(server)

	require.Regexp(t, `^\d{6}$`, code)
	require.Equal(t, email, getUser(server, verifyCode(server, code)).Email)
}

func TestTypedAddressAndPastedCodeReachTheSameAccount(t *testing.T) {
	server := apitest.NewServer(t)
	expectedUser := server.SignIn(email).GetMe().User

	requestCode(server, " Shop@Example.com").RequireStatus(http.StatusNoContent)
	code := server.Mailer.GetLastCode(email)

	require.Equal(t, expectedUser, getUser(server, verifyCode(server, code[:3]+" "+code[3:])))
}

func TestFullWidthDigitsAreAccepted(t *testing.T) {
	server := apitest.NewServer(t)

	verifyCode(server, width.Widen.String(receiveCode(server))).RequireStatus(http.StatusOK)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	server := apitest.NewServer(t)

	for _, address := range []string{"", "shop", "Shop <shop@example.com>", "a@example.com, b@example.com", "shop@example.com\r\nBcc: b@example.com"} {
		require.Contains(t, *requestCode(server, address).RequireError(http.StatusBadRequest, "invalid_input").Fields, "email")
	}
}

func TestCodeIsStoredAsAHash(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)

	var stored auth.SignInCode
	require.NoError(t, server.Platform.DB.Take(&stored).Error)

	require.NotContains(t, string(stored.CodeHash), code)
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)

	responses := apitest.SendConcurrently(5, func(int) apitest.Response { return verifyCode(server, code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 4}, apitest.CountStatuses(responses))
}

func TestCodeWorksUntilJustBeforeTenMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)

	server.Clock.Advance(10*time.Minute - time.Second)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAtTenMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, "code_expired")
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	server := apitest.NewServer(t)
	previousCode := receiveCode(server)

	receiveCode(server)

	verifyCode(server, previousCode).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestAnswersAreTheSameWithAndWithoutAnAccount(t *testing.T) {
	server := apitest.NewServer(t)
	listAnswers := func() (answers []any) {
		for _, response := range []apitest.Response{requestCode(server, email), verifyCode(server, wrongCode)} {
			answers = append(answers, response.Status, string(response.Body))
		}
		return answers
	}
	answersWithoutAccount := listAnswers()

	server.SignIn(email)

	require.Equal(t, answersWithoutAccount, listAnswers())
}

func TestMailFailureKeepsThePreviousCodeValid(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)
	server.Mailer.SetSendError(errors.New("connection refused"))

	requestCode(server, email).RequireError(http.StatusServiceUnavailable, "mail_unavailable")

	verifyCode(server, code).RequireStatus(http.StatusOK)
}
