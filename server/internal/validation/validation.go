// Package validation enforces the validate tags of the generated request types.
package validation

import (
	"errors"
	"reflect"
	"regexp"
	"strconv"
	"strings"
	"time"
	_ "time/tzdata" // The timezone rule must not depend on the host's zone files.
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

const maxReportedFieldCount = 20

var (
	moneyPattern    = regexp.MustCompile(`^\d{1,12}(\.\d{1,4})?$`)
	structValidator = newValidator()
)

// ValidateStruct returns a validation_failed error that names each invalid field of value.
func ValidateStruct(value any) error {
	err := structValidator.Struct(value)
	fieldErrors, isFieldErrors := errors.AsType[validator.ValidationErrors](err)
	if !isFieldErrors {
		return err
	}

	var descriptions []string
	failure := apierror.New(openapi.ErrorCodeValidationFailed, "invalid fields: ")
	for _, fieldError := range fieldErrors[:min(len(fieldErrors), maxReportedFieldCount)] {
		rule := strings.TrimSuffix(fieldError.Tag()+"="+fieldError.Param(), "=")
		failure = failure.WithField(fieldError.Field(), rule)
		descriptions = append(descriptions, fieldError.Field()+" must satisfy "+rule)
	}
	failure.Message += strings.Join(descriptions, "; ")
	return failure
}

// IsEmailAddress reports whether text, without its surrounding spaces, is an email address.
func IsEmailAddress(text string) bool {
	return structValidator.Var(text, "padded_email") == nil
}

// IsMoney reports whether text is an amount in the API's Money format.
func IsMoney(text string) bool {
	return moneyPattern.MatchString(text)
}

// IsCurrencyCode reports whether text is an ISO 4217 code.
func IsCurrencyCode(text string) bool {
	return structValidator.Var(text, "iso4217") == nil
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})

	rules := map[string]validator.Func{
		"notblank": validators.NotBlank,
		// PostgreSQL cannot store U+0000 in text.
		"nonul": func(field validator.FieldLevel) bool { return !strings.ContainsRune(field.Field().String(), 0) },
		"utf8":  func(field validator.FieldLevel) bool { return utf8.ValidString(field.Field().String()) },
		"money": func(field validator.FieldLevel) bool { return IsMoney(field.Field().String()) },
		"padded_email": func(field validator.FieldLevel) bool {
			return instance.Var(strings.TrimSpace(field.Field().String()), "email") == nil
		},
		"max_bytes": func(field validator.FieldLevel) bool {
			limit, err := strconv.Atoi(field.Param())
			return err == nil && len(field.Field().String()) <= limit
		},
		"timestamp": func(field validator.FieldLevel) bool {
			timestamp, isTime := reflect.TypeAssert[time.Time](field.Field())
			return isTime && timestamp.Year() >= 2000 && timestamp.Year() < 2200
		},
	}
	for tag, rule := range rules {
		if err := instance.RegisterValidation(tag, rule); err != nil {
			panic(err)
		}
	}
	return instance
}
