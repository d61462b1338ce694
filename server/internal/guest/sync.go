package guest

import (
	"context"
	"log/slog"
	"net/http"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

// SyncOperations applies a batch in order, in one transaction. A failed operation gets an error
// result and does not affect the others.
func (s Service) SyncOperations(ctx context.Context, actor access.Actor, request openapi.SyncRequest) (openapi.SyncReply, error) {
	results := make([]openapi.OperationResult, len(request.Operations))
	operations := make([]batchOperation, 0, len(request.Operations))
	var resultIndexes []int
	for index, encoded := range request.Operations {
		decoded, err := decodeOperation(encoded)
		if err != nil {
			results[index] = buildFailureResult(ctx, readOperationID(encoded), err)
			continue
		}
		results[index] = openapi.OperationResult{OpID: decoded.OpID, Status: http.StatusOK}
		operations = append(operations, batchOperation{decoded, access.GetAllowedRoles(permissionsByKind[decoded.Kind])})
		resultIndexes = append(resultIndexes, index)
	}

	outcome, err := s.applyBatch(ctx, request.EventID, batch{actor.UserID, actor.SessionVersion, operations})
	if err != nil {
		return openapi.SyncReply{}, err
	}
	for _, failure := range outcome.Failures {
		results[resultIndexes[failure.Index]] = buildFailureResult(ctx, operations[failure.Index].OpID, failure.Error)
	}
	return openapi.SyncReply{Revision: outcome.Revision, Results: results}, nil
}

func buildFailureResult(ctx context.Context, operationID string, cause error) openapi.OperationResult {
	failure := database.ConvertError(cause)
	if failure == nil {
		slog.ErrorContext(ctx, "operation failed", "op_id", operationID, "error", cause)
		failure = apierror.New(openapi.ErrorCodeInternalError, "operation could not be stored")
	}
	return openapi.OperationResult{OpID: operationID, Status: failure.Status(), Error: &failure.ErrorDetail}
}
