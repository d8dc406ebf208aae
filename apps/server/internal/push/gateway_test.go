package push_test

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/push"
	"awning/internal/server"
	"awning/test/apitest"
)

// gatewayFixture is a topic on a server that posts to a local gateway.
type gatewayFixture struct {
	*apitest.Org
	topic api.Topic
	// requests receives each body before the gateway answers it.
	requests chan []byte
}

func setUpGateway(t *testing.T, respond http.HandlerFunc) gatewayFixture {
	requests := make(chan []byte, 10)
	gateway := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- body
		respond(writer, request)
	}))
	t.Cleanup(gateway.Close)
	org, topic := setUpTopic(t, func(dependencies *server.Dependencies) {
		dependencies.PushSender = push.GatewaySender{DB: dependencies.DB, URL: gateway.URL, IOSBundleID: "example.awning"}
	})
	return gatewayFixture{Org: org, topic: topic, requests: requests}
}

func acceptRequest(writer http.ResponseWriter, _ *http.Request) {
	_, _ = io.WriteString(writer, `{"counts":1,"logs":[],"success":"ok"}`)
}

func failFirstNotification(reason string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = fmt.Fprintf(writer, `{"counts":1,"logs":[{"notif_id":"0","type":"failed-push","error":%q}],"success":"ok"}`, reason)
	}
}

func (f gatewayFixture) deliverMessage() {
	f.Manager.SendText(f.topic.ID, "Hello")
	f.Server.RunJob(push.DeliveryJobName)
}

// listNotifiedTokens delivers a message and returns the tokens that the gateway was asked to notify.
func (f gatewayFixture) listNotifiedTokens(t *testing.T) (tokens []string) {
	f.deliverMessage()
	for len(f.requests) > 0 {
		var request struct{ Notifications []struct{ Tokens []string } }
		require.NoError(t, json.Unmarshal(<-f.requests, &request))
		for _, notification := range request.Notifications {
			tokens = append(tokens, notification.Tokens...)
		}
	}
	return tokens
}

func TestGatewayReceivesEachDeviceInTheGorushFormat(t *testing.T) {
	f := setUpGateway(t, acceptRequest)
	f.Member.RegisterPushToken("android-token", api.PushPlatformAndroid)
	f.Server.SignIn(f.Member.Email).RegisterPushToken("ios-token", api.PushPlatformIos)

	f.deliverMessage()

	common := fmt.Sprintf(`"title": "Window displays · Stores", "message": "Max Manager: Hello", "priority": "high", "sound": "default",
		"data": {"screen": "Chat", "topicId": %q, "sequence": "1"}`, f.topic.ID)
	require.JSONEq(t, fmt.Sprintf(`{"notifications": [
		{"notif_id": "0", "tokens": ["android-token"], "platform": 2, %[1]s,
			"android": {"priority": "high", "notification": {"channel_id": "default", "tag": "screen=Chat&sequence=1&topicId=%[2]s"}}},
		{"notif_id": "1", "tokens": ["ios-token"], "platform": 1, %[1]s, "topic": "example.awning", "push_type": "alert", "thread-id": %[2]q, "badge": 1}
	]}`, common, f.topic.ID), string(<-f.requests))
}

func TestAndroidNotificationNamesTheRegisteredChannel(t *testing.T) {
	f := setUpGateway(t, acceptRequest)
	for _, channelID := range []string{"default-1", "default-2"} {
		f.Member.Put("/push-token", api.PushTokenInput{Token: "phone", Platform: api.PushPlatformAndroid, ChannelID: &channelID})
	}

	f.deliverMessage()

	require.Contains(t, string(<-f.requests), `"channel_id":"default-2"`)
}

func TestGatewayAnswerDecidesRetryAndTokenDeletion(t *testing.T) {
	for name, testCase := range map[string]struct {
		respond                                 http.HandlerFunc
		expectedQueuedCount, expectedTokenCount int
	}{
		"accepted":          {acceptRequest, 0, 1},
		"refused request":   {http.NotFound, 1, 1},
		"temporary failure": {failFirstNotification("max capacity reached"), 1, 1},
		"invalid token":     {failFirstNotification("Unregistered"), 0, 0},
	} {
		t.Run(name, func(t *testing.T) {
			f := setUpGateway(t, testCase.respond)
			f.Member.RegisterPushToken("phone", api.PushPlatformIos)

			f.deliverMessage()

			require.Equal(t, testCase.expectedQueuedCount, f.Server.CountRows("push_deliveries"))
			require.Equal(t, testCase.expectedTokenCount, f.Server.CountRows("push_tokens"))
		})
	}
}

func TestHangingGatewayAffectsNeitherSendingNorBadges(t *testing.T) {
	f := setUpGateway(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	f.Member.RegisterPushToken("phone", api.PushPlatformIos)
	f.Manager.SendText(f.topic.ID, "First")
	ctx, stopJob := context.WithCancel(t.Context())
	jobErrs := make(chan error)
	go func() { jobErrs <- f.Server.Platform.Jobs.RunJob(ctx, push.DeliveryJobName) }()
	<-f.requests

	f.Manager.SendText(f.topic.ID, "Second")

	assert.Equal(t, 2, f.Member.GetMe().Badges["workspaces"])
	stopJob()
	require.ErrorIs(t, <-jobErrs, context.Canceled)
}

func TestDeliveryInterruptedByShutdownIsSentAfterTheRestart(t *testing.T) {
	ctx, stopJob := context.WithCancel(t.Context())
	f := setUpGateway(t, func(_ http.ResponseWriter, request *http.Request) {
		if ctx.Err() == nil {
			stopJob()
			<-request.Context().Done()
		}
	})
	f.Member.RegisterPushToken("phone", api.PushPlatformIos)
	f.Manager.SendText(f.topic.ID, "Hello")
	require.Error(t, f.Server.Platform.Jobs.RunJob(ctx, push.DeliveryJobName))

	f.Server.Clock.Advance(5 * time.Second)
	f.Server.StartInstance().RunJob(push.DeliveryJobName)

	require.Len(t, f.requests, 2)
}
