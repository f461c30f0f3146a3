package correction

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
)

// namedCorrection is a correction with the names that the API shows with it.
type namedCorrection struct {
	model.Correction
	FullName    string
	EmployeeNo  string
	DeciderName *string
}

type correctionKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

func (c namedCorrection) getKey() correctionKey {
	return correctionKey{CreatedAt: c.CreatedAt, ID: uuid.MustParse(c.ID)}
}

func (c namedCorrection) toAPI() api.Correction {
	result := api.Correction{
		ID: c.ID, Person: api.PersonReference{ID: c.UserID, FullName: c.FullName, EmployeeNo: c.EmployeeNo},
		Status: c.Status, WorkDate: api.Date{Time: c.WorkDate}, Changes: c.Changes, Reason: c.Reason, IsDirect: c.IsDirect,
		CreatedAt: c.CreatedAt, DecidedAt: c.DecidedAt, DecidedBy: c.DeciderName, Note: c.Note,
	}
	if c.RequestedChanges != nil {
		result.RequestedChanges = &c.RequestedChanges
	}
	return result
}

// selectVisible selects an employee's own corrections, or for an administrator those of the organisation.
func selectVisible(db *gorm.DB, principal auth.Principal) *gorm.DB {
	query := db.Table("corrections").
		Select("corrections.*, users.full_name, users.employee_no, deciders.full_name AS decider_name").
		Joins("JOIN users ON users.id = corrections.user_id").
		Joins("LEFT JOIN users AS deciders ON deciders.id = corrections.decided_by").
		Where("corrections.org_id = ?", principal.OrgID)
	if principal.IsAdmin() {
		return query
	}
	return query.Where("corrections.user_id = ?", principal.UserID)
}

func findCorrection(db *gorm.DB, principal auth.Principal, id string) (namedCorrection, error) {
	var row namedCorrection
	err := selectVisible(db, principal).Where("corrections.id = ?", id).Take(&row).Error
	return row, apperror.ConvertNotFound(err, "correction")
}

// Get returns one correction.
func (s *Service) Get(ctx context.Context, principal auth.Principal, id string) (api.Correction, error) {
	row, err := findCorrection(s.db.WithContext(ctx), principal, id)
	return row.toAPI(), err
}

// List returns corrections, newest first.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListCorrectionsParams) (api.CorrectionPage, error) {
	before, err := paging.DecodeCursor[correctionKey](params.Cursor)
	if err != nil {
		return api.CorrectionPage{}, err
	}
	db := s.db.WithContext(ctx)
	query := selectVisible(db, principal)
	if params.UserID != nil {
		userID, err := auth.ResolveUserID(db, principal, params.UserID)
		if err != nil {
			return api.CorrectionPage{}, err
		}
		query = query.Where("corrections.user_id = ?", userID)
	}
	if params.Status != nil {
		query = query.Where("corrections.status = ?", *params.Status)
	}
	if before != nil {
		query = query.Where("(corrections.created_at, corrections.id) < (?, ?)", before.CreatedAt, before.ID)
	}
	limit := paging.GetLimit(params.Limit)
	var rows []namedCorrection
	if err := query.Order("corrections.created_at DESC, corrections.id DESC").Limit(limit + 1).Find(&rows).Error; err != nil {
		return api.CorrectionPage{}, err
	}
	rows, nextCursor := paging.Cut(rows, limit, namedCorrection.getKey)
	return api.CorrectionPage{Items: paging.MapRows(rows, namedCorrection.toAPI), NextCursor: nextCursor}, nil
}
