package device_test

import (
	"encoding/base64"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

// signInWithoutDevice returns a session of the administrator as create-org leaves them.
func signInWithoutDevice(workplace testkit.Workplace) *testkit.Client {
	workplace.Exec("DELETE FROM sessions WHERE user_id = ?", workplace.Admin.ID)
	workplace.Exec("DELETE FROM devices WHERE user_id = ?", workplace.Admin.ID)
	return workplace.SignIn(workplace.Admin, nil)
}

func TestFirstDeviceBindsTheCallingSession(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	client, phone := signInWithoutDevice(workplace), workplace.NewPhone()
	require.Equal(t, api.DeviceStateNone, client.GetMe().DeviceState)

	me := testkit.Decode[api.Me](client.Post("/devices", phone), http.StatusOK)

	assert.Equal(t, api.DeviceStateBound, me.DeviceState)
	assert.Equal(t, &phone.PublicKey, me.ActivePublicKey)
}

func TestFirstDeviceIsSafeToRetry(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	client, phone := signInWithoutDevice(workplace), workplace.NewPhone()
	expected := testkit.Decode[api.Me](client.Post("/devices", phone), http.StatusOK)

	assert.Equal(t, expected, testkit.Decode[api.Me](client.Post("/devices", phone), http.StatusOK))
}

func TestSecondDeviceNeedsATransferCode(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	workplace.SignIn(workplace.Employee, nil).Post("/devices", workplace.NewPhone()).RequireError(api.ErrorCodeTransferRequired)
}

func TestOneOfConcurrentFirstDevicesIsBound(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	client := signInWithoutDevice(workplace)

	actual := testkit.CountOutcomes(6, func(int) *testkit.Response { return client.Post("/devices", workplace.NewPhone()) })

	assert.Equal(t, map[string]int{"ok": 1, "transfer_required": 5}, actual)
}

func TestFirstDeviceRefusesAKeyOffTheCurve(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	phone := workplace.NewPhone()
	phone.PublicKey = base64.StdEncoding.EncodeToString(make([]byte, 65))

	signInWithoutDevice(workplace).Post("/devices", phone).RequireInvalidField("publicKey")
}
