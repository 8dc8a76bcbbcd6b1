package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

// topicKey is the row of every statement in queries/topic_lists.sql.
type topicKey = forumdb.ListTopicKeysRow

// ListTopics returns one page of topics, most recently active first.
func (h *Handler) ListTopics(ctx context.Context, request forumapi.ListTopicsRequestObject) (forumapi.ListTopicsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	keys, err := listTopicKeys(ctx, h.pool, request.Params, cursor)
	if err != nil {
		return nil, fmt.Errorf("list topic keys: %w", err)
	}
	if len(keys) == 0 && request.Params.SectionID != nil {
		if err := requireSection(ctx, h.pool, *request.Params.SectionID); err != nil {
			return nil, err
		}
	}
	keys, nextCursor := pagination.TrimPage(keys, func(key topicKey) pagination.TimeCursor {
		return pagination.TimeCursor{Time: key.LastPostAt, ID: key.ID}
	})
	topics, err := LoadTopics(ctx, h.pool, slice.Map(keys, getTopicID))
	return forumapi.ListTopics200JSONResponse{Items: topics, NextCursor: nextCursor}, err
}

// ListActiveTopics returns the topicCount most recently active topics. topicCount is at most pagination.PageSize.
func ListActiveTopics(ctx context.Context, db database.Executor, topicCount int) ([]forumapi.Topic, error) {
	keys, err := listTopicKeys(ctx, db, forumapi.ListTopicsParams{}, pagination.NewestFirst)
	if err != nil {
		return nil, fmt.Errorf("list active topic keys: %w", err)
	}
	return LoadTopics(ctx, db, slice.Map(keys[:min(topicCount, len(keys))], getTopicID))
}

func listTopicKeys(ctx context.Context, db database.Executor, params forumapi.ListTopicsParams, cursor pagination.TimeCursor) ([]topicKey, error) {
	queries, viewerID := forumdb.New(db), viewer.GetUserID(ctx)
	switch {
	case params.Filter != nil && *params.Filter != forumapi.TopicFilterAll:
		rows, err := queries.ListFilteredTopicKeys(ctx, forumdb.ListFilteredTopicKeysParams{
			ViewerID: viewerID, SectionID: params.SectionID, FilterName: string(*params.Filter), AfterTime: cursor.Time, AfterID: cursor.ID,
		})
		return slice.Map(rows, func(row forumdb.ListFilteredTopicKeysRow) topicKey { return topicKey(row) }), err
	case params.SectionID != nil:
		rows, err := queries.ListSectionTopicKeys(ctx, forumdb.ListSectionTopicKeysParams{
			ViewerID: viewerID, SectionID: *params.SectionID, AfterTime: cursor.Time, AfterID: cursor.ID,
		})
		return slice.Map(rows, func(row forumdb.ListSectionTopicKeysRow) topicKey { return topicKey(row) }), err
	default:
		return queries.ListTopicKeys(ctx, forumdb.ListTopicKeysParams{ViewerID: viewerID, AfterTime: cursor.Time, AfterID: cursor.ID})
	}
}

func getTopicID(key topicKey) uuid.UUID {
	return key.ID
}
