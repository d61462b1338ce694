// Package apitest tests the server over HTTP, against a real PostgreSQL database.
package apitest

import (
	"context"
	"log"
	"os"
	"testing"

	"ropeline/server/dev/devserver"
)

// sharedServer serves every test that needs no outage. Tests are isolated by their own users.
var sharedServer *devserver.Server

func TestMain(m *testing.M) {
	devserver.ConfigureLogging()
	var err error
	sharedServer, err = startTemporaryServer(context.Background(), map[string]string{"REDIS_URL": os.Getenv("REDIS_URL")})
	if err != nil {
		log.Fatal(err)
	}
	m.Run()
	httpClient.CloseIdleConnections()
	if err := sharedServer.Close(); err != nil {
		log.Fatal(err)
	}
}
