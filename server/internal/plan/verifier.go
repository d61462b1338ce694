// Package plan moves an event from the free plan to the full plan.
package plan

import (
	"context"

	"github.com/google/uuid"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

// ReceiptVerifier checks a store receipt with the store that issued it.
type ReceiptVerifier interface {
	// VerifyReceipt returns the store's unique id of the purchase that paid for eventID.
	VerifyReceipt(ctx context.Context, eventID uuid.UUID, receipt string) (transactionID string, err error)
}

// RejectingVerifier is the release verifier. No store is integrated, so it can verify no receipt.
type RejectingVerifier struct{}

// VerifyReceipt always fails with invalid_receipt.
func (RejectingVerifier) VerifyReceipt(context.Context, uuid.UUID, string) (string, error) {
	return "", apierror.New(openapi.ErrorCodeInvalidReceipt, "receipt cannot be verified: no store is configured")
}
