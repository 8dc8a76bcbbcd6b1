package tournament

import (
	"context"

	"homespawn/internal/bracket"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/slice"
	"homespawn/internal/tournament/tournamentapi"
)

// GetTournamentBracket returns the bracket. Before the start, it follows the current seeds.
func (h *Handler) GetTournamentBracket(ctx context.Context, request tournamentapi.GetTournamentBracketRequestObject) (tournamentapi.GetTournamentBracketResponseObject, error) {
	tournament, err := getTournament(ctx, h.pool, request.ID)
	if err != nil {
		return nil, err
	}
	state, err := loadBracketState(ctx, h.pool, tournament)
	if err != nil {
		return nil, err
	}
	response := tournamentapi.GetTournamentBracket200JSONResponse{
		Nodes: slice.Map(state.Nodes, state.buildNode), Standings: slice.Map(state.Standings, buildStanding),
	}
	for seed, rank := range state.FinalRanks {
		if rank == 1 {
			response.ChampionSeed = buildOptionalSeed(seed)
		}
	}
	response.Teams, err = loadEntryTeams(ctx, h.pool, state.entries)
	return response, err
}

func (s bracketState) buildNode(node bracket.Node) tournamentapi.BracketNode {
	apiNode := tournamentapi.BracketNode{
		Section: tournamentapi.BracketSection(node.Section), Round: node.Round, Position: node.Position, Stage: node.Stage,
		SeedA: buildOptionalSeed(node.SeedA), SeedB: buildOptionalSeed(node.SeedB), IsBye: node.SeedA == bracket.Bye || node.SeedB == bracket.Bye,
		BestOf: s.getBestOf(node), StartsAt: s.getPlannedStart(node),
	}
	if match, ok := s.matches[node.Key]; ok {
		apiNode.BestOf, apiNode.StartsAt = match.BestOf, match.StartsAt
		apiNode.Match = &tournamentapi.BracketMatch{
			ID: match.ID, Status: esportapi.MatchStatus(match.Status), ScoreA: match.ScoreA, ScoreB: match.ScoreB,
			Winner: (*esportapi.MatchSide)(match.Winner), ForfeitedBy: (*esportapi.MatchSide)(match.ForfeitedBy),
		}
	}
	return apiNode
}

func buildStanding(standing bracket.Standing) tournamentapi.BracketStanding {
	return tournamentapi.BracketStanding{
		Seed: int32(standing.Seed), WinCount: standing.WinCount, LossCount: standing.LossCount, RoundDifference: standing.RoundDifference,
	}
}

func buildOptionalSeed(seed bracket.Seed) *int32 {
	if !seed.IsTeam() {
		return nil
	}
	return new(int32(seed))
}
