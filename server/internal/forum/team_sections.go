package forum

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/forum/forumdb"
)

// CreateTeamSection adds a section that is private to the roster of teamID, and returns its ID.
func CreateTeamSection(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, title string) (uuid.UUID, error) {
	params := forumdb.CreateTeamSectionParams{ID: database.GenerateID(), Title: title, TeamID: teamID}
	return params.ID, forumdb.New(tx).CreateTeamSection(ctx, params)
}

// RenameTeamSection renames the sections of teamID that still have oldTitle.
func RenameTeamSection(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, oldTitle, newTitle string) error {
	return forumdb.New(tx).RenameTeamSection(ctx, forumdb.RenameTeamSectionParams{TeamID: teamID, OldTitle: oldTitle, NewTitle: newTitle})
}
