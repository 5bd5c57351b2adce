package app

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

var statusOK = api.StatusJSONResponse{Status: "ok"}

type healthHandler struct {
	pool *pgxpool.Pool
}

// GetHealth implements GET /healthz.
func (healthHandler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{StatusJSONResponse: statusOK}, nil
}

// GetReadiness implements GET /readyz. It ignores the other services, since sync works without them.
func (h healthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.pool.Ping(ctx); err != nil {
		return nil, apierror.Wrap(err, api.ErrorCodeUnavailable, "the database is unreachable")
	}
	return api.GetReadiness200JSONResponse{StatusJSONResponse: statusOK}, nil
}
