package filestore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"homespawn/internal/config"
)

type s3Store struct {
	client *s3.Client
	bucket string
}

func newS3Store(settings config.Storage) (Store, error) {
	if settings.S3Endpoint == "" || settings.S3AccessKeyID == "" || settings.S3SecretAccessKey == "" {
		return nil, errors.New("S3_BUCKET requires S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.S3Endpoint,
		Region:       settings.S3Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.S3AccessKeyID, settings.S3SecretAccessKey, ""),
		UsePathStyle: true,
		// Some S3-compatible stores save a trailing checksum as part of the object.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return s3Store{client: client, bucket: settings.S3Bucket}, nil
}

func (s s3Store) PutFile(ctx context.Context, key string, content io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, Body: content})
	return err
}

func (s s3Store) OpenFile(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	head, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NotFound](err); isMissing {
		return nil, fmt.Errorf("open object %s: %w", key, fs.ErrNotExist)
	}
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	openRange := func(offset int64) (io.ReadCloser, error) {
		input := &s3.GetObjectInput{Bucket: &s.bucket, Key: &key, Range: new(fmt.Sprintf("bytes=%d-", offset))}
		object, err := s.client.GetObject(ctx, input)
		if err != nil {
			return nil, fmt.Errorf("read object %s at offset %d: %w", key, offset, err)
		}
		return object.Body, nil
	}
	return &rangeReader{size: aws.ToInt64(head.ContentLength), openRange: openRange}, nil
}

func (s s3Store) DeleteFile(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key})
	return err
}

// rangeReader makes an object seekable: the first Read after a Seek starts a ranged request.
type rangeReader struct {
	size      int64
	offset    int64
	body      io.ReadCloser
	openRange func(offset int64) (io.ReadCloser, error)
}

func (r *rangeReader) Read(buffer []byte) (byteCount int, err error) {
	if r.offset >= r.size {
		return 0, io.EOF
	}
	if r.body == nil {
		if r.body, err = r.openRange(r.offset); err != nil {
			return 0, err
		}
	}
	byteCount, err = r.body.Read(buffer)
	r.offset += int64(byteCount)
	return byteCount, err
}

func (r *rangeReader) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += r.offset
	case io.SeekEnd:
		offset += r.size
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek to negative offset %d", offset)
	}
	r.offset = offset
	return offset, r.Close()
}

func (r *rangeReader) Close() error {
	if r.body == nil {
		return nil
	}
	body := r.body
	r.body = nil
	return body.Close()
}
