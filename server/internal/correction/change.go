package correction

import (
	"cmp"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/record"
	"shiftmark/server/internal/timesheet"
	"shiftmark/server/internal/timezone"
)

const localTimeLayout = "2006-01-02T15:04"

// edit is what one change did.
type edit struct {
	summary api.ChangeSummary
	// original is the record that the change named, as it was. It is nil for an added record.
	original *model.Record
	// assignedID is the record whose time or type the change set, if any.
	assignedID string
}

func (e editor) applyChange(tx *gorm.DB, change api.Change) (edit, error) {
	if change.Kind == api.ChangeKindAdd {
		return e.addRecord(tx, change)
	}
	original, site, err := e.findOriginal(tx, change)
	if err != nil {
		return edit{}, err
	}
	// Type is derived only after the last change, so it does not yet show a type that an earlier change fixed.
	recordType := *cmp.Or(original.FixedType, &original.Type)
	result := edit{original: &original, summary: api.ChangeSummary{Change: change, Type: recordType, ScannedAt: original.GetLocalTime()}}
	if site != nil {
		result.summary.SiteName = &site.Name
	}

	switch change.Kind {
	case api.ChangeKindAccept:
		err = record.Accept(tx, original, e.approval)
	case api.ChangeKindVoid:
		err = record.Void(tx, original, e.approval)
	case api.ChangeKindChangeType:
		if change.Type == nil {
			return edit{}, newMissingFieldError(change, "type")
		}
		result.summary.Type, result.assignedID = *change.Type, original.ID
		err = record.FixType(tx, original, *change.Type)
	default:
		result.summary.OriginalScannedAt = new(original.GetLocalTime())
		err = e.replaceRecord(tx, original, site, &result)
	}
	return result, err
}

func (e editor) addRecord(tx *gorm.DB, change api.Change) (edit, error) {
	if change.SiteID == nil {
		return edit{}, newMissingFieldError(change, "siteId")
	}
	if change.Type == nil {
		return edit{}, newMissingFieldError(change, "type")
	}
	site, err := e.findSite(tx, *change.SiteID)
	if err != nil {
		return edit{}, err
	}
	result := edit{summary: api.ChangeSummary{Change: change, SiteName: &site.Name, Type: *change.Type}}
	err = e.insertManualRecord(tx, site, &result)
	return result, err
}

// replaceRecord voids original and adds a manual record of its type, so the signed record stays visible.
func (e editor) replaceRecord(tx *gorm.DB, original model.Record, site *model.Site, result *edit) error {
	if site == nil {
		return newInvalidChangeError("recordId", "the record has no site, so a local time has no time zone; void it and add one")
	}
	if err := record.Void(tx, original, e.approval); err != nil {
		return err
	}
	return e.insertManualRecord(tx, site, result)
}

// insertManualRecord stores the record that result.summary describes, and completes result with its time and id.
func (e editor) insertManualRecord(tx *gorm.DB, site *model.Site, result *edit) error {
	scannedAt, err := resolveLocalTime(result.summary.Change, site.TimeZone)
	if err != nil {
		return err
	}
	if scannedAt.After(e.approval.DecidedAt) {
		return apperror.New(api.ErrorCodeFutureTime, "%s is in the future", scannedAt.Format(time.RFC3339)).WithField("localTime")
	}
	result.summary.ScannedAt, result.assignedID = scannedAt, uuid.NewString()
	return tx.Create(&model.Record{
		ID: result.assignedID, OrgID: e.orgID, UserID: e.userID, SiteID: &site.ID, IsManual: true,
		ScannedAt: scannedAt, UTCOffsetSec: timezone.GetOffset(scannedAt), ReceivedAt: e.approval.DecidedAt,
		ServerStatus: api.ServerStatusAccepted, FixedType: &result.summary.Type,
		ReviewedAt: &e.approval.DecidedAt, ReviewedBy: &e.approval.AdminID, Note: e.approval.Note,
		Type: result.summary.Type, WorkDate: timesheet.GetLocalDate(scannedAt),
	}).Error
}

// findOriginal returns the record that change names, and its site if it has one.
func (e editor) findOriginal(tx *gorm.DB, change api.Change) (original model.Record, site *model.Site, err error) {
	if change.RecordID == nil {
		return original, nil, newMissingFieldError(change, "recordId")
	}
	err = tx.Where("id = ? AND user_id = ?", *change.RecordID, e.userID).Take(&original).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return original, nil, newInvalidChangeError("recordId", "the person has no record with this id")
	case err != nil:
		return original, nil, err
	case original.VoidedAt != nil:
		return original, nil, newInvalidChangeError("recordId", "the record is voided")
	case change.Kind != api.ChangeKindAccept && !ledger.IsCounted(original):
		return original, nil, newInvalidChangeError("recordId", "the record is rejected, so it can only be accepted")
	case original.SiteID == nil:
		return original, nil, nil
	}
	site, err = e.findSite(tx, *original.SiteID)
	return original, site, err
}

// findSite also finds a deleted site, because the time worked there may still need correcting.
func (e editor) findSite(tx *gorm.DB, id string) (*model.Site, error) {
	var site model.Site
	err := tx.Where("id = ? AND org_id = ?", id, e.orgID).Take(&site).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, newInvalidChangeError("siteId", "the organisation has no site with this id")
	}
	return &site, err
}

func resolveLocalTime(change api.Change, timeZone string) (time.Time, error) {
	if change.LocalTime == nil {
		return time.Time{}, newMissingFieldError(change, "localTime")
	}
	wallClock, err := time.Parse(localTimeLayout, *change.LocalTime)
	if err != nil {
		return time.Time{}, newInvalidChangeError("localTime", "localTime is not a valid date and time")
	}
	location, err := timezone.Load(timeZone)
	if err != nil {
		return time.Time{}, err
	}

	instants := timezone.FindInstants(wallClock, location)
	switch {
	case len(instants) == 0:
		return time.Time{}, apperror.New(api.ErrorCodeNonexistentTime, "%s skips %s", timeZone, *change.LocalTime).WithField("localTime")
	case len(instants) > 1 && change.Occurrence == nil:
		return time.Time{}, apperror.New(api.ErrorCodeAmbiguousTime, "%s repeats %s; set occurrence", timeZone, *change.LocalTime).
			WithField("localTime")
	case len(instants) > 1 && *change.Occurrence == api.OccurrenceSecond:
		return instants[1], nil
	default:
		return instants[0], nil
	}
}

func newMissingFieldError(change api.Change, field string) error {
	return newInvalidChangeError(field, "a change of kind "+string(change.Kind)+" requires "+field)
}

func newInvalidChangeError(field, message string) error {
	return apperror.New(api.ErrorCodeInvalidChange, "%s", message).WithField(field)
}
