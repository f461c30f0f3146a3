package identifier_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/identifier"
)

func TestIDsAreDistinctAndHaveTwelveLowercaseCharacters(t *testing.T) {
	seenIDs := map[string]bool{}
	for range 1000 {
		id := identifier.NewID()
		require.Regexp(t, `^[a-z0-9]{12}$`, id)
		seenIDs[id] = true
	}
	require.Len(t, seenIDs, 1000)
}

func TestCodeHasNoLookAlikeCharacters(t *testing.T) {
	require.Regexp(t, `^[A-HJKMNP-Z2-9]{1000}$`, identifier.NewCode(1000))
}

func TestNormaliseCodeIgnoresCaseSpacesAndDashes(t *testing.T) {
	for _, input := range []string{"K7M2Q9XA", " k7m2-q9xa\n", "K7M2\u00a0Q9XA", "k7m2–q9xa"} {
		require.Equal(t, "K7M2Q9XA", identifier.NormaliseCode(input))
	}
}
