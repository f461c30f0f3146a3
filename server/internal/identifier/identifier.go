// Package identifier generates random ids and the codes that people type.
package identifier

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const (
	idLength   = 12
	idAlphabet = "abcdefghijklmnopqrstuvwxyz0123456789"
	// codeAlphabet omits 0, O, 1, I and L, which are confused when read or dictated.
	codeAlphabet = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
)

// NewID returns 12 random lowercase letters and digits.
func NewID() string {
	return generateString(idAlphabet, idLength)
}

// NewCode returns length random uppercase letters and digits, with no look-alike characters.
func NewCode(length int) string {
	return generateString(codeAlphabet, length)
}

// NormaliseCode converts typed input to the form that NewCode returns: uppercase, without spaces or hyphens.
func NormaliseCode(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}

func generateString(alphabet string, length int) string {
	// Bytes at or above the largest multiple of len(alphabet) are discarded, which avoids modulo bias.
	byteLimit := 256 - 256%len(alphabet)
	result := make([]byte, 0, length)
	randomBytes := make([]byte, length)
	for len(result) < length {
		_, _ = rand.Read(randomBytes) // crypto/rand.Read never returns an error.
		for _, randomByte := range randomBytes {
			if int(randomByte) < byteLimit && len(result) < length {
				result = append(result, alphabet[int(randomByte)%len(alphabet)])
			}
		}
	}
	return string(result)
}
