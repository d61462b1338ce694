package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

const closeUnauthorized = 4401

type socketClient struct {
	t          *testing.T
	connection *websocket.Conn
}

// dialSocket opens a socket and sends the client's token.
func (c *apiClient) dialSocket() socketClient {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(c.t.Context(), strings.Replace(c.server.URL, "http", "ws", 1)+"/socket", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.WriteJSON(openapi.AuthenticateMessage{Type: openapi.AuthenticateMessageTypeAuthenticate, Token: c.Token}))
	return socketClient{t: c.t, connection: connection}
}

// connectSocket redials until the ready message, since a server refuses sockets until it has subscribed to Redis.
func (c *apiClient) connectSocket() (socket socketClient) {
	c.t.Helper()
	waitUntil(c.t, func() bool {
		socket = c.dialSocket()
		_, _, err := socket.connection.ReadMessage()
		return err == nil
	})
	return socket
}

// waitForMessage skips messages of other types.
func waitForMessage[Message any](socket socketClient) Message {
	socket.t.Helper()
	require.NoError(socket.t, socket.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	for {
		var received openapi.ServerMessage
		require.NoError(socket.t, socket.connection.ReadJSON(&received))
		value, err := received.ValueByDiscriminator()
		require.NoError(socket.t, err)
		if message, isExpectedType := value.(Message); isExpectedType {
			return message
		}
	}
}

func (s socketClient) waitForCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

func (s socketClient) readThroughFirstAlert() string {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	var received strings.Builder
	for !strings.Contains(received.String(), `"type":"`+string(openapi.AlertMessageTypeAlert)) {
		_, message, err := s.connection.ReadMessage()
		require.NoError(s.t, err)
		received.Write(message)
	}
	return received.String()
}

func (s socketClient) readThroughClose() string {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	var received strings.Builder
	for {
		_, message, err := s.connection.ReadMessage()
		if err != nil {
			return received.String()
		}
		received.Write(message)
	}
}
