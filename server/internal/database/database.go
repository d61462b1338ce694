// Package database connects to PostgreSQL and runs each request under its user's row rules.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"ropeline/server/internal/config"
	"ropeline/server/migrations"
)

const connectTimeout = 5 * time.Second

// DB is a connection pool whose sessions start as the table owner.
type DB struct {
	orm  *gorm.DB
	Pool *sql.DB

	// OnEventChange is called after a transaction that locked an event commits.
	OnEventChange func(eventID uuid.UUID)
	// OnUserChange is called after a change to a user's memberships or sessions commits.
	OnUserChange func(userID uuid.UUID)
}

// Open connects to the database and verifies the connection.
func Open(settings config.Database) (*DB, error) {
	connectionConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	connectionConfig.RuntimeParams["timezone"] = "UTC"

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)

	// GORM's logger prints bound values, which hold personal data. Callers log the errors.
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	ignoreChange := func(uuid.UUID) {}
	return &DB{orm: orm, Pool: pool, OnEventChange: ignoreChange, OnUserChange: ignoreChange}, nil
}

// Migrate applies the pending migrations. A session lock lets several servers call it at once.
func (db *DB) Migrate(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db.Pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return db.checkAppRole(ctx)
}

// checkAppRole detects a restore that lost the role or its grants. Requests would then fail with
// 403 or 422, on which devices reject their queued check-ins and erase their replicas.
func (db *DB) checkAppRole(ctx context.Context) error {
	err := db.AsSystem(ctx).Transaction(func(tx *gorm.DB) error {
		return tx.Exec("SET LOCAL ROLE ropeline_app; SELECT FROM guests LIMIT 0").Error
	})
	if err != nil {
		return fmt.Errorf("read guests as role ropeline_app, which must exist and be granted to the user of DATABASE_URL before pg_restore: %w", err)
	}
	return nil
}

// Close closes the pool.
func (db *DB) Close() error {
	return db.Pool.Close()
}
