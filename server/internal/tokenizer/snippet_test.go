package tokenizer_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"homespawn/internal/testproperty"
	"homespawn/internal/tokenizer"
)

func formatSnippet(parts []tokenizer.SnippetPart, marker string) string {
	var builder strings.Builder
	for _, part := range parts {
		if part.IsMatch {
			builder.WriteString(marker + part.Text + marker)
		} else {
			builder.WriteString(part.Text)
		}
	}
	return builder.String()
}

func TestBuildSnippetMarksMatches(t *testing.T) {
	t.Parallel()
	for _, test := range []struct{ text, query, expected string }{
		{"See you in Łódź", "lodz", "See you in *Łódź*"},
		{"de_dust2 again", "dust", "de_*dust2* again"},
		{"cs1.6 night", "1.6", "cs*1.6* night"},
		{"rush B, not base", "rush b", "*rush* *B*, not base"},
		{"nothing here", "monitor", "nothing here"},
		{"This is a long introduction before the monitor arrives", "monitor", "…introduction before the *monitor* arrives"},
		{"gg " + strings.Repeat("я", 200), "gg", "*gg* " + strings.Repeat("я", 137) + "…"},
	} {
		require.Equal(t, test.expected, formatSnippet(tokenizer.BuildSnippet(test.text, test.query), "*"))
	}
}

func TestSnippetIsValidExcerptThatHoldsTheMatch(t *testing.T) {
	t.Parallel()
	testproperty.CheckProperty(t, func(t *rapid.T) {
		text := rapid.String().Draw(t, "before") + " monitor " + rapid.String().Draw(t, "after")

		parts := tokenizer.BuildSnippet(text, "monitor")

		excerpt := strings.Trim(formatSnippet(parts, ""), "…")
		require.True(t, utf8.ValidString(excerpt))
		require.Contains(t, text, excerpt)
		require.Contains(t, parts, tokenizer.SnippetPart{Text: "monitor", IsMatch: true})
	})
}
