package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/internal/search"
)

func TestFoldRemovesCaseAndDiacritics(t *testing.T) {
	for input, expected := range map[string]string{
		"IŞIK Yılmaz":       "isik yilmaz",
		"İpek Çağlar":       "ipek caglar",
		"José Muñoz":        "jose munoz",
		"Jose\u0301":        "jose",
		"Jürgen Groß":       "jurgen gross",
		"Łukasz Sørensen":   "lukasz sorensen",
		"  Mary   O’Brien ": "mary o'brien",
	} {
		assert.Equal(t, expected, search.Fold(input), input)
	}
}

func TestBuildPatternEscapesWildcards(t *testing.T) {
	assert.Equal(t, `%100\%\_\\%`, search.BuildPattern(` 100%_\ `))
}
