package apitest

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/cover"
	"ropeline/server/internal/openapi"
)

// coverClient is the owner of an event on a server with a bucket of its own.
type coverClient struct {
	*eventClient
	bucket      string
	isStoreDown atomic.Bool
	// onPutObject runs while the store holds an upload's request.
	onPutObject atomic.Pointer[func()]
}

func createEventWithOwnBucket(t *testing.T) *coverClient {
	t.Helper()
	owner := &coverClient{bucket: uuid.NewString()}
	store := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if owner.isStoreDown.Load() {
			// The SDK does not retry this status, which keeps the tests short.
			writer.WriteHeader(http.StatusInsufficientStorage)
			return
		}
		if callback := owner.onPutObject.Load(); callback != nil && request.Method == http.MethodPut {
			(*callback)()
		}
		sharedServer.ObjectStore.Config.Handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(store.Close)
	server := startServerWithSettings(t, map[string]string{"S3_ENDPOINT": store.URL, "S3_BUCKET": owner.bucket})
	owner.eventClient = signUpOnServer(t, server, generateEmail()).createEvent(buildEventInput())
	return owner
}

func (c *coverClient) countObjects() int {
	listing := httptest.NewRecorder()
	sharedServer.ObjectStore.Config.Handler.ServeHTTP(listing, httptest.NewRequestWithContext(c.t.Context(), http.MethodGet, "/"+c.bucket, nil))
	return strings.Count(listing.Body.String(), "<Key>")
}

func (c *coverClient) runCoverDeletion() error {
	return cover.NewDeletionJob(c.server.Dependencies).Run(c.t.Context())
}

func (c *eventClient) sendCoverPhoto() apiResponse {
	var photo bytes.Buffer
	require.NoError(c.t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 40, 20))))
	return c.uploadFile(http.MethodPut, c.getPath("/cover"), photo.Bytes())
}

// setCoverPhoto returns the path of the new cover.
func (c *eventClient) setCoverPhoto() string {
	c.t.Helper()
	return "/covers/" + decodeBody[openapi.Event](c.sendCoverPhoto().requireStatus(http.StatusOK)).CoverID.String()
}

func TestCoverIsServedAsAnImmutableJPEG(t *testing.T) {
	t.Parallel()
	coverPath := createEvent(t).setCoverPhoto()

	response := newAnonymousClient(t).get(coverPath).requireStatus(http.StatusOK)

	assert.Equal(t, "image/jpeg", http.DetectContentType(response.body))
	assert.Equal(t, "private, max-age=31536000, immutable", response.header.Get("Cache-Control"))
}

func TestRefusedUploadKeepsTheCurrentCover(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	coverPath := owner.setCoverPhoto()

	response := owner.uploadFile(http.MethodPut, owner.getPath("/cover"), []byte("Name,Tier"))

	response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidFile)
	owner.get(coverPath).requireStatus(http.StatusOK)
}

func TestCoverOfADeletedEventIsNotServed(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	coverPath := owner.setCoverPhoto()

	owner.delete(owner.getPath("")).requireStatus(http.StatusNoContent)

	owner.get(coverPath).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestReplacingACoverKeepsOnlyTheNewObject(t *testing.T) {
	t.Parallel()
	owner := createEventWithOwnBucket(t)
	owner.setCoverPhoto()

	coverPath := owner.setCoverPhoto()
	owner.executeAsSystem("UPDATE unreferenced_covers SET delete_after = now()")
	require.NoError(t, owner.runCoverDeletion())

	assert.Equal(t, 1, owner.countObjects())
	owner.get(coverPath).requireStatus(http.StatusOK)
}

func TestRemovingACoverDeletesItsObject(t *testing.T) {
	t.Parallel()
	owner := createEventWithOwnBucket(t)
	owner.setCoverPhoto()

	owner.delete(owner.getPath("/cover")).requireStatus(http.StatusNoContent)

	assert.Nil(t, owner.getChanges(0).EventDetails.Event.CoverID)
	assert.Eventually(t, func() bool { return owner.countObjects() == 0 }, waitTimeout, 20*time.Millisecond)
}

// The deletion needs the event lock, so this also shows that the upload does not hold it.
func TestEventDeletionDuringAnUploadLeavesNoObject(t *testing.T) {
	t.Parallel()
	owner := createEventWithOwnBucket(t)
	owner.onPutObject.Store(new(func() { owner.delete(owner.getPath("")) }))

	owner.sendCoverPhoto().requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	require.Equal(t, 1, owner.countObjects())
	owner.executeAsSystem("UPDATE unreferenced_covers SET delete_after = now()")
	require.NoError(t, owner.runCoverDeletion())

	assert.Zero(t, owner.countObjects())
}

func TestCoverCallsAreUnavailableDuringAStoreOutage(t *testing.T) {
	t.Parallel()
	owner := createEventWithOwnBucket(t)
	coverPath := owner.setCoverPhoto()

	owner.isStoreDown.Store(true)

	owner.sendCoverPhoto().requireError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
	owner.get(coverPath).requireError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
}

func TestCoverOfAnEventPurgedDuringAStoreOutageIsDeletedAfterIt(t *testing.T) {
	t.Parallel()
	owner := createEventWithOwnBucket(t)
	owner.setCoverPhoto()
	owner.deleteEventDaysAgo(31)
	owner.isStoreDown.Store(true)
	owner.runPurge()
	require.Error(t, owner.runCoverDeletion())

	owner.isStoreDown.Store(false)
	require.NoError(t, owner.runCoverDeletion())

	assert.Zero(t, owner.countObjects())
}
