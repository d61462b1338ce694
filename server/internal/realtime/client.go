package realtime

import (
	"slices"
	"sync"

	"github.com/gofiber/contrib/websocket"
	"github.com/google/uuid"

	"ropeline/server/internal/access"
	"ropeline/server/internal/openapi"
)

const alertBufferSize = 256

// client holds what is waiting to be written to one socket. Change notices coalesce, so a slow
// reader costs a bounded amount of memory.
type client struct {
	actor access.Actor

	eventsChanged chan struct{}
	userChanged   chan struct{}
	alerts        chan openapi.AlertMessage
	closeCodes    chan int

	mutex           sync.Mutex
	memberEventIDs  []uuid.UUID
	changedEventIDs []uuid.UUID
}

func newClient(actor access.Actor) *client {
	return &client{
		actor:         actor,
		eventsChanged: make(chan struct{}, 1),
		userChanged:   make(chan struct{}, 1),
		alerts:        make(chan openapi.AlertMessage, alertBufferSize),
		closeCodes:    make(chan int, 1),
	}
}

func (c *client) setMemberEvents(eventIDs []uuid.UUID) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.memberEventIDs = eventIDs
	c.changedEventIDs = slices.DeleteFunc(c.changedEventIDs, func(id uuid.UUID) bool { return !slices.Contains(eventIDs, id) })
}

func (c *client) markEventsChanged(eventIDs []uuid.UUID) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, eventID := range eventIDs {
		if slices.Contains(c.memberEventIDs, eventID) && !slices.Contains(c.changedEventIDs, eventID) {
			c.changedEventIDs = append(c.changedEventIDs, eventID)
			sendSignal(c.eventsChanged)
		}
	}
}

func (c *client) takeChangedEvents() []uuid.UUID {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	eventIDs := c.changedEventIDs
	c.changedEventIDs = nil
	return eventIDs
}

// enqueueAlert closes a socket whose buffer is full. The device lists its alerts on reconnect.
func (c *client) enqueueAlert(alert openapi.AlertMessage) {
	select {
	case c.alerts <- alert:
	default:
		c.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose keeps the first close code.
func (c *client) requestClose(code int) {
	select {
	case c.closeCodes <- code:
	default:
	}
}

func sendSignal(signal chan struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}
