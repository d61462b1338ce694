package token

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/access"
)

var (
	testSigner = Signer{Secret: []byte("test secret")}
	testActor  = access.Actor{UserID: uuid.New(), SessionVersion: 3}
)

func TestTokenNamesItsActor(t *testing.T) {
	signedToken, err := testSigner.IssueToken(testActor, time.Now())
	require.NoError(t, err)

	actor, _, err := testSigner.VerifyToken(signedToken)

	require.NoError(t, err)
	assert.Equal(t, testActor, actor)
}

func TestTokenOfAnotherSecretIsRefused(t *testing.T) {
	signedToken, err := Signer{Secret: []byte("another secret")}.IssueToken(testActor, time.Now())
	require.NoError(t, err)

	_, _, err = testSigner.VerifyToken(signedToken)

	assert.ErrorContains(t, err, "unauthorized")
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	unsignedClaims := jwt.RegisteredClaims{Subject: testActor.UserID.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(time.Hour))}
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, unsignedClaims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, _, err = testSigner.VerifyToken(unsignedToken)

	assert.ErrorContains(t, err, "unauthorized")
}

func TestResetCodeHashDependsOnTheSecret(t *testing.T) {
	code := GenerateCode()

	assert.NotEqual(t, testSigner.HashResetCode(testActor, code), Signer{Secret: []byte("another secret")}.HashResetCode(testActor, code))
}
