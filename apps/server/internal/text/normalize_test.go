package text_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"awning/internal/text"
)

var wordGenerator = rapid.StringOfN(rapid.RuneFrom([]rune("aZéÉßøŁİıйДΣςｘ㎏ﬁ围巾목도がｶ🧣%'’-4")), 1, 12, -1)

func TestNormalizingTwiceChangesNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		normalized := text.NormalizeForSearch(wordGenerator.Draw(t, "first"), wordGenerator.Draw(t, "second"))

		require.Equal(t, normalized, text.NormalizeForSearch(normalized))
	})
}

func TestAnyPartOfAWordMatchesItAndIsMarked(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		part := wordGenerator.Draw(t, "part")
		word := wordGenerator.Draw(t, "prefix") + part + wordGenerator.Draw(t, "suffix")

		require.Contains(t, text.NormalizeForSearch(word), text.NormalizeForSearch(part))
		require.Contains(t, text.MarkMatches(word, []string{part}), true)
	})
}

func TestMarkCoversADecomposedAccent(t *testing.T) {
	require.Equal(t, []bool{false, true, true, false}, text.MarkMatches("fe\u0301s", []string{"é"}))
}
