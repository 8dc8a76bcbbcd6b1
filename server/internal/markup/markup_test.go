package markup_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/markup"
)

func parseInlineNodes(source string) []markup.Node {
	return markup.Parse(source).Nodes[0].Children
}

func TestParseMatchesSampleBodies(t *testing.T) {
	content, err := os.ReadFile("testdata/post-bodies.json")
	require.NoError(t, err)
	var samples struct {
		Cases []struct {
			Body      string  `json:"body"`
			IsEmpty   bool    `json:"is_empty"`
			PlainText *string `json:"plain_text"`
		}
	}
	require.NoError(t, json.Unmarshal(content, &samples))

	for _, sample := range samples.Cases {
		t.Run(sample.Body, func(t *testing.T) {
			document := markup.Parse(sample.Body)

			require.Equal(t, sample.IsEmpty, len(document.Nodes) == 0)
			if sample.PlainText != nil {
				require.Equal(t, *sample.PlainText, document.PlainText())
			}
		})
	}
}

func TestParseAppliesMisnestedStyles(t *testing.T) {
	expected := []markup.Node{
		{Type: markup.NodeText, Text: "one ", Bold: true},
		{Type: markup.NodeText, Text: "two", Bold: true, Italic: true},
		{Type: markup.NodeText, Text: " three", Italic: true},
	}

	require.Equal(t, expected, parseInlineNodes("[b]one [i]two[/b] three[/i]"))
}

func TestParseReadsLinkAddress(t *testing.T) {
	for source, expectedURL := range map[string]string{
		"[url=”https://example.org”]x[/url]":        "https://example.org",
		"[url=https://example.org/?a[]=1]x[/url]":   "https://example.org/?a[]=1",
		"[url]example.org/demo[/url]":               "https://example.org/demo",
		"[email]admin@example.org[/email]":          "mailto:admin@example.org",
		"see www.example.org, then vote":            "https://www.example.org",
		"(at http://example.org/a).":                "http://example.org/a",
		"http://example.org/wiki/Dust_(map)":        "http://example.org/wiki/Dust_(map)",
		"[url=HTTPS://example.org]never closed [b]": "https://example.org",
	} {
		t.Run(source, func(t *testing.T) {
			links := markup.Parse(source).FindNodes(markup.NodeLink)

			require.Len(t, links, 1)
			require.Equal(t, expectedURL, links[0].URL)
		})
	}
}

func TestParseKeepsLabelOfDisallowedLinkAsText(t *testing.T) {
	require.Equal(t, []markup.Node{{Type: markup.NodeText, Text: "click"}}, parseInlineNodes("[url=javascript:alert(1)]click[/url]"))
}

func TestParseKeepsDisallowedImageAddressAsText(t *testing.T) {
	require.Equal(t, []markup.Node{{Type: markup.NodeText, Text: "file:///photo.png"}}, parseInlineNodes("[img]file:///photo.png[/img]"))
}

func TestParseReadsQuoteAuthor(t *testing.T) {
	for openingTag, expectedUsername := range map[string]string{
		`[quote]`:         "",
		`[quote=neo]`:     "neo",
		`[quote=Old Fox]`: "Old Fox",
		`[quote=neo;123]`: "neo",
		`[quote="a b" post_id=1 time=2 user_id=3]`: "a b",
		`[quote="[TAG]Mr.X"]`:                      "[TAG]Mr.X",
		`[quote=[TAG]Mr.X]`:                        "[TAG]Mr.X",
		`[quote="]-[unter"]`:                       "]-[unter",
		`[quote="the \"ace\" \\o/"]`:               `the "ace" \o/`,
	} {
		t.Run(openingTag, func(t *testing.T) {
			quote := markup.Parse(openingTag + "rush B[/quote]").Nodes[0]

			require.Equal(t, markup.NodeQuote, quote.Type)
			require.Equal(t, expectedUsername, quote.Username)
		})
	}
}

func TestParseLinksQuoteToItsSourcePost(t *testing.T) {
	const postID = "0190b6f0-7c1a-7000-8000-000000000001"

	quote := markup.Parse(`[quote="[TAG]Mr.X" post_id=` + postID + `]rush B[/quote]`).Nodes[0]

	require.Equal(t, postID, quote.PostID)
}

func TestParseReadsMention(t *testing.T) {
	for source, expectedUsername := range map[string]string{
		"thanks @m0th!":        "m0th",
		"@[TAG]Mr.X, your go":  "[TAG]Mr.X",
		`ask @"Old Fox" first`: "Old Fox",
	} {
		t.Run(source, func(t *testing.T) {
			mentions := markup.Parse(source).FindNodes(markup.NodeMention)

			require.Len(t, mentions, 1)
			require.Equal(t, expectedUsername, mentions[0].Username)
		})
	}
}

func TestFindNodesSkipsMentionsInsideQuotesAndEmailAddresses(t *testing.T) {
	require.Empty(t, markup.Parse("[quote]@m0th[/quote] tom@example.org").FindNodes(markup.NodeMention))
}

func TestParseConvertsOnlySeparateSmileys(t *testing.T) {
	smileys := markup.Parse("gg :D Map:Dust2 :Party").FindNodes(markup.NodeSmiley)

	require.Equal(t, []markup.Node{{Type: markup.NodeSmiley, Text: ":D", Emoji: "😃"}}, smileys)
}

func TestParseSplitsOrderedListIntoItems(t *testing.T) {
	list := markup.Parse("[list=1]\n[*]dust2\n[*]nuke\n[/list]").Nodes[0]

	require.True(t, list.Ordered)
	require.Len(t, list.Children, 2)
}

func TestParseBodyCountsCodePoints(t *testing.T) {
	_, errAtLimit := markup.ParseBody(strings.Repeat("🔥", 20000))
	_, errPastLimit := markup.ParseBody(strings.Repeat("a", 20001))

	require.NoError(t, errAtLimit)
	require.ErrorContains(t, errPastLimit, "20,000")
}

func TestParseBodyRefusesMoreThanTwentyLevels(t *testing.T) {
	for _, openingTag := range []string{"[quote]", "[b]", "[list][*]"} {
		t.Run(openingTag, func(t *testing.T) {
			_, errAtLimit := markup.ParseBody(strings.Repeat(openingTag, 20) + "x")
			_, errPastLimit := markup.ParseBody(strings.Repeat(openingTag, 21) + "x")

			require.NoError(t, errAtLimit)
			require.ErrorContains(t, errPastLimit, "20 levels")
		})
	}
}
