package markup_test

import (
	"fmt"
	"regexp"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"homespawn/internal/markup"
	"homespawn/internal/testproperty"
)

// maxTreeDepth allows for 20 lists with their items, then a paragraph, a link and its label.
const maxTreeDepth = 43

var (
	allowedURLPattern = regexp.MustCompile(`^(https?://|mailto:|$)`)
	formattingTags    = []string{"[b]", "[/B]", "<i>", "</i>", "[u]", "[color=red]", "[/color]", "[spoiler]", "[/spoiler]", "[list]", "[*]", "[/list]", "<p>", "<br />"}
	otherFragments    = []string{"[quote=a]", "[/quote]", "[url=", "[url]", "[/url]", "[img]", "[code]", "[/code]", "javascript:x", "http://a.b", "]", "[", "<", `"`, " ", "\n", ":)", "@", "é"}
)

func requireValidTree(t require.TestingT, nodes []markup.Node, depth int) {
	for _, node := range nodes {
		require.LessOrEqual(t, depth, maxTreeDepth)
		require.Regexp(t, allowedURLPattern, node.URL)
		require.True(t, utf8.ValidString(node.Text), "node text %q is not UTF-8", node.Text)
		requireValidTree(t, node.Children, depth+1)
	}
}

func TestParseBuildsValidTreeFromAnyFragments(t *testing.T) {
	testproperty.CheckProperty(t, func(t *rapid.T) {
		fragments := rapid.SliceOfN(rapid.OneOf(rapid.SampledFrom(formattingTags), rapid.SampledFrom(otherFragments)), 0, 300).Draw(t, "fragments")

		requireValidTree(t, markup.Parse(strings.Join(fragments, "")).Nodes, 1)
	})
}

func TestParseFindsNoContentInFormattingTags(t *testing.T) {
	testproperty.CheckProperty(t, func(t *rapid.T) {
		tags := rapid.SliceOf(rapid.SampledFrom(formattingTags)).Draw(t, "tags")

		require.Empty(t, markup.Parse(strings.Join(tags, " ")).Nodes)
	})
}

func TestParseKeepsEveryWordBetweenFormattingTags(t *testing.T) {
	testproperty.CheckProperty(t, func(t *rapid.T) {
		words := rapid.SliceOf(rapid.StringMatching(`[a-zž]{1,8}`)).Draw(t, "words")
		var source strings.Builder
		for _, word := range words {
			source.WriteString(rapid.SampledFrom(formattingTags).Draw(t, "tag") + word + " ")
		}

		require.Equal(t, strings.Join(words, " "), markup.Parse(source.String()).PlainText())
	})
}

func FuzzParse(f *testing.F) {
	f.Add(strings.Join(formattingTags, "x") + strings.Join(otherFragments, ""))
	f.Add(`[quote="a\"]" post_id=1][url=”http://a.b”]x[/url] @"a b" :D[/quote]`)
	f.Fuzz(func(t *testing.T, source string) {
		requireValidTree(t, markup.Parse(strings.ToValidUTF8(source, "")).Nodes, 1)
	})
}

// BenchmarkParse shows linear cost as equal MB/s at both sizes of each repeated fragment.
func BenchmarkParse(b *testing.B) {
	for _, fragment := range []string{"plain words ", "[b]x[/b]", "[", "<b a=", "[url=", `[url="`, "[url=[]", "[quote]", "[img]", "www.", ".@", "[list][*]"} {
		for _, byteCount := range []int{20_000, 200_000} {
			source := strings.Repeat(fragment, byteCount/len(fragment))
			b.Run(fmt.Sprintf("%s/%d", fragment, byteCount), func(b *testing.B) {
				b.SetBytes(int64(len(source)))
				for b.Loop() {
					markup.Parse(source)
				}
			})
		}
	}
}
