package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
)

const (
	maxImageBytes     = 12_000_000
	maxVideoBytes     = 500_000_000
	maxCatchItemCount = 4

	// singleRequestTTL only has to outlast the request, which releases its reservation on failure.
	singleRequestTTL = 2 * time.Hour
	// resumableTTL runs from the latest part. A clip can wait days for Wi-Fi.
	resumableTTL = 7 * 24 * time.Hour
)

// reserveItem returns the item with the reservation's id, which it creates within the limits if
// absent. The item may already be stored.
func (s *Service) reserveItem(ctx context.Context, userID uuid.UUID, reservation api.MediaReservation, isResumable bool) (mediaItem, error) {
	if err := validateReservation(reservation); err != nil {
		return mediaItem{}, err
	}
	var item mediaItem
	err := database.WithUserLock(ctx, s.pool, userID, func(tx *database.UserTx) (err error) {
		// Expired reservations, and one with this id for a different upload, hold no slot or quota.
		err = deleteItems(ctx, s.jobs, tx, `
			expires_at <= now() OR (id = $2 AND key IS NULL
				AND (catch_id, media_type, size_bytes, is_resumable) <> ($3, $4, $5, $6))`,
			reservation.ID, reservation.CatchID, reservation.MediaType, reservation.SizeBytes, isResumable)
		if err != nil {
			return err
		}
		item, err = findItem(ctx, tx, userID, reservation.ID)
		if errors.Is(err, errItemNotFound) {
			err = s.checkLimits(ctx, tx, reservation)
		}
		if err != nil || item.Key != nil {
			return err
		}
		item, err = upsertReservation(ctx, tx, reservation, isResumable)
		return err
	})
	if err == nil && item.CatchID != reservation.CatchID {
		err = apierror.New(api.ErrorCodeInvalidRequest, "id %s belongs to a media item of another catch", item.ID)
	}
	return item, err
}

func validateReservation(reservation api.MediaReservation) error {
	maxSizeBytes := int64(maxVideoBytes)
	if reservation.MediaType == api.MediaTypePhoto {
		maxSizeBytes = maxImageBytes
	}
	switch {
	case reservation.ID == uuid.Nil || reservation.CatchID == uuid.Nil:
		return apierror.New(api.ErrorCodeInvalidRequest, "id and catchId are required")
	case !reservation.MediaType.Valid():
		return apierror.New(api.ErrorCodeInvalidRequest, "mediaType must be photo or action_camera, got %q", reservation.MediaType)
	case reservation.SizeBytes < 1:
		return apierror.New(api.ErrorCodeInvalidRequest, "sizeBytes must be at least 1, got %d", reservation.SizeBytes)
	case reservation.SizeBytes > maxSizeBytes:
		return apierror.New(api.ErrorCodeMediaTooLarge, "sizeBytes must be at most %d for mediaType %s, got %d",
			maxSizeBytes, reservation.MediaType, reservation.SizeBytes)
	}
	return nil
}

// checkLimits counts reservations as well as stored items.
func (s *Service) checkLimits(ctx context.Context, tx *database.UserTx, reservation api.MediaReservation) error {
	var hasCatch, hasPhoto bool
	var itemCount int
	var usedBytes int64
	err := tx.QueryRow(ctx, `
		SELECT
			EXISTS (SELECT FROM catches WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL),
			count(*) FILTER (WHERE catch_id = $2 AND media_type = 'photo') > 0,
			count(*) FILTER (WHERE catch_id = $2 AND media_type = 'action_camera'),
			coalesce(sum(size_bytes), 0)::bigint
		FROM media WHERE user_id = $1`,
		tx.UserID, reservation.CatchID).Scan(&hasCatch, &hasPhoto, &itemCount, &usedBytes)
	if err != nil {
		return fmt.Errorf("read media usage: %w", err)
	}

	isPhoto := reservation.MediaType == api.MediaTypePhoto
	if !isPhoto {
		itemCount++
	}
	// A new photo replaces the previous one, so photos share one slot.
	if isPhoto || hasPhoto {
		itemCount++
	}
	switch {
	case !hasCatch:
		return apierror.New(api.ErrorCodeNotFound, "catch %s does not exist", reservation.CatchID)
	case !isPhoto && !tx.IsPro:
		return apierror.New(api.ErrorCodeProRequired, "mediaType action_camera requires Pro")
	case itemCount > maxCatchItemCount:
		return apierror.New(api.ErrorCodeMediaLimit, "a catch holds at most %d media items", maxCatchItemCount)
	case usedBytes+reservation.SizeBytes > s.quotaBytes:
		return apierror.New(api.ErrorCodeStorageQuota, "sizeBytes %d exceeds the storage quota: %d of %d bytes are used",
			reservation.SizeBytes, usedBytes, s.quotaBytes)
	}
	return nil
}

// upsertReservation inserts the reservation or extends its expiry.
func upsertReservation(ctx context.Context, tx *database.UserTx, reservation api.MediaReservation, isResumable bool) (mediaItem, error) {
	ttl := singleRequestTTL
	if isResumable {
		ttl = resumableTTL
	}
	return queryItem(ctx, tx, `
		INSERT INTO media (user_id, id, catch_id, media_type, size_bytes, is_resumable, object_key, expires_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, clock_timestamp() + $8::interval)
		ON CONFLICT (user_id, id) DO UPDATE SET expires_at = excluded.expires_at
		RETURNING `+itemColumns,
		tx.UserID, reservation.ID, reservation.CatchID, reservation.MediaType, reservation.SizeBytes,
		isResumable, getUserPrefix(tx.UserID)+uuid.NewString(), ttl)
}

// releaseReservation frees the slot and quota of a failed upload. A different expiry means that a
// retry has taken over the reservation, which then stays.
func (s *Service) releaseReservation(ctx context.Context, item mediaItem) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	return database.WithUserLock(ctx, s.pool, item.UserID, func(tx *database.UserTx) error {
		return deleteItems(ctx, s.jobs, tx, `object_key = $2 AND expires_at = $3`, item.ObjectKey, item.ExpiresAt)
	})
}
