// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"log/slog"
	"net/netip"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/shopspring/decimal"
)

// Config holds every setting. docs/deployment.md describes them.
type Config struct {
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL     string `env:"PUBLIC_URL,notEmpty"`
	JWTSecret     string `env:"JWT_SECRET,notEmpty"`
	BcryptCost    int    `env:"BCRYPT_COST" envDefault:"12"`

	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	// TrustedProxies holds the CIDR ranges of the peers whose X-Forwarded-For header is read.
	// It may be empty. It has no default, because none is correct both with and without a proxy.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES,required"`
	// AuthAttemptsPerAddress limits each public /auth route, per client address and 15 minutes.
	AuthAttemptsPerAddress int `env:"AUTH_ATTEMPTS_PER_ADDRESS" envDefault:"300"`
	// RateLimitTimeout is how long a rate limit waits for Redis before it allows the attempt.
	RateLimitTimeout time.Duration `env:"RATE_LIMIT_TIMEOUT" envDefault:"500ms"`
	// UserRequestsPerMinute and SocketsPerUser apply on each server separately. The defaults allow
	// for a venue whose doors all share one account.
	UserRequestsPerMinute int `env:"USER_REQUESTS_PER_MINUTE" envDefault:"120000"`
	SocketsPerUser        int `env:"SOCKETS_PER_USER" envDefault:"250"`
	// NoticesPerSecond bounds the pulls that one server triggers, however many devices it serves.
	NoticesPerSecond int `env:"NOTICES_PER_SECOND" envDefault:"1000"`

	Database Database
	Redis    Redis
	Mail     Mail
	Storage  Storage
	Billing  Billing
}

// Database holds the PostgreSQL settings.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Redis holds the Redis settings. Namespace separates deployments that share one Redis server.
type Redis struct {
	URL       string `env:"REDIS_URL,notEmpty"`
	Namespace string `env:"REDIS_NAMESPACE" envDefault:"ropeline"`
}

// Mail holds the SMTP settings.
type Mail struct {
	URL         string `env:"SMTP_URL,notEmpty"`
	FromAddress string `env:"MAIL_FROM,notEmpty"`
}

// Storage holds the settings of the S3-compatible store.
type Storage struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Billing holds the flat fee and whom an owner contacts about it.
type Billing struct {
	Fee         decimal.Decimal `env:"FULL_PLAN_FEE" envDefault:"29"`
	FeeCurrency string          `env:"FULL_PLAN_CURRENCY" envDefault:"EUR"`
	Contact     string          `env:"BILLING_CONTACT,notEmpty"`
}

// Load parses environment. The error names each missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if aggregate, isAggregate := errors.AsType[env.AggregateError](err); isAggregate {
		err = describeParseErrors(aggregate)
	}
	if err != nil {
		return Config{}, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	return settings, validateSettings(settings)
}
