package server

import (
	"homespawn/internal/friend"
	"homespawn/internal/message"
	"homespawn/internal/notification"
	"homespawn/internal/realtime"
)

func (s *Server) registerSocialFeatures() {
	pool := s.dependencies.Pool
	s.registerFeatures(
		realtime.New(pool, s.dependencies.Logger, s.dependencies.Config.MaxSocketsPerAddress),
		notification.New(pool, s.dependencies.PushSender),
		friend.New(pool),
		message.New(pool),
	)
}
