// Package display manages the screens that show a site's rotating code.
package display

import (
	"context"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/site"
	"shiftmark/server/internal/textinput"
)

// Service starts, lists and revokes displays, and computes their codes.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	authService *auth.Service
}

type sortKey struct {
	CreatedAt time.Time
	ID        string
}

// auditedDisplay is the before or after value of a display's audit entry.
type auditedDisplay struct {
	Name     string `json:"name"`
	SiteName string `json:"siteName"`
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock, authService *auth.Service) *Service {
	return &Service{db: db, clock: timeSource, authService: authService}
}

// Start exchanges principal's session for a display token, so that no administrator stays signed in on a wall.
func (s *Service) Start(
	ctx context.Context,
	principal auth.Principal,
	siteID string,
	request api.DisplayRequest,
) (api.DisplaySession, error) {
	name, err := textinput.ParseLine("name", request.Name)
	if err != nil {
		return api.DisplaySession{}, err
	}
	now := s.clock.Now()
	display := model.Display{ID: identifier.NewID(), SiteID: siteID, Name: name, CreatedAt: now, LastContactAt: now}
	token, err := s.authService.IssueDisplayToken(display.ID)
	if err != nil {
		return api.DisplaySession{}, err
	}
	session := api.DisplaySession{Token: token, Display: convertDisplay(display)}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps a concurrent deletion of the site from missing this display.
		displayedSite, err := site.FindAndLock(tx, principal.OrgID, siteID)
		if err != nil {
			return err
		}
		if err := tx.Create(&display).Error; err != nil {
			return err
		}
		if session.Codes, err = loadCodes(tx, siteID, now, nil); err != nil {
			return err
		}
		entry := audit.NewEntry(principal, api.AuditActionDisplayStarted)
		entry.After = auditedDisplay{Name: display.Name, SiteName: displayedSite.Name}
		if err := auditAndPublish(tx, entry); err != nil {
			return err
		}
		return auth.EndSession(tx, principal)
	})
	return session, err
}

// List returns a page of a site's displays that are not revoked, newest first.
func (s *Service) List(
	ctx context.Context,
	principal auth.Principal,
	siteID string,
	params api.ListDisplaysParams,
) (api.DisplayPage, error) {
	after, err := paging.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return api.DisplayPage{}, err
	}
	db := s.db.WithContext(ctx)
	if _, err := site.Find(db, principal.OrgID, siteID); err != nil {
		return api.DisplayPage{}, err
	}
	query := db.Where("site_id = ? AND revoked_at IS NULL", siteID)
	if after != nil {
		query = query.Where("(created_at, id) < (?, ?)", after.CreatedAt, after.ID)
	}
	limit := paging.GetLimit(params.Limit)
	var displays []model.Display
	if err := query.Order("created_at DESC, id DESC").Limit(limit + 1).Find(&displays).Error; err != nil {
		return api.DisplayPage{}, err
	}
	displays, nextCursor := paging.Cut(displays, limit, func(display model.Display) sortKey {
		return sortKey{CreatedAt: display.CreatedAt, ID: display.ID}
	})
	return api.DisplayPage{Items: paging.MapRows(displays, convertDisplay), NextCursor: nextCursor}, nil
}

// Revoke invalidates a display's token.
func (s *Service) Revoke(ctx context.Context, principal auth.Principal, displayID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var revoked auditedDisplay
		result := tx.Raw(`
			UPDATE displays SET revoked_at = ?
			FROM sites
			WHERE displays.id = ? AND displays.revoked_at IS NULL AND sites.id = displays.site_id AND sites.org_id = ?
			RETURNING displays.name, sites.name AS site_name`, s.clock.Now(), displayID, principal.OrgID).Scan(&revoked)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.NewNotFound("display")
		}
		entry := audit.NewEntry(principal, api.AuditActionDisplayRevoked)
		entry.Before = revoked
		return auditAndPublish(tx, entry)
	})
}

// auditAndPublish appends entry and tells the administrators, who alone see displays.
func auditAndPublish(tx *gorm.DB, entry audit.Entry) error {
	if err := audit.Append(tx, entry); err != nil {
		return err
	}
	return event.PublishToAdmins(tx, entry.OrgID, api.EventTypeSitesChanged)
}

func convertDisplay(display model.Display) api.Display {
	return api.Display{
		ID: display.ID, SiteID: display.SiteID, Name: display.Name, CreatedAt: display.CreatedAt, LastContactAt: display.LastContactAt,
	}
}
