package account

import (
	"context"
	"net/netip"
	"time"

	"ropeline/server/internal/ratelimit"
)

const attemptPeriod = 15 * time.Minute

// These limits count by email and client together, so one client cannot lock a user out of another.
var (
	signInLimit       = ratelimit.Limit{Name: "sign_in", Count: 10, Period: attemptPeriod}
	resetRequestLimit = ratelimit.Limit{Name: "reset_request", Count: 4, Period: time.Hour}
	resetAttemptLimit = ratelimit.Limit{Name: "reset_attempt", Count: 10, Period: attemptPeriod}
)

// passwordCheckLimit counts by user. Only a holder of the user's session reaches it.
var passwordCheckLimit = ratelimit.Limit{Name: "password_check", Count: 10, Period: attemptPeriod}

// resetMailLimit counts by recipient, and exceeds what resetRequestLimit lets one client request.
var resetMailLimit = ratelimit.Limit{Name: "reset_mail", Count: 10, Period: time.Hour}

// consumeClientAttempt applies the limit on one action from one client, whatever the email.
func (s Service) consumeClientAttempt(ctx context.Context, actionName string, client netip.Prefix) error {
	limit := ratelimit.Limit{Name: actionName + "_per_address", Count: s.Config.AuthAttemptsPerAddress, Period: attemptPeriod}
	return s.Limiter.ConsumeAttempt(ctx, limit, client.String())
}

// consumeEmailAttempt applies limit first, so that repeats for one email do not use up the client's limit.
func (s Service) consumeEmailAttempt(ctx context.Context, limit ratelimit.Limit, client netip.Prefix, email string) error {
	if err := s.Limiter.ConsumeAttempt(ctx, limit, buildSubject(client, email)); err != nil {
		return err
	}
	return s.consumeClientAttempt(ctx, limit.Name, client)
}

func buildSubject(client netip.Prefix, email string) string {
	return client.String() + " " + email
}
