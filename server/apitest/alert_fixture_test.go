package apitest

import (
	"net/http"
	"slices"
	"time"

	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func (c *apiClient) getAlertPage(query string) openapi.Alerts {
	c.t.Helper()
	return decodeBody[openapi.Alerts](c.get("/alerts" + query).requireStatus(http.StatusOK))
}

// listAlerts returns the first page's alerts of one kind, newest first.
func (c *apiClient) listAlerts(kind openapi.AlertKind) []openapi.Alert {
	c.t.Helper()
	return slices.DeleteFunc(c.getAlertPage("").Alerts, func(alert openapi.Alert) bool { return alert.Kind != kind })
}

// waitForNewGuestAlerts waits, because the job may be converting the batch during a list call.
func (c *apiClient) waitForNewGuestAlerts(expectedCount int) (alerts []openapi.Alert) {
	c.t.Helper()
	waitUntil(c.t, func() bool {
		alerts = c.listAlerts(openapi.AlertKindNewGuest)
		return len(alerts) >= expectedCount
	})
	require.Len(c.t, alerts, expectedCount)
	return alerts
}

// expireGroupingWindow has the effect of a minute passing since the last new_guest alert.
func (c *eventClient) expireGroupingWindow() {
	c.t.Helper()
	c.executeAsSystem("UPDATE new_guest_batches SET due_at = due_at - interval '1 minute' WHERE event_id = ?", c.eventID)
}

// reportArrival syncs a check-in and returns the operation that undoes it.
func (c *eventClient) reportArrival(guest openapi.Guest) syncOperation {
	c.t.Helper()
	checkIn := buildCheckInOperation(guest.ID, time.Now())
	c.applyOperations(checkIn)
	return buildUndoOperation(checkIn)
}

func (s socketClient) waitForAlert(kind openapi.AlertKind) openapi.AlertMessage {
	s.t.Helper()
	for {
		if message := waitForMessage[openapi.AlertMessage](s); message.Alert.Kind == kind {
			return message
		}
	}
}
