package a2s_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/catalog/a2s"
	"homespawn/internal/catalog/a2stest"
)

const (
	infoRequest    = "\xff\xff\xff\xff\x54Source Engine Query\x00"
	challengeReply = "\xff\xff\xff\xff\x41\x0a\x08\x5e\xea"
	// Both replies end at the player counts. A server sends more fields after them.
	sourceReply  = "\xff\xff\xff\xff\x49\x30Public\x00de_dust2\x00cstrike\x00Counter-Strike\x00\x0a\x00\x05\x10"
	goldSrcReply = "\xff\xff\xff\xff\x6d127.0.0.1:27015\x00Public\x00de_dust2\x00cstrike\x00Counter-Strike\x00\x05\x10"
	replyTimeout = 30 * time.Second
)

var expectedInfo = a2s.Info{Game: "Counter-Strike", MapName: "de_dust2", PlayerCount: 5, MaxPlayerCount: 16}

func queryFake(t *testing.T, timeout time.Duration, buildReplies func(request string) []string) (a2s.Info, error) {
	t.Helper()
	address, err := a2stest.StartServer(t.Context(), buildReplies)
	require.NoError(t, err)
	return a2s.QueryInfo(t.Context(), address, timeout)
}

func replyWith(replies ...string) func(string) []string {
	return func(string) []string { return replies }
}

func TestBothReplyFormatsAreRead(t *testing.T) {
	t.Parallel()
	for _, replies := range [][]string{{sourceReply + "\x00dl\x00\x011.1\x00"}, {goldSrcReply + "\x2fdl\x00\x00\x01\x00"}, {goldSrcReply, sourceReply}} {
		info, err := queryFake(t, replyTimeout, replyWith(replies...))

		require.NoError(t, err)
		require.Equal(t, expectedInfo, info)
	}
}

func TestChallengeIsAppendedToTheRequest(t *testing.T) {
	t.Parallel()
	repliesByRequest := map[string][]string{infoRequest: {challengeReply}, infoRequest + "\x0a\x08\x5e\xea": {sourceReply}}

	info, err := queryFake(t, replyTimeout, func(request string) []string { return repliesByRequest[request] })

	require.NoError(t, err)
	require.Equal(t, expectedInfo, info)
}

func TestEndlessChallengesFail(t *testing.T) {
	t.Parallel()

	_, err := queryFake(t, replyTimeout, replyWith(challengeReply))

	require.ErrorContains(t, err, "challenge")
}

func TestSilentServerTimesOut(t *testing.T) {
	t.Parallel()

	_, err := queryFake(t, 20*time.Millisecond, replyWith())

	require.ErrorContains(t, err, "timeout")
}

func TestEveryTruncatedReplyFails(t *testing.T) {
	t.Parallel()
	for _, reply := range []string{sourceReply, goldSrcReply, challengeReply} {
		for length := range len(reply) {
			_, err := queryFake(t, replyTimeout, replyWith(reply[:length]))

			require.ErrorContains(t, err, "malformed", "%q", reply[:length])
		}
	}
}

func TestTextInALegacyCharsetBecomesValidUTF8(t *testing.T) {
	t.Parallel()

	info, err := queryFake(t, replyTimeout, replyWith(strings.Replace(sourceReply, "dust2", "\x9aance", 1)))

	require.NoError(t, err)
	require.Equal(t, "de_\uFFFDance", info.MapName)
}
