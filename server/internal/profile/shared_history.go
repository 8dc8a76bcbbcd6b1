package profile

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/media"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/profile/profiledb"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var errOwnHistory = apierror.NewRuleViolation("own_account", "Open another member’s profile to see your history together")

// userPair converts to the parameters of each query in shared_history.sql.
type userPair struct {
	ViewerID uuid.UUID
	UserID   uuid.UUID
}

// GetSharedHistory returns what the viewer and another user have done together.
func (h *Handler) GetSharedHistory(ctx context.Context, request profileapi.GetSharedHistoryRequestObject) (profileapi.GetSharedHistoryResponseObject, error) {
	pair := userPair{ViewerID: viewer.GetUserID(ctx), UserID: request.ID}
	if pair.ViewerID == pair.UserID {
		return nil, errOwnHistory
	}
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	queries := profiledb.New(h.pool)
	firstTopic, err := loadFirstSharedTopic(ctx, queries, pair)
	if err != nil {
		return nil, fmt.Errorf("get first topic shared with user %s: %w", request.ID, err)
	}
	periodRows, err := queries.ListSharedTeamPeriods(ctx, profiledb.ListSharedTeamPeriodsParams(pair))
	if err != nil {
		return nil, fmt.Errorf("list teams shared with user %s: %w", request.ID, err)
	}
	teamRecord, err := queries.GetSharedTeamMatchRecord(ctx, profiledb.GetSharedTeamMatchRecordParams(pair))
	if err != nil {
		return nil, fmt.Errorf("count matches shared with user %s: %w", request.ID, err)
	}
	lobbyRecord, err := queries.GetSharedLobbyRecord(ctx, profiledb.GetSharedLobbyRecordParams(pair))
	if err != nil {
		return nil, fmt.Errorf("count lobbies shared with user %s: %w", request.ID, err)
	}
	tagCounts, err := queries.CountSharedTags(ctx, profiledb.CountSharedTagsParams(pair))
	return profileapi.GetSharedHistory200JSONResponse{
		FirstTopic:   firstTopic,
		TeamPeriods:  buildTeamPeriods(ctx, periodRows),
		TeamMatches:  buildMatchRecord(teamRecord),
		LobbyMatches: buildMatchRecord(profiledb.GetSharedTeamMatchRecordRow(lobbyRecord)),
		PhotoCount:   tagCounts.PhotoCount,
		DemoCount:    tagCounts.DemoCount,
	}, err
}

func loadFirstSharedTopic(ctx context.Context, queries *profiledb.Queries, pair userPair) (*profileapi.SharedTopic, error) {
	earlyRow, err := queries.FindEarlySharedTopic(ctx, profiledb.FindEarlySharedTopicParams(pair))
	row := profiledb.FindSharedTopicRow(earlyRow)
	if errors.Is(err, pgx.ErrNoRows) {
		row, err = queries.FindSharedTopic(ctx, profiledb.FindSharedTopicParams(pair))
	}
	if err != nil {
		return nil, database.ReplaceNoRows(err, nil)
	}
	return &profileapi.SharedTopic{Title: row.Title, PostID: row.PostID, PostedAt: row.CreatedAt}, nil
}

func buildTeamPeriods(ctx context.Context, rows []profiledb.ListSharedTeamPeriodsRow) []profileapi.SharedTeamPeriod {
	return slice.Map(rows, func(row profiledb.ListSharedTeamPeriodsRow) profileapi.SharedTeamPeriod {
		period := profileapi.SharedTeamPeriod{
			TeamID: row.ID, Name: row.Name, LogoURL: media.BuildThumbnailURL(ctx, row.LogoID), FromDate: openapitypes.Date{Time: row.FromDate},
		}
		if !row.IsCurrent {
			period.ToDate = &openapitypes.Date{Time: row.ToDate}
		}
		return period
	})
}

func buildMatchRecord(row profiledb.GetSharedTeamMatchRecordRow) profileapi.SharedMatchRecord {
	return profileapi.SharedMatchRecord{
		TeammateCount: row.TeammateCount, OpponentCount: row.OpponentCount, WinCount: row.WinCount, LossCount: row.LossCount,
	}
}
