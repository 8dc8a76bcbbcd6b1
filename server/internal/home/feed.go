package home

import (
	"context"

	"homespawn/internal/forum"
	"homespawn/internal/home/homeapi"
)

// GetHomeFeed returns every section of the Home screen.
func (h *Handler) GetHomeFeed(ctx context.Context, _ homeapi.GetHomeFeedRequestObject) (homeapi.GetHomeFeedResponseObject, error) {
	activeTopics, err := forum.ListActiveTopics(ctx, h.pool)
	return homeapi.GetHomeFeed200JSONResponse{ActiveTopics: activeTopics}, err
}
