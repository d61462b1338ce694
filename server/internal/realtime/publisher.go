// Package realtime tells connected devices that something changed. Notices cross servers through
// Redis pub/sub and carry no guest data; devices then pull the change feed.
package realtime

import (
	"context"
	"encoding/json"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"ropeline/server/internal/openapi"
)

const (
	publishTimeout    = time.Second
	publishRetryDelay = 250 * time.Millisecond
)

// notice is the message that servers exchange through Redis.
type notice struct {
	EventIDs []uuid.UUID                        `json:"event_ids,omitempty"`
	UserIDs  []uuid.UUID                        `json:"user_ids,omitempty"`
	Alerts   map[uuid.UUID]openapi.AlertMessage `json:"alerts,omitempty"`
}

// Publisher sends notices to every server's Hub. Its Notify methods never wait for Redis.
type Publisher struct {
	client  *redis.Client
	channel string

	mutex        sync.Mutex
	pending      notice
	isPublishing bool
	publishing   sync.WaitGroup
	isClosed     atomic.Bool
}

// NewPublisher returns a Publisher for the channel of namespace.
func NewPublisher(client *redis.Client, namespace string) *Publisher {
	return &Publisher{client: client, channel: getChannelName(namespace)}
}

// NotifyEventChange makes the event's members pull its changes.
func (p *Publisher) NotifyEventChange(eventID uuid.UUID) {
	p.enqueueID(&p.pending.EventIDs, eventID)
}

// NotifyUserChange makes the user's sockets verify their session and reload their memberships.
func (p *Publisher) NotifyUserChange(userID uuid.UUID) {
	p.enqueueID(&p.pending.UserIDs, userID)
}

// PublishAlert sends message to the user's sockets, and waits until Redis has accepted it.
func (p *Publisher) PublishAlert(ctx context.Context, userID uuid.UUID, message openapi.AlertMessage) error {
	return p.publishNotice(ctx, notice{Alerts: map[uuid.UUID]openapi.AlertMessage{userID: message}})
}

// Close waits until the pending notices are published or have failed.
func (p *Publisher) Close() {
	p.isClosed.Store(true)
	p.publishing.Wait()
}

func (p *Publisher) enqueueID(pendingIDs *[]uuid.UUID, id uuid.UUID) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !slices.Contains(*pendingIDs, id) {
		*pendingIDs = append(*pendingIDs, id)
	}
	if !p.isPublishing {
		p.isPublishing = true
		p.publishing.Go(p.publishPending)
	}
}

func (p *Publisher) publishPending() {
	for {
		p.mutex.Lock()
		next := p.pending
		isEmpty := len(next.EventIDs)+len(next.UserIDs) == 0
		p.pending, p.isPublishing = notice{}, !isEmpty
		p.mutex.Unlock()
		if isEmpty {
			return
		}
		// A publish can fail while hubs keep their subscriptions, and their sockets would miss it.
		for p.publishNotice(context.Background(), next) != nil && !p.isClosed.Load() {
			time.Sleep(publishRetryDelay)
		}
	}
}

func (p *Publisher) publishNotice(ctx context.Context, message notice) error {
	content, err := json.Marshal(message)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return p.client.Publish(ctx, p.channel, content).Err()
}

func getChannelName(namespace string) string {
	return namespace + ":notices"
}
