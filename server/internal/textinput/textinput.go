// Package textinput converts what people type into the form in which it is stored and compared.
package textinput

import (
	"net/mail"
	"strings"

	"shiftmark/server/internal/apperror"
)

// NormaliseEmail returns input in lower case and without surrounding spaces.
func NormaliseEmail(input string) string {
	return strings.ToLower(strings.TrimSpace(input))
}

// ParseEmail is NormaliseEmail for an address that is about to be stored. It refuses one that mail cannot be sent to.
func ParseEmail(field, input string) (string, error) {
	email := NormaliseEmail(input)
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", apperror.NewInvalid(field, "must be an e-mail address")
	}
	return email, nil
}

// ParseLine returns input on one line with single spaces. It refuses input that consists of Unicode spaces, which
// the API's schemas accept.
func ParseLine(field, input string) (string, error) {
	line := strings.Join(strings.Fields(input), " ")
	if line == "" {
		return "", apperror.NewInvalid(field, "must not be blank")
	}
	return line, nil
}
