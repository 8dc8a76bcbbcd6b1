package server

import (
	"homespawn/internal/friend"
	"homespawn/internal/message"
	"homespawn/internal/notification"
)

func (s *Server) registerSocialFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		notification.New(pool),
		friend.New(pool),
		message.New(pool),
	)
}
