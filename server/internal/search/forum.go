package search

import (
	"context"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/pagination"
	"homespawn/internal/search/searchapi"
	"homespawn/internal/search/searchdb"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

func findPosts(ctx context.Context, db database.Executor, criteria criteria) ([]match, *string, error) {
	queries := searchdb.New(db)
	postIDs, err := phases{scanRecentRows: queries.FindRecentPostIDs, readIndex: queries.FindIndexedPostIDs}.findIDs(ctx, criteria)
	if err != nil || len(postIDs) == 0 {
		return nil, nil, err
	}
	rows, err := queries.ListPostsByID(ctx, postIDs)
	rows, nextCursor := pagination.TrimPage(rows, func(row searchdb.ListPostsByIDRow) uuid.UUID { return row.ID })
	return slice.Map(rows, func(row searchdb.ListPostsByIDRow) match {
		return match{userID: row.AuthorID, plainText: markup.Parse(row.Body).PlainText(), result: searchapi.SearchResult{
			ID: row.ID, Title: row.Title, CreatedAt: row.CreatedAt, Category: &row.SectionTitle, TopicID: &row.TopicID, PostNumber: &row.PostNumber,
		}}
	}), nextCursor, err
}

func findTopics(ctx context.Context, db database.Executor, criteria criteria) ([]match, *string, error) {
	queries := searchdb.New(db)
	topicIDs, err := buildTopicPhases(queries).findIDs(ctx, criteria)
	if err != nil || len(topicIDs) == 0 {
		return nil, nil, err
	}
	rows, err := queries.ListTopicsByID(ctx, searchdb.ListTopicsByIDParams{ViewerID: viewer.GetUserID(ctx), Ids: topicIDs})
	rows, nextCursor := pagination.TrimPage(rows, func(row searchdb.ListTopicsByIDRow) uuid.UUID { return row.ID })
	return slice.Map(rows, func(row searchdb.ListTopicsByIDRow) match {
		return match{userID: row.AuthorID, plainText: markup.Parse(row.Body).PlainText(), result: searchapi.SearchResult{
			ID: row.ID, Title: row.Title, CreatedAt: row.CreatedAt, Category: &row.SectionTitle, ReplyCount: &row.ReplyCount,
		}}
	}), nextCursor, err
}

func buildTopicPhases(queries *searchdb.Queries) phases {
	return phases{
		scanRecentRows: func(ctx context.Context, params scanParams) ([]uuid.UUID, error) {
			return queries.FindRecentTopicIDs(ctx, searchdb.FindRecentTopicIDsParams{
				ViewerID: params.ViewerID, SearchQuery: params.SearchQuery, MinID: params.MinID, BeforeID: params.BeforeID,
				AuthorID: params.AuthorID, SectionID: params.SectionID, ScannedRowCount: params.ScannedRowCount,
			})
		},
		readIndex: func(ctx context.Context, params indexParams) ([]uuid.UUID, error) {
			return queries.FindIndexedTopicIDs(ctx, searchdb.FindIndexedTopicIDsParams(params))
		},
	}
}
