package qrcode_test

import (
	"encoding/hex"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/qrcode"
	"shiftmark/server/internal/vectortest"
)

type vector struct {
	Name, QrSecretHex, OrgID, SiteID string
	RotationSec                      int
	Time                             time.Time
	Expected                         struct {
		Window int64
		MAC    string
	}
}

func TestVectors(t *testing.T) {
	for _, testCase := range vectortest.LoadCases[vector](t, "qr.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			secret, err := hex.DecodeString(testCase.QrSecretHex)
			require.NoError(t, err)

			window := qrcode.ComputeWindow(testCase.Time, testCase.RotationSec)

			assert.Equal(t, testCase.Expected.Window, window)
			assert.Equal(t, testCase.Expected.MAC, qrcode.ComputeMAC(secret, testCase.OrgID, testCase.SiteID, window))
		})
	}
}
