package site

import (
	"context"
	"regexp"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/search"
	"shiftmark/server/internal/textinput"
	"shiftmark/server/internal/timezone"
)

const maxSiteCount = 500

// timeZonePattern excludes files of the host's zoneinfo directory that are not IANA names, such as "localtime".
var timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// Create adds a site to principal's organisation.
func (s *Service) Create(ctx context.Context, principal auth.Principal, input api.SiteInput) (api.Site, error) {
	site, err := applyInput(model.Site{ID: identifier.NewID(), OrgID: principal.OrgID, CreatedAt: s.clock.Now()}, input)
	if err != nil {
		return api.Site{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := checkSiteLimit(tx, principal.OrgID); err != nil {
			return err
		}
		if err := tx.Create(&site).Error; err != nil {
			return err
		}
		return auditAndPublish(tx, principal, api.AuditActionSiteCreated, nil, extractInput(site))
	})
	return convertSite(site), err
}

// Update replaces a site's values and keeps the previous ones as a version.
func (s *Service) Update(ctx context.Context, principal auth.Principal, siteID string, input api.SiteInput) (api.Site, error) {
	var updated model.Site
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := FindAndLock(tx, principal.OrgID, siteID)
		if err != nil {
			return err
		}
		if updated, err = applyInput(previous, input); err != nil || updated == previous {
			return err
		}
		if version := extractVersion(previous); version != extractVersion(updated) {
			version.ReplacedAt = s.clock.Now()
			if err := tx.Create(&version).Error; err != nil {
				return err
			}
		}
		if err := tx.Select("name", "sort_name", "lat", "lng", "radius_m", "rotation_sec", "time_zone").Updates(&updated).Error; err != nil {
			return err
		}
		return auditAndPublish(tx, principal, api.AuditActionSiteUpdated, extractInput(previous), extractInput(updated))
	})
	return convertSite(updated), err
}

// Delete marks a site as deleted and revokes its displays.
func (s *Service) Delete(ctx context.Context, principal auth.Principal, siteID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		site, err := FindAndLock(tx, principal.OrgID, siteID)
		if err != nil {
			return err
		}
		now := s.clock.Now()
		if err := tx.Exec("UPDATE sites SET deleted_at = ? WHERE id = ?", now, site.ID).Error; err != nil {
			return err
		}
		if err := tx.Exec("UPDATE displays SET revoked_at = ? WHERE site_id = ? AND revoked_at IS NULL", now, site.ID).Error; err != nil {
			return err
		}
		return auditAndPublish(tx, principal, api.AuditActionSiteDeleted, extractInput(site), nil)
	})
}

// checkSiteLimit locks the organisation, so that concurrent requests cannot pass the limit together.
func checkSiteLimit(tx *gorm.DB, orgID string) error {
	if _, err := organisation.Lock(tx, orgID); err != nil {
		return err
	}
	var siteCount int64
	if err := selectExisting(tx, orgID).Count(&siteCount).Error; err != nil {
		return err
	}
	if siteCount >= maxSiteCount {
		return apperror.New(api.ErrorCodeLimitReached, "an organisation can have at most %d sites", maxSiteCount)
	}
	return nil
}

func applyInput(site model.Site, input api.SiteInput) (model.Site, error) {
	name, err := textinput.ParseLine("name", input.Name)
	if err != nil {
		return site, err
	}
	if !isTimeZoneName(input.TimeZone) {
		return site, apperror.NewInvalid("timeZone", "must be an IANA time zone name, such as Europe/Berlin")
	}
	site.Name, site.SortName, site.Lat, site.Lng = name, search.Fold(name), input.Lat, input.Lng
	site.RadiusM, site.RotationSec, site.TimeZone = input.RadiusM, input.RotationSec, input.TimeZone
	return site, nil
}

func isTimeZoneName(name string) bool {
	if !timeZonePattern.MatchString(name) {
		return false
	}
	_, err := timezone.Load(name)
	return err == nil
}

func extractInput(site model.Site) api.SiteInput {
	return api.SiteInput{
		Name: site.Name, Lat: site.Lat, Lng: site.Lng, RadiusM: site.RadiusM, RotationSec: site.RotationSec, TimeZone: site.TimeZone,
	}
}

func extractVersion(site model.Site) model.SiteVersion {
	return model.SiteVersion{SiteID: site.ID, Lat: site.Lat, Lng: site.Lng, RadiusM: site.RadiusM, RotationSec: site.RotationSec}
}

// auditAndPublish appends the audit entry and tells the organisation's phones to reload their sites.
func auditAndPublish(tx *gorm.DB, principal auth.Principal, action api.AuditAction, before, after any) error {
	entry := audit.NewEntry(principal, action)
	entry.Before, entry.After = before, after
	if err := audit.Append(tx, entry); err != nil {
		return err
	}
	return event.PublishToOrganisation(tx, principal.OrgID, api.EventTypeSitesChanged)
}
