package blob

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// defaultRegion is what S3-compatible stores without regions expect in a signature.
const defaultRegion = "us-east-1"

// S3Store keeps blobs as objects in one bucket of Amazon S3 or a compatible store.
type S3Store struct {
	client *s3.Client
	bucket *string
}

// NewS3Store returns an error when bucket cannot be reached. An empty endpoint means Amazon S3.
func NewS3Store(ctx context.Context, awsConfig aws.Config, endpoint, bucket string) (*S3Store, error) {
	client := s3.NewFromConfig(awsConfig, func(options *s3.Options) {
		options.Region = cmp.Or(options.Region, defaultRegion)
		// Many compatible stores refuse the checksum trailers that the SDK sends by default.
		options.RequestChecksumCalculation = aws.RequestChecksumCalculationWhenRequired
		options.ResponseChecksumValidation = aws.ResponseChecksumValidationWhenRequired
		if endpoint != "" {
			options.BaseEndpoint, options.UsePathStyle = &endpoint, true
		}
	})
	if _, err := client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &bucket}); err != nil {
		return nil, fmt.Errorf("open S3_BUCKET %q: %w", bucket, err)
	}
	return &S3Store{client: client, bucket: &bucket}, nil
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key string, content io.ReadSeeker, size int64) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: s.bucket, Key: &key, Body: content, ContentLength: &size})
	return err
}

// Open implements Store.
func (s *S3Store) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, fmt.Errorf("open blob %s: %w", key, fs.ErrNotExist)
	}
	if err != nil {
		return nil, err
	}
	openAt := func(offset int64) (io.ReadCloser, error) {
		part, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key, Range: new(fmt.Sprintf("bytes=%d-", offset))})
		if err != nil {
			return nil, err
		}
		return part.Body, nil
	}
	return &seekableStream{openAt: openAt, size: aws.ToInt64(object.ContentLength), body: object.Body}, nil
}

// Delete implements Store.
func (s *S3Store) Delete(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key})
	return err
}
