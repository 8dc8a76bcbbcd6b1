package help

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/help/helpapi"
	"homespawn/internal/help/helpdb"
	"homespawn/internal/markup"
)

// CreateFaq adds a question at the requested position, or last.
func (h *Handler) CreateFaq(ctx context.Context, request helpapi.CreateFaqRequestObject) (helpapi.CreateFaqResponseObject, error) {
	params := helpdb.CreateFaqParams{ID: database.GenerateID(), Title: markup.CollapseWhitespace(request.Body.Title), Body: request.Body.Body}
	faq, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (helpapi.Faq, error) {
		return saveFaq(ctx, tx, params.ID, *request.Body, func(queries *helpdb.Queries) error { return queries.CreateFaq(ctx, params) })
	})
	return helpapi.CreateFaq201JSONResponse(faq), err
}

// UpdateFaq replaces a question and its answer, and moves it to the requested position.
func (h *Handler) UpdateFaq(ctx context.Context, request helpapi.UpdateFaqRequestObject) (helpapi.UpdateFaqResponseObject, error) {
	params := helpdb.UpdateFaqParams{ID: request.ID, Title: markup.CollapseWhitespace(request.Body.Title), Body: request.Body.Body}
	faq, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (helpapi.Faq, error) {
		return saveFaq(ctx, tx, params.ID, *request.Body, func(queries *helpdb.Queries) error { return queries.UpdateFaq(ctx, params) })
	})
	return helpapi.UpdateFaq200JSONResponse(faq), err
}

// DeleteFaq deletes a question, and moves the later ones up.
func (h *Handler) DeleteFaq(ctx context.Context, request helpapi.DeleteFaqRequestObject) (helpapi.DeleteFaqResponseObject, error) {
	return helpapi.DeleteFaq204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := helpdb.New(tx)
		if err := queries.LockFaqs(ctx); err != nil {
			return fmt.Errorf("lock FAQs: %w", err)
		}
		position, err := queries.DeleteFaq(ctx, request.ID)
		if err != nil {
			return database.ReplaceNoRows(err, errFaqNotFound)
		}
		return queries.ClosePositionGap(ctx, position)
	})
}

// saveFaq validates input, runs writeRow and applies input.Position. It locks the table, as a move renumbers other rows.
func saveFaq(ctx context.Context, tx pgx.Tx, faqID uuid.UUID, input helpapi.FaqInput, writeRow func(queries *helpdb.Queries) error) (helpapi.Faq, error) {
	if _, err := markup.ParseBody(input.Body); err != nil {
		return helpapi.Faq{}, err
	}
	queries := helpdb.New(tx)
	if err := queries.LockFaqs(ctx); err != nil {
		return helpapi.Faq{}, fmt.Errorf("lock FAQs: %w", err)
	}
	if err := writeRow(queries); err != nil {
		return helpapi.Faq{}, fmt.Errorf("write FAQ %s: %w", faqID, err)
	}
	if input.Position != nil {
		if err := queries.MoveFaq(ctx, helpdb.MoveFaqParams{ID: faqID, Position: *input.Position}); err != nil {
			return helpapi.Faq{}, fmt.Errorf("move FAQ %s to position %d: %w", faqID, *input.Position, err)
		}
	}
	return loadFaq(ctx, queries, faqID)
}
