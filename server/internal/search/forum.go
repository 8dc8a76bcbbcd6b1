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

func findTopics(ctx context.Context, db database.Executor, criteria criteria) ([]match, *string, error) {
	minID, beforeID, err := criteria.decodeIDRange()
	if err != nil {
		return nil, nil, err
	}
	rows, err := searchdb.New(db).SearchTopics(ctx, searchdb.SearchTopicsParams{
		ViewerID: viewer.GetUserID(ctx), SearchQuery: criteria.searchQuery, MinID: minID, BeforeID: beforeID,
		AuthorID: criteria.AuthorID, SectionID: criteria.SectionID,
	})
	rows, nextCursor := pagination.TrimPage(rows, func(row searchdb.SearchTopicsRow) uuid.UUID { return row.ID })
	return slice.Map(rows, func(row searchdb.SearchTopicsRow) match {
		return match{userID: row.AuthorID, plainText: markup.Parse(row.Body).PlainText(), result: searchapi.SearchResult{
			ID: row.ID, Title: row.Title, CreatedAt: row.CreatedAt, Category: &row.SectionTitle, ReplyCount: &row.ReplyCount,
		}}
	}), nextCursor, err
}

func findPosts(ctx context.Context, db database.Executor, criteria criteria) ([]match, *string, error) {
	postIDs, err := findPostIDs(ctx, db, criteria)
	if err != nil || len(postIDs) == 0 {
		return nil, nil, err
	}
	postIDs, nextCursor := pagination.TrimPage(postIDs, func(postID uuid.UUID) uuid.UUID { return postID })
	rows, err := searchdb.New(db).ListPostsByID(ctx, postIDs)
	return slice.Map(rows, func(row searchdb.ListPostsByIDRow) match {
		return match{userID: row.AuthorID, plainText: markup.Parse(row.Body).PlainText(), result: searchapi.SearchResult{
			ID: row.ID, Title: row.Title, CreatedAt: row.CreatedAt, Category: &row.SectionTitle, TopicID: &row.TopicID, PostNumber: &row.PostNumber,
		}}
	}), nextCursor, err
}

// findPostIDs scans the newest posts, where a common word fills the page at once. Otherwise the matches
// are few, and it takes them all from the indexes.
func findPostIDs(ctx context.Context, db database.Executor, criteria criteria) ([]uuid.UUID, error) {
	minID, beforeID, err := criteria.decodeIDRange()
	if err != nil {
		return nil, err
	}
	queries, viewerID := searchdb.New(db), viewer.GetUserID(ctx)
	postIDs, err := queries.FindRecentPostIDs(ctx, searchdb.FindRecentPostIDsParams{
		ViewerID: viewerID, SearchQuery: criteria.searchQuery, MinID: minID, BeforeID: beforeID, AuthorID: criteria.AuthorID, SectionID: criteria.SectionID,
	})
	if err != nil || len(postIDs) > pagination.PageSize {
		return postIDs, err
	}
	return queries.FindIndexedPostIDs(ctx, searchdb.FindIndexedPostIDsParams{
		ViewerID: viewerID, SearchQuery: criteria.searchQuery, MinID: minID, BeforeID: beforeID, AuthorID: criteria.AuthorID, SectionID: criteria.SectionID,
	})
}
