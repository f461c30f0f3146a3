// Package qrcode computes the rotating part of a site's QR code.
package qrcode

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"strconv"
	"time"
)

const macByteCount = 8

// ComputeWindow returns the number of whole rotation periods between the epoch and instant.
func ComputeWindow(instant time.Time, rotationSec int) int64 {
	return instant.Unix() / int64(rotationSec)
}

// ComputeMAC returns the first 16 hex characters of HMAC-SHA256(secret, "orgID|siteID|window").
func ComputeMAC(secret []byte, orgID, siteID string, window int64) string {
	mac := hmac.New(sha256.New, secret)
	mac.Write([]byte(orgID + "|" + siteID + "|" + strconv.FormatInt(window, 10)))
	return hex.EncodeToString(mac.Sum(nil)[:macByteCount])
}

// VerifyMAC compares mac with the expected value in constant time.
func VerifyMAC(secret []byte, orgID, siteID string, window int64, mac string) bool {
	return hmac.Equal([]byte(mac), []byte(ComputeMAC(secret, orgID, siteID, window)))
}
