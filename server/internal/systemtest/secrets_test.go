package systemtest_test

import (
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/config"
	"shiftmark/server/internal/testkit"
)

var (
	secretOperationIDs = []string{
		"register", "login", "requestPasswordReset", "confirmPasswordReset", "changePassword", "setPushToken", "transferDevice",
		"streamEvents", "uploadRecord", "createSite", "updateSite", "startDisplay", "getDisplayCodes", "issueTransferCode",
		"issueResetCode", "replaceOrganisationCode",
	}
	secretProperties  = []string{"password", "currentPassword", "newPassword", "token", "code", "orgCode", "qrMac", "macs", "lat", "lng"}
	mailedCodePattern = regexp.MustCompile(`\b[A-Z2-9]{4}-?[A-Z2-9]{4}\b`)
)

type preparedRequest struct {
	operation operation
	client    *testkit.Client
	input     request
}

// journey has a valid request for each operation that receives or returns a secret, and collects those secrets.
type journey struct {
	*testkit.Server
	t        *testing.T
	requests []preparedRequest
	secrets  []string
}

func prepareJourney(t *testing.T) *journey {
	j := &journey{t: t}
	j.Server = testkit.StartServer(t, testkit.EnableMail, func(cfg *config.Config) { cfg.LogLevel = slog.LevelDebug })
	j.secrets = []string{j.Config.TokenSecret, "$2a$"} // The last is the prefix of every password hash.
	operations := loadOperations(t)
	for _, operationID := range secretOperationIDs {
		f := createFixture(t, j.Server)
		client, input := f.buildPermittedRequest(operations[operationID])
		j.requests = append(j.requests, preparedRequest{operation: operations[operationID], client: client, input: input})

		qrSecret := f.Organisation.QRSecret
		j.secrets = append(j.secrets, client.Token, string(qrSecret),
			hex.EncodeToString(qrSecret), base64.StdEncoding.EncodeToString(qrSecret))
		j.collectSecrets("", convertToTree(t, input.body))
	}
	return j
}

func (j *journey) collectSecrets(propertyName string, tree any) {
	switch value := tree.(type) {
	case object:
		for name, child := range value {
			j.collectSecrets(name, child)
		}
	case []any:
		for _, child := range value {
			j.collectSecrets(propertyName, child)
		}
	default:
		if slices.Contains(secretProperties, propertyName) {
			j.secrets = append(j.secrets, fmt.Sprint(value))
		}
	}
}

// sendRequests returns the number of responses with each status.
func (j *journey) sendRequests() map[int]int {
	countsByStatus := map[int]int{}
	for _, prepared := range j.requests {
		response := prepared.operation.sendRequest(prepared.client, prepared.input)
		countsByStatus[response.Status]++
		if isSuccess(response) && len(response.Body) > 0 {
			j.collectSecrets("", convertToTree(j.t, json.RawMessage(response.Body)))
		}
	}
	return countsByStatus
}

func (j *journey) findLoggedSecrets() []string {
	log := j.ReadLog()
	return slices.DeleteFunc(slices.Clone(j.secrets), func(secret string) bool { return !strings.Contains(log, secret) })
}

func TestSuccessfulRequestsLogNoSecret(t *testing.T) {
	t.Parallel()
	j := prepareJourney(t)

	for status := range j.sendRequests() {
		require.Less(t, status, http.StatusMultipleChoices)
	}

	require.Contains(t, j.ReadLog(), `"route":"/devices/transfer"`)
	assert.Empty(t, j.findLoggedSecrets())
}

func TestFailedMailLogsNoCode(t *testing.T) {
	mailServer := testkit.StartMailServer(t)
	server := testkit.StartServer(t, mailServer.Configure)
	user := server.CreateUser(server.CreateOrganisation())
	user.Post("/auth/password-reset", object{"email": user.Email}).RequireStatus(http.StatusAccepted)
	code := mailedCodePattern.FindString(server.ListMail()[0].Body)
	mailServer.IsRefusing.Store(true)

	server.RunJob("send_mail")

	require.Contains(t, server.ReadLog(), "mail delivery failed")
	assert.NotContains(t, server.ReadLog(), code)
	assert.NotContains(t, server.ReadLog(), server.Config.SMTP.Password)
}

func TestRequestsDuringADatabaseOutageLogNoSecret(t *testing.T) {
	t.Parallel()
	j := prepareJourney(t)
	j.SetDatabaseAvailable(false)

	require.Equal(t, map[int]int{http.StatusServiceUnavailable: len(j.requests)}, j.sendRequests())

	require.Contains(t, j.ReadLog(), `"level":"ERROR"`)
	assert.Empty(t, j.findLoggedSecrets())
}

// The detail of PostgreSQL's error for a violated constraint quotes the whole row.
func TestFailedWritesLogNoSecret(t *testing.T) {
	t.Parallel()
	j := prepareJourney(t)
	for _, table := range []string{"organisations", "users", "sessions", "one_time_codes", "sites", "displays", "records"} {
		j.Exec("ALTER TABLE " + table + " ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID")
	}

	require.Greater(t, j.sendRequests()[http.StatusInternalServerError], len(j.requests)/2)

	require.Contains(t, j.ReadLog(), "refuse_writes")
	assert.Empty(t, j.findLoggedSecrets())
}
