package server

import (
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/labstack/echo/v5"

	"awning/internal/contract"
)

// newCompressionMiddleware compresses responses of 1 KiB or more. Echo's own middleware holds a compressor of about
// 1 MiB from the start of each request, which exhausts memory when thousands of requests wait for the database.
func newCompressionMiddleware() (echo.MiddlewareFunc, error) {
	wrapHandler, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	compress := echo.WrapMiddleware(func(next http.Handler) http.Handler { return wrapHandler(next) })
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		compressedNext := compress(next)
		return func(c *echo.Context) error {
			// An error is written after the compressing writer has closed.
			defer c.SetResponse(c.Response())
			return compressedNext(c)
		}
	}, nil
}

// isJSONRead selects the responses worth compressing. Writes answer with one small record, and files need their Range offsets.
func isJSONRead(operation contract.Operation) bool {
	response := operation.Route.Operation.Responses.Status(http.StatusOK)
	return operation.Route.Method == http.MethodGet && response != nil && response.Value.Content["application/json"] != nil
}
