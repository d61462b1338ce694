package apitest

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func (c *apiClient) dialConnection() net.Conn {
	c.t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(c.server.URL, "http://"))
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	return connection
}

func (c *apiClient) sendRequestHead(method, path, lengthHeader string) net.Conn {
	c.t.Helper()
	connection := c.dialConnection()
	_, err := fmt.Fprintf(connection, "%s %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n%s\r\n\r\n", method, path, c.Token, lengthHeader)
	require.NoError(c.t, err)
	return connection
}

// sendPartialBody sends only the 8 kB that fasthttp reads before it runs any middleware, so a
// response shows that the server did not wait for the rest.
func (c *apiClient) sendPartialBody(method, path string, declaredLength int) net.Conn {
	c.t.Helper()
	connection := c.sendRequestHead(method, path, fmt.Sprintf("Content-Length: %d", declaredLength))
	_, err := connection.Write(make([]byte, 8<<10))
	require.NoError(c.t, err)
	return connection
}

func (c *apiClient) sendTruncatedBody(method, path string) apiResponse {
	c.t.Helper()
	connection := c.sendPartialBody(method, path, 100<<10)
	require.NoError(c.t, connection.(*net.TCPConn).CloseWrite())
	return readRawResponse(c.t, connection)
}

func readRawResponse(t *testing.T, connection net.Conn) apiResponse {
	t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, errors.Join(err, response.Body.Close()))
	return apiResponse{t: t, status: response.StatusCode, header: response.Header, body: body}
}
