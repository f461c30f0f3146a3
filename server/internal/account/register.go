package account

import (
	"context"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/device"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/password"
	"shiftmark/server/internal/search"
	"shiftmark/server/internal/textinput"
)

// Profile is what a new user types.
type Profile struct {
	FullName   string
	Email      string
	EmployeeNo string
	Password   string
}

// BuildUser validates the profile and returns a pending employee who has no organisation or password hash yet.
func (p Profile) BuildUser() (model.User, error) {
	fullName, err := textinput.ParseLine("fullName", p.FullName)
	if err != nil {
		return model.User{}, err
	}
	email, err := textinput.ParseEmail("email", p.Email)
	if err != nil {
		return model.User{}, err
	}
	employeeNo, err := textinput.ParseLine("employeeNo", p.EmployeeNo)
	if err != nil {
		return model.User{}, err
	}
	if err := password.Validate("password", p.Password); err != nil {
		return model.User{}, err
	}
	return model.User{
		ID: identifier.NewID(), FullName: fullName, SortName: search.Fold(fullName), Email: &email, EmployeeNo: employeeNo,
		Role: api.RoleEmployee, Status: api.UserStatusPending, Language: api.LanguageEn,
	}, nil
}

// InsertUser stores user, or returns an email_taken error.
func InsertUser(tx *gorm.DB, user *model.User) error {
	err := tx.Create(user).Error
	if database.IsUniqueViolation(err, "users_email_key") {
		return apperror.New(api.ErrorCodeEmailTaken, "an account with this e-mail address exists").WithField("email")
	}
	return err
}

// Register creates a pending account with the calling phone as its device, and signs it in.
func (s *Service) Register(ctx context.Context, request api.RegisterRequest, clientAddress string) (api.Session, error) {
	profile := Profile{FullName: request.FullName, Email: request.Email, EmployeeNo: request.EmployeeNo, Password: request.Password}
	user, err := profile.BuildUser()
	if err != nil {
		return api.Session{}, err
	}
	if request.Language != nil {
		user.Language = *request.Language
	}
	phone, err := device.ParsePhone(request.Device, "device.publicKey")
	if err != nil {
		return api.Session{}, err
	}

	var session api.Session
	err = s.runAttempt(ctx, []attempt.Counter{addressLimit.NewAddressCounter(clientAddress)}, func(hasher password.Hasher) error {
		// The code is checked first, so that only someone who knows it can learn that an address is taken.
		employer, err := organisation.FindByCode(s.DB.WithContext(ctx), request.OrgCode)
		if err != nil {
			return err
		}
		passwordHash, err := hasher.Hash(request.Password)
		if err != nil {
			return err
		}
		user.OrgID, user.PasswordHash = employer.ID, &passwordHash
		session, err = s.saveRegistration(ctx, user, phone)
		return err
	})
	return session, err
}

func (s *Service) saveRegistration(ctx context.Context, user model.User, phone device.Phone) (session api.Session, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := InsertUser(tx, &user); err != nil {
			return err
		}
		deviceID, err := device.Insert(tx, user.ID, phone)
		if err != nil {
			return err
		}
		if session, err = s.startSession(tx, user.ID, &deviceID); err != nil {
			return err
		}
		return event.PublishToAdmins(tx, user.OrgID, api.EventTypePeopleChanged)
	})
	return session, err
}
