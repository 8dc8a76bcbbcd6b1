package tournament

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/bracket"
	"homespawn/internal/database"
	"homespawn/internal/medal"
	"homespawn/internal/medal/medalapi"
	"homespawn/internal/points"
	"homespawn/internal/tournament/tournamentdb"
)

const unranked int32 = 0

var awardsByRank = map[int32]struct {
	medalName     string
	pointsPercent int32
}{
	1: {medalName: "Champion", pointsPercent: 100},
	2: {medalName: "Runner-up", pointsPercent: 50},
	3: {medalName: "Third place", pointsPercent: 25},
}

// updateAwards moves the medals and points of each entry from its stored rank to the rank in the bracket.
func updateAwards(ctx context.Context, tx pgx.Tx, state bracketState) error {
	tournament := state.tournament
	// The stored ranks make a retry post nothing, so the key only has to differ between corrections.
	sourceKey := fmt.Sprintf("tournament:%s:%s", tournament.ID, database.GenerateID())
	var pointEntries []points.Entry
	for index, entry := range state.entries {
		previousRank, rank := unranked, state.FinalRanks[bracket.Seed(index+1)]
		if entry.FinalRank != nil {
			previousRank = *entry.FinalRank
		}
		if rank == previousRank {
			continue
		}
		params := tournamentdb.SetFinalRankParams{TournamentID: tournament.ID, TeamID: entry.TeamID, FinalRank: rank}
		if err := tournamentdb.New(tx).SetFinalRank(ctx, params); err != nil {
			return fmt.Errorf("set final rank of team %s: %w", entry.TeamID, err)
		}
		for _, userID := range entry.UserIds {
			if err := replaceMedal(ctx, tx, tournament, userID, previousRank, rank); err != nil {
				return fmt.Errorf("replace medal of user %s: %w", userID, err)
			}
			pointEntries = append(pointEntries, points.Entry{
				UserID: userID, SourceKey: sourceKey, Reason: points.ReasonTournament, Description: tournament.Name,
				Amount: calculatePoints(tournament, rank) - calculatePoints(tournament, previousRank),
			})
		}
	}
	return points.CreditBalances(ctx, tx, pointEntries)
}

func calculatePoints(tournament tournamentdb.Tournament, rank int32) int32 {
	return tournament.ChampionPoints * awardsByRank[rank].pointsPercent / 100
}

func replaceMedal(ctx context.Context, tx pgx.Tx, tournament tournamentdb.Tournament, userID uuid.UUID, previousRank, rank int32) error {
	if err := medal.RevokeMedal(ctx, tx, userID, deriveMedalID(tournament.ID, previousRank)); err != nil {
		return err
	}
	if rank == unranked {
		return nil
	}
	medalID := deriveMedalID(tournament.ID, rank)
	// An existing medal is kept, since a moderator may have given it an icon.
	hasMedal, err := tournamentdb.New(tx).HasMedal(ctx, medalID)
	if err != nil {
		return err
	}
	if !hasMedal {
		if _, err := medal.SaveMedal(ctx, tx, medalID, medalapi.MedalInput{Name: awardsByRank[rank].medalName, Description: tournament.Name}); err != nil {
			return err
		}
	}
	return medal.AwardMedal(ctx, tx, userID, medalID, time.Now())
}

func deriveMedalID(tournamentID uuid.UUID, rank int32) uuid.UUID {
	return uuid.NewSHA1(tournamentID, fmt.Appendf(nil, "rank:%d", rank))
}
