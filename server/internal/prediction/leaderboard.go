package prediction

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/esport"
	"homespawn/internal/pagination"
	"homespawn/internal/prediction/predictionapi"
	"homespawn/internal/prediction/predictiondb"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

const allTimePeriod = "all"

type leaderRow = predictiondb.PredictionLeader

// leaderRows holds the rows that follow a cursor, and the viewer's row when there is one.
type leaderRows struct {
	rows   []leaderRow
	ownRow *leaderRow
}

// ListPredictionLeaders returns one page of a leaderboard, with the viewer's own entry.
func (h *Handler) ListPredictionLeaders(ctx context.Context, request predictionapi.ListPredictionLeadersRequestObject) (predictionapi.ListPredictionLeadersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NumberCursor{Number: math.MaxInt32})
	if err != nil {
		return nil, err
	}
	leaders, err := h.listLeaders(ctx, request.Params.Scope, cursor)
	if err != nil {
		return nil, fmt.Errorf("list leaders of scope %s: %w", request.Params.Scope, err)
	}
	rows, nextCursor := pagination.TrimPage(leaders.rows, func(row leaderRow) pagination.NumberCursor {
		return pagination.NumberCursor{Number: row.Points, ID: row.UserID}
	})
	userIDs := slice.Map(rows, func(row leaderRow) uuid.UUID { return row.UserID })
	users, err := user.LoadSummaries(ctx, h.pool, append(userIDs, viewer.GetUserID(ctx)))
	buildEntry := func(row leaderRow) predictionapi.LeaderboardEntry {
		return predictionapi.LeaderboardEntry{User: users[row.UserID], Rank: row.Rank, Points: row.Points, PickCount: row.PickCount, ExactCount: row.ExactCount}
	}
	page := predictionapi.ListPredictionLeaders200JSONResponse{Items: slice.Map(rows, buildEntry), NextCursor: nextCursor}
	if leaders.ownRow != nil {
		page.OwnEntry = new(buildEntry(*leaders.ownRow))
	}
	return page, err
}

func (h *Handler) listLeaders(ctx context.Context, scope predictionapi.LeaderboardScope, cursor pagination.NumberCursor) (leaderRows, error) {
	switch scope {
	case predictionapi.LeaderboardScopeFriends:
		return h.listFriendLeaders(ctx, cursor)
	case predictionapi.LeaderboardScopeMonth:
		return h.listPeriodLeaders(ctx, time.Now().UTC().Format(esport.PeriodLayout), cursor)
	default:
		return h.listPeriodLeaders(ctx, allTimePeriod, cursor)
	}
}

func (h *Handler) listPeriodLeaders(ctx context.Context, period string, cursor pagination.NumberCursor) (leaderRows, error) {
	queries := predictiondb.New(h.pool)
	rows, err := queries.ListLeaders(ctx, predictiondb.ListLeadersParams{Period: period, AfterPoints: cursor.Number, AfterID: cursor.ID})
	if err != nil {
		return leaderRows{}, err
	}
	ownRow, err := queries.GetLeader(ctx, predictiondb.GetLeaderParams{Period: period, UserID: viewer.GetUserID(ctx)})
	if errors.Is(err, pgx.ErrNoRows) {
		return leaderRows{rows: rows}, nil
	}
	return leaderRows{rows: rows, ownRow: &ownRow}, err
}

// listFriendLeaders applies cursor in memory, since ranking reads the row of every friend anyway.
func (h *Handler) listFriendLeaders(ctx context.Context, cursor pagination.NumberCursor) (leaderRows, error) {
	viewerID := viewer.GetUserID(ctx)
	rows, err := predictiondb.New(h.pool).ListFriendLeaders(ctx, viewerID)
	var leaders leaderRows
	for _, row := range rows {
		if row.UserID == viewerID {
			leaders.ownRow = new(leaderRow(row))
		}
		if cmp.Or(cmp.Compare(row.Points, cursor.Number), bytes.Compare(row.UserID[:], cursor.ID[:])) < 0 {
			leaders.rows = append(leaders.rows, leaderRow(row))
		}
	}
	return leaders, err
}
