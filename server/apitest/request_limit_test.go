package apitest

import (
	"bufio"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
	"ropeline/server/internal/ratelimit"
)

func TestBodyPastItsRouteLimitIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	limits := map[string]int{"/sync": 256 << 10, owner.getPath("/guest-imports"): 6 << 20, owner.getPath("/spreadsheets/parse"): 21 << 20}

	for path, limit := range limits {
		connection := owner.sendPartialBody(http.MethodPost, path, limit+1)

		readRawResponse(t, connection).requireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeRequestTooLarge)
	}
}

func TestNoRouteReadsALargeBodyFromAnAnonymousClient(t *testing.T) {
	t.Parallel()
	for name, route := range listContractRoutes(t) {
		if route.hasBody() {
			connection := newAnonymousClient(t).sendPartialBody(route.method, route.path, 256<<10+1)

			assert.Contains(t, []int{http.StatusUnauthorized, http.StatusRequestEntityTooLarge}, readRawResponse(t, connection).status, name)
		}
	}
}

func TestUploadPastTheUsersLimitIsRefusedBeforeItIsRead(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	statusLines := make(chan string, ratelimit.MaxUploadsPerUser+1)

	for range ratelimit.MaxUploadsPerUser + 1 {
		connection := owner.sendPartialBody(http.MethodPut, owner.getPath("/cover"), 20<<20)
		go func() {
			statusLine, _ := bufio.NewReader(connection).ReadString('\n')
			statusLines <- statusLine
		}()
	}

	assert.Contains(t, <-statusLines, "429")
}

func TestInterruptedUploadReleasesItsSlot(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	for range ratelimit.MaxUploadsPerUser {
		owner.sendTruncatedBody(http.MethodPut, owner.getPath("/cover"))
	}

	owner.sendCoverPhoto().requireStatus(http.StatusOK)
}

func TestTruncatedBodyGetsAStatusThatDevicesRetry(t *testing.T) {
	t.Parallel()
	signUp(t).sendTruncatedBody(http.MethodPost, "/sync").requireStatus(http.StatusRequestTimeout)
}

func TestChunkedBodyHasTheSameLimit(t *testing.T) {
	t.Parallel()
	connection := newAnonymousClient(t).sendRequestHead(http.MethodPost, "/auth/sign-in", "Transfer-Encoding: chunked")

	_, err := fmt.Fprintf(connection, "%x\r\n%s\r\n", 256<<10+1, strings.Repeat("a", 256<<10+1))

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
	server := startPrivateServer(t, map[string]string{"USER_REQUESTS_PER_MINUTE": "1"})
	limitedUser, otherUser := signUpOnServer(t, server, generateEmail()), signUpOnServer(t, server, generateEmail())
	server.Redis.SetError("unavailable")

	limitedUser.get("/profile").requireStatus(http.StatusOK)

	limitedUser.get("/profile").requireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	otherUser.get("/profile").requireStatus(http.StatusOK)
}

func TestSocketPastTheUsersLimitIsRefusedUntilOneCloses(t *testing.T) {
	t.Parallel()
	server := startPrivateServer(t, map[string]string{"SOCKETS_PER_USER": "1"})
	signUpOnServer(t, server, generateEmail()).connectSocket()
	user := signUpOnServer(t, server, generateEmail())
	firstSocket := user.connectSocket()

	assert.Equal(t, websocket.CloseTryAgainLater, user.dialSocket().waitForCloseCode())

	require.NoError(t, firstSocket.connection.Close())
	user.connectSocket()
}

func TestSocketMessagePastTheSizeLimitClosesTheSocket(t *testing.T) {
	t.Parallel()
	client := newAnonymousClient(t)
	client.Token = strings.Repeat("a", 4096)

	assert.Equal(t, websocket.CloseMessageTooBig, client.dialSocket().waitForCloseCode())
}
