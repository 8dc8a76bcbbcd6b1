// Package config reads and validates the server's settings.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Database holds the settings of the commands that need only PostgreSQL.
type Database struct {
	URL string `env:"DATABASE_URL,required,notEmpty"`
}

// Storage selects the file store: S3 when S3Bucket is set, otherwise MediaDirectory.
type Storage struct {
	MediaDirectory    string `env:"MEDIA_DIRECTORY" envDefault:"media"`
	S3Bucket          string `env:"S3_BUCKET"`
	S3Endpoint        string `env:"S3_ENDPOINT"`
	S3Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// SMTP names the mail server. Without a Host, the features that need mail report that they are unavailable.
type SMTP struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
}

// PushRelay names the operator's push relay. Without a URL, nothing is pushed.
type PushRelay struct {
	URL   string `env:"PUSH_RELAY_URL"`
	Token string `env:"PUSH_RELAY_TOKEN"`
}

// Config holds the settings of `homespawn serve`.
type Config struct {
	Database             Database
	Storage              Storage
	SMTP                 SMTP
	PushRelay            PushRelay
	ContactEmail         string         `env:"CONTACT_EMAIL"`
	MaxSocketsPerAddress int            `env:"MAX_SOCKETS_PER_ADDRESS" envDefault:"200"`
	JWTSecret            string         `env:"JWT_SECRET,required,notEmpty"`
	HTTPAddress          string         `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress       string         `env:"METRICS_ADDRESS"`
	PublicURL            string         `env:"PUBLIC_URL"`
	TrustedProxies       []netip.Prefix `env:"TRUSTED_PROXIES"`
	WriteRateLimit       int            `env:"WRITE_RATE_LIMIT" envDefault:"60"`
	LoginRateLimit       int            `env:"LOGIN_RATE_LIMIT" envDefault:"30"`
}

// Parse reads a Config from environment, a map of variable names to values.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		return Config{}, fmt.Errorf("parse %s: %w", getVariableName(parseError.Name), parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	return config, config.validate()
}

// getVariableName returns the environment variable of a field of Config or SMTP. The other settings are strings, which always parse.
func getVariableName(fieldName string) string {
	configField, _ := reflect.TypeFor[Config]().FieldByName(fieldName)
	smtpField, _ := reflect.TypeFor[SMTP]().FieldByName(fieldName)
	return cmp.Or(configField.Tag.Get("env"), smtpField.Tag.Get("env"))
}

func (c Config) validate() error {
	var errs []error
	if len(c.JWTSecret) < minSecretLength {
		errs = append(errs, fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(c.JWTSecret), minSecretLength))
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil && c.SMTP.Host != "" {
		errs = append(errs, fmt.Errorf("SMTP_FROM is %q; SMTP_HOST requires an email address there", c.SMTP.From))
	}
	if _, err := mail.ParseAddress(c.ContactEmail); err != nil && c.ContactEmail != "" {
		errs = append(errs, fmt.Errorf("CONTACT_EMAIL is %q; expected an email address", c.ContactEmail))
	}
	if !slices.Contains([]string{"starttls", "tls", "none"}, c.SMTP.Security) {
		errs = append(errs, fmt.Errorf("SMTP_SECURITY is %q; expected starttls, tls or none", c.SMTP.Security))
	}
	if (c.PushRelay.URL == "") != (c.PushRelay.Token == "") {
		errs = append(errs, errors.New("PUSH_RELAY_URL and PUSH_RELAY_TOKEN must be set together"))
	}
	errs = append(errs,
		validateLimit("WRITE_RATE_LIMIT", c.WriteRateLimit),
		validateLimit("LOGIN_RATE_LIMIT", c.LoginRateLimit),
		validateLimit("MAX_SOCKETS_PER_ADDRESS", c.MaxSocketsPerAddress),
		validateOptionalURL("PUBLIC_URL", c.PublicURL),
		validateOptionalURL("PUSH_RELAY_URL", c.PushRelay.URL),
		validateOptionalURL("S3_ENDPOINT", c.Storage.S3Endpoint),
	)
	return errors.Join(errs...)
}

func validateLimit(variableName string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s is %d; the minimum is 1", variableName, value)
	}
	return nil
}

func validateOptionalURL(variableName, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s is %q; expected an absolute http or https URL", variableName, value)
	}
	return nil
}
