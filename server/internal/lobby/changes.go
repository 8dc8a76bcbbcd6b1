package lobby

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/realtime"
	"homespawn/internal/viewer"
)

var (
	errNotHost     = apierror.NewForbidden("not_host", "Only the host can change this lobby")
	errLobbyClosed = apierror.NewRuleViolation("lobby_closed", "This lobby is closed")
)

// lobbyChange writes to a lobby that is locked and visible to the viewer.
type lobbyChange func(tx pgx.Tx, lobby lobbydb.Lobby) error

// changeLobby applies change, publishes lobby:update, and returns the changed lobby.
func (h *Handler) changeLobby(ctx context.Context, lobbyID uuid.UUID, change lobbyChange) (lobbyapi.Lobby, error) {
	changedRow, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (lobbydb.Lobby, error) {
		queries := lobbydb.New(tx)
		if _, err := queries.LockLobby(ctx, lobbyID); err != nil {
			return lobbydb.Lobby{}, database.ReplaceNoRows(err, errLobbyNotFound)
		}
		row, err := getLobbyRow(ctx, tx, lobbyID)
		if err != nil {
			return row, err
		}
		if err := change(tx, row); err != nil {
			return row, err
		}
		if err := publishUpdate(ctx, tx, lobbyID); err != nil {
			return row, err
		}
		// getLobbyRow would fail for a viewer who has blocked the host and has just left.
		return queries.LockLobby(ctx, lobbyID)
	})
	if err != nil {
		return lobbyapi.Lobby{}, err
	}
	return buildSingleLobby(ctx, h.pool, changedRow)
}

func (h *Handler) changeLobbyAsHost(ctx context.Context, lobbyID uuid.UUID, change lobbyChange) (lobbyapi.Lobby, error) {
	return h.changeLobby(ctx, lobbyID, func(tx pgx.Tx, lobby lobbydb.Lobby) error {
		if lobby.HostID != viewer.GetUserID(ctx) {
			return errNotHost
		}
		return change(tx, lobby)
	})
}

// SetLobbyHidden hides or restores a lobby, and its result on profiles.
func SetLobbyHidden(ctx context.Context, tx pgx.Tx, lobbyID uuid.UUID, isHidden bool) error {
	queries := lobbydb.New(tx)
	if _, err := queries.SetLobbyHidden(ctx, lobbydb.SetLobbyHiddenParams{ID: lobbyID, Hidden: isHidden}); err != nil {
		return database.ReplaceNoRows(err, errLobbyNotFound)
	}
	if err := queries.UpdatePlayedTimes(ctx, lobbyID); err != nil {
		return fmt.Errorf("update players of lobby %s: %w", lobbyID, err)
	}
	return publishUpdate(ctx, tx, lobbyID)
}

func publishUpdate(ctx context.Context, tx pgx.Tx, lobbyID uuid.UUID) error {
	return realtime.PublishEvent(ctx, tx, realtime.Event{Type: realtime.EventLobbyUpdate, IsPublic: true, Data: lobbyapi.LobbyUpdateEvent{ID: lobbyID}})
}
