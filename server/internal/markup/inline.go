package markup

import (
	"net/url"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	maxSmileyLength     = len(":twisted:")
	smileyInitials      = ":;8"
	mentionInitial      = "@"
	addressInitials     = "hHwW"
	trailingPunctuation = `.,;:!?'"”`
)

var emojiBySmiley = map[string]string{
	":)": "🙂", ":-)": "🙂", ":D": "😃", ":-D": "😃", ";)": "😉", ";-)": "😉", ":(": "🙁", ":-(": "🙁",
	":P": "😛", ":-P": "😛", ":p": "😛", ":o": "😮", ":O": "😮", ":|": "😐", ":'(": "😢", "8-)": "😎",
	":lol:": "😂", ":cry:": "😭", ":mad:": "😡", ":oops:": "😳", ":roll:": "🙄", ":shock:": "😱",
	":evil:": "👿", ":twisted:": "😈", ":idea:": "💡", ":beer:": "🍺",
}

var (
	mentionPattern  = regexp.MustCompile(`^@(?:["“]([^"“”\n]{1,60})["”]|([^\s@"“,]{1,60}))`)
	hostnamePattern = regexp.MustCompile(`^[\pL\d-]+(\.[\pL\d-]+)+(:\d+)?([/?#]|$)`)
)

// appendInlineNodes splits textNode at the smileys, mentions and bare addresses that start a word.
func appendInlineNodes(nodes []Node, textNode Node) []Node {
	text := textNode.Text
	appendPlainText := func(plainText string) {
		if plainText != "" {
			textNode.Text = plainText
			nodes = append(nodes, textNode)
		}
	}
	plainStartIndex := 0
	for index := 0; index < len(text); index++ {
		skippedByteCount := strings.IndexAny(text[index:], smileyInitials+mentionInitial+addressInitials)
		if skippedByteCount < 0 {
			break
		}
		index += skippedByteCount
		if index > plainStartIndex && !isWordSeparator(text[index-1]) {
			continue
		}
		if node, byteCount := matchInlineNode(text[index:]); byteCount > 0 {
			appendPlainText(text[plainStartIndex:index])
			nodes = append(nodes, node)
			plainStartIndex = index + byteCount
			index = plainStartIndex - 1
		}
	}
	appendPlainText(text[plainStartIndex:])
	return nodes
}

func isWordSeparator(character byte) bool {
	switch character {
	case ' ', '\n', '\t', '.', '(', ']', '"':
		return true
	default:
		return false
	}
}

// matchInlineNode returns the node at the start of text and its length in bytes, which is 0 without a match.
func matchInlineNode(text string) (Node, int) {
	switch initial := text[:1]; {
	case strings.Contains(smileyInitials, initial):
		return matchSmiley(text)
	case initial == mentionInitial:
		return matchMention(text)
	default:
		return matchBareURL(text)
	}
}

func matchSmiley(text string) (Node, int) {
	for length := min(maxSmileyLength, len(text)); length >= 2; length-- {
		emoji, isSmiley := emojiBySmiley[text[:length]]
		nextCharacter, _ := utf8.DecodeRuneInString(text[length:])
		if isSmiley && !unicode.IsLetter(nextCharacter) && !unicode.IsDigit(nextCharacter) {
			return Node{Type: NodeSmiley, Text: text[:length], Emoji: emoji}, length
		}
	}
	return Node{}, 0
}

// matchMention reads @name, or @"name with spaces".
func matchMention(text string) (Node, int) {
	const maxMentionBytes = 256
	match := mentionPattern.FindStringSubmatch(text[:min(len(text), maxMentionBytes)])
	if match == nil {
		return Node{}, 0
	}
	username, byteCount := match[1], len(match[0])
	if username == "" {
		username = trimSentencePunctuation(match[2])
		byteCount = len("@") + len(username)
	}
	if username == "" {
		return Node{}, 0
	}
	return Node{Type: NodeMention, Text: "@" + username, Username: username}, byteCount
}

// matchBareURL consumes a malformed address too, as text, so that no byte is scanned twice.
func matchBareURL(text string) (Node, int) {
	if !hasPrefixFold(text, "http://") && !hasPrefixFold(text, "https://") && !hasPrefixFold(text, "www.") {
		return Node{}, 0
	}
	if end := strings.IndexFunc(text, func(r rune) bool { return unicode.IsSpace(r) || r == '<' || r == '>' }); end >= 0 {
		text = text[:end]
	}
	label := Node{Type: NodeText, Text: trimSentencePunctuation(text)}
	linkURL, isAllowed := normalizeURL(label.Text)
	if !isAllowed {
		return label, len(label.Text)
	}
	return Node{Type: NodeLink, URL: linkURL, Children: []Node{label}}, len(label.Text)
}

// trimSentencePunctuation keeps a final ")" only when word also opens a parenthesis.
func trimSentencePunctuation(word string) string {
	if strings.Contains(word, "(") {
		return strings.TrimRight(word, trailingPunctuation)
	}
	return strings.TrimRight(word, trailingPunctuation+")")
}

// normalizeURL allows http, https and mailto addresses, and gives a bare hostname the https scheme.
func normalizeURL(address string) (normalized string, isAllowed bool) {
	address = strings.TrimSpace(address)
	if hostnamePattern.MatchString(address) {
		address = "https://" + address
	}
	parsed, err := url.Parse(address)
	if err != nil {
		return "", false
	}
	isWebAddress := (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
	isMailAddress := parsed.Scheme == "mailto" && strings.Contains(parsed.Opaque, "@")
	return parsed.String(), isWebAddress || isMailAddress
}
