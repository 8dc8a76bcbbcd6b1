package password

import (
	"crypto/rand"
	"crypto/subtle"
	"encoding/base64"
	"errors"
	"fmt"
	"strings"

	"golang.org/x/crypto/argon2"
)

const (
	argon2MemoryKiB  = 19 * 1024
	argon2Iterations = 2
	argon2LaneCount  = 1
	argon2SaltLength = 16
	argon2KeyLength  = 32
)

// argon2Prefix starts the PHC string of every hash. The salt and the key follow it.
var argon2Prefix = fmt.Sprintf("$argon2id$v=%d$m=%d,t=%d,p=%d$", argon2.Version, argon2MemoryKiB, argon2Iterations, argon2LaneCount)

func hashArgon2id(secret string) string {
	salt := make([]byte, argon2SaltLength)
	_, _ = rand.Read(salt) // crypto/rand.Read never returns an error.
	return encodeArgon2id(secret, salt)
}

func encodeArgon2id(secret string, salt []byte) string {
	key := argon2.IDKey([]byte(secret), salt, argon2Iterations, argon2MemoryKiB, argon2LaneCount, argon2KeyLength)
	return argon2Prefix + base64.RawStdEncoding.EncodeToString(salt) + "$" + base64.RawStdEncoding.EncodeToString(key)
}

func verifyArgon2id(hash, secret string) (bool, error) {
	saltAndKey, hasPrefix := strings.CutPrefix(hash, argon2Prefix)
	if !hasPrefix {
		return false, errors.New("hash does not start with " + argon2Prefix)
	}
	encodedSalt, _, _ := strings.Cut(saltAndKey, "$")
	salt, err := base64.RawStdEncoding.DecodeString(encodedSalt)
	if err != nil {
		return false, fmt.Errorf("decode Argon2id salt: %w", err)
	}
	return compareHashes(hash, encodeArgon2id(secret, salt)), nil
}

func compareHashes(expected, actual string) bool {
	return subtle.ConstantTimeCompare([]byte(expected), []byte(actual)) == 1
}
