package text

import (
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// MarkMatches reports, for each code point of value, whether it is part of an occurrence of one of words.
// It ignores what NormalizeForSearch removes.
func MarkMatches(value string, words []string) []bool {
	folded, origins := foldWithOrigins(value)
	isMatch := make([]bool, utf8.RuneCountInString(value))
	for _, word := range words {
		foldedWord := foldText(word)
		for offset := 0; foldedWord != ""; {
			index := strings.Index(folded[offset:], foldedWord)
			if index < 0 {
				break
			}
			first := origins[offset+index]
			offset += index + len(foldedWord)
			for position := first.start; position < origins[offset-1].end; position++ {
				isMatch[position] = true
			}
		}
	}
	return isMatch
}

type codePointRange struct{ start, end int }

// foldWithOrigins returns value after foldText and, for each byte of that, the code points of value that produced it.
func foldWithOrigins(value string) (string, []codePointRange) {
	var folded strings.Builder
	origins := make([]codePointRange, 0, len(value))
	for start := 0; value != ""; {
		character := value[:norm.NFKC.NextBoundaryInString(value, true)]
		origin := codePointRange{start, start + utf8.RuneCountInString(character)}
		folded.WriteString(foldCharacter(character))
		for len(origins) < folded.Len() {
			origins = append(origins, origin)
		}
		start, value = origin.end, value[len(character):]
	}
	return folded.String(), origins
}

// foldCharacter is foldText with a shortcut for ASCII.
func foldCharacter(character string) string {
	if len(character) == 1 {
		return strings.ToLower(character)
	}
	return foldText(character)
}
