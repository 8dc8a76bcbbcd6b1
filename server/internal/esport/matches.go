package esport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

// ErrMatchNotFound is the answer for an unknown match ID.
var ErrMatchNotFound = apierror.NewNotFound("match_not_found", "This match is no longer available")

// GetMatch returns a match with the lineups, ranks and head-to-head record of its date.
func (h *Handler) GetMatch(ctx context.Context, request esportapi.GetMatchRequestObject) (esportapi.GetMatchResponseObject, error) {
	match, err := LoadMatch(ctx, h.pool, request.ID)
	if err != nil {
		return nil, err
	}
	teamAID, teamBID := match.TeamA.ID, match.TeamB.ID
	lineups, err := LoadLineups(ctx, h.pool, match.StartsAt, teamAID, teamBID)
	if err != nil {
		return nil, err
	}
	ranks, err := loadRanks(ctx, h.pool, match.StartsAt, teamAID, teamBID)
	if err != nil {
		return nil, err
	}
	headToHead, err := loadHeadToHead(ctx, h.pool, match)
	return esportapi.GetMatch200JSONResponse{
		Match: match, LineupA: lineups[teamAID], LineupB: lineups[teamBID], RankA: ranks[teamAID], RankB: ranks[teamBID], HeadToHead: headToHead,
	}, err
}

// LoadMatch returns one match, or ErrMatchNotFound.
func LoadMatch(ctx context.Context, db database.Executor, matchID uuid.UUID) (esportapi.Match, error) {
	matches, err := LoadMatches(ctx, db, []uuid.UUID{matchID})
	if err != nil {
		return esportapi.Match{}, err
	}
	if len(matches) == 0 {
		return esportapi.Match{}, ErrMatchNotFound
	}
	return matches[0], nil
}

// LoadMatches returns the matches of matchIDs in that order, each with the viewer's prediction.
func LoadMatches(ctx context.Context, db database.Executor, matchIDs []uuid.UUID) ([]esportapi.Match, error) {
	if len(matchIDs) == 0 {
		return []esportapi.Match{}, nil
	}
	rows, err := esportdb.New(db).ListMatchesByID(ctx, esportdb.ListMatchesByIDParams{ViewerID: viewer.GetUserID(ctx), Ids: matchIDs})
	if err != nil {
		return nil, fmt.Errorf("list %d matches: %w", len(matchIDs), err)
	}
	var teamIDs []uuid.UUID
	for _, row := range rows {
		teamIDs = append(teamIDs, row.Match.TeamAID, row.Match.TeamBID)
	}
	teams, err := LoadTeams(ctx, db, teamIDs)
	if err != nil {
		return nil, err
	}
	mapsByMatchID, err := loadMatchMaps(ctx, db, matchIDs...)
	return slice.Map(rows, func(row esportdb.ListMatchesByIDRow) esportapi.Match {
		return buildMatch(row, teams, mapsByMatchID[row.Match.ID])
	}), err
}

func loadMatchMaps(ctx context.Context, db database.Executor, matchIDs ...uuid.UUID) (map[uuid.UUID][]esportapi.MatchMap, error) {
	rows, err := esportdb.New(db).ListMatchMaps(ctx, matchIDs)
	if err != nil {
		return nil, fmt.Errorf("list maps of %d matches: %w", len(matchIDs), err)
	}
	mapsByMatchID := map[uuid.UUID][]esportapi.MatchMap{}
	for _, row := range rows {
		mapsByMatchID[row.MatchID] = append(mapsByMatchID[row.MatchID], esportapi.MatchMap{
			MapName: row.MapName, StartingSideA: (*esportapi.MapSide)(row.StartingSideA), Outcome: esportapi.MapOutcome(row.Outcome),
			RoundsPerHalf: row.RoundsPerHalf, OvertimeRoundsPerHalf: row.OvertimeRoundsPerHalf,
			H1A: row.H1A, H1B: row.H1B, H2A: row.H2A, H2B: row.H2B, OvertimeA: row.OvertimeA, OvertimeB: row.OvertimeB,
		})
	}
	return mapsByMatchID, nil
}

