// Package timezone converts between instants and the wall-clock time of a site.
package timezone

import (
	"fmt"
	"slices"
	"sync"
	"time"
	_ "time/tzdata" // The static binary must not depend on the host's zoneinfo.
)

// locations caches time.LoadLocation, which reads and parses the zone's file on every call.
var locations sync.Map

// Load returns the location with this IANA name.
func Load(name string) (*time.Location, error) {
	if location, isCached := locations.Load(name); isCached {
		return location.(*time.Location), nil
	}
	// time.LoadLocation reads these two as UTC and as the host's zone.
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locations.Store(name, location)
	return location, nil
}

// ApplyOffset returns instant in a fixed UTC offset.
func ApplyOffset(instant time.Time, offsetSec int) time.Time {
	return instant.In(time.FixedZone("", offsetSec))
}

// GetOffset returns the UTC offset of instant's location at that instant, in seconds.
func GetOffset(instant time.Time) int {
	_, offsetSec := instant.Zone()
	return offsetSec
}

// FindInstants returns, in order, the instants at which clocks in location show wallClock, which is given in UTC.
// There are none in an hour that daylight saving skips, and two in an hour that it repeats.
func FindInstants(wallClock time.Time, location *time.Location) []time.Time {
	var instants []time.Time
	for _, neighbour := range []time.Time{wallClock.AddDate(0, 0, -1), wallClock.AddDate(0, 0, 1)} {
		offsetSec := GetOffset(neighbour.In(location))
		instant := wallClock.Add(-time.Duration(offsetSec) * time.Second).In(location)
		if GetOffset(instant) == offsetSec && !slices.ContainsFunc(instants, instant.Equal) {
			instants = append(instants, instant)
		}
	}
	return instants
}
