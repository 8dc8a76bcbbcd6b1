package profile_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/commonapi"
	"homespawn/internal/medal/medalapi"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

// fetchAsGuest returns the resource at pathSuffix below the profile of member.
func fetchAsGuest[T any](t *testing.T, member *testserver.Client, pathSuffix string) T {
	t.Helper()
	return testserver.DecodeJSON[T](t, member.Server.Guest.Get(t, "/users/"+member.UserID.String()+pathSuffix))
}

func buyBeer(t *testing.T, giver, recipient *testserver.Client) *testserver.Response {
	t.Helper()
	return giver.PostJSON(t, fmt.Sprintf("/users/%s/beers", recipient.UserID), nil)
}

func TestProfileCountsStoredRows(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)
	member.CreateThread(t, 3)
	member.CreateFriend(t)
	buyBeer(t, member.CreateFriend(t), member)

	header := fetchAsGuest[profileapi.Profile](t, member, "")

	require.Equal(t, []int32{3, 2, 1}, []int32{header.PostCount, header.FriendCount, header.BeerCount})
}

func TestProfileShowsFirstFourMedals(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	server.ExecuteSQL(t, "INSERT INTO medals (id, name) SELECT gen_random_uuid(), year FROM generate_series(2002, 2006) year")
	server.ExecuteSQL(t, "INSERT INTO user_medals SELECT $1, id, make_date(name::integer, 1, 1) FROM medals", member.UserID)

	header := fetchAsGuest[profileapi.Profile](t, member, "")

	require.EqualValues(t, 5, header.MedalCount)
	require.Equal(t, []int{2002, 2003, 2004, 2005}, slice.Map(header.Medals, func(award medalapi.AwardedMedal) int { return award.AwardedAt.Year() }))
}

func TestUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t).Guest

	for _, pathSuffix := range []string{"", "/details", "/story", "/posts", "/medals", "/guestbook-entries"} {
		guest.Get(t, "/users/"+uuid.NewString()+pathSuffix).RequireStatus(t, http.StatusNotFound)
	}
}

func TestFindUserByNameIgnoresCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateUser(t, testserver.UserOptions{Username: "[TAG]Mr/X"})

	summary := testserver.DecodeJSON[commonapi.UserSummary](t, server.Guest.Get(t, "/user-lookup?username=%5Btag%5Dmr%2Fx"))

	require.Equal(t, member.UserID, summary.ID)
}

func TestBeerIsOncePerPairAndDay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	giver, recipient := server.CreateMember(t), server.CreateMember(t)
	buyBeer(t, giver, recipient).RequireStatus(t, http.StatusNoContent)

	buyBeer(t, giver, recipient).RequireError(t, http.StatusUnprocessableEntity, "beer_already_given")
	server.ExecuteSQL(t, "UPDATE beer_gifts SET created_at = created_at - interval '1 day'")
	buyBeer(t, giver, recipient).RequireStatus(t, http.StatusNoContent)
}

func TestBeerNotifiesRecipient(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateMember(t)

	buyBeer(t, server.CreateMember(t), recipient)

	require.EqualValues(t, "beer", recipient.FetchNotifications(t)[0].Type)
}

func TestBlockRefusesBeer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	giver, recipient := server.CreateMember(t), server.CreateMember(t)
	server.InsertBlock(t, recipient, giver)

	buyBeer(t, giver, recipient).RequireError(t, http.StatusForbidden, "beer_unavailable")
}