func loadHeadToHead(ctx context.Context, db database.Executor, match esportapi.Match) (esportapi.HeadToHead, error) {
	row, err := esportdb.New(db).GetHeadToHead(ctx, esportdb.GetHeadToHeadParams{
		TeamID: match.TeamA.ID, OpponentID: match.TeamB.ID, BeforeTime: match.StartsAt,
	})
	if err != nil {
		return esportapi.HeadToHead{}, fmt.Errorf("get head-to-head record of match %s: %w", match.ID, err)
	}
	recentMatches, err := LoadMatches(ctx, db, row.RecentMatchIds)
	return esportapi.HeadToHead{WinCountA: row.WinCount, WinCountB: row.LossCount, DrawCount: row.DrawCount, RecentMatches: recentMatches}, err
}

func buildMatchScore(match esportdb.Match, maps []esportapi.MatchMap) esportapi.MatchScore {
	summary := summarizeSeries(match, maps)
	return esportapi.MatchScore{
		ID:                match.ID,
		Status:            esportapi.MatchStatus(match.Status),
		ScoreA:            match.ScoreA,
		ScoreB:            match.ScoreB,
		Maps:              append([]esportapi.MatchMap{}, maps...),
		CompletedMapCount: summary.completedMapCount,
		IsDecided:         summary.isDecided,
		CanUndoRound:      match.RoundLog != "" && hasStatus(match, esportapi.MatchStatusLive),
		Revision:          match.Revision,
	}
}

func buildMatch(row esportdb.ListMatchesByIDRow, teams Teams, maps []esportapi.MatchMap) esportapi.Match {
	score := buildMatchScore(row.Match, maps)
	match := esportapi.Match{
		ID:                    row.Match.ID,
		TeamA:                 teams[row.Match.TeamAID],
		TeamB:                 teams[row.Match.TeamBID],
		Stage:                 row.Match.Stage,
		StartsAt:              row.Match.StartsAt,
		BestOf:                row.Match.BestOf,
		RoundsPerHalf:         row.Match.RoundsPerHalf,
		OvertimeRoundsPerHalf: row.Match.OvertimeRoundsPerHalf,
		AllowsDraw:            row.Match.AllowsDraw,
		AllowsAllRounds:       row.Match.AllowsAllRounds,
		IsClanMatch:           row.Match.IsClanMatch,
		Winner:                (*esportapi.MatchSide)(row.Match.Winner),
		ForfeitedBy:           (*esportapi.MatchSide)(row.Match.ForfeitedBy),
		AcceptsPicks:          !row.Match.IsClanMatch && isBeforeStart(score.Status) && time.Now().Before(row.Match.StartsAt),
		Status:                score.Status,
		ScoreA:                score.ScoreA,
		ScoreB:                score.ScoreB,
		Maps:                  score.Maps,
		CompletedMapCount:     score.CompletedMapCount,
		IsDecided:             score.IsDecided,
		CanUndoRound:          score.CanUndoRound,
		Revision:              score.Revision,
	}
	if row.TournamentName != nil {
		match.Tournament = &esportapi.TournamentLabel{ID: *row.Match.TournamentID, Name: *row.TournamentName}
	}
	if row.PickA != nil {
		match.OwnPrediction = &esportapi.Prediction{
			MatchID: match.ID, PickA: *row.PickA, PickB: *row.PickB, PointsAwarded: row.PointsAwarded,
			IsVoid: IsPickVoid(match.Status, row.Match.PickGeneration, *row.OwnPickGeneration),
		}
	}
	return match
}

// IsPickVoid reports whether a pick made in pickGeneration no longer counts on a match in matchGeneration.
func IsPickVoid(status esportapi.MatchStatus, matchGeneration, pickGeneration int32) bool {
	return status == esportapi.MatchStatusCancelled || pickGeneration != matchGeneration
}
