package esport

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/validation"
)

// ErrTournamentNotFound is the answer for an unknown tournament ID.
var ErrTournamentNotFound = apierror.NewNotFound("tournament_not_found", "This tournament is no longer available")

// ListTournaments returns one page of tournaments, latest start first, or earliest first for the status upcoming.
func (h *Handler) ListTournaments(ctx context.Context, request esportapi.ListTournamentsRequestObject) (esportapi.ListTournamentsResponseObject, error) {
	rows, err := listTournamentRows(ctx, h.pool, request.Params)
	if err != nil {
		return nil, fmt.Errorf("list tournaments: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row esportdb.Tournament) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.StartsAt, ID: row.ID}
	})
	return esportapi.ListTournaments200JSONResponse{Items: buildTournaments(ctx, rows), NextCursor: nextCursor}, nil
}

func listTournamentRows(ctx context.Context, db database.Executor, params esportapi.ListTournamentsParams) ([]esportdb.Tournament, error) {
	if params.Status != nil && *params.Status == esportapi.TournamentStatusUpcoming {
		cursor, err := pagination.DecodeCursor(params.After, pagination.TimeCursor{})
		if err != nil {
			return nil, err
		}
		return esportdb.New(db).ListUpcomingTournaments(ctx, esportdb.ListUpcomingTournamentsParams{
			AfterTime: cursor.Time, AfterID: cursor.ID, SearchText: validation.NormalizeSearchText(params.Q), MaxCount: pagination.PageSize + 1,
		})
	}
	cursor, err := pagination.DecodeCursor(params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	return esportdb.New(db).ListTournaments(ctx, esportdb.ListTournamentsParams{
		AfterTime: cursor.Time, AfterID: cursor.ID, SearchText: validation.NormalizeSearchText(params.Q), Status: (*string)(params.Status),
	})
}

// GetTournament returns one tournament.
func (h *Handler) GetTournament(ctx context.Context, request esportapi.GetTournamentRequestObject) (esportapi.GetTournamentResponseObject, error) {
	row, err := esportdb.New(h.pool).GetTournament(ctx, request.ID)
	return esportapi.GetTournament200JSONResponse(buildTournament(ctx, row)), database.ReplaceNoRows(err, ErrTournamentNotFound)
}

// GetTournamentStatistics returns the totals and the team table of a tournament's finished matches.
func (h *Handler) GetTournamentStatistics(ctx context.Context, request esportapi.GetTournamentStatisticsRequestObject) (esportapi.GetTournamentStatisticsResponseObject, error) {
	queries := esportdb.New(h.pool)
	matchCount, err := queries.CountFinishedTournamentMatches(ctx, request.ID)
	if err != nil {
		return nil, database.ReplaceNoRows(err, ErrTournamentNotFound)
	}
	mapRows, err := queries.ListTournamentMapTotals(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("list map totals of tournament %s: %w", request.ID, err)
	}
	statistics := esportapi.GetTournamentStatistics200JSONResponse{MatchCount: matchCount, Maps: []esportapi.TournamentMapCount{}}
	for _, row := range mapRows {
		statistics.MapCount += row.PlayedCount
		statistics.RoundCount += row.RoundCount
		statistics.OvertimeCount += row.OvertimeCount
		if row.MapName != "" {
			statistics.Maps = append(statistics.Maps, esportapi.TournamentMapCount{MapName: row.MapName, PlayedCount: row.PlayedCount})
		}
	}
	statistics.Teams, err = loadTournamentTable(ctx, h.pool, request.ID)
	return statistics, err
}

// loadTournamentTable returns the records of a tournament's teams, by wins, draws and round difference.
func loadTournamentTable(ctx context.Context, db database.Executor, tournamentID uuid.UUID) ([]esportapi.TournamentTeamRecord, error) {
	rows, err := esportdb.New(db).ListTournamentTeamRecords(ctx, tournamentID)
	if err != nil {
		return nil, fmt.Errorf("list team records of tournament %s: %w", tournamentID, err)
	}
	teams, err := LoadTeams(ctx, db, slice.Map(rows, func(row esportdb.ListTournamentTeamRecordsRow) uuid.UUID { return row.TeamID }))
	return slice.Map(rows, func(row esportdb.ListTournamentTeamRecordsRow) esportapi.TournamentTeamRecord {
		return esportapi.TournamentTeamRecord{
			Team: teams[row.TeamID], WinCount: row.WinCount, DrawCount: row.DrawCount, LossCount: row.LossCount, RoundDifference: row.RoundDifference,
		}
	}), err
}

// ListUpcomingTournaments returns up to maxCount upcoming tournaments, earliest start first.
func ListUpcomingTournaments(ctx context.Context, db database.Executor, maxCount int32) ([]esportapi.Tournament, error) {
	rows, err := esportdb.New(db).ListUpcomingTournaments(ctx, esportdb.ListUpcomingTournamentsParams{MaxCount: maxCount})
	if err != nil {
		return nil, fmt.Errorf("list upcoming tournaments: %w", err)
	}
	return buildTournaments(ctx, rows), nil
}

func buildTournaments(ctx context.Context, rows []esportdb.Tournament) []esportapi.Tournament {
	return slice.Map(rows, func(row esportdb.Tournament) esportapi.Tournament { return buildTournament(ctx, row) })
}

func buildTournament(ctx context.Context, row esportdb.Tournament) esportapi.Tournament {
	return esportapi.Tournament{
		ID: row.ID, Name: row.Name, Game: row.Game, Status: esportapi.TournamentStatus(row.Status), Format: row.Format, Location: row.Location,
		StartsAt: row.StartsAt, CoverID: row.CoverID, CoverURL: media.BuildThumbnailURL(ctx, row.CoverID), Revision: row.Revision,
		TeamCount: row.TeamCount, Rules: buildTournamentRules(row),
	}
}

func buildTournamentRules(row esportdb.Tournament) *esportapi.TournamentRules {
	if row.BracketFormat == nil {
		return nil
	}
	return &esportapi.TournamentRules{
		Format: esportapi.BracketFormat(*row.BracketFormat), Capacity: row.Capacity, SignUpEndsAt: row.SignUpEndsAt,
		BestOf: row.BestOf, FinalBestOf: row.FinalBestOf, RoundsPerHalf: row.RoundsPerHalf,
		RoundIntervalMinutes: row.RoundIntervalMinutes, ChampionPoints: row.ChampionPoints,
	}
}
