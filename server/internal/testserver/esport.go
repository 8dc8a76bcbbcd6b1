package testserver

import (
	"fmt"
	"testing"
	"time"

	"homespawn/internal/esport/esportapi"
)

// BuildMatchInput inserts two teams, and returns a match between them that starts in an hour with halves of 12 rounds.
func (s *Server) BuildMatchInput(t testing.TB, bestOf int32) esportapi.MatchInput {
	t.Helper()
	return esportapi.MatchInput{
		TeamAID: s.InsertTeam(t), TeamBID: s.InsertTeam(t), StartsAt: time.Now().Add(time.Hour),
		BestOf: bestOf, RoundsPerHalf: 12, OvertimeRoundsPerHalf: 3,
	}
}

// CreateMatch schedules a match through the API.
func (c *Client) CreateMatch(t testing.TB, input esportapi.MatchInput) esportapi.Match {
	t.Helper()
	return DecodeJSON[esportapi.Match](t, c.PostJSON(t, "/matches", input))
}

// SetMatchResult replaces the result of match through the API, and returns the new match.
func (c *Client) SetMatchResult(t testing.TB, match esportapi.Match, result esportapi.MatchResultInput) esportapi.Match {
	t.Helper()
	return DecodeJSON[esportapi.Match](t, c.PutJSON(t, BuildMatchEditPath(match, "/result"), result))
}

// BuildMatchEditPath returns the path of an edit that is based on the revision of match.
func BuildMatchEditPath(match esportapi.Match, suffix string) string {
	return fmt.Sprintf("/matches/%s%s?revision=%d", match.ID, suffix, match.Revision)
}

// BuildFinishedResult returns one map named Archway per letter of winners, such as "aba". Each is won 13:9.
func BuildFinishedResult(winners string) esportapi.MatchResultInput {
	result := esportapi.MatchResultInput{Status: esportapi.MatchStatusFinished}
	for _, winner := range winners {
		score := esportapi.MatchMap{
			MapName: "Archway", StartingSideA: new(esportapi.MapSideCt), RoundsPerHalf: 12, OvertimeRoundsPerHalf: 3, H1A: 8, H1B: 4, H2A: 5, H2B: 5,
		}
		if winner == 'b' {
			score.H1A, score.H1B = score.H1B, score.H1A
		}
		result.Maps = append(result.Maps, score)
	}
	return result
}
