package article

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/article/articleapi"
	"homespawn/internal/article/articledb"
	"homespawn/internal/comment"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/tokenizer"
	"homespawn/internal/validation"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errScoreRequired   = apierror.NewInvalidField("score", "score_required", "Give the review a score before you publish it")
	errScoreNotAllowed = apierror.NewInvalidField("score", "score_not_allowed", "Only a review has a score")
)

// CreateArticle stores a draft or a published article, with the viewer as its author.
func (h *Handler) CreateArticle(ctx context.Context, request articleapi.CreateArticleRequestObject) (articleapi.CreateArticleResponseObject, error) {
	article, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (articleapi.Article, error) {
		return saveArticle(ctx, tx, database.GenerateID(), *request.Body)
	})
	return articleapi.CreateArticle201JSONResponse(article), err
}

// UpdateArticle replaces an article, unless another edit came after the request's revision.
func (h *Handler) UpdateArticle(ctx context.Context, request articleapi.UpdateArticleRequestObject) (articleapi.UpdateArticleResponseObject, error) {
	article, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (articleapi.Article, error) {
		revision, err := articledb.New(tx).LockArticle(ctx, request.ID)
		if err != nil {
			return articleapi.Article{}, database.ReplaceNoRows(err, errArticleNotFound)
		}
		if err := validation.RequireRevision(revision, request.Params.Revision); err != nil {
			return articleapi.Article{}, err
		}
		return saveArticle(ctx, tx, request.ID, *request.Body)
	})
	return articleapi.UpdateArticle200JSONResponse(article), err
}

// DeleteArticle deletes an article with its cover and comments.
func (h *Handler) DeleteArticle(ctx context.Context, request articleapi.DeleteArticleRequestObject) (articleapi.DeleteArticleResponseObject, error) {
	return articleapi.DeleteArticle204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if _, err := articledb.New(tx).DeleteArticle(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errArticleNotFound)
		}
		if err := comment.DeleteComments(ctx, tx, request.ID); err != nil {
			return err
		}
		return media.DetachUploads(ctx, tx, request.ID)
	})
}

func saveArticle(ctx context.Context, tx pgx.Tx, articleID uuid.UUID, input articleapi.ArticleInput) (articleapi.Article, error) {
	document, err := markup.ParseBody(input.Body)
	if err != nil {
		return articleapi.Article{}, err
	}
	if err := validateScore(input); err != nil {
		return articleapi.Article{}, err
	}
	category, err := normalizeCategory(ctx, tx, input.Kind, input.Category)
	if err != nil {
		return articleapi.Article{}, err
	}
	if err := media.ReplaceUploads(ctx, tx, visibility.Target{Type: targetType, ID: articleID}, slice.CollectNonNil(input.CoverID)); err != nil {
		return articleapi.Article{}, err
	}
	err = articledb.New(tx).SaveArticle(ctx, articledb.SaveArticleParams{
		ID:          articleID,
		Kind:        string(input.Kind),
		AuthorID:    viewer.GetUserID(ctx),
		Title:       markup.CollapseWhitespace(input.Title),
		Summary:     markup.CollapseWhitespace(input.Summary),
		Category:    category,
		Body:        input.Body,
		Score:       input.Score,
		CoverID:     input.CoverID,
		Draft:       !input.IsPublished,
		SearchTerms: tokenizer.ListIndexTerms(input.Title + " " + input.Summary + " " + document.PlainText()),
	})
	if err != nil {
		return articleapi.Article{}, fmt.Errorf("save article %s: %w", articleID, err)
	}
	return loadArticle(ctx, tx, articleID)
}

func validateScore(input articleapi.ArticleInput) error {
	switch isReview := input.Kind == articleapi.ArticleKindReview; {
	case !isReview && input.Score != nil:
		return errScoreNotAllowed
	case isReview && input.IsPublished && input.Score == nil:
		return errScoreRequired
	default:
		return nil
	}
}

// normalizeCategory returns the category in use that differs from typedCategory in case only, or else typedCategory.
func normalizeCategory(ctx context.Context, tx pgx.Tx, kind articleapi.ArticleKind, typedCategory string) (string, error) {
	typedCategory = markup.CollapseWhitespace(typedCategory)
	categories, err := articledb.New(tx).ListCategories(ctx, string(kind))
	if err != nil {
		return "", fmt.Errorf("list categories of kind %s: %w", kind, err)
	}
	for _, category := range categories {
		if strings.EqualFold(category, typedCategory) {
			return category, nil
		}
	}
	return typedCategory, nil
}
