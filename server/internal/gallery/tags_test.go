package gallery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/testserver"
)

// suggestion is an open suggestion that taggedUser is in photo.
type suggestion struct {
	server                           *testserver.Server
	moderator, suggester, taggedUser *testserver.Client
	photo                            galleryapi.Photo
	input                            galleryapi.UserTagInput
	path                             string
}

func createSuggestion(t *testing.T) suggestion {
	t.Helper()
	server := testserver.New(t)
	s := suggestion{server: server, moderator: server.CreateModerator(t), suggester: server.CreateMember(t), taggedUser: server.CreateMember(t)}
	s.photo = createPhotos(t, s.moderator, galleryapi.GalleryKindMemories, 2003, 1)[0]
	s.input = galleryapi.UserTagInput{TargetType: galleryapi.UserTagTargetTypePhoto, TargetID: s.photo.ID, UserID: s.taggedUser.UserID}
	s.path = "/user-tags/" + testserver.DecodeJSON[galleryapi.UserTag](t, s.suggester.PostJSON(t, "/user-tags", s.input)).ID.String()
	return s
}

func (s suggestion) confirmAs(t *testing.T, client *testserver.Client) *testserver.Response {
	t.Helper()
	return client.PutJSON(t, s.path+"/confirmation", nil)
}

func (s suggestion) fetchTagsAs(t *testing.T, client *testserver.Client) []galleryapi.UserTag {
	t.Helper()
	return testserver.DecodeJSON[galleryapi.UserTagPage](t, client.Get(t, "/user-tags?targetId="+s.photo.ID.String())).Items
}

func (s suggestion) fetchProfilePhotos(t *testing.T) []galleryapi.Photo {
	t.Helper()
	return fetchPhotos(t, s.server.Guest, "/users/"+s.taggedUser.UserID.String()+"/photos")
}

func (s suggestion) fetchSuggestions(t *testing.T) []galleryapi.TagSuggestion {
	t.Helper()
	return testserver.DecodeJSON[galleryapi.TagSuggestionPage](t, s.taggedUser.Get(t, "/tag-suggestions")).Items
}

func TestSuggestionIsPrivateToItsTwoUsers(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)

	require.Len(t, s.fetchTagsAs(t, s.suggester), 1)
	require.Len(t, s.fetchTagsAs(t, s.taggedUser), 1)
	require.Empty(t, s.fetchTagsAs(t, s.server.Guest))
	require.Empty(t, s.fetchProfilePhotos(t))
}

func TestSuggestionReachesTheTaggedUser(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)

	require.Equal(t, s.suggester.UserID, s.fetchSuggestions(t)[0].Suggester.ID)
	require.Equal(t, s.photo.ID, s.taggedUser.FetchNotifications(t)[0].TargetID)
}

func TestConfirmedPhotoJoinsTheProfile(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)

	s.confirmAs(t, s.taggedUser).RequireStatus(t, http.StatusNoContent)

	require.Equal(t, []galleryapi.Photo{s.photo}, s.fetchProfilePhotos(t))
}

func TestOnlyTheTaggedUserConfirms(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)

	s.confirmAs(t, s.suggester).RequireStatus(t, http.StatusNotFound)
	s.confirmAs(t, s.moderator).RequireStatus(t, http.StatusNotFound)
}

func TestOnlyTheTaggedUserDeletesAConfirmedTag(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)
	s.confirmAs(t, s.taggedUser)

	s.suggester.Delete(t, s.path).RequireStatus(t, http.StatusNotFound)
	s.taggedUser.Delete(t, s.path).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, s.fetchProfilePhotos(t))
}

func TestDeclinedTagCannotBeSuggestedAgain(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)
	s.taggedUser.Delete(t, s.path)

	s.suggester.PostJSON(t, "/user-tags", s.input).RequireError(t, http.StatusUnprocessableEntity, "already_tagged")
}

func TestOwnTagIsConfirmedAlsoAfterDeclining(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)
	s.taggedUser.Delete(t, s.path)

	require.True(t, testserver.DecodeJSON[galleryapi.UserTag](t, s.taggedUser.PostJSON(t, "/user-tags", s.input)).IsConfirmed)
}

func TestTagRemovedByAModeratorCannotReturn(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)

	s.moderator.PutJSON(t, s.path+"/removal", nil).RequireStatus(t, http.StatusNoContent)

	s.confirmAs(t, s.taggedUser).RequireStatus(t, http.StatusNotFound)
	s.taggedUser.PostJSON(t, "/user-tags", s.input).RequireStatus(t, http.StatusUnprocessableEntity)
}

func TestBlockHidesAndRefusesSuggestions(t *testing.T) {
	t.Parallel()
	s := createSuggestion(t)

	s.server.InsertBlock(t, s.taggedUser, s.suggester)

	require.Empty(t, s.fetchSuggestions(t))
	s.suggester.PostJSON(t, "/user-tags", s.input).RequireError(t, http.StatusForbidden, "tag_unavailable")
}

func TestTaggedDemoJoinsTheProfile(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	demo := createDemo(t, moderator, galleryapi.DemoInput{Title: "Final", Year: 2004})

	moderator.PostJSON(t, "/user-tags", galleryapi.UserTagInput{TargetType: galleryapi.UserTagTargetTypeDemo, TargetID: demo.ID, UserID: moderator.UserID})

	page := testserver.DecodeJSON[galleryapi.DemoPage](t, moderator.Get(t, "/users/"+moderator.UserID.String()+"/demos"))
	require.Equal(t, []galleryapi.Demo{demo}, page.Items)
}
