package testkit

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"shiftmark/server/api"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/search"
)

// Password is the password of every user that CreateUser inserts.
const Password = "correct horse battery"

// User is a stored user who is signed in on their own device.
type User struct {
	model.User
	*Client
	Device     model.Device
	PrivateKey *ecdsa.PrivateKey
}

// CreateOrganisation inserts an organisation with the default settings, after applying edits.
func (s *Server) CreateOrganisation(edits ...func(*model.Organisation)) model.Organisation {
	s.t.Helper()
	organisation := model.Organisation{
		ID: identifier.NewID(), Name: "Northwind", Code: identifier.NewCode(6), QRSecret: []byte(rand.Text()),
	}
	applyEdits(&organisation, edits)
	s.Insert(&organisation)
	return organisation
}

// CreateUser inserts an active employee, after applying edits, with a device and a session that is bound to it.
func (s *Server) CreateUser(organisation model.Organisation, edits ...func(*model.User)) *User {
	s.t.Helper()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), s.BcryptCost)
	require.NoError(s.t, err)
	id := identifier.NewID()
	user := &User{User: model.User{
		ID: id, OrgID: organisation.ID, FullName: "Person " + id, Email: new(id + "@example.com"), EmployeeNo: id,
		PasswordHash: new(string(passwordHash)), Role: api.RoleEmployee, Status: api.UserStatusActive,
	}}
	applyEdits(&user.User, edits)
	user.SortName = search.Fold(user.FullName)
	s.Insert(&user.User)

	user.PrivateKey, err = ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(s.t, err)
	publicKey, err := user.PrivateKey.PublicKey.Bytes()
	require.NoError(s.t, err)
	user.Device = model.Device{
		ID: identifier.NewID(), UserID: user.ID, PublicKey: publicKey, InstallationID: uuid.NewString(),
		Platform: api.PlatformIos, RegisteredAt: s.Clock.Now(),
	}
	s.Insert(&user.Device)
	user.Client = s.SignIn(user, &user.Device.ID)
	return user
}

// CreateAdmin is CreateUser with the administrator role.
func (s *Server) CreateAdmin(organisation model.Organisation, edits ...func(*model.User)) *User {
	s.t.Helper()
	return s.CreateUser(organisation, func(user *model.User) {
		user.Role = api.RoleAdmin
		applyEdits(user, edits)
	})
}

// CreateSite inserts a site, after applying edits. It has existed for a year, so that past scans can name it.
func (s *Server) CreateSite(organisation model.Organisation, edits ...func(*model.Site)) model.Site {
	s.t.Helper()
	site := model.Site{
		ID: identifier.NewID(), OrgID: organisation.ID, Name: "Warehouse", Lat: 41.0082, Lng: 28.9784,
		RadiusM: 100, RotationSec: 30, TimeZone: "UTC", CreatedAt: s.Clock.Now().AddDate(-1, 0, 0),
	}
	applyEdits(&site, edits)
	site.SortName = search.Fold(site.Name)
	s.Insert(&site)
	return site
}

// SignIn starts another session of user. A nil deviceID stands for a phone that is not theirs.
func (s *Server) SignIn(user *User, deviceID *string) *Client {
	s.t.Helper()
	sessionID, token, err := s.Auth.StartSession(s.DB, user.ID, deviceID)
	require.NoError(s.t, err)
	return &Client{Token: token, SessionID: sessionID, server: s}
}

// Insert stores a pointer to a model struct, or to a slice of them.
func (s *Server) Insert(rows any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Create(rows).Error)
}

// Exec runs a SQL statement.
func (s *Server) Exec(statement string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(statement, arguments...).Error)
}
