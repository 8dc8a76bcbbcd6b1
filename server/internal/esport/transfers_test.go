package esport_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"homespawn/internal/esport/esportapi"
	"homespawn/internal/testserver"
)

// transferFixture is a player who joined team A in 2020 and moved to team B in 2022.
type transferFixture struct {
	moderator     *testserver.Client
	matchInput    esportapi.MatchInput
	playerID      uuid.UUID
	signing, move esportapi.Transfer
}

func buildDate(year int) time.Time {
	return time.Date(year, time.January, 1, 0, 0, 0, 0, time.UTC)
}

func createTransferFixture(t *testing.T) transferFixture {
	t.Helper()
	f := transferFixture{moderator: createModerator(t)}
	f.matchInput = f.moderator.Server.BuildMatchInput(t, 1)
	f.playerID = testserver.DecodeJSON[esportapi.Player](t, f.moderator.PostJSON(t, "/players", esportapi.PlayerInput{Nickname: "Šípek"})).ID
	f.signing = testserver.DecodeJSON[esportapi.Transfer](t, f.moderator.PostJSON(t, "/transfers", f.buildInput(nil, &f.matchInput.TeamAID, 2020)))
	f.move = testserver.DecodeJSON[esportapi.Transfer](t, f.moderator.PostJSON(t, "/transfers", f.buildInput(&f.matchInput.TeamAID, &f.matchInput.TeamBID, 2022)))
	return f
}

func (f transferFixture) buildInput(fromTeamID, toTeamID *uuid.UUID, year int) esportapi.TransferInput {
	return esportapi.TransferInput{
		PlayerID: f.playerID, FromTeamID: fromTeamID, ToTeamID: toTeamID, Role: esportapi.TeamRolePlayer, Date: openapitypes.Date{Time: buildDate(year)},
	}
}

// countLineups returns the lineup sizes of a match between the two teams on 1 January of year.
func (f transferFixture) countLineups(t *testing.T, year int) []int {
	t.Helper()
	f.matchInput.StartsAt = buildDate(year)
	detail := fetchAsGuest[esportapi.MatchDetail](t, f.moderator, "/matches/"+f.moderator.CreateMatch(t, f.matchInput).ID.String())
	return []int{len(detail.LineupA), len(detail.LineupB)}
}

func buildTransferPath(transfer esportapi.Transfer) string {
	return fmt.Sprintf("/transfers/%s?revision=%d", transfer.ID, transfer.Revision)
}

func TestMatchShowsLineupsOfItsDate(t *testing.T) {
	t.Parallel()
	f := createTransferFixture(t)

	require.Equal(t, []int{1, 0}, f.countLineups(t, 2021))
	require.Equal(t, []int{0, 1}, f.countLineups(t, 2022))
}

func TestPlayerShowsCurrentTeamAndHistory(t *testing.T) {
	t.Parallel()
	f := createTransferFixture(t)

	detail := fetchAsGuest[esportapi.PlayerDetail](t, f.moderator, "/players/"+f.playerID.String())

	require.Equal(t, f.matchInput.TeamBID, detail.Player.Team.ID)
	require.Len(t, detail.Memberships, 2)
	require.Equal(t, fetchAsGuest[esportapi.TransferPage](t, f.moderator, "/transfers").Items, detail.Transfers)
}

func TestPlayerSearchIgnoresCase(t *testing.T) {
	t.Parallel()
	f := createTransferFixture(t)

	require.Len(t, fetchAsGuest[esportapi.PlayerPage](t, f.moderator, "/players?q=%C5%A1%C3%8DP").Items, 1)
}

func TestPlayerSearchHasNoWildcard(t *testing.T) {
	t.Parallel()
	f := createTransferFixture(t)

	require.Empty(t, fetchAsGuest[esportapi.PlayerPage](t, f.moderator, "/players?q=%25").Items)
}

func TestEditedTransferMovesLineupDates(t *testing.T) {
	t.Parallel()
	f := createTransferFixture(t)

	f.moderator.PutJSON(t, buildTransferPath(f.move), f.buildInput(&f.matchInput.TeamAID, &f.matchInput.TeamBID, 2024))

	require.Equal(t, []int{1, 0}, f.countLineups(t, 2023))
	require.Equal(t, []int{0, 1}, f.countLineups(t, 2024))
}

func TestDeletedTransferRestoresLineups(t *testing.T) {
	t.Parallel()
	f := createTransferFixture(t)

	f.moderator.Delete(t, buildTransferPath(f.move))

	require.Equal(t, []int{1, 0}, f.countLineups(t, 2025))
}

func TestSupersededTransferCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := createTransferFixture(t)

	f.moderator.Delete(t, buildTransferPath(f.signing)).RequireError(t, http.StatusUnprocessableEntity, "transfer_superseded")
}

func TestContradictoryTransferIsRefused(t *testing.T) {
	t.Parallel()
	f := createTransferFixture(t)
	formerTeamID, currentTeamID := &f.matchInput.TeamAID, &f.matchInput.TeamBID
	for expectedCode, input := range map[string]esportapi.TransferInput{
		"transfer_without_team": f.buildInput(nil, nil, 2023),
		"not_on_roster":         f.buildInput(formerTeamID, nil, 2023),
		"already_on_roster":     f.buildInput(nil, currentTeamID, 2023),
		"left_before_joining":   f.buildInput(currentTeamID, nil, 2021),
		"future_transfer":       f.buildInput(currentTeamID, nil, 2099),
	} {
		f.moderator.PostJSON(t, "/transfers", input).RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}
}
