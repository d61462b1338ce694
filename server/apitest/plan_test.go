package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func (c *eventClient) requestUpgrade() {
	c.t.Helper()
	c.post(c.getPath("/plan/upgrade-request"), nil).requireStatus(http.StatusOK)
}

func (c *eventClient) cancelUpgrade() {
	c.t.Helper()
	c.delete(c.getPath("/plan/upgrade-request")).requireStatus(http.StatusOK)
}

func (c *eventClient) sendFakeReceipt(transactionID string) apiResponse {
	return c.post(c.getPath("/plan/receipts"), openapi.ReceiptRequest{Receipt: "fake-receipt:" + c.eventID.String() + ":" + transactionID})
}

func (c *eventClient) getPlan() openapi.Plan {
	c.t.Helper()
	return c.getChanges(0).EventDetails.Event.Plan
}

func TestPlanOfferHasTheConfiguredFeeAndContact(t *testing.T) {
	t.Parallel()
	door := createEvent(t).addMember(openapi.RoleDoor)

	offer := decodeBody[openapi.PlanOffer](door.get(door.getPath("/plan")).requireStatus(http.StatusOK))

	assert.Equal(t, openapi.PlanOffer{Plan: "free", Fee: "29", FeeCurrency: "EUR", BillingContact: "billing@ropeline.example"}, offer)
}

func TestUpgradeRequestReachesAnotherMembersChangeFeed(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	cursor := door.getChanges(0).Cursor

	owner.requestUpgrade()

	assert.Equal(t, openapi.PlanUpgradePending, door.getChanges(cursor).EventDetails.Event.Plan)
}

func TestCancelledUpgradeReturnsToFree(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.requestUpgrade()

	owner.cancelUpgrade()

	assert.Equal(t, openapi.PlanFree, owner.getPlan())
}

func TestReceiptUpgradesAnEventWhoseRequestWasCancelled(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.requestUpgrade()
	owner.cancelUpgrade()

	owner.sendFakeReceipt(uuid.NewString()).requireStatus(http.StatusOK)

	assert.Equal(t, openapi.PlanFull, owner.getPlan())
}

func TestFullPlanSurvivesALateRequestOrCancellation(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.setFullPlan()

	owner.requestUpgrade()
	owner.cancelUpgrade()

	assert.Equal(t, openapi.PlanFull, owner.getPlan())
}

func TestRepeatedReceiptSucceedsForTheSameEvent(t *testing.T) {
	t.Parallel()
	owner, transactionID := createEvent(t), uuid.NewString()
	owner.sendFakeReceipt(transactionID).requireStatus(http.StatusOK)

	owner.sendFakeReceipt(transactionID).requireStatus(http.StatusOK)
}

func TestPurchaseUpgradesOnlyOneEvent(t *testing.T) {
	t.Parallel()
	first, second, transactionID := createEvent(t), createEvent(t), uuid.NewString()
	first.sendFakeReceipt(transactionID).requireStatus(http.StatusOK)

	second.sendFakeReceipt(transactionID).requireError(http.StatusConflict, openapi.ErrorCodeReceiptUsed)

	assert.Equal(t, openapi.PlanFree, second.getPlan())
}

func TestInvalidReceiptLeavesTheUpgradePending(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.requestUpgrade()

	owner.sendFakeReceipt("").requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidReceipt)

	assert.Equal(t, openapi.PlanUpgradePending, owner.getPlan())
}
