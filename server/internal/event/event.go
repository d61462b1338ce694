// Package event manages events with their tiers and guest lists.
package event

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/database"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

// Service implements the event, tier and list calls.
type Service struct {
	*platform.Dependencies
}

// ListEvents returns the events of the actor's active memberships, by start time.
func (s Service) ListEvents(ctx context.Context, actor access.Actor) (summaries []openapi.EventSummary, err error) {
	err = s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		summaries, err = database.QueryDocument[[]openapi.EventSummary](tx, `
			SELECT coalesce(json_agg(summary), '[]') FROM (
				SELECT e.document AS event, m.role, m.sync_epoch, c.total_headcount, c.checked_in_headcount
				FROM memberships m
				JOIN event_documents e ON e.id = m.event_id
				JOIN event_counters c ON c.event_id = m.event_id
				WHERE m.user_id = ?
				ORDER BY e.starts_at, e.id
			) AS summary`, actor.UserID)
		return err
	})
	return summaries, err
}

// GetEvent returns one event, with the fields that the actor may read.
func (s Service) GetEvent(ctx context.Context, actor access.Actor, eventID uuid.UUID) (event openapi.Event, err error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.ViewEvent}
	err = s.DB.ReadEvent(ctx, request, func(tx *gorm.DB) error {
		event, err = readEvent(tx, eventID)
		return err
	})
	return event, err
}

// CreateEvent creates an event with the default tiers and list. A trigger makes the actor its owner.
func (s Service) CreateEvent(ctx context.Context, actor access.Actor, input openapi.EventInput) (event openapi.Event, err error) {
	eventID := uuid.New()
	if input.ID != nil {
		eventID = *input.ID
	}
	row, finance := convertEventInput(eventID, input)
	row.OwnerID = actor.UserID

	err = s.DB.WriteEventAsNonMember(ctx, actor, eventID, func(tx *gorm.DB) error {
		for _, rows := range []any{&row, &finance, buildDefaultTiers(eventID), buildDefaultList(eventID)} {
			if err := tx.Create(rows).Error; err != nil {
				return err
			}
		}
		event, err = readEvent(tx, eventID)
		return err
	})
	if database.IsUniqueViolation(err) {
		// This is a retry after a lost response, and the user may have edited the form in between.
		return s.UpdateEvent(ctx, actor, eventID, input)
	}
	return event, err
}

// UpdateEvent replaces the editable fields of an event.
func (s Service) UpdateEvent(ctx context.Context, actor access.Actor, eventID uuid.UUID, input openapi.EventInput) (event openapi.Event, err error) {
	row, finance := convertEventInput(eventID, input)
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.EditEvent}
	err = s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
		editableColumns := []string{"name", "starts_at", "ends_at", "time_zone", "venue", "capacity", "currency"}
		if err := database.RequireAffectedRow(tx.Select(editableColumns).Updates(&row)); err != nil {
			return err
		}
		if err := database.RequireAffectedRow(tx.Select("ticket_price", "cost").Updates(&finance)); err != nil {
			return err
		}
		event, err = readEvent(tx, eventID)
		return err
	})
	return event, err
}

// DeleteEvent soft-deletes an event, which ends every member's access to it.
func (s Service) DeleteEvent(ctx context.Context, actor access.Actor, eventID uuid.UUID) error {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.DeleteEvent}
	return s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
		return database.RequireAffectedRow(tx.Model(&model.Event{ID: eventID}).Update("deleted_at", gorm.Expr("now()")))
	})
}

func readEvent(tx *gorm.DB, eventID uuid.UUID) (openapi.Event, error) {
	return database.QueryDocument[openapi.Event](tx, "SELECT document FROM event_documents WHERE id = ?", eventID)
}

// convertEventInput requires a validated input: the money rule guarantees that the amounts parse.
func convertEventInput(eventID uuid.UUID, input openapi.EventInput) (model.Event, model.EventFinance) {
	row := model.Event{
		ID:       eventID,
		Name:     strings.TrimSpace(input.Name),
		StartsAt: input.StartsAt,
		EndsAt:   input.EndsAt,
		TimeZone: input.TimeZone,
		Venue:    strings.TrimSpace(input.Venue),
		Capacity: input.Capacity,
		Currency: input.Currency,
	}
	finance := model.EventFinance{
		EventID:     eventID,
		TicketPrice: decimal.RequireFromString(input.TicketPrice),
		Cost:        decimal.RequireFromString(input.Cost),
	}
	return row, finance
}
