// Command shiftmark runs the Shiftmark server and its operator commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"strings"
	"syscall"
)

type command struct {
	name    string
	summary string
	run     func(ctx context.Context, arguments []string, output io.Writer) error
}

func listCommands() []command {
	return []command{
		{"serve", "Apply pending migrations and serve the API", runServe},
		{"migrate", "Apply pending migrations", runMigrate},
		{"create-org", "Create an organisation and its first administrator", runCreateOrg},
		{"reset-password", "Set an account's password and end its sessions", runResetPassword},
		{"issue-transfer-code", "Issue a code that moves an account to a new phone", runIssueTransferCode},
	}
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal the default handling returns, so a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], os.Stdout); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "shiftmark:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) == 0 {
		return fmt.Errorf("no command given\n%s", formatUsage())
	}
	switch arguments[0] {
	case "help", "-h", "--help":
		_, err := fmt.Fprintln(output, formatUsage())
		return err
	}
	for _, command := range listCommands() {
		if command.name == arguments[0] {
			return command.run(ctx, arguments[1:], output)
		}
	}
	return fmt.Errorf("unknown command %q\n%s", arguments[0], formatUsage())
}

func formatUsage() string {
	lines := []string{"Usage: shiftmark COMMAND [FLAGS]", ""}
	for _, command := range listCommands() {
		lines = append(lines, fmt.Sprintf("  %-20s %s", command.name, command.summary))
	}
	return strings.Join(lines, "\n")
}

// parseFlags parses arguments and refuses positional ones, which no command takes.
func parseFlags(flags *flag.FlagSet, arguments []string) error {
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("%s: unexpected argument %q", flags.Name(), flags.Arg(0))
	}
	return nil
}
