package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

// apiErrorState is the SQLSTATE of raise_api_error, whose hint is an API error code.
const apiErrorState = "RL001"

// lostConnectionErrors includes ErrTxDone, which follows the rollback at a context's deadline.
var lostConnectionErrors = []error{driver.ErrBadConn, sql.ErrTxDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF}

// ConvertError returns the API error that err stands for, or nil when the request is not its cause.
func ConvertError(err error) *apierror.Error {
	if failure, isAPIError := errors.AsType[*apierror.Error](err); isAPIError {
		return failure
	}
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows) {
		return apierror.New(openapi.ErrorCodeNotFound, "no row has the requested id")
	}

	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	// A refused connection can have SQLSTATE 42501 too, and a 403 makes devices erase their replicas.
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	if !isPostgresError || isConnectError {
		return nil
	}
	var code openapi.ErrorCode
	switch state := postgresError.Code; {
	case state == apiErrorState:
		code = openapi.ErrorCode(postgresError.Hint)
	case state == pgerrcode.InsufficientPrivilege:
		code = openapi.ErrorCodeForbidden
	case state == pgerrcode.UniqueViolation:
		code = openapi.ErrorCodeConflict
	case pgerrcode.IsIntegrityConstraintViolation(state), pgerrcode.IsDataException(state):
		code = openapi.ErrorCodeValidationFailed
	default:
		return nil
	}
	return apierror.New(code, "%s", postgresError.Message)
}

// IsUnavailable reports whether err is a lost connection, a timeout or an overload, which a retry can outlast.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	// context.DeadlineExceeded is a net.Error too.
	_, isNetworkError := errors.AsType[net.Error](err)
	if isConnectError || isNetworkError {
		return true
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		state := postgresError.Code
		return pgerrcode.IsConnectionException(state) || pgerrcode.IsOperatorIntervention(state) || pgerrcode.IsInsufficientResources(state)
	}
	return slices.ContainsFunc(lostConnectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// IsUniqueViolation reports whether err is a violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.Code == pgerrcode.UniqueViolation
}
