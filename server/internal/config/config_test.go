package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/config"
)

func loadWith(overrides ...string) (config.Config, error) {
	required := []string{"DATABASE_URL=postgres://localhost/shiftmark", "TOKEN_SECRET=0f8fad5bd9cb469fa16570867728950e"}
	return config.Load(append(required, overrides...))
}

func TestDefaultsEnableNothingOptional(t *testing.T) {
	cfg, err := loadWith()

	require.NoError(t, err)
	require.False(t, cfg.SMTP.IsEnabled())
	require.Empty(t, cfg.MetricsAddress)
	require.Empty(t, cfg.TrustedProxies)
	require.Empty(t, cfg.CORSOrigins)
}

func TestListsAreSeparatedByCommas(t *testing.T) {
	cfg, err := loadWith("TRUSTED_PROXIES=10.0.0.0/8,127.0.0.1")

	require.NoError(t, err)
	require.Equal(t, []string{"10.0.0.0/8", "127.0.0.1"}, cfg.TrustedProxies)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	expectedNameBySetting := map[string]string{
		"DATABASE_URL=":                           "DATABASE_URL",
		"DATABASE_POOL_SIZE=0":                    "DATABASE_POOL_SIZE",
		"DATABASE_STATEMENT_TIMEOUT=0s":           "DATABASE_STATEMENT_TIMEOUT",
		"TOKEN_SECRET=":                           "TOKEN_SECRET",
		"TOKEN_SECRET=0123456789abcdef":           "TOKEN_SECRET",
		"TOKEN_SECRET=" + strings.Repeat("a", 64): "TOKEN_SECRET",
		"SMTP_ADDRESS=mail.example.com":           "SMTP_ADDRESS",
		"SMTP_ADDRESS=mail.example.com:587":       "SMTP_FROM",
	}
	for setting, expectedName := range expectedNameBySetting {
		_, err := loadWith(setting)
		assert.ErrorContains(t, err, expectedName, setting)
	}
}

func TestLoadDatabaseNeedsNoTokenSecret(t *testing.T) {
	cfg, err := config.LoadDatabase([]string{"DATABASE_URL=postgres://localhost/shiftmark"})

	require.NoError(t, err)
	require.Equal(t, "postgres://localhost/shiftmark", cfg.URL)
}
