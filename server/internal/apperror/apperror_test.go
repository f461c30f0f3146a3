package apperror_test

import (
	"net/http"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
)

func TestEveryCodeHasTheStatusThatTheDocumentStates(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	schema := document.Components.Schemas["ErrorCode"].Value

	for _, code := range schema.Enum {
		expected := strconv.Itoa(http.StatusUnprocessableEntity)
		if match := regexp.MustCompile("(\\d{3}): [^.]*`" + code.(string) + "`").FindStringSubmatch(schema.Description); match != nil {
			expected = match[1]
		}
		assert.Equal(t, expected, strconv.Itoa(apperror.GetStatus(api.ErrorCode(code.(string)))), code)
	}
}

func TestRetryAfterIsRoundedUpToAtLeastOneSecond(t *testing.T) {
	for delay, expected := range map[time.Duration]int{0: 1, 1001 * time.Millisecond: 2, time.Minute: 60} {
		actual := apperror.New(api.ErrorCodeTooManyAttempts, "locked").WithRetryAfter(delay).Detail.RetryAfterSec
		assert.Equal(t, expected, *actual)
	}
}
