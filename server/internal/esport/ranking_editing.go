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
	"homespawn/internal/validation"
)

var (
	errInvalidPeriod = apierror.NewInvalidField("period", "invalid_period", "Enter the month as in 2027-01")
	errEmptyRanking  = apierror.NewRuleViolation("empty_ranking", "Add at least one team")
)

// CreateRanking publishes the ranking of one game, region and month.
func (h *Handler) CreateRanking(ctx context.Context, request esportapi.CreateRankingRequestObject) (esportapi.CreateRankingResponseObject, error) {
	ranking, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Ranking, error) {
		return saveRanking(ctx, tx, database.GenerateID(), *request.Body)
	})
	return esportapi.CreateRanking201JSONResponse(ranking), err
}

// UpdateRanking replaces a ranking and its entries.
func (h *Handler) UpdateRanking(ctx context.Context, request esportapi.UpdateRankingRequestObject) (esportapi.UpdateRankingResponseObject, error) {
	ranking, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Ranking, error) {
		revision, err := esportdb.New(tx).LockRankingTable(ctx, request.ID)
		if err != nil {
			return esportapi.Ranking{}, database.ReplaceNoRows(err, errRankingNotFound)
		}
		if err := validation.RequireRevision(revision, request.Params.Revision); err != nil {
			return esportapi.Ranking{}, err
		}
		return saveRanking(ctx, tx, request.ID, *request.Body)
	})
	return esportapi.UpdateRanking200JSONResponse(ranking), err
}

func saveRanking(ctx context.Context, tx pgx.Tx, rankingID uuid.UUID, input esportapi.RankingInput) (esportapi.Ranking, error) {
	if err := validateRanking(input); err != nil {
		return esportapi.Ranking{}, err
	}
	table, err := esportdb.New(tx).SaveRankingTable(ctx, esportdb.SaveRankingTableParams{
		ID: rankingID, Game: markup.CollapseWhitespace(input.Game), Region: markup.CollapseWhitespace(input.Region), Period: input.Period,
	})
	if err != nil {
		return esportapi.Ranking{}, replaceConstraintError(fmt.Errorf("save ranking %s: %w", rankingID, err))
	}
	if err := replaceRankingEntries(ctx, tx, table, input.Entries); err != nil {
		return esportapi.Ranking{}, replaceConstraintError(fmt.Errorf("replace entries of ranking %s: %w", rankingID, err))
	}
	return buildRanking(ctx, tx, table)
}

func validateRanking(input esportapi.RankingInput) error {
	periodStart, err := time.Parse(PeriodLayout, input.Period)
	switch {
	case err != nil:
		return errInvalidPeriod
	case len(input.Entries) == 0:
		return errEmptyRanking
	default:
		return requireSupportedYear("period", periodStart)
	}
}

func replaceRankingEntries(ctx context.Context, tx pgx.Tx, table esportdb.RankingTable, entries []esportapi.RankingEntryInput) error {
	queries := esportdb.New(tx)
	if err := queries.DeleteRankingEntries(ctx, esportdb.DeleteRankingEntriesParams{Game: table.Game, Region: table.Region, Period: table.Period}); err != nil {
		return err
	}
	slices.SortStableFunc(entries, func(first, second esportapi.RankingEntryInput) int { return cmp.Compare(second.Rating, first.Rating) })
	params := esportdb.CreateRankingEntriesParams{Game: table.Game, Region: table.Region, Period: table.Period}
	for _, entry := range entries {
		params.TeamIds, params.Ratings = append(params.TeamIds, entry.TeamID), append(params.Ratings, entry.Rating)
	}
	return queries.CreateRankingEntries(ctx, params)
}
