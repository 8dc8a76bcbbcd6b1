// Package httpapi holds what all HTTP operations share: errors, authorization, limits, validation and logging.
package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strconv"

	"github.com/dustin/go-humanize"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgerrcode"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
)

// statusClientClosedRequest is nginx's status for a client that disconnected before the response.
const statusClientClosedRequest = 499

var (
	// ErrRouteNotFound answers a path that no operation has.
	ErrRouteNotFound = apierror.NewNotFound("route_not_found", "There is nothing at this address")
	// ErrMethodNotAllowed answers a method that the path's operations do not have.
	ErrMethodNotAllowed = apierror.New(http.StatusMethodNotAllowed, "method_not_allowed", "This address does not accept that method")

	errInternal           = apierror.New(http.StatusInternalServerError, "internal_error", "Something went wrong on our side. Try again")
	errTimeout            = apierror.New(http.StatusServiceUnavailable, "timeout", "The server took too long. Try again")
	errClientDisconnected = apierror.New(statusClientClosedRequest, "client_disconnected", "The request was cancelled")
	errInvalidCharacter   = apierror.NewRuleViolation("invalid_character", "The text contains a character that cannot be saved")
	errValueOutOfRange    = apierror.NewRuleViolation("value_out_of_range", "A number or date is out of range")
)

// WriteError sends err in the API's error shape. An unexpected error is logged and sent as a generic 500.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	apiError := convertError(r.Context(), err)
	if apiError == errInternal || apiError == errTimeout {
		slog.ErrorContext(r.Context(), "request failed",
			"requestId", middleware.GetReqID(r.Context()), "route", GetRouteName(r), "error", err)
	}
	if apiError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(apiError.RetryAfter))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(apiError.Status)
	_ = json.NewEncoder(w).Encode(apiError) // Fails only when the client has disconnected.
}

// WriteDecodingError sends a failure to decode a request's parameters or body.
func WriteDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	WriteError(w, r, ConvertDecodingError(err))
}

// ConvertDecodingError returns the 413 or 422 for a failure to read a request's parameters or body.
func ConvertDecodingError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apierror.NewInvalidField(typeError.Field, "invalid_request", formatFieldLabel(typeError.Field)+" is not valid")
	}
	return apierror.NewRuleViolation("invalid_request", "The request could not be read: "+err.Error())
}

// NewErrorHandler returns a handler that answers every request with err.
func NewErrorHandler(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { WriteError(w, r, err) }
}

func convertError(ctx context.Context, err error) *apierror.Error {
	if apiError, ok := errors.AsType[*apierror.Error](err); ok {
		return apiError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("This is too large to send. The limit is %s", humanize.IBytes(uint64(sizeError.Limit)))
		return apierror.New(http.StatusRequestEntityTooLarge, "request_too_large", message)
	}
	switch {
	case database.HasErrorCode(err, pgerrcode.CharacterNotInRepertoire),
		database.HasErrorCode(err, pgerrcode.UntranslatableCharacter):
		return errInvalidCharacter
	case database.HasErrorCode(err, pgerrcode.NumericValueOutOfRange),
		database.HasErrorCode(err, pgerrcode.DatetimeFieldOverflow):
		return errValueOutOfRange
	case errors.Is(ctx.Err(), context.Canceled):
		return errClientDisconnected
	case errors.Is(ctx.Err(), context.DeadlineExceeded):
		return errTimeout
	default:
		return errInternal
	}
}
