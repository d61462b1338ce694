// Package apierror defines the errors that reach API clients.
package apierror

import (
	"fmt"
	"net/http"

	"ropeline/server/internal/openapi"
)

// Error is a failure with a stable code. Its message must hold no personal data.
type Error struct {
	openapi.ErrorDetail
}

// New returns an Error with a formatted message.
func New(code openapi.ErrorCode, format string, arguments ...any) *Error {
	return &Error{openapi.ErrorDetail{Code: code, Message: fmt.Sprintf(format, arguments...)}}
}

// WithField records that field broke rule, and returns the receiver.
func (e *Error) WithField(field, rule string) *Error {
	if e.Fields == nil {
		e.Fields = map[string]string{}
	}
	e.Fields[field] = rule
	return e
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// Status returns the HTTP status of the error's code.
func (e *Error) Status() int {
	switch e.Code {
	case openapi.ErrorCodeMalformedRequest:
		return http.StatusBadRequest
	case openapi.ErrorCodeUnauthorized, openapi.ErrorCodeInvalidCredentials:
		return http.StatusUnauthorized
	case openapi.ErrorCodeForbidden, openapi.ErrorCodeGuestCheckedIn:
		return http.StatusForbidden
	case openapi.ErrorCodeNotFound:
		return http.StatusNotFound
	case openapi.ErrorCodeConflict, openapi.ErrorCodeEmailTaken, openapi.ErrorCodeAlreadyCheckedIn,
		openapi.ErrorCodeNameTaken, openapi.ErrorCodeAlreadyMember, openapi.ErrorCodeReceiptUsed:
		return http.StatusConflict
	case openapi.ErrorCodeRequestTooLarge, openapi.ErrorCodeFileTooLarge:
		return http.StatusRequestEntityTooLarge
	case openapi.ErrorCodeUnsupportedMediaType:
		return http.StatusUnsupportedMediaType
	case openapi.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case openapi.ErrorCodeInternalError:
		return http.StatusInternalServerError
	case openapi.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusUnprocessableEntity
	}
}
