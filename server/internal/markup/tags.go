package markup

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
)

// quotationMarks includes the typographic marks that phone keyboards substitute.
const quotationMarks = `"“”„`

var bbcodeTagNames = map[string]bool{
	"b": true, "i": true, "u": true, "s": true, "color": true, "size": true, "quote": true, "url": true,
	"email": true, "img": true, "list": true, "*": true, "code": true, "spoiler": true,
}

var (
	htmlTagPattern     = regexp.MustCompile(`(?i)^<(/?)(b|i|u|s|strong|em|p|br|div|span)(?:\s+[a-z-]+=[^<>]*)?\s*/?>`)
	quotedValuePattern = regexp.MustCompile(`^[` + quotationMarks + `]((?:\\.|[^\\` + quotationMarks + `])*)[` + quotationMarks + `](.*)$`)
	escapePattern      = regexp.MustCompile(`\\([\\` + quotationMarks + `])`)
	// quoteSuffixPattern matches vBulletin's ";123" and phpBB's attributes after an unquoted author.
	quoteSuffixPattern = regexp.MustCompile(`(?:;\d+|(?:^|\s)(?:post_id|time|user_id)=.*)$`)
	postIDPattern      = regexp.MustCompile(`post_id=(\S+)`)
)

// tag is one known BBCode or HTML tag.
type tag struct {
	name      string // Lower case.
	attribute string // The text after "=", for BBCode.
	isClosing bool
	byteCount int
}

// scanTag reads the known tag at the start of source, which begins with "[" or "<".
func scanTag(source string) (tag, bool) {
	if source[0] == '[' {
		return scanBBCodeTag(source)
	}
	// Matching only up to the next angle bracket keeps the total cost linear.
	end := strings.IndexAny(source[1:], "<>")
	match := htmlTagPattern.FindStringSubmatch(source[:end+2])
	if match == nil {
		return tag{}, false
	}
	return tag{name: strings.ToLower(match[2]), isClosing: match[1] == "/", byteCount: len(match[0])}, true
}

func scanBBCodeTag(source string) (tag, bool) {
	rest, isClosing := strings.CutPrefix(source[1:], "/")
	nameLength := strings.IndexAny(rest, "[]= ")
	if nameLength < 0 {
		return tag{}, false
	}
	name, delimiter := strings.ToLower(rest[:nameLength]), rest[nameLength]
	rest = rest[nameLength+1:]
	result := tag{name: name, isClosing: isClosing, byteCount: len(source) - len(rest)}
	switch {
	case !bbcodeTagNames[name]:
		return tag{}, false
	case delimiter == ']':
		return result, true
	case isClosing:
		return tag{}, false
	case delimiter == '=', delimiter == ' ' && name == "quote" && strings.HasPrefix(rest, "post_id="):
		end := findAttributeEnd(rest)
		if end < 0 {
			return tag{}, false
		}
		result.attribute = strings.TrimSpace(rest[:end])
		result.byteCount += end + 1
		return result, true
	default:
		return tag{}, false
	}
}

// findAttributeEnd returns the index of the "]" that ends the attribute at the start of source, or -1.
// A quoted value may hold any bracket. An unquoted one may hold balanced pairs, as in [quote=[TAG]Mr.X].
func findAttributeEnd(source string) int {
	var isQuoted, isEscaped, isInsidePair bool
	for index, character := range source {
		switch {
		case character == '\n':
			return -1
		case isEscaped:
			isEscaped = false
		case strings.ContainsRune(quotationMarks, character):
			isQuoted = index == 0
		case isQuoted:
			isEscaped = character == '\\'
		case character == '[' && isInsidePair:
			return -1
		case character == ']' && !isInsidePair:
			return index
		case character == '[' || character == ']':
			isInsidePair = character == '['
		}
	}
	return -1
}

// splitAttribute returns an attribute's value without its quotation marks, and the text after the closing mark.
func splitAttribute(attribute string) (value, rest string) {
	match := quotedValuePattern.FindStringSubmatch(attribute)
	if match == nil {
		return attribute, ""
	}
	return escapePattern.ReplaceAllString(match[1], "$1"), match[2]
}

func buildQuoteNode(attribute string) Node {
	username, rest := splitAttribute(attribute)
	if firstCharacter, _ := utf8.DecodeRuneInString(attribute); !strings.ContainsRune(quotationMarks, firstCharacter) {
		rest = quoteSuffixPattern.FindString(attribute)
		username = strings.TrimSuffix(attribute, rest)
	}
	node := Node{Type: NodeQuote, Username: username}
	if match := postIDPattern.FindStringSubmatch(rest); match != nil {
		// The numeric IDs in legacy quotes name no post here.
		if postID, err := uuid.Parse(match[1]); err == nil {
			node.PostID = postID.String()
		}
	}
	return node
}

// cutAtClosingTag splits source around the first [/name], in any case. Without one, content is all of source.
func cutAtClosingTag(source, name string) (content, rest string) {
	closingTag := "[/" + name + "]"
	for index := range len(source) {
		if source[index] == '[' && hasPrefixFold(source[index:], closingTag) {
			return source[:index], source[index+len(closingTag):]
		}
	}
	return source, ""
}

func hasPrefixFold(text, prefix string) bool {
	return len(text) >= len(prefix) && strings.EqualFold(text[:len(prefix)], prefix)
}
