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

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func (c *apiClient) dialConnection() net.Conn {
	c.t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(c.server.URL, "http://"))
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	return connection
}

// sendRequestHead sends no body, so any response to a declared body precedes its buffering.
func (c *apiClient) sendRequestHead(method, path, lengthHeader string) net.Conn {
	c.t.Helper()
	connection := c.dialConnection()
	_, err := fmt.Fprintf(connection, "%s %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n%s\r\n\r\n", method, path, c.Token, lengthHeader)
	require.NoError(c.t, err)
	return connection
}

func readRawResponse(t *testing.T, connection net.Conn) apiResponse {
	t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, errors.Join(err, response.Body.Close()))
	return apiResponse{t: t, status: response.StatusCode, header: response.Header, body: body}
}

func TestBodyPastItsRouteLimitIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	limits := map[string]int{"/sync": 256 << 10, owner.getPath("/guest-imports"): 6 << 20, owner.getPath("/spreadsheets/parse"): 21 << 20}

	for path, limit := range limits {
		connection := owner.sendRequestHead(http.MethodPost, path, fmt.Sprintf("Content-Length: %d", limit+1))

		readRawResponse(t, connection).requireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeRequestTooLarge)
	}
}

func TestAnonymousClientHasTheSmallestBodyLimitOnEveryRoute(t *testing.T) {
	t.Parallel()
	for _, route := range listContractRoutes(t) {
		if route.hasBody() {
			connection := newAnonymousClient(t).sendRequestHead(route.method, route.path, fmt.Sprintf("Content-Length: %d", 256<<10+1))

			readRawResponse(t, connection).requireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeRequestTooLarge)
		}
	}
}

func TestChunkedBodyHasTheSameLimit(t *testing.T) {
	t.Parallel()
	connection := newAnonymousClient(t).sendRequestHead(http.MethodPost, "/auth/sign-in", "Transfer-Encoding: chunked")

	_, err := fmt.Fprintf(connection, "%x\r\n", 256<<10+1)

	require.NoError(t, err)
	readRawResponse(t, connection).requireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeRequestTooLarge)
}

func TestCompressedBodyIsRefused(t *testing.T) {
	t.Parallel()
	header := http.Header{"Content-Type": {"application/json"}, "Content-Encoding": {"gzip"}}

	response := newAnonymousClient(t).sendRequest(http.MethodPost, "/auth/sign-in", header, strings.NewReader("{}"))

	response.requireError(http.StatusUnsupportedMediaType, openapi.ErrorCodeUnsupportedMediaType)
}

func TestLargestValidBatchAndImportFitTheirBodyLimits(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.setFullPlan()
	rows := make([]openapi.GuestCreateRow, 1025)
	for index := range rows {
		rows[index] = owner.buildGuestRow(0)
		// encoding/json writes this character as a six-byte escape.
		rows[index].Name, rows[index].Contact, rows[index].Note = strings.Repeat("<", 80), new(strings.Repeat("<", 254)), new(strings.Repeat("<", 500))
	}
	var operations []syncOperation
	for _, row := range rows[:25] {
		operations = append(operations, buildOperation("guests.create", row))
	}

	owner.applyOperations(operations...)
	owner.importGuests(rows[25:]...).requireStatus(http.StatusOK)
}

func TestRequestRateIsLimitedPerUserWithoutRedis(t *testing.T) {
	t.Parallel()
	server := startServerWithSettings(t, map[string]string{"USER_REQUESTS_PER_MINUTE": "1"})
	limitedUser, otherUser := signUpOnServer(t, server, generateEmail()), signUpOnServer(t, server, generateEmail())
	server.Redis.SetError("unavailable")

	limitedUser.get("/profile").requireStatus(http.StatusOK)

	limitedUser.get("/profile").requireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	otherUser.get("/profile").requireStatus(http.StatusOK)
}

func TestSocketPastTheUsersLimitIsRefusedUntilOneCloses(t *testing.T) {
	t.Parallel()
	server := startServerWithSettings(t, map[string]string{"SOCKETS_PER_USER": "1"})
	signUpOnServer(t, server, generateEmail()).connectSocketWithRetry()
	user := signUpOnServer(t, server, generateEmail())
	firstSocket := user.connectSocketWithRetry()

	assert.Equal(t, websocket.CloseTryAgainLater, user.dialSocket().waitForCloseCode())

	require.NoError(t, firstSocket.connection.Close())
	user.connectSocketWithRetry()
}

func TestSocketMessagePastTheSizeLimitClosesTheSocket(t *testing.T) {
	t.Parallel()
	client := newAnonymousClient(t)
	client.Token = strings.Repeat("a", 4096)

	assert.Equal(t, websocket.CloseMessageTooBig, client.dialSocket().waitForCloseCode())
}
