package password_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/password"
)

const md5Hash = "f96a647378a1d8c87c978e277408791b"

func TestWrapLegacyCredentialHidesFastDigest(t *testing.T) {
	wrapped := password.WrapLegacyCredential(password.Credential{Scheme: "md5", Hash: md5Hash})

	require.Regexp(t, `^\$argon2id\$v=19\$m=19456,t=2,p=1\$`, wrapped.Hash)
}

func TestNormalizeLegacyCredentialNamesTheCause(t *testing.T) {
	for expectedCause, legacy := range map[string]password.Credential{
		"unknown scheme":         {Scheme: "crypt", Hash: md5Hash},
		"unknown charset":        {Scheme: "md5", Hash: md5Hash, Charset: "ebcdic"},
		"unknown inputTransform": {Scheme: "md5", Hash: md5Hash, InputTransform: "reverse"},
		"32 hexadecimal digits":  {Scheme: "md5", Hash: "f96a"},
		"maxPhpassCost":          {Scheme: "phpass", Hash: "$H$SiUlYssa.eNj9oDZE29SNEickpcGrj1"},
		"maxBcryptCost":          {Scheme: "bcrypt", Hash: "$2y$31$IIb.bWjh3iuusRJbTORMZeKgvXnX1OZFh1GQfp092NqaKVHCIqAb."},
	} {
		t.Run(expectedCause, func(t *testing.T) {
			_, err := password.NormalizeLegacyCredential(legacy, "oldfox")

			require.ErrorContains(t, err, expectedCause)
		})
	}
}

func TestVerifyPasswordTreatsUnencodablePasswordAsMismatch(t *testing.T) {
	credential := password.WrapLegacyCredential(password.Credential{Scheme: "md5", Hash: md5Hash, Charset: "windows-1250", InputTransform: "none"})

	isMatch, err := password.VerifyPassword(t.Context(), credential, "пароль🔥")

	require.NoError(t, err)
	require.False(t, isMatch)
}
