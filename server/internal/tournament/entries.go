package tournament

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/slice"
	"homespawn/internal/tournament/tournamentapi"
	"homespawn/internal/tournament/tournamentdb"
)

// ListTournamentEntries returns the signed-up teams by seed, each with its roster snapshot.
func (h *Handler) ListTournamentEntries(ctx context.Context, request tournamentapi.ListTournamentEntriesRequestObject) (tournamentapi.ListTournamentEntriesResponseObject, error) {
	if _, err := getTournament(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	rows, err := tournamentdb.New(h.pool).ListEntries(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("list entries of tournament %s: %w", request.ID, err)
	}
	teams, err := loadEntryTeams(ctx, h.pool, rows)
	if err != nil {
		return nil, err
	}
	var playerIDs []uuid.UUID
	for _, row := range rows {
		playerIDs = append(playerIDs, row.PlayerIds...)
	}
	players, err := esport.LoadPlayers(ctx, h.pool, playerIDs)
	entries := make([]tournamentapi.TournamentEntry, len(rows))
	for index, row := range rows {
		entries[index] = tournamentapi.TournamentEntry{
			Team: teams[index], Seed: int32(index + 1), FinalRank: row.FinalRank,
			Players: slice.Map(row.PlayerIds, func(playerID uuid.UUID) esportapi.Player { return players[playerID] }),
		}
	}
	return tournamentapi.ListTournamentEntries200JSONResponse{Items: entries}, err
}

// loadEntryTeams returns the teams of entries, in that order.
func loadEntryTeams(ctx context.Context, db database.Executor, entries []tournamentdb.ListEntriesRow) ([]esportapi.Team, error) {
	teams, err := esport.LoadTeams(ctx, db, slice.Map(entries, func(entry tournamentdb.ListEntriesRow) uuid.UUID { return entry.TeamID }))
	return slice.Map(entries, func(entry tournamentdb.ListEntriesRow) esportapi.Team { return teams[entry.TeamID] }), err
}
