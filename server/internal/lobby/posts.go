package lobby

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/comment"
	"homespawn/internal/database"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/markup"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/validation"
	"homespawn/internal/viewer"
)

var errPostNotFound = apierror.NewNotFound("lobby_post_not_found", "This post is no longer available")

// ListLobbyPosts returns one page of the unexpired posts of one kind, newest first.
func (h *Handler) ListLobbyPosts(ctx context.Context, request lobbyapi.ListLobbyPostsRequestObject) (lobbyapi.ListLobbyPostsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := lobbydb.New(h.pool).ListPosts(ctx, lobbydb.ListPostsParams{
		ViewerID: viewer.GetUserID(ctx), Kind: string(request.Params.Kind), Game: validation.NormalizeSearchText(request.Params.Game),
		AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list %s posts: %w", request.Params.Kind, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row lobbydb.LobbyPost) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	posts, err := buildPosts(ctx, h.pool, rows)
	return lobbyapi.ListLobbyPosts200JSONResponse{Items: posts, NextCursor: nextCursor}, err
}

// ListLobbyPostGames returns the options of the game filter.
func (h *Handler) ListLobbyPostGames(ctx context.Context, request lobbyapi.ListLobbyPostGamesRequestObject) (lobbyapi.ListLobbyPostGamesResponseObject, error) {
	games, err := lobbydb.New(h.pool).ListPostGames(ctx, lobbydb.ListPostGamesParams{ViewerID: viewer.GetUserID(ctx), Kind: string(request.Params.Kind)})
	return lobbyapi.ListLobbyPostGames200JSONResponse{Items: games}, err
}

// GetLobbyPost returns one post, also after its expiry.
func (h *Handler) GetLobbyPost(ctx context.Context, request lobbyapi.GetLobbyPostRequestObject) (lobbyapi.GetLobbyPostResponseObject, error) {
	row, err := getPostRow(ctx, h.pool, request.ID)
	if err != nil {
		return nil, err
	}
	post, err := buildPost(ctx, h.pool, row)
	return lobbyapi.GetLobbyPost200JSONResponse(post), err
}

func getPostRow(ctx context.Context, db database.Executor, postID uuid.UUID) (lobbydb.LobbyPost, error) {
	row, err := lobbydb.New(db).GetPost(ctx, lobbydb.GetPostParams{ViewerID: viewer.GetUserID(ctx), ID: postID})
	return row, database.ReplaceNoRows(err, errPostNotFound)
}

func buildPost(ctx context.Context, db database.Executor, row lobbydb.LobbyPost) (lobbyapi.LobbyPost, error) {
	posts, err := buildPosts(ctx, db, []lobbydb.LobbyPost{row})
	if err != nil {
		return lobbyapi.LobbyPost{}, err
	}
	return posts[0], nil
}

func buildPosts(ctx context.Context, db database.Executor, rows []lobbydb.LobbyPost) ([]lobbyapi.LobbyPost, error) {
	authors, err := user.LoadSummaries(ctx, db, slice.Map(rows, func(row lobbydb.LobbyPost) uuid.UUID { return row.AuthorID }))
	if err != nil {
		return nil, err
	}
	commentCounts, err := comment.CountComments(ctx, db, "lobby_post", slice.Map(rows, func(row lobbydb.LobbyPost) uuid.UUID { return row.ID }))
	return slice.Map(rows, func(row lobbydb.LobbyPost) lobbyapi.LobbyPost {
		document := markup.Parse(row.Body)
		return lobbyapi.LobbyPost{
			ID: row.ID, Kind: lobbyapi.LobbyPostKind(row.Kind), Author: authors[row.AuthorID], Title: row.Title, Game: row.Game,
			Body: row.Body, BodyNodes: document.Nodes, PlainText: document.PlainText(), CommentCount: commentCounts[row.ID],
			IsExpired: time.Now().After(row.ExpiresAt), ExpiresAt: row.ExpiresAt, CreatedAt: row.CreatedAt,
		}
	}), err
}
