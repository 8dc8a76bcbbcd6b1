package clan_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/clan/clanapi"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/testserver"
)

type challengeFixture struct {
	*testserver.Server
	challenger, opponent testClan
	challenge            clanapi.ClanChallenge
}

func createChallenge(t *testing.T) *challengeFixture {
	t.Helper()
	server := testserver.New(t)
	f := &challengeFixture{Server: server, challenger: createClan(t, server, "Old Guard"), opponent: createClan(t, server, "Tidewall")}
	f.challenge = testserver.DecodeJSON[clanapi.ClanChallenge](t, f.challenger.captain.PostJSON(t, "/clan-challenges", clanapi.ClanChallengeInput{
		ChallengerID: f.challenger.id, OpponentID: f.opponent.id, StartsAt: time.Now().Add(time.Hour), BestOf: 1, RoundsPerHalf: 12,
	}))
	return f
}

func acceptChallenge(t *testing.T) *challengeFixture {
	t.Helper()
	f := createChallenge(t)
	f.applyStep(t, f.opponent.captain, "acceptance", nil)
	return f
}

// reportChallengerWin returns a challenge whose challenger has reported a 13:9.
func reportChallengerWin(t *testing.T) *challengeFixture {
	t.Helper()
	f := acceptChallenge(t)
	f.applyStep(t, f.challenger.captain, "report", buildReportInput(t, f.challenger.captain, "a"))
	return f
}

func buildReportInput(t *testing.T, captain *testserver.Client, winners string) clanapi.ClanReportInput {
	t.Helper()
	return clanapi.ClanReportInput{Result: testserver.BuildFinishedResult(winners), ScreenshotID: new(captain.UploadImage(t).ID)}
}

func (f *challengeFixture) sendStep(t *testing.T, client *testserver.Client, step string, body any) *testserver.Response {
	t.Helper()
	return client.PutJSON(t, fmt.Sprintf("/clan-challenges/%s/%s?revision=%d", f.challenge.ID, step, f.challenge.Revision), body)
}

func (f *challengeFixture) applyStep(t *testing.T, client *testserver.Client, step string, body any) {
	t.Helper()
	f.challenge = testserver.DecodeJSON[clanapi.ClanChallenge](t, f.sendStep(t, client, step, body))
}

func (f *challengeFixture) fetchDisputes(t *testing.T) []clanapi.ClanChallenge {
	t.Helper()
	return testserver.DecodeJSON[clanapi.ClanChallengePage](t, f.CreateModerator(t).Get(t, "/clan-disputes")).Items
}

func TestChallengeNotifiesOpposingCaptain(t *testing.T) {
	t.Parallel()
	f := createChallenge(t)

	require.EqualValues(t, "clan_challenge", f.opponent.captain.FetchNotifications(t)[0].Type)
	require.Empty(t, f.challenger.captain.FetchNotifications(t))
}

func TestChallengerCannotAcceptOwnChallenge(t *testing.T) {
	t.Parallel()
	f := createChallenge(t)

	f.sendStep(t, f.challenger.captain, "acceptance", nil).RequireError(t, http.StatusForbidden, "not_opposing_captain")
}

func TestWithdrawnChallengeCannotBeAccepted(t *testing.T) {
	t.Parallel()
	f := createChallenge(t)

	f.applyStep(t, f.challenger.captain, "cancellation", nil)

	f.sendStep(t, f.opponent.captain, "acceptance", nil).RequireError(t, http.StatusUnprocessableEntity, "challenge_changed")
}

func TestStartedMatchCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := acceptChallenge(t)
	f.ExecuteSQL(t, "UPDATE matches SET starts_at = now() - interval '1 minute'")

	f.sendStep(t, f.opponent.captain, "cancellation", nil).RequireError(t, http.StatusUnprocessableEntity, "match_started")
}

func TestResultCountsOnceConfirmed(t *testing.T) {
	t.Parallel()
	f := reportChallengerWin(t)
	require.Equal(t, esportapi.MatchStatusScheduled, f.challenge.Match.Status)

	f.applyStep(t, f.opponent.captain, "confirmation", nil)

	require.Equal(t, clanapi.ClanChallengeStatusFinished, f.challenge.Status)
	require.Equal(t, []int32{13, 9}, []int32{f.challenge.Match.ScoreA, f.challenge.Match.ScoreB})
}

func TestReporterCannotConfirmOwnResult(t *testing.T) {
	t.Parallel()
	f := reportChallengerWin(t)

	f.sendStep(t, f.challenger.captain, "confirmation", nil).RequireError(t, http.StatusForbidden, "not_opposing_captain")
}

