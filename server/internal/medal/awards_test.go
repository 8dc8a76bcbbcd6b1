package medal_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/medal/medalapi"
	"homespawn/internal/testserver"
)

type awardFixture struct {
	moderator, member *testserver.Client
	medalID           uuid.UUID
	awardPath         string
}

func createAward(t *testing.T) awardFixture {
	t.Helper()
	server := testserver.New(t)
	fixture := awardFixture{moderator: server.CreateModerator(t), member: server.CreateMember(t)}
	fixture.medalID = testserver.DecodeJSON[medalapi.Medal](t, fixture.moderator.PostJSON(t, "/medals", medalapi.MedalInput{Name: "Champion"})).ID
	fixture.awardPath = fmt.Sprintf("/users/%s/medals/%s", fixture.member.UserID, fixture.medalID)
	input := medalapi.MedalAwardInput{AwardedAt: new(time.Date(2004, time.December, 14, 0, 0, 0, 0, time.UTC))}
	fixture.moderator.PutJSON(t, fixture.awardPath, input).RequireStatus(t, http.StatusNoContent)
	return fixture
}

func fetchMedals(t *testing.T, member *testserver.Client) []medalapi.AwardedMedal {
	t.Helper()
	return testserver.DecodeJSON[medalapi.AwardedMedalList](t, member.Get(t, fmt.Sprintf("/users/%s/medals", member.UserID))).Items
}

func TestSecondAwardKeepsFirstDate(t *testing.T) {
	t.Parallel()
	fixture := createAward(t)

	fixture.moderator.PutJSON(t, fixture.awardPath, medalapi.MedalAwardInput{}).RequireStatus(t, http.StatusNoContent)

	medals := fetchMedals(t, fixture.member)
	require.Len(t, medals, 1)
	require.Equal(t, 2004, medals[0].AwardedAt.Year())
}

func TestRevokeRemovesMedal(t *testing.T) {
	t.Parallel()
	fixture := createAward(t)

	fixture.moderator.Delete(t, fixture.awardPath).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, fetchMedals(t, fixture.member))
}

func TestUpdateRenamesAwardedMedal(t *testing.T) {
	t.Parallel()
	fixture := createAward(t)

	fixture.moderator.PutJSON(t, "/medals/"+fixture.medalID.String(), medalapi.MedalInput{Name: "Winner"}).RequireStatus(t, http.StatusOK)

	require.Equal(t, "Winner", fetchMedals(t, fixture.member)[0].Name)
}

func TestAwardedMedalCannotBeDeleted(t *testing.T) {
	t.Parallel()
	fixture := createAward(t)

	fixture.moderator.Delete(t, "/medals/"+fixture.medalID.String()).RequireError(t, http.StatusUnprocessableEntity, "medal_awarded")
}

func TestAwardOfUnknownMedalIsNotFound(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	response := moderator.PutJSON(t, fmt.Sprintf("/users/%s/medals/%s", moderator.UserID, uuid.New()), medalapi.MedalAwardInput{})

	response.RequireError(t, http.StatusNotFound, "not_found")
}
