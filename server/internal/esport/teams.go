package esport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/validation"
)

var errTeamNotFound = apierror.NewNotFound("team_not_found", "This team is no longer available")

// Teams holds teams by ID.
type Teams map[uuid.UUID]esportapi.Team

// ListTeams returns one page of teams by name.
func (h *Handler) ListTeams(ctx context.Context, request esportapi.ListTeamsRequestObject) (esportapi.ListTeamsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TextCursor{})
	if err != nil {
		return nil, err
	}
	rows, err := esportdb.New(h.pool).ListTeams(ctx, esportdb.ListTeamsParams{
		AfterName: cursor.Text, AfterID: cursor.ID, SearchText: validation.NormalizeSearchText(request.Params.Q),
	})
	if err != nil {
		return nil, fmt.Errorf("list teams: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row esportdb.Team) pagination.TextCursor {
		return pagination.TextCursor{Text: row.NameKey, ID: row.ID}
	})
	teams := slice.Map(rows, func(row esportdb.Team) esportapi.Team { return buildTeam(ctx, row) })
	return esportapi.ListTeams200JSONResponse{Items: teams, NextCursor: nextCursor}, nil
}

// GetTeam returns a team with its lineup history, map records, ranking history and form.
func (h *Handler) GetTeam(ctx context.Context, request esportapi.GetTeamRequestObject) (esportapi.GetTeamResponseObject, error) {
	queries := esportdb.New(h.pool)
	row, err := queries.GetTeam(ctx, request.ID)
	if err != nil {
		return nil, database.ReplaceNoRows(err, errTeamNotFound)
	}
	detail := esportapi.GetTeam200JSONResponse{Team: buildTeam(ctx, row)}
	memberRows, err := queries.ListTeamMembers(ctx, row.ID)
	if err != nil {
		return nil, fmt.Errorf("list members of team %s: %w", row.ID, err)
	}
	if detail.Members, err = buildTeamMembers(ctx, h.pool, memberRows); err != nil {
		return nil, err
	}
	recordRows, err := queries.ListTeamMapRecords(ctx, row.ID)
	if err != nil {
		return nil, fmt.Errorf("list map records of team %s: %w", row.ID, err)
	}
	if detail.MapRecords, err = buildMapRecords(ctx, h.pool, recordRows); err != nil {
		return nil, err
	}
	if detail.RankingHistory, err = loadLatestRankingHistory(ctx, h.pool, row.ID); err != nil {
		return nil, err
	}
	forms, err := loadRecentForms(ctx, h.pool, time.Now(), row.ID)
	detail.RecentForm = forms[row.ID]
	return detail, err
}

// LoadTeams returns the teams of teamIDs, which may repeat, in one query.
func LoadTeams(ctx context.Context, db database.Executor, teamIDs []uuid.UUID) (Teams, error) {
	rows, err := esportdb.New(db).ListTeamsByID(ctx, teamIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d teams: %w", len(teamIDs), err)
	}
	teams := make(Teams, len(rows))
	for _, row := range rows {
		teams[row.ID] = buildTeam(ctx, row)
	}
	return teams, nil
}

func (t Teams) getOptionalTeam(teamID *uuid.UUID) *esportapi.Team {
	if teamID == nil {
		return nil
	}
	return new(t[*teamID])
}

// loadRecentForms returns the last five results of each of teamIDs before beforeTime, oldest first.
func loadRecentForms(ctx context.Context, db database.Executor, beforeTime time.Time, teamIDs ...uuid.UUID) (map[uuid.UUID][]esportapi.FormResult, error) {
	rows, err := esportdb.New(db).ListRecentForm(ctx, esportdb.ListRecentFormParams{TeamIds: teamIDs, BeforeTime: beforeTime})
	if err != nil {
		return nil, fmt.Errorf("list recent form of %d teams: %w", len(teamIDs), err)
	}
	forms := map[uuid.UUID][]esportapi.FormResult{}
	for _, teamID := range teamIDs {
		forms[teamID] = []esportapi.FormResult{}
	}
	for _, row := range rows {
		forms[row.TeamID] = append(forms[row.TeamID], esportapi.FormResult(row.Result))
	}
	return forms, nil
}

// buildTeam omits what users wrote of a hidden team, which still appears in other teams' matches.
func buildTeam(ctx context.Context, row esportdb.Team) esportapi.Team {
	if row.Hidden {
		return esportapi.Team{ID: row.ID, Name: "Hidden clan", Tag: "?", Color: commonapi.TeamColorSlate, Revision: row.Revision}
	}
	return esportapi.Team{
		ID: row.ID, Name: row.Name, Tag: row.Tag, Game: row.Game, Color: commonapi.TeamColor(row.Color),
		LogoID: row.LogoID, LogoURL: media.BuildThumbnailURL(ctx, row.LogoID), Revision: row.Revision,
	}
}
