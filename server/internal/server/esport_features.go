package server

import (
	"homespawn/internal/comment"
	"homespawn/internal/esport"
	"homespawn/internal/prediction"
	"homespawn/internal/tournament"
)

func (s *Server) registerEsportFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		comment.New(pool),
		esport.New(pool, tournament.InterceptMatchEdit),
		prediction.New(pool),
	)
}
