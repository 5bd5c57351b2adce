package plan

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
	"laydown/server/internal/plan/engine"
)

// freePlanCreditCount is the number of plans that a free account gets in its lifetime.
const freePlanCreditCount = 5

var errPlanLimit = apierror.New(api.ErrorCodePlanLimit, "a free account is limited to %d plans", freePlanCreditCount)

func checkCredits(isPro bool, usedCreditCount int) error {
	if !isPro && usedCreditCount >= freePlanCreditCount {
		return errPlanLimit
	}
	return nil
}

// savePlan stores plan and charges a free user's credit in one transaction. If a concurrent request
// has stored the same ID, it returns that plan and charges nothing.
func savePlan(ctx context.Context, pool *pgxpool.Pool, plan api.Plan) (api.Plan, error) {
	err := database.WithUserLock(ctx, pool, plan.UserID, func(tx *database.UserTx) error {
		inserted, err := tx.Exec(ctx, `
			INSERT INTO plans (user_id, id, revision, document) VALUES ($1, $2, $3, $4)
			ON CONFLICT (user_id, id) DO NOTHING`,
			plan.UserID, plan.ID, tx.NextRevision(), plan)
		if err != nil {
			return fmt.Errorf("insert plan %s: %w", plan.ID, err)
		}
		if inserted.RowsAffected() == 0 {
			plan, _, err = findPlan(ctx, tx, plan.UserID, plan.ID)
			return err
		}
		return chargeCredit(ctx, tx)
	})
	return plan, err
}

func chargeCredit(ctx context.Context, tx *database.UserTx) error {
	if err := checkCredits(tx.IsPro, tx.PlanCreditsUsed); err != nil || tx.IsPro {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE users SET plan_credits_used = plan_credits_used + 1 WHERE id = $1`, tx.UserID); err != nil {
		return fmt.Errorf("charge a plan credit: %w", err)
	}
	return nil
}

func findPlan(ctx context.Context, db database.Querier, userID, planID uuid.UUID) (plan api.Plan, isFound bool, err error) {
	err = db.QueryRow(ctx, `SELECT document FROM plans WHERE user_id = $1 AND id = $2`, userID, planID).Scan(&plan)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Plan{}, false, nil
	}
	if err != nil {
		return api.Plan{}, false, fmt.Errorf("read plan %s: %w", planID, err)
	}
	return plan, true, nil
}

func listConfidenceBaits(ctx context.Context, db database.Querier, userID uuid.UUID) ([]api.ConfidenceBait, error) {
	var baits []api.ConfidenceBait
	err := db.QueryRow(ctx, `SELECT json_agg(document) FROM confidence_baits WHERE user_id = $1 AND deleted_at IS NULL`,
		userID).Scan(&baits)
	if err != nil {
		return nil, fmt.Errorf("list confidence baits: %w", err)
	}
	return baits, nil
}

func countCatchesByLure(ctx context.Context, db database.Querier, userID, lakeID uuid.UUID, season api.Season) (engine.History, error) {
	var history engine.History
	err := db.QueryRow(ctx, `
		SELECT json_object_agg(lure_id, catch_count)
		FROM (
			SELECT lure_id, sum(catch_count) AS catch_count
			FROM catch_counts
			WHERE user_id = $1 AND lake_id = $2 AND season = $3
				AND species IN ('largemouth', 'smallmouth', 'spotted')
			GROUP BY lure_id
		) AS counts`,
		userID, lakeID, season).Scan(&history)
	if err != nil {
		return nil, fmt.Errorf("count the catches on lake %s: %w", lakeID, err)
	}
	return history, nil
}
