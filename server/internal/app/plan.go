package app

import (
	"fmt"

	"laydown/server/internal/catalog"
	"laydown/server/internal/plan"
)

type (
	catalogHandler = catalog.Handler
	planHandler    = plan.Handler
)

// planHandlers serves /catalog and /plans.
type planHandlers struct {
	*catalogHandler
	*planHandler
}

func newPlanHandlers(deps Dependencies) (planHandlers, error) {
	data, err := catalog.Load()
	if err != nil {
		return planHandlers{}, fmt.Errorf("load the catalog: %w", err)
	}
	handler, err := catalog.NewHandler(data)
	if err != nil {
		return planHandlers{}, err
	}
	return planHandlers{handler, plan.NewHandler(deps.Pool, data, deps.Weather, deps.Logger)}, nil
}
