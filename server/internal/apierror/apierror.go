// Package apierror defines the errors that may be shown to an API client and writes them as
// `{code, message}` responses.
package apierror

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"snaglens/server/api"
)

// Error is an error with a public representation. Cause is logged and never sent.
type Error struct {
	Status     int
	Code       api.ErrorCode
	Message    string
	RetryAfter time.Duration
	Cause      error
}

// ErrUnauthorised answers a request with no valid session. The app signs out when it receives it.
var ErrUnauthorised = New(http.StatusUnauthorized, api.ErrorCodeUnauthorised, "Sign in to continue.")

// ErrNotMember answers a request for an organisation that the user is not an active member of.
// An unknown organisation gets the same answer.
var ErrNotMember = Forbidden("You are not a member of this organisation.")

// ErrBodyInterrupted answers a request whose connection failed before the end of its body. It is a
// 5xx because the app rejects its changes on a 4xx.
var ErrBodyInterrupted = New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "The connection was interrupted. Try again.")

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %v", e.Code, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error { return e.Cause }

// WithCause returns a copy of e that carries cause.
func (e *Error) WithCause(cause error) *Error {
	withCause := *e
	withCause.Cause = cause
	return &withCause
}

// New returns an error with any status and code.
func New(status int, code api.ErrorCode, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// InvalidRequest returns a 400. Its message should name the field.
func InvalidRequest(message string) *Error {
	return New(http.StatusBadRequest, api.ErrorCodeInvalidRequest, message)
}

// Forbidden returns a 403.
func Forbidden(message string) *Error {
	return New(http.StatusForbidden, api.ErrorCodeForbidden, message)
}

// NotFound returns a 404.
func NotFound(message string) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, message)
}

// TooLarge returns a 413.
func TooLarge(message string) *Error {
	return New(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge, message)
}

// RateLimited returns a 429 with a Retry-After header.
func RateLimited(message string, retryAfter time.Duration) *Error {
	return &Error{Status: http.StatusTooManyRequests, Code: api.ErrorCodeRateLimited, Message: message, RetryAfter: retryAfter}
}

// From returns the public form of err. An error that has none is a 500 with a fixed message. A
// failure to read the body takes precedence over the error that its parser wrapped it in.
func From(err error) *Error {
	if errors.Is(err, ErrBodyInterrupted) {
		return ErrBodyInterrupted
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return TooLarge(fmt.Sprintf("The request body is larger than %d bytes.", sizeError.Limit))
	}
	if apiError, ok := errors.AsType[*Error](err); ok {
		return apiError
	}
	return New(http.StatusInternalServerError, api.ErrorCodeInternal, "Something went wrong on the server. Try again.").WithCause(err)
}

// Abort stops the handler chain, records err for the request log and, unless the response has
// already started, writes its public form.
func Abort(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	apiError := From(err)
	if apiError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	c.Header("Cache-Control", "no-store")
	c.JSON(apiError.Status, api.Error{Code: apiError.Code, Message: apiError.Message})
}
