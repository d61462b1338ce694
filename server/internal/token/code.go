package token

import (
	"strings"
	"unicode"

	gonanoid "github.com/matoous/go-nanoid/v2"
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
