package server

import (
	"homespawn/internal/account"
	"homespawn/internal/article"
	"homespawn/internal/auth"
	"homespawn/internal/catalog"
	"homespawn/internal/clan"
	"homespawn/internal/comment"
	"homespawn/internal/esport"
	"homespawn/internal/forum"
	"homespawn/internal/friend"
	"homespawn/internal/gallery"
	"homespawn/internal/guestbook"
	"homespawn/internal/health"
	"homespawn/internal/help"
	"homespawn/internal/home"
	"homespawn/internal/lobby"
	"homespawn/internal/marketplace"
	"homespawn/internal/medal"
	"homespawn/internal/media"
	"homespawn/internal/message"
	"homespawn/internal/notification"
	"homespawn/internal/points"
	"homespawn/internal/prediction"
	"homespawn/internal/profile"
	"homespawn/internal/realtime"
	"homespawn/internal/search"
	"homespawn/internal/shop"
	"homespawn/internal/tournament"
)

// buildFeatures constructs every feature except moderation, whose middleware the router needs first.
func buildFeatures(dependencies Dependencies, sessions *auth.Sessions) []feature {
	pool := dependencies.Pool
	publisher := realtime.NewPublisher(pool)
	return []feature{
		account.New(pool, sessions, dependencies.MailSender),
		article.New(pool),
		auth.New(pool, sessions),
		catalog.New(pool),
		clan.New(pool),
		comment.New(pool),
		esport.New(pool, tournament.InterceptMatchEdit),
		forum.New(pool, publisher),
		friend.New(pool),
		gallery.New(pool),
		guestbook.New(pool),
		health.New(pool),
		help.New(pool, dependencies.MailSender, dependencies.Config.ContactEmail),
		home.New(pool),
		lobby.New(pool),
		marketplace.New(pool),
		medal.New(pool),
		media.New(pool, dependencies.FileStore),
		message.New(pool, publisher),
		notification.New(pool, dependencies.PushSender),
		points.New(pool),
		prediction.New(pool),
		profile.New(pool),
		realtime.New(pool, dependencies.Logger, dependencies.Config.MaxSocketsPerAddress),
		search.New(pool),
		shop.New(pool),
		tournament.New(pool),
	}
}
