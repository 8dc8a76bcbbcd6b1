// Package apierror defines the errors that handlers return to clients.
package apierror

import (
	"math"
	"net/http"
	"time"
)

// Error is an expected failure. Code is a stable identifier; Message and Fields are text for the user.
type Error struct {
	Status     int               `json:"-"`
	Code       string            `json:"code"`
	Message    string            `json:"message"`
	Fields     map[string]string `json:"fields,omitempty"`
	RetryAfter int               `json:"retryAfter,omitempty"`
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an error with any HTTP status.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewForbidden returns a 403: the viewer may read the resource but not do this to it.
func NewForbidden(code, message string) *Error {
	return New(http.StatusForbidden, code, message)
}

// NewNotFound returns a 404: the resource is absent or invisible to the viewer.
func NewNotFound(code, message string) *Error {
	return New(http.StatusNotFound, code, message)
}

// NewRuleViolation returns a 422 that concerns no single request field.
func NewRuleViolation(code, message string) *Error {
	return New(http.StatusUnprocessableEntity, code, message)
}

// NewInvalidField returns a 422 that a form shows under the request field fieldName.
func NewInvalidField(fieldName, code, message string) *Error {
	err := NewRuleViolation(code, message)
	err.Fields = map[string]string{fieldName: message}
	return err
}

// NewRateLimited returns a 429 with retryAfter rounded up to whole seconds.
func NewRateLimited(code, message string, retryAfter time.Duration) *Error {
	err := New(http.StatusTooManyRequests, code, message)
	err.RetryAfter = int(math.Ceil(retryAfter.Seconds()))
	return err
}
