package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	subscriptionIdleTimeout = 2 * time.Second
	resubscribeDelay        = 500 * time.Millisecond
)

// Run relays notices from Redis until ctx ends. Without a subscription the hub would miss notices,
// so it then closes its sockets and refuses new ones, and devices poll.
func (h *Hub) Run(ctx context.Context, client *redis.Client, namespace string) {
	for ctx.Err() == nil {
		subscription := client.Subscribe(ctx, getChannelName(namespace))
		// A blocked receive does not observe cancellation.
		stopWatching := context.AfterFunc(ctx, func() { _ = subscription.Close() })
		err := h.receiveNotices(ctx, subscription)
		stopWatching()
		_ = subscription.Close()

		if wasSubscribed := h.setSubscribed(false); wasSubscribed && ctx.Err() == nil {
			slog.WarnContext(ctx, "Redis subscription lost; closed all sockets", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(resubscribeDelay):
		}
	}
}

// receiveNotices returns when the subscription fails. PubSub.Channel would reconnect silently.
func (h *Hub) receiveNotices(ctx context.Context, subscription *redis.PubSub) error {
	isAwaitingPong := false
	for {
		received, err := subscription.ReceiveTimeout(ctx, subscriptionIdleTimeout)
		shouldPing := os.IsTimeout(err) && !isAwaitingPong
		if shouldPing {
			err = subscription.Ping(ctx)
		}
		if err != nil {
			return err
		}
		isAwaitingPong = shouldPing

		switch message := received.(type) {
		case *redis.Subscription:
			h.setSubscribed(true)
		case *redis.Message:
			var decoded notice
			if err := json.Unmarshal([]byte(message.Payload), &decoded); err != nil {
				return err
			}
			h.dispatchNotice(decoded)
		}
	}
}
