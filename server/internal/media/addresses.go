package media

import (
	"context"

	"github.com/google/uuid"

	"homespawn/internal/commonapi"
	"homespawn/internal/httpapi"
)

// BuildFileURL returns the address of the full-size file of uploadID.
func BuildFileURL(ctx context.Context, uploadID uuid.UUID) string {
	return httpapi.GetBaseURL(ctx) + "/media/" + uploadID.String()
}

// BuildThumbnailURL returns the address of the thumbnail of a nullable upload column, or nil.
func BuildThumbnailURL(ctx context.Context, uploadID *uuid.UUID) *string {
	if uploadID == nil {
		return nil
	}
	return new(BuildFileURL(ctx, *uploadID) + "/thumbnail")
}

// BuildImage returns the API form of an uploads row.
func BuildImage(ctx context.Context, uploadID uuid.UUID, width, height int32) commonapi.Image {
	return commonapi.Image{
		ID:           uploadID,
		URL:          BuildFileURL(ctx, uploadID),
		ThumbnailURL: *BuildThumbnailURL(ctx, &uploadID),
		Width:        width,
		Height:       height,
	}
}

// buildFileKey spreads files over 256 directories by the last two digits of uploadID, which are random.
func buildFileKey(uploadID uuid.UUID) string {
	name := uploadID.String()
	return name[len(name)-2:] + "/" + name
}

func buildThumbnailKey(uploadID uuid.UUID) string {
	return buildFileKey(uploadID) + "-thumbnail"
}
