package record

import (
	"database/sql"
	"errors"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
)

// scanFacts is everything stored that an upload is judged by.
type scanFacts struct {
	OrgID      string
	UserID     string
	UserStatus api.UserStatus
	QRSecret   []byte

	// PublicKey is nil unless the claimed device is one of the user's.
	PublicKey       []byte
	IsDeviceRevoked bool
	IsDeviceShared  bool

	// Site is nil unless the claimed site is one of the organisation's.
	Site *model.Site
	// SiteVersions are those replaced later than rotationGracePeriod before the scan, oldest first.
	SiteVersions []model.SiteVersion

	// IsStored and HasCloseRecord are read only if the scan is not clearly later than Tail.LastRecord. Such a scan has no
	// close record, and the primary key reveals the rare case that it is stored.
	IsStored       bool
	HasCloseRecord bool
	Tail           ledger.Tail
}

const factsSQL = `
	SELECT users.org_id, users.id, users.status, users.record_version,
		organisations.qr_secret, organisations.max_shift_hours, organisations.locked_through,
		devices.public_key, devices.revoked_at IS NOT NULL,
		EXISTS (
			SELECT FROM devices AS others
			WHERE others.installation_id = devices.installation_id AND others.revoked_at IS NULL AND others.user_id <> users.id
				AND (SELECT status FROM users AS owners WHERE owners.id = others.user_id) = 'active'
		),
		sites.name, sites.lat, sites.lng, sites.radius_m, sites.rotation_sec, sites.time_zone, sites.created_at, sites.deleted_at,
		EXISTS (SELECT FROM site_versions WHERE site_id = sites.id AND replaced_at > $4),
		last.scanned_at, last.utc_offset_sec, last.site_id, last.server_status, last.type
	FROM sessions
	JOIN users ON users.id = sessions.user_id
	JOIN organisations ON organisations.id = users.org_id
	LEFT JOIN devices ON devices.id = $2 AND devices.user_id = users.id
	LEFT JOIN sites ON sites.id = $3 AND sites.org_id = users.org_id
	LEFT JOIN LATERAL (
		SELECT scanned_at, utc_offset_sec, site_id, server_status, type FROM records
		WHERE user_id = users.id AND ` + ledger.TailCondition + `
		ORDER BY scanned_at DESC LIMIT 1
	) AS last ON true
	WHERE sessions.id = $1`

const neighboursSQL = `
	SELECT EXISTS (SELECT FROM records WHERE id = $1),
		EXISTS (SELECT FROM records WHERE user_id = $2 AND scanned_at BETWEEN $3 AND $4 AND ` + ledger.CountedCondition + `)`

// loadFacts takes one statement, and another only after a recent edit of the site or for a scan that is out of order.
func loadFacts(db *gorm.DB, sessionID string, upload api.RecordUpload) (scanFacts, error) {
	var facts scanFacts
	var site nullableSite
	var last nullableRecord
	var hasSiteVersions bool
	graceStart := upload.ScannedAt.Add(-rotationGracePeriod)
	err := database.QueryRow(db, factsSQL, sessionID, upload.DeviceID, upload.SiteID, graceStart).Scan(
		&facts.OrgID, &facts.UserID, &facts.UserStatus, &facts.Tail.Version,
		&facts.QRSecret, &facts.Tail.MaxShiftHours, &facts.Tail.LockedThrough,
		&facts.PublicKey, &facts.IsDeviceRevoked, &facts.IsDeviceShared,
		&site.name, &site.lat, &site.lng, &site.radiusM, &site.rotationSec, &site.timeZone, &site.createdAt, &site.deletedAt,
		&hasSiteVersions,
		&last.scannedAt, &last.utcOffsetSec, &last.siteID, &last.serverStatus, &last.recordType,
	)
	if errors.Is(err, sql.ErrNoRows) {
		return facts, auth.NewUnauthenticatedError()
	}
	if err != nil {
		return facts, err
	}
	facts.Site, facts.Tail.LastRecord = site.toModel(upload.SiteID), last.toModel()

	if hasSiteVersions {
		err := db.Where("site_id = ? AND replaced_at > ?", upload.SiteID, graceStart).Order("replaced_at, id").Find(&facts.SiteVersions).Error
		if err != nil {
			return facts, err
		}
	}
	closeFrom, closeTo := upload.ScannedAt.Add(-duplicateInterval), upload.ScannedAt.Add(duplicateInterval)
	if last.scannedAt.Valid && !last.scannedAt.Time.Before(closeFrom) {
		err = database.QueryRow(db, neighboursSQL, upload.ID, facts.UserID, closeFrom, closeTo).Scan(&facts.IsStored, &facts.HasCloseRecord)
	}
	return facts, err
}

// nullableSite receives the columns of an outer join with sites.
type nullableSite struct {
	name, timeZone       sql.NullString
	lat, lng             sql.NullFloat64
	radiusM, rotationSec sql.NullInt64
	createdAt            sql.NullTime
	deletedAt            *time.Time
}

func (s nullableSite) toModel(id string) *model.Site {
	if !s.name.Valid {
		return nil
	}
	return &model.Site{
		ID: id, Name: s.name.String, Lat: s.lat.Float64, Lng: s.lng.Float64, RadiusM: int(s.radiusM.Int64),
		RotationSec: int(s.rotationSec.Int64), TimeZone: s.timeZone.String, CreatedAt: s.createdAt.Time, DeletedAt: s.deletedAt,
	}
}

// nullableRecord receives the columns of an outer join with records.
type nullableRecord struct {
	scannedAt                sql.NullTime
	utcOffsetSec             sql.NullInt64
	siteID                   *string
	serverStatus, recordType sql.NullString
}

func (r nullableRecord) toModel() *model.Record {
	if !r.scannedAt.Valid {
		return nil
	}
	return &model.Record{
		ScannedAt: r.scannedAt.Time, UTCOffsetSec: int(r.utcOffsetSec.Int64), SiteID: r.siteID,
		ServerStatus: api.ServerStatus(r.serverStatus.String), Type: api.RecordType(r.recordType.String),
	}
}
