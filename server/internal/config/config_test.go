package config

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"PUBLIC_URL":           "https://ropeline.example",
		"JWT_SECRET":           strings.Repeat("s", minimumSecretLength),
		"DATABASE_URL":         "postgres://database.example/ropeline",
		"REDIS_URL":            "redis://redis.example",
		"SMTP_URL":             "smtp://mail.example:587",
		"MAIL_FROM":            "mail@ropeline.example",
		"S3_ENDPOINT":          "https://s3.example",
		"S3_BUCKET":            "ropeline",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",
		"BILLING_CONTACT":      "billing@ropeline.example",
		"TRUSTED_PROXIES":      "",
	}
}

func TestOneErrorNamesEveryMissingSetting(t *testing.T) {
	_, err := Load(map[string]string{})

	for name := range buildRequiredEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesAnInvalidSetting(t *testing.T) {
	invalidValues := map[string]string{
		"JWT_SECRET": "short", "PUBLIC_URL": "ropeline.example", "BCRYPT_COST": "99", "LOG_LEVEL": "verbose",
		"TRUSTED_PROXIES": "proxy", "USER_REQUESTS_PER_MINUTE": "0", "SOCKETS_PER_USER": "-1", "RATE_LIMIT_TIMEOUT": "0s",
		"DATABASE_MAX_CONNECTIONS": "many", "FULL_PLAN_FEE": "-29", "FULL_PLAN_CURRENCY": "€",
	}
	for name, value := range invalidValues {
		environment := buildRequiredEnvironment()
		environment[name] = value

		_, err := Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestMetricsAddressDefaultsToLoopback(t *testing.T) {
	settings, err := Load(buildRequiredEnvironment())

	require.NoError(t, err)
	assert.True(t, netip.MustParseAddrPort(settings.MetricsAddress).Addr().IsLoopback())
}
