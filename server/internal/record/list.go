package record

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/daterange"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/timezone"
)

const defaultRecordLimit = 500

// AwaitingReviewCondition selects the records that await an administrator's decision. It matches a partial index.
const AwaitingReviewCondition = `records.voided_at IS NULL
	AND (records.is_long_shift OR (records.server_status <> 'accepted' AND records.reviewed_at IS NULL))`

type recordKey struct {
	ScannedAt time.Time
	ID        uuid.UUID
}

func (r detailedRecord) getKey() recordKey {
	return recordKey{ScannedAt: r.ScannedAt, ID: uuid.MustParse(r.ID)}
}

// Get returns a record of the caller or, for an administrator, of the organisation.
func (s *Service) Get(ctx context.Context, principal auth.Principal, id string) (api.Record, error) {
	row, err := findRecord(s.db.WithContext(ctx), principal, id)
	return row.toAPI(), err
}

func findRecord(db *gorm.DB, principal auth.Principal, id string) (detailedRecord, error) {
	query := selectDetails(db, principal.OrgID).Where("records.id = ?", id)
	if !principal.IsAdmin() {
		query = query.Where("records.user_id = ?", principal.UserID)
	}
	var row detailedRecord
	err := query.Take(&row).Error
	return row, apperror.ConvertNotFound(err, "record")
}

// List returns one person's records by work date, oldest first.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListRecordsParams) (api.RecordPage, error) {
	dates, err := daterange.New(params.From, params.To)
	if err != nil {
		return api.RecordPage{}, err
	}
	after, err := paging.DecodeCursor[recordKey](params.Cursor)
	if err != nil {
		return api.RecordPage{}, err
	}
	db := s.db.WithContext(ctx)
	userID, err := auth.ResolveUserID(db, principal, params.UserID)
	if err != nil {
		return api.RecordPage{}, err
	}
	limit := defaultRecordLimit
	if params.Limit != nil {
		limit = *params.Limit
	}

	earliestScan, latestScan := ledger.GetScanTimeBounds(dates.From, dates.To)
	query := selectDetails(db, principal.OrgID).
		Where("records.user_id = ? AND records.work_date BETWEEN ? AND ?", userID, dates.From, dates.To).
		Where("records.scanned_at BETWEEN ? AND ?", earliestScan, latestScan)
	if after != nil {
		query = query.Where("(records.scanned_at, records.id) > (?, ?)", after.ScannedAt, after.ID)
	}
	var rows []detailedRecord
	if err := query.Order("records.scanned_at, records.id").Limit(limit + 1).Find(&rows).Error; err != nil {
		return api.RecordPage{}, err
	}
	rows, nextCursor := paging.Cut(rows, limit, detailedRecord.getKey)
	return api.RecordPage{Items: paging.MapRows(rows, detailedRecord.toAPI), NextCursor: nextCursor}, nil
}

type reviewRow struct {
	Detail         detailedRecord `gorm:"embedded"`
	FullName       string
	EmployeeNo     string
	EntryAt        *time.Time
	EntryOffsetSec int
}

func (r reviewRow) toAPI() api.Review {
	review := api.Review{
		Record: r.Detail.toAPI(), RadiusM: r.Detail.RadiusM,
		Person: api.PersonReference{ID: r.Detail.UserID, FullName: r.FullName, EmployeeNo: r.EmployeeNo},
	}
	if r.EntryAt != nil {
		review.ShiftStartedAt = new(timezone.ApplyOffset(*r.EntryAt, r.EntryOffsetSec))
	}
	return review
}

// ListReviews returns the records that await a decision, newest first.
func (s *Service) ListReviews(ctx context.Context, principal auth.Principal, params api.ListReviewsParams) (api.ReviewPage, error) {
	before, err := paging.DecodeCursor[recordKey](params.Cursor)
	if err != nil {
		return api.ReviewPage{}, err
	}
	query := selectDetails(s.db.WithContext(ctx), principal.OrgID).
		Select(detailColumns + ", users.full_name, users.employee_no, shifts.entry_at, shifts.entry_offset_sec").
		Joins("JOIN users ON users.id = records.user_id").
		Joins(`LEFT JOIN shifts ON records.is_long_shift AND shifts.user_id = records.user_id
			AND shifts.work_date = records.work_date AND shifts.exit_at = records.scanned_at`).
		Where(AwaitingReviewCondition)
	if before != nil {
		query = query.Where("(records.scanned_at, records.id) < (?, ?)", before.ScannedAt, before.ID)
	}
	limit := paging.GetLimit(params.Limit)
	var rows []reviewRow
	if err := query.Order("records.scanned_at DESC, records.id DESC").Limit(limit + 1).Find(&rows).Error; err != nil {
		return api.ReviewPage{}, err
	}
	rows, nextCursor := paging.Cut(rows, limit, func(row reviewRow) recordKey { return row.Detail.getKey() })
	return api.ReviewPage{Items: paging.MapRows(rows, reviewRow.toAPI), NextCursor: nextCursor}, nil
}
