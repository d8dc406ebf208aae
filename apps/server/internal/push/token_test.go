package push_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
)

func setUpRegisteredPhone(t *testing.T) gatewayFixture {
	f := setUpGateway(t, acceptRequest)
	f.Member.RegisterPushToken("phone", api.PushPlatformAndroid)
	return f
}

func TestNewTokenReplacesTheSessionsPreviousOne(t *testing.T) {
	f := setUpRegisteredPhone(t)

	f.Member.RegisterPushToken("rotated", api.PushPlatformAndroid)

	require.Equal(t, []string{"rotated"}, f.listNotifiedTokens(t))
}

func TestUnregisteredPhoneGetsNothing(t *testing.T) {
	f := setUpRegisteredPhone(t)

	f.Member.Delete("/push-token").RequireStatus(http.StatusNoContent)

	require.Empty(t, f.listNotifiedTokens(t))
}

func TestTokenEndsWithItsLoginSession(t *testing.T) {
	f := setUpRegisteredPhone(t)

	f.Member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.listNotifiedTokens(t))
}

func TestPhoneThatChangedUserOfflineGetsNothingForThePreviousUser(t *testing.T) {
	f := setUpRegisteredPhone(t)

	f.AddMember(api.RoleMember, "Next User").RegisterPushToken("phone", api.PushPlatformAndroid)

	require.Empty(t, f.listNotifiedTokens(t))
}
