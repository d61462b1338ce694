package httpapi

import (
	"context"
	"time"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *handlers) CheckHealth(context.Context, openapi.CheckHealthRequestObject) (openapi.CheckHealthResponseObject, error) {
	return openapi.CheckHealth200Response{}, nil
}

// GetReadiness checks PostgreSQL only: check-in and sync work without Redis, SMTP and S3.
func (h *handlers) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if h.db.Pool.PingContext(ctx) != nil {
		return nil, apierror.New(openapi.ErrorCodeUnavailable, "PostgreSQL is unreachable")
	}
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, nil
}
