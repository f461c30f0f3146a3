package main

import (
	"context"
	"encoding/hex"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"shiftmark/server/internal/account"
	"shiftmark/server/internal/app"
	"shiftmark/server/internal/clock/clocktest"
	"shiftmark/server/internal/operator"
)

type clockState struct {
	Now time.Time `json:"now"`
}

type clockAdvance struct {
	Ms int64 `json:"ms"`
}

type organisationRequest struct {
	Name  string
	Admin account.Profile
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
	mux.Handle(
		"POST /test/organisations",
		handleJSON(http.StatusCreated, func(ctx context.Context, request organisationRequest) (any, error) {
			return createOrganisation(ctx, instance, request)
		}),
	)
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
	created, err := operator.NewService(instance.DB, instance.BcryptCost).CreateOrganisation(ctx, request.Name, request.Admin)
	return createdOrganisation{
		ID:       created.Organisation.ID,
		Code:     created.Organisation.Code,
		AdminID:  created.Admin.ID,
		QRSecret: hex.EncodeToString(created.Organisation.QRSecret),
	}, err
}
