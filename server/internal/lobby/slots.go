package lobby

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/friend"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/viewer"
)

// joinGracePeriod is the time after the start in which a free slot can still be taken.
const joinGracePeriod = 15 * time.Minute

var (
	errLobbyFull       = apierror.NewRuleViolation("lobby_full", "This lobby is full")
	errSideFull        = apierror.NewRuleViolation("side_full", "This team is full")
	errJoinRefused     = apierror.NewRuleViolation("join_refused", "You can’t join this lobby")
	errHostCannotLeave = apierror.NewRuleViolation("host_cannot_leave", "The host can’t leave. Cancel the lobby instead")
)

// JoinLobby gives the viewer a slot on one side, or moves the viewer there.
func (h *Handler) JoinLobby(ctx context.Context, request lobbyapi.JoinLobbyRequestObject) (lobbyapi.JoinLobbyResponseObject, error) {
	lobby, err := h.changeLobby(ctx, request.ID, func(tx pgx.Tx, lobby lobbydb.Lobby) error {
		if !acceptsJoins(lobby) {
			return errLobbyClosed
		}
		if err := friend.RequireNoBlock(ctx, tx, lobby.HostID, errJoinRefused); err != nil {
			return err
		}
		counts, err := lobbydb.New(tx).CountOtherPlayers(ctx, lobbydb.CountOtherPlayersParams{
			LobbyID: lobby.ID, UserID: viewer.GetUserID(ctx), Side: string(request.Body.Side),
		})
		switch {
		case err != nil:
			return fmt.Errorf("count players of lobby %s: %w", lobby.ID, err)
		case counts.OtherPlayerCount >= lobby.Slots:
			return errLobbyFull
		case counts.SidePlayerCount >= lobby.Slots/2:
			return errSideFull
		default:
			return saveOwnSlot(ctx, tx, lobby.ID, request.Body.Side)
		}
	})
	return lobbyapi.JoinLobby200JSONResponse(lobby), err
}

// LeaveLobby frees the viewer's slot.
func (h *Handler) LeaveLobby(ctx context.Context, request lobbyapi.LeaveLobbyRequestObject) (lobbyapi.LeaveLobbyResponseObject, error) {
	userID := viewer.GetUserID(ctx)
	lobby, err := h.changeLobby(ctx, request.ID, func(tx pgx.Tx, lobby lobbydb.Lobby) error {
		if !hasStatus(lobby, lobbyapi.LobbyStatusOpen) {
			return errLobbyClosed
		}
		if lobby.HostID == userID {
			return errHostCannotLeave
		}
		rowCount, err := lobbydb.New(tx).DeletePlayer(ctx, lobbydb.DeletePlayerParams{LobbyID: lobby.ID, UserID: userID})
		if err != nil || rowCount == 0 {
			return err
		}
		return logLateLeave(ctx, tx, lobby, userID)
	})
	return lobbyapi.LeaveLobby200JSONResponse(lobby), err
}

func acceptsJoins(lobby lobbydb.Lobby) bool {
	return hasStatus(lobby, lobbyapi.LobbyStatusOpen) && time.Since(lobby.StartsAt) <= joinGracePeriod
}

func saveOwnSlot(ctx context.Context, tx pgx.Tx, lobbyID uuid.UUID, side esportapi.MatchSide) error {
	return lobbydb.New(tx).SavePlayer(ctx, lobbydb.SavePlayerParams{LobbyID: lobbyID, UserID: viewer.GetUserID(ctx), Side: string(side)})
}
