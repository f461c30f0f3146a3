// Package signature verifies that a record was signed by a device's key.
package signature

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/sha256"
	"fmt"
	"math/big"

	"shiftmark/server/api"
)

const scalarByteCount = 32

// ParsePublicKey parses a 65-byte uncompressed P-256 point.
func ParsePublicKey(point []byte) (*ecdsa.PublicKey, error) {
	return ecdsa.ParseUncompressedPublicKey(elliptic.P256(), point)
}

// FormatMessage returns the string that the phone signs.
func FormatMessage(upload api.RecordUpload) string {
	return fmt.Sprintf("%s|%s|%s|%s|%d|%d|%s|%.6f|%.6f", upload.ID, upload.UserID, upload.SiteID, upload.Type,
		upload.ScannedAt.UnixMilli(), upload.QrWindow, upload.QrMac, upload.Lat, upload.Lng)
}

// Verify reports whether signature (r‖s, with high or low s) signs the SHA-256 of message.
func Verify(publicKeyPoint []byte, message string, signature []byte) bool {
	publicKey, err := ParsePublicKey(publicKeyPoint)
	if err != nil || len(signature) != 2*scalarByteCount {
		return false
	}
	digest := sha256.Sum256([]byte(message))
	r := new(big.Int).SetBytes(signature[:scalarByteCount])
	s := new(big.Int).SetBytes(signature[scalarByteCount:])
	return ecdsa.Verify(publicKey, digest[:], r, s)
}
