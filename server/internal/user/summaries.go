package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/media"
)

const deletedUsername = "Former member"

// Summaries holds user summaries by user ID.
type Summaries map[uuid.UUID]commonapi.UserSummary

// LoadSummaries returns the summaries of userIDs, which may repeat, in at most one query.
func LoadSummaries(ctx context.Context, db database.Executor, userIDs []uuid.UUID) (Summaries, error) {
	if len(userIDs) == 0 {
		return Summaries{}, nil
	}
	rows, err := listSummaryRows(ctx, db, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list summaries of %d users: %w", len(userIDs), err)
	}
	summaries := make(Summaries, len(rows))
	for _, row := range rows {
		summaries[row.ID] = buildSummary(ctx, row)
	}
	return summaries, nil
}

// LoadSummary returns the summary of an existing user.
func LoadSummary(ctx context.Context, db database.Executor, userID uuid.UUID) (commonapi.UserSummary, error) {
	summaries, err := LoadSummaries(ctx, db, []uuid.UUID{userID})
	return summaries[userID], err
}

func buildSummary(ctx context.Context, row summaryRow) commonapi.UserSummary {
	if row.IsDeleted {
		return commonapi.UserSummary{ID: row.ID, Username: deletedUsername, IsDeleted: true}
	}
	summary := commonapi.UserSummary{
		ID:        row.ID,
		Username:  row.Username,
		AvatarURL: media.BuildThumbnailURL(ctx, row.AvatarID),
		HatURL:    media.BuildThumbnailURL(ctx, row.HatImageID),
		GoldNick:  row.GoldNick,
	}
	if row.TeamID != nil {
		summary.Team = &commonapi.TeamLabel{ID: *row.TeamID, Name: *row.TeamName, Color: commonapi.TeamColor(*row.TeamColor)}
	}
	return summary
}
