// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretLength = 32

// Database is the part of the settings that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config is the settings of `awning serve`.
type Config struct {
	Database
	ListenAddress    string         `env:"LISTEN_ADDRESS,notEmpty"`
	JWTSecret        string         `env:"JWT_SECRET,notEmpty"`
	SMTPURL          string         `env:"SMTP_URL,notEmpty"`
	MailFrom         string         `env:"MAIL_FROM,notEmpty"`
	StorageDirectory string         `env:"STORAGE_DIRECTORY"`
	S3Bucket         string         `env:"S3_BUCKET"`
	S3Endpoint       string         `env:"S3_ENDPOINT"`
	PushGatewayURL   string         `env:"PUSH_GATEWAY_URL"`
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
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretLength {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretLength)
	}
	if (config.StorageDirectory == "") == (config.S3Bucket == "") {
		return Config{}, errors.New("set exactly one of STORAGE_DIRECTORY and S3_BUCKET")
	}
	return config, nil
}
