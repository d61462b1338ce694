package database

import (
	"errors"
	"net"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgproto3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// startRefusingServer answers one connection as PostgreSQL does after REVOKE CONNECT, and returns its URL.
func startRefusingServer(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	var server errgroup.Group
	server.Go(func() error {
		connection, err := listener.Accept()
		if err != nil {
			return err
		}
		backend := pgproto3.NewBackend(connection, connection)
		_, err = backend.ReceiveStartupMessage()
		backend.Send(&pgproto3.ErrorResponse{Severity: "FATAL", Code: "42501", Message: "permission denied for database"})
		return errors.Join(err, backend.Flush(), connection.Close())
	})
	t.Cleanup(func() { assert.NoError(t, errors.Join(listener.Close(), server.Wait())) })
	return "postgres://ropeline@" + listener.Addr().String() + "/ropeline?sslmode=disable"
}

func TestRefusedConnectionIsAnOutageAndNotAForbiddenRequest(t *testing.T) {
	_, err := pgconn.Connect(t.Context(), startRefusingServer(t))

	require.ErrorContains(t, err, "42501")
	assert.Nil(t, ConvertError(err))
	assert.True(t, IsUnavailable(err))
}
