package importer

import (
	"cmp"
	"encoding/json"
	"errors"

	"homespawn/internal/apierror"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/httpapi"
)

// The format of Counter-Strike 1.6.
const (
	defaultRoundsPerHalf         = 15
	defaultOvertimeRoundsPerHalf = 3
)

var matchesFile = archiveFile{
	name: "matches",
	columns: []column{
		defineReference("teamAId", "teams"),
		defineReference("teamBId", "teams"),
		defineTime("startsAt"),
		defineText("stage").withDefault(""),
		defineFlag("isClanMatch"),
		defineEnum("bestOf", "1", "2", "3", "5"),
		defineColumn("result", "jsonb", readMatchResult),
	},
	rejections: []string{"SELECT line_number, 'teamAId and teamBId are equal' FROM staged WHERE team_a_id = team_b_id"},
}

type matchResult struct {
	ScoreA int32                `json:"scoreA"`
	ScoreB int32                `json:"scoreB"`
	Winner *string              `json:"winner"`
	Maps   []esportapi.MatchMap `json:"maps" validate:"dive"`
}

// readMatchResult derives the score from the maps under the lenient rules: a draw, and playing all rounds, are allowed.
func readMatchResult(r record, _ string) (result matchResult, err error) {
	if json.Unmarshal(r["maps"], &result.Maps) != nil {
		return result, r.newFieldError("maps", "an array of objects with mapName and the integers h1A, h1B, h2A and h2B")
	}
	for index := range result.Maps {
		score := &result.Maps[index]
		score.RoundsPerHalf = cmp.Or(score.RoundsPerHalf, defaultRoundsPerHalf)
		score.OvertimeRoundsPerHalf = cmp.Or(score.OvertimeRoundsPerHalf, defaultOvertimeRoundsPerHalf)
	}
	match := esportdb.Match{Status: string(esportapi.MatchStatusFinished), AllowsDraw: true, AllowsAllRounds: true}
	if match.BestOf, err = r.readInteger("bestOf"); err != nil {
		return result, err
	}
	if err = httpapi.ValidateStruct(result); err == nil {
		err = esport.DeriveResult(&match, result.Maps)
	}
	if refusal, ok := errors.AsType[*apierror.Error](err); ok {
		return result, errors.New("maps: " + refusal.Message)
	}
	result.ScoreA, result.ScoreB, result.Winner = match.ScoreA, match.ScoreB, match.Winner
	return result, err
}
