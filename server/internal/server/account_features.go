package server

import (
	"homespawn/internal/account"
	"homespawn/internal/guestbook"
	"homespawn/internal/medal"
	"homespawn/internal/points"
	"homespawn/internal/profile"
	"homespawn/internal/shop"
)

func (s *Server) registerAccountFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		points.New(pool),
		medal.New(pool),
		shop.New(pool),
		guestbook.New(pool),
		profile.New(pool),
		account.New(pool, s.Sessions, s.dependencies.MailSender),
	)
}
