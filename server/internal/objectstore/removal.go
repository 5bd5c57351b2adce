package objectstore

import (
	"context"
	"iter"
	"time"

	"github.com/minio/minio-go/v7"
)

// Object is one entry of a listing.
type Object struct {
	Key        string
	ModifiedAt time.Time
}

// ListObjects yields the objects whose keys start with prefix. An error ends the sequence.
func (s *Store) ListObjects(ctx context.Context, prefix string) iter.Seq2[Object, error] {
	return func(yield func(Object, error) bool) {
		if err := s.ensureBucket(ctx); err != nil {
			yield(Object{}, err)
			return
		}
		for info := range s.core.ListObjectsIter(ctx, s.bucket, minio.ListObjectsOptions{Prefix: prefix, Recursive: true}) {
			if !yield(Object{Key: info.Key, ModifiedAt: info.LastModified}, wrapError("list objects", info.Err)) || info.Err != nil {
				return
			}
		}
		// minio-go ends a canceled listing without an error.
		if err := ctx.Err(); err != nil {
			yield(Object{}, wrapError("list objects", err))
		}
	}
}

// RemoveObject succeeds if no object is at key.
func (s *Store) RemoveObject(ctx context.Context, key string) error {
	return wrapError("remove object", s.core.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{}))
}

// RemovePrefix aborts the open uploads whose keys start with prefix and then removes the objects.
// In the other order, an upload could complete between the two steps.
func (s *Store) RemovePrefix(ctx context.Context, prefix string) error {
	uploads, err := s.ListMultipartUploads(ctx, prefix)
	if err != nil {
		return err
	}
	for _, upload := range uploads {
		if err := s.AbortMultipartUpload(ctx, upload); err != nil {
			return err
		}
	}
	for object, err := range s.ListObjects(ctx, prefix) {
		if err != nil {
			return err
		}
		if err := s.RemoveObject(ctx, object.Key); err != nil {
			return err
		}
	}
	return nil
}
