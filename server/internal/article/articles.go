package article

import (
	"context"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/article/articleapi"
	"homespawn/internal/article/articledb"
	"homespawn/internal/comment"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

const targetType = "article"

var errArticleNotFound = apierror.NewNotFound("article_not_found", "This article is no longer available")

// GetArticle returns a published article, or a draft to a moderator.
func (h *Handler) GetArticle(ctx context.Context, request articleapi.GetArticleRequestObject) (articleapi.GetArticleResponseObject, error) {
	article, err := loadArticle(ctx, h.pool, request.ID)
	return articleapi.GetArticle200JSONResponse(article), err
}

func loadArticle(ctx context.Context, db database.Executor, articleID uuid.UUID) (articleapi.Article, error) {
	row, err := articledb.New(db).GetArticle(ctx, articledb.GetArticleParams{ViewerID: viewer.GetUserID(ctx), ID: articleID})
	if err != nil {
		return articleapi.Article{}, database.ReplaceNoRows(err, errArticleNotFound)
	}
	commentCounts, err := comment.CountComments(ctx, db, targetType, []uuid.UUID{articleID})
	if err != nil {
		return articleapi.Article{}, err
	}
	author, err := user.LoadSummary(ctx, db, row.AuthorID)
	return articleapi.Article{
		ID:             row.ID,
		Kind:           articleapi.ArticleKind(row.Kind),
		Author:         author,
		Title:          row.Title,
		Summary:        row.Summary,
		Category:       row.Category,
		Body:           row.Body,
		BodyNodes:      markup.Parse(row.Body).Nodes,
		Score:          row.Score,
		Cover:          buildCover(ctx, row.CoverID, row.CoverWidth, row.CoverHeight),
		IsPublished:    !row.Draft,
		ListedAt:       row.ListedAt,
		ReadingMinutes: row.ReadingMinutes,
		CommentCount:   commentCounts[articleID],
		Revision:       row.Revision,
	}, err
}

// buildCover takes the columns of a left join with uploads, which are all nil without a cover.
func buildCover(ctx context.Context, coverID *uuid.UUID, width, height *int32) *commonapi.Image {
	if coverID == nil {
		return nil
	}
	return new(media.BuildImage(ctx, *coverID, *width, *height))
}
