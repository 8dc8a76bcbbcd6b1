package tournament

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/bracket"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/tournament/tournamentdb"
)

// bracketState is a tournament's stored rows, and the bracket that follows from them.
type bracketState struct {
	bracket.Bracket
	tournament tournamentdb.Tournament
	// entries is in the order of the seeds.
	entries []tournamentdb.ListEntriesRow
	matches map[bracket.Key]tournamentdb.Match
}

func loadBracketState(ctx context.Context, db database.Executor, tournament tournamentdb.Tournament) (bracketState, error) {
	state := bracketState{tournament: tournament, matches: map[bracket.Key]tournamentdb.Match{}}
	if tournament.BracketFormat == nil {
		return state, nil
	}
	queries := tournamentdb.New(db)
	matchRows, err := queries.ListBracketMatches(ctx, tournament.ID)
	if err != nil {
		return state, fmt.Errorf("list bracket matches of tournament %s: %w", tournament.ID, err)
	}
	if state.entries, err = queries.ListEntries(ctx, tournament.ID); err != nil {
		return state, fmt.Errorf("list entries of tournament %s: %w", tournament.ID, err)
	}
	seedsByTeamID := map[uuid.UUID]bracket.Seed{}
	for index, entry := range state.entries {
		seedsByTeamID[entry.TeamID] = bracket.Seed(index + 1)
	}
	results := map[bracket.Key]bracket.Result{}
	for _, row := range matchRows {
		key := bracket.Key{Section: bracket.Section(row.Section), Round: row.Round, Position: row.Position}
		state.matches[key] = row.Match
		if esport.IsOver(esportapi.MatchStatus(row.Match.Status)) {
			results[key] = buildResult(row, seedsByTeamID)
		}
	}
	state.Bracket = bracket.Build(bracket.Format(*tournament.BracketFormat), len(state.entries), results)
	return state, nil
}

func buildResult(row tournamentdb.ListBracketMatchesRow, seedsByTeamID map[uuid.UUID]bracket.Seed) bracket.Result {
	result := bracket.Result{SeedA: seedsByTeamID[row.Match.TeamAID], SeedB: seedsByTeamID[row.Match.TeamBID], RoundDifference: row.RoundDifference}
	switch {
	case row.Match.Winner == nil:
		result.Winner = bracket.Undecided
	case *row.Match.Winner == string(esportapi.MatchSideA):
		result.Winner = result.SeedA
	default:
		result.Winner = result.SeedB
	}
	return result
}

func (s bracketState) getEntry(seed bracket.Seed) tournamentdb.ListEntriesRow {
	return s.entries[seed-1]
}

func (s bracketState) getPlannedStart(node bracket.Node) time.Time {
	return s.tournament.StartsAt.Add(time.Duration(node.ScheduleIndex*s.tournament.RoundIntervalMinutes) * time.Minute)
}

func (s bracketState) getBestOf(node bracket.Node) int32 {
	if node.IsGrandFinal {
		return s.tournament.FinalBestOf
	}
	return s.tournament.BestOf
}
