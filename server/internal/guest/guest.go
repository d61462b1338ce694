// Package guest applies operations on guests and check-ins. The rules are in the SQL function
// apply_operation, which both /sync and the direct calls use.
package guest

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

// Service implements the guest, check-in and sync calls.
type Service struct {
	*platform.Dependencies
	batches *batchQueue
}

// NewService returns a Service. A server needs one, so that its /sync requests share a queue.
func NewService(dependencies *platform.Dependencies) Service {
	service := Service{Dependencies: dependencies}
	service.batches = newBatchQueue(service.commitBatches)
	return service
}

// GetGuest returns a guest who is listed or has a standing check-in.
func (s Service) GetGuest(ctx context.Context, actor access.Actor, eventID, guestID uuid.UUID) (guest openapi.Guest, err error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.ViewEvent}
	err = s.DB.ReadEvent(ctx, request, func(tx *gorm.DB) error {
		guest, err = readGuest(tx, eventID, guestID)
		return err
	})
	return guest, err
}

// CreateGuest adds one guest.
func (s Service) CreateGuest(ctx context.Context, actor access.Actor, eventID uuid.UUID, row openapi.GuestCreateRow) (guest openapi.Guest, err error) {
	err = s.DB.WriteEvent(ctx, buildRequest(actor, eventID, createGuestKind), func(tx *gorm.DB) error {
		if err := applyOperation(tx, eventID, createGuestKind, assignCodes(row)); err != nil {
			return err
		}
		guest, err = readGuest(tx, eventID, row.ID)
		return err
	})
	return guest, err
}

// UpdateGuest changes the fields that are present.
func (s Service) UpdateGuest(ctx context.Context, actor access.Actor, eventID, guestID uuid.UUID, fields openapi.GuestFields) (guest openapi.Guest, err error) {
	err = s.DB.WriteEvent(ctx, buildRequest(actor, eventID, updateGuestKind), func(tx *gorm.DB) error {
		if err := UpdateFields(tx, eventID, guestID, fields); err != nil {
			return err
		}
		guest, err = readGuest(tx, eventID, guestID)
		return err
	})
	return guest, err
}

// DeleteGuest soft-deletes a guest. Their standing check-ins still count.
func (s Service) DeleteGuest(ctx context.Context, actor access.Actor, eventID, guestID uuid.UUID) error {
	return s.DB.WriteEvent(ctx, buildRequest(actor, eventID, deleteGuestKind), func(tx *gorm.DB) error {
		return applyOperation(tx, eventID, deleteGuestKind, openapi.RowReference{ID: guestID})
	})
}

// UpdateFields applies a guests.update operation in tx, which must hold the event's lock.
func UpdateFields(tx *gorm.DB, eventID, guestID uuid.UUID, fields openapi.GuestFields) error {
	row := struct {
		openapi.RowReference
		openapi.GuestFields
	}{openapi.RowReference{ID: guestID}, fields}
	return applyOperation(tx, eventID, updateGuestKind, row)
}

func buildRequest(actor access.Actor, eventID uuid.UUID, kind operationKind) database.EventRequest {
	return database.EventRequest{Actor: actor, EventID: eventID, Permission: permissionsByKind[kind]}
}

func applyOperation(tx *gorm.DB, eventID uuid.UUID, kind operationKind, row any) error {
	encoded, err := json.Marshal(operation{OpID: uuid.NewString(), Kind: kind, Row: row, CreatedAt: time.Now()})
	if err != nil {
		return err
	}
	return tx.Exec("SELECT apply_operation(?, ?)", eventID, string(encoded)).Error
}

func readGuest(tx *gorm.DB, eventID, guestID uuid.UUID) (openapi.Guest, error) {
	return database.QueryDocument[openapi.Guest](tx,
		"SELECT document FROM guest_documents WHERE event_id = ? AND id = ? AND NOT is_tombstone", eventID, guestID)
}
