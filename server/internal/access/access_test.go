package access

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func TestPermissionsMatchTheSharedCases(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/permissions.json")
	require.NoError(t, err)
	var cases map[Permission]map[openapi.Role]bool
	require.NoError(t, json.Unmarshal(content, &cases))

	require.Len(t, cases, len(rolesByPermission))
	for permission, expectedByRole := range cases {
		for role, isAllowed := range expectedByRole {
			assert.Equal(t, isAllowed, CheckPermission(role, permission) == nil, "role %s, permission %s", role, permission)
		}
	}
}
