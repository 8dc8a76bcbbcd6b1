package lobby

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/markup"
	"homespawn/internal/validation"
	"homespawn/internal/viewer"
)

// CreateLobby creates a lobby with the viewer as host on side a.
func (h *Handler) CreateLobby(ctx context.Context, request lobbyapi.CreateLobbyRequestObject) (lobbyapi.CreateLobbyResponseObject, error) {
	lobbyID, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (uuid.UUID, error) {
		if err := validation.RequireNearFuture("startsAt", request.Body.StartsAt); err != nil {
			return uuid.Nil, err
		}
		lobbyID := database.GenerateID()
		if err := saveLobby(ctx, tx, lobbyID, *request.Body); err != nil {
			return uuid.Nil, fmt.Errorf("create lobby: %w", err)
		}
		if err := saveOwnSlot(ctx, tx, lobbyID, esportapi.MatchSideA); err != nil {
			return uuid.Nil, fmt.Errorf("add host to lobby %s: %w", lobbyID, err)
		}
		return lobbyID, publishUpdate(ctx, tx, lobbyID)
	})
	if err != nil {
		return nil, err
	}
	lobby, err := loadLobby(ctx, h.pool, lobbyID)
	return lobbyapi.CreateLobby201JSONResponse(lobby), err
}

// UpdateLobby replaces the fields of an open lobby. A new start notifies the players and renews the reminder.
func (h *Handler) UpdateLobby(ctx context.Context, request lobbyapi.UpdateLobbyRequestObject) (lobbyapi.UpdateLobbyResponseObject, error) {
	input := *request.Body
	lobby, err := h.changeLobbyAsHost(ctx, request.ID, func(tx pgx.Tx, lobby lobbydb.Lobby) error {
		if !hasStatus(lobby, lobbyapi.LobbyStatusOpen) {
			return errLobbyClosed
		}
		// Clients keep times to the millisecond, so a smaller difference is not a new time.
		if input.StartsAt.UnixMilli() == lobby.StartsAt.UnixMilli() {
			input.StartsAt = lobby.StartsAt
			return saveLobby(ctx, tx, lobby.ID, input)
		}
		if err := validation.RequireNearFuture("startsAt", input.StartsAt); err != nil {
			return err
		}
		if err := saveLobby(ctx, tx, lobby.ID, input); err != nil {
			return fmt.Errorf("update lobby %s: %w", lobby.ID, err)
		}
		return notifyChange(ctx, tx, lobby, "New start time")
	})
	return lobbyapi.UpdateLobby200JSONResponse(lobby), err
}

// CancelLobby cancels an open lobby and notifies its players.
func (h *Handler) CancelLobby(ctx context.Context, request lobbyapi.CancelLobbyRequestObject) (lobbyapi.CancelLobbyResponseObject, error) {
	lobby, err := h.changeLobbyAsHost(ctx, request.ID, func(tx pgx.Tx, lobby lobbydb.Lobby) error {
		if !hasStatus(lobby, lobbyapi.LobbyStatusOpen) {
			return errLobbyClosed
		}
		if err := lobbydb.New(tx).CloseLobby(ctx, lobbydb.CloseLobbyParams{ID: lobby.ID, Status: string(lobbyapi.LobbyStatusCancelled)}); err != nil {
			return fmt.Errorf("cancel lobby %s: %w", lobby.ID, err)
		}
		return notifyChange(ctx, tx, lobby, "Cancelled")
	})
	return lobbyapi.CancelLobby200JSONResponse(lobby), err
}

func saveLobby(ctx context.Context, tx pgx.Tx, lobbyID uuid.UUID, input lobbyapi.LobbyInput) error {
	return lobbydb.New(tx).SaveLobby(ctx, lobbydb.SaveLobbyParams{
		ID:             lobbyID,
		Kind:           string(input.Kind),
		HostID:         viewer.GetUserID(ctx),
		Title:          markup.CollapseWhitespace(input.Title),
		Game:           markup.CollapseWhitespace(input.Game),
		MapName:        markup.CollapseWhitespace(input.MapName),
		StartsAt:       input.StartsAt,
		ServerAddress:  strings.TrimSpace(input.ServerAddress),
		ServerPassword: strings.TrimSpace(input.ServerPassword),
	})
}

// CancelHostedLobbies cancels the open lobbies of a deleted user, and notifies their players.
func CancelHostedLobbies(ctx context.Context, tx pgx.Tx, hostID uuid.UUID) error {
	lobbies, err := lobbydb.New(tx).CancelHostedLobbies(ctx, hostID)
	if err != nil {
		return fmt.Errorf("cancel lobbies of host %s: %w", hostID, err)
	}
	for _, lobby := range lobbies {
		if err := notifyChange(ctx, tx, lobby, "Cancelled"); err != nil {
			return err
		}
		if err := publishUpdate(ctx, tx, lobby.ID); err != nil {
			return err
		}
	}
	return nil
}
