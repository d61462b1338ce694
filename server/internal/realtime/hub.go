package realtime

import (
	"slices"
	"sync"

	"github.com/gofiber/contrib/websocket"
	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"ropeline/server/internal/database"
	"ropeline/server/internal/token"
)

// noticeBurst is the number of sockets that an idle server notifies without delay.
const noticeBurst = 100

// Hub holds this server's authenticated sockets and routes notices to them.
type Hub struct {
	db             *database.DB
	tokens         token.Signer
	socketsPerUser int
	// noticeLimiter spaces the change notices of all sockets, because each one causes a pull.
	noticeLimiter *rate.Limiter

	mutex        sync.RWMutex
	isSubscribed bool
	clients      map[*client]struct{}
	socketCounts map[uuid.UUID]int
}

// NewHub returns a Hub, which accepts sockets while Run has a subscription.
func NewHub(db *database.DB, tokens token.Signer, socketsPerUser, noticesPerSecond int) *Hub {
	return &Hub{
		db: db, tokens: tokens, socketsPerUser: socketsPerUser,
		noticeLimiter: rate.NewLimiter(rate.Limit(noticesPerSecond), noticeBurst),
		clients:       map[*client]struct{}{}, socketCounts: map[uuid.UUID]int{},
	}
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return len(h.clients)
}

// addClient reports false when the hub has no subscription, or the user has socketsPerUser sockets.
func (h *Hub) addClient(added *client) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isSubscribed || h.socketCounts[added.actor.UserID] >= h.socketsPerUser {
		return false
	}
	h.clients[added] = struct{}{}
	h.socketCounts[added.actor.UserID]++
	return true
}

func (h *Hub) removeClient(removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clients, removed)
	h.socketCounts[removed.actor.UserID]--
	if h.socketCounts[removed.actor.UserID] == 0 {
		delete(h.socketCounts, removed.actor.UserID)
	}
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
