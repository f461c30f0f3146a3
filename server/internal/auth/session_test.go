package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/testkit"
)

const day = 24 * time.Hour

func startWithAdmin(t *testing.T) (*testkit.Server, *testkit.User) {
	server := testkit.StartServer(t)
	return server, server.CreateAdmin(server.CreateOrganisation())
}

func TestOnlyASignedTokenWithAnExpiryIsAccepted(t *testing.T) {
	server, admin := startWithAdmin(t)
	secret, expiry := []byte(server.Config.TokenSecret), jwt.NewNumericDate(testkit.StartTime.Add(day))
	requestWith := func(method jwt.SigningMethod, key any, expiresAt *jwt.NumericDate) *testkit.Response {
		claims := auth.Claims{SessionID: admin.SessionID, RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: expiresAt}}
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return server.NewClient(token).Get("/sites")
	}

	requestWith(jwt.SigningMethodHS256, secret, expiry).RequireStatus(http.StatusOK)
	requestWith(jwt.SigningMethodHS256, secret, nil).RequireError(api.ErrorCodeUnauthenticated)
	requestWith(jwt.SigningMethodHS256, []byte("another secret"), expiry).RequireError(api.ErrorCodeUnauthenticated)
	requestWith(jwt.SigningMethodHS512, secret, expiry).RequireError(api.ErrorCodeUnauthenticated)
	requestWith(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, expiry).RequireError(api.ErrorCodeUnauthenticated)
}

func TestAccountChangeAppliesToTheNextRequest(t *testing.T) {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	path := "/sites/" + server.CreateSite(organisation).ID + "/displays"
	expectedCodeByStatement := map[string]api.ErrorCode{
		"UPDATE users SET role = 'employee' WHERE id = ?":                 api.ErrorCodeForbidden,
		"UPDATE users SET status = 'disabled' WHERE id = ?":               api.ErrorCodeAccountInactive,
		"UPDATE users SET status = 'deleted' WHERE id = ?":                api.ErrorCodeUnauthenticated,
		"UPDATE devices SET revoked_at = registered_at WHERE user_id = ?": api.ErrorCodeDeviceRevoked,
		"DELETE FROM sessions WHERE user_id = ?":                          api.ErrorCodeUnauthenticated,
	}
	for statement, expectedCode := range expectedCodeByStatement {
		admin := server.CreateAdmin(organisation)
		admin.Get(path).RequireStatus(http.StatusOK)

		server.Exec(statement, admin.ID)

		admin.Get(path).RequireError(expectedCode)
	}
}

func TestRecentTokenIsNotRenewed(t *testing.T) {
	server, admin := startWithAdmin(t)
	server.Clock.Advance(23 * time.Hour)

	require.Empty(t, admin.Get("/sites").RequireStatus(http.StatusOK).Header.Get("X-Session-Token"))
}

func TestRenewedTokenOutlivesTheOriginal(t *testing.T) {
	server, admin := startWithAdmin(t)
	server.Clock.Advance(89 * day)
	renewed := server.NewClient(admin.Get("/sites").Header.Get("X-Session-Token"))

	server.Clock.Advance(2 * day)
	server.RunJob("delete_expired_sessions")

	admin.Get("/sites").RequireError(api.ErrorCodeUnauthenticated)
	renewed.Get("/sites").RequireStatus(http.StatusOK)
}

func TestDisplayTokenIsRenewed(t *testing.T) {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	response := server.CreateAdmin(organisation).
		Post("/sites/"+server.CreateSite(organisation).ID+"/displays", api.DisplayRequest{Name: "Gate"})
	display := server.NewClient(testkit.Decode[api.DisplaySession](response, http.StatusCreated).Token)
	server.Clock.Advance(89 * day)
	display.Token = display.Get("/display/codes").Header.Get("X-Session-Token")

	server.Clock.Advance(2 * day)

	display.Get("/display/codes").RequireStatus(http.StatusOK)
}

func TestJobDeletesOnlyExpiredSessions(t *testing.T) {
	server, admin := startWithAdmin(t)
	server.Clock.Advance(91 * day)
	recent := server.SignIn(admin, nil)

	server.RunJob("delete_expired_sessions")

	var actual []string
	require.NoError(t, server.DB.Table("sessions").Pluck("id", &actual).Error)
	require.Equal(t, []string{recent.SessionID}, actual)
}

func TestEndOtherSessionsKeepsTheNamedOne(t *testing.T) {
	server, admin := startWithAdmin(t)
	otherSession := server.SignIn(admin, nil)

	require.NoError(t, auth.EndOtherSessions(server.DB, admin.ID, admin.SessionID))

	admin.Get("/sites").RequireStatus(http.StatusOK)
	otherSession.Get("/sites").RequireError(api.ErrorCodeUnauthenticated)
}
