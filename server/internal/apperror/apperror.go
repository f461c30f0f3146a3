// Package apperror defines the errors that the API reports to clients.
package apperror

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
)

// statusByCode lists the codes whose HTTP status is not 422.
var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:   http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:  http.StatusUnauthorized,
	api.ErrorCodeForbidden:        http.StatusForbidden,
	api.ErrorCodeAccountInactive:  http.StatusForbidden,
	api.ErrorCodeDeviceRevoked:    http.StatusForbidden,
	api.ErrorCodeDeviceUnbound:    http.StatusForbidden,
	api.ErrorCodeOwnTime:          http.StatusForbidden,
	api.ErrorCodeNotFound:         http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed: http.StatusMethodNotAllowed,
	api.ErrorCodeEmailTaken:       http.StatusConflict,
	api.ErrorCodeRecordConflict:   http.StatusConflict,
	api.ErrorCodeAlreadyDecided:   http.StatusConflict,
	api.ErrorCodeLastAdmin:        http.StatusConflict,
	api.ErrorCodeTransferRequired: http.StatusConflict,
	api.ErrorCodeInvalidState:     http.StatusConflict,
	api.ErrorCodePeriodLocked:     http.StatusConflict,
	api.ErrorCodeLockBlocked:      http.StatusConflict,
	api.ErrorCodeTimeConflict:     http.StatusConflict,
	api.ErrorCodePayloadTooLarge:  http.StatusRequestEntityTooLarge,
	api.ErrorCodeTooManyAttempts:  http.StatusTooManyRequests,
	api.ErrorCodeInternal:         http.StatusInternalServerError,
	api.ErrorCodeUnavailable:      http.StatusServiceUnavailable,
}

// Error is an error whose Detail is safe to send to the client.
type Error struct {
	Detail api.ErrorDetail
}

// New returns an error with code and a formatted message for developers.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Detail: api.ErrorDetail{Code: code, Message: fmt.Sprintf(format, arguments...)}}
}

// NewInvalid returns an invalid_request error. The message is field followed by rule, such as "must not be empty".
func NewInvalid(field, rule string) *Error {
	return New(api.ErrorCodeInvalidRequest, "%s %s", field, rule).WithField(field)
}

// NewNotFound returns a not_found error for a kind of resource, such as "site".
func NewNotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resource)
}

// NewUnavailable returns an error that tells the client to retry shortly.
func NewUnavailable(message string) *Error {
	return New(api.ErrorCodeUnavailable, "%s", message).WithRetryAfter(5 * time.Second)
}

// ConvertNotFound replaces gorm.ErrRecordNotFound with NewNotFound(resource) and returns any other err unchanged.
func ConvertNotFound(err error, resource string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return NewNotFound(resource)
	}
	return err
}

// HasCode reports whether err is or wraps an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Detail.Code == code
}

// GetStatus returns the HTTP status of code.
func GetStatus(code api.ErrorCode) int {
	if status, ok := statusByCode[code]; ok {
		return status
	}
	return http.StatusUnprocessableEntity
}

// WithField sets the parameter or property at fault and returns e.
func (e *Error) WithField(field string) *Error {
	e.Detail.Field = &field
	return e
}

// WithRetryAfter sets the delay before a retry, rounded up to whole seconds, and returns e.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.Detail.RetryAfterSec = new(max(1, int(math.Ceil(delay.Seconds()))))
	return e
}

func (e *Error) Error() string {
	return string(e.Detail.Code) + ": " + e.Detail.Message
}
