package objectstore

import (
	"context"
	"errors"
	"io"

	"github.com/minio/minio-go/v7"
)

// MultipartUpload identifies an open multipart upload.
type MultipartUpload struct {
	Key string
	ID  string
}

// Part is one stored part of a multipart upload.
type Part struct {
	Number int
	ETag   string
}

// CreateMultipartUpload opens an upload whose parts become the object at key.
func (s *Store) CreateMultipartUpload(ctx context.Context, key string) (MultipartUpload, error) {
	if err := s.ensureBucket(ctx); err != nil {
		return MultipartUpload{}, err
	}
	id, err := s.core.NewMultipartUpload(ctx, s.bucket, key, minio.PutObjectOptions{})
	return MultipartUpload{Key: key, ID: id}, wrapError("create multipart upload", err)
}

// PutPart streams sizeBytes of content. Every part but the last must hold at least 5 MiB.
func (s *Store) PutPart(ctx context.Context, upload MultipartUpload, partNumber int, content io.Reader, sizeBytes int64) (Part, error) {
	part, err := s.core.PutObjectPart(ctx, s.bucket, upload.Key, upload.ID, partNumber, content, sizeBytes, minio.PutObjectPartOptions{})
	return Part{Number: partNumber, ETag: part.ETag}, wrapError("put part", err)
}

// CompleteMultipartUpload assembles parts, which are in ascending order. SeaweedFS succeeds even
// when it lacks one of them, so the caller checks the size of the object.
func (s *Store) CompleteMultipartUpload(ctx context.Context, upload MultipartUpload, parts []Part) error {
	completeParts := make([]minio.CompletePart, len(parts))
	for index, part := range parts {
		completeParts[index] = minio.CompletePart{PartNumber: part.Number, ETag: part.ETag}
	}
	_, err := s.core.CompleteMultipartUpload(ctx, s.bucket, upload.Key, upload.ID, completeParts, minio.PutObjectOptions{})
	return wrapError("complete multipart upload", err)
}

// AbortMultipartUpload discards the upload's parts. It succeeds if the upload is already closed.
func (s *Store) AbortMultipartUpload(ctx context.Context, upload MultipartUpload) error {
	err := wrapError("abort multipart upload", s.core.AbortMultipartUpload(ctx, s.bucket, upload.Key, upload.ID))
	if errors.Is(err, ErrNotFound) {
		return nil
	}
	return err
}

// ListMultipartUploads returns the open uploads whose keys start with prefix.
func (s *Store) ListMultipartUploads(ctx context.Context, prefix string) ([]MultipartUpload, error) {
	if err := s.ensureBucket(ctx); err != nil {
		return nil, err
	}
	var uploads []MultipartUpload
	var listErr error
	// minio-go leaks a goroutine unless the channel is drained.
	for info := range s.core.ListIncompleteUploads(ctx, s.bucket, prefix, true) {
		listErr = errors.Join(listErr, info.Err)
		uploads = append(uploads, MultipartUpload{Key: info.Key, ID: info.UploadID})
	}
	if listErr != nil {
		return nil, wrapError("list multipart uploads", listErr)
	}
	return uploads, nil
}
