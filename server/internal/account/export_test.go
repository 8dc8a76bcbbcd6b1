package account_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/testserver"
)

func TestExportHoldsOwnDataOnly(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member := server.createAccount(t)
	server.CreateMember(t).CreatePost(t, member.CreateThread(t, 1), "Another member's reply")

	export := testserver.DecodeJSON[map[string][]map[string]any](t, member.PostJSON(t, "/me/export", nil))

	require.Equal(t, "fox@example.org", export["account"][0]["email"])
	require.Len(t, export["posts"], 1)
	require.Equal(t, "Post 1", export["posts"][0]["body"])
}
