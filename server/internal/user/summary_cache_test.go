package user_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/commonapi"
	"homespawn/internal/testserver"
)

func TestNextReadShowsEachChangeOfASummary(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, reader := server.CreateUser(t, testserver.UserOptions{Username: "author"}), server.CreateMember(t)
	topicID := author.CreateThread(t, 1)
	author.UploadImage(t)
	server.InsertTeam(t, author)
	server.ExecuteSQL(t, "INSERT INTO shop_items (id, kind, name, price, image_id) SELECT id, 'hat', 'Beret', 1, id FROM uploads")
	fetchAuthor := func() commonapi.UserSummary { return reader.FetchPostPage(t, topicID, "").Items[0].Author }

	for _, statement := range []string{
		"UPDATE users SET username = 'Renamed' WHERE username_key = 'author'",
		"UPDATE users SET avatar_id = (SELECT id FROM uploads)",
		"UPDATE users SET gold_nick = true",
		"UPDATE users SET active_hat_id = (SELECT id FROM uploads)",
		"UPDATE shop_items SET image_id = NULL",
		"DELETE FROM uploads",
		"UPDATE teams SET name = 'Renamed'",
		"UPDATE teams SET color = 'amber'",
		"DELETE FROM team_members",
		"UPDATE users SET deleted_at = now() WHERE username_key = 'author'",
	} {
		cachedSummary := fetchAuthor()
		server.ExecuteSQL(t, statement)
		require.NotEqual(t, cachedSummary, fetchAuthor(), statement)
	}
}
