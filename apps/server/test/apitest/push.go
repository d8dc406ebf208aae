package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/push"
	"awning/test/fake"
)

// RegisterPushToken registers the device of the client's login session.
func (c *Client) RegisterPushToken(token string, platform api.PushPlatform) {
	c.server.t.Helper()
	c.Put("/push-token", api.PushTokenInput{Token: token, Platform: platform}).RequireStatus(http.StatusNoContent)
}

// ListPushes runs delivery and returns everything that the client's member has been sent, oldest first.
// It first gives an Android device to each signed-in member without one, so a test needs no registration.
func (c *Client) ListPushes() []fake.Push {
	c.server.t.Helper()
	require.NoError(c.server.t, c.server.Platform.DB.Exec(`
		INSERT INTO push_tokens (token, org_id, member_id, session_id, platform)
		SELECT gen_random_uuid(), members.org_id, members.id, login_sessions.id, 'android'
		FROM members JOIN login_sessions USING (user_id)
		WHERE members.id NOT IN (SELECT member_id FROM push_tokens)`).Error)
	c.server.RunJob(push.DeliveryJobName)
	return c.server.PushSender.ListPushes(c.MemberID)
}
