package plan

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

// Service implements the plan calls and the confirm-upgrade command.
type Service struct {
	*platform.Dependencies
	Verifier ReceiptVerifier
}

// GetOffer returns the event's plan with the flat fee.
func (s Service) GetOffer(ctx context.Context, actor access.Actor, eventID uuid.UUID) (offer openapi.PlanOffer, err error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.ViewEvent}
	err = s.DB.ReadEvent(ctx, request, func(tx *gorm.DB) error {
		offer, err = s.readOffer(tx, eventID)
		return err
	})
	return offer, err
}

// RequestUpgrade moves a free event to upgrade_pending, and leaves any other plan as it is.
func (s Service) RequestUpgrade(ctx context.Context, actor access.Actor, eventID uuid.UUID) (openapi.PlanOffer, error) {
	return s.changePlan(ctx, actor, eventID, openapi.PlanFree, openapi.PlanUpgradePending)
}

// CancelUpgrade moves a pending event back to free, and leaves any other plan as it is.
func (s Service) CancelUpgrade(ctx context.Context, actor access.Actor, eventID uuid.UUID) (openapi.PlanOffer, error) {
	return s.changePlan(ctx, actor, eventID, openapi.PlanUpgradePending, openapi.PlanFree)
}

// RedeemReceipt moves the event to the full plan. It needs no pending request, because a store can
// complete a purchase after the owner has cancelled the request.
func (s Service) RedeemReceipt(ctx context.Context, actor access.Actor, eventID uuid.UUID, receipt string) (openapi.PlanOffer, error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.ChangePlan}
	if _, err := s.DB.AuthorizeRequest(ctx, request); err != nil {
		return openapi.PlanOffer{}, err
	}
	// A verifier calls its store, so it runs before the event is locked.
	transactionID, err := s.Verifier.VerifyReceipt(ctx, eventID, receipt)
	if err != nil {
		return openapi.PlanOffer{}, err
	}
	err = s.DB.WriteEventAsSystem(ctx, eventID, func(tx *gorm.DB) error {
		if err := recordRedemption(tx, eventID, transactionID); err != nil {
			return err
		}
		return setFullPlan(tx, eventID)
	})
	return s.buildOffer(openapi.PlanFull), err
}

func (s Service) changePlan(ctx context.Context, actor access.Actor, eventID uuid.UUID, from, to openapi.Plan) (offer openapi.PlanOffer, err error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.ChangePlan}
	err = s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
		if err := tx.Model(&model.Event{}).Where("id = ? AND plan = ?", eventID, from).Update("plan", to).Error; err != nil {
			return err
		}
		offer, err = s.readOffer(tx, eventID)
		return err
	})
	return offer, err
}

func (s Service) readOffer(tx *gorm.DB, eventID uuid.UUID) (openapi.PlanOffer, error) {
	var event model.Event
	err := tx.Select("plan").Take(&event, "id = ?", eventID).Error
	return s.buildOffer(event.Plan), err
}

func (s Service) buildOffer(plan openapi.Plan) openapi.PlanOffer {
	billing := s.Config.Billing
	return openapi.PlanOffer{Plan: plan, Fee: billing.Fee.String(), FeeCurrency: billing.FeeCurrency, BillingContact: billing.Contact}
}

// recordRedemption accepts a repeat for the same event, which is a retry after a lost response.
func recordRedemption(tx *gorm.DB, eventID uuid.UUID, transactionID string) error {
	result := tx.Exec(`
		INSERT INTO redeemed_receipts (transaction_id, event_id) VALUES (?, ?)
		ON CONFLICT (transaction_id) DO UPDATE SET event_id = excluded.event_id
		WHERE redeemed_receipts.event_id = excluded.event_id`, transactionID, eventID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apierror.New(openapi.ErrorCodeReceiptUsed, "receipt was redeemed for another event")
	}
	return result.Error
}

func setFullPlan(tx *gorm.DB, eventID uuid.UUID) error {
	event := tx.Model(&model.Event{}).Where("id = ? AND deleted_at IS NULL", eventID)
	return database.RequireAffectedRow(event.Update("plan", openapi.PlanFull))
}
