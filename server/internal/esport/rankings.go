package esport

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/slice"
)

// PeriodLayout is the time layout of a month in rankings and leaderboards.
const PeriodLayout = "2006-01"

var errRankingNotFound = apierror.NewNotFound("ranking_not_found", "This ranking is no longer available")

// FindRanking returns the ranking that best fits the filters, with the values that the filters can take.
func (h *Handler) FindRanking(ctx context.Context, request esportapi.FindRankingRequestObject) (esportapi.FindRankingResponseObject, error) {
	queries := esportdb.New(h.pool)
	table, err := queries.FindRankingTable(ctx, esportdb.FindRankingTableParams(request.Params))
	if errors.Is(err, pgx.ErrNoRows) {
		return esportapi.FindRanking200JSONResponse{}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find ranking table: %w", err)
	}
	filters, err := queries.GetRankingFilters(ctx, esportdb.GetRankingFiltersParams{Game: table.Game, Region: table.Region})
	if err != nil {
		return nil, fmt.Errorf("get ranking filters: %w", err)
	}
	ranking, err := buildRanking(ctx, h.pool, table)
	if err != nil {
		return nil, err
	}
	selection := esportapi.FindRanking200JSONResponse{Ranking: &ranking, Games: filters.Games, Regions: filters.Regions, Periods: filters.Periods}
	if len(ranking.Entries) == 0 {
		return selection, nil
	}
	leaderID := ranking.Entries[0].Team.ID
	lineups, err := LoadLineups(ctx, h.pool, getPeriodEnd(table.Period), leaderID)
	if err != nil {
		return nil, err
	}
	selection.LeaderLineup = lineups[leaderID]
	selection.LeaderHistory, err = loadRankingHistory(ctx, h.pool, esportdb.ListRankingHistoryParams{
		TeamID: leaderID, Game: table.Game, Region: table.Region, MaxPeriod: table.Period,
	})
	return selection, err
}

// GetRanking returns one ranking.
func (h *Handler) GetRanking(ctx context.Context, request esportapi.GetRankingRequestObject) (esportapi.GetRankingResponseObject, error) {
	table, err := esportdb.New(h.pool).GetRankingTable(ctx, request.ID)
	if err != nil {
		return nil, database.ReplaceNoRows(err, errRankingNotFound)
	}
	ranking, err := buildRanking(ctx, h.pool, table)
	return esportapi.GetRanking200JSONResponse(ranking), err
}

// getPeriodEnd returns the last second of a stored period, whose format a constraint guarantees.
func getPeriodEnd(period string) time.Time {
	start, _ := time.Parse(PeriodLayout, period)
	return start.AddDate(0, 1, 0).Add(-time.Second)
}

func buildRanking(ctx context.Context, db database.Executor, table esportdb.RankingTable) (esportapi.Ranking, error) {
	rows, err := esportdb.New(db).ListRankingEntries(ctx, esportdb.ListRankingEntriesParams{Game: table.Game, Region: table.Region, Period: table.Period})
	if err != nil {
		return esportapi.Ranking{}, fmt.Errorf("list entries of ranking %s: %w", table.ID, err)
	}
	teamIDs := slice.Map(rows, func(row esportdb.ListRankingEntriesRow) uuid.UUID { return row.TeamID })
	teams, err := LoadTeams(ctx, db, teamIDs)
	if err != nil {
		return esportapi.Ranking{}, err
	}
	forms, err := loadRecentForms(ctx, db, getPeriodEnd(table.Period), teamIDs...)
	entries := slice.Map(rows, func(row esportdb.ListRankingEntriesRow) esportapi.RankingEntry {
		return esportapi.RankingEntry{
			Team: teams[row.TeamID], Position: row.Position, PreviousPosition: row.PreviousPosition, Rating: row.Rating, RecentForm: forms[row.TeamID],
		}
	})
	return esportapi.Ranking{ID: table.ID, Game: table.Game, Region: table.Region, Period: table.Period, Entries: entries, Revision: table.Revision}, err
}

// loadRanks returns the position of each of teamIDs in its latest ranking up to the month of date.
func loadRanks(ctx context.Context, db database.Executor, date time.Time, teamIDs ...uuid.UUID) (map[uuid.UUID]*int32, error) {
	rows, err := listLatestRankings(ctx, db, date, teamIDs...)
	ranks := map[uuid.UUID]*int32{}
	for _, row := range rows {
		ranks[row.TeamID] = &row.Position
	}
	return ranks, err
}

func loadLatestRankingHistory(ctx context.Context, db database.Executor, teamID uuid.UUID) ([]esportapi.RankingHistoryEntry, error) {
	rows, err := listLatestRankings(ctx, db, time.Now().Add(maxUTCOffset), teamID)
	if len(rows) == 0 {
		return []esportapi.RankingHistoryEntry{}, err
	}
	return loadRankingHistory(ctx, db, esportdb.ListRankingHistoryParams{
		TeamID: teamID, Game: rows[0].Game, Region: rows[0].Region, MaxPeriod: rows[0].Period,
	})
}

func listLatestRankings(ctx context.Context, db database.Executor, date time.Time, teamIDs ...uuid.UUID) ([]esportdb.Ranking, error) {
	rows, err := esportdb.New(db).ListLatestRankings(ctx, esportdb.ListLatestRankingsParams{TeamIds: teamIDs, MaxPeriod: date.UTC().Format(PeriodLayout)})
	if err != nil {
		return nil, fmt.Errorf("list latest rankings of %d teams: %w", len(teamIDs), err)
	}
	return rows, nil
}

func loadRankingHistory(ctx context.Context, db database.Executor, params esportdb.ListRankingHistoryParams) ([]esportapi.RankingHistoryEntry, error) {
	rows, err := esportdb.New(db).ListRankingHistory(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list ranking history of team %s: %w", params.TeamID, err)
	}
	slices.Reverse(rows)
	return slice.Map(rows, func(row esportdb.Ranking) esportapi.RankingHistoryEntry {
		return esportapi.RankingHistoryEntry{Region: row.Region, Period: row.Period, Position: row.Position, Rating: row.Rating}
	}), nil
}
