package display

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/qrcode"
	"shiftmark/server/internal/timezone"
)

// codeHorizon is how long a display keeps rotating without the server.
const codeHorizon = 24 * time.Hour

// GetCodes returns the codes that the calling display lacks, and stores the time of its contact.
func (s *Service) GetCodes(ctx context.Context, principal auth.Principal, fromWindow *int64) (api.DisplayCodes, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Exec("UPDATE displays SET last_contact_at = ? WHERE id = ?", now, principal.DisplayID).Error; err != nil {
		return api.DisplayCodes{}, err
	}
	return loadCodes(db, principal.SiteID, now, fromWindow)
}

func loadCodes(db *gorm.DB, siteID string, now time.Time, fromWindow *int64) (api.DisplayCodes, error) {
	var site struct {
		model.Site
		QRSecret []byte
	}
	err := db.Table("sites").Select("sites.*, organisations.qr_secret").
		Joins("JOIN organisations ON organisations.id = sites.org_id").Where("sites.id = ?", siteID).Take(&site).Error
	if err != nil {
		return api.DisplayCodes{}, err
	}
	location, err := timezone.Load(site.TimeZone)
	if err != nil {
		return api.DisplayCodes{}, fmt.Errorf("load time zone of site %s: %w", siteID, err)
	}

	firstWindow := qrcode.ComputeWindow(now, site.RotationSec)
	endWindow := qrcode.ComputeWindow(now.Add(codeHorizon), site.RotationSec) + 1
	// A window of another rotation period lies far outside this range, so such a display gets a full set.
	if fromWindow != nil && *fromWindow >= firstWindow && *fromWindow <= endWindow {
		firstWindow = *fromWindow
	}
	macs := make([]string, 0, endWindow-firstWindow)
	for window := firstWindow; window < endWindow; window++ {
		macs = append(macs, qrcode.ComputeMAC(site.QRSecret, site.OrgID, site.ID, window))
	}
	return api.DisplayCodes{
		OrgID: site.OrgID, SiteID: site.ID, SiteName: site.Name, RotationSec: site.RotationSec,
		FirstWindow: firstWindow, Macs: macs, UtcOffsets: listUTCOffsets(now.In(location)),
	}, nil
}

// listUTCOffsets returns the offset at localNow and, if it differs at the end of codeHorizon, the change. No time
// zone changes twice in a day.
func listUTCOffsets(localNow time.Time) []api.UtcOffset {
	currentOffsetSec := timezone.GetOffset(localNow)
	offsets := []api.UtcOffset{{From: localNow.UTC(), Minutes: currentOffsetSec / 60}}
	localEnd := localNow.Add(codeHorizon)
	if endOffsetSec := timezone.GetOffset(localEnd); endOffsetSec != currentOffsetSec {
		changedAt, _ := localEnd.ZoneBounds()
		offsets = append(offsets, api.UtcOffset{From: changedAt.UTC(), Minutes: endOffsetSec / 60})
	}
	return offsets
}
