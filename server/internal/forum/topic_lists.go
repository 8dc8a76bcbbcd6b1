package forum

import (
	"cmp"
	"context"
	"fmt"

	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/pagination"
	"homespawn/internal/viewer"
)

// ListTopics returns one page of topics, most recently active first.
func (h *Handler) ListTopics(ctx context.Context, request forumapi.ListTopicsRequestObject) (forumapi.ListTopicsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := listTopicRows(ctx, h.pool, request.Params, cursor)
	if err != nil {
		return nil, fmt.Errorf("list topics: %w", err)
	}
	if len(rows) == 0 && request.Params.SectionID != nil {
		if err := requireSection(ctx, h.pool, *request.Params.SectionID); err != nil {
			return nil, err
		}
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row forumdb.TopicListing) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.LastPostAt, ID: row.ID}
	})
	topics, err := buildTopics(ctx, h.pool, rows)
	return forumapi.ListTopics200JSONResponse{Items: topics, NextCursor: nextCursor}, err
}

// ListActiveTopics returns the four most recently active topics.
func ListActiveTopics(ctx context.Context, db database.Executor) ([]forumapi.Topic, error) {
	rows, err := forumdb.New(db).ListActiveTopics(ctx, viewer.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("list active topics: %w", err)
	}
	return buildTopics(ctx, db, rows)
}

func listTopicRows(ctx context.Context, db database.Executor, params forumapi.ListTopicsParams, cursor pagination.TimeCursor) ([]forumdb.TopicListing, error) {
	queries, viewerID := forumdb.New(db), viewer.GetUserID(ctx)
	filterParams := forumdb.ListUnreadTopicsParams{ViewerID: viewerID, SectionID: params.SectionID, AfterTime: cursor.Time, AfterID: cursor.ID}
	switch filter := *cmp.Or(params.Filter, new(forumapi.TopicFilterAll)); {
	case filter == forumapi.TopicFilterUnread:
		return queries.ListUnreadTopics(ctx, filterParams)
	case filter == forumapi.TopicFilterPinned:
		return queries.ListPinnedTopics(ctx, forumdb.ListPinnedTopicsParams(filterParams))
	case filter == forumapi.TopicFilterMine:
		return queries.ListOwnTopics(ctx, forumdb.ListOwnTopicsParams(filterParams))
	case filter == forumapi.TopicFilterFollowing:
		return queries.ListFollowedTopics(ctx, forumdb.ListFollowedTopicsParams(filterParams))
	case params.SectionID != nil:
		return queries.ListSectionTopics(ctx, forumdb.ListSectionTopicsParams{
			ViewerID: viewerID, SectionID: *params.SectionID, AfterTime: cursor.Time, AfterID: cursor.ID,
		})
	default:
		return queries.ListTopics(ctx, forumdb.ListTopicsParams{ViewerID: viewerID, AfterTime: cursor.Time, AfterID: cursor.ID})
	}
}
