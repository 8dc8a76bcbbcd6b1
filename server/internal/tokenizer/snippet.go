package tokenizer

import (
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	maxSnippetLength = 140
	// maxLeadLength limits the characters before the first match, which keeps it on a phone's first line.
	maxLeadLength = 24
	ellipsis      = "…"
)

// SnippetPart is the API's SnippetPart.
type SnippetPart struct {
	Text    string `json:"text"`
	IsMatch bool   `json:"isMatch"`
}

// BuildSnippet returns an excerpt of text that starts near its first match of query, or at its start
// without one. The parts mark the tokens that BuildQuery(query) matches. The result is never nil.
func BuildSnippet(text, query string) []SnippetPart {
	matches := findMatches(text, query)
	startIndex := 0
	if len(matches) > 0 {
		startIndex = findExcerptStart(text[:matches[0].StartIndex])
	}
	endIndex := startIndex
	for range maxSnippetLength {
		_, byteCount := utf8.DecodeRuneInString(text[endIndex:])
		endIndex += byteCount
	}
	return buildParts(text, matches, startIndex, endIndex)
}

// HighlightMatches is BuildSnippet for a text that is shown whole, such as a title.
func HighlightMatches(text, query string) []SnippetPart {
	return buildParts(text, findMatches(text, query), 0, len(text))
}

// JoinParts returns the plain text of parts.
func JoinParts(parts []SnippetPart) string {
	var builder strings.Builder
	for _, part := range parts {
		builder.WriteString(part.Text)
	}
	return builder.String()
}

// buildParts splits text[startIndex:endIndex] at matches, with an ellipsis on each side where text continues.
func buildParts(text string, matches []Token, startIndex, endIndex int) []SnippetPart {
	parts := []SnippetPart{}
	if startIndex > 0 {
		parts = append(parts, SnippetPart{Text: ellipsis})
	}
	index := startIndex
	for _, match := range matches {
		// A run starts before index when its whole word has already matched.
		if match.StartIndex < index || match.StartIndex >= endIndex {
			continue
		}
		parts = append(parts, SnippetPart{Text: text[index:match.StartIndex]})
		index = min(match.EndIndex, endIndex)
		parts = append(parts, SnippetPart{Text: text[match.StartIndex:index], IsMatch: true})
	}
	parts = append(parts, SnippetPart{Text: text[index:endIndex]})
	if endIndex < len(text) {
		parts = append(parts, SnippetPart{Text: ellipsis})
	}
	return slices.DeleteFunc(parts, func(part SnippetPart) bool { return part.Text == "" })
}

func findMatches(text, query string) []Token {
	operands := strings.Split(BuildQuery(query), " & ")
	return slices.DeleteFunc(SplitTokens(text), func(token Token) bool {
		return !slices.ContainsFunc(operands, func(operand string) bool { return matchesOperand(token, operand) })
	})
}

// matchesOperand evaluates one tsquery operand, which is 'term' or the prefix 'term':*.
func matchesOperand(token Token, operand string) bool {
	quotedTerm, isPrefix := strings.CutSuffix(operand, ":*")
	term := strings.Trim(quotedTerm, "'")
	return token.Term == term || (isPrefix && strings.HasPrefix(token.Term, term))
}

// findExcerptStart returns the index of the first whole word within the last maxLeadLength characters of lead.
func findExcerptStart(lead string) int {
	startIndex := len(lead)
	for range maxLeadLength {
		_, byteCount := utf8.DecodeLastRuneInString(lead[:startIndex])
		startIndex -= byteCount
	}
	if startIndex == 0 || lead[startIndex-1] == ' ' {
		return startIndex
	}
	return startIndex + strings.IndexByte(lead[startIndex:], ' ') + 1
}
