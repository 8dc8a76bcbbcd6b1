package lobby

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/pagination"
	"homespawn/internal/viewer"
)

var errLobbyNotFound = apierror.NewNotFound("lobby_not_found", "This lobby is no longer available")

// ListOpenLobbies returns one page of the open lobbies of one kind, earliest start first.
func (h *Handler) ListOpenLobbies(ctx context.Context, request lobbyapi.ListOpenLobbiesRequestObject) (lobbyapi.ListOpenLobbiesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TimeCursor{})
	if err != nil {
		return nil, err
	}
	rows, err := lobbydb.New(h.pool).ListOpenLobbies(ctx, lobbydb.ListOpenLobbiesParams{
		ViewerID: viewer.GetUserID(ctx), Kind: string(request.Params.Kind), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list open lobbies: %w", err)
	}
	page, err := buildLobbyPage(ctx, h.pool, rows)
	return lobbyapi.ListOpenLobbies200JSONResponse(page), err
}

// ListPastLobbies returns one page of the lobbies that have started, newest first.
func (h *Handler) ListPastLobbies(ctx context.Context, request lobbyapi.ListPastLobbiesRequestObject) (lobbyapi.ListPastLobbiesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := lobbydb.New(h.pool).ListPastLobbies(ctx, lobbydb.ListPastLobbiesParams{
		ViewerID: viewer.GetUserID(ctx), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list past lobbies: %w", err)
	}
	page, err := buildLobbyPage(ctx, h.pool, rows)
	return lobbyapi.ListPastLobbies200JSONResponse(page), err
}

// GetLobby returns one lobby.
func (h *Handler) GetLobby(ctx context.Context, request lobbyapi.GetLobbyRequestObject) (lobbyapi.GetLobbyResponseObject, error) {
	lobby, err := loadLobby(ctx, h.pool, request.ID)
	return lobbyapi.GetLobby200JSONResponse(lobby), err
}

func loadLobby(ctx context.Context, db database.Executor, lobbyID uuid.UUID) (lobbyapi.Lobby, error) {
	row, err := getLobbyRow(ctx, db, lobbyID)
	if err != nil {
		return lobbyapi.Lobby{}, err
	}
	return buildSingleLobby(ctx, db, row)
}

func getLobbyRow(ctx context.Context, db database.Executor, lobbyID uuid.UUID) (lobbydb.Lobby, error) {
	row, err := lobbydb.New(db).GetLobby(ctx, lobbydb.GetLobbyParams{ViewerID: viewer.GetUserID(ctx), ID: lobbyID})
	return row, database.ReplaceNoRows(err, errLobbyNotFound)
}

func hasStatus(lobby lobbydb.Lobby, status lobbyapi.LobbyStatus) bool {
	return lobby.Status == string(status)
}
