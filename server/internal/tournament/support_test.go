package tournament_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/esport/esportapi"
	"homespawn/internal/testserver"
	"homespawn/internal/tournament/tournamentapi"
)

// fixture is a tournament that is open for sign-up. captains and teamIDs are in the order of sign-up.
type fixture struct {
	*testserver.Server
	moderator *testserver.Client
	path      string
	captains  []*testserver.Client
	teamIDs   []uuid.UUID
}

func buildRules(format esportapi.BracketFormat) esportapi.TournamentRules {
	return esportapi.TournamentRules{
		Format: format, Capacity: 6, SignUpEndsAt: time.Now().Add(time.Hour),
		BestOf: 1, FinalBestOf: 1, RoundsPerHalf: 12, RoundIntervalMinutes: 60, ChampionPoints: 100,
	}
}

func openTournament(t *testing.T, format esportapi.BracketFormat, teamCount int) *fixture {
	t.Helper()
	server := testserver.New(t)
	f := &fixture{Server: server, moderator: server.CreateModerator(t)}
	tournament := testserver.DecodeJSON[esportapi.Tournament](t, f.moderator.PostJSON(t, "/tournaments", esportapi.TournamentInput{
		Name: "Winter Cup", Game: "CS2", Status: esportapi.TournamentStatusUpcoming, StartsAt: time.Now().Add(2 * time.Hour),
	}))
	f.path = "/tournaments/" + tournament.ID.String()
	f.moderator.PutJSON(t, f.path+"/rules?revision=1", buildRules(format)).RequireStatus(t, http.StatusNoContent)
	for range teamCount {
		captain := server.CreateMember(t)
		teamID := server.InsertTeam(t, captain)
		f.signUpTeam(t, captain, teamID).RequireStatus(t, http.StatusNoContent)
		f.captains, f.teamIDs = append(f.captains, captain), append(f.teamIDs, teamID)
	}
	return f
}

func startTournament(t *testing.T, format esportapi.BracketFormat, teamCount int) *fixture {
	t.Helper()
	f := openTournament(t, format, teamCount)
	f.moderator.PostJSON(t, f.path+"/start", nil).RequireStatus(t, http.StatusNoContent)
	return f
}

func (f *fixture) buildEntryPath(teamID uuid.UUID) string {
	return fmt.Sprintf("%s/entries/%s", f.path, teamID)
}

func (f *fixture) signUpTeam(t *testing.T, captain *testserver.Client, teamID uuid.UUID) *testserver.Response {
	t.Helper()
	return captain.PutJSON(t, f.buildEntryPath(teamID), nil)
}

func (f *fixture) fetchTournament(t *testing.T) esportapi.Tournament {
	t.Helper()
	return testserver.DecodeJSON[esportapi.Tournament](t, f.Guest.Get(t, f.path))
}

func (f *fixture) fetchEntries(t *testing.T) []tournamentapi.TournamentEntry {
	t.Helper()
	return testserver.DecodeJSON[tournamentapi.TournamentEntryList](t, f.Guest.Get(t, f.path+"/entries")).Items
}

func (f *fixture) fetchBracket(t *testing.T) tournamentapi.Bracket {
	t.Helper()
	return testserver.DecodeJSON[tournamentapi.Bracket](t, f.Guest.Get(t, f.path+"/bracket"))
}

// fetchMatch returns the match of the node at nodeIndex, with the moderator's pick.
func (f *fixture) fetchMatch(t *testing.T, nodeIndex int) esportapi.Match {
	t.Helper()
	matchID := f.fetchBracket(t).Nodes[nodeIndex].Match.ID
	return testserver.DecodeJSON[esportapi.MatchDetail](t, f.moderator.Get(t, "/matches/"+matchID.String())).Match
}

func (f *fixture) sendResult(t *testing.T, nodeIndex int, result esportapi.MatchResultInput) *testserver.Response {
	t.Helper()
	return f.moderator.PutJSON(t, testserver.BuildMatchEditPath(f.fetchMatch(t, nodeIndex), "/result"), result)
}

// recordWins lets winningSide win the match of each of nodeIndexes.
func (f *fixture) recordWins(t *testing.T, winningSide string, nodeIndexes ...int) {
	t.Helper()
	for _, nodeIndex := range nodeIndexes {
		f.sendResult(t, nodeIndex, testserver.BuildFinishedResult(winningSide)).RequireStatus(t, http.StatusOK)
	}
}

// listAwards returns the balance and medals of each captain, such as "100 Champion".
func (f *fixture) listAwards(t *testing.T) (awards []string) {
	t.Helper()
	for _, captain := range f.captains {
		awards = append(awards, testserver.QueryValue[string](t, f.Server, `SELECT concat_ws(' ', points,
			(SELECT string_agg(name, ',') FROM user_medals JOIN medals ON medals.id = medal_id WHERE user_id = $1)) FROM users WHERE id = $1`, captain.UserID))
	}
	return awards
}
