// Package site manages an organisation's work areas. Sites are versioned and soft-deleted, because a record that
// arrives late is judged by the site as it was at the time of the scan.
package site

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
)

// Service reads and changes sites.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

type sortKey struct {
	SortName string
	ID       string
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// List returns a page of the sites of principal's organisation, by name.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListSitesParams) (api.SitePage, error) {
	after, err := paging.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return api.SitePage{}, err
	}
	query := selectExisting(s.db.WithContext(ctx), principal.OrgID)
	if after != nil {
		query = query.Where("(sort_name, id) > (?, ?)", after.SortName, after.ID)
	}
	limit := paging.GetLimit(params.Limit)
	var sites []model.Site
	if err := query.Order("sort_name, id").Limit(limit + 1).Find(&sites).Error; err != nil {
		return api.SitePage{}, err
	}
	sites, nextCursor := paging.Cut(sites, limit, func(site model.Site) sortKey { return sortKey{SortName: site.SortName, ID: site.ID} })
	return api.SitePage{Items: paging.MapRows(sites, convertSite), NextCursor: nextCursor}, nil
}

// Get returns one site of principal's organisation.
func (s *Service) Get(ctx context.Context, principal auth.Principal, siteID string) (api.Site, error) {
	site, err := Find(s.db.WithContext(ctx), principal.OrgID, siteID)
	return convertSite(site), err
}

// Find returns a site of orgID that is not deleted, or a not_found error.
func Find(db *gorm.DB, orgID, siteID string) (model.Site, error) {
	var site model.Site
	err := selectExisting(db, orgID).Where("id = ?", siteID).Take(&site).Error
	return site, apperror.ConvertNotFound(err, "site")
}

// FindAndLock is Find with a row lock until tx ends. The lock does not block scans, which only reference the row.
func FindAndLock(tx *gorm.DB, orgID, siteID string) (model.Site, error) {
	return Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID, siteID)
}

func selectExisting(db *gorm.DB, orgID string) *gorm.DB {
	return db.Model(&model.Site{}).Where("org_id = ? AND deleted_at IS NULL", orgID)
}

func convertSite(site model.Site) api.Site {
	return api.Site{
		ID: site.ID, OrgID: site.OrgID, Name: site.Name, Lat: site.Lat, Lng: site.Lng,
		RadiusM: site.RadiusM, RotationSec: site.RotationSec, TimeZone: site.TimeZone,
	}
}
