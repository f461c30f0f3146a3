// Package mailtext renders the mail that users receive, in their language.
package mailtext

import (
	"embed"
	"fmt"
	"strings"
	"text/template"
	"time"

	"shiftmark/server/api"
)

// Each file defines the templates <kind>.subject and <kind>.body for the language in its name.
//
//go:embed templates/*.tmpl
var templateFiles embed.FS

var templatesByLanguage = map[api.Language]*template.Template{
	api.LanguageEn: parseTemplates("en"),
	api.LanguageEs: parseTemplates("es"),
	api.LanguageDe: parseTemplates("de"),
	api.LanguageTr: parseTemplates("tr"),
}

// Text is the subject and the plain-text body of one mail.
type Text struct {
	Subject string
	Body    string
}

// RenderApproval returns the mail that tells a user that their registration was approved.
func RenderApproval(language api.Language, fullName, orgName string) (Text, error) {
	return render(language, "approval", map[string]any{"FullName": fullName, "OrgName": orgName})
}

// RenderResetCode returns the mail that carries a password reset code. It names nobody: anyone can register another
// person's address and request this mail, so it must not carry text that they chose.
func RenderResetCode(language api.Language, code string, lifetime time.Duration) (Text, error) {
	return render(language, "resetCode", map[string]any{"Code": code, "Minutes": int(lifetime.Minutes())})
}

func render(language api.Language, kind string, values map[string]any) (Text, error) {
	templates, ok := templatesByLanguage[language]
	if !ok {
		return Text{}, fmt.Errorf("no mail templates for language %q", language)
	}
	var subject, body strings.Builder
	if err := templates.ExecuteTemplate(&subject, kind+".subject", values); err != nil {
		return Text{}, err
	}
	if err := templates.ExecuteTemplate(&body, kind+".body", values); err != nil {
		return Text{}, err
	}
	return Text{Subject: subject.String(), Body: body.String()}, nil
}

func parseTemplates(language string) *template.Template {
	return template.Must(template.New(language).Option("missingkey=error").ParseFS(templateFiles, "templates/"+language+".tmpl"))
}
