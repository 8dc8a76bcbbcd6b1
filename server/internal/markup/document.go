// Package markup parses bodies, written in BBCode or in the HTML formatting tags of legacy posts, into a node tree.
package markup

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"homespawn/internal/apierror"
)

const (
	maxBodyLength   = 20000
	maxNestingDepth = 20
)

// NodeType is the type property of the API's MarkupNode.
type NodeType string

// Block node types, then inline node types.
const (
	NodeParagraph NodeType = "paragraph"
	NodeQuote     NodeType = "quote"
	NodeSpoiler   NodeType = "spoiler"
	NodeList      NodeType = "list"
	NodeListItem  NodeType = "listItem"
	NodeCode      NodeType = "code"
	NodeImage     NodeType = "image"

	NodeText    NodeType = "text"
	NodeSmiley  NodeType = "smiley"
	NodeMention NodeType = "mention"
	NodeLink    NodeType = "link"
)

var (
	// ErrEmptyBody is returned by ParseBody for a body with no visible content.
	ErrEmptyBody = apierror.NewInvalidField("body", "body_empty", "Post is empty")

	errBodyTooLong = apierror.NewInvalidField("body", "body_too_long", "Text is too long. The limit is 20,000 characters")
	errBodyTooDeep = apierror.NewInvalidField("body", "body_too_deep",
		fmt.Sprintf("Formatting is nested too deeply. The limit is %d levels", maxNestingDepth))
)

// Node is the API's MarkupNode; api/common.yaml documents its fields.
type Node struct {
	Type      NodeType `json:"type"`
	Text      string   `json:"text,omitempty"`
	Bold      bool     `json:"bold,omitempty"`
	Italic    bool     `json:"italic,omitempty"`
	Underline bool     `json:"underline,omitempty"`
	Strike    bool     `json:"strike,omitempty"`
	Ordered   bool     `json:"ordered,omitempty"`
	Emoji     string   `json:"emoji,omitempty"`
	URL       string   `json:"url,omitempty"`
	Username  string   `json:"username,omitempty"`
	PostID    string   `json:"postId,omitempty"`
	Children  []Node   `json:"children,omitempty"`
}

// Document is a parsed body.
type Document struct {
	// Nodes is never nil, and is empty exactly when the body has no visible content.
	Nodes        []Node
	nestingDepth int
}

// ParseBody parses a body that a user submits, and refuses one that is empty, too long or nested too deeply.
func ParseBody(body string) (Document, error) {
	if utf8.RuneCountInString(body) > maxBodyLength {
		return Document{}, errBodyTooLong
	}
	document := Parse(body)
	switch {
	case document.nestingDepth > maxNestingDepth:
		return Document{}, errBodyTooDeep
	case len(document.Nodes) == 0:
		return Document{}, ErrEmptyBody
	default:
		return document, nil
	}
}

// PlainText returns the author's own text, without markup and quotes, with whitespace runs collapsed.
func (d Document) PlainText() string {
	var builder strings.Builder
	writePlainText(&builder, d.Nodes)
	return CollapseWhitespace(builder.String())
}

func writePlainText(builder *strings.Builder, nodes []Node) {
	for index := range nodes {
		node := &nodes[index]
		if node.Type == NodeQuote {
			continue
		}
		if builder.Len() > 0 && (node.Type == NodeParagraph || node.Type == NodeCode) {
			builder.WriteByte(' ')
		}
		builder.WriteString(node.Text)
		writePlainText(builder, node.Children)
	}
}

// FindNodes returns the nodes of nodeType that the author wrote, which excludes those inside a quote.
func (d Document) FindNodes(nodeType NodeType) []Node {
	return appendMatchingNodes(nil, d.Nodes, nodeType)
}

func appendMatchingNodes(matches, nodes []Node, nodeType NodeType) []Node {
	for _, node := range nodes {
		if node.Type == nodeType {
			matches = append(matches, node)
		}
		if node.Type != NodeQuote {
			matches = appendMatchingNodes(matches, node.Children, nodeType)
		}
	}
	return matches
}

// CollapseWhitespace trims text and replaces each run of whitespace with one space, as titles and names are stored.
func CollapseWhitespace(text string) string {
	if !strings.Contains(text, "  ") && !strings.ContainsFunc(text, isOtherWhitespace) {
		return strings.Trim(text, " ")
	}
	var builder strings.Builder
	builder.Grow(len(text))
	for word := range strings.FieldsSeq(text) {
		if builder.Len() > 0 {
			builder.WriteByte(' ')
		}
		builder.WriteString(word)
	}
	return builder.String()
}

func isOtherWhitespace(character rune) bool {
	isPrintableASCII := ' ' <= character && character <= '~'
	return !isPrintableASCII && unicode.IsSpace(character)
}

// IsBlank reports whether text has only whitespace and zero-width characters.
func IsBlank(text string) bool {
	return !strings.ContainsFunc(text, func(r rune) bool { return !unicode.IsSpace(r) && !unicode.Is(unicode.Cf, r) })
}

func hasVisibleText(node Node) bool {
	return !IsBlank(node.Text) || slices.ContainsFunc(node.Children, hasVisibleText)
}
