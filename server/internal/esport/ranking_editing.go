package esport

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/markup"
)

var (
	errInvalidPeriod = apierror.NewInvalidField("period", "invalid_period", "Enter the month as in 2027-01")
	errEmptyRanking  = apierror.NewRuleViolation("empty_ranking", "Add at least one team")
)

// CreateRanking publishes the ranking of one game, region and month.
func (h *Handler) CreateRanking(ctx context.Context, request esportapi.CreateRankingRequestObject) (esportapi.CreateRankingResponseObject, error) {
	params, err := buildRankingParams(database.GenerateID(), *request.Body)
	if err != nil {
		return nil, err
	}
	ranking, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Ranking, error) {
		table, err := esportdb.New(tx).CreateRankingTable(ctx, params)
		if err != nil {
			return esportapi.Ranking{}, fmt.Errorf("create ranking of period %s: %w", params.Period, err)
		}
		return replaceRankingEntries(ctx, tx, table, request.Body.Entries)
	})
	return esportapi.CreateRanking201JSONResponse(ranking), replaceConstraintError(err)
}

// UpdateRanking replaces a ranking and its entries.
func (h *Handler) UpdateRanking(ctx context.Context, request esportapi.UpdateRankingRequestObject) (esportapi.UpdateRankingResponseObject, error) {
	params, err := buildRankingParams(request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	ranking, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Ranking, error) {
		table, err := esportdb.New(tx).UpdateRankingTable(ctx, esportdb.UpdateRankingTableParams(params))
		if err != nil {
			return esportapi.Ranking{}, database.ReplaceNoRows(err, errRankingNotFound)
		}
		if err := RequireRevision(table.Revision-1, request.Params.Revision); err != nil {
			return esportapi.Ranking{}, err
		}
		return replaceRankingEntries(ctx, tx, table, request.Body.Entries)
	})
	return esportapi.UpdateRanking200JSONResponse(ranking), replaceConstraintError(err)
}

func buildRankingParams(rankingID uuid.UUID, input esportapi.RankingInput) (esportdb.CreateRankingTableParams, error) {
	params := esportdb.CreateRankingTableParams{
		ID: rankingID, Game: markup.CollapseWhitespace(input.Game), Region: markup.CollapseWhitespace(input.Region), Period: input.Period,
	}
	periodStart, err := time.Parse(PeriodLayout, input.Period)
	if err != nil {
		return params, errInvalidPeriod
	}
	if len(input.Entries) == 0 {
		return params, errEmptyRanking
	}
	return params, requireSupportedYear("period", periodStart)
}

func replaceRankingEntries(ctx context.Context, tx pgx.Tx, table esportdb.RankingTable, entries []esportapi.RankingEntryInput) (esportapi.Ranking, error) {
	queries := esportdb.New(tx)
	if err := queries.DeleteRankingEntries(ctx, esportdb.DeleteRankingEntriesParams{Game: table.Game, Region: table.Region, Period: table.Period}); err != nil {
		return esportapi.Ranking{}, fmt.Errorf("delete entries of ranking %s: %w", table.ID, err)
	}
	slices.SortStableFunc(entries, func(first, second esportapi.RankingEntryInput) int { return cmp.Compare(second.Rating, first.Rating) })
	params := esportdb.CreateRankingEntriesParams{Game: table.Game, Region: table.Region, Period: table.Period}
	for _, entry := range entries {
		params.TeamIds, params.Ratings = append(params.TeamIds, entry.TeamID), append(params.Ratings, entry.Rating)
	}
	if err := queries.CreateRankingEntries(ctx, params); err != nil {
		return esportapi.Ranking{}, fmt.Errorf("create entries of ranking %s: %w", table.ID, err)
	}
	return buildRanking(ctx, tx, table)
}
