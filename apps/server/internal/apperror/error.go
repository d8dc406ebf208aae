// Package apperror defines the error that the API reports to its clients.
package apperror

import (
	"database/sql"
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// Error is a refusal with an HTTP status and a stable machine code.
type Error struct {
	Status  int
	Code    string
	Message string
	Fields  map[string]string
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// New returns an error with the given status and code.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, args...)}
}

// InvalidField returns 400 invalid_input for one field.
func InvalidField(field, reason string) *Error {
	err := New(http.StatusBadRequest, "invalid_input", "%s: %s", field, reason)
	err.Fields = map[string]string{field: reason}
	return err
}

// Forbidden returns 403 forbidden.
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, "forbidden", format, args...)
}

// NotFound returns 404 not_found, for a missing record and for one outside the caller's access alike.
func NotFound(recordType string) *Error {
	return New(http.StatusNotFound, "not_found", "%s not found", recordType)
}

// Conflict returns 409 with the given code.
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// RateLimited returns 429 rate_limited.
func RateLimited(format string, args ...any) *Error {
	return New(http.StatusTooManyRequests, "rate_limited", format, args...)
}

const (
	sqlStateUniqueViolation         = "23505"
	sqlStateInvalidCharacter        = "22021"
	sqlStateUntranslatableCharacter = "22P05"
)

// IsUniqueViolation reports whether err is a violation of a unique index.
func IsUniqueViolation(err error) bool {
	return getSQLState(err) == sqlStateUniqueViolation
}

// From returns the client-facing form of err. An unrecognized error becomes a 500 without its details.
func From(err error) *Error {
	if appErr, ok := errors.AsType[*Error](err); ok {
		return appErr
	}
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows) {
		return NotFound("record")
	}
	switch getSQLState(err) {
	case sqlStateUniqueViolation:
		return Conflict("already_exists", "a record with this key already exists")
	case sqlStateInvalidCharacter, sqlStateUntranslatableCharacter:
		return New(http.StatusBadRequest, "invalid_character", "text contains a NUL character or invalid UTF-8")
	default:
		return New(http.StatusInternalServerError, "internal_error", "internal server error")
	}
}

func getSQLState(err error) string {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgErr.Code
	}
	return ""
}
