package catalog

import (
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
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

const lastPosition int32 = math.MaxInt32

var (
	errChapterNotFound = apierror.NewNotFound("chapter_not_found", "This chapter is no longer available")
	errChapterConflict = apierror.NewRuleViolation("edit_conflict", "Another editor has changed this chapter. Copy your text, then open the chapter again")
)

type positionCursor struct {
	Position int32     `json:"position"`
	ID       uuid.UUID `json:"id"`
}

// ListBookChapters returns one page of the table of contents.
func (h *Handler) ListBookChapters(ctx context.Context, request catalogapi.ListBookChaptersRequestObject) (catalogapi.ListBookChaptersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, positionCursor{})
	if err != nil {
		return nil, err
	}
	rows, err := catalogdb.New(h.pool).ListChapters(ctx, catalogdb.ListChaptersParams{AfterPosition: cursor.Position, AfterID: cursor.ID})
	rows, nextCursor := pagination.TrimPage(rows, func(row catalogdb.ListChaptersRow) positionCursor {
		return positionCursor{Position: row.Position, ID: row.ID}
	})
	chapters := slice.Map(rows, func(row catalogdb.ListChaptersRow) catalogapi.BookChapterSummary {
		return catalogapi.BookChapterSummary(row)
	})
	return catalogapi.ListBookChapters200JSONResponse{Items: chapters, NextCursor: nextCursor}, err
}

// GetBookChapter returns a chapter with its text and its neighbours.
func (h *Handler) GetBookChapter(ctx context.Context, request catalogapi.GetBookChapterRequestObject) (catalogapi.GetBookChapterResponseObject, error) {
	chapter, err := loadChapter(ctx, catalogdb.New(h.pool), request.ID)
	return catalogapi.GetBookChapter200JSONResponse(chapter), err
}

// CreateBookChapter inserts a chapter, and renumbers those after it.
func (h *Handler) CreateBookChapter(ctx context.Context, request catalogapi.CreateBookChapterRequestObject) (catalogapi.CreateBookChapterResponseObject, error) {
	chapter, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (catalogapi.BookChapter, error) {
		queries := catalogdb.New(tx)
		if err := queries.LockBook(ctx); err != nil {
			return catalogapi.BookChapter{}, fmt.Errorf("lock book: %w", err)
		}
		return saveChapter(ctx, queries, database.GenerateID(), request.Body, lastPosition)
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
		return saveChapter(ctx, queries, request.ID, request.Body, stored.Position)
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
func saveChapter(ctx context.Context, queries *catalogdb.Queries, chapterID uuid.UUID, input *catalogapi.BookChapterInput, defaultPosition int32) (catalogapi.BookChapter, error) {
	if _, err := markup.ParseBody(input.Body); err != nil {
		return catalogapi.BookChapter{}, err
	}
	position := defaultPosition
	if input.Position != nil {
		position = *input.Position
	}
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

func loadChapter(ctx context.Context, queries *catalogdb.Queries, chapterID uuid.UUID) (catalogapi.BookChapter, error) {
	row, err := queries.GetChapter(ctx, chapterID)
	if err != nil {
		return catalogapi.BookChapter{}, database.ReplaceNoRows(err, errChapterNotFound)
	}
	chapter := catalogapi.BookChapter{
		ID: row.ID, Position: row.Position, Title: row.Title, Body: row.Body, BodyNodes: markup.Parse(row.Body).Nodes, Revision: row.Revision,
	}
	adjacentRows, err := queries.ListAdjacentChapters(ctx, catalogdb.ListAdjacentChaptersParams{Position: row.Position, ID: row.ID})
	for _, adjacent := range adjacentRows {
		summary := &catalogapi.BookChapterSummary{ID: adjacent.ID, Position: adjacent.Position, Title: adjacent.Title}
		if adjacent.IsNext {
			chapter.Next = summary
		} else {
			chapter.Previous = summary
		}
	}
	return chapter, err
}
