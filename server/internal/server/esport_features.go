package server

import (
	"homespawn/internal/comment"
	"homespawn/internal/esport"
	"homespawn/internal/prediction"
)

func (s *Server) registerEsportFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		comment.New(pool),
		esport.New(pool),
		prediction.New(pool),
	)
}
