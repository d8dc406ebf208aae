package server

import (
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
)

// newBodyTimeoutMiddleware fails the read of a request body that delivers no byte for timeout. A slow body that
// keeps arriving has no limit. Zero disables the timeout.
func newBodyTimeoutMiddleware(timeout time.Duration) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if timeout == 0 || c.Request().ContentLength == 0 {
				return next(c)
			}
			body := timeoutBody{ReadCloser: c.Request().Body, controller: http.NewResponseController(c.Response()), timeout: timeout}
			// This first deadline also bounds the server's draining of a body that the handler leaves unread.
			if err := body.extendDeadline(); err != nil {
				return err
			}
			// The server inspects the body of its own request after the handler, so a copy takes the wrapper.
			request := c.Request().WithContext(c.Request().Context())
			request.Body = body
			c.SetRequest(request)
			return next(c)
		}
	}
}

type timeoutBody struct {
	io.ReadCloser
	controller *http.ResponseController
	timeout    time.Duration
}

func (b timeoutBody) Read(buffer []byte) (int, error) {
	if err := b.extendDeadline(); err != nil {
		return 0, err
	}
	count, err := b.ReadCloser.Read(buffer)
	if errors.Is(err, io.EOF) {
		// The server now reads the connection to detect a disconnect, and a deadline would cancel the handler.
		_ = b.controller.SetReadDeadline(time.Time{}) // It fails only on a closed connection.
	}
	return count, err
}

func (b timeoutBody) extendDeadline() error {
	return b.controller.SetReadDeadline(time.Now().Add(b.timeout))
}
