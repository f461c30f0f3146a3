package record

import (
	"slices"
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/geo"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/qrcode"
	"shiftmark/server/internal/signature"
)

const (
	maxClockLead      = 5 * time.Minute
	duplicateInterval = time.Minute
	maxUploadDelay    = 72 * time.Hour
	maxAccuracyM      = 150
	// rotationGracePeriod is how long an offline display can go on showing codes of a replaced rotation period.
	rotationGracePeriod = 24 * time.Hour
)

// computeVerdict returns the verdict of the first rule that row breaks. The period_locked rule is not here, because only pairing
// shows which days a record changes; it ranks below every other rejection and above every flag.
func computeVerdict(upload api.RecordUpload, row model.Record, facts scanFacts) (api.ServerStatus, *api.RecordReason) {
	reject := func(reason api.RecordReason) (api.ServerStatus, *api.RecordReason) {
		return api.ServerStatusRejected, &reason
	}
	flag := func(reason api.RecordReason) (api.ServerStatus, *api.RecordReason) {
		return api.ServerStatusFlagged, &reason
	}
	uploadDelay := row.ReceivedAt.Sub(row.ScannedAt)

	switch {
	case upload.UserID != facts.UserID || !signature.Verify(facts.PublicKey, signature.FormatMessage(upload), row.Signature):
		return reject(api.RecordReasonInvalidSignature)
	case facts.IsDeviceRevoked:
		return reject(api.RecordReasonDeviceRevoked)
	case facts.UserStatus != api.UserStatusActive:
		return reject(api.RecordReasonAccountInactive)
	case !isCodeAuthentic(upload, facts):
		return reject(api.RecordReasonInvalidCode)
	case uploadDelay < -maxClockLead:
		return reject(api.RecordReasonFutureTime)
	case !isCodeFresh(upload, facts):
		return reject(api.RecordReasonExpiredCode)
	case !geo.IsInsideArea(*row.DistanceM, upload.AccuracyM, *row.RadiusM):
		return reject(api.RecordReasonOutsideArea)
	case facts.HasCloseRecord:
		return reject(api.RecordReasonDuplicate)
	case uploadDelay > maxUploadDelay:
		return reject(api.RecordReasonLateUpload)
	case row.IsMocked:
		return flag(api.RecordReasonMockedLocation)
	case row.IsClockRollback:
		return flag(api.RecordReasonClockRollback)
	case facts.IsDeviceShared:
		return flag(api.RecordReasonSharedDevice)
	case upload.AccuracyM > maxAccuracyM:
		return flag(api.RecordReasonLowAccuracy)
	default:
		return api.ServerStatusAccepted, nil
	}
}

func isCodeAuthentic(upload api.RecordUpload, facts scanFacts) bool {
	site := facts.Site
	if site == nil || upload.ScannedAt.Before(site.CreatedAt.Truncate(time.Millisecond)) {
		return false
	}
	if site.DeletedAt != nil && !upload.ScannedAt.Before(*site.DeletedAt) {
		return false
	}
	return qrcode.VerifyMAC(facts.QRSecret, facts.OrgID, site.ID, upload.QrWindow, upload.QrMac)
}

func isCodeFresh(upload api.RecordUpload, facts scanFacts) bool {
	return slices.ContainsFunc(facts.listSiteVersionsUntil(upload.ScannedAt), func(version model.SiteVersion) bool {
		difference := upload.QrWindow - qrcode.ComputeWindow(upload.ScannedAt, version.RotationSec)
		return difference >= -1 && difference <= 1
	})
}

// listSiteVersionsUntil returns the site's versions of the grace period before instant. The last is the one in force.
func (f scanFacts) listSiteVersionsUntil(instant time.Time) []model.SiteVersion {
	for index, version := range f.SiteVersions {
		if version.ReplacedAt.After(instant) {
			return f.SiteVersions[:index+1]
		}
	}
	current := model.SiteVersion{Lat: f.Site.Lat, Lng: f.Site.Lng, RadiusM: f.Site.RadiusM, RotationSec: f.Site.RotationSec}
	return append(slices.Clip(f.SiteVersions), current)
}
