// Package changefeed serves the pages of changes that keep a device's replica current.
package changefeed

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"ropeline/server/internal/access"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

const (
	defaultPageSize = 2000
	// Every device pulls after each check-in. Unbounded, those reads would starve the writes.
	maxConcurrentQueries = 4
)

// Page is an openapi.Changes whose documents stay in the encoding that PostgreSQL produced.
type Page struct {
	openapi.Changes
	Guests       json.RawMessage `json:"guests,omitempty"`
	EventDetails json.RawMessage `json:"event_details,omitempty"`
}

// EncodeJSON splices Guests in, because json.Marshal would scan that megabyte of valid JSON again.
func (p Page) EncodeJSON() ([]byte, error) {
	guests := p.Guests
	p.Guests = nil
	otherFields, err := json.Marshal(p)
	if err != nil {
		return nil, err
	}
	return slices.Concat([]byte(`{"guests":`), guests, []byte(","), otherFields[1:]), nil
}

// Service implements the changes call.
type Service struct {
	db         *database.DB
	querySlots *semaphore.Weighted
}

// NewService returns a Service that reads from db.
func NewService(db *database.DB) Service {
	return Service{db: db, querySlots: semaphore.NewWeighted(maxConcurrentQueries)}
}

// GetChanges returns the rows that the actor may read and that changed after params.Since.
func (s Service) GetChanges(ctx context.Context, actor access.Actor, eventID uuid.UUID, params openapi.GetChangesParams) (page Page, err error) {
	if err := s.querySlots.Acquire(ctx, 1); err != nil {
		return page, err
	}
	defer s.querySlots.Release(1)

	// get_changes switches to the actor's row rules itself.
	err = s.db.AsSystem(ctx).Raw(`
		SELECT cursor, has_more, sync_epoch, server_time, guest_count, total_headcount, checked_in_headcount, guests, event_details
		FROM get_changes(?, ?, ?, coalesce(?::bigint, 0), coalesce(?::integer, ?))`,
		actor.UserID, actor.SessionVersion, eventID, params.Since, params.Limit, defaultPageSize,
	).Row().Scan(&page.Cursor, &page.HasMore, &page.SyncEpoch, &page.ServerTime, &page.GuestCount, &page.TotalHeadcount,
		&page.CheckedInHeadcount, (*[]byte)(&page.Guests), (*[]byte)(&page.EventDetails))
	return page, err
}
