package realtime

import (
	"slices"
	"sync"

	"github.com/gofiber/contrib/websocket"

	"ropeline/server/internal/database"
	"ropeline/server/internal/token"
)

// Hub holds this server's authenticated sockets and routes notices to them.
type Hub struct {
	db     *database.DB
	tokens token.Signer

	mutex        sync.RWMutex
	isSubscribed bool
	clients      map[*client]struct{}
}

// NewHub returns a Hub, which accepts sockets while Run has a subscription.
func NewHub(db *database.DB, tokens token.Signer) *Hub {
	return &Hub{db: db, tokens: tokens, clients: map[*client]struct{}{}}
}

// addClient reports false when the hub has no subscription.
func (h *Hub) addClient(added *client) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isSubscribed {
		h.clients[added] = struct{}{}
	}
	return h.isSubscribed
}

func (h *Hub) removeClient(removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clients, removed)
}

// setSubscribed returns the previous state. Losing the subscription closes every socket.
func (h *Hub) setSubscribed(isSubscribed bool) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !isSubscribed {
		for connected := range h.clients {
			connected.requestClose(websocket.CloseTryAgainLater)
		}
	}
	wasSubscribed := h.isSubscribed
	h.isSubscribed = isSubscribed
	return wasSubscribed
}

// dispatchNotice never blocks on a socket.
func (h *Hub) dispatchNotice(received notice) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for connected := range h.clients {
		connected.markEventsChanged(received.EventIDs)
		if slices.Contains(received.UserIDs, connected.actor.UserID) {
			sendSignal(connected.userChanged)
		}
		if alert, hasAlert := received.Alerts[connected.actor.UserID]; hasAlert {
			connected.enqueueAlert(alert)
		}
	}
}
