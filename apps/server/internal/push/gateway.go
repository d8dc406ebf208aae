package push

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
)

const (
	maxGatewayResponseBytes = 1 << 20
	defaultChannelID        = "default"
)

var gatewayPlatforms = map[api.PushPlatform]int{api.PushPlatformIos: 1, api.PushPlatformAndroid: 2}

// invalidTokenErrors are how APNs and FCM report a token that will never work again.
var invalidTokenErrors = []string{
	"Unregistered", "ExpiredToken", "BadDeviceToken",
	"NotRegistered", "Requested entity was not found.", "The registration token is not a valid FCM registration token",
}

// gatewayNotification is an element of "notifications" in gorush's POST /api/push.
type gatewayNotification struct {
	ID       string            `json:"notif_id"`
	Tokens   []string          `json:"tokens"`
	Platform int               `json:"platform"`
	Title    string            `json:"title"`
	Message  string            `json:"message"`
	Priority string            `json:"priority"`
	Sound    string            `json:"sound"`
	Data     map[string]string `json:"data,omitempty"`
	Android  *androidConfig    `json:"android,omitempty"`
	// The remaining fields are for iOS only. FCM would read Topic as a broadcast topic.
	Topic    string `json:"topic,omitempty"`
	PushType string `json:"push_type,omitempty"`
	ThreadID string `json:"thread-id,omitempty"`
	Badge    *int   `json:"badge,omitempty"`
}

// androidConfig is FCM's AndroidConfig.
type androidConfig struct {
	Priority     string              `json:"priority"`
	Notification androidNotification `json:"notification"`
}

type androidNotification struct {
	ChannelID string `json:"channel_id"`
	// Tag repeats the data as a query string, because the app can read only the tag of a notification that arrived in
	// the background. A notification replaces an earlier one with the same tag.
	Tag string `json:"tag"`
}

// gatewayFailure is an element of "logs" in the response, which lists only the notifications that failed.
type gatewayFailure struct {
	ID    string `json:"notif_id"`
	Error string `json:"error"`
}

// GatewaySender posts notifications to the operator's gateway, in the request format of gorush.
type GatewaySender struct {
	DB *gorm.DB
	// URL is the full address of the push route.
	URL string
	// IOSBundleID is the APNs topic.
	IOSBundleID string
}

// Register implements Sender. The gateway keeps no tokens, so Send reads the ones that the service stored.
func (GatewaySender) Register(context.Context, uuid.UUID, string, string) error { return nil }

// Send implements Sender. It deletes the tokens that the gateway reports as invalid. It succeeds once any device
// accepted the notification, because a retry would ring that device again.
func (g GatewaySender) Send(ctx context.Context, memberID uuid.UUID, title, body string, data map[string]string) error {
	db := g.DB.WithContext(ctx)
	var tokens []Token
	if err := db.Order("token").Find(&tokens, "member_id = ?", memberID).Error; err != nil || len(tokens) == 0 {
		return err
	}
	notifications := make([]gatewayNotification, len(tokens))
	for index, token := range tokens {
		notifications[index] = g.buildNotification(strconv.Itoa(index), token, title, body, data)
	}
	failures, err := g.postNotifications(ctx, notifications)
	if err != nil {
		return fmt.Errorf("post to PUSH_GATEWAY_URL: %w", err)
	}

	var retryableErr error
	isAccepted := false
	for index, token := range tokens {
		failureIndex := slices.IndexFunc(failures, func(failure gatewayFailure) bool { return failure.ID == notifications[index].ID })
		switch {
		case failureIndex < 0:
			isAccepted = true
		case slices.Contains(invalidTokenErrors, failures[failureIndex].Error):
			if err := db.Delete(&token).Error; err != nil {
				return err
			}
		default:
			reason := strings.ReplaceAll(failures[failureIndex].Error, token.Token, "[token]")
			retryableErr = fmt.Errorf("the gateway refused an %s notification: %s", token.Platform, reason)
		}
	}
	if isAccepted {
		return nil
	}
	return retryableErr
}

func (g GatewaySender) buildNotification(id string, token Token, title, body string, data map[string]string) gatewayNotification {
	badgeCount, appData := SplitBadge(data)
	notification := gatewayNotification{
		ID:       id,
		Tokens:   []string{token.Token},
		Platform: gatewayPlatforms[token.Platform],
		Title:    title,
		Message:  body,
		Priority: "high",
		Sound:    "default",
		Data:     appData,
	}
	if token.Platform == api.PushPlatformIos {
		notification.Topic, notification.PushType = g.IOSBundleID, "alert"
		notification.ThreadID, notification.Badge = appData["topicId"], badgeCount
	} else {
		notification.Android = buildAndroidConfig(token, appData)
	}
	return notification
}

func buildAndroidConfig(token Token, appData map[string]string) *androidConfig {
	tag := url.Values{}
	for key, value := range appData {
		tag.Set(key, value)
	}
	channelID := *cmp.Or(token.ChannelID, new(defaultChannelID))
	return &androidConfig{Priority: "high", Notification: androidNotification{ChannelID: channelID, Tag: tag.Encode()}}
}

func (g GatewaySender) postNotifications(ctx context.Context, notifications []gatewayNotification) ([]gatewayFailure, error) {
	content, err := json.Marshal(map[string]any{"notifications": notifications})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.URL, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := gatewayClient.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, which can hold a secret.
		return nil, errors.Unwrap(err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("status %d", response.StatusCode)
	}
	var result struct {
		Logs []gatewayFailure `json:"logs"`
	}
	// The status has already accepted the request, so an unreadable body means no reported failure.
	_ = json.NewDecoder(io.LimitReader(response.Body, maxGatewayResponseBytes)).Decode(&result)
	return result.Logs, nil
}

// gatewayClient keeps a connection for each concurrent send. It follows no redirect, which would turn the POST into a GET.
var gatewayClient = &http.Client{
	Transport:     &http.Transport{Proxy: http.ProxyFromEnvironment, MaxIdleConnsPerHost: sendBatchSize},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}
