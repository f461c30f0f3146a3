// Package operator implements the commands of whoever runs the server. Their audit entries have no actor.
package operator

import (
	"context"
	"errors"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/account"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/password"
	"shiftmark/server/internal/people"
	"shiftmark/server/internal/textinput"
)

// Service implements the operator commands.
type Service struct {
	db      *gorm.DB
	hashers *password.Pool
}

// CreatedOrganisation is a new organisation and its first administrator.
type CreatedOrganisation struct {
	Organisation model.Organisation
	Admin        model.User
}

// NewService returns a service that hashes passwords at bcryptCost.
func NewService(db *gorm.DB, bcryptCost int) *Service {
	return &Service{db: db, hashers: password.NewPool(bcryptCost)}
}

// CreateOrganisation creates an organisation with an active administrator, who has no device yet.
func (s *Service) CreateOrganisation(ctx context.Context, name string, profile account.Profile) (CreatedOrganisation, error) {
	if err := validateLimits(name, profile); err != nil {
		return CreatedOrganisation{}, err
	}
	name, err := textinput.ParseLine("name", name)
	if err != nil {
		return CreatedOrganisation{}, err
	}
	admin, err := profile.BuildUser()
	if err != nil {
		return CreatedOrganisation{}, err
	}
	passwordHash, err := s.hashPassword(ctx, profile.Password)
	if err != nil {
		return CreatedOrganisation{}, err
	}
	admin.Role, admin.Status, admin.PasswordHash = api.RoleAdmin, api.UserStatusActive, &passwordHash

	var employer model.Organisation
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if employer, err = organisation.Insert(tx, name); err != nil {
			return err
		}
		admin.OrgID = employer.ID
		if err := account.InsertUser(tx, &admin); err != nil {
			return err
		}
		return audit.Append(tx, audit.Entry{OrgID: employer.ID, Action: api.AuditActionOrganisationCreated})
	})
	return CreatedOrganisation{Organisation: employer, Admin: admin}, err
}

// ResetPassword sets the password of the account with this e-mail address and ends its sessions.
func (s *Service) ResetPassword(ctx context.Context, email, newPassword string) error {
	if err := password.Validate("password", newPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(ctx, newPassword)
	if err != nil {
		return err
	}
	return s.runForUser(ctx, email, func(tx *gorm.DB, user model.User) error {
		if err := account.ReplacePassword(tx, user.ID, passwordHash, ""); err != nil {
			return err
		}
		return audit.Append(tx, audit.Entry{OrgID: user.OrgID, SubjectID: user.ID, Action: api.AuditActionPasswordResetByOperator})
	})
}

// IssueTransferCode issues a transfer code for the account with this e-mail address.
func (s *Service) IssueTransferCode(ctx context.Context, codes *onetimecode.Store, email string) (code api.OneTimeCode, err error) {
	err = s.runForUser(ctx, email, func(tx *gorm.DB, user model.User) error {
		code, err = people.TransferCode.Issue(tx, codes, "", user)
		return err
	})
	return code, err
}

func (s *Service) runForUser(ctx context.Context, email string, work func(*gorm.DB, model.User) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, isFound, err := account.LockUserByEmail(tx, textinput.NormaliseEmail(email))
		if err != nil {
			return err
		}
		if !isFound {
			return fmt.Errorf("no account has the e-mail address %q", email)
		}
		return work(tx, user)
	})
}

func (s *Service) hashPassword(ctx context.Context, plaintext string) (hash string, err error) {
	err = s.hashers.Run(ctx, func(hasher password.Hasher) error {
		hash, err = hasher.Hash(plaintext)
		return err
	})
	return hash, err
}

// validateLimits applies the API's schemas, which no middleware has applied to a command's input.
func validateLimits(name string, profile account.Profile) error {
	document, err := api.LoadDocument()
	if err != nil {
		return err
	}
	validate := func(field, schemaName, value string) error {
		err := document.Components.Schemas[schemaName].Value.VisitJSON(value)
		if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
			return apperror.NewInvalid(field, "is invalid: "+schemaError.Reason)
		}
		return err
	}
	return errors.Join(
		validate("name", "Name", name),
		validate("fullName", "Name", profile.FullName),
		validate("email", "Email", profile.Email),
		validate("employeeNo", "EmployeeNo", profile.EmployeeNo),
	)
}
