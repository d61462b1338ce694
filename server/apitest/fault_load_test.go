package apitest

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ropeline/server/internal/openapi"
)

const loadDeviceCount = 4

// loadedCluster is two servers whose devices check guests in without pause. owner uses the first server.
type loadedCluster struct {
	*testCluster
	servers    [2]clusterServer
	owner      *eventClient
	devices    []*loadDevice
	isStopping atomic.Bool
	load       errgroup.Group
}

// loadDevice follows the app's protocol: it repeats a batch until it is acknowledged, then pulls.
type loadDevice struct {
	door *eventClient
	// serverURLs is reversed after each failure, as a load balancer would fail over.
	serverURLs []string

	acknowledgedCount  atomic.Int64
	acknowledgedIDs    []uuid.UUID
	cursor             int64
	checkedInHeadcount int
	arrivedCounts      map[uuid.UUID]int
}

func startLoadedCluster(t *testing.T) *loadedCluster {
	t.Helper()
	cluster := &loadedCluster{testCluster: newTestCluster(t)}
	cluster.servers = [2]clusterServer{cluster.startServer(t.Context()), cluster.startServer(t.Context())}
	cluster.owner = createEventOnServer(t, cluster.servers[0].Server)
	cluster.owner.setFullPlan()

	for index := range loadDeviceCount {
		device := &loadDevice{
			door:          cluster.owner.addMember(openapi.RoleDoor),
			serverURLs:    []string{cluster.servers[index%2].URL, cluster.servers[1-index%2].URL},
			arrivedCounts: map[uuid.UUID]int{},
		}
		cluster.devices = append(cluster.devices, device)
		cluster.load.Go(func() (err error) {
			for err == nil && !cluster.isStopping.Load() {
				err = device.admitGuest(t.Context())
			}
			cluster.isStopping.Store(true)
			return err
		})
	}
	cluster.waitForProgress()
	return cluster
}

// waitForProgress waits until every device has more check-ins acknowledged.
func (c *loadedCluster) waitForProgress() {
	c.t.Helper()
	for _, device := range c.devices {
		targetCount := device.acknowledgedCount.Load() + 2
		waitUntil(c.t, func() bool { return c.isStopping.Load() || device.acknowledgedCount.Load() >= targetCount })
	}
	if c.isStopping.Load() {
		require.NoError(c.t, c.load.Wait())
	}
}

// assertConvergence stops the load, and expects every replica to hold each acknowledged check-in once.
func (c *loadedCluster) assertConvergence() {
	c.t.Helper()
	c.waitForProgress()
	c.isStopping.Store(true)
	require.NoError(c.t, c.load.Wait())

	expectedCounts := map[uuid.UUID]int{}
	for _, device := range c.devices {
		for _, guestID := range device.acknowledgedIDs {
			expectedCounts[guestID] = 1
		}
	}
	for _, device := range c.devices {
		require.NoError(c.t, device.pullChanges(c.t.Context()))
		assert.Equal(c.t, expectedCounts, device.arrivedCounts)
		assert.Equal(c.t, len(expectedCounts), device.checkedInHeadcount)
	}
}

// admitGuest admits one person of a new party of two, so a doubled check-in would count two.
func (d *loadDevice) admitGuest(ctx context.Context) error {
	guest := d.door.buildGuestRow(1)
	operations := []syncOperation{buildOperation("guests.create", guest), buildCountedCheckInOperation(guest.ID, time.Now(), new(1))}
	body, err := json.Marshal(jsonObject{"event_id": d.door.eventID, "operations": operations})
	if err != nil {
		return err
	}
	var reply openapi.SyncReply
	if err := d.sendWithRetry(ctx, http.MethodPost, "/sync", body, &reply); err != nil {
		return err
	}
	for _, result := range reply.Results {
		if result.Error != nil {
			return fmt.Errorf("operation %s has status %d: %s", result.OpID, result.Status, result.Error.Message)
		}
	}
	d.acknowledgedIDs = append(d.acknowledgedIDs, guest.ID)
	d.acknowledgedCount.Add(1)
	return d.pullChanges(ctx)
}

func (d *loadDevice) pullChanges(ctx context.Context) error {
	for hasMore := true; hasMore; {
		var page changesPage
		if err := d.sendWithRetry(ctx, http.MethodGet, d.door.getPath(fmt.Sprintf("/changes?since=%d", d.cursor)), nil, &page); err != nil {
			return err
		}
		for _, guest := range page.Guests {
			if guest.ArrivedCount > 0 {
				d.arrivedCounts[guest.ID] = guest.ArrivedCount
			}
		}
		d.cursor, d.checkedInHeadcount, hasMore = page.Cursor, page.CheckedInHeadcount, page.HasMore
	}
	return nil
}

// sendWithRetry retries network errors and 503. Any other failure is a defect.
func (d *loadDevice) sendWithRetry(ctx context.Context, method, path string, body []byte, reply any) error {
	for ctx.Err() == nil {
		status, content, err := d.sendRequest(ctx, method, path, body)
		if err == nil && status == http.StatusOK {
			return json.Unmarshal(content, reply)
		}
		if err == nil && status != http.StatusServiceUnavailable {
			return fmt.Errorf("%s %s has status %d: %s", method, path, status, content)
		}
		slices.Reverse(d.serverURLs)
		time.Sleep(retryInterval)
	}
	return ctx.Err()
}

func (d *loadDevice) sendRequest(ctx context.Context, method, path string, body []byte) (status int, content []byte, err error) {
	request, err := http.NewRequestWithContext(ctx, method, d.serverURLs[0]+path, bytes.NewReader(body))
	if err != nil {
		return 0, nil, err
	}
	request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + d.door.Token}}
	response, err := httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer func() { _ = response.Body.Close() }()
	content, err = io.ReadAll(response.Body)
	return response.StatusCode, content, err
}
