package paging_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/paging"
)

type sortKey struct{ Name string }

func newSortKey(name string) sortKey {
	return sortKey{Name: name}
}

func TestCursorHoldsTheKeyOfThePagesLastRow(t *testing.T) {
	for _, name := range []string{"Işık", `\u0000`, `"?&/+`} {
		page, cursor := paging.Cut([]string{"first", name, "next"}, 2, newSortKey)
		actual, err := paging.DecodeCursor[sortKey](cursor)

		require.NoError(t, err)
		require.Equal(t, []string{"first", name}, page)
		require.Equal(t, &sortKey{Name: name}, actual)
	}
}

func TestExactlyFullPageHasNoCursor(t *testing.T) {
	_, cursor := paging.Cut([]string{"first", "second"}, 2, newSortKey)

	require.Nil(t, cursor)
}

func TestMalformedCursorIsAnInvalidRequest(t *testing.T) {
	for _, content := range []string{`{`, `{"Name":1}`, `{"Name":"\u0000"}`, `{"Name":"\\\u0000"}`} {
		_, err := paging.DecodeCursor[sortKey](new(base64.RawURLEncoding.EncodeToString([]byte(content))))

		require.True(t, apperror.HasCode(err, api.ErrorCodeInvalidRequest), content)
	}
}
