package testkit

import (
	"crypto/ecdsa"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/qrcode"
	"shiftmark/server/internal/signature"
)

// NewScan returns a valid scan at the site's centre, signed by the user's device after applying edits.
func (u *User) NewScan(site model.Site, scannedAt time.Time, edits ...func(*api.RecordUpload)) api.RecordUpload {
	t := u.server.t
	t.Helper()
	var organisation model.Organisation
	require.NoError(t, u.server.DB.Where("id = ?", site.OrgID).Take(&organisation).Error)
	window := qrcode.ComputeWindow(scannedAt, site.RotationSec)
	upload := api.RecordUpload{
		ID: uuid.NewString(), UserID: u.ID, DeviceID: u.Device.ID, SiteID: site.ID, Type: api.RecordTypeEntry, ScannedAt: scannedAt,
		QrWindow: window, QrMac: qrcode.ComputeMAC(organisation.QRSecret, site.OrgID, site.ID, window),
		Lat: site.Lat, Lng: site.Lng, AccuracyM: 10,
	}
	applyEdits(&upload, edits)

	digest := sha256.Sum256([]byte(signature.FormatMessage(upload)))
	r, s, err := ecdsa.Sign(rand.Reader, u.PrivateKey, digest[:])
	require.NoError(t, err)
	upload.Signature = base64.StdEncoding.EncodeToString(append(r.FillBytes(make([]byte, 32)), s.FillBytes(make([]byte, 32))...))
	return upload
}

// Upload sends a scan and returns the stored record.
func (u *User) Upload(upload api.RecordUpload) api.Record {
	u.server.t.Helper()
	return Decode[api.Record](u.Post("/records", upload), http.StatusOK)
}

// Scan sets the server's clock to scannedAt and uploads a scan made at that moment.
func (u *User) Scan(site model.Site, scannedAt time.Time, edits ...func(*api.RecordUpload)) api.Record {
	u.server.t.Helper()
	u.server.Clock.Set(scannedAt)
	return u.Upload(u.NewScan(site, scannedAt, edits...))
}

// WeakenLocation is an edit that gets a scan flagged as low_accuracy.
func WeakenLocation(upload *api.RecordUpload) {
	upload.AccuracyM = 210
}
