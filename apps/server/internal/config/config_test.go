package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/config"
)

func loadWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":      "postgres:///awning",
		"LISTEN_ADDRESS":    ":8080",
		"JWT_SECRET":        "0123456789abcdef0123456789abcdef",
		"SMTP_URL":          "smtp://mail.example",
		"MAIL_FROM":         "no-reply@awning.example",
		"STORAGE_DIRECTORY": "/var/lib/awning",
	}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestRequiredSettingsAreEnough(t *testing.T) {
	settings, err := loadWith(nil)

	require.NoError(t, err)
	require.EqualValues(t, 20, settings.MessageRateLimit)
}

func TestEveryMissingVariableIsNamedAtOnce(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for _, name := range []string{"DATABASE_URL", "LISTEN_ADDRESS", "JWT_SECRET", "SMTP_URL", "MAIL_FROM"} {
		require.ErrorContains(t, err, name)
	}
}

func TestInvalidValueIsRefusedByName(t *testing.T) {
	for _, testCase := range []struct{ name, value string }{
		{"JWT_SECRET", "0123456789abcdef0123456789abcde"},
		{"JWT_SECRET", strings.Repeat("ab", 32)},
		{"STORAGE_DIRECTORY", ""},
		{"S3_BUCKET", "beside-the-directory"},
		{"PUSH_GATEWAY_URL", "gorush:8088/api/push"},
		{"TRUSTED_PROXIES", "10.0.0.0/8,proxy"},
		{"MESSAGE_RATE_LIMIT", "-1"},
		{"LOG_LEVEL", "loud"},
	} {
		_, err := loadWith(map[string]string{testCase.name: testCase.value})

		require.ErrorContains(t, err, testCase.name)
	}
}

func TestRefusalDoesNotQuoteASecret(t *testing.T) {
	_, err := loadWith(map[string]string{"JWT_SECRET": "hunter2", "PUSH_GATEWAY_URL": "ftp://user:hunter2@gateway"})

	require.NotContains(t, err.Error(), "hunter2")
}
