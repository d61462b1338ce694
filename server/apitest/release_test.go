package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/dev/devserver"
	"ropeline/server/internal/openapi"
)

// releaseBinary runs cmd/ropeline on the database and the stand-ins of a development server.
type releaseBinary struct {
	path   string
	server *devserver.Server
}

func buildReleaseBinary(t *testing.T) releaseBinary {
	t.Helper()
	path := filepath.Join(t.TempDir(), "ropeline")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", path, "../cmd/ropeline").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return releaseBinary{path: path, server: startPrivateServer(t, nil)}
}

func (b releaseBinary) buildCommand(t *testing.T, arguments ...string) *exec.Cmd {
	settings := b.server.Dependencies.Config
	command := exec.CommandContext(t.Context(), b.path, arguments...)
	command.Env = []string{
		"LISTEN_ADDRESS=127.0.0.1:0", "METRICS_ADDRESS=127.0.0.1:0", fmt.Sprint("DATABASE_MAX_CONNECTIONS=", privatePoolSize),
		"PUBLIC_URL=" + settings.PublicURL, "JWT_SECRET=" + settings.JWTSecret,
		"DATABASE_URL=" + settings.Database.URL, "BILLING_CONTACT=" + settings.Billing.Contact, "TRUSTED_PROXIES=",
		"REDIS_URL=" + settings.Redis.URL, "REDIS_NAMESPACE=" + settings.Redis.Namespace,
		"SMTP_URL=" + settings.Mail.URL, "MAIL_FROM=" + settings.Mail.FromAddress,
		"S3_ENDPOINT=" + b.server.ObjectStore.URL, "S3_BUCKET=test", "S3_ACCESS_KEY_ID=test", "S3_SECRET_ACCESS_KEY=test",
	}
	return command
}

func (b releaseBinary) runCommand(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := b.buildCommand(t, arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
	return string(output)
}

// startServing runs the serve command until the test ends, and returns the URL that it logs.
func (b releaseBinary) startServing(t *testing.T) string {
	t.Helper()
	command := b.buildCommand(t, "serve")
	logs, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	// The test's context kills the process, so Wait always fails.
	t.Cleanup(func() { _ = command.Wait() })

	var record struct{ Address string }
	for decoder := json.NewDecoder(logs); record.Address == ""; {
		require.NoError(t, decoder.Decode(&record))
	}
	return "http://" + record.Address
}

func TestReleaseBinary(t *testing.T) {
	t.Parallel()
	binary := buildReleaseBinary(t)

	t.Run("serve refuses a fake receipt", func(t *testing.T) {
		owner := createEventOnServer(t, binary.server)
		owner.server = &devserver.Server{URL: binary.startServing(t)}

		owner.sendFakeReceipt(uuid.NewString()).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidReceipt)

		assert.Equal(t, openapi.PlanFree, owner.getPlan())
	})

	t.Run("confirm-upgrade lists only pending requests", func(t *testing.T) {
		pending, free := createEventOnServer(t, binary.server), createEventOnServer(t, binary.server)
		pending.requestUpgrade()

		output := binary.runCommand(t, "confirm-upgrade")

		assert.Regexp(t, pending.eventID.String()+".*"+pending.Profile.Email+".*Ember Nights", output)
		assert.NotContains(t, output, free.eventID.String())
	})

	t.Run("confirm-upgrade sets the full plan and notifies phones", func(t *testing.T) {
		owner := createEventOnServer(t, binary.server)
		socket := owner.connectSocket()

		binary.runCommand(t, "confirm-upgrade", owner.eventID.String())

		assert.Equal(t, owner.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
		assert.Equal(t, openapi.PlanFull, owner.getPlan())
	})

	t.Run("confirm-upgrade fails for an unknown event", func(t *testing.T) {
		output, err := binary.buildCommand(t, "confirm-upgrade", uuid.NewString()).CombinedOutput()

		require.Error(t, err)
		assert.Contains(t, string(output), "does not exist")
	})

	t.Run("rotate-sync-epochs replaces a member's epoch", func(t *testing.T) {
		owner := createEventOnServer(t, binary.server)
		previousEpoch := owner.getChanges(0).SyncEpoch

		binary.runCommand(t, "rotate-sync-epochs")

		assert.NotEqual(t, previousEpoch, owner.getChanges(0).SyncEpoch)
	})
}
