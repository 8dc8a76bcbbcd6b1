package lobby

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errLobbyNotStarted = apierror.NewRuleViolation("lobby_not_started", "You can record the result once the lobby has started")
	errSideEmpty       = apierror.NewRuleViolation("side_empty", "A result needs players on both teams")
)

// SetLobbyResult records or corrects the score of a started lobby that the viewer hosts.
func (h *Handler) SetLobbyResult(ctx context.Context, request lobbyapi.SetLobbyResultRequestObject) (lobbyapi.SetLobbyResultResponseObject, error) {
	lobby, err := h.changeLobbyAsHost(ctx, request.ID, func(tx pgx.Tx, lobby lobbydb.Lobby) error {
		if err := requirePlayedLobby(ctx, tx, lobby); err != nil {
			return err
		}
		queries := lobbydb.New(tx)
		err := queries.CloseLobby(ctx, lobbydb.CloseLobbyParams{
			ID: lobby.ID, Status: string(lobbyapi.LobbyStatusFinished), ScoreA: request.Body.ScoreA, ScoreB: request.Body.ScoreB,
		})
		if err != nil {
			return fmt.Errorf("finish lobby %s: %w", lobby.ID, err)
		}
		return queries.UpdatePlayedTimes(ctx, lobby.ID)
	})
	return lobbyapi.SetLobbyResult200JSONResponse(lobby), err
}

// ListUserLobbyResults returns one page of a user's finished lobbies, newest first.
func (h *Handler) ListUserLobbyResults(ctx context.Context, request lobbyapi.ListUserLobbyResultsRequestObject) (lobbyapi.ListUserLobbyResultsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	rows, err := lobbydb.New(h.pool).ListUserResults(ctx, lobbydb.ListUserResultsParams{
		ViewerID: viewer.GetUserID(ctx), UserID: request.ID, AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list lobby results of user %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row lobbydb.ListUserResultsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.StartsAt, ID: row.ID}
	})
	return lobbyapi.ListUserLobbyResults200JSONResponse{Items: slice.Map(rows, buildResult), NextCursor: nextCursor}, nil
}

func requirePlayedLobby(ctx context.Context, tx pgx.Tx, lobby lobbydb.Lobby) error {
	players, err := lobbydb.New(tx).ListPlayers(ctx, []uuid.UUID{lobby.ID})
	switch {
	case err != nil:
		return fmt.Errorf("list players of lobby %s: %w", lobby.ID, err)
	case hasStatus(lobby, lobbyapi.LobbyStatusCancelled):
		return errLobbyClosed
	case time.Now().Before(lobby.StartsAt):
		return errLobbyNotStarted
	case !slices.ContainsFunc(players, func(player lobbydb.LobbyPlayer) bool { return player.Side != players[0].Side }):
		return errSideEmpty
	default:
		return nil
	}
}

func buildResult(row lobbydb.ListUserResultsRow) lobbyapi.LobbyResult {
	result := lobbyapi.LobbyResult{
		ID: row.ID, Title: row.Title, Game: row.Game, MapName: row.MapName, PlayedAt: row.StartsAt, OwnScore: row.ScoreA, OpponentScore: row.ScoreB,
	}
	if row.Side == string(esportapi.MatchSideB) {
		result.OwnScore, result.OpponentScore = row.ScoreB, row.ScoreA
	}
	return result
}
