package esport_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/testserver"
)

var teamInput = esportapi.TeamInput{Name: "Northpack", Tag: "NP", Game: "CS2", Color: "blue"}

func TestEditOfOutdatedRevisionIsRefused(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	for path, input := range map[string]any{
		"/teams":       teamInput,
		"/players":     esportapi.PlayerInput{Nickname: "Kestrel"},
		"/maps":        esportapi.GameMapInput{Name: "Archway"},
		"/tournaments": esportapi.TournamentInput{Name: "Winter Cup", Game: "CS2", Status: "upcoming", StartsAt: time.Now()},
		"/rankings":    buildRankingInput("National", "2024-12", moderator.Server.InsertTeam(t)),
		"/matches":     moderator.Server.BuildMatchInput(t, 3),
	} {
		record := testserver.DecodeJSON[map[string]any](t, moderator.PostJSON(t, path, input))
		editPath := fmt.Sprintf("%s/%s?revision=%v", path, record["id"], record["revision"])
		moderator.PutJSON(t, editPath, input).RequireStatus(t, http.StatusOK)

		moderator.PutJSON(t, editPath, input).RequireError(t, http.StatusUnprocessableEntity, "edit_conflict")
	}
}

func TestTeamLogoIsReadableByGuest(t *testing.T) {
	t.Parallel()
	moderator, input := createModerator(t), teamInput
	input.LogoID = new(moderator.UploadImage(t).ID)

	moderator.PostJSON(t, "/teams", input)

	team := fetchAsGuest[esportapi.TeamPage](t, moderator, "/teams?q=PACK").Items[0]
	moderator.Server.Guest.Get(t, *team.LogoURL).RequireStatus(t, http.StatusOK)
}

func TestTeamWithUnknownLogoIsRefused(t *testing.T) {
	t.Parallel()
	input := teamInput
	input.LogoID = new(uuid.New())

	createModerator(t).PostJSON(t, "/teams", input).RequireError(t, http.StatusUnprocessableEntity, "upload_unavailable")
}

func TestUserIsLinkedToOnePlayerOnly(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	input := esportapi.PlayerInput{Nickname: "Kestrel", Username: " " + moderator.Username}
	player := testserver.DecodeJSON[esportapi.Player](t, moderator.PostJSON(t, "/players", input))
	require.Equal(t, moderator.UserID, player.User.ID)

	moderator.PostJSON(t, "/players", input).RequireError(t, http.StatusUnprocessableEntity, "user_already_linked")
}

func TestUserOnRosterBecomesCaptainByRole(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	member := moderator.Server.CreateMember(t)
	change := esport.RosterChange{TeamID: moderator.Server.InsertTeam(t), Date: time.Now()}
	require.NoError(t, pgx.BeginFunc(t.Context(), moderator.Server.Pool, func(tx pgx.Tx) (err error) {
		if change.PlayerID, err = esport.EnsureUserPlayer(t.Context(), tx, member.UserID); err != nil {
			return err
		}
		_, err = esport.StartMembership(t.Context(), tx, change, esportapi.TeamRolePlayer)
		return err
	}))

	moderator.PutJSON(t, "/teams/"+change.TeamID.String()+"/member-role", esportapi.TeamMemberRoleInput{PlayerID: change.PlayerID, Role: "captain"})

	require.Equal(t, "captain", testserver.DecodeJSON[map[string]any](t, member.Get(t, "/me"))["role"])
}
