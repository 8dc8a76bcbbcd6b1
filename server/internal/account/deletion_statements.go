package account

// sentMessages selects the user's messages through the index on conversation_id.
const sentMessages = `messages WHERE sender_id = $1 AND conversation_id IN (SELECT conversation_id FROM conversation_members WHERE user_id = $1)`

// personalDataStatements run in order for every deleted account. $1 is the user's ID.
// Every table that holds a user's data has an entry here or in contentStatements.
var personalDataStatements = []string{
	// The credential goes first: its lock waits for a concurrent sign-in, whose session is then revoked too.
	`DELETE FROM credentials WHERE user_id = $1`,
	`DELETE FROM sessions WHERE user_id = $1`,
	// auth_id stays, so that an import does not restore the account.
	`UPDATE users SET deleted_at = now(), username = 'Former member', username_key = 'deleted:' || id, search_vector = '',
		email = NULL, email_verified_at = NULL, role = 'member', legacy = false, points = 0, gold_nick = false,
		avatar_id = NULL, active_hat_id = NULL, active_cover_id = NULL WHERE id = $1`,
	`DELETE FROM verification_codes WHERE subject_id = $1`,
	`DELETE FROM idempotency_keys WHERE user_id = $1`,
	`SELECT detach_uploads(ARRAY(SELECT id FROM uploads WHERE target_id = $1 OR (target_id IS NULL AND owner_id = $1)))`,
	`DELETE FROM profiles WHERE user_id = $1`,
	`DELETE FROM gear WHERE user_id = $1`,
	`DELETE FROM favourites WHERE user_id = $1`,
	`DELETE FROM user_medals WHERE user_id = $1`,
	`DELETE FROM point_entries WHERE user_id = $1`,
	`DELETE FROM purchases WHERE user_id = $1`,
	`DELETE FROM beer_gifts WHERE to_id = $1`,
	`DELETE FROM guestbook_entries WHERE profile_id = $1`,
	`DELETE FROM topic_reads WHERE user_id = $1`,
	`DELETE FROM topic_follows WHERE user_id = $1`,
	`DELETE FROM friendships WHERE $1 IN (user_a, user_b)`,
	`DELETE FROM user_blocks WHERE $1 IN (user_id, blocked_user_id)`,
	`SELECT detach_uploads(ARRAY(SELECT id FROM uploads WHERE target_id IN (SELECT id FROM ` + sentMessages + `)))`,
	`DELETE FROM ` + sentMessages,
	`SELECT update_conversation_counters(other_user_id, user_id) FROM conversation_members WHERE user_id = $1`,
	`DELETE FROM conversation_members WHERE user_id = $1`,
	`DELETE FROM notifications WHERE $1 IN (user_id, actor_id)`,
	`DELETE FROM disabled_notification_types WHERE user_id = $1`,
	`DELETE FROM predictions WHERE user_id = $1`,
	`DELETE FROM prediction_scores WHERE user_id = $1`,
	`DELETE FROM user_tags WHERE user_id = $1 OR (suggester_id = $1 AND status = 'suggested')`,
	`DELETE FROM contact_messages WHERE sender_id = $1`,
	`DELETE FROM bans WHERE user_id = $1`,
	`SELECT detach_uploads(ARRAY(SELECT id FROM uploads WHERE target_id IN (SELECT id FROM ads WHERE seller_id = $1)))`,
	`DELETE FROM ads WHERE seller_id = $1`,
	`SELECT remove_user_from_competitions($1)`,
	`UPDATE players SET user_id = NULL, nickname = 'Former member', country = '' WHERE user_id = $1`,
}

// contentStatements run in order, after the posts are erased, for a user who chose erasure. $1 is the user's ID.
var contentStatements = []string{
	`UPDATE topics SET title = 'Deleted topic', search_vector = '' WHERE author_id = $1 AND post_count = 0`,
	`DELETE FROM guestbook_entries WHERE author_id = $1`,
	`DELETE FROM comments WHERE author_id = $1`,
}
