package realtime

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

const (
	closeUnauthorized = 4401

	maxMessageBytes       = 4096
	authenticationTimeout = 10 * time.Second
	heartbeatInterval     = 20 * time.Second
	pongTimeout           = 2*heartbeatInterval + writeTimeout
	writeTimeout          = 10 * time.Second
	queryTimeout          = 10 * time.Second
)

// ServeSocket authenticates a socket by its first message and writes notices to it until it ends.
func (h *Hub) ServeSocket(connection *websocket.Conn) {
	connection.SetReadLimit(maxMessageBytes)
	var authentication openapi.AuthenticateMessage
	err := errors.Join(connection.SetReadDeadline(time.Now().Add(authenticationTimeout)), connection.ReadJSON(&authentication))
	if err != nil {
		closeSocket(connection, websocket.ClosePolicyViolation)
		return
	}
	actor, expiresAt, err := h.tokens.VerifyToken(authentication.Token)
	if err != nil {
		closeSocket(connection, closeUnauthorized)
		return
	}
	connected := newClient(actor)
	if !h.addClient(connected) {
		closeSocket(connection, websocket.CloseTryAgainLater)
		return
	}
	defer h.removeClient(connected)

	// Fiber reuses connection for another socket after this function returns, so the reader must end first.
	var reader sync.WaitGroup
	reader.Go(func() {
		readUntilClosed(connection)
		connected.requestClose(websocket.CloseNormalClosure)
	})
	closeSocket(connection, h.writeUntilClosed(connection, connected, expiresAt))
	reader.Wait()
}

// writeUntilClosed is the socket's only writer of messages. It returns the close code.
func (h *Hub) writeUntilClosed(connection *websocket.Conn, connected *client, expiresAt time.Time) int {
	heartbeats := time.Tick(heartbeatInterval)
	expiry := time.After(time.Until(expiresAt))
	// Set while the socket waits for its turn. Changes in that time share one notice.
	var noticeDue <-chan time.Time

	err := h.reloadMemberships(connected)
	if err == nil {
		err = writeHeartbeat(connection)
	}
	for err == nil {
		select {
		case code := <-connected.closeCodes:
			return code
		case <-expiry:
			// The device may hold a renewed token, so it must reconnect rather than sign out.
			return websocket.CloseGoingAway
		case <-heartbeats:
			err = writeHeartbeat(connection)
		case alert := <-connected.alerts:
			err = writeMessage(connection, alert)
		case <-connected.eventsChanged:
			if noticeDue == nil {
				noticeDue = time.After(h.noticeLimiter.Reserve().Delay())
			}
		case <-noticeDue:
			noticeDue = nil
			err = writeEventChanges(connection, connected.takeChangedEvents())
		case <-connected.userChanged:
			if err = h.reloadMemberships(connected); err == nil {
				err = writeMessage(connection, openapi.MembershipsChangedMessage{Type: openapi.MembershipsChangedMessageTypeMembershipsChanged})
			}
		}
	}
	if failure := database.ConvertError(err); failure != nil && failure.Code == openapi.ErrorCodeUnauthorized {
		return closeUnauthorized
	}
	return websocket.CloseTryAgainLater
}

// reloadMemberships fails with an unauthorized error when the client's session has ended.
func (h *Hub) reloadMemberships(connected *client) error {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	return h.db.RunAsUser(ctx, connected.actor, func(tx *gorm.DB) error {
		var eventIDs []uuid.UUID
		err := tx.Table("memberships").Where("user_id = ?", connected.actor.UserID).Pluck("event_id", &eventIDs).Error
		connected.setMemberEvents(eventIDs)
		return err
	})
}

// readUntilClosed processes control frames. The protocol has no client message after the first.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	_, _, _ = connection.ReadMessage()
}

func writeEventChanges(connection *websocket.Conn, eventIDs []uuid.UUID) error {
	for _, eventID := range eventIDs {
		message := openapi.EventChangedMessage{Type: openapi.EventChangedMessageTypeEventChanged, EventID: eventID}
		if err := writeMessage(connection, message); err != nil {
			return err
		}
	}
	return nil
}

// writeHeartbeat sends a message as well as a ping, because JavaScript cannot observe pings.
func writeHeartbeat(connection *websocket.Conn) error {
	return errors.Join(
		writeMessage(connection, openapi.ReadyMessage{Type: openapi.ReadyMessageTypeReady}),
		connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)),
	)
}

func writeMessage(connection *websocket.Conn, message any) error {
	return errors.Join(connection.SetWriteDeadline(time.Now().Add(writeTimeout)), connection.WriteJSON(message))
}

// closeSocket ignores errors, since the peer may be gone. Close is a no-op on a connection that
// fasthttp hijacked, so an expired read deadline unblocks the reader instead.
func closeSocket(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = connection.NetConn().SetReadDeadline(time.Now())
}
