package profile

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"homespawn/internal/media"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/profile/profiledb"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

// GetProfileStory returns a user's counts and events by year. All of it is derived from other features' rows.
func (h *Handler) GetProfileStory(ctx context.Context, request profileapi.GetProfileStoryRequestObject) (profileapi.GetProfileStoryResponseObject, error) {
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	queries := profiledb.New(h.pool)
	countRows, err := queries.ListStoryCounts(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("list story counts of user %s: %w", request.ID, err)
	}
	eventRows, err := queries.ListStoryEvents(ctx, profiledb.ListStoryEventsParams{UserID: request.ID, ViewerID: viewer.GetUserID(ctx)})
	if err != nil {
		return nil, fmt.Errorf("list story events of user %s: %w", request.ID, err)
	}
	return profileapi.GetProfileStory200JSONResponse{Years: groupByYear(ctx, countRows, eventRows)}, nil
}

func groupByYear(ctx context.Context, countRows []profiledb.ListStoryCountsRow, eventRows []profiledb.ListStoryEventsRow) []profileapi.StoryYear {
	storyYears := map[int32]*profileapi.StoryYear{}
	getStoryYear := func(year int32) *profileapi.StoryYear {
		if storyYears[year] == nil {
			storyYears[year] = &profileapi.StoryYear{Year: year, Counts: []profileapi.StoryCount{}, Events: []profileapi.StoryEvent{}}
		}
		return storyYears[year]
	}
	for _, row := range countRows {
		storyYear := getStoryYear(row.Year)
		storyYear.Counts = append(storyYear.Counts, profileapi.StoryCount{Kind: profileapi.StoryCountKind(row.Kind), Count: row.Count})
	}
	for _, row := range eventRows {
		storyYear := getStoryYear(int32(row.OccurredAt.Year()))
		storyYear.Events = append(storyYear.Events, profileapi.StoryEvent{
			Kind:       profileapi.StoryEventKind(row.Kind),
			OccurredAt: row.OccurredAt,
			RefID:      row.RefID,
			Name:       row.Name,
			Detail:     row.Detail,
			ImageURL:   media.BuildThumbnailURL(ctx, row.ImageID),
		})
	}
	return slice.Map(slices.Sorted(maps.Keys(storyYears)), func(year int32) profileapi.StoryYear { return *storyYears[year] })
}
