package apitest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"regexp"

	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

const (
	newPassword   = "a different passphrase"
	wrongPassword = "not the password"
	wrongCode     = "0000 0000"
)

var mailedCodePattern = regexp.MustCompile(`code: (\w{4} \w{4})`)

func (c *apiClient) sendSignIn(password string) apiResponse {
	return c.post("/auth/sign-in", openapi.SignInRequest{Email: c.Profile.Email, Password: password})
}

// useSession returns a client for the session in response.
func (c *apiClient) useSession(response apiResponse) *apiClient {
	c.t.Helper()
	return &apiClient{t: c.t, server: c.server, Session: decodeBody[openapi.Session](response.requireStatus(http.StatusOK))}
}

func (c *apiClient) getProfile() openapi.Profile {
	c.t.Helper()
	return decodeBody[openapi.Profile](c.get("/profile").requireStatus(http.StatusOK))
}

func (c *apiClient) sendPasswordChange(currentPassword string) apiResponse {
	return c.post("/auth/change-password", openapi.ChangePasswordRequest{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func (c *apiClient) postForwarded(forwardedFor, path string, body any) apiResponse {
	c.t.Helper()
	content, err := json.Marshal(body)
	require.NoError(c.t, err)
	header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {forwardedFor}}
	return c.sendRequest(http.MethodPost, path, header, bytes.NewReader(content))
}

// waitForMailedCode returns the code in the mail at mailIndex among those to the user's address.
func (c *apiClient) waitForMailedCode(mailIndex int) string {
	c.t.Helper()
	mailbox := c.server.Mailbox
	waitUntil(c.t, func() bool { return len(mailbox.ListMessages(c.Profile.Email)) > mailIndex })
	return mailedCodePattern.FindStringSubmatch(mailbox.ListMessages(c.Profile.Email)[mailIndex].Text)[1]
}
