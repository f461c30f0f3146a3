package model

import "time"

// Site is a row of sites.
type Site struct {
	ID          string
	OrgID       string
	Name        string
	SortName    string
	Lat         float64
	Lng         float64
	RadiusM     int
	RotationSec int
	TimeZone    string
	CreatedAt   time.Time
	DeletedAt   *time.Time
}

// SiteVersion is a row of site_versions.
type SiteVersion struct {
	ID          int64
	SiteID      string
	Lat         float64
	Lng         float64
	RadiusM     int
	RotationSec int
	ReplacedAt  time.Time
}

// Display is a row of displays.
type Display struct {
	ID            string
	SiteID        string
	Name          string
	CreatedAt     time.Time
	LastContactAt time.Time
	RevokedAt     *time.Time
}
