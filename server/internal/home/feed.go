package home

import (
	"context"
	"fmt"

	"homespawn/internal/article"
	"homespawn/internal/esport"
	"homespawn/internal/forum"
	"homespawn/internal/gallery"
	"homespawn/internal/home/homeapi"
	"homespawn/internal/home/homedb"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

const (
	maxLiveMatchCount  = 8
	maxNewsCount       = 3
	maxTournamentCount = 5
)

// GetHomeFeed returns every section of the Home screen.
func (h *Handler) GetHomeFeed(ctx context.Context, _ homeapi.GetHomeFeedRequestObject) (_ homeapi.GetHomeFeedResponseObject, err error) {
	var feed homeapi.GetHomeFeed200JSONResponse
	if feed.PictureOfDay, err = gallery.LoadPictureOfDay(ctx, h.pool); err != nil {
		return nil, err
	}
	if feed.LiveMatches, err = esport.ListLiveMatches(ctx, h.pool, maxLiveMatchCount); err != nil {
		return nil, err
	}
	if feed.TopNews, err = article.ListTopNews(ctx, h.pool, maxNewsCount); err != nil {
		return nil, err
	}
	if feed.ActiveTopics, err = forum.ListActiveTopics(ctx, h.pool); err != nil {
		return nil, err
	}
	if feed.UpcomingTournaments, err = esport.ListUpcomingTournaments(ctx, h.pool, maxTournamentCount); err != nil {
		return nil, err
	}
	rows, err := homedb.New(h.pool).ListAnniversaryTopics(ctx, viewer.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("list anniversary topics: %w", err)
	}
	feed.AnniversaryTopics = slice.Map(rows, func(row homedb.ListAnniversaryTopicsRow) homeapi.AnniversaryTopic {
		return homeapi.AnniversaryTopic(row)
	})
	return feed, nil
}

// GetMenuCounts returns the figures beside the menu's entries.
func (h *Handler) GetMenuCounts(ctx context.Context, _ homeapi.GetMenuCountsRequestObject) (homeapi.GetMenuCountsResponseObject, error) {
	counts, err := homedb.New(h.pool).GetMenuCounts(ctx, viewer.GetUserID(ctx))
	return homeapi.GetMenuCounts200JSONResponse(counts), err
}
