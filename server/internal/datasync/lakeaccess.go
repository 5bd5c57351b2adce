package datasync

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
)

var (
	errLakeLimit    = apierror.New(api.ErrorCodeLakeLimit, "a free account is limited to 1 lake")
	errLakeReadOnly = apierror.New(api.ErrorCodeProRequired, "a free account can use only its active lake")
	errProFields    = apierror.New(api.ErrorCodeProRequired,
		"a free account cannot change clarity, depthType, structureTags, notes or customSpots")
)

// freeLake is the one lake that a user without Pro may edit and plan: the active lake or, when the
// activeLakeId preference names no undeleted lake, the oldest. Its zero value means no lakes.
type freeLake struct {
	id       uuid.UUID
	isActive bool
	// lakeCount counts all undeleted lakes. It exceeds 1 after a downgrade.
	lakeCount int
}

func findFreeLake(ctx context.Context, db database.Querier, userID uuid.UUID) (freeLake, error) {
	var lake freeLake
	err := db.QueryRow(ctx, `
		SELECT lakes.id, preferences.value IS NOT NULL AS is_active, count(*) OVER ()
		FROM lakes
		LEFT JOIN preferences ON preferences.user_id = $1
			AND preferences.key = 'activeLakeId' AND preferences.value = lakes.id::text
		WHERE lakes.user_id = $1 AND lakes.deleted_at IS NULL
		ORDER BY is_active DESC, lakes.created_at, lakes.id
		LIMIT 1`,
		userID).Scan(&lake.id, &lake.isActive, &lake.lakeCount)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return freeLake{}, fmt.Errorf("find the free lake: %w", err)
	}
	return lake, nil
}

// GetUsableLake returns a lake that the user may plan. The error has code not_found for an absent
// or deleted lake, and pro_required for one that a downgrade made read-only.
func GetUsableLake(ctx context.Context, db database.Querier, user api.User, lakeID uuid.UUID) (api.Lake, error) {
	var lake api.Lake
	err := db.QueryRow(ctx, `SELECT document FROM lakes WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL`,
		user.ID, lakeID).Scan(&lake)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Lake{}, apierror.New(api.ErrorCodeNotFound, "lake %s does not exist", lakeID)
	}
	if err != nil {
		return api.Lake{}, fmt.Errorf("read lake %s: %w", lakeID, err)
	}
	if user.IsPro {
		return lake, nil
	}
	free, err := findFreeLake(ctx, db, user.ID)
	if err != nil {
		return api.Lake{}, err
	}
	if free.id != lakeID {
		return api.Lake{}, errLakeReadOnly
	}
	return lake, nil
}

// checkFreeLakeSwitch refuses to move a free user's activeLakeId off a lake that still exists.
func checkFreeLakeSwitch(ctx context.Context, tx *database.UserTx, lakeID string) error {
	free, err := findFreeLake(ctx, tx, tx.UserID)
	switch {
	case err != nil:
		return err
	case !free.isActive || lakeID == free.id.String():
		return nil
	case free.lakeCount > 1:
		return errLakeReadOnly
	case lakeID != "":
		// The device activated a second lake, which is rejected too.
		return errLakeLimit
	default:
		return nil
	}
}

// applyFreeLakeRules checks a free user's write to lake, and copies the stored Pro fields into it.
func applyFreeLakeRules(ctx context.Context, tx *database.UserTx, lake *api.Lake) error {
	stored := api.Lake{StructureTags: &[]api.StructureTag{}, CustomSpots: &[]api.CustomSpot{}}
	err := tx.QueryRow(ctx, `SELECT document FROM lakes WHERE user_id = $1 AND id = $2`, tx.UserID, lake.ID).Scan(&stored)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read lake %s: %w", lake.ID, err)
	}
	isAddition := errors.Is(err, pgx.ErrNoRows) || stored.DeletedAt != nil
	free, err := findFreeLake(ctx, tx, tx.UserID)
	if err != nil {
		return err
	}

	hasProEdit := hasNewProValues(*lake, stored)
	lake.Clarity, lake.DepthType, lake.Notes = stored.Clarity, stored.DepthType, stored.Notes
	lake.StructureTags, lake.CustomSpots = stored.StructureTags, stored.CustomSpots

	switch {
	case lake.DeletedAt != nil:
		return nil
	case reflect.DeepEqual(*lake, stored):
		// After an epoch change, a device pushes its unchanged read-only lakes too.
		return nil
	case isAddition && free.lakeCount > 0:
		return errLakeLimit
	case !isAddition && lake.ID != free.id:
		return errLakeReadOnly
	case hasProEdit:
		// Accepting the rest would discard what was typed offline before Pro expired. A rejected
		// record stays on the device.
		return errProFields
	default:
		return nil
	}
}

// hasNewProValues reports whether lake has a non-empty Pro field that differs from stored.
func hasNewProValues(lake, stored api.Lake) bool {
	return isNewValue(lake.Clarity, stored.Clarity) ||
		isNewValue(lake.DepthType, stored.DepthType) ||
		isNewValue(lake.Notes, stored.Notes) ||
		isNewList(*lake.StructureTags, *stored.StructureTags) ||
		isNewList(*lake.CustomSpots, *stored.CustomSpots)
}

func isNewValue[T ~string](value, stored *T) bool {
	return value != nil && *value != "" && (stored == nil || *value != *stored)
}

func isNewList[T comparable](list, stored []T) bool {
	return len(list) > 0 && !slices.Equal(list, stored)
}
