package esport

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/visibility"
)

// liveStatusOrder is the matches.status_order of a live match, the lowest of a match that is not over.
const liveStatusOrder = 1

type currentMatchKey = esportdb.ListCurrentMatchKeysRow

// ListCurrentMatches returns one page of the live, scheduled and postponed matches, in that order.
func (h *Handler) ListCurrentMatches(ctx context.Context, request esportapi.ListCurrentMatchesRequestObject) (esportapi.ListCurrentMatchesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, currentMatchKey{StatusOrder: liveStatusOrder})
	if err != nil {
		return nil, err
	}
	keys, err := esportdb.New(h.pool).ListCurrentMatchKeys(ctx, esportdb.ListCurrentMatchKeysParams{
		AfterStatusOrder: cursor.StatusOrder, AfterTime: cursor.StartsAt, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list current match keys: %w", err)
	}
	keys, nextCursor := pagination.TrimPage(keys, func(key currentMatchKey) currentMatchKey { return key })
	matches, err := LoadMatches(ctx, h.pool, slice.Map(keys, func(key currentMatchKey) uuid.UUID { return key.ID }))
	return esportapi.ListCurrentMatches200JSONResponse{Items: matches, NextCursor: nextCursor}, err
}

// ListMatchResults returns one page of the finished and cancelled matches.
func (h *Handler) ListMatchResults(ctx context.Context, request esportapi.ListMatchResultsRequestObject) (esportapi.ListMatchResultsResponseObject, error) {
	page, err := LoadMatchPage(ctx, h.pool, request.Params.After, func(cursor pagination.TimeCursor) ([]esportdb.ListResultKeysRow, error) {
		return esportdb.New(h.pool).ListResultKeys(ctx, esportdb.ListResultKeysParams{AfterTime: cursor.Time, AfterID: cursor.ID})
	})
	return esportapi.ListMatchResults200JSONResponse(page), err
}

// ListTeamMatches returns one page of a team's matches.
func (h *Handler) ListTeamMatches(ctx context.Context, request esportapi.ListTeamMatchesRequestObject) (esportapi.ListTeamMatchesResponseObject, error) {
	if err := visibility.RequireTarget(ctx, h.pool, buildTeamTarget(request.ID)); err != nil {
		return nil, err
	}
	page, err := LoadMatchPage(ctx, h.pool, request.Params.After, func(cursor pagination.TimeCursor) ([]esportdb.ListTeamMatchKeysRow, error) {
		return esportdb.New(h.pool).ListTeamMatchKeys(ctx, esportdb.ListTeamMatchKeysParams{
			TeamID: request.ID, AfterTime: cursor.Time, AfterID: cursor.ID,
		})
	})
	return esportapi.ListTeamMatches200JSONResponse(page), err
}

// ListTournamentMatches returns one page of a tournament's matches.
func (h *Handler) ListTournamentMatches(ctx context.Context, request esportapi.ListTournamentMatchesRequestObject) (esportapi.ListTournamentMatchesResponseObject, error) {
	if err := visibility.RequireTarget(ctx, h.pool, buildTournamentTarget(request.ID)); err != nil {
		return nil, err
	}
	page, err := LoadMatchPage(ctx, h.pool, request.Params.After, func(cursor pagination.TimeCursor) ([]esportdb.ListTournamentMatchKeysRow, error) {
		return esportdb.New(h.pool).ListTournamentMatchKeys(ctx, esportdb.ListTournamentMatchKeysParams{
			TournamentID: request.ID, AfterTime: cursor.Time, AfterID: cursor.ID,
		})
	})
	return esportapi.ListTournamentMatches200JSONResponse(page), err
}

// ListLiveMatches returns up to maxCount live matches, earliest start first.
func ListLiveMatches(ctx context.Context, db database.Executor, maxCount int32) ([]esportapi.Match, error) {
	matchIDs, err := esportdb.New(db).ListLiveMatchIDs(ctx, maxCount)
	if err != nil {
		return nil, fmt.Errorf("list live match IDs: %w", err)
	}
	return LoadMatches(ctx, db, matchIDs)
}
