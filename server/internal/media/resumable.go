package media

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
	"laydown/server/internal/objectstore"
)

const partSizeBytes = 8 << 20

var errPartsLost = apierror.New(api.ErrorCodeUploadIncomplete,
	"the object store does not hold the upload's parts; read the upload's state and send them again")

func (item mediaItem) getPartCount() int {
	return int((item.SizeBytes + partSizeBytes - 1) / partSizeBytes)
}

// getUploadState reports every part of a stored item as received.
func (s *Service) getUploadState(ctx context.Context, item mediaItem) (api.Upload, error) {
	partNumbers, err := queryColumn[int](ctx, s.pool, `
		SELECT number FROM generate_series(1, $2::integer) AS number
		WHERE $3 OR number IN (SELECT part_number FROM media_parts WHERE object_key = $1)
		ORDER BY number`,
		item.ObjectKey, item.getPartCount(), item.Key != nil)
	if err != nil {
		return api.Upload{}, fmt.Errorf("list the part numbers of upload %s: %w", item.ID, err)
	}
	return api.Upload{
		ID: item.ID, Key: item.Key, PartSizeBytes: partSizeBytes,
		PartCount: item.getPartCount(), ReceivedPartNumbers: partNumbers,
	}, nil
}

// putPart stores or replaces one part. It ignores a late part of a stored item.
func (s *Service) putPart(ctx context.Context, item mediaItem, partNumber int, content io.Reader) (err error) {
	if partNumber < 1 || partNumber > item.getPartCount() {
		return apierror.New(api.ErrorCodeInvalidRequest, "partNumber must be between 1 and %d, got %d", item.getPartCount(), partNumber)
	}
	if item.Key != nil {
		return nil
	}
	sizeBytes := min(partSizeBytes, item.SizeBytes-int64(partNumber-1)*partSizeBytes)
	content = newExactSizeReader(content, sizeBytes)
	if partNumber == 1 {
		if _, content, err = s.detectUploadFormat(ctx, item, content); err != nil {
			return err
		}
	}

	upload, err := s.ensureMultipartUpload(ctx, item)
	if err != nil {
		return err
	}
	part, err := s.store.PutPart(ctx, upload, partNumber, content, sizeBytes)
	if errors.Is(err, objectstore.ErrNotFound) {
		return s.restartUpload(ctx, item, upload)
	}
	if err != nil {
		return err
	}
	return s.recordPart(ctx, item, part)
}

// detectUploadFormat is detectFormat that also releases the reservation of a refused file.
func (s *Service) detectUploadFormat(ctx context.Context, item mediaItem, content io.Reader) (fileFormat, io.Reader, error) {
	format, content, err := detectFormat(item.MediaReservation, content)
	if isFormatError(err) {
		err = errors.Join(err, s.releaseReservation(ctx, item))
	}
	return format, content, err
}

// ensureMultipartUpload opens the item's upload in the object store on its first part. When
// concurrent parts each open one, the first to be recorded wins.
func (s *Service) ensureMultipartUpload(ctx context.Context, item mediaItem) (objectstore.MultipartUpload, error) {
	if item.MultipartUploadID != nil {
		return item.getMultipartUpload(), nil
	}
	opened, err := s.store.CreateMultipartUpload(ctx, item.ObjectKey)
	if err != nil {
		return objectstore.MultipartUpload{}, err
	}
	var updated mediaItem
	err = s.updateItem(ctx, item, func(tx *database.UserTx) (err error) {
		updated, err = queryItem(ctx, tx, `
			UPDATE media SET multipart_upload_id = coalesce(multipart_upload_id, $3)
			WHERE user_id = $1 AND object_key = $2
			RETURNING `+itemColumns,
			tx.UserID, item.ObjectKey, opened.ID)
		return err
	})
	if err != nil {
		return objectstore.MultipartUpload{}, err
	}
	if recorded := updated.getMultipartUpload(); recorded != opened {
		return recorded, s.store.AbortMultipartUpload(ctx, opened)
	}
	return opened, nil
}

