package pagination_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/apperror"
	"awning/internal/pagination"
)

func FuzzDecodeCursor(f *testing.F) {
	f.Add([]byte(`{"time":"2027-03-01T08:00:00+01:00","id":"6f0e5c1a-0000-4000-8000-000000000003"}`))
	f.Add([]byte(`{"time":null,"id":7}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		for _, cursor := range []string{string(content), base64.RawURLEncoding.EncodeToString(content)} {
			if _, err := pagination.DecodeCursor[pagination.Key](cursor); err != nil {
				require.Equal(t, "invalid_input", apperror.From(err).Code)
			}
		}
	})
}
