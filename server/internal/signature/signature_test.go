package signature_test

import (
	"crypto/elliptic"
	"math/big"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/signature"
	"shiftmark/server/internal/vectortest"
)

type vector struct {
	Name                 string
	Record               api.RecordUpload
	PublicKey, Signature []byte
	Expected             struct {
		Message string
		Valid   bool
	}
}

func TestVectors(t *testing.T) {
	for _, testCase := range vectortest.LoadCases[vector](t, "signature.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			message := signature.FormatMessage(testCase.Record)

			assert.Equal(t, testCase.Expected.Message, message)
			assert.Equal(t, testCase.Expected.Valid, signature.Verify(testCase.PublicKey, message, testCase.Signature))
		})
	}
}

func TestHighAndLowSVerifyAlike(t *testing.T) {
	for _, testCase := range vectortest.LoadCases[vector](t, "signature.json") {
		negatedS := new(big.Int).Sub(elliptic.P256().Params().N, new(big.Int).SetBytes(testCase.Signature[32:]))
		negatedSignature := slices.Concat(testCase.Signature[:32], negatedS.FillBytes(make([]byte, 32)))

		isValid := signature.Verify(testCase.PublicKey, testCase.Expected.Message, negatedSignature)

		assert.Equal(t, testCase.Expected.Valid, isValid, testCase.Name)
	}
}
