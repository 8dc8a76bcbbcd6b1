package points_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/points"
	"homespawn/internal/points/pointsapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

func buildEntry(userID uuid.UUID, sourceKey string, amount int32) points.Entry {
	return points.Entry{UserID: userID, SourceKey: sourceKey, Amount: amount, Reason: points.ReasonPrediction, Description: "Exact score"}
}

func TestCreditBalanceIgnoresRepeatedSourceKey(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)

	errs := testserver.RunConcurrently(10, func(int) error {
		return points.CreditBalance(t.Context(), server.Pool, buildEntry(member.UserID, "match:1", 3))
	})

	require.Equal(t, make([]error, 10), errs)
	require.Equal(t, 3, member.FetchBalance(t))
}

func TestCompensatingEntryMayLeaveBalanceNegative(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateUser(t, testserver.UserOptions{Points: 1})

	require.NoError(t, points.CreditBalance(t.Context(), server.Pool, buildEntry(member.UserID, "match:1:2", -3)))

	require.Equal(t, -2, member.FetchBalance(t))
}

func TestCreditBalancesSkipsRepeatedKeysAndZeroAmounts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	entries := []points.Entry{
		buildEntry(member.UserID, "a", 3), buildEntry(member.UserID, "a", 3), buildEntry(member.UserID, "b", 1), buildEntry(member.UserID, "c", 0),
	}

	require.NoError(t, points.CreditBalances(t.Context(), server.Pool, entries))
	require.NoError(t, points.CreditBalances(t.Context(), server.Pool, entries))

	require.Equal(t, 4, member.FetchBalance(t))
}

func TestConcurrentBatchesKeepEveryBalanceEqualToItsLedger(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	userIDs := testserver.QueryValue[[]uuid.UUID](t, server, `WITH inserted AS (
		INSERT INTO users (id, username, username_key) SELECT gen_random_uuid(), n, n FROM generate_series(1, 2000) n RETURNING id
	) SELECT array_agg(id) FROM inserted`)

	errs := testserver.RunConcurrently(4, func(index int) error {
		entries := slice.Map(userIDs, func(userID uuid.UUID) points.Entry { return buildEntry(userID, fmt.Sprint("match:", index/2), 3) })
		if index%2 == 1 {
			slices.Reverse(entries)
		}
		return points.CreditBalances(t.Context(), server.Pool, entries)
	})

	require.Equal(t, make([]error, 4), errs)
	require.Equal(t, 2000*6, testserver.QueryValue[int](t, server, "SELECT sum(points) FROM users"))
	server.RequireBalancesMatchLedger(t)
}

func TestCreditDailyPostGivesOnePointPerDay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)

	require.NoError(t, points.CreditDailyPost(t.Context(), server.Pool, member.UserID))
	require.NoError(t, points.CreditDailyPost(t.Context(), server.Pool, member.UserID))

	require.Equal(t, 1, member.FetchBalance(t))
}

func TestGrantAppearsInHistory(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	input := pointsapi.PointGrantInput{Amount: 25, Description: " Cast the final "}

	server.CreateModerator(t).PostJSON(t, fmt.Sprintf("/users/%s/point-grants", member.UserID), input).RequireStatus(t, http.StatusNoContent)

	entries := testserver.DecodeJSON[pointsapi.PointEntryPage](t, member.Get(t, "/me/point-entries")).Items
	require.Len(t, entries, 1)
	require.EqualValues(t, 25, entries[0].Amount)
	require.Equal(t, "Cast the final", entries[0].Description)
}

func TestGrantToUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	response := moderator.PostJSON(t, fmt.Sprintf("/users/%s/point-grants", uuid.New()), pointsapi.PointGrantInput{Amount: 1, Description: "Thanks"})

	response.RequireError(t, http.StatusNotFound, "not_found")
}
