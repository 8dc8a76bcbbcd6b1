package article

import (
	"context"
	"fmt"

	"homespawn/internal/article/articleapi"
	"homespawn/internal/article/articledb"
	"homespawn/internal/database"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

// listFilter selects the articles of a list. A nil category selects all.
type listFilter struct {
	kind     articleapi.ArticleKind
	category *string
	isDraft  bool
}

// ListArticles returns one page of the published articles of a kind, newest first.
func (h *Handler) ListArticles(ctx context.Context, request articleapi.ListArticlesRequestObject) (articleapi.ListArticlesResponseObject, error) {
	page, err := loadPage(ctx, h.pool, listFilter{kind: request.Params.Kind, category: request.Params.Category}, request.Params.After)
	return articleapi.ListArticles200JSONResponse(page), err
}

// ListArticleDrafts returns one page of the unpublished articles of a kind, newest first.
func (h *Handler) ListArticleDrafts(ctx context.Context, request articleapi.ListArticleDraftsRequestObject) (articleapi.ListArticleDraftsResponseObject, error) {
	page, err := loadPage(ctx, h.pool, listFilter{kind: request.Params.Kind, isDraft: true}, request.Params.After)
	return articleapi.ListArticleDrafts200JSONResponse(page), err
}

// ListArticleCategories returns the categories in use for a kind, the most used first.
func (h *Handler) ListArticleCategories(ctx context.Context, request articleapi.ListArticleCategoriesRequestObject) (articleapi.ListArticleCategoriesResponseObject, error) {
	categories, err := articledb.New(h.pool).ListCategories(ctx, string(request.Params.Kind))
	return articleapi.ListArticleCategories200JSONResponse{Items: categories}, err
}

// ListTopNews returns the articleCount newest published news, in one query.
func ListTopNews(ctx context.Context, db database.Executor, articleCount int) ([]articleapi.ArticleSummary, error) {
	return listSummaries(ctx, db, listFilter{kind: articleapi.ArticleKindNews}, pagination.NewestFirst, articleCount)
}

func loadPage(ctx context.Context, db database.Executor, filter listFilter, after *string) (articleapi.ArticlePage, error) {
	cursor, err := pagination.DecodeCursor(after, pagination.NewestFirst)
	if err != nil {
		return articleapi.ArticlePage{}, err
	}
	items, err := listSummaries(ctx, db, filter, cursor, pagination.PageSize+1)
	items, nextCursor := pagination.TrimPage(items, func(item articleapi.ArticleSummary) pagination.TimeCursor {
		return pagination.TimeCursor{Time: item.ListedAt, ID: item.ID}
	})
	return articleapi.ArticlePage{Items: items, NextCursor: nextCursor}, err
}

func listSummaries(ctx context.Context, db database.Executor, filter listFilter, cursor pagination.TimeCursor, rowCount int) ([]articleapi.ArticleSummary, error) {
	rows, err := articledb.New(db).ListArticles(ctx, articledb.ListArticlesParams{
		ViewerID: viewer.GetUserID(ctx), Kind: string(filter.kind), Category: filter.category, Draft: filter.isDraft,
		AfterTime: cursor.Time, AfterID: cursor.ID, RowCount: int64(rowCount),
	})
	if err != nil {
		return nil, fmt.Errorf("list articles of kind %s: %w", filter.kind, err)
	}
	return slice.Map(rows, func(row articledb.ListArticlesRow) articleapi.ArticleSummary {
		return articleapi.ArticleSummary{
			ID:             row.ID,
			Kind:           articleapi.ArticleKind(row.Kind),
			Title:          row.Title,
			Summary:        row.Summary,
			Category:       row.Category,
			Score:          row.Score,
			Cover:          buildCover(ctx, row.CoverID, row.CoverWidth, row.CoverHeight),
			IsPublished:    !row.Draft,
			ListedAt:       row.ListedAt,
			ReadingMinutes: row.ReadingMinutes,
			CommentCount:   row.CommentCount,
		}
	}), nil
}
