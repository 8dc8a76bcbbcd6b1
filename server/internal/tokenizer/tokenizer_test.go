package tokenizer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/tokenizer"
)

func TestListIndexTerms(t *testing.T) {
	for text, expectedTerms := range map[string][]string{
		"GG, gg!":        {"gg"},
		"de_dust2":       {"2", "de", "dust", "dust2"},
		"cs1.6.":         {"1.6", "cs", "cs1.6"},
		"Łódź":           {"lodz"},
		"Lo\u0301dz":     {"lodz"},
		"Турнир":         {"турнир"},
		"-=[TAG]=-.nick": {"nick", "tag"},
		"%% 🔥":           {},
	} {
		t.Run(text, func(t *testing.T) {
			require.Equal(t, expectedTerms, tokenizer.ListIndexTerms(text))
		})
	}
}

func TestBuildQuery(t *testing.T) {
	for query, expected := range map[string]string{
		"gg":            "'gg':*",
		"rush B":        "'rush':* & 'b'",
		"cs 1.6":        "'cs' & '1.6':*",
		"awp' | !'ump:": "'awp':* & 'ump':*",
		"%%":            "",
	} {
		t.Run(query, func(t *testing.T) {
			require.Equal(t, expected, tokenizer.BuildQuery(query))
		})
	}
}

func FuzzSplitTokens(f *testing.F) {
	f.Add("Łódź cs1.6 [TAG]nick \xff ½")
	f.Fuzz(func(t *testing.T, text string) {
		for _, token := range tokenizer.SplitTokens(text) {
			require.Regexp(t, `^[\pL\pN.]{1,40}$`, token.Term)
			require.NotEmpty(t, text[token.StartIndex:token.EndIndex])
		}
	})
}