func (item mediaItem) getMultipartUpload() objectstore.MultipartUpload {
	return objectstore.MultipartUpload{Key: item.ObjectKey, ID: *item.MultipartUploadID}
}

func (s *Service) recordPart(ctx context.Context, item mediaItem, part objectstore.Part) error {
	return s.updateItem(ctx, item, func(tx *database.UserTx) error {
		updated, err := queryItem(ctx, tx, `
			UPDATE media SET expires_at = CASE WHEN key IS NULL THEN clock_timestamp() + $3::interval END
			WHERE user_id = $1 AND object_key = $2
			RETURNING `+itemColumns,
			tx.UserID, item.ObjectKey, resumableTTL)
		if err != nil || updated.Key != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO media_parts (object_key, part_number, etag) VALUES ($1, $2, $3)
			ON CONFLICT (object_key, part_number) DO UPDATE SET etag = excluded.etag`,
			item.ObjectKey, part.Number, part.ETag)
		return err
	})
}

// restartUpload discards the record of an upload that the object store no longer holds. It always
// returns an error, which is errPartsLost if the client can send the parts again.
func (s *Service) restartUpload(ctx context.Context, item mediaItem, lost objectstore.MultipartUpload) error {
	err := s.updateItem(ctx, item, func(tx *database.UserTx) error {
		updated, err := queryItem(ctx, tx, `
			UPDATE media SET multipart_upload_id = nullif(multipart_upload_id, $3)
			WHERE user_id = $1 AND object_key = $2
			RETURNING `+itemColumns,
			tx.UserID, item.ObjectKey, lost.ID)
		// A different upload ID means that a concurrent request has already restarted the upload.
		if err != nil || updated.MultipartUploadID != nil {
			return err
		}
		_, err = tx.Exec(ctx, `DELETE FROM media_parts WHERE object_key = $1`, item.ObjectKey)
		return err
	})
	if err != nil {
		return err
	}
	return errPartsLost
}

// completeUpload assembles the parts and returns the item's key.
func (s *Service) completeUpload(ctx context.Context, item mediaItem) (string, error) {
	if item.Key != nil {
		return *item.Key, nil
	}
	if err := s.assembleObject(ctx, item); err != nil {
		// A concurrent request may have completed the upload and deleted the record of its parts.
		if current, findErr := findItem(ctx, s.pool, item.UserID, item.ID); findErr == nil && current.Key != nil {
			return *current.Key, nil
		}
		return "", err
	}
	object, err := s.store.OpenObject(ctx, item.ObjectKey)
	if err != nil {
		return "", err
	}
	defer object.Close()
	format, _, err := s.detectUploadFormat(ctx, item, object)
	if err != nil {
		return "", err
	}
	return s.attachItem(ctx, item, format)
}

func (s *Service) assembleObject(ctx context.Context, item mediaItem) error {
	rows, _ := s.pool.Query(ctx, `SELECT part_number, etag FROM media_parts WHERE object_key = $1 ORDER BY part_number`, item.ObjectKey)
	parts, err := pgx.CollectRows(rows, pgx.RowToStructByPos[objectstore.Part])
	if err != nil {
		return fmt.Errorf("list the parts of upload %s: %w", item.ID, err)
	}
	if len(parts) < item.getPartCount() || item.MultipartUploadID == nil {
		return apierror.New(api.ErrorCodeUploadIncomplete, "upload must have %d parts, got %d", item.getPartCount(), len(parts))
	}

	// ErrNotFound can mean that an interrupted request already completed the upload, and a store
	// can report success despite a lost part. The size of the object decides both cases.
	upload := item.getMultipartUpload()
	if err := s.store.CompleteMultipartUpload(ctx, upload, parts); err != nil && !errors.Is(err, objectstore.ErrNotFound) {
		return err
	}
	sizeBytes, err := s.store.GetObjectSize(ctx, item.ObjectKey)
	if err != nil && !errors.Is(err, objectstore.ErrNotFound) {
		return err
	}
	if sizeBytes != item.SizeBytes {
		return errors.Join(s.restartUpload(ctx, item, upload), s.store.AbortMultipartUpload(ctx, upload))
	}
	return nil
}
