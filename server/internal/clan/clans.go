package clan

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/validation"
	"homespawn/internal/viewer"
)

var errClanNotFound = apierror.NewNotFound("clan_not_found", "This clan is no longer available")

// ListClans returns one page of active clans by name.
func (h *Handler) ListClans(ctx context.Context, request clanapi.ListClansRequestObject) (clanapi.ListClansResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TextCursor{})
	if err != nil {
		return nil, err
	}
	keys, err := clandb.New(h.pool).ListClanKeys(ctx, clandb.ListClanKeysParams{
		AfterName: cursor.Text, AfterID: cursor.ID, SearchText: validation.NormalizeSearchText(request.Params.Q),
	})
	if err != nil {
		return nil, fmt.Errorf("list clans: %w", err)
	}
	keys, nextCursor := pagination.TrimPage(keys, func(key clandb.ActiveClan) pagination.TextCursor {
		return pagination.TextCursor{Text: key.NameKey, ID: key.ID}
	})
	clans, err := loadClans(ctx, h.pool, slice.Map(keys, func(key clandb.ActiveClan) uuid.UUID { return key.ID }))
	return clanapi.ListClans200JSONResponse{Items: clans, NextCursor: nextCursor}, err
}

// ListOwnClans returns the clans that have invited the viewer, and then the viewer's own.
func (h *Handler) ListOwnClans(ctx context.Context, _ clanapi.ListOwnClansRequestObject) (clanapi.ListOwnClansResponseObject, error) {
	teamIDs, err := clandb.New(h.pool).ListOwnClanIDs(ctx, viewer.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("list own clans: %w", err)
	}
	clans, err := loadClans(ctx, h.pool, teamIDs)
	return clanapi.ListOwnClans200JSONResponse{Items: clans}, err
}

// GetClan returns a clan with its current roster.
func (h *Handler) GetClan(ctx context.Context, request clanapi.GetClanRequestObject) (clanapi.GetClanResponseObject, error) {
	clan, err := loadClan(ctx, h.pool, request.ID)
	if err != nil {
		return nil, err
	}
	lineups, err := esport.LoadLineups(ctx, h.pool, time.Now().UTC(), clan.ID)
	if err != nil {
		return nil, err
	}
	detail := clanapi.GetClan200JSONResponse{Clan: clan, Members: lineups[clan.ID]}
	if detail.InvitedUsers, err = loadInvitedUsers(ctx, h.pool, clan); err != nil {
		return nil, err
	}
	sectionID, err := getForumSectionID(ctx, h.pool, clan.ID)
	if err == nil {
		detail.ForumSectionID = &sectionID
	}
	return detail, database.ReplaceNoRows(err, nil)
}

func loadClan(ctx context.Context, db database.Executor, teamID uuid.UUID) (clanapi.Clan, error) {
	clans, err := loadClans(ctx, db, []uuid.UUID{teamID})
	if err != nil {
		return clanapi.Clan{}, err
	}
	if len(clans) == 0 {
		return clanapi.Clan{}, errClanNotFound
	}
	return clans[0], nil
}

// loadClans returns the visible clans of teamIDs, in that order.
func loadClans(ctx context.Context, db database.Executor, teamIDs []uuid.UUID) ([]clanapi.Clan, error) {
	rows, err := clandb.New(db).ListClansByID(ctx, clandb.ListClansByIDParams{ViewerID: viewer.GetUserID(ctx), Ids: teamIDs})
	if err != nil {
		return nil, fmt.Errorf("list %d clans: %w", len(teamIDs), err)
	}
	teams, err := esport.LoadTeams(ctx, db, teamIDs)
	return slice.Map(rows, func(row clandb.ListClansByIDRow) clanapi.Clan {
		clan := clanapi.Clan{
			ID: row.ID, Team: teams[row.ID], Description: row.Description, MemberCount: row.MemberCount,
			IsInvited: row.IsInvited && row.OwnRole == "", IsDisbanded: row.DisbandedAt != nil, CreatedAt: row.CreatedAt,
		}
		if row.OwnRole != "" {
			clan.OwnRole = new(esportapi.TeamRole(row.OwnRole))
		}
		return clan
	}), err
}
