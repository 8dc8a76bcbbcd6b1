package auth_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/server"
	"homespawn/internal/testserver"
)

const (
	knownUsername   = "[TAG]Šípek"
	correctPassword = "correct horse"
)

func startServerWithUser(t *testing.T, options ...testserver.Option) *testserver.Server {
	t.Helper()
	server := testserver.New(t, options...)
	server.CreateUser(t, testserver.UserOptions{Username: knownUsername, Password: correctPassword})
	return server
}

func signIn(t *testing.T, client *testserver.Client, username, password string) *testserver.Response {
	t.Helper()
	return client.PostJSON(t, "/auth/login", authapi.SignInInput{Username: username, Password: password})
}

func failSignIns(t *testing.T, server *testserver.Server, username string, attemptCount int) map[int]int {
	t.Helper()
	return testserver.CountStatuses(testserver.RunConcurrently(attemptCount, func(int) *testserver.Response {
		return signIn(t, server.Guest, username, "wrong")
	}))
}

func setLastFailureAge(t *testing.T, server *testserver.Server, interval string) {
	t.Helper()
	server.ExecuteSQL(t, "UPDATE sign_in_failures SET last_failed_at = now() - $1::text::interval", interval)
}

func allowOneSignInPerAddress(dependencies *server.Dependencies) {
	dependencies.Config.LoginRateLimit = 1
}

func trustLoopbackProxy(dependencies *server.Dependencies) {
	dependencies.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
}

func TestSignInIgnoresCaseSpacingAndNormalFormOfUsername(t *testing.T) {
	t.Parallel()
	server := startServerWithUser(t)

	result := testserver.DecodeJSON[authapi.SignInResult](t, signIn(t, server.Guest, " [tag]s\u030cÍPEK ", correctPassword))

	require.Equal(t, knownUsername, result.User.Username)
}

func TestSignInAnswersUnknownUsernameLikeWrongPassword(t *testing.T) {
	t.Parallel()
	server := startServerWithUser(t)

	wrongPassword := signIn(t, server.Guest, knownUsername, "wrong")
	unknownUsername := signIn(t, server.Guest, "nobody", "wrong")

	require.Equal(t, "Wrong username or password", wrongPassword.RequireError(t, http.StatusUnauthorized, "wrong_credentials").Message)
	require.Equal(t, wrongPassword.Body, unknownUsername.Body)
}

func TestSignInVerifiesOnlyFiveConcurrentAttempts(t *testing.T) {
	t.Parallel()
	server := startServerWithUser(t)
	for _, username := range []string{knownUsername, "nobody"} {
		require.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 7}, failSignIns(t, server, username, 12))
	}
}

func TestLockRefusesCorrectPasswordOnAnotherProcess(t *testing.T) {
	t.Parallel()
	server := startServerWithUser(t)
	failSignIns(t, server, knownUsername, 5)

	response := signIn(t, server.StartReplica(t).Guest, knownUsername, correctPassword)

	require.InDelta(t, 50, response.RequireError(t, http.StatusTooManyRequests, "sign_in_locked").RetryAfter, 10)
}

func TestRetryDoesNotExtendLock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	failSignIns(t, server, "nobody", 5)
	setLastFailureAge(t, server, "40 seconds")
	signIn(t, server.Guest, "nobody", "wrong")

	response := signIn(t, server.Guest, "nobody", "wrong")

	require.LessOrEqual(t, response.RequireError(t, http.StatusTooManyRequests, "sign_in_locked").RetryAfter, 20)
}

func TestLockEndsAfterSixtySeconds(t *testing.T) {
	t.Parallel()
	server := startServerWithUser(t)
	failSignIns(t, server, knownUsername, 5)

	setLastFailureAge(t, server, "60 seconds")

	signIn(t, server.Guest, knownUsername, correctPassword).RequireStatus(t, http.StatusOK)
}

func TestSuccessfulSignInResetsFailureCount(t *testing.T) {
	t.Parallel()
	server := startServerWithUser(t)
	failSignIns(t, server, knownUsername, 4)

	signIn(t, server.Guest, knownUsername, correctPassword)

	require.Equal(t, map[int]int{http.StatusUnauthorized: 2}, failSignIns(t, server, knownUsername, 2))
}

func TestAddressLimitIgnoresForwardedHeaderOfUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, allowOneSignInPerAddress)
	signIn(t, server.Guest.WithHeader("X-Forwarded-For", "192.0.2.1"), "first", "wrong")

	response := signIn(t, server.Guest.WithHeader("X-Forwarded-For", "192.0.2.2"), "second", "wrong")

	response.RequireError(t, http.StatusTooManyRequests, "rate_limited")
}

func TestAddressLimitSeparatesClientsBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, allowOneSignInPerAddress, trustLoopbackProxy)
	signIn(t, server.Guest.WithHeader("X-Forwarded-For", "192.0.2.1"), "first", "wrong")

	response := signIn(t, server.Guest.WithHeader("X-Forwarded-For", "192.0.2.2"), "second", "wrong")

	response.RequireError(t, http.StatusUnauthorized, "wrong_credentials")
}
