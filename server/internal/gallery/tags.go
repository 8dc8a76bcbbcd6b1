package gallery

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/commonapi"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

// The values of user_tags.status.
const (
	tagSuggested = "suggested"
	tagConfirmed = "confirmed"
	tagDeclined  = "declined"
	tagRemoved   = "removed"
)

// ListUserTags returns one page of the tags that the viewer sees on a photo or a demo, oldest first.
func (h *Handler) ListUserTags(ctx context.Context, request galleryapi.ListUserTagsRequestObject) (galleryapi.ListUserTagsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TimeCursor{})
	if err != nil {
		return nil, err
	}
	rows, err := gallerydb.New(h.pool).ListUserTags(ctx, gallerydb.ListUserTagsParams{
		ViewerID: viewer.GetUserID(ctx), TargetID: request.Params.TargetID, AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list tags of %s: %w", request.Params.TargetID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row gallerydb.UserTag) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	users, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row gallerydb.UserTag) uuid.UUID { return row.UserID }))
	tags := slice.Map(rows, func(row gallerydb.UserTag) galleryapi.UserTag { return buildTag(row, users[row.UserID]) })
	return galleryapi.ListUserTags200JSONResponse{Items: tags, NextCursor: nextCursor}, err
}

// ListTagSuggestions returns one page of the suggestions that wait for the viewer's answer, newest first.
func (h *Handler) ListTagSuggestions(ctx context.Context, request galleryapi.ListTagSuggestionsRequestObject) (galleryapi.ListTagSuggestionsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := gallerydb.New(h.pool).ListTagSuggestions(ctx, gallerydb.ListTagSuggestionsParams{
		ViewerID: viewer.GetUserID(ctx), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list tag suggestions: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row gallerydb.ListTagSuggestionsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	suggesters, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row gallerydb.ListTagSuggestionsRow) uuid.UUID { return row.SuggesterID }))
	suggestions := slice.Map(rows, func(row gallerydb.ListTagSuggestionsRow) galleryapi.TagSuggestion {
		targetType := galleryapi.UserTagTargetTypeDemo
		if row.ImageID != nil {
			targetType = galleryapi.UserTagTargetTypePhoto
		}
		return galleryapi.TagSuggestion{
			ID:           row.ID,
			Suggester:    suggesters[row.SuggesterID],
			TargetType:   targetType,
			TargetID:     row.TargetID,
			Title:        row.Title,
			Year:         row.Year,
			ThumbnailURL: media.BuildThumbnailURL(ctx, row.ImageID),
			CreatedAt:    row.CreatedAt,
		}
	})
	return galleryapi.ListTagSuggestions200JSONResponse{Items: suggestions, NextCursor: nextCursor}, err
}

func buildTag(row gallerydb.UserTag, taggedUser commonapi.UserSummary) galleryapi.UserTag {
	return galleryapi.UserTag{ID: row.ID, User: taggedUser, IsConfirmed: row.Status == tagConfirmed}
}
