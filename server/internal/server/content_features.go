package server

import (
	"homespawn/internal/article"
	"homespawn/internal/help"
	"homespawn/internal/marketplace"
	"homespawn/internal/search"
)

func (s *Server) registerContentFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		article.New(pool),
		marketplace.New(pool),
		help.New(pool, s.dependencies.MailSender, s.dependencies.Config.ContactEmail),
		search.New(pool),
	)
}
