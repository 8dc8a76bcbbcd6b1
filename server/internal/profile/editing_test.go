package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/profile/profileapi"
	"homespawn/internal/testserver"
)

var sampleGear = []profileapi.GearItem{{Kind: "mouse", Name: "Glide Pro 2"}}

func TestUpdateProfileStoresGearAndDistinctFavourites(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member, teamID := server.CreateMember(t), server.InsertTeam(t)
	server.ExecuteSQL(t, "UPDATE teams SET name = 'Old Guard'")
	favourites := []profileapi.FavouriteInput{{Kind: "game", Name: " CS  1.6 "}, {Kind: "team", RefID: &teamID}, {Kind: "team", RefID: &teamID}}

	member.PutJSON(t, "/me/profile", profileapi.ProfileInput{Gear: sampleGear, Favourites: favourites}).RequireStatus(t, http.StatusNoContent)

	expected := []profileapi.Favourite{{Kind: "game", Name: "CS 1.6"}, {Kind: "team", RefID: &teamID, Name: "Old Guard"}}
	require.Equal(t, profileapi.ProfileDetails{Gear: sampleGear, Favourites: expected}, fetchAsGuest[profileapi.ProfileDetails](t, member, "/details"))
}

func TestUnknownFavouriteKeepsStoredProfile(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)
	member.PutJSON(t, "/me/profile", profileapi.ProfileInput{Gear: sampleGear})

	response := member.PutJSON(t, "/me/profile", profileapi.ProfileInput{Favourites: []profileapi.FavouriteInput{{Kind: "team"}}})

	response.RequireError(t, http.StatusUnprocessableEntity, "unknown_favourite")
	require.Equal(t, sampleGear, fetchAsGuest[profileapi.ProfileDetails](t, member, "/details").Gear)
}

func TestAvatarIsPublicUntilRemoved(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	avatar := member.UploadImage(t)

	member.PutJSON(t, "/me/profile", profileapi.ProfileInput{AvatarID: &avatar.ID})
	server.Guest.Get(t, avatar.URL).RequireStatus(t, http.StatusOK)
	member.PutJSON(t, "/me/profile", profileapi.ProfileInput{})
	server.Guest.Get(t, avatar.URL).RequireStatus(t, http.StatusNotFound)
}

func TestHiddenProfileShowsNoWrittenText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	member.PutJSON(t, "/me/profile", profileapi.ProfileInput{Bio: "Spam", Gear: sampleGear}).RequireStatus(t, http.StatusNoContent)

	server.HideContent(t, "user", member.UserID)

	require.Empty(t, fetchAsGuest[profileapi.Profile](t, member, "").Bio)
	require.Empty(t, fetchAsGuest[profileapi.ProfileDetails](t, member, "/details").Gear)
}

func TestFavouriteOptionsMatchPartOfName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateUser(t, testserver.UserOptions{Username: "[OG]Šípek"})
	server.InsertTeam(t, member, server.CreateMember(t))

	options := testserver.DecodeJSON[profileapi.FavouritePage](t, member.Get(t, "/favourite-options?kind=player&q=%C5%A1%C3%8D")).Items

	require.Len(t, options, 1)
	require.Equal(t, "[OG]Šípek", options[0].Name)
}
