package record

import (
	"bytes"
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/geo"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/timesheet"
	"shiftmark/server/internal/timezone"
)

const (
	minScanYear     = 1970
	maxScanYear     = 2199
	maxUTCOffsetSec = 18 * 60 * 60
)

// Upload judges and stores a scan of the session's user, or returns the stored record if this is a replay.
//
// A scan that opens or closes the user's last shift costs two statements and holds no lock while it is judged. Any other
// scan, and one that loses a race, is judged again under the user's lock.
func (s *Service) Upload(ctx context.Context, sessionID string, upload api.RecordUpload) (api.Record, error) {
	if err := checkScanTime(upload.ScannedAt); err != nil {
		return api.Record{}, err
	}
	upload.ScannedAt = upload.ScannedAt.Truncate(time.Millisecond)
	if err := s.uploads.Acquire(ctx, 1); err != nil {
		return api.Record{}, err
	}
	defer s.uploads.Release(1)
	db := s.db.WithContext(ctx)

	facts, err := loadFacts(db, sessionID, upload)
	if err != nil {
		return api.Record{}, err
	}
	if facts.IsStored {
		return findReplayed(db, upload, facts)
	}
	result, isAppended, err := s.appendScan(db, upload, facts)
	if err == nil && !isAppended {
		result, err = s.insertScanUnderLock(db, sessionID, facts.UserID, upload)
	}
	// The id is another user's, or that of a record that is not counted.
	if database.IsUniqueViolation(err, "records_pkey") {
		return findReplayed(db, upload, facts)
	}
	if err != nil {
		return api.Record{}, err
	}
	s.events.ReportTimeChange(facts.OrgID)
	return result, nil
}

func (s *Service) appendScan(db *gorm.DB, upload api.RecordUpload, facts scanFacts) (api.Record, bool, error) {
	row, err := newJudgedRow(upload, facts, s.clock.Now())
	if err != nil {
		return api.Record{}, false, err
	}
	isAppended, err := ledger.Append(db, &row, facts.Tail)
	detail := detailedRecord{Record: row, IsLocked: facts.Tail.IsLocked(row.WorkDate)}
	if facts.Site != nil {
		detail.SiteName = &facts.Site.Name
	}
	return detail.toAPI(), isAppended, err
}

func (s *Service) insertScanUnderLock(db *gorm.DB, sessionID, userID string, upload api.RecordUpload) (result api.Record, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := ledger.LockUser(tx, userID); err != nil {
			return err
		}
		facts, err := loadFacts(tx, sessionID, upload)
		if err != nil {
			return err
		}
		if !facts.IsStored {
			if err := s.insertScan(tx, upload, facts); err != nil {
				return err
			}
		}
		result, err = findReplayed(tx, upload, facts)
		return err
	})
	return result, err
}

func (s *Service) insertScan(tx *gorm.DB, upload api.RecordUpload, facts scanFacts) error {
	row, err := newJudgedRow(upload, facts, s.clock.Now())
	if err != nil {
		return err
	}
	if err := tx.Create(&row).Error; err != nil || !ledger.IsCounted(row) {
		return err
	}
	err = ledger.Rederive(tx, row.UserID, row.ScannedAt)
	if apperror.HasCode(err, api.ErrorCodePeriodLocked) {
		return updateRecord(tx, row.ID, map[string]any{"server_status": api.ServerStatusRejected, "reason": api.RecordReasonPeriodLocked})
	}
	return err
}

