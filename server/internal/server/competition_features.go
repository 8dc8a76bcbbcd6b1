package server

import (
	"homespawn/internal/clan"
	"homespawn/internal/lobby"
	"homespawn/internal/tournament"
)

func (s *Server) registerCompetitionFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		clan.New(pool),
		tournament.New(pool),
		lobby.New(pool),
	)
}
