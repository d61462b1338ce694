package standin

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

// ReceiptVerifier accepts the receipts of the app's fake Billing.
type ReceiptVerifier struct{}

// VerifyReceipt accepts "fake-receipt:<eventID>:<transactionID>".
func (ReceiptVerifier) VerifyReceipt(_ context.Context, eventID uuid.UUID, receipt string) (string, error) {
	transactionID, hasPrefix := strings.CutPrefix(receipt, "fake-receipt:"+eventID.String()+":")
	if !hasPrefix || transactionID == "" {
		return "", apierror.New(openapi.ErrorCodeInvalidReceipt, "receipt is not a fake receipt for event_id %s", eventID)
	}
	return transactionID, nil
}
