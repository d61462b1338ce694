package guest

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

// batchOperation is an element of the array that the SQL function sync_operations reads.
type batchOperation struct {
	operation
	AllowedRoles []openapi.Role `json:"allowed_roles"`
}

// batchOutcome is the result of the SQL function sync_operations.
type batchOutcome struct {
	Revision int64
	Failures []struct {
		Index    int
		SQLState string
		Hint     string
		Message  string
	}
}

// SyncOperations applies a batch in order, in one transaction. A failed operation gets an error
// result and does not affect the others.
func (s Service) SyncOperations(ctx context.Context, actor access.Actor, request openapi.SyncRequest) (openapi.SyncReply, error) {
	results := make([]openapi.OperationResult, len(request.Operations))
	batch := make([]batchOperation, 0, len(request.Operations))
	var resultIndexes []int
	for index, encoded := range request.Operations {
		decoded, err := decodeOperation(encoded)
		if err != nil {
			results[index] = buildFailureResult(ctx, readOperationID(encoded), err)
			continue
		}
		results[index] = openapi.OperationResult{OpID: decoded.OpID, Status: http.StatusOK}
		batch = append(batch, batchOperation{decoded, access.GetAllowedRoles(permissionsByKind[decoded.Kind])})
		resultIndexes = append(resultIndexes, index)
	}

	outcome, err := s.applyBatch(ctx, actor, request.EventID, batch)
	if err != nil {
		return openapi.SyncReply{}, err
	}
	for _, failure := range outcome.Failures {
		cause := &pgconn.PgError{Code: failure.SQLState, Hint: failure.Hint, Message: failure.Message}
		results[resultIndexes[failure.Index]] = buildFailureResult(ctx, batch[failure.Index].OpID, cause)
	}
	return openapi.SyncReply{Revision: outcome.Revision, Results: results}, nil
}

func (s Service) applyBatch(ctx context.Context, actor access.Actor, eventID uuid.UUID, batch []batchOperation) (batchOutcome, error) {
	encodedBatch, err := json.Marshal(batch)
	if err != nil {
		return batchOutcome{}, err
	}
	// sync_operations switches to the actor's row rules itself.
	outcome, err := database.QueryDocument[batchOutcome](s.DB.AsSystem(ctx),
		"SELECT to_json(sync_operations(?, ?, ?, ?))", actor.UserID, actor.SessionVersion, eventID, string(encodedBatch))
	if err == nil && len(outcome.Failures) < len(batch) {
		s.DB.OnEventChange(eventID)
	}
	return outcome, err
}

func buildFailureResult(ctx context.Context, operationID string, cause error) openapi.OperationResult {
	failure := database.ConvertError(cause)
	if failure == nil {
		slog.ErrorContext(ctx, "operation failed", "op_id", operationID, "error", cause)
		failure = apierror.New(openapi.ErrorCodeInternalError, "operation could not be stored")
	}
	return openapi.OperationResult{OpID: operationID, Status: failure.Status(), Error: &failure.ErrorDetail}
}
