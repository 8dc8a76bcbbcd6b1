package help

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/help/helpapi"
	"homespawn/internal/help/helpdb"
	"homespawn/internal/markup"
)

const lastPosition int32 = math.MaxInt32

// CreateFaq adds a question at the requested position, or last.
func (h *Handler) CreateFaq(ctx context.Context, request helpapi.CreateFaqRequestObject) (helpapi.CreateFaqResponseObject, error) {
	faq, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (helpapi.Faq, error) {
		queries := helpdb.New(tx)
		if err := queries.LockFaqs(ctx); err != nil {
			return helpapi.Faq{}, fmt.Errorf("lock FAQs: %w", err)
		}
		return saveFaq(ctx, queries, database.GenerateID(), *request.Body, lastPosition)
	})
	return helpapi.CreateFaq201JSONResponse(faq), err
}

// UpdateFaq replaces a question and its answer, and moves it to the requested position.
func (h *Handler) UpdateFaq(ctx context.Context, request helpapi.UpdateFaqRequestObject) (helpapi.UpdateFaqResponseObject, error) {
	faq, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (helpapi.Faq, error) {
		queries := helpdb.New(tx)
		if err := queries.LockFaqs(ctx); err != nil {
			return helpapi.Faq{}, fmt.Errorf("lock FAQs: %w", err)
		}
		stored, err := loadFaq(ctx, queries, request.ID)
		if err != nil {
			return stored, err
		}
		return saveFaq(ctx, queries, request.ID, *request.Body, stored.Position)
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
		if _, err := queries.DeleteFaq(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errFaqNotFound)
		}
		_, err := queries.RenumberOtherFaqs(ctx, helpdb.RenumberOtherFaqsParams{FaqID: request.ID, ReservedPosition: lastPosition})
		return err
	})
}

// saveFaq requires the lock of LockFaqs. A position past the end makes the question the last.
func saveFaq(ctx context.Context, queries *helpdb.Queries, faqID uuid.UUID, input helpapi.FaqInput, defaultPosition int32) (helpapi.Faq, error) {
	if _, err := markup.ParseBody(input.Body); err != nil {
		return helpapi.Faq{}, err
	}
	position := *cmp.Or(input.Position, &defaultPosition)
	otherCount, err := queries.RenumberOtherFaqs(ctx, helpdb.RenumberOtherFaqsParams{FaqID: faqID, ReservedPosition: position})
	if err != nil {
		return helpapi.Faq{}, fmt.Errorf("reserve position %d: %w", position, err)
	}
	err = queries.SaveFaq(ctx, helpdb.SaveFaqParams{
		ID: faqID, Position: min(position, int32(otherCount)+1), Title: markup.CollapseWhitespace(input.Title), Body: input.Body,
	})
	if err != nil {
		return helpapi.Faq{}, fmt.Errorf("save FAQ %s: %w", faqID, err)
	}
	return loadFaq(ctx, queries, faqID)
}
