package organisation

import (
	"context"
	"fmt"
	"reflect"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/textinput"
)

// Service implements the operations on the caller's organisation.
type Service struct {
	db *gorm.DB
}

// auditedValues encodes to the flat object that an organisation_updated entry holds.
type auditedValues struct {
	Name string `json:"name"`
	api.OrganisationSettings
}

// NewService returns a service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Get returns the organisation with its code.
func (s *Service) Get(ctx context.Context, principal auth.Principal) (api.Organisation, error) {
	row, err := Find(s.db.WithContext(ctx), principal.OrgID)
	return convertOrganisation(row), err
}

// Update replaces the organisation's name and settings.
func (s *Service) Update(ctx context.Context, principal auth.Principal, input api.OrganisationInput) (api.Organisation, error) {
	name, err := textinput.ParseLine("name", input.Name)
	if err != nil {
		return api.Organisation{}, err
	}
	var result api.Organisation
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := Lock(tx, principal.OrgID)
		if err != nil {
			return err
		}
		result = api.Organisation{ID: row.ID, Name: name, Code: row.Code, Settings: input.Settings}
		before, after := auditedValues{row.Name, GetSettings(row)}, auditedValues{name, input.Settings}
		if reflect.DeepEqual(before, after) {
			return nil
		}
		if err := saveValues(tx, row.ID, after); err != nil {
			return err
		}
		if before.MaxShiftHours != after.MaxShiftHours {
			if err := ledger.ApplyMaxShiftHours(tx, row.ID); err != nil {
				return err
			}
		}
		entry := audit.NewEntry(principal, api.AuditActionOrganisationUpdated)
		entry.Before, entry.After = before, after
		if err := audit.Append(tx, entry); err != nil {
			return err
		}
		return event.PublishToOrganisation(tx, row.ID, api.EventTypeOrganisationChanged)
	})
	return result, err
}

// ReplaceCode gives the organisation a new code. The old one stops working at once.
func (s *Service) ReplaceCode(ctx context.Context, principal auth.Principal) (api.Organisation, error) {
	var row model.Organisation
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		code, err := generateUnusedCode(tx)
		if err != nil {
			return err
		}
		if err := tx.Raw("UPDATE organisations SET code = ? WHERE id = ? RETURNING *", code, principal.OrgID).Scan(&row).Error; err != nil {
			return fmt.Errorf("replace organisation code: %w", err)
		}
		if err := audit.Append(tx, audit.NewEntry(principal, api.AuditActionOrganisationCodeReplaced)); err != nil {
			return err
		}
		return event.PublishToAdmins(tx, row.ID, api.EventTypeOrganisationChanged)
	})
	return convertOrganisation(row), err
}

func saveValues(tx *gorm.DB, orgID string, values auditedValues) error {
	return tx.Model(&model.Organisation{}).Where("id = ?", orgID).Updates(map[string]any{
		"name":                    values.Name,
		"week_start":              values.WeekStart,
		"max_shift_hours":         values.MaxShiftHours,
		"weekly_overtime_minutes": values.WeeklyOvertimeMinutes,
		"daily_overtime_minutes":  values.DailyOvertimeMinutes,
		"retention_months":        values.RetentionMonths,
	}).Error
}

func convertOrganisation(row model.Organisation) api.Organisation {
	return api.Organisation{ID: row.ID, Name: row.Name, Code: row.Code, Settings: GetSettings(row)}
}
