package password

import (
	"cmp"
	"crypto/md5"
	"crypto/sha1"
	"encoding/hex"
	"fmt"
	"strings"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/unicode/norm"
)

// maxBcryptCost keeps one verification under about 300 ms.
const maxBcryptCost = 12

// phpWhitespace is what PHP's trim removes.
const phpWhitespace = " \t\n\r\x00\x0b"

var (
	slashEscaper = strings.NewReplacer(`\`, `\\`, `'`, `\'`, `"`, `\"`)
	htmlEscaper  = strings.NewReplacer("&", "&amp;", "<", "&lt;", ">", "&gt;", `"`, "&quot;")
)

// inputTransforms repeat what each forum software did to a password before hashing it.
var inputTransforms = map[string]func(password string) string{
	"none": func(password string) string { return password },
	"addslashes": func(password string) string {
		return slashEscaper.Replace(strings.Trim(password, phpWhitespace))
	},
	"phpbb3": func(password string) string {
		return norm.NFC.String(htmlEscaper.Replace(strings.Trim(password, phpWhitespace)))
	},
}

// fastDigest is a legacy scheme that is cheap to brute-force, so its digest is stored wrapped in Argon2id.
type fastDigest struct {
	byteCount     int
	computeDigest func(password, salt string) string
}

var fastDigests = map[string]fastDigest{
	schemeMD5:       {md5.Size, func(password, _ string) string { return hashMD5(password) }},
	schemeVBulletin: {md5.Size, func(password, salt string) string { return hashMD5(hashMD5(password) + salt) }},
	schemeMyBB:      {md5.Size, func(password, salt string) string { return hashMD5(hashMD5(salt) + hashMD5(password)) }},
	schemeSMF:       {sha1.Size, func(password, salt string) string { return fmt.Sprintf("%x", sha1.Sum([]byte(salt+password))) }},
}

func hashMD5(text string) string {
	return fmt.Sprintf("%x", md5.Sum([]byte(text)))
}

// NormalizeLegacyCredential validates a hash as the old site stored it for username, and fills in the defaults.
func NormalizeLegacyCredential(legacy Credential, username string) (Credential, error) {
	legacy.Hash = strings.TrimPrefix(legacy.Hash, "$CP$") // phpBB's mark on a hash that it imported.
	legacy.Charset = cmp.Or(legacy.Charset, "utf-8")
	legacy.InputTransform = cmp.Or(legacy.InputTransform, "none")
	if legacy.Scheme == schemeSMF {
		legacy.Salt = strings.ToLower(username)
	}
	if _, err := htmlindex.Get(legacy.Charset); err != nil {
		return Credential{}, fmt.Errorf("unknown charset %q", legacy.Charset)
	}
	if inputTransforms[legacy.InputTransform] == nil {
		return Credential{}, fmt.Errorf("unknown inputTransform %q", legacy.InputTransform)
	}
	return legacy, validateLegacyHash(legacy.Scheme, legacy.Hash)
}

// WrapLegacyCredential returns a normalized legacy credential in the form to store. For a fast digest it
// computes one Argon2id hash; the caller bounds the number of concurrent calls.
func WrapLegacyCredential(legacy Credential) Credential {
	if _, isFast := fastDigests[legacy.Scheme]; isFast {
		legacy.Hash = hashArgon2id(strings.ToLower(legacy.Hash))
	}
	return legacy
}

// IsWrappedFormOf reports whether stored is a result of WrapLegacyCredential for legacy.
func IsWrappedFormOf(stored, legacy Credential) (bool, error) {
	if _, isFast := fastDigests[legacy.Scheme]; !isFast {
		return stored == legacy, nil
	}
	digest := strings.ToLower(legacy.Hash)
	if legacy.Hash = stored.Hash; stored != legacy {
		return false, nil
	}
	return verifyArgon2id(stored.Hash, digest)
}

func validateLegacyHash(scheme, hash string) error {
	switch digest, isFast := fastDigests[scheme]; {
	case isFast:
		if decoded, err := hex.DecodeString(hash); err != nil || len(decoded) != digest.byteCount {
			return fmt.Errorf("%s hash is not %d hexadecimal digits", scheme, 2*digest.byteCount)
		}
		return nil
	case scheme == schemePhpass:
		return validatePhpassHash(hash)
	case scheme == schemeBcrypt:
		cost, err := bcrypt.Cost([]byte(hash))
		if cost > maxBcryptCost {
			return fmt.Errorf("bcrypt cost %d exceeds maxBcryptCost %d", cost, maxBcryptCost)
		}
		return err
	default:
		return fmt.Errorf("unknown scheme %q", scheme)
	}
}

func verifyLegacyPassword(credential Credential, password string) (bool, error) {
	charset, err := htmlindex.Get(credential.Charset)
	transformInput := inputTransforms[credential.InputTransform]
	if err != nil || transformInput == nil {
		return false, fmt.Errorf("unknown charset %q or inputTransform %q", credential.Charset, credential.InputTransform)
	}
	input, isInputEncodable := encodeText(charset, transformInput(password))
	salt, isSaltEncodable := encodeText(charset, credential.Salt)
	if !isInputEncodable || !isSaltEncodable {
		return false, nil
	}
	if digest, isFast := fastDigests[credential.Scheme]; isFast {
		return verifyArgon2id(credential.Hash, digest.computeDigest(input, salt))
	}
	if err := validateLegacyHash(credential.Scheme, credential.Hash); err != nil {
		return false, err
	}
	if credential.Scheme == schemePhpass {
		return verifyPhpass(credential.Hash, input), nil
	}
	return bcrypt.CompareHashAndPassword([]byte(credential.Hash), []byte(input)) == nil, nil
}

func encodeText(charset encoding.Encoding, text string) (encoded string, isEncodable bool) {
	encoded, err := charset.NewEncoder().String(text)
	return encoded, err == nil
}
