// Package password hashes new passwords with Argon2id and verifies both those and the old site's hashes.
package password

import (
	"context"

	"golang.org/x/sync/semaphore"
)

// The values of Credential.Scheme.
const (
	SchemeArgon2id  = "argon2id"
	schemeMD5       = "md5"
	schemePhpass    = "phpass"
	schemeBcrypt    = "bcrypt"
	schemeVBulletin = "vbulletin"
	schemeMyBB      = "mybb"
	schemeSMF       = "smf"
)

// hashSemaphore bounds the memory of request handling: each Argon2id computation allocates argon2MemoryKiB.
var hashSemaphore = semaphore.NewWeighted(2)

// Credential is a row of the credentials table. Salt, Charset and InputTransform apply to legacy schemes only.
type Credential struct {
	Scheme         string
	Hash           string
	Salt           string
	Charset        string
	InputTransform string
}

// CreateCredential hashes password, as typed, with Argon2id.
func CreateCredential(ctx context.Context, password string) (Credential, error) {
	if err := hashSemaphore.Acquire(ctx, 1); err != nil {
		return Credential{}, err
	}
	defer hashSemaphore.Release(1)
	return Credential{Scheme: SchemeArgon2id, Hash: hashArgon2id(password)}, nil
}

// VerifyPassword reports whether password matches credential. It fails only for a malformed credential or an ended ctx.
func VerifyPassword(ctx context.Context, credential Credential, password string) (bool, error) {
	if err := hashSemaphore.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer hashSemaphore.Release(1)
	if credential.Scheme == SchemeArgon2id {
		return verifyArgon2id(credential.Hash, password)
	}
	return verifyLegacyPassword(credential, password)
}
