package esport

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/validation"
)

var errPlayerNotFound = apierror.NewNotFound("player_not_found", "This player is no longer available")

type playerKey = esportdb.ListPlayerKeysRow

// ListPlayers returns one page of players by nickname.
func (h *Handler) ListPlayers(ctx context.Context, request esportapi.ListPlayersRequestObject) (esportapi.ListPlayersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TextCursor{})
	if err != nil {
		return nil, err
	}
	keys, err := esportdb.New(h.pool).ListPlayerKeys(ctx, esportdb.ListPlayerKeysParams{
		AfterName: cursor.Text, AfterID: cursor.ID, SearchText: validation.NormalizeSearchText(request.Params.Q),
	})
	if err != nil {
		return nil, fmt.Errorf("list player keys: %w", err)
	}
	keys, nextCursor := pagination.TrimPage(keys, func(key playerKey) pagination.TextCursor {
		return pagination.TextCursor{Text: key.NameKey, ID: key.ID}
	})
	playersByID, err := LoadPlayers(ctx, h.pool, slice.Map(keys, func(key playerKey) uuid.UUID { return key.ID }))
	players := slice.Map(keys, func(key playerKey) esportapi.Player { return playersByID[key.ID] })
	return esportapi.ListPlayers200JSONResponse{Items: players, NextCursor: nextCursor}, err
}

// GetPlayer returns a player with their teams and transfers.
func (h *Handler) GetPlayer(ctx context.Context, request esportapi.GetPlayerRequestObject) (esportapi.GetPlayerResponseObject, error) {
	player, err := loadPlayer(ctx, h.pool, request.ID)
	if err != nil {
		return nil, err
	}
	queries := esportdb.New(h.pool)
	memberRows, err := queries.ListPlayerMemberships(ctx, player.ID)
	if err != nil {
		return nil, fmt.Errorf("list memberships of player %s: %w", player.ID, err)
	}
	memberships, err := buildTeamMembers(ctx, h.pool, memberRows)
	if err != nil {
		return nil, err
	}
	transferRows, err := queries.ListPlayerTransfers(ctx, player.ID)
	if err != nil {
		return nil, fmt.Errorf("list transfers of player %s: %w", player.ID, err)
	}
	transfers, err := buildTransfers(ctx, h.pool, transferRows)
	return esportapi.GetPlayer200JSONResponse{Player: player, Memberships: memberships, Transfers: transfers}, err
}

func loadPlayer(ctx context.Context, db database.Executor, playerID uuid.UUID) (esportapi.Player, error) {
	players, err := LoadPlayers(ctx, db, []uuid.UUID{playerID})
	if err == nil && len(players) == 0 {
		return esportapi.Player{}, errPlayerNotFound
	}
	return players[playerID], err
}

// LoadPlayers returns the players of playerIDs by ID.
func LoadPlayers(ctx context.Context, db database.Executor, playerIDs []uuid.UUID) (map[uuid.UUID]esportapi.Player, error) {
	rows, err := esportdb.New(db).ListPlayersByID(ctx, playerIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d players: %w", len(playerIDs), err)
	}
	var userIDs, teamIDs []uuid.UUID
	for _, row := range rows {
		userIDs = append(userIDs, slice.CollectNonNil(row.UserID)...)
		teamIDs = append(teamIDs, slice.CollectNonNil(row.TeamID)...)
	}
	users, err := user.LoadSummaries(ctx, db, userIDs)
	if err != nil {
		return nil, err
	}
	teams, err := LoadTeams(ctx, db, teamIDs)
	if err != nil {
		return nil, err
	}
	players := make(map[uuid.UUID]esportapi.Player, len(rows))
	for _, row := range rows {
		player := esportapi.Player{ID: row.ID, Nickname: row.Nickname, Country: row.Country, Team: teams.getOptionalTeam(row.TeamID), Revision: row.Revision}
		if row.UserID != nil && !users[*row.UserID].IsDeleted {
			player.User = new(users[*row.UserID])
		}
		players[row.ID] = player
	}
	return players, nil
}
