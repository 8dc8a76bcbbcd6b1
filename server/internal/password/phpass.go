package password

import (
	"crypto/md5"
	"errors"
	"fmt"
	"regexp"
	"strings"
)

const (
	phpassAlphabet = "./0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz"
	// maxPhpassCost is the base-2 logarithm of the iteration count. phpBB uses 11 and WordPress 13.
	maxPhpassCost = 15
)

// phpassPattern captures the cost character, the salt and the digest.
var phpassPattern = regexp.MustCompile(`^\$[HP]\$([./0-9A-Za-z])([./0-9A-Za-z]{8})([./0-9A-Za-z]{22})$`)

func validatePhpassHash(hash string) error {
	match := phpassPattern.FindStringSubmatch(hash)
	if match == nil {
		return errors.New("phpass hash is not $H$ or $P$ followed by 31 characters")
	}
	if cost := strings.Index(phpassAlphabet, match[1]); cost > maxPhpassCost {
		return fmt.Errorf("phpass cost %d exceeds maxPhpassCost %d", cost, maxPhpassCost)
	}
	return nil
}

// verifyPhpass requires a hash that validatePhpassHash accepts.
func verifyPhpass(hash, password string) bool {
	match := phpassPattern.FindStringSubmatch(hash)
	cost, salt, expectedDigest := strings.Index(phpassAlphabet, match[1]), match[2], match[3]
	digest := md5.Sum([]byte(salt + password))
	for range 1 << cost {
		digest = md5.Sum(append(digest[:], password...))
	}
	return compareHashes(expectedDigest, encodePhpassDigest(digest[:]))
}

// encodePhpassDigest is base 64 with the low bits first, which encoding/base64 does not offer.
func encodePhpassDigest(digest []byte) string {
	var encoded strings.Builder
	var bits, bitCount uint
	for _, value := range digest {
		bits |= uint(value) << bitCount
		for bitCount += 8; bitCount >= 6; bitCount -= 6 {
			encoded.WriteByte(phpassAlphabet[bits&0x3f])
			bits >>= 6
		}
	}
	encoded.WriteByte(phpassAlphabet[bits])
	return encoded.String()
}
