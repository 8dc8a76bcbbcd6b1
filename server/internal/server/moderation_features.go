package server

import (
	"homespawn/internal/moderation"
)

func (s *Server) registerModerationFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		moderation.New(pool),
	)
}
