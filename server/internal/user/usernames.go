package user

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"homespawn/internal/apierror"
	"homespawn/internal/markup"
)

const (
	minUsernameLength = 2
	maxUsernameLength = 24
)

var (
	usernamePattern = regexp.MustCompile(`^[\p{L}\p{Nd} _.\-|^*!=\[\]()]+$`)

	errUsernameLength = apierror.NewInvalidField("username", "invalid_username",
		fmt.Sprintf("A username has %d to %d characters", minUsernameLength, maxUsernameLength))
	errUsernameCharacters = apierror.NewInvalidField("username", "invalid_username",
		"Use letters or digits, with spaces and _ . - | ^ * ! = [ ] ( ) if you like")
	errUsernameScripts = apierror.NewInvalidField("username", "invalid_username", "Use letters of one alphabet")
)

// ParseUsername returns the stored form of a new username, or a 422. Legacy usernames are exempt from its rules.
func ParseUsername(typedUsername string) (string, error) {
	// NFKC maps full-width and mathematical letters to the letters that they imitate.
	username := norm.NFKC.String(markup.CollapseWhitespace(typedUsername))
	containsAny := func(tables ...*unicode.RangeTable) bool {
		return strings.ContainsFunc(username, func(character rune) bool { return unicode.In(character, tables...) })
	}
	switch length := utf8.RuneCountInString(username); {
	case length < minUsernameLength || length > maxUsernameLength:
		return "", errUsernameLength
	case !usernamePattern.MatchString(username), !containsAny(unicode.Letter, unicode.Digit), containsAny(unicode.Other_Default_Ignorable_Code_Point):
		return "", errUsernameCharacters
	case containsAny(unicode.Latin) && containsAny(unicode.Cyrillic, unicode.Greek):
		return "", errUsernameScripts
	default:
		return username, nil
	}
}
