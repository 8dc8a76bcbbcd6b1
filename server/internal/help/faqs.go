package help

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/help/helpapi"
	"homespawn/internal/help/helpdb"
	"homespawn/internal/markup"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

var errFaqNotFound = apierror.NewNotFound("faq_not_found", "This question is no longer available")

// ListFaqs returns one page of the questions and their answers, by position.
func (h *Handler) ListFaqs(ctx context.Context, request helpapi.ListFaqsRequestObject) (helpapi.ListFaqsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NumberCursor{})
	if err != nil {
		return nil, err
	}
	rows, err := helpdb.New(h.pool).ListFaqs(ctx, helpdb.ListFaqsParams{AfterPosition: cursor.Number, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list FAQs: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row helpdb.Faq) pagination.NumberCursor {
		return pagination.NumberCursor{Number: row.Position, ID: row.ID}
	})
	return helpapi.ListFaqs200JSONResponse{Items: slice.Map(rows, buildFaq), NextCursor: nextCursor}, nil
}

// GetFaq returns one question and its answer.
func (h *Handler) GetFaq(ctx context.Context, request helpapi.GetFaqRequestObject) (helpapi.GetFaqResponseObject, error) {
	faq, err := loadFaq(ctx, helpdb.New(h.pool), request.ID)
	return helpapi.GetFaq200JSONResponse(faq), err
}

func loadFaq(ctx context.Context, queries *helpdb.Queries, faqID uuid.UUID) (helpapi.Faq, error) {
	row, err := queries.GetFaq(ctx, faqID)
	return buildFaq(row), database.ReplaceNoRows(err, errFaqNotFound)
}

func buildFaq(row helpdb.Faq) helpapi.Faq {
	return helpapi.Faq{ID: row.ID, Title: row.Title, Body: row.Body, BodyNodes: markup.Parse(row.Body).Nodes, Position: row.Position}
}
