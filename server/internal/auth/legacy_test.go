package auth_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/password"
	"homespawn/internal/testserver"
)

type legacyAccount struct {
	Scheme, Username, Salt, Charset, Password, Hash string
	InputTransform                                  string `json:"input_transform"`
}

func readLegacyAccounts(t *testing.T) []legacyAccount {
	t.Helper()
	content, err := os.ReadFile("testdata/legacy-hashes.json")
	require.NoError(t, err)
	var samples struct{ Cases []legacyAccount }
	require.NoError(t, json.Unmarshal(content, &samples))
	return samples.Cases
}

func insertLegacyAccount(t *testing.T, server *testserver.Server, account legacyAccount) {
	t.Helper()
	credential, err := password.NormalizeLegacyCredential(password.Credential{
		Scheme: account.Scheme, Hash: account.Hash, Salt: account.Salt, Charset: account.Charset, InputTransform: account.InputTransform,
	}, account.Username)
	require.NoError(t, err)
	credential = password.WrapLegacyCredential(credential)
	userID := server.CreateUser(t, testserver.UserOptions{Username: account.Username}).UserID
	server.ExecuteSQL(t, "UPDATE users SET legacy = true WHERE id = $1", userID)
	server.ExecuteSQL(t, "INSERT INTO credentials (user_id, scheme, hash, salt, charset, input_transform) VALUES ($1, $2, $3, $4, $5, $6)",
		userID, credential.Scheme, credential.Hash, credential.Salt, credential.Charset, credential.InputTransform)
}

func TestSignInAcceptsOnlyTheArchivedPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, account := range readLegacyAccounts(t) {
		t.Run(account.Scheme+"/"+account.Username, func(t *testing.T) {
			t.Parallel()
			insertLegacyAccount(t, server, account)

			signIn(t, server.Guest, account.Username, "x"+account.Password).RequireStatus(t, http.StatusUnauthorized)
			signIn(t, server.Guest, account.Username, account.Password).RequireStatus(t, http.StatusOK)
		})
	}
}

func TestSignInClearsLegacyFlag(t *testing.T) {
	t.Parallel()
	server, account := testserver.New(t), readLegacyAccounts(t)[0]
	insertLegacyAccount(t, server, account)

	result := testserver.DecodeJSON[authapi.SignInResult](t, signIn(t, server.Guest, account.Username, account.Password))

	require.False(t, result.User.Legacy)
}

func TestSignInMigratesLegacyCredentialToArgon2id(t *testing.T) {
	t.Parallel()
	server, account := testserver.New(t), readLegacyAccounts(t)[1]
	insertLegacyAccount(t, server, account)

	signIn(t, server.Guest, account.Username, account.Password)

	require.Equal(t, "argon2id", testserver.QueryValue[string](t, server, "SELECT scheme FROM credentials"))
	signIn(t, server.Guest, account.Username, account.Password).RequireStatus(t, http.StatusOK)
}
