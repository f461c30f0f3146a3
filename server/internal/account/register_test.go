package account_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

func TestRegisterCreatesAPendingEmployeeBoundToThePhone(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := workplace.NewRegistration(workplace.Organisation)

	session := testkit.Decode[api.Session](workplace.Register(request), http.StatusCreated)

	assert.Equal(t, api.UserStatusPending, session.Me.Status)
	assert.Equal(t, api.RoleEmployee, session.Me.Role)
	assert.Equal(t, workplace.Organisation.ID, session.Me.OrgID)
	assert.Equal(t, api.DeviceStateBound, session.Me.DeviceState)
	assert.Equal(t, &request.Device.PublicKey, session.Me.ActivePublicKey)
	assert.Equal(t, session.Me, workplace.NewClient(session.Token).GetMe())
}

func TestRegisterNormalisesTypedValues(t *testing.T) {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation(func(row *model.Organisation) { row.Code = "ABC234" })
	request := server.NewRegistration(organisation, func(request *api.RegisterRequest) {
		request.FullName, request.Email = " Işıl \n Öz ", "  Isil.Oz@Example.COM "
		request.EmployeeNo, request.OrgCode = " 0042", " abc-234"
	})

	me := testkit.Decode[api.Session](server.Register(request), http.StatusCreated).Me

	assert.Equal(t, []string{"Işıl Öz", "isil.oz@example.com", "0042"}, []string{me.FullName, me.Email, me.EmployeeNo})
}

func TestRegisterStoresTheLanguage(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := workplace.NewRegistration(workplace.Organisation)
	request.Language = new(api.LanguageTr)

	assert.Equal(t, api.LanguageTr, testkit.Decode[api.Session](workplace.Register(request), http.StatusCreated).Me.Language)
}

func TestRegisterNotifiesAdministrators(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	socket := workplace.Admin.OpenSocket()

	workplace.Register(workplace.NewRegistration(workplace.Organisation)).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.EventTypePeopleChanged, socket.ReadEvent())
}

func TestRegisterRefusesATakenAddressInAnyCase(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := workplace.NewRegistration(workplace.Organisation)
	request.Email = strings.ToUpper(*workplace.Employee.Email)

	workplace.Register(request).RequireError(api.ErrorCodeEmailTaken)
}

func TestRegisterWithAWrongCodeDoesNotRevealATakenAddress(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := workplace.NewRegistration(workplace.Organisation)
	request.Email, request.OrgCode = *workplace.Employee.Email, wrongCode

	workplace.Register(request).RequireError(api.ErrorCodeInvalidOrgCode)
}

func TestRegisterNamesTheInvalidField(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	pointOffTheCurve := base64.StdEncoding.EncodeToString(append([]byte{4}, make([]byte, 64)...))
	for field, edit := range map[string]func(*api.RegisterRequest){
		"fullName":         func(request *api.RegisterRequest) { request.FullName = "\u00a0" },
		"employeeNo":       func(request *api.RegisterRequest) { request.EmployeeNo = "\u2003" },
		"email":            func(request *api.RegisterRequest) { request.Email = "a,b@example.com" },
		"password":         func(request *api.RegisterRequest) { request.Password = strings.Repeat("ş", 37) },
		"device.publicKey": func(request *api.RegisterRequest) { request.Device.PublicKey = pointOffTheCurve },
	} {
		workplace.Register(workplace.NewRegistration(workplace.Organisation, edit)).RequireInvalidField(field)
	}
}

func TestConcurrentRegistrationsOfOneAddressCreateOneAccount(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	instances := []*testkit.Server{workplace.Server, workplace.StartInstance()}
	request := workplace.NewRegistration(workplace.Organisation)

	actual := testkit.CountOutcomes(8, func(index int) *testkit.Response { return instances[index%2].Register(request) })

	assert.Equal(t, map[string]int{"ok": 1, "email_taken": 7}, actual)
}
