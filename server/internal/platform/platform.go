// Package platform connects to the external components that the feature packages share.
package platform

import (
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"

	"ropeline/server/internal/config"
	"ropeline/server/internal/database"
	"ropeline/server/internal/mail"
	"ropeline/server/internal/ratelimit"
	"ropeline/server/internal/realtime"
	"ropeline/server/internal/storage"
	"ropeline/server/internal/token"
)

// Dependencies holds the settings and the clients built from them.
type Dependencies struct {
	Config    config.Config
	DB        *database.DB
	Redis     *redis.Client
	Publisher *realtime.Publisher
	Limiter   *ratelimit.Limiter
	Mailer    *mail.Sender
	Storage   *storage.Store
	Tokens    token.Signer
}

// Open builds every client. Only PostgreSQL must be reachable.
func Open(settings config.Config) (*Dependencies, error) {
	redisOptions, err := redis.ParseURL(settings.Redis.URL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	// Without this option, a hung Redis server blocks a call past its context's deadline.
	redisOptions.ContextTimeoutEnabled = true

	mailer, err := mail.NewSender(settings.Mail)
	if err != nil {
		return nil, fmt.Errorf("configure mail: %w", err)
	}
	db, err := database.Open(settings.Database)
	if err != nil {
		return nil, err
	}

	redisClient := redis.NewClient(redisOptions)
	publisher := realtime.NewPublisher(redisClient, settings.Redis.Namespace)
	db.OnEventChange = publisher.NotifyEventChange
	db.OnUserChange = publisher.NotifyUserChange

	return &Dependencies{
		Config:    settings,
		DB:        db,
		Redis:     redisClient,
		Publisher: publisher,
		Limiter:   ratelimit.NewLimiter(redisClient, settings.Redis.Namespace, settings.RateLimitTimeout),
		Mailer:    mailer,
		Storage:   storage.NewStore(settings.Storage),
		Tokens:    token.Signer{Secret: []byte(settings.JWTSecret)},
	}, nil
}

// Close publishes the pending notices and closes the connections.
func (d *Dependencies) Close() error {
	d.Publisher.Close()
	return errors.Join(d.Redis.Close(), d.DB.Close())
}
