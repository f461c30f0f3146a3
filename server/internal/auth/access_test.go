package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
)

func TestAuthoriseAppliesEachAccessLevel(t *testing.T) {
	const (
		allowed   = api.ErrorCode("")
		forbidden = api.ErrorCodeForbidden
		inactive  = api.ErrorCodeAccountInactive
		revoked   = api.ErrorCodeDeviceRevoked
		unbound   = api.ErrorCodeDeviceUnbound
	)
	newUser := func(role api.Role, status api.UserStatus, deviceID *string, isDeviceRevoked bool) auth.Principal {
		return auth.Principal{SessionID: "session", Role: role, Status: status, DeviceID: deviceID, IsDeviceRevoked: isDeviceRevoked}
	}
	employee, admin, active, device := api.RoleEmployee, api.RoleAdmin, api.UserStatusActive, new("device")
	levels := [7]auth.Access{
		auth.AccessSession, auth.AccessApplicant, auth.AccessActive, auth.AccessMember, auth.AccessAdmin, auth.AccessDisplay, "misspelt",
	}
	cases := []struct {
		name      string
		principal auth.Principal
		expected  [7]api.ErrorCode
	}{
		{"pending", newUser(employee, api.UserStatusPending, device, false),
			[7]api.ErrorCode{allowed, allowed, inactive, inactive, inactive, forbidden, forbidden}},
		{"rejected", newUser(employee, api.UserStatusRejected, device, false),
			[7]api.ErrorCode{allowed, inactive, inactive, inactive, inactive, forbidden, forbidden}},
		{"disabled administrator", newUser(admin, api.UserStatusDisabled, device, false),
			[7]api.ErrorCode{allowed, inactive, inactive, inactive, inactive, forbidden, forbidden}},
		{"employee", newUser(employee, active, device, false),
			[7]api.ErrorCode{allowed, allowed, allowed, allowed, forbidden, forbidden, forbidden}},
		{"employee on another phone", newUser(employee, active, nil, false),
			[7]api.ErrorCode{allowed, allowed, allowed, unbound, forbidden, forbidden, forbidden}},
		{"administrator on another phone", newUser(admin, active, nil, false),
			[7]api.ErrorCode{allowed, allowed, allowed, allowed, allowed, forbidden, forbidden}},
		{"administrator on a revoked device", newUser(admin, active, device, true),
			[7]api.ErrorCode{allowed, revoked, revoked, revoked, revoked, forbidden, forbidden}},
		{"display", auth.Principal{DisplayID: "display"},
			[7]api.ErrorCode{forbidden, forbidden, forbidden, forbidden, forbidden, allowed, forbidden}},
	}
	for _, testCase := range cases {
		for index, level := range levels {
			err := auth.Authorise(testCase.principal, level)
			if expected := testCase.expected[index]; expected == allowed {
				assert.NoError(t, err, "%s at level %s", testCase.name, level)
			} else {
				assert.True(t, apperror.HasCode(err, expected),
					"%s at level %s: expected %s, actual %v", testCase.name, level, expected, err)
			}
		}
	}
}
