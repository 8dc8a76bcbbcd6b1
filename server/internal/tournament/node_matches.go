package tournament

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/bracket"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/tournament/tournamentdb"
	"homespawn/internal/visibility"
)

// minMatchLeadTime leaves time for the teams and for picks when a tournament is behind its schedule.
const minMatchLeadTime = 15 * time.Minute

// ensureNodeMatch creates the match of a playable node, or replaces its teams after a correction.
func ensureNodeMatch(ctx context.Context, tx pgx.Tx, state bracketState, node bracket.Node) error {
	storedMatch, ok := state.matches[node.Key]
	if !ok {
		return createNodeMatch(ctx, tx, state, node)
	}
	teamAID, teamBID := state.getEntry(node.SeedA).TeamID, state.getEntry(node.SeedB).TeamID
	if storedMatch.TeamAID == teamAID && storedMatch.TeamBID == teamBID {
		return nil
	}
	if err := requireUnstartedMatch(storedMatch); err != nil {
		return err
	}
	match, err := esport.ReplaceMatchTeams(ctx, tx, storedMatch.ID, teamAID, teamBID)
	if err != nil {
		return err
	}
	return notifyPlayers(ctx, tx, state, node, match)
}

func createNodeMatch(ctx context.Context, tx pgx.Tx, state bracketState, node bracket.Node) error {
	startsAt := state.getPlannedStart(node)
	if earliestStart := time.Now().Add(minMatchLeadTime).Truncate(time.Minute); startsAt.Before(earliestStart) {
		startsAt = earliestStart
	}
	match, err := esport.CreateMatch(ctx, tx, esportapi.MatchInput{
		TournamentID: &state.tournament.ID, Stage: node.Stage, StartsAt: startsAt,
		TeamAID: state.getEntry(node.SeedA).TeamID, TeamBID: state.getEntry(node.SeedB).TeamID,
		BestOf: state.getBestOf(node), RoundsPerHalf: state.tournament.RoundsPerHalf, OvertimeRoundsPerHalf: esport.StandardOvertimeRoundsPerHalf,
	})
	if err != nil {
		return err
	}
	err = tournamentdb.New(tx).CreateBracketMatch(ctx, tournamentdb.CreateBracketMatchParams{
		TournamentID: state.tournament.ID, Section: string(node.Section), Round: node.Round, Position: node.Position, MatchID: match.ID,
	})
	if err != nil {
		return fmt.Errorf("link match %s to node %v: %w", match.ID, node.Key, err)
	}
	// A round robin creates all its matches at once, so only the first round is announced.
	if node.Section == bracket.SectionLeague && node.Round > 1 {
		return nil
	}
	return notifyPlayers(ctx, tx, state, node, match)
}

// cancelNodeMatch removes a match whose pairing a correction has undone.
func cancelNodeMatch(ctx context.Context, tx pgx.Tx, match tournamentdb.Match) error {
	if err := requireUnstartedMatch(match); err != nil {
		return err
	}
	if _, err := esport.RecordResult(ctx, tx, match.ID, esportapi.MatchResultInput{Status: esportapi.MatchStatusCancelled}); err != nil {
		return err
	}
	return tournamentdb.New(tx).DeleteBracketMatch(ctx, match.ID)
}

func requireUnstartedMatch(match tournamentdb.Match) error {
	if status := esportapi.MatchStatus(match.Status); status == esportapi.MatchStatusLive || status == esportapi.MatchStatusFinished {
		return apierror.NewRuleViolation("later_match_started", fmt.Sprintf("The winner can’t change: a later match (%s) has already started", match.Stage))
	}
	return nil
}

func notifyPlayers(ctx context.Context, tx pgx.Tx, state bracketState, node bracket.Node, match esportapi.Match) error {
	return notification.CreateNotification(ctx, tx, notification.NewNotification{
		Type:         notificationapi.NotificationTypeTournamentMatch,
		RecipientIDs: slices.Concat(state.getEntry(node.SeedA).UserIds, state.getEntry(node.SeedB).UserIds),
		Target:       visibility.Target{Type: "match", ID: match.ID},
		Subject:      state.tournament.Name + " · " + match.Stage,
	})
}
