package clan

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/forum"
	"homespawn/internal/viewer"
)

var errNotMember = apierror.NewForbidden("not_clan_member", "The team forum is private to the roster")

// EnsureClanForum returns the section of the viewer's clan. Imported teams and those that moderators created get theirs here.
func (h *Handler) EnsureClanForum(ctx context.Context, request clanapi.EnsureClanForumRequestObject) (clanapi.EnsureClanForumResponseObject, error) {
	var sectionID uuid.UUID
	err := h.changeClan(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) (err error) {
		if clan.OwnRole == nil {
			return errNotMember
		}
		sectionID, err = ensureForumSection(ctx, tx, clan.Team)
		return err
	})
	return clanapi.EnsureClanForum200JSONResponse{SectionID: sectionID}, err
}

// ensureForumSection requires that the viewer is on the roster of team.
func ensureForumSection(ctx context.Context, tx pgx.Tx, team esportapi.Team) (uuid.UUID, error) {
	if sectionID, err := getForumSectionID(ctx, tx, team.ID); !errors.Is(err, pgx.ErrNoRows) {
		return sectionID, err
	}
	return forum.CreateTeamSection(ctx, tx, team.ID, team.Name)
}

// getForumSectionID returns pgx.ErrNoRows when teamID has no section that the viewer may read.
func getForumSectionID(ctx context.Context, db database.Executor, teamID uuid.UUID) (uuid.UUID, error) {
	return clandb.New(db).GetForumSectionID(ctx, clandb.GetForumSectionIDParams{ViewerID: viewer.GetUserID(ctx), TeamID: teamID})
}
