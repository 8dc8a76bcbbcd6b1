package lobby

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
)

// lateLeaveWindow is the time before the start from which leaving is logged.
const lateLeaveWindow = 15 * time.Minute

// ListLobbyLateLeaves returns one page of the log of late leaves, newest first.
func (h *Handler) ListLobbyLateLeaves(ctx context.Context, request lobbyapi.ListLobbyLateLeavesRequestObject) (lobbyapi.ListLobbyLateLeavesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := lobbydb.New(h.pool).ListLateLeaves(ctx, lobbydb.ListLateLeavesParams{AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list late leaves: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row lobbydb.ListLateLeavesRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.LeftAt, ID: row.ID}
	})
	users, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row lobbydb.ListLateLeavesRow) uuid.UUID { return row.UserID }))
	lateLeaves := slice.Map(rows, func(row lobbydb.ListLateLeavesRow) lobbyapi.LobbyLateLeave {
		return lobbyapi.LobbyLateLeave{ID: row.ID, User: users[row.UserID], LobbyID: row.LobbyID, LobbyTitle: row.Title, StartsAt: row.StartsAt, LeftAt: row.LeftAt}
	})
	return lobbyapi.ListLobbyLateLeaves200JSONResponse{Items: lateLeaves, NextCursor: nextCursor}, err
}

// logLateLeave records that userID has left lobby, unless its start is more than lateLeaveWindow away.
func logLateLeave(ctx context.Context, tx pgx.Tx, lobby lobbydb.Lobby, userID uuid.UUID) error {
	if time.Until(lobby.StartsAt) > lateLeaveWindow {
		return nil
	}
	return lobbydb.New(tx).CreateLateLeave(ctx, lobbydb.CreateLateLeaveParams{
		ID: database.GenerateID(), LobbyID: lobby.ID, UserID: userID, StartsAt: lobby.StartsAt,
	})
}
