package record_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

// updateSite changes the stored site at changedAt. workplace.Site keeps the old values, as an offline display would.
func updateSite(workplace testkit.Workplace, changedAt time.Time, edit func(*api.SiteInput)) {
	site := workplace.Site
	input := api.SiteInput{
		Name:        site.Name,
		Lat:         site.Lat,
		Lng:         site.Lng,
		RadiusM:     site.RadiusM,
		RotationSec: site.RotationSec,
		TimeZone:    site.TimeZone,
	}
	edit(&input)
	workplace.Clock.Set(changedAt)
	workplace.Admin.Put("/sites/"+site.ID, input).RequireStatus(http.StatusOK)
}

func TestScanIsJudgedByTheCentreInForceAtItsTime(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	updateSite(workplace, getJanuaryTime(11, 12), func(input *api.SiteInput) { input.Lat++ })

	assert.Nil(t, uploadAfter(workplace, getJanuaryTime(11, 8), 9*time.Hour).Reason)
	assert.Equal(t, new(api.RecordReasonOutsideArea), workplace.Scan(getJanuaryTime(11, 17)).Reason)
}

func TestReplacedRotationPeriodIsValidFor24Hours(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	updateSite(workplace, getJanuaryTime(11, 8), func(input *api.SiteInput) { input.RotationSec = 10 })

	assert.Nil(t, workplace.Scan(getJanuaryTime(12, 7)).Reason)
	assert.Equal(t, new(api.RecordReasonExpiredCode), workplace.Scan(getJanuaryTime(12, 9)).Reason)
}

func TestDeletedSiteIsValidUntilItsDeletion(t *testing.T) {
	workplace := testkit.StartWorkplace(t, func(site *model.Site) { site.DeletedAt = new(getJanuaryTime(11, 12)) })

	assert.Nil(t, uploadAfter(workplace, getJanuaryTime(11, 8), 9*time.Hour).Reason)
	assert.Equal(t, new(api.RecordReasonInvalidCode), workplace.Scan(getJanuaryTime(11, 17)).Reason)
}

func TestScanBeforeTheSiteExistedIsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t, func(site *model.Site) { site.CreatedAt = getJanuaryTime(11, 12) })

	assert.Equal(t, new(api.RecordReasonInvalidCode), uploadAfter(workplace, getJanuaryTime(11, 8), 9*time.Hour).Reason)
}

func TestRecordKeepsTheOffsetThatItsSiteHad(t *testing.T) {
	workplace := testkit.StartWorkplace(t, func(site *model.Site) { site.TimeZone = "Europe/Istanbul" })
	workplace.Scan(getJanuaryTime(11, 22))

	updateSite(workplace, getJanuaryTime(12, 8), func(input *api.SiteInput) { input.TimeZone = "UTC" })

	actual := workplace.Employee.ListJanuaryRecords()[0]
	assert.Equal(t, "2027-01-12T01:00:00+03:00", actual.ScannedAt.Format(time.RFC3339))
	assert.Equal(t, "2027-01-12", actual.WorkDate.String())
}
