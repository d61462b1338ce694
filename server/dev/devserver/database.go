package devserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultDatabaseURL = "postgres://ropeline:ropeline@127.0.0.1:5432/ropeline_dev"
	connectTimeout     = 10 * time.Second
)

// Database is a database on the PostgreSQL server that DATABASE_URL names.
type Database struct {
	URL  string
	Name string

	maintenanceURL *url.URL
}

// CreateDatabase creates the database of DATABASE_URL unless it exists. With isTemporary, it
// creates one with a random name on the same server instead.
func CreateDatabase(ctx context.Context, isTemporary bool) (Database, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") {
		return Database{}, fmt.Errorf("DATABASE_URL is not a URL of the form %s", defaultDatabaseURL)
	}
	name := cmp.Or(strings.TrimPrefix(address.Path, "/"), "ropeline_dev")
	if isTemporary {
		name = "ropeline_test_" + strings.ToLower(rand.Text())
	}
	address.Path = "/" + name
	maintenanceURL := *address
	maintenanceURL.Path = "/postgres"
	database := Database{URL: address.String(), Name: name, maintenanceURL: &maintenanceURL}

	// An existing database needs neither CREATEDB nor access to the maintenance database.
	err = executeStatement(ctx, address, "SELECT")
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError && postgresError.Code == pgerrcode.InvalidCatalogName {
		err = executeStatement(ctx, &maintenanceURL, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	}
	if err != nil {
		return Database{}, fmt.Errorf("cannot use PostgreSQL at %s.\n"+
			"Start PostgreSQL 15 or later, and set DATABASE_URL to a user with CREATEDB and CREATEROLE, for example\n"+
			"  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/ropeline_dev\nCause: %w", address.Redacted(), err)
	}
	return database, nil
}

// Drop deletes the database.
func (d Database) Drop() error {
	return executeStatement(context.Background(), d.maintenanceURL, "DROP DATABASE "+pgx.Identifier{d.Name}.Sanitize())
}

func executeStatement(ctx context.Context, address *url.URL, statement string) error {
	connectContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectContext, address.String())
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
