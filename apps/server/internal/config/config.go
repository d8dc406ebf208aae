// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretLength        = 32
	minJWTSecretDistinctBytes = 8
)

// Database is the part of the settings that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config is the settings of `awning serve`.
type Config struct {
	Database
	ListenAddress    string         `env:"LISTEN_ADDRESS,notEmpty"`
	MetricsAddress   string         `env:"METRICS_ADDRESS"`
	LogLevel         slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	JWTSecret        string         `env:"JWT_SECRET,notEmpty"`
	SMTPURL          string         `env:"SMTP_URL,notEmpty"`
	MailFrom         string         `env:"MAIL_FROM,notEmpty"`
	StorageDirectory string         `env:"STORAGE_DIRECTORY"`
	S3Bucket         string         `env:"S3_BUCKET"`
	S3Endpoint       string         `env:"S3_ENDPOINT"`
	PushGatewayURL   string         `env:"PUSH_GATEWAY_URL"`
	PushIOSBundleID  string         `env:"PUSH_IOS_BUNDLE_ID"`
	UpgradeContact   string         `env:"UPGRADE_CONTACT"`
	TrustedProxies   []netip.Prefix `env:"TRUSTED_PROXIES"`
	// BodyIdleTimeout is how long a request body may deliver no byte. Zero disables the timeout.
	BodyIdleTimeout time.Duration `env:"BODY_IDLE_TIMEOUT" envDefault:"60s"`
	// MessageRateLimit is the sustained number of messages a second for one member. Zero disables the limit.
	MessageRateLimit uint `env:"MESSAGE_RATE_LIMIT" envDefault:"20"`
}

// Load parses environment and returns an error that names each missing or weak variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, nameVariables(err)
	}
	return config, errors.Join(checkJWTSecret(config.JWTSecret), checkStorage(config), checkPushGatewayURL(config.PushGatewayURL))
}

// nameVariables lists the errors one to a line. A parse error names its Go field, so it gets the variable's name instead.
func nameVariables(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	for index, variableErr := range aggregate.Errors {
		if parseErr, ok := errors.AsType[env.ParseError](variableErr); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
			variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			aggregate.Errors[index] = fmt.Errorf("%s: %w", variableName, parseErr.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}

func checkJWTSecret(secret string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	if len(secret) < minJWTSecretLength || len(distinctBytes) < minJWTSecretDistinctBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d random bytes, such as the output of `openssl rand -base64 32`", minJWTSecretLength)
	}
	return nil
}

func checkStorage(config Config) error {
	if (config.StorageDirectory == "") == (config.S3Bucket == "") {
		return errors.New("set exactly one of STORAGE_DIRECTORY and S3_BUCKET")
	}
	return nil
}

func checkPushGatewayURL(gatewayURL string) error {
	if gatewayURL == "" {
		return nil
	}
	address, err := url.Parse(gatewayURL)
	if err != nil || address.Host == "" || (address.Scheme != "http" && address.Scheme != "https") {
		return errors.New("PUSH_GATEWAY_URL must have the form http[s]://[user:password@]host[:port]/api/push")
	}
	return nil
}
