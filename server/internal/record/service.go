// Package record judges and stores uploaded scans, lists records, and applies administrators' reviews.
package record

import (
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/model"
)

// Service implements the operations on records.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events *event.Hub
	// uploads admits scans in order of arrival. The pool would give each free connection to a random waiter.
	uploads *semaphore.Weighted
}

// NewService returns a Service. poolSize is the connection limit of db.
func NewService(db *gorm.DB, timeSource clock.Clock, events *event.Hub, poolSize int) *Service {
	return &Service{db: db, clock: timeSource, events: events, uploads: semaphore.NewWeighted(int64(poolSize))}
}

// detailedRecord is a record with the names and the lock state that the API shows with it.
type detailedRecord struct {
	model.Record
	SiteName     *string
	ReviewerName *string
	IsLocked     bool
}

const detailColumns = `records.*, sites.name AS site_name, reviewers.full_name AS reviewer_name,
	coalesce(records.work_date <= organisations.locked_through, false) AS is_locked`

func selectDetails(db *gorm.DB, orgID string) *gorm.DB {
	return db.Table("records").Select(detailColumns).
		Joins("JOIN organisations ON organisations.id = records.org_id").
		Joins("LEFT JOIN sites ON sites.id = records.site_id").
		Joins("LEFT JOIN users AS reviewers ON reviewers.id = records.reviewed_by").
		Where("records.org_id = ?", orgID)
}

func (r detailedRecord) toAPI() api.Record {
	result := api.Record{
		ID: r.ID, UserID: r.UserID, SiteID: r.SiteID, SiteName: r.SiteName,
		Type: r.Type, ClaimedType: r.ClaimedType, FixedType: r.GetFixedType(),
		ScannedAt: r.GetLocalTime(), WorkDate: api.Date{Time: r.WorkDate}, ReceivedAt: r.ReceivedAt,
		ServerStatus: r.ServerStatus, Reason: r.Reason, DistanceM: r.DistanceM, AccuracyM: r.AccuracyM,
		IsManual: r.IsManual, IsVoided: r.VoidedAt != nil,
		IsLongShift: r.IsLongShift, LongShiftApproved: r.LongShiftApproved || r.IsLocked,
		ReviewedAt: r.ReviewedAt, ReviewedBy: r.ReviewerName, Note: r.Note,
	}
	if r.IsMocked {
		result.Mocked = new(true)
	}
	return result
}