// newJudgedRow returns the row for upload with its verdict. Its derived columns are those of a record that is not counted.
func newJudgedRow(upload api.RecordUpload, facts scanFacts, now time.Time) (model.Record, error) {
	row, err := newClaimedRow(upload)
	if err != nil {
		return row, err
	}
	row.OrgID, row.UserID, row.ReceivedAt = facts.OrgID, facts.UserID, now.Truncate(time.Microsecond)

	localTime := upload.ScannedAt
	if facts.Site != nil {
		location, err := timezone.Load(facts.Site.TimeZone)
		if err != nil {
			return row, err
		}
		localTime = localTime.In(location)
		versions := facts.listSiteVersionsUntil(upload.ScannedAt)
		area := versions[len(versions)-1]
		row.SiteID, row.RadiusM = &facts.Site.ID, &area.RadiusM
		row.DistanceM = new(geo.ComputeDistance(geo.Point{Lat: area.Lat, Lng: area.Lng}, geo.Point{Lat: upload.Lat, Lng: upload.Lng}))
	}
	row.UTCOffsetSec, row.WorkDate, row.Type = timezone.GetOffset(localTime), timesheet.GetLocalDate(localTime), upload.Type
	row.ServerStatus, row.Reason = computeVerdict(upload, row, facts)
	return row, nil
}

// newClaimedRow returns a row with only the columns that the phone supplies.
func newClaimedRow(upload api.RecordUpload) (model.Record, error) {
	signatureBytes, err := base64.StdEncoding.DecodeString(upload.Signature)
	if err != nil {
		return model.Record{}, apperror.NewInvalid("signature", "must be base64")
	}
	return model.Record{
		ID: upload.ID, ScannedAt: upload.ScannedAt, ClaimedDeviceID: &upload.DeviceID, ClaimedSiteID: &upload.SiteID,
		ClaimedType: &upload.Type, QRWindow: &upload.QrWindow, QRMac: &upload.QrMac, Lat: &upload.Lat, Lng: &upload.Lng,
		AccuracyM: &upload.AccuracyM, IsMocked: isSet(upload.Mocked), IsClockRollback: isSet(upload.ClockRollback),
		Signature: signatureBytes,
	}, nil
}

// findReplayed returns the stored record with upload's id, if it is the user's and has the same content.
func findReplayed(db *gorm.DB, upload api.RecordUpload, facts scanFacts) (api.Record, error) {
	claimed, err := newClaimedRow(upload)
	if err != nil {
		return api.Record{}, err
	}
	var stored detailedRecord
	err = selectDetails(db, facts.OrgID).Where("records.id = ? AND records.user_id = ?", upload.ID, facts.UserID).Take(&stored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) || (err == nil && !hasSameClaims(stored.Record, claimed)) {
		return api.Record{}, newRecordConflictError(upload.ID)
	}
	return stored.toAPI(), err
}

func hasSameClaims(a, b model.Record) bool {
	// Only a row with a signature has the other claimed columns.
	return bytes.Equal(a.Signature, b.Signature) && a.ScannedAt.Equal(b.ScannedAt) &&
		*a.ClaimedDeviceID == *b.ClaimedDeviceID && *a.ClaimedSiteID == *b.ClaimedSiteID && *a.ClaimedType == *b.ClaimedType &&
		*a.QRWindow == *b.QRWindow && *a.QRMac == *b.QRMac && *a.Lat == *b.Lat && *a.Lng == *b.Lng &&
		*a.AccuracyM == *b.AccuracyM && a.IsMocked == b.IsMocked && a.IsClockRollback == b.IsClockRollback
}

func checkScanTime(scannedAt time.Time) error {
	offsetSec := timezone.GetOffset(scannedAt)
	if scannedAt.Year() < minScanYear || scannedAt.Year() > maxScanYear || max(offsetSec, -offsetSec) > maxUTCOffsetSec {
		return apperror.NewInvalid("scannedAt",
			fmt.Sprintf("must lie in the years %d to %d, with a UTC offset of at most 18 hours", minScanYear, maxScanYear))
	}
	return nil
}

func newRecordConflictError(id string) error {
	return apperror.New(api.ErrorCodeRecordConflict, "record %s is stored with other content or for another user", id)
}

func isSet(flag *bool) bool {
	return flag != nil && *flag
}
