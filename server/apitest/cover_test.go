package apitest

import (
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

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
	waitUntil(t, func() bool { return owner.countObjects() == 0 })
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

func TestCheckInAndSyncWorkDuringAStoreOutage(t *testing.T) {
	t.Parallel()
	owner := createEventWithOwnBucket(t)
	owner.setCoverPhoto()
	owner.isStoreDown.Store(true)

	owner.reportArrival(owner.addGuest(0))

	assert.Equal(t, 1, owner.getChanges(0).CheckedInHeadcount)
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

func TestCheckInAndSyncWorkWhileTheStoreHangs(t *testing.T) {
	t.Parallel()
	store := listenOnLoopback(t)
	owner := createEventOnServer(t, startPrivateServer(t, map[string]string{"S3_ENDPOINT": "http://" + store.Addr().String()}))
	var upload sync.WaitGroup
	upload.Go(func() { assert.Equal(t, http.StatusServiceUnavailable, owner.sendCoverPhoto().status) })
	unansweredConnection, err := store.Accept()
	require.NoError(t, err)

	owner.reportArrival(owner.addGuest(0))

	assert.Equal(t, 1, owner.getChanges(0).CheckedInHeadcount)
	assert.NoError(t, errors.Join(store.Close(), unansweredConnection.Close()))
	upload.Wait()
}
