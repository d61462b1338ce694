package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ropeline/server/internal/openapi"
	"ropeline/server/internal/purge"
)

func (c *eventClient) runPurge() {
	c.t.Helper()
	require.NoError(c.t, purge.NewJob(c.server.Dependencies.DB).Run(c.t.Context()))
}

func (c *eventClient) deleteEventDaysAgo(dayCount int) {
	c.writeAsSystem(func(tx *gorm.DB) error {
		return tx.Table("events").Where("id", c.eventID).Update("deleted_at", time.Now().AddDate(0, 0, -dayCount)).Error
	})
}

func (c *eventClient) deleteGuestsDaysAgo(dayCount int, guestIDs ...uuid.UUID) {
	c.writeAsSystem(func(tx *gorm.DB) error {
		return tx.Table("guests").Where("id IN ?", guestIDs).Update("deleted_at", time.Now().AddDate(0, 0, -dayCount)).Error
	})
}

// addArrivedArtist adds a party of three whose name, note and contact each contain marker.
func (c *eventClient) addArrivedArtist(marker string) (guestID, checkInID uuid.UUID) {
	row := c.buildGuestRow(2)
	row.TierID, row.Name, row.Note, row.Contact = c.tierIDs["Artist"], marker, &marker, new(marker+"@example.com")
	c.applyOperations(buildOperation("guests.create", row), buildCheckInOperation(row.ID, time.Now()))
	return row.ID, c.getGuest(row.ID).CheckIns[0].ID
}

func TestPurgeDeletesOnlyGuestsDeletedOver30DaysAgo(t *testing.T) {
	t.Parallel()
	owner := groupClient{createEvent(t), listKind}
	owner.setFullPlan()
	listed, recentlyDeleted := owner.addGuest(1), owner.addGuest(0)
	owner.deleteGuestsDaysAgo(29, recentlyDeleted.ID)
	owner.deleteGuestsDaysAgo(31, owner.addGroupGuests(owner.mainListID, 501)...)

	owner.runPurge()

	changes := owner.getChanges(0)
	require.Len(t, changes.Guests, 2)
	assert.Equal(t, []uuid.UUID{listed.ID, recentlyDeleted.ID}, []uuid.UUID{changes.Guests[0].ID, changes.Guests[1].ID})
	assert.Equal(t, 2, changes.TotalHeadcount)
}

func TestPurgeErasesTheNameOfAnAbsentGuestFromAlerts(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(0)
	row.Name = uuid.NewString()
	owner.addMember(openapi.RoleManager).addGuestRow(row)
	require.Equal(t, &row.Name, owner.waitForNewGuestAlerts(1)[0].Payload.GuestName)
	owner.deleteGuestsDaysAgo(31, row.ID)

	owner.runPurge()

	assert.Empty(t, owner.findTablesContaining(row.Name))
}

func TestPurgeErasesThePersonalDataOfAnArrivedGuest(t *testing.T) {
	t.Parallel()
	owner, marker := createEvent(t), uuid.NewString()
	guestID, _ := owner.addMember(openapi.RoleManager).addArrivedArtist(marker)
	owner.waitForNewGuestAlerts(1)
	require.Subset(t, owner.findTablesContaining(marker), []string{"guests", "guest_contacts", "alerts"})
	owner.deleteGuestsDaysAgo(31, guestID)

	owner.runPurge()

	assert.Empty(t, owner.findTablesContaining(marker))
}

func TestPurgedGuestWithAStandingCheckInStillCountsOnServerAndPhones(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guestID, _ := owner.addArrivedArtist("lena")
	owner.deleteGuestsDaysAgo(31, guestID)

	owner.runPurge()

	changes := owner.getChanges(0)
	require.Len(t, changes.Guests, 1)
	assert.Equal(t, "Removed guest", changes.Guests[0].Name)
	assert.Equal(t, 3, changes.Guests[0].ArrivedCount)
	assert.Equal(t, 3, changes.CheckedInHeadcount)
}

func TestLateUndoOfAPurgedGuestReachesPhonesAsATombstone(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guestID, checkInID := owner.addArrivedArtist("lena")
	owner.deleteGuestsDaysAgo(31, guestID)
	cursor := owner.getChanges(0).Cursor
	owner.applyOperations(buildOperation("check_ins.undo", jsonObject{"id": checkInID}))

	owner.runPurge()

	changes := owner.getChanges(cursor)
	require.Len(t, changes.Guests, 1)
	assert.Empty(t, changes.Guests[0].Name)
	assert.Zero(t, changes.CheckedInHeadcount)
}

func TestPurgeLeavesNoRowOfAnEvent(t *testing.T) {
	t.Parallel()
	owner := groupClient{createEvent(t), listKind}
	owner.setFullPlan()
	owner.addGroupGuests(owner.mainListID, 501)
	owner.addMember(openapi.RoleManager).addArrivedArtist("lena")
	owner.waitForNewGuestAlerts(1)
	owner.deleteGroup(owner.addGroup("Press"), owner.mainListID)
	owner.deleteEventDaysAgo(31)

	owner.runPurge()

	assert.Empty(t, owner.findTablesContaining(owner.eventID.String()))
}

func TestPurgeKeepsAnEventDeleted29DaysAgo(t *testing.T) {
	t.Parallel()
	owner := createEventWithHeadcount(t, 1)
	owner.deleteEventDaysAgo(29)

	owner.runPurge()

	assert.Subset(t, owner.findTablesContaining(owner.eventID.String()), []string{"events", "guests"})
}

func TestPurchaseStaysRedeemedAfterItsEventIsPurged(t *testing.T) {
	t.Parallel()
	owner, transactionID := createEvent(t), uuid.NewString()
	owner.sendFakeReceipt(transactionID).requireStatus(http.StatusOK)
	owner.deleteEventDaysAgo(31)

	owner.runPurge()

	createEvent(t).sendFakeReceipt(transactionID).requireError(http.StatusConflict, openapi.ErrorCodeReceiptUsed)
}
