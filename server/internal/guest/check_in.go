package guest

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

type checkInCandidate struct {
	ID          uuid.UUID
	CheckedInAt time.Time
	HasArrived  bool
	IsEventFull bool
	IsListFull  bool
}

// CreateCheckIn checks a guest in now. Unlike an operation from /sync, which records an entry that
// already happened, it refuses a duplicate and an unconfirmed entry over capacity.
func (s Service) CreateCheckIn(ctx context.Context, actor access.Actor, eventID uuid.UUID, request openapi.CheckInRequest) (guest openapi.Guest, err error) {
	err = s.DB.WriteEvent(ctx, buildRequest(actor, eventID, createCheckInKind), func(tx *gorm.DB) error {
		candidate, err := findCandidate(tx, eventID, request)
		if err != nil {
			return err
		}
		if err := checkAdmission(candidate, request.OverCapacityConfirmed != nil && *request.OverCapacityConfirmed); err != nil {
			return err
		}
		err = applyOperation(tx, eventID, createCheckInKind, openapi.CheckInCreateRow{
			ID:                    uuid.New(),
			GuestID:               candidate.ID,
			CheckedInAt:           time.Now(),
			AdmittedCount:         request.AdmittedCount,
			OverCapacityConfirmed: request.OverCapacityConfirmed,
		})
		if err != nil {
			return err
		}
		guest, err = readGuest(tx, eventID, candidate.ID)
		return err
	})
	return guest, err
}

// UndoCheckIn undoes one entry. Row rules limit door staff to their own entries.
func (s Service) UndoCheckIn(ctx context.Context, actor access.Actor, eventID, checkInID uuid.UUID) error {
	return s.DB.WriteEvent(ctx, buildRequest(actor, eventID, undoCheckInKind), func(tx *gorm.DB) error {
		return applyOperation(tx, eventID, undoCheckInKind, openapi.RowReference{ID: checkInID})
	})
}

func findCandidate(tx *gorm.DB, eventID uuid.UUID, request openapi.CheckInRequest) (candidate checkInCandidate, err error) {
	query := tx.Table("guests g").
		Select(`g.id, g.checked_in_at, g.arrived_count > g.plus_ones AS has_arrived,
			c.checked_in_headcount >= e.capacity AS is_event_full, l.headcount >= l.capacity IS TRUE AS is_list_full`).
		Joins("JOIN events e ON e.id = g.event_id").
		Joins("JOIN event_counters c ON c.event_id = g.event_id").
		Joins("JOIN guest_lists l ON l.id = g.list_id").
		Where("g.event_id = ? AND g.deleted_at IS NULL", eventID)
	if request.GuestID != nil {
		query = query.Where("g.id = ?", *request.GuestID)
	} else {
		query = query.Where("g.qr_code = ?", request.QrCode)
	}
	err = query.Take(&candidate).Error
	return candidate, err
}

func checkAdmission(candidate checkInCandidate, isOverCapacityConfirmed bool) error {
	if candidate.HasArrived {
		return apierror.New(openapi.ErrorCodeAlreadyCheckedIn, "guest %s checked in at %s",
			candidate.ID, candidate.CheckedInAt.UTC().Format(time.RFC3339))
	}
	if (candidate.IsEventFull || candidate.IsListFull) && !isOverCapacityConfirmed {
		return apierror.New(openapi.ErrorCodeOverCapacity, "the event or the guest's list is full, and over_capacity_confirmed is not true")
	}
	return nil
}
