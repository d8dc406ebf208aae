package main

import (
	"context"
	"fmt"

	awsconfig "github.com/aws/aws-sdk-go-v2/config"

	"awning/internal/blob"
	"awning/internal/config"
)

// openBlobStore takes the credentials and region of S3 from the AWS SDK's usual sources, such as AWS_ACCESS_KEY_ID.
func openBlobStore(ctx context.Context, settings config.Config) (blob.Store, error) {
	if settings.S3Bucket == "" {
		return blob.NewDiskStore(settings.StorageDirectory)
	}
	awsConfig, err := awsconfig.LoadDefaultConfig(ctx)
	if err != nil {
		return nil, fmt.Errorf("load the AWS configuration: %w", err)
	}
	return blob.NewS3Store(ctx, awsConfig, settings.S3Endpoint, settings.S3Bucket)
}
