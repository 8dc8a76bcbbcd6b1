package clan

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

// challengeRelations holds what the challenges of one page refer to.
type challengeRelations struct {
	teams            esport.Teams
	matches          []esportapi.Match
	screenshots      media.ImagesByTarget
	captainedTeamIDs []uuid.UUID
}

func buildChallenges(ctx context.Context, db database.Executor, rows []clandb.ClanChallenge) ([]clanapi.ClanChallenge, error) {
	relations, err := loadChallengeRelations(ctx, db, rows)
	if err != nil {
		return nil, err
	}
	challenges := make([]clanapi.ClanChallenge, len(rows))
	for index, row := range rows {
		challenges[index] = buildChallenge(row, relations)
		if row.ReportedBy == nil {
			continue
		}
		if challenges[index].Report, err = buildReport(row, relations.screenshots.GetImages(row.ID)); err != nil {
			return nil, fmt.Errorf("decode report of challenge %s: %w", row.ID, err)
		}
	}
	return challenges, nil
}

func loadChallengeRelations(ctx context.Context, db database.Executor, rows []clandb.ClanChallenge) (relations challengeRelations, err error) {
	var challengeIDs, teamIDs, matchIDs []uuid.UUID
	for _, row := range rows {
		challengeIDs, teamIDs = append(challengeIDs, row.ID), append(teamIDs, row.TeamAID, row.TeamBID)
		matchIDs = append(matchIDs, slice.CollectNonNil(row.MatchID)...)
	}
	if relations.teams, err = esport.LoadTeams(ctx, db, teamIDs); err != nil {
		return relations, err
	}
	if relations.matches, err = esport.LoadMatches(ctx, db, matchIDs); err != nil {
		return relations, err
	}
	if relations.screenshots, err = media.LoadImages(ctx, db, challengeIDs); err != nil {
		return relations, err
	}
	relations.captainedTeamIDs, err = clandb.New(db).ListCaptainedTeamIDs(ctx, viewer.GetUserID(ctx))
	return relations, err
}

func buildChallenge(row clandb.ClanChallenge, relations challengeRelations) clanapi.ClanChallenge {
	challenge := clanapi.ClanChallenge{
		ID: row.ID, TeamA: relations.teams[row.TeamAID], TeamB: relations.teams[row.TeamBID],
		StartsAt: row.StartsAt, BestOf: row.BestOf, RoundsPerHalf: row.RoundsPerHalf, Revision: row.Revision,
	}
	// A captain of both teams acts for side a only, and so cannot confirm their own report.
	switch {
	case slices.Contains(relations.captainedTeamIDs, row.TeamAID):
		challenge.CaptainSide = new(esportapi.MatchSideA)
	case slices.Contains(relations.captainedTeamIDs, row.TeamBID):
		challenge.CaptainSide = new(esportapi.MatchSideB)
	}
	for _, match := range relations.matches {
		if row.MatchID != nil && match.ID == *row.MatchID {
			challenge.Match, challenge.StartsAt, challenge.BestOf, challenge.RoundsPerHalf = &match, match.StartsAt, match.BestOf, match.RoundsPerHalf
		}
	}
	challenge.Status = deriveChallengeStatus(row, challenge.Match)
	return challenge
}

// deriveChallengeStatus lets the match decide once it is over, since moderators can also edit it directly.
func deriveChallengeStatus(row clandb.ClanChallenge, match *esportapi.Match) clanapi.ClanChallengeStatus {
	status := clanapi.ClanChallengeStatus(row.Status)
	switch {
	case match != nil && match.Status == esportapi.MatchStatusFinished:
		return clanapi.ClanChallengeStatusFinished
	case match != nil && match.Status == esportapi.MatchStatusCancelled:
		return clanapi.ClanChallengeStatusCancelled
	case status == clanapi.ClanChallengeStatusPending && time.Now().After(row.StartsAt):
		return clanapi.ClanChallengeStatusExpired
	case status == clanapi.ClanChallengeStatusReported && time.Now().After(*row.AnswerDueAt):
		return clanapi.ClanChallengeStatusUnanswered
	default:
		return status
	}
}

func buildReport(row clandb.ClanChallenge, screenshots []commonapi.Image) (*clanapi.ClanReport, error) {
	report := &clanapi.ClanReport{
		Side: esportapi.MatchSide(*row.ReportedBy), ScoreA: row.ReportedScoreA, ScoreB: row.ReportedScoreB,
		AnswerDueAt: *row.AnswerDueAt, DisputeNote: row.DisputeNote,
	}
	if len(screenshots) > 0 {
		report.Screenshot = &screenshots[0]
	}
	return report, json.Unmarshal(row.ReportedResult, &report.Result)
}
