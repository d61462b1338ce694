package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

// waitTimeout bounds the wait for an asynchronous result. It is not a performance target.
const waitTimeout = 30 * time.Second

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

// connectSocket returns a socket whose subscription is active.
func (c *apiClient) connectSocket() socketClient {
	c.t.Helper()
	socket := c.dialSocket()
	waitForMessage[openapi.ReadyMessage](socket)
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
