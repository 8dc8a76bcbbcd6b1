package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/testserver"
)

func fetchAuditEntries(t *testing.T, moderator *testserver.Client) []moderationapi.AuditEntry {
	t.Helper()
	return testserver.DecodeJSON[moderationapi.AuditEntryPage](t, moderator.Get(t, "/audit-entries")).Items
}

func TestBlockedTermMatchesWholeWordsInAnySpelling(t *testing.T) {
	t.Parallel()
	moderator, post := createModeratorAndPost(t)
	member := moderator.Server.CreateMember(t)
	moderator.PutJSON(t, "/blocked-terms", moderationapi.BlockedTermChanges{AddedTerms: []string{"hack", "free skins", "cheats.example"}})

	for body, expectedStatus := range map[string]int{
		"Try my HÁCK!":                        http.StatusUnprocessableEntity,
		"ha[b][/b]ck":                         http.StatusUnprocessableEntity,
		"free\n skins":                        http.StatusUnprocessableEntity,
		"[url=https://cheats.example]x[/url]": http.StatusUnprocessableEntity,
		"The hackathon is free":               http.StatusCreated,
	} {
		t.Run(body, func(t *testing.T) {
			member.PostJSON(t, "/posts", forumapi.PostInput{TopicID: post.TopicID, Body: body}).RequireStatus(t, expectedStatus)
		})
	}
}

func TestBlockedTermInNestedFieldIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateModerator(t).PutJSON(t, "/blocked-terms", moderationapi.BlockedTermChanges{AddedTerms: []string{"hack"}})

	response := server.CreateMember(t).PutJSON(t, "/me/profile", profileapi.ProfileInput{Gear: []profileapi.GearItem{{Kind: "mouse", Name: "Try my hack"}}})

	response.RequireError(t, http.StatusUnprocessableEntity, "blocked_term")
}

func TestBlockedTermChangesKeepOtherTerms(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	moderator.PutJSON(t, "/blocked-terms", moderationapi.BlockedTermChanges{AddedTerms: []string{"aimbot", "hack"}})

	moderator.PutJSON(t, "/blocked-terms", moderationapi.BlockedTermChanges{AddedTerms: []string{"wallhack"}, RemovedTerms: []string{"Hack"}})

	require.Equal(t, []string{"aimbot", "wallhack"}, testserver.DecodeJSON[moderationapi.BlockedTermList](t, moderator.Get(t, "/blocked-terms")).Terms)
}

func TestStaffWriteOfAnyFeatureIsAudited(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	moderator.PostJSON(t, "/sections", forumapi.SectionInput{Title: "Quake", Kind: forumapi.SectionKindGame})

	entry := fetchAuditEntries(t, moderator)[0]
	require.Equal(t, []string{moderator.Username, "createSection", "Quake"}, []string{entry.Moderator.Username, entry.OperationID, entry.Details["title"]})
}

func TestRefusedAndPersonalWritesAreNotAudited(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	moderator.PostJSON(t, "/sections", forumapi.SectionInput{}).RequireStatus(t, http.StatusUnprocessableEntity)
	moderator.CreateThread(t, 1)

	require.Empty(t, fetchAuditEntries(t, moderator))
}
