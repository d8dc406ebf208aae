package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

var combiningDiacritics = &unicode.RangeTable{R16: []unicode.Range16{{Lo: 0x0300, Hi: 0x036f, Stride: 1}}}

// variantReplacer covers the letters that Unicode does not decompose, and the quotes that phone keyboards substitute.
var variantReplacer = strings.NewReplacer(
	"ø", "o", "ł", "l", "đ", "d", "ı", "i", "æ", "ae", "œ", "oe",
	"‘", "'", "’", "'", "“", `"`, "”", `"`,
)

// NormalizeForSearch joins values and removes case, accents and width variants. Search columns and queries both use it.
// Applying it twice changes nothing.
func NormalizeForSearch(values ...string) string {
	return separateSyllables(strings.TrimSpace(foldText(strings.Join(values, " "))))
}

func foldText(value string) string {
	unaccented := strings.Map(func(codePoint rune) rune {
		if unicode.Is(combiningDiacritics, codePoint) {
			return -1
		}
		return codePoint
	}, norm.NFKD.String(value))
	return variantReplacer.Replace(norm.NFC.String(cases.Fold().String(unaccented)))
}

// separateSyllables inserts a space between adjacent Han or Hangul characters. Most words in these scripts have two
// characters, too few for a trigram. pg_trgm pads the start of each word, so the space gives such a word one.
func separateSyllables(value string) string {
	var separated strings.Builder
	wasSyllable := false
	for _, codePoint := range value {
		isSyllable := unicode.In(codePoint, unicode.Han, unicode.Hangul)
		if isSyllable && wasSyllable {
			separated.WriteByte(' ')
		}
		separated.WriteRune(codePoint)
		wasSyllable = isSyllable
	}
	return separated.String()
}
