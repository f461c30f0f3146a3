package display_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/qrcode"
	"shiftmark/server/internal/testkit"
)

// windowCountPerDay counts both ends of 24 hours at the fixture's rotation period of 30 s.
const windowCountPerDay = 24*60*2 + 1

func getCodesFrom(display *testkit.Client, fromWindow int64) api.DisplayCodes {
	return testkit.Decode[api.DisplayCodes](display.Get(fmt.Sprint("/display/codes?fromWindow=", fromWindow)), http.StatusOK)
}

func TestCodesCoverTheNext24Hours(t *testing.T) {
	f := newFixture(t)

	session, _ := f.startDisplay("Gate")

	require.Equal(t, testkit.StartTime.Unix()/30, session.Codes.FirstWindow)
	require.Len(t, session.Codes.Macs, windowCountPerDay)
	for index, actual := range session.Codes.Macs {
		window := session.Codes.FirstWindow + int64(index)
		require.Equal(t, qrcode.ComputeMAC(f.organisation.QRSecret, f.organisation.ID, f.site.ID, window), actual)
	}
}

func TestFromWindowReturnsOnlyTheMissingCodes(t *testing.T) {
	f := newFixture(t)
	session, display := f.startDisplay("Gate")
	firstMissingWindow := session.Codes.FirstWindow + windowCountPerDay
	require.Empty(t, getCodesFrom(display, firstMissingWindow).Macs)
	f.Clock.Advance(time.Minute)

	codes := getCodesFrom(display, firstMissingWindow)

	require.Equal(t, firstMissingWindow, codes.FirstWindow)
	require.Len(t, codes.Macs, 2)
}

func TestFromWindowCannotReachThePastOrBeyond24Hours(t *testing.T) {
	session, display := newFixture(t).startDisplay("Gate")

	for _, fromWindow := range []int64{0, session.Codes.FirstWindow - 1, session.Codes.FirstWindow + windowCountPerDay + 1, 1<<53 - 1} {
		require.Equal(t, session.Codes, getCodesFrom(display, fromWindow))
	}
}

func TestOffsetsIncludeADaylightSavingChangeWithin24Hours(t *testing.T) {
	f := newFixture(t, func(site *model.Site) { site.TimeZone = "Europe/Berlin" })
	changeTime := time.Date(2027, time.March, 28, 1, 0, 0, 0, time.UTC)

	f.Clock.Set(changeTime.Add(-25 * time.Hour))
	earlySession, _ := f.startDisplay("Gate")
	require.Equal(t, []api.UtcOffset{{From: f.Clock.Now(), Minutes: 60}}, earlySession.Codes.UtcOffsets)

	f.Clock.Set(changeTime.Add(-23 * time.Hour))
	lateSession, _ := f.startDisplay("Gate")
	require.Equal(t, []api.UtcOffset{{From: f.Clock.Now(), Minutes: 60}, {From: changeTime, Minutes: 120}}, lateSession.Codes.UtcOffsets)
}
