// Package objectstore keeps objects in one bucket of an S3-compatible store.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"sync/atomic"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

var (
	// ErrNotFound means that the store lacks the object, the multipart upload or one of its parts.
	ErrNotFound = errors.New("not found in the object store")
	// ErrUnavailable is wrapped by every other failed request.
	ErrUnavailable = errors.New("object store request failed")
)

// maxAttemptCount is low because the app and the job queue retry too.
const maxAttemptCount = 3

// Config locates a bucket.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Bucket          string `env:"S3_BUCKET" envDefault:"laydown"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Store is safe for concurrent use.
type Store struct {
	core      *minio.Core
	bucket    string
	hasBucket atomic.Bool
}

// New returns a Store without making a request, so the server can start while the store is down.
func New(config Config) (*Store, error) {
	endpoint, err := url.Parse(config.Endpoint)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return nil, fmt.Errorf("S3_ENDPOINT must be an http or https URL, got %q", config.Endpoint)
	}
	core, err := minio.NewCore(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(config.AccessKeyID, config.SecretAccessKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     config.Region,
		MaxRetries: maxAttemptCount,
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client: %w", err)
	}
	return &Store{core: core, bucket: config.Bucket}, nil
}

// PutObject streams sizeBytes of content to key in one request.
func (s *Store) PutObject(ctx context.Context, key string, content io.Reader, sizeBytes int64) error {
	if err := s.ensureBucket(ctx); err != nil {
		return err
	}
	_, err := s.core.Client.PutObject(ctx, s.bucket, key, content, sizeBytes, minio.PutObjectOptions{DisableMultipart: true})
	return wrapError("put object", err)
}

// OpenObject returns a reader that requests only the ranges that are read. The caller closes it.
func (s *Store) OpenObject(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	object, err := s.core.Client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, wrapError("get object", err)
	}
	// GetObject is lazy. Stat reports a failure before the caller writes a response header.
	if _, err := object.Stat(); err != nil {
		_ = object.Close()
		return nil, wrapError("stat object", err)
	}
	return object, nil
}

// GetObjectSize returns the size in bytes of the object at key.
func (s *Store) GetObjectSize(ctx context.Context, key string) (int64, error) {
	info, err := s.core.StatObject(ctx, s.bucket, key, minio.StatObjectOptions{})
	return info.Size, wrapError("stat object", err)
}

// ensureBucket creates the bucket on first use.
func (s *Store) ensureBucket(ctx context.Context) error {
	if s.hasBucket.Load() {
		return nil
	}
	exists, err := s.core.BucketExists(ctx, s.bucket)
	if err != nil {
		return wrapError("find bucket", err)
	}
	if !exists {
		err := s.core.MakeBucket(ctx, s.bucket, minio.MakeBucketOptions{})
		code := minio.ToErrorResponse(err).Code
		if err != nil && code != minio.BucketAlreadyExists && code != minio.BucketAlreadyOwnedByYou {
			return wrapError("create bucket", err)
		}
	}
	s.hasBucket.Store(true)
	return nil
}

// wrapError returns nil for a nil err.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	switch minio.ToErrorResponse(err).Code {
	case minio.NoSuchKey, minio.NoSuchUpload, minio.InvalidPart:
		return fmt.Errorf("%s: %w: %w", operation, ErrNotFound, err)
	default:
		return fmt.Errorf("%s: %w: %w", operation, ErrUnavailable, err)
	}
}
