// Package tokenizer splits text into search terms, the same way for the index and for a query.
//
// PostgreSQL's own parser is not used: it misses "1.6" in "cs1.6" and "nick" in "TAG.nick".
package tokenizer

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"homespawn/internal/slice"
)

const (
	maxTermLength = 40
	// minPrefixLength applies to a query of several terms, where a shorter prefix makes the GIN scan slow.
	minPrefixLength = 3
)

// letterReplacer folds the letters that Unicode does not decompose into a base letter and an accent.
var letterReplacer = strings.NewReplacer("ł", "l", "đ", "d", "ø", "o", "ı", "i", "ß", "ss", "æ", "ae", "œ", "oe", "ς", "σ")

// Token is a folded term and its byte range in the original text.
type Token struct {
	Term       string
	StartIndex int
	EndIndex   int
}

// SplitTokens returns each word of text, followed by its runs of letters and of digits when it mixes both:
// "cs1.6" gives "cs1.6", "cs" and "1.6".
func SplitTokens(text string) []Token {
	words := splitWords(text)
	tokens := make([]Token, 0, len(words))
	for _, word := range words {
		tokens = append(tokens, word)
		if runs := splitRuns(text, word); len(runs) > 1 {
			tokens = append(tokens, runs...)
		}
	}
	return tokens
}

// ListIndexTerms returns the distinct terms of text, for the SQL function array_to_tsvector.
func ListIndexTerms(text string) []string {
	terms := slice.Map(SplitTokens(text), getTerm)
	slices.Sort(terms)
	return slices.Compact(terms)
}

// BuildQuery returns a tsquery literal that requires every word of query, each as a prefix.
// It is empty when query has no letter or digit.
func BuildQuery(query string) string {
	words := splitWords(query)
	operands := make([]string, len(words))
	for index, word := range words {
		operands[index] = "'" + word.Term + "'"
		length := utf8.RuneCountInString(word.Term)
		if length >= minPrefixLength || (len(words) == 1 && length > 1) {
			operands[index] += ":*"
		}
	}
	return strings.Join(operands, " & ")
}

// FoldWords returns the words of text without case and accents, separated by single spaces.
func FoldWords(text string) string {
	return strings.Join(slice.Map(splitWords(text), getTerm), " ")
}

func getTerm(token Token) string {
	return token.Term
}

func splitWords(text string) []Token {
	var words []Token
	startIndex := 0
	for index, character := range text {
		if isAlphanumeric(character) || unicode.IsMark(character) || isDecimalPoint(text, index) {
			continue
		}
		words = appendToken(words, text, startIndex, index)
		_, byteCount := utf8.DecodeRuneInString(text[index:])
		startIndex = index + byteCount
	}
	return appendToken(words, text, startIndex, len(text))
}

// splitRuns returns nil for a word of only letters or only digits.
func splitRuns(text string, word Token) []Token {
	isNumeric := func(index int) bool { return isDigit(text[index]) || text[index] == '.' }
	var runs []Token
	startIndex := word.StartIndex
	for index := startIndex + 1; index < word.EndIndex; index++ {
		if isNumeric(index) != isNumeric(index-1) {
			runs = appendToken(runs, text, startIndex, index)
			startIndex = index
		}
	}
	if runs == nil {
		return nil
	}
	return appendToken(runs, text, startIndex, word.EndIndex)
}

func appendToken(tokens []Token, text string, startIndex, endIndex int) []Token {
	term := foldTerm(text[startIndex:endIndex])
	if term == "" {
		return tokens
	}
	return append(tokens, Token{Term: term, StartIndex: startIndex, EndIndex: endIndex})
}

// foldTerm removes case and accents. The result has only letters, digits and points, so it is safe in a tsquery.
func foldTerm(word string) string {
	term := strings.ToLower(word)
	if isASCII := utf8.RuneCountInString(word) == len(word); !isASCII {
		term = letterReplacer.Replace(strings.Map(foldCharacter, norm.NFKD.String(word)))
	}
	if utf8.RuneCountInString(term) > maxTermLength {
		return string([]rune(term)[:maxTermLength])
	}
	return term
}

// foldCharacter returns -1, which strings.Map drops, for an accent.
func foldCharacter(character rune) rune {
	if isAlphanumeric(character) || character == '.' {
		return unicode.ToLower(character)
	}
	return -1
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

func isDecimalPoint(text string, index int) bool {
	return text[index] == '.' && index > 0 && index+1 < len(text) && isDigit(text[index-1]) && isDigit(text[index+1])
}

func isDigit(character byte) bool {
	return '0' <= character && character <= '9'
}
