package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/catalog/catalogdb"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

var errChapterNotFound = apierror.NewNotFound("chapter_not_found", "This chapter is no longer available")

// ListBookChapters returns one page of the table of contents.
func (h *Handler) ListBookChapters(ctx context.Context, request catalogapi.ListBookChaptersRequestObject) (catalogapi.ListBookChaptersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NumberCursor{})
	if err != nil {
		return nil, err
	}
	rows, err := catalogdb.New(h.pool).ListChapters(ctx, catalogdb.ListChaptersParams{AfterPosition: cursor.Number, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list chapters: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row catalogdb.ListChaptersRow) pagination.NumberCursor {
		return pagination.NumberCursor{Number: row.Position, ID: row.ID}
	})
	chapters := slice.Map(rows, func(row catalogdb.ListChaptersRow) catalogapi.BookChapterSummary {
		return catalogapi.BookChapterSummary(row)
	})
	return catalogapi.ListBookChapters200JSONResponse{Items: chapters, NextCursor: nextCursor}, nil
}

// GetBookChapter returns a chapter with its text and its neighbours.
func (h *Handler) GetBookChapter(ctx context.Context, request catalogapi.GetBookChapterRequestObject) (catalogapi.GetBookChapterResponseObject, error) {
	chapter, err := loadChapter(ctx, catalogdb.New(h.pool), request.ID)
	return catalogapi.GetBookChapter200JSONResponse(chapter), err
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
