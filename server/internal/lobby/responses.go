package lobby

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

func buildLobbyPage(ctx context.Context, db database.Executor, rows []lobbydb.Lobby) (lobbyapi.LobbyPage, error) {
	rows, nextCursor := pagination.TrimPage(rows, func(row lobbydb.Lobby) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.StartsAt, ID: row.ID}
	})
	lobbies, err := buildLobbies(ctx, db, rows)
	return lobbyapi.LobbyPage{Items: lobbies, NextCursor: nextCursor}, err
}

func buildSingleLobby(ctx context.Context, db database.Executor, row lobbydb.Lobby) (lobbyapi.Lobby, error) {
	lobbies, err := buildLobbies(ctx, db, []lobbydb.Lobby{row})
	if err != nil {
		return lobbyapi.Lobby{}, err
	}
	return lobbies[0], nil
}

func buildLobbies(ctx context.Context, db database.Executor, rows []lobbydb.Lobby) ([]lobbyapi.Lobby, error) {
	queries, lobbyIDs := lobbydb.New(db), slice.Map(rows, func(row lobbydb.Lobby) uuid.UUID { return row.ID })
	artworkRows, err := queries.ListMapArtworks(ctx, lobbyIDs)
	if err != nil {
		return nil, fmt.Errorf("list map artworks of %d lobbies: %w", len(rows), err)
	}
	artworkIDs := map[uuid.UUID]*uuid.UUID{}
	for _, artwork := range artworkRows {
		artworkIDs[artwork.LobbyID] = artwork.ArtworkID
	}
	playerRows, err := queries.ListPlayers(ctx, lobbyIDs)
	if err != nil {
		return nil, fmt.Errorf("list players of %d lobbies: %w", len(rows), err)
	}
	userIDs := slice.Map(rows, func(row lobbydb.Lobby) uuid.UUID { return row.HostID })
	playersByLobbyID := map[uuid.UUID][]lobbydb.LobbyPlayer{}
	for _, player := range playerRows {
		userIDs = append(userIDs, player.UserID)
		playersByLobbyID[player.LobbyID] = append(playersByLobbyID[player.LobbyID], player)
	}
	users, err := user.LoadSummaries(ctx, db, userIDs)
	return slice.Map(rows, func(row lobbydb.Lobby) lobbyapi.Lobby {
		return buildLobby(ctx, row, playersByLobbyID[row.ID], users, artworkIDs[row.ID])
	}), err
}

func buildLobby(ctx context.Context, row lobbydb.Lobby, players []lobbydb.LobbyPlayer, users user.Summaries, artworkID *uuid.UUID) lobbyapi.Lobby {
	lobby := lobbyapi.Lobby{
		ID: row.ID, Kind: lobbyapi.LobbyKind(row.Kind), Title: row.Title, Game: row.Game, Host: users[row.HostID],
		MapName: row.MapName, MapArtworkURL: media.BuildThumbnailURL(ctx, artworkID), StartsAt: row.StartsAt,
		Status: lobbyapi.LobbyStatus(row.Status), Slots: row.Slots, AcceptsJoins: acceptsJoins(row), Players: []lobbyapi.LobbyPlayer{},
	}
	for _, player := range players {
		side := esportapi.MatchSide(player.Side)
		lobby.Players = append(lobby.Players, lobbyapi.LobbyPlayer{User: users[player.UserID], Side: side})
		if player.UserID == viewer.GetUserID(ctx) {
			lobby.OwnSide = &side
		}
	}
	if lobby.OwnSide != nil && hasStatus(row, lobbyapi.LobbyStatusOpen) {
		lobby.Server = &lobbyapi.LobbyServer{Address: row.ServerAddress, Password: row.ServerPassword}
	}
	if hasStatus(row, lobbyapi.LobbyStatusFinished) {
		lobby.Score = &lobbyapi.LobbyScore{ScoreA: row.ScoreA, ScoreB: row.ScoreB}
	}
	return lobby
}
