package server

import (
	"homespawn/internal/auth"
	"homespawn/internal/database"
	"homespawn/internal/forum"
	"homespawn/internal/health"
	"homespawn/internal/home"
	"homespawn/internal/media"
)

func (s *Server) registerCoreFeatures() {
	pool := s.dependencies.Pool
	database.RegisterJobs(s.Jobs, pool)
	s.registerFeatures(
		health.New(pool),
		auth.New(pool, s.Sessions),
		media.New(pool, s.dependencies.FileStore),
		forum.New(pool),
		home.New(pool),
	)
}
