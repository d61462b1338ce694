// Package spreadsheet converts CSV and XLSX files to cell texts, and exports guests in both formats.
package spreadsheet

import (
	"bytes"
	"context"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

// A conversion holds a whole table in memory and occupies a core that check-ins also need.
const maxConcurrentConversions = 2

var zipSignature = []byte("PK\x03\x04")

// Service implements the parse and export calls.
type Service struct {
	db              *database.DB
	conversionSlots *semaphore.Weighted
}

// NewService returns a Service that reads from db.
func NewService(db *database.DB) Service {
	return Service{db: db, conversionSlots: semaphore.NewWeighted(maxConcurrentConversions)}
}

// ParseFile returns the cells of content, whose format is recognised by its signature.
// An empty sheetName selects a workbook's first visible sheet that is not a title page.
func (s Service) ParseFile(ctx context.Context, actor access.Actor, eventID uuid.UUID, content []byte, sheetName string) (openapi.SpreadsheetRows, error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.EditGuests}
	if err := s.acquireSlot(ctx, request); err != nil {
		return openapi.SpreadsheetRows{}, err
	}
	defer s.conversionSlots.Release(1)

	if bytes.HasPrefix(content, zipSignature) {
		return readXLSX(ctx, content, sheetName)
	}
	rows, err := readCSV(content)
	return openapi.SpreadsheetRows{Rows: rows}, err
}

// acquireSlot authorizes first, so that a forbidden request never waits in the queue.
func (s Service) acquireSlot(ctx context.Context, request database.EventRequest) error {
	if _, err := s.db.AuthorizeRequest(ctx, request); err != nil {
		return err
	}
	if s.conversionSlots.Acquire(ctx, 1) != nil {
		return apierror.New(openapi.ErrorCodeUnavailable, "all %d conversion slots stayed busy until the request's deadline", maxConcurrentConversions)
	}
	return nil
}
