package config

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"ropeline/server/internal/validation"
)

const minimumSecretLength = 32

func validateSettings(settings Config) error {
	problems := []error{
		checkMinimum("the length of JWT_SECRET", len(settings.JWTSecret), minimumSecretLength),
		checkMinimum("AUTH_ATTEMPTS_PER_ADDRESS", settings.AuthAttemptsPerAddress, 1),
		checkMinimum("RATE_LIMIT_TIMEOUT in milliseconds", int(settings.RateLimitTimeout.Milliseconds()), 1),
		checkMinimum("USER_REQUESTS_PER_MINUTE", settings.UserRequestsPerMinute, 1),
		checkMinimum("SOCKETS_PER_USER", settings.SocketsPerUser, 1),
		checkMinimum("NOTICES_PER_SECOND", settings.NoticesPerSecond, 1),
		checkMinimum("DATABASE_MAX_CONNECTIONS", settings.Database.MaxConnections, 1),
	}
	if settings.BcryptCost < bcrypt.MinCost || settings.BcryptCost > bcrypt.MaxCost {
		problems = append(problems, fmt.Errorf("BCRYPT_COST is %d, expected %d to %d", settings.BcryptCost, bcrypt.MinCost, bcrypt.MaxCost))
	}
	if publicURL, err := url.Parse(settings.PublicURL); err != nil || publicURL.Host == "" {
		problems = append(problems, fmt.Errorf("PUBLIC_URL %q is not an absolute URL", settings.PublicURL))
	}
	if fee := settings.Billing.Fee.String(); !validation.IsMoney(fee) {
		problems = append(problems, fmt.Errorf("FULL_PLAN_FEE is %s, expected at least 0 with at most 4 decimals", fee))
	}
	if !validation.IsCurrencyCode(settings.Billing.FeeCurrency) {
		problems = append(problems, fmt.Errorf("FULL_PLAN_CURRENCY %q is not an ISO 4217 code", settings.Billing.FeeCurrency))
	}
	return errors.Join(problems...)
}

func checkMinimum(name string, value, minimum int) error {
	if value < minimum {
		return fmt.Errorf("%s is %d, expected at least %d", name, value, minimum)
	}
	return nil
}

// describeParseErrors gives each error its own line, and replaces Go field names with variable names.
func describeParseErrors(aggregate env.AggregateError) error {
	var problems []error
	for _, err := range aggregate.Errors {
		if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
			err = fmt.Errorf("parse %s: %w", findVariableName(reflect.TypeFor[Config](), parseError.Name), parseError.Err)
		}
		problems = append(problems, err)
	}
	return errors.Join(problems...)
}

func findVariableName(group reflect.Type, fieldName string) string {
	for field := range group.Fields() {
		name, isVariable := field.Tag.Lookup("env")
		if !isVariable {
			name = findVariableName(field.Type, fieldName)
		} else if field.Name != fieldName {
			continue
		}
		if name != "" {
			return name
		}
	}
	return ""
}
