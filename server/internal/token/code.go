package token

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"strings"
	"unicode"

	gonanoid "github.com/matoous/go-nanoid/v2"

	"ropeline/server/internal/access"
)

const (
	// codeAlphabet omits the characters that look alike: 0 O, 1 I L, 2 Z, 5 S and 8 B.
	codeAlphabet = "34679ACDEFGHJKMNPQRTUVWXY"
	codeLength   = 8
)

// GenerateCode returns a random code of 37 bits for a user to type: a join code or a reset code.
func GenerateCode() string {
	return gonanoid.MustGenerate(codeAlphabet, codeLength)
}

// FormatCode splits a generated code into two groups for display.
func FormatCode(code string) string {
	return code[:codeLength/2] + " " + code[codeLength/2:]
}

// NormalizeCode converts typed text to upper case and drops everything but letters and digits.
func NormalizeCode(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, text)
}

// HashResetCode binds code to the actor's session version, so a password change invalidates it.
// The hash is keyed, because 37 bits would not withstand an offline search.
func (s Signer) HashResetCode(actor access.Actor, code string) []byte {
	digest := hmac.New(sha256.New, s.Secret)
	digest.Write(fmt.Appendf(nil, "reset_code:%s:%d:%s", actor.UserID, actor.SessionVersion, code))
	return digest.Sum(nil)
}
