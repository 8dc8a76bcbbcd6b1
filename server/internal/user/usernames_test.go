package user_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/user"
)

func TestParseUsernameCleansTypedNames(t *testing.T) {
	t.Parallel()
	for typed, expected := range map[string]string{"old   fox": "old fox", "[OG]Mr.X": "[OG]Mr.X", "Лисица": "Лисица", "S\u030cípek": "Šípek", "Ｂrokkr": "Brokkr"} {
		username, err := user.ParseUsername(typed)
		require.NoError(t, err, typed)
		require.Equal(t, expected, username)
	}
}

func TestParseUsernameRefusesInvalidNames(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{"x", strings.Repeat("x", 25), "...", "Br\u200bokkr", "Brokkr\u3164", "Br\u043ekkr", `a"b`, "deleted:1"} {
		_, err := user.ParseUsername(typed)
		require.ErrorContains(t, err, "invalid_username", typed)
	}
}
