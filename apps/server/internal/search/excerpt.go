package search

import (
	"slices"
	"strings"

	"awning/internal/api"
	"awning/internal/text"
)

// Lengths in code points. The lead is short enough for the first match to show within two lines on a phone.
const (
	maxExcerptLength = 160
	maxLeadLength    = 32
)

var ellipsis = api.TextSegment{Text: "…"}

// highlightText splits the whole of value into the parts that match words and the parts between them.
func highlightText(value string, words []string) []api.TextSegment {
	return splitSegments([]rune(value), text.MarkMatches(value, words))
}

// buildExcerpt is highlightText for the part of body around the first match, on one line.
func buildExcerpt(body string, words []string) []api.TextSegment {
	line := strings.Join(strings.Fields(body), " ")
	codePoints, isMatch := []rune(line), text.MarkMatches(line, words)
	start := findExcerptStart(codePoints, slices.Index(isMatch, true))
	end := min(start+maxExcerptLength, len(codePoints))

	segments := splitSegments(codePoints[start:end], isMatch[start:end])
	if start > 0 {
		segments = slices.Insert(segments, 0, ellipsis)
	}
	if end < len(codePoints) {
		segments = append(segments, ellipsis)
	}
	return segments
}

// findExcerptStart returns the start of a word shortly before matchIndex. In a script without spaces it cuts anywhere.
func findExcerptStart(codePoints []rune, matchIndex int) int {
	if matchIndex <= maxLeadLength {
		return 0
	}
	start := matchIndex - maxLeadLength
	return start + slices.Index(codePoints[start:matchIndex], ' ') + 1
}

func splitSegments(codePoints []rune, isMatch []bool) []api.TextSegment {
	segments := []api.TextSegment{}
	start := 0
	for end := 1; end <= len(codePoints); end++ {
		if end == len(codePoints) || isMatch[end] != isMatch[start] {
			segments = append(segments, api.TextSegment{Text: string(codePoints[start:end]), IsMatch: isMatch[start]})
			start = end
		}
	}
	return segments
}
