// Package plan serves POST /plans: it loads the inputs of the engine, stores the resulting plan
// and counts credits.
package plan

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/account"
	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/catalog"
	"laydown/server/internal/datasync"
	"laydown/server/internal/plan/engine"
	"laydown/server/internal/requestctx"
	"laydown/server/internal/weather"
)

// Handler serves POST /plans.
type Handler struct {
	pool    *pgxpool.Pool
	catalog *catalog.Catalog
	weather weather.Provider
	logger  *slog.Logger
}

// NewHandler returns a Handler.
func NewHandler(pool *pgxpool.Pool, data *catalog.Catalog, provider weather.Provider, logger *slog.Logger) *Handler {
	return &Handler{pool: pool, catalog: data, weather: provider, logger: logger}
}

// GeneratePlan returns a ready plan, or a failed one that is neither stored nor counted.
func (h *Handler) GeneratePlan(ctx context.Context, request api.GeneratePlanRequestObject) (api.GeneratePlanResponseObject, error) {
	plan, err := h.findOrCreatePlan(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.GeneratePlan200JSONResponse(plan), nil
}

func (h *Handler) findOrCreatePlan(ctx context.Context, request api.PlanRequest) (api.Plan, error) {
	// The user is read before the repeated ID. In the other order, a concurrent request with the
	// same ID could spend the last credit in between, and this one would be refused.
	user, err := account.GetUser(ctx, h.pool, requestctx.GetUserID(ctx))
	if err != nil {
		return api.Plan{}, err
	}
	planID := uuid.New()
	if request.ID != nil {
		planID = *request.ID
		if stored, isFound, err := findPlan(ctx, h.pool, user.ID, planID); isFound || err != nil {
			return stored, err
		}
	}

	input, err := h.loadInput(ctx, user, request)
	if err != nil {
		return api.Plan{}, err
	}
	plan, err := h.buildPlan(ctx, input)
	if err != nil {
		return api.Plan{}, err
	}
	plan.ID, plan.UserID, plan.CreatedAt = planID, user.ID, input.Now
	if plan.Status == api.PlanStatusFailed {
		return plan, nil
	}
	return savePlan(ctx, h.pool, plan)
}

// loadInput checks that user may make request, and returns every input but the weather.
func (h *Handler) loadInput(ctx context.Context, user api.User, request api.PlanRequest) (engine.Input, error) {
	if request.LakeID == uuid.Nil {
		return engine.Input{}, apierror.New(api.ErrorCodeInvalidRequest, "lakeId is required")
	}
	lake, err := datasync.GetUsableLake(ctx, h.pool, user, request.LakeID)
	if err != nil {
		return engine.Input{}, err
	}
	input, err := parseRequest(request, user, lake, time.Now().UTC().Truncate(time.Millisecond))
	if err != nil {
		return engine.Input{}, err
	}
	if err := checkCredits(user.IsPro, user.PlanCreditsUsed); err != nil {
		return engine.Input{}, err
	}
	if input.ConfidenceBaits, err = listConfidenceBaits(ctx, h.pool, user.ID); err != nil {
		return engine.Input{}, err
	}
	season := h.catalog.GetSeasonPeriod(lake.Region, input.Date).Season
	if input.History, err = countCatchesByLure(ctx, h.pool, user.ID, lake.ID, season); err != nil {
		return engine.Input{}, err
	}
	return input, nil
}

func (h *Handler) buildPlan(ctx context.Context, input engine.Input) (api.Plan, error) {
	err := loadWeather(ctx, h.weather, &input)
	if errors.Is(err, weather.ErrUnavailable) {
		h.logger.WarnContext(ctx, "plan failed", "error", err)
		plan := engine.NewEmptyPlan(input, h.catalog.GetSeasonPeriod(input.Lake.Region, input.Date))
		plan.Status, plan.FailureCode = api.PlanStatusFailed, new(api.ErrorCodeWeatherUnavailable)
		return plan, nil
	}
	if err != nil {
		return api.Plan{}, err
	}
	return engine.BuildPlan(h.catalog, input), nil
}
