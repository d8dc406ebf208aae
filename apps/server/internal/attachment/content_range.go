package attachment

import (
	"fmt"

	"awning/internal/apperror"
)

// parseContentRange returns the inclusive byte range of a chunk in a file of fileBytes, or 400 invalid_input.
func parseContentRange(contentRange string, fileBytes int64) (first, last int64, err error) {
	var total int64
	if _, err := fmt.Sscanf(contentRange, "bytes %d-%d/%d", &first, &last, &total); err != nil || first < 0 || first > last || last >= total || total != fileBytes {
		return 0, 0, apperror.InvalidField("Content-Range", fmt.Sprintf("must have the form bytes first-last/%d", fileBytes))
	}
	return first, last, nil
}
