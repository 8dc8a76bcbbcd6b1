package server

import (
	"homespawn/internal/catalog"
	"homespawn/internal/gallery"
)

func (s *Server) registerLibraryFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		gallery.New(pool),
		catalog.New(pool),
	)
}
