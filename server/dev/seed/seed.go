// Package seed creates the sample accounts and events of a development database.
package seed

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"net/netip"
	"strings"

	"ropeline/server/internal/access"
	"ropeline/server/internal/account"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

// loginsJSON is also read by the browser preview. The first account owns every sample event.
//
//go:embed logins.json
var loginsJSON []byte

var logins = parseLogins()

type loginFile struct {
	Password string
	Accounts []sampleUser
}

type sampleUser struct {
	Email       string       `json:"email"`
	DisplayName string       `json:"display_name"`
	Role        openapi.Role `json:"role"`
	actor       access.Actor
}

// CreateSampleData fills a database that has no accounts, and leaves any other unchanged.
func CreateSampleData(ctx context.Context, dependencies *platform.Dependencies) error {
	var accountCount int64
	if err := dependencies.DB.AsSystem(ctx).Model(&model.Account{}).Count(&accountCount).Error; err != nil || accountCount > 0 {
		return err
	}

	var team []sampleUser
	for _, user := range logins.Accounts {
		request := openapi.SignUpRequest{Email: user.Email, Password: logins.Password, DisplayName: user.DisplayName}
		session, err := account.Service{Dependencies: dependencies}.SignUp(ctx, netip.Prefix{}, request)
		if err != nil {
			return err
		}
		if user.actor, _, err = dependencies.Tokens.VerifyToken(session.Token); err != nil {
			return err
		}
		team = append(team, user)
	}
	for _, sample := range listSampleEvents() {
		if err := createEvent(ctx, dependencies, team, sample); err != nil {
			return fmt.Errorf("create event %q: %w", sample.input.Name, err)
		}
	}
	return nil
}

// DescribeLogins returns the sample logins as text for the terminal.
func DescribeLogins() string {
	lines := []string{"Logins, all with the password " + logins.Password + ":"}
	for _, user := range logins.Accounts {
		lines = append(lines, fmt.Sprintf("  %-9s %s", user.Role, user.Email))
	}
	return strings.Join(lines, "\n")
}

func parseLogins() (parsed loginFile) {
	panicOnError(json.Unmarshal(loginsJSON, &parsed))
	return parsed
}
