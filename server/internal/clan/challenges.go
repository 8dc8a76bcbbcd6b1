package clan

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/database"
	"homespawn/internal/pagination"
	"homespawn/internal/viewer"
)

var errChallengeNotFound = apierror.NewNotFound("challenge_not_found", "This challenge is no longer available")

// ListClanChallenges returns one page of the challenges of a clan that the viewer may read, newest first.
func (h *Handler) ListClanChallenges(ctx context.Context, request clanapi.ListClanChallengesRequestObject) (clanapi.ListClanChallengesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := clandb.New(h.pool).ListChallenges(ctx, clandb.ListChallengesParams{
		ViewerID: viewer.GetUserID(ctx), TeamID: request.ID, AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list challenges of team %s: %w", request.ID, err)
	}
	page, err := buildChallengePage(ctx, h.pool, rows)
	return clanapi.ListClanChallenges200JSONResponse(page), err
}

// ListClanDisputes returns one page of the reports that wait for a moderator, oldest first.
func (h *Handler) ListClanDisputes(ctx context.Context, request clanapi.ListClanDisputesRequestObject) (clanapi.ListClanDisputesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TimeCursor{})
	if err != nil {
		return nil, err
	}
	rows, err := clandb.New(h.pool).ListDisputes(ctx, clandb.ListDisputesParams{AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list clan disputes: %w", err)
	}
	page, err := buildChallengePage(ctx, h.pool, rows)
	return clanapi.ListClanDisputes200JSONResponse(page), err
}

// GetClanChallenge returns one challenge.
func (h *Handler) GetClanChallenge(ctx context.Context, request clanapi.GetClanChallengeRequestObject) (clanapi.GetClanChallengeResponseObject, error) {
	challenge, err := loadChallenge(ctx, h.pool, request.ID)
	return clanapi.GetClanChallenge200JSONResponse(challenge), err
}

func loadChallenge(ctx context.Context, db database.Executor, challengeID uuid.UUID) (clanapi.ClanChallenge, error) {
	row, err := clandb.New(db).GetChallenge(ctx, clandb.GetChallengeParams{ViewerID: viewer.GetUserID(ctx), ID: challengeID})
	if err != nil {
		return clanapi.ClanChallenge{}, database.ReplaceNoRows(err, errChallengeNotFound)
	}
	challenges, err := buildChallenges(ctx, db, []clandb.ClanChallenge{row})
	if err != nil {
		return clanapi.ClanChallenge{}, err
	}
	return challenges[0], nil
}

func buildChallengePage(ctx context.Context, db database.Executor, rows []clandb.ClanChallenge) (clanapi.ClanChallengePage, error) {
	rows, nextCursor := pagination.TrimPage(rows, func(row clandb.ClanChallenge) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	challenges, err := buildChallenges(ctx, db, rows)
	return clanapi.ClanChallengePage{Items: challenges, NextCursor: nextCursor}, err
}
