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

	"github.com/google/uuid"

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
	server := startPrivateServer(t, map[string]string{"S3_ENDPOINT": store.URL, "S3_BUCKET": owner.bucket})
	owner.eventClient = createEventOnServer(t, server)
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
	return c.uploadFile(http.MethodPut, c.getPath("/cover"), encodeBlankPNG())
}

// setCoverPhoto returns the path of the new cover.
func (c *eventClient) setCoverPhoto() string {
	c.t.Helper()
	return "/covers/" + decodeBody[openapi.Event](c.sendCoverPhoto().requireStatus(http.StatusOK)).CoverID.String()
}

func encodeBlankPNG() []byte {
	var content bytes.Buffer
	if err := png.Encode(&content, image.NewGray(image.Rect(0, 0, 16, 16))); err != nil {
		panic(err)
	}
	return content.Bytes()
}
