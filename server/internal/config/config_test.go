package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/config"
)

func buildEnvironment(variableName, value string) map[string]string {
	environment := map[string]string{"DATABASE_URL": "postgres:///homespawn", "JWT_SECRET": "a-secret-that-has-32-or-more-bytes"}
	environment[variableName] = value
	return environment
}

func TestParseNamesTheInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ variableName, value string }{
		{"DATABASE_URL", ""},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", "short"},
		{"PUBLIC_URL", "example.org"},
		{"WRITE_RATE_LIMIT", "0"},
		{"LOGIN_RATE_LIMIT", "-1"},
		{"MAX_SOCKETS_PER_ADDRESS", "0"},
		{"SMTP_PORT", "submission"},
		{"TRUSTED_PROXIES", "127.0.0.1"},
		{"CONTACT_EMAIL", "staff"},
		{"S3_ENDPOINT", "s3.example.org"},
	} {
		t.Run(testCase.variableName+"="+testCase.value, func(t *testing.T) {
			_, err := config.Parse(buildEnvironment(testCase.variableName, testCase.value))

			require.ErrorContains(t, err, testCase.variableName)
		})
	}
}

func TestParseRemovesTrailingSlashOfPublicURL(t *testing.T) {
	settings, err := config.Parse(buildEnvironment("PUBLIC_URL", "https://api.example.org/"))

	require.NoError(t, err)
	require.Equal(t, "https://api.example.org", settings.PublicURL)
}
