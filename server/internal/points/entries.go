package points

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/pagination"
	"homespawn/internal/points/pointsapi"
	"homespawn/internal/points/pointsdb"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

// ListPointEntries returns one page of the viewer's ledger.
func (h *Handler) ListPointEntries(ctx context.Context, request pointsapi.ListPointEntriesRequestObject) (pointsapi.ListPointEntriesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	userID := viewer.GetUserID(ctx)
	rows, err := pointsdb.New(h.pool).ListEntries(ctx, pointsdb.ListEntriesParams{UserID: userID, AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list point entries of user %s: %w", userID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row pointsdb.PointEntry) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	entries := slice.Map(rows, func(row pointsdb.PointEntry) pointsapi.PointEntry {
		return pointsapi.PointEntry{
			ID: row.ID, Amount: row.Amount, Reason: pointsapi.PointReason(row.Reason), Description: row.Description, CreatedAt: row.CreatedAt,
		}
	})
	return pointsapi.ListPointEntries200JSONResponse{Items: entries, NextCursor: nextCursor}, nil
}

// GrantPoints posts a moderator's entry to a user's ledger. Its source key records the moderator.
func (h *Handler) GrantPoints(ctx context.Context, request pointsapi.GrantPointsRequestObject) (pointsapi.GrantPointsResponseObject, error) {
	return database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (response pointsapi.GrantPoints204Response, err error) {
		if err := visibility.RequireTarget(ctx, tx, visibility.Target{Type: "user", ID: request.ID}); err != nil {
			return response, err
		}
		return response, CreditBalance(ctx, tx, Entry{
			UserID:      request.ID,
			SourceKey:   fmt.Sprintf("grant:%s:%s", viewer.GetUserID(ctx), database.GenerateID()),
			Amount:      request.Body.Amount,
			Reason:      ReasonGrant,
			Description: strings.TrimSpace(request.Body.Description),
		})
	})
}
