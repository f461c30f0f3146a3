package mailtext_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/mailtext"
)

// listLanguages returns the languages that the API accepts, so that a new one fails these tests until it has templates.
func listLanguages(t *testing.T) []api.Language {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var languages []api.Language
	for _, value := range document.Components.Schemas["Language"].Value.Enum {
		languages = append(languages, api.Language(value.(string)))
	}
	require.NotEmpty(t, languages)
	return languages
}

func TestApprovalNamesThePersonAndOrganisationInEveryLanguage(t *testing.T) {
	for _, language := range listLanguages(t) {
		text, err := mailtext.RenderApproval(language, "Işıl O'Neil", "Smith & {{.Code}}")

		require.NoError(t, err)
		assert.Contains(t, text.Subject, "Shiftmark")
		assert.Contains(t, text.Body, "Işıl O'Neil")
		assert.Contains(t, text.Body, "Smith & {{.Code}}")
	}
}

func TestResetMailHasTheCodeAndItsLifetimeInEveryLanguage(t *testing.T) {
	for _, language := range listLanguages(t) {
		text, err := mailtext.RenderResetCode(language, "ABCD2345", time.Hour)

		require.NoError(t, err)
		assert.Contains(t, text.Subject, "Shiftmark")
		assert.Contains(t, text.Body, "\nABCD2345\n")
		assert.Contains(t, text.Body, " 60 ")
	}
}