func TestConfirmationOfReplacedReportIsRefused(t *testing.T) {
	t.Parallel()
	f := reportChallengerWin(t)

	f.sendStep(t, f.challenger.captain, "report", buildReportInput(t, f.challenger.captain, "b")).RequireStatus(t, http.StatusOK)

	f.sendStep(t, f.opponent.captain, "confirmation", nil).RequireError(t, http.StatusUnprocessableEntity, "challenge_changed")
}

func TestReportNeedsScreenshot(t *testing.T) {
	t.Parallel()
	f := acceptChallenge(t)

	response := f.sendStep(t, f.challenger.captain, "report", clanapi.ClanReportInput{Result: testserver.BuildFinishedResult("a")})

	response.RequireError(t, http.StatusUnprocessableEntity, "screenshot_required")
}

func TestForfeitNeedsNeitherMapsNorScreenshot(t *testing.T) {
	t.Parallel()
	f := acceptChallenge(t)
	forfeit := esportapi.MatchResultInput{Status: esportapi.MatchStatusFinished, ForfeitedBy: new(esportapi.MatchSideB)}

	f.applyStep(t, f.challenger.captain, "report", clanapi.ClanReportInput{Result: forfeit})
	f.applyStep(t, f.opponent.captain, "confirmation", nil)

	require.Equal(t, esportapi.MatchSideA, *f.challenge.Match.Winner)
}

func TestImpossibleScoreIsRefused(t *testing.T) {
	t.Parallel()
	f := acceptChallenge(t)
	input := buildReportInput(t, f.challenger.captain, "a")
	input.Result.Maps[0].H1A = 20

	f.sendStep(t, f.challenger.captain, "report", input).RequireError(t, http.StatusUnprocessableEntity, "invalid_map_score")
}

func TestModeratorSettlesDispute(t *testing.T) {
	t.Parallel()
	f := reportChallengerWin(t)
	f.applyStep(t, f.opponent.captain, "dispute", clanapi.ClanDisputeInput{Note: "The sides are swapped"})
	require.Equal(t, "The sides are swapped", f.fetchDisputes(t)[0].Report.DisputeNote)

	f.applyStep(t, f.CreateModerator(t), "ruling", testserver.BuildFinishedResult("b"))

	require.Equal(t, esportapi.MatchSideB, *f.challenge.Match.Winner)
	require.Empty(t, f.fetchDisputes(t))
}

func TestReportGoesToModeratorsAfter48Hours(t *testing.T) {
	t.Parallel()
	f := reportChallengerWin(t)
	f.ExecuteSQL(t, "UPDATE clan_challenges SET answer_due_at = answer_due_at - interval '47 hours'")
	require.Empty(t, f.fetchDisputes(t))

	f.ExecuteSQL(t, "UPDATE clan_challenges SET answer_due_at = answer_due_at - interval '1 hour'")

	require.Equal(t, clanapi.ClanChallengeStatusUnanswered, f.fetchDisputes(t)[0].Status)
}

func TestOnlyCaptainsOfBothTeamsChangeChallenge(t *testing.T) {
	t.Parallel()
	f := reportChallengerWin(t)
	player, otherCaptain := f.opponent.addMember(t), createClan(t, f.Server, "Voltline").captain

	for step, body := range map[string]any{
		"acceptance": nil, "cancellation": nil, "confirmation": nil,
		"dispute": clanapi.ClanDisputeInput{Note: "No"}, "report": buildReportInput(t, otherCaptain, "b"),
	} {
		f.sendStep(t, player, step, body).RequireError(t, http.StatusForbidden, "not_captain")
		f.sendStep(t, otherCaptain, step, body).RequireError(t, http.StatusNotFound, "challenge_not_found")
	}
}

func TestChallengeAndScreenshotArePrivateToRosters(t *testing.T) {
	t.Parallel()
	f := reportChallengerWin(t)
	outsider, listPath := f.CreateMember(t), f.challenger.path+"/challenges"

	require.Len(t, testserver.DecodeJSON[clanapi.ClanChallengePage](t, f.opponent.captain.Get(t, listPath)).Items, 1)
	require.Empty(t, testserver.DecodeJSON[clanapi.ClanChallengePage](t, outsider.Get(t, listPath)).Items)
	f.opponent.captain.Get(t, f.challenge.Report.Screenshot.URL).RequireStatus(t, http.StatusOK)
	outsider.Get(t, f.challenge.Report.Screenshot.URL).RequireStatus(t, http.StatusNotFound)
}

func TestDisbandingDuringAcceptanceIsRefused(t *testing.T) {
	t.Parallel()
	f := createChallenge(t)
	var disbanding *testserver.Response

	f.InterleaveWrites(t, "SELECT FROM clan_challenges FOR UPDATE",
		func() { f.sendStep(t, f.opponent.captain, "acceptance", nil) },
		func() { disbanding = f.challenger.captain.Delete(t, f.challenger.path) })

	disbanding.RequireError(t, http.StatusUnprocessableEntity, "clan_has_open_matches")
}
