package profile_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/profile/profileapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

func listEventKinds(storyYear profileapi.StoryYear) []string {
	return slice.Map(storyYear.Events, func(event profileapi.StoryEvent) string { return string(event.Kind) })
}

func TestStoryGroupsActivityByYear(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	member.CreateThread(t, 2)
	server.InsertTeam(t, member)
	buyBeer(t, server.CreateMember(t), member)
	server.ExecuteSQL(t, `UPDATE users SET joined_at = '2002-03-09'; UPDATE posts SET created_at = '2002-04-01';
		UPDATE team_members SET from_date = '2004-01-01', to_date = '2006-05-01'; UPDATE beer_gifts SET created_at = '2006-07-01'`)

	years := fetchAsGuest[profileapi.ProfileStory](t, member, "/story").Years

	require.Equal(t, []int32{2002, 2004, 2006}, slice.Map(years, func(storyYear profileapi.StoryYear) int32 { return storyYear.Year }))
	require.Equal(t, [][]string{{"joined", "first_post"}, {"team_joined"}, {"team_left", "first_beer"}}, slice.Map(years, listEventKinds))
	require.Equal(t, []profileapi.StoryCount{{Kind: "posts", Count: 2}}, years[0].Counts)
}

func TestHiddenDeletedAndTeamPostsLeaveNoTrace(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateModerator(t)
	member.CreateTopic(t, server.InsertTeamSection(t), "Tactics", "Rush B")
	server.ExecuteSQL(t, "UPDATE topics SET hidden = true WHERE id = $1", member.CreateThread(t, 2))
	topicID := server.CreateMember(t).CreateThread(t, 1)
	server.ExecuteSQL(t, "UPDATE posts SET hidden = true WHERE id = $1", member.CreatePost(t, topicID, "Hidden").ID)
	member.Delete(t, "/posts/"+member.CreatePost(t, topicID, "Deleted").ID.String())

	storyYear := fetchAsGuest[profileapi.ProfileStory](t, member, "/story").Years[0]

	require.Equal(t, []string{"joined"}, listEventKinds(storyYear))
	require.Empty(t, storyYear.Counts)
	require.Zero(t, fetchAsGuest[profileapi.Profile](t, member, "").PostCount)
	require.Empty(t, fetchAsGuest[profileapi.UserPostPage](t, member, "/posts").Items)
}

func TestUserPostsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)
	member.CreateThread(t, 21)

	firstPage := fetchAsGuest[profileapi.UserPostPage](t, member, "/posts")
	lastPage := fetchAsGuest[profileapi.UserPostPage](t, member, "/posts?after="+*firstPage.NextCursor)

	require.Equal(t, "Post 21", firstPage.Items[0].Excerpt)
	require.Equal(t, "Post 1", lastPage.Items[0].Excerpt)
}

func TestConfirmedPhotoJoinsTheStoryInItsYear(t *testing.T) {
	t.Parallel()
	server, member, _ := createPair(t)
	insertTaggedPhoto(t, server, map[*testserver.Client]string{member: "confirmed"})
	insertTaggedPhoto(t, server, map[*testserver.Client]string{member: "suggested"})

	storyYear := fetchAsGuest[profileapi.ProfileStory](t, member, "/story").Years[0]

	require.EqualValues(t, 2003, storyYear.Year)
	require.Equal(t, []string{"photo"}, listEventKinds(storyYear))
	require.Equal(t, []profileapi.StoryCount{{Kind: "photos", Count: 1}}, storyYear.Counts)
}

func TestStoryCountsMatchesWhileOnTheRoster(t *testing.T) {
	t.Parallel()
	server, member, _ := createPair(t)
	teamID, opponentID := server.InsertTeam(t, member), server.InsertTeam(t)
	server.ExecuteSQL(t, "UPDATE team_members SET from_date = '2004-02-01', to_date = '2004-06-01'")
	for _, playedOn := range []string{"2004-01-31", "2004-02-01", "2004-06-01"} {
		insertWonMatch(t, server, teamID, opponentID, playedOn)
	}

	require.Equal(t, []profileapi.StoryCount{{Kind: "matches", Count: 1}}, fetchAsGuest[profileapi.ProfileStory](t, member, "/story").Years[0].Counts)
}
