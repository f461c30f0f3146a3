package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/internal/geo"
	"shiftmark/server/internal/vectortest"
)

type vector struct {
	Name string
	Site struct {
		geo.Point
		RadiusM int
	}
	Fix struct {
		geo.Point
		AccuracyM float64
	}
	Expected struct {
		DistanceM float64
		Inside    bool
	}
}

func TestVectors(t *testing.T) {
	for _, testCase := range vectortest.LoadCases[vector](t, "distance.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			distanceM := geo.ComputeDistance(testCase.Site.Point, testCase.Fix.Point)

			assert.InDelta(t, testCase.Expected.DistanceM, distanceM, 0.1)
			assert.Equal(t, testCase.Expected.Inside, geo.IsInsideArea(distanceM, testCase.Fix.AccuracyM, testCase.Site.RadiusM))
		})
	}
}

func TestAntipodalPointsAreHalfACircumferenceApart(t *testing.T) {
	distanceM := geo.ComputeDistance(geo.Point{Lat: 41.008235, Lng: 29}, geo.Point{Lat: -41.008235, Lng: -151})

	assert.InDelta(t, 20_015_086.8, distanceM, 1)
}
