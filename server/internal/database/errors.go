package database

import (
	"database/sql"
	"errors"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

// apiErrorState is the SQLSTATE of raise_api_error, whose hint is an API error code.
const apiErrorState = "RL001"

// ConvertError returns the API error that err stands for, or nil when the request is not its cause.
func ConvertError(err error) *apierror.Error {
	if failure, isAPIError := errors.AsType[*apierror.Error](err); isAPIError {
		return failure
	}
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows) {
		return apierror.New(openapi.ErrorCodeNotFound, "no row has the requested id")
	}

	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	if !isPostgresError {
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

// IsUniqueViolation reports whether err is a violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.Code == pgerrcode.UniqueViolation
}
