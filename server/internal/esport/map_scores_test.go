package esport_test

import (
	"encoding/json"
	"math"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
)

func TestEvaluateMapScoreAgreesWithRecordedCases(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("testdata/map-scores.json")
	require.NoError(t, err)
	var document struct {
		Cases []struct {
			RoundsPerHalf         int32  `json:"rounds_per_half"`
			OvertimeRoundsPerHalf int32  `json:"overtime_rounds_per_half"`
			H1A                   int32  `json:"h1_a"`
			H1B                   int32  `json:"h1_b"`
			H2A                   int32  `json:"h2_a"`
			H2B                   int32  `json:"h2_b"`
			OvertimeA             int32  `json:"overtime_a"`
			OvertimeB             int32  `json:"overtime_b"`
			Expected              string `json:"expected"`
		} `json:"cases"`
	}
	require.NoError(t, json.Unmarshal(content, &document))
	require.NotEmpty(t, document.Cases)

	for _, testCase := range document.Cases {
		outcome, err := esport.EvaluateMapScore("Map 1", esportapi.MatchMap{
			RoundsPerHalf: testCase.RoundsPerHalf, OvertimeRoundsPerHalf: testCase.OvertimeRoundsPerHalf,
			H1A: testCase.H1A, H1B: testCase.H1B, H2A: testCase.H2A, H2B: testCase.H2B, OvertimeA: testCase.OvertimeA, OvertimeB: testCase.OvertimeB,
		}, false)
		if err != nil {
			outcome = "invalid"
		}
		require.EqualValues(t, testCase.Expected, outcome, "%+v", testCase)
	}
}

func TestAllRoundsMayBePlayedWhenAllowed(t *testing.T) {
	t.Parallel()
	score := esportapi.MatchMap{RoundsPerHalf: 15, OvertimeRoundsPerHalf: 3, H1A: 12, H1B: 3, H2A: 8, H2B: 7}

	outcome, err := esport.EvaluateMapScore("Map 1", score, true)

	require.NoError(t, err)
	require.Equal(t, esportapi.MapOutcomeA, outcome)
}

func TestScoresWhoseSumOverflowsAreRefused(t *testing.T) {
	t.Parallel()
	score := esportapi.MatchMap{RoundsPerHalf: 12, OvertimeRoundsPerHalf: 3, H1A: math.MaxInt32, H1B: math.MaxInt32, H2A: math.MaxInt32, H2B: math.MaxInt32}

	_, err := esport.EvaluateMapScore("Map 1", score, true)

	require.ErrorContains(t, err, "Map 1: a half has at most 12 rounds")
}

func TestIsPossibleScore(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		bestOf, scoreA, scoreB int32
		allowsDraw, expected   bool
	}{
		{bestOf: 3, scoreA: 2, scoreB: 0, expected: true},
		{bestOf: 3, scoreA: 1, scoreB: 2, expected: true},
		{bestOf: 3, scoreA: 1, scoreB: 1},
		{bestOf: 3, scoreA: 2, scoreB: 2},
		{bestOf: 3, scoreA: 3, scoreB: 0},
		{bestOf: 5, scoreA: 2, scoreB: 3, expected: true},
		{bestOf: 5, scoreA: 2, scoreB: 1},
		{bestOf: 2, scoreA: 1, scoreB: 1, expected: true},
		{bestOf: 1, scoreA: 13, scoreB: 0, expected: true},
		{bestOf: 1, scoreA: 11, scoreB: 13, expected: true},
		{bestOf: 1, scoreA: 16, scoreB: 12, expected: true},
		{bestOf: 1, scoreA: 19, scoreB: 17, expected: true},
		{bestOf: 1, scoreA: 2, scoreB: 1},
		{bestOf: 1, scoreA: 13, scoreB: 12},
		{bestOf: 1, scoreA: 16, scoreB: 15},
		{bestOf: 1, scoreA: 16, scoreB: 8},
		{bestOf: 1, scoreA: 12, scoreB: 12},
		{bestOf: 1, scoreA: 12, scoreB: 12, allowsDraw: true, expected: true},
	} {
		match := esportapi.Match{BestOf: testCase.bestOf, RoundsPerHalf: 12, OvertimeRoundsPerHalf: 3, AllowsDraw: testCase.allowsDraw}

		require.Equal(t, testCase.expected, esport.IsPossibleScore(match, testCase.scoreA, testCase.scoreB), "%+v", testCase)
	}
}
