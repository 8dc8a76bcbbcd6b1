package visibility_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/testserver"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

func TestRequireTargetAdmitsOnlyPermittedViewers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateMember(t)
	viewers := map[string]*testserver.Client{
		"guest":           server.Guest,
		"outsider":        server.CreateMember(t),
		"blocker":         server.CreateMember(t),
		"teammate":        server.CreateMember(t),
		"former teammate": server.CreateMember(t),
		"moderator":       server.CreateModerator(t),
	}
	server.InsertBlock(t, viewers["blocker"], author)
	teamTopic := author.CreateTopic(t, server.InsertTeamSection(t, author, viewers["teammate"], viewers["former teammate"]), "Tactics", "Rush B")
	server.EndTeamMemberships(t, viewers["former teammate"])
	publicTopicID := viewers["outsider"].CreateThread(t, 1)
	hiddenPost, deletedPost := author.CreatePost(t, publicTopicID, "Hidden"), author.CreatePost(t, publicTopicID, "Deleted")
	server.ExecuteSQL(t, "UPDATE posts SET hidden = true WHERE id = $1", hiddenPost.ID)
	author.Delete(t, "/posts/"+deletedPost.ID.String())

	for _, testCase := range []struct {
		name            string
		targetType      string
		targetID        uuid.UUID
		expectedViewers []string
	}{
		{"public post", "post", author.CreatePost(t, publicTopicID, "gg").ID, []string{"guest", "outsider", "teammate", "former teammate", "moderator"}},
		{"team topic", "topic", teamTopic.ID, []string{"teammate", "moderator"}},
		{"team post", "post", author.CreatePost(t, teamTopic.ID, "Then A").ID, []string{"teammate", "moderator"}},
		{"hidden post", "post", hiddenPost.ID, nil},
		{"deleted post", "post", deletedPost.ID, nil},
		{"unknown type", "absent", publicTopicID, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			var actualViewers []string
			for name, client := range viewers {
				ctx := viewer.NewContext(t.Context(), viewer.Viewer{UserID: client.UserID})
				err := visibility.RequireTarget(ctx, server.Pool, visibility.Target{Type: testCase.targetType, ID: testCase.targetID})
				if !errors.Is(err, visibility.ErrTargetNotFound) {
					require.NoError(t, err)
					actualViewers = append(actualViewers, name)
				}
			}
			require.ElementsMatch(t, testCase.expectedViewers, actualViewers)
		})
	}
}
