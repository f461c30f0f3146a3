package httpapi_test

import (
	"encoding/base64"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

func TestLosingAccessClosesTheSocketOnAnotherInstance(t *testing.T) {
	server := testkit.StartServer(t)
	otherInstance := server.StartInstance()
	organisation := server.CreateOrganisation()
	sparePublicKey := base64.StdEncoding.EncodeToString(server.CreateUser(organisation).Device.PublicKey)
	admin := server.CreateAdmin(organisation)
	removeAccessByName := map[string]func(user *testkit.User){
		"disabling": func(user *testkit.User) {
			admin.Patch("/people/"+user.ID, api.PersonUpdate{Status: new(api.AssignableStatusDisabled)}).RequireStatus(http.StatusOK)
		},
		"demoting": func(user *testkit.User) {
			admin.Patch("/people/"+user.ID, api.PersonUpdate{Role: new(api.RoleEmployee)}).RequireStatus(http.StatusOK)
		},
		"signing out": func(user *testkit.User) {
			user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
		},
		"changing the password in another session": func(user *testkit.User) {
			request := api.PasswordChangeRequest{CurrentPassword: testkit.Password, NewPassword: "another password"}
			server.SignIn(user, nil).Post("/me/password", request).RequireStatus(http.StatusNoContent)
		},
		"replacing the device": func(user *testkit.User) {
			code := testkit.Decode[api.OneTimeCode](admin.Post("/people/"+user.ID+"/transfer-code", nil), http.StatusCreated).Code
			device := api.DeviceRegistration{PublicKey: sparePublicKey, InstallationID: uuid.NewString(), Platform: api.PlatformAndroid}
			server.SignIn(user, nil).Post("/devices/transfer", api.TransferRequest{Code: code, Device: device}).RequireStatus(http.StatusOK)
		},
	}
	for name, removeAccess := range removeAccessByName {
		t.Log(name)
		user := server.CreateAdmin(organisation)
		socket := otherInstance.NewClient(user.Token).OpenSocket()

		removeAccess(user)

		socket.RequireClosed()
	}
}
