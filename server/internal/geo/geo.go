// Package geo decides whether a location fix lies in a work area.
package geo

import "math"

const earthRadiusM = 6_371_000

// Point is a position in degrees.
type Point struct {
	Lat, Lng float64
}

// ComputeDistance returns the haversine distance in metres.
func ComputeDistance(from, to Point) float64 {
	latSine := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	lngSine := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*lngSine*lngSine
	// Rounding can push antipodal points past 1, where Asin is NaN.
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// IsInsideArea reports whether the fix's circle of uncertainty reaches the area.
func IsInsideArea(distanceM, accuracyM float64, radiusM int) bool {
	return distanceM-accuracyM <= float64(radiusM)
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}
