package main

import (
	"bufio"
	"context"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"
	"time"

	"shiftmark/server/internal/account"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/operator"
)

const (
	generatedPasswordLength = 16
	passwordStdinUsage      = "read the password from standard input; without this flag, one is generated and printed"
)

func runCreateOrg(ctx context.Context, arguments []string, output io.Writer) error {
	flags := flag.NewFlagSet("create-org", flag.ContinueOnError)
	name := flags.String("name", "", "the organisation's name (required)")
	var profile account.Profile
	flags.StringVar(&profile.FullName, "admin-name", "", "the first administrator's full name (required)")
	flags.StringVar(&profile.Email, "admin-email", "", "their e-mail address (required)")
	flags.StringVar(&profile.EmployeeNo, "admin-employee-no", "ADMIN", "their employee number")
	isPasswordOnStdin := flags.Bool("password-stdin", false, passwordStdinUsage)
	if err := parseRequiredFlags(flags, arguments, "name", "admin-name", "admin-email"); err != nil {
		return err
	}
	password, passwordNotice, err := obtainPassword(*isPasswordOnStdin)
	if err != nil {
		return err
	}
	profile.Password = password

	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	created, err := operator.NewService(pool.DB, bcryptCost).CreateOrganisation(ctx, *name, profile)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Organisation: %s\nOrganisation code: %s\nAdministrator: %s\n%s",
		created.Organisation.Name, created.Organisation.Code, *created.Admin.Email, passwordNotice)
	return err
}

func runResetPassword(ctx context.Context, arguments []string, output io.Writer) error {
	flags := flag.NewFlagSet("reset-password", flag.ContinueOnError)
	email := flags.String("email", "", "the account's e-mail address (required)")
	isPasswordOnStdin := flags.Bool("password-stdin", false, passwordStdinUsage)
	if err := parseRequiredFlags(flags, arguments, "email"); err != nil {
		return err
	}
	password, passwordNotice, err := obtainPassword(*isPasswordOnStdin)
	if err != nil {
		return err
	}

	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := operator.NewService(pool.DB, bcryptCost).ResetPassword(ctx, *email, password); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "The password is reset and the account's sessions have ended.\n%s", passwordNotice)
	return err
}

func runIssueTransferCode(ctx context.Context, arguments []string, output io.Writer) error {
	flags := flag.NewFlagSet("issue-transfer-code", flag.ContinueOnError)
	email := flags.String("email", "", "the account's e-mail address (required)")
	if err := parseRequiredFlags(flags, arguments, "email"); err != nil {
		return err
	}
	// The code's hash is keyed with TOKEN_SECRET, so this command needs the server's whole configuration.
	cfg, err := config.Load(os.Environ())
	if err != nil {
		return err
	}

	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	codes := onetimecode.NewStore(pool.DB, clock.System{}, cfg.TokenSecret)
	issued, err := operator.NewService(pool.DB, bcryptCost).IssueTransferCode(ctx, codes, *email)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Transfer code: %s\nValid until: %s\n", issued.Code, issued.ExpiresAt.Format(time.RFC3339))
	return err
}

func parseRequiredFlags(flags *flag.FlagSet, arguments []string, requiredNames ...string) error {
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}
	for _, name := range requiredNames {
		if flags.Lookup(name).Value.String() == "" {
			return fmt.Errorf("%s: --%s is required", flags.Name(), name)
		}
	}
	return nil
}

// obtainPassword returns the first line of standard input, or a generated password and the notice that prints it.
// No flag takes a password, because arguments are visible in the process list and the shell's history.
func obtainPassword(isOnStdin bool) (password, notice string, err error) {
	if !isOnStdin {
		password = strings.ToLower(identifier.NewCode(generatedPasswordLength))
		return password, "Password: " + password + "\nIt is shown only once. Change it in the app's Settings.\n", nil
	}
	scanner := bufio.NewScanner(os.Stdin)
	scanner.Scan()
	return scanner.Text(), "", scanner.Err()
}
