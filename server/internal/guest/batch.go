package guest

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"

	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

// transactionTimeout exceeds the time for which lock_event lets an idle session keep the lock.
const transactionTimeout = 15 * time.Second

// batch is one /sync request in the form that the SQL function sync_batches reads.
type batch struct {
	UserID         uuid.UUID        `json:"user_id"`
	SessionVersion int              `json:"session_version"`
	Operations     []batchOperation `json:"operations"`
}

type batchOperation struct {
	operation
	AllowedRoles []openapi.Role `json:"allowed_roles"`
}

// batchOutcome is an element of the result of sync_batches.
type batchOutcome struct {
	// Error is set when the whole batch was refused.
	Error    *pgconn.PgError
	Revision int64
	Failures []struct {
		Index int
		Error *pgconn.PgError
	}
}

func (s Service) applyBatch(ctx context.Context, eventID uuid.UUID, request batch) (batchOutcome, error) {
	content, err := json.Marshal(request)
	if err != nil {
		return batchOutcome{}, err
	}
	outcome, err := s.batches.enqueueBatch(eventID, string(content), max(len(request.Operations), 1)).waitForOutcome(ctx)
	if err != nil {
		return outcome, err
	}
	if outcome.Error != nil {
		return outcome, outcome.Error
	}
	if len(outcome.Failures) < len(request.Operations) {
		s.DB.OnEventChange(eventID)
	}
	return outcome, nil
}

// commitBatches serves several requests, so it uses the context of none of them.
func (s Service) commitBatches(eventID uuid.UUID, encodedBatches []string) ([]batchOutcome, error) {
	content, err := json.Marshal(encodedBatches)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(context.Background(), transactionTimeout)
	defer cancel()
	// sync_batches switches to each user's row rules itself.
	return database.QueryDocument[[]batchOutcome](s.DB.AsSystem(ctx), "SELECT sync_batches(?, ?)", eventID, string(content))
}
