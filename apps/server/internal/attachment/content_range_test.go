package attachment

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseContentRange(f *testing.F) {
	for _, contentRange := range []string{"bytes 0-5/6", "bytes -1-3/6", "bytes 2-0/6", "bytes 0-9223372036854775807/6", "bytes */6"} {
		f.Add(contentRange, int64(6))
	}
	f.Fuzz(func(t *testing.T, contentRange string, fileBytes int64) {
		first, last, err := parseContentRange(contentRange, fileBytes)

		require.True(t, err != nil || 0 <= first && first <= last && last < fileBytes, "accepted bytes %d to %d", first, last)
	})
}
