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
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/tokenizer"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errScoreRequired   = apierror.NewInvalidField("score", "score_required", "Give the review a score before you publish it")
	errScoreNotAllowed = apierror.NewInvalidField("score", "score_not_allowed", "Only a review has a score")
	errEditConflict    = apierror.NewRuleViolation("edit_conflict", "Someone else has changed this article in the meantime")
)

// CreateArticle stores a draft or a published article, with the viewer as its author.
func (h *Handler) CreateArticle(ctx context.Context, request articleapi.CreateArticleRequestObject) (articleapi.CreateArticleResponseObject, error) {
	article, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (articleapi.Article, error) {
		content, err := prepareContent(ctx, tx, database.GenerateID(), *request.Body)
		if err != nil {
			return articleapi.Article{}, err
		}
		err = articledb.New(tx).CreateArticle(ctx, articledb.CreateArticleParams{
			ID:          content.ID,
			Kind:        content.Kind,
			AuthorID:    viewer.GetUserID(ctx),
			Title:       content.Title,
			Summary:     content.Summary,
			Category:    content.Category,
			Body:        content.Body,
			Score:       content.Score,
			CoverID:     content.CoverID,
			Draft:       content.Draft,
			SearchTerms: content.SearchTerms,
		})
		if err != nil {
			return articleapi.Article{}, fmt.Errorf("create article %s: %w", content.ID, err)
		}
		return loadArticle(ctx, tx, content.ID)
	})
	return articleapi.CreateArticle201JSONResponse(article), err
}

// UpdateArticle replaces an article, unless another edit came after the request's revision.
func (h *Handler) UpdateArticle(ctx context.Context, request articleapi.UpdateArticleRequestObject) (articleapi.UpdateArticleResponseObject, error) {
	article, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (articleapi.Article, error) {
		if err := replaceContent(ctx, tx, request); err != nil {
			return articleapi.Article{}, err
		}
		return loadArticle(ctx, tx, request.ID)
	})
	return articleapi.UpdateArticle200JSONResponse(article), err
}

// DeleteArticle deletes an article, after which its cover and comments are unreadable.
func (h *Handler) DeleteArticle(ctx context.Context, request articleapi.DeleteArticleRequestObject) (articleapi.DeleteArticleResponseObject, error) {
	return articleapi.DeleteArticle204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if _, err := articledb.New(tx).DeleteArticle(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errArticleNotFound)
		}
		return replaceCover(ctx, tx, request.ID, nil)
	})
}

func replaceContent(ctx context.Context, tx pgx.Tx, request articleapi.UpdateArticleRequestObject) error {
	revision, err := articledb.New(tx).LockArticle(ctx, request.ID)
	if err != nil {
		return database.ReplaceNoRows(err, errArticleNotFound)
	}
	if revision != request.Params.Revision {
		return errEditConflict
	}
	content, err := prepareContent(ctx, tx, request.ID, *request.Body)
	if err != nil {
		return err
	}
	return articledb.New(tx).UpdateArticle(ctx, content)
}

// prepareContent validates input, attaches its cover to articleID, and returns the column values.
func prepareContent(ctx context.Context, tx pgx.Tx, articleID uuid.UUID, input articleapi.ArticleInput) (content articledb.UpdateArticleParams, err error) {
	document, err := markup.ParseBody(input.Body)
	if err != nil {
		return content, err
	}
	if err := validateScore(input); err != nil {
		return content, err
	}
	category, err := normalizeCategory(ctx, tx, input.Kind, input.Category)
	if err != nil {
		return content, err
	}
	return articledb.UpdateArticleParams{
		ID:          articleID,
		Kind:        string(input.Kind),
		Title:       markup.CollapseWhitespace(input.Title),
		Summary:     markup.CollapseWhitespace(input.Summary),
		Category:    category,
		Body:        input.Body,
		Score:       input.Score,
		CoverID:     input.CoverID,
		Draft:       !input.IsPublished,
		SearchTerms: tokenizer.ListIndexTerms(input.Title + " " + input.Summary + " " + document.PlainText()),
	}, replaceCover(ctx, tx, articleID, input.CoverID)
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

func replaceCover(ctx context.Context, tx pgx.Tx, articleID uuid.UUID, coverID *uuid.UUID) error {
	return media.ReplaceUploads(ctx, tx, visibility.Target{Type: targetType, ID: articleID}, media.CollectIDs(coverID))
}
