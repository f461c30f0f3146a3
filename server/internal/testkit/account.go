package testkit

import (
	"crypto/ecdh"
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
)

// NewPhone returns the registration of a phone with a new key and installation id.
func (s *Server) NewPhone() api.DeviceRegistration {
	s.t.Helper()
	privateKey, err := ecdh.P256().GenerateKey(rand.Reader)
	require.NoError(s.t, err)
	return api.DeviceRegistration{
		PublicKey:      base64.StdEncoding.EncodeToString(privateKey.PublicKey().Bytes()),
		InstallationID: uuid.NewString(), Platform: api.PlatformAndroid,
	}
}

// NewRegistration returns a valid request to join organisation, after applying edits.
func (s *Server) NewRegistration(organisation model.Organisation, edits ...func(*api.RegisterRequest)) api.RegisterRequest {
	s.t.Helper()
	id := identifier.NewID()
	request := api.RegisterRequest{
		FullName: "Person " + id, Email: id + "@example.com", EmployeeNo: id, Password: Password,
		OrgCode: organisation.Code, Device: s.NewPhone(),
	}
	applyEdits(&request, edits)
	return request
}

// Register sends a registration.
func (s *Server) Register(request api.RegisterRequest) *Response {
	return s.NewClient("").Post("/auth/register", request)
}

// Login sends a sign-in from a phone that names no installation.
func (s *Server) Login(email, password string) *Response {
	return s.NewClient("").Post("/auth/login", api.LoginRequest{Email: email, Password: password})
}

// GetMe returns the result of GET /me. It stops the test if the request is refused.
func (c *Client) GetMe() api.Me {
	c.server.t.Helper()
	return Decode[api.Me](c.Get("/me"), http.StatusOK)
}

// IssueCode issues a code for a person. kind is "transfer" or "reset".
func (c *Client) IssueCode(kind, userID string) string {
	c.server.t.Helper()
	return Decode[api.OneTimeCode](c.Post("/people/"+userID+"/"+kind+"-code", nil), http.StatusCreated).Code
}

// ListMail returns the messages in the outbox, oldest first.
func (s *Server) ListMail() []model.OutboxMessage {
	s.t.Helper()
	var messages []model.OutboxMessage
	require.NoError(s.t, s.DB.Order("id").Find(&messages).Error)
	return messages
}

// CountRows returns the number of rows in source, which is a table with an optional WHERE clause.
func (s *Server) CountRows(source string, arguments ...any) int {
	s.t.Helper()
	var count int
	require.NoError(s.t, s.DB.Raw("SELECT count(*) FROM "+source, arguments...).Scan(&count).Error)
	return count
}

// CountOutcomes calls send requestCount times at once. It counts the responses by error code, and successes as "ok".
func CountOutcomes(requestCount int, send func(index int) *Response) map[string]int {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()

	countsByOutcome := map[string]int{}
	for _, response := range responses {
		outcome := "ok"
		if response.Status/100 != 2 {
			var body api.ErrorBody
			require.NoError(response.t, json.Unmarshal(response.Body, &body))
			outcome = string(body.Error.Code)
		}
		countsByOutcome[outcome]++
	}
	return countsByOutcome
}

// ListAuditEntries returns the first page of the audit log, newest first.
func (c *Client) ListAuditEntries() []api.AuditEntry {
	c.server.t.Helper()
	return Decode[api.AuditPage](c.Get("/audit"), http.StatusOK).Items
}

// DeleteAccount has user ask for deletion and the calling administrator complete it.
func (c *Client) DeleteAccount(user *User) api.PersonDetail {
	c.server.t.Helper()
	user.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	response := c.Post("/people/"+user.ID+"/deletion", api.DeletionDecision{Decision: api.DecisionAccept})
	return Decode[api.PersonDetail](response, http.StatusOK)
}

// WithStatus is an edit that sets a user's status.
func WithStatus(status api.UserStatus) func(*model.User) {
	return func(user *model.User) { user.Status = status }
}

// WithName is an edit that sets a user's full name.
func WithName(fullName string) func(*model.User) {
	return func(user *model.User) { user.FullName = fullName }
}

// InsertOpenCorrection stores an undecided correction request of user.
func (s *Server) InsertOpenCorrection(user *User) {
	s.t.Helper()
	s.Insert(&model.Correction{
		ID: uuid.NewString(), OrgID: user.OrgID, UserID: user.ID, Status: api.CorrectionStatusOpen,
		WorkDate: StartTime, Changes: []api.ChangeSummary{}, Reason: "Forgot to scan",
	})
}
