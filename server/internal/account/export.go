package account

import (
	"context"
	"fmt"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/viewer"
)

// exportQueries selects the rows of each list in an export. $1 is the user's ID.
// Every table that holds a user's data has an entry. Name the columns, so that no secret is exported.
var exportQueries = map[string]string{
	"account": `SELECT id, auth_id, username, email, email_verified_at, role, points, gold_nick, joined_at, terms_accepted_at
		FROM users WHERE id = $1`,
	"sessions":               `SELECT device_name, created_at, expires_at FROM sessions WHERE user_id = $1 ORDER BY created_at`,
	"profile":                `SELECT bio FROM profiles WHERE user_id = $1`,
	"gear":                   `SELECT kind, name FROM gear WHERE user_id = $1`,
	"favourites":             `SELECT kind, ref_id, name FROM favourites WHERE user_id = $1 ORDER BY position`,
	"medals":                 `SELECT name, awarded_at FROM user_medals JOIN medals ON id = medal_id WHERE user_id = $1 ORDER BY awarded_at`,
	"point_entries":          `SELECT amount, reason, description, created_at FROM point_entries WHERE user_id = $1 ORDER BY created_at`,
	"purchases":              `SELECT name, purchases.price, created_at FROM purchases JOIN shop_items ON shop_items.id = item_id WHERE user_id = $1`,
	"beers":                  `SELECT from_id, to_id, created_at FROM beer_gifts WHERE $1 IN (from_id, to_id) ORDER BY created_at`,
	"guestbook_entries":      `SELECT profile_id, body, created_at FROM guestbook_entries WHERE author_id = $1 ORDER BY created_at`,
	"topics":                 `SELECT id, title, created_at FROM topics WHERE author_id = $1 ORDER BY created_at`,
	"posts":                  `SELECT id, topic_id, post_number, body, created_at FROM posts WHERE author_id = $1 AND deleted_at IS NULL ORDER BY created_at`,
	"reactions":              `SELECT post_id, kind, created_at FROM reactions WHERE user_id = $1 ORDER BY created_at`,
	"followed_topics":        `SELECT topic_id FROM topic_follows WHERE user_id = $1`,
	"read_positions":         `SELECT topic_id, last_read_post_number, opened_at FROM topic_reads WHERE user_id = $1`,
	"uploads":                `SELECT '/media/' || id AS path, content_type, created_at FROM uploads WHERE owner_id = $1 ORDER BY created_at`,
	"friendships":            `SELECT friend_id, status, created_at FROM user_friendships WHERE user_id = $1`,
	"blocks":                 `SELECT blocked_user_id, created_at FROM user_blocks WHERE user_id = $1`,
	"notifications":          `SELECT type, created_at, read_at FROM notifications WHERE user_id = $1 ORDER BY created_at`,
	"disabled_notifications": `SELECT type FROM disabled_notification_types WHERE user_id = $1`,
	"comments":               `SELECT target_type, target_id, body, created_at FROM comments WHERE author_id = $1 ORDER BY created_at`,
	"predictions":            `SELECT match_id, pick_a, pick_b, points_awarded, created_at FROM predictions WHERE user_id = $1 ORDER BY created_at`,
	"ads":                    `SELECT title, body, price, currency, status, created_at FROM ads WHERE seller_id = $1`,
	"articles":               `SELECT kind, title, body, created_at FROM articles WHERE author_id = $1`,
	"tags":                   `SELECT photo_id, demo_id, status, created_at FROM user_tags WHERE user_id = $1`,
	"contact_messages":       `SELECT email, subject, message, created_at FROM contact_messages WHERE sender_id = $1`,
	"reports":                `SELECT target_type, target_id, reason, status, created_at FROM reports WHERE reporter_id = $1`,
	"bans":                   `SELECT reason, created_at, expires_at FROM bans WHERE user_id = $1`,
	"clan_invitations":       `SELECT team_id, created_at FROM clan_invitations WHERE user_id = $1`,
	"tournament_entries":     `SELECT tournament_id, team_id FROM tournament_players WHERE user_id = $1`,
	"hosted_lobbies":         `SELECT id, title, game, starts_at, status FROM lobbies WHERE host_id = $1`,
	"lobby_slots":            `SELECT lobby_id, side, joined_at FROM lobby_players WHERE user_id = $1`,
	"lobby_late_leaves":      `SELECT lobby_id, left_at FROM lobby_late_leaves WHERE user_id = $1`,
	"lobby_posts":            `SELECT kind, title, body, game, created_at FROM lobby_posts WHERE author_id = $1`,
	"messages": `SELECT sender_id, recipient_id, body, created_at FROM messages JOIN conversation_members USING (conversation_id)
		WHERE user_id = $1 AND (sender_id = $1 OR NOT hidden) ORDER BY created_at`,
	"team_memberships": `SELECT nickname, country, team_id, role, from_date, to_date
		FROM players LEFT JOIN team_members ON player_id = players.id WHERE user_id = $1 ORDER BY from_date`,
}

// ExportAccount returns the viewer's data.
func (h *Handler) ExportAccount(ctx context.Context, _ accountapi.ExportAccountRequestObject) (accountapi.ExportAccountResponseObject, error) {
	userID := viewer.GetUserID(ctx)
	export := accountapi.ExportAccount200JSONResponse{}
	for name, query := range exportQueries {
		var encodedRows []byte
		if err := h.pool.QueryRow(ctx, "SELECT coalesce(json_agg(exported), '[]') FROM ("+query+") exported", userID).Scan(&encodedRows); err != nil {
			return nil, fmt.Errorf("export %s of user %s: %w", name, userID, err)
		}
		export[name] = encodedRows
	}
	return export, nil
}
