package main

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/app"
	"shiftmark/server/internal/clock/clocktest"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/search"
)

type clockState struct {
	Now time.Time `json:"now"`
}

type clockAdvance struct {
	Ms int64 `json:"ms"`
}

type organisationRequest struct {
	Name  string
	Admin struct{ FullName, Email, EmployeeNo, Password string }
}

type createdOrganisation struct {
	ID       string `json:"id"`
	Code     string `json:"code"`
	AdminID  string `json:"adminId"`
	QRSecret string `json:"qrSecret"`
}

// newControlHandler serves the /test routes and passes every other request to the API.
func newControlHandler(instance *app.App, testClock *clocktest.Clock) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", instance.Router)
	mux.Handle("PUT /test/clock", handleJSON(http.StatusOK, func(_ context.Context, state clockState) (any, error) {
		if state.Now.IsZero() {
			return nil, errors.New("now is required")
		}
		testClock.Set(state.Now)
		return clockState{Now: testClock.Now()}, nil
	}))
	mux.Handle("POST /test/clock/advance", handleJSON(http.StatusOK, func(_ context.Context, advance clockAdvance) (any, error) {
		testClock.Advance(time.Duration(advance.Ms) * time.Millisecond)
		return clockState{Now: testClock.Now()}, nil
	}))
	mux.Handle("DELETE /test/clock", handleJSON(http.StatusOK, func(context.Context, struct{}) (any, error) {
		testClock.Reset()
		return clockState{Now: testClock.Now()}, nil
	}))
	mux.Handle("POST /test/organisations", handleJSON(http.StatusCreated, func(ctx context.Context, request organisationRequest) (any, error) {
		return createOrganisation(ctx, instance, request)
	}))
	return mux
}

func handleJSON[Input any](status int, handle func(context.Context, Input) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, request *http.Request) {
		var input Input
		if request.ContentLength != 0 {
			if err := json.NewDecoder(request.Body).Decode(&input); err != nil {
				http.Error(w, err.Error(), http.StatusBadRequest)
				return
			}
		}
		output, err := handle(request.Context(), input)
		if err != nil {
			http.Error(w, err.Error(), http.StatusUnprocessableEntity)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		w.WriteHeader(status)
		_ = json.NewEncoder(w).Encode(output) // It fails only when the client has disconnected.
	}
}

func createOrganisation(ctx context.Context, instance *app.App, request organisationRequest) (createdOrganisation, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(request.Admin.Password), instance.BcryptCost)
	if err != nil {
		return createdOrganisation{}, err
	}
	organisation := model.Organisation{ID: identifier.NewID(), Name: request.Name, Code: identifier.NewCode(6), QRSecret: []byte(rand.Text())}
	admin := model.User{
		ID: identifier.NewID(), OrgID: organisation.ID, FullName: request.Admin.FullName, SortName: search.Fold(request.Admin.FullName),
		Email: new(strings.ToLower(request.Admin.Email)), EmployeeNo: request.Admin.EmployeeNo, PasswordHash: new(string(passwordHash)),
		Role: api.RoleAdmin, Status: api.UserStatusActive,
	}
	err = instance.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&organisation).Error; err != nil {
			return err
		}
		return tx.Create(&admin).Error
	})
	return createdOrganisation{
		ID: organisation.ID, Code: organisation.Code, AdminID: admin.ID, QRSecret: hex.EncodeToString(organisation.QRSecret),
	}, err
}
