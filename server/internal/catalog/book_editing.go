package catalog

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/catalog/catalogdb"
	"homespawn/internal/database"
	"homespawn/internal/markup"
)

const lastPosition int32 = math.MaxInt32

var errChapterConflict = apierror.NewRuleViolation("edit_conflict", "Another editor has changed this chapter. Copy your text, then open the chapter again")

// CreateBookChapter inserts a chapter, and renumbers those after it.
func (h *Handler) CreateBookChapter(ctx context.Context, request catalogapi.CreateBookChapterRequestObject) (catalogapi.CreateBookChapterResponseObject, error) {
	chapter, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (catalogapi.BookChapter, error) {
		queries := catalogdb.New(tx)
		if err := queries.LockBook(ctx); err != nil {
			return catalogapi.BookChapter{}, fmt.Errorf("lock book: %w", err)
		}
		return saveChapter(ctx, queries, database.GenerateID(), *request.Body, lastPosition)
	})
	return catalogapi.CreateBookChapter201JSONResponse(chapter), err
}

// UpdateBookChapter replaces the fields of a chapter, unless another edit came first.
func (h *Handler) UpdateBookChapter(ctx context.Context, request catalogapi.UpdateBookChapterRequestObject) (catalogapi.UpdateBookChapterResponseObject, error) {
	chapter, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (catalogapi.BookChapter, error) {
		queries := catalogdb.New(tx)
		if err := queries.LockBook(ctx); err != nil {
			return catalogapi.BookChapter{}, fmt.Errorf("lock book: %w", err)
		}
		stored, err := queries.GetChapter(ctx, request.ID)
		if err != nil {
			return catalogapi.BookChapter{}, database.ReplaceNoRows(err, errChapterNotFound)
		}
		if stored.Revision != request.Body.Revision {
			return catalogapi.BookChapter{}, errChapterConflict
		}
		return saveChapter(ctx, queries, request.ID, *request.Body, stored.Position)
	})
	return catalogapi.UpdateBookChapter200JSONResponse(chapter), err
}

// DeleteBookChapter deletes a chapter, and renumbers those after it.
func (h *Handler) DeleteBookChapter(ctx context.Context, request catalogapi.DeleteBookChapterRequestObject) (catalogapi.DeleteBookChapterResponseObject, error) {
	return catalogapi.DeleteBookChapter204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := catalogdb.New(tx)
		if err := queries.LockBook(ctx); err != nil {
			return fmt.Errorf("lock book: %w", err)
		}
		if _, err := queries.DeleteChapter(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errChapterNotFound)
		}
		_, err := queries.RenumberOtherChapters(ctx, catalogdb.RenumberOtherChaptersParams{ChapterID: request.ID, ReservedPosition: lastPosition})
		return err
	})
}

// saveChapter requires the lock of LockBook. A position past the end makes the chapter the last.
func saveChapter(ctx context.Context, queries *catalogdb.Queries, chapterID uuid.UUID, input catalogapi.BookChapterInput, defaultPosition int32) (catalogapi.BookChapter, error) {
	if _, err := markup.ParseBody(input.Body); err != nil {
		return catalogapi.BookChapter{}, err
	}
	position := *cmp.Or(input.Position, &defaultPosition)
	otherCount, err := queries.RenumberOtherChapters(ctx, catalogdb.RenumberOtherChaptersParams{ChapterID: chapterID, ReservedPosition: position})
	if err != nil {
		return catalogapi.BookChapter{}, fmt.Errorf("reserve position %d: %w", position, err)
	}
	err = queries.SaveChapter(ctx, catalogdb.SaveChapterParams{
		ID: chapterID, Position: min(position, int32(otherCount)+1), Title: markup.CollapseWhitespace(input.Title), Body: input.Body,
	})
	if err != nil {
		return catalogapi.BookChapter{}, fmt.Errorf("save chapter %s: %w", chapterID, err)
	}
	return loadChapter(ctx, queries, chapterID)
}
