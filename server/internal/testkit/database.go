package testkit

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/database"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/migrations"
)

const (
	defaultMaintenanceURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"
	databaseNamePrefix    = "shiftmark_test_"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := prepareTemplate()
	require.NoError(t, err)
	return cloneDatabase(t, templateName)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

// SetDatabaseAvailable refuses or allows connections to the server's database. Refusing also ends those that are open.
func (s *Server) SetDatabaseAvailable(isAvailable bool) {
	s.t.Helper()
	connectionConfig, err := pgx.ParseConfig(s.Config.Database.URL)
	require.NoError(s.t, err)
	name := connectionConfig.Database
	require.NoError(s.t, runMaintenanceStatement(fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", name, isAvailable)))
	if !isAvailable {
		err := runMaintenanceStatement("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", name)
		require.NoError(s.t, err)
	}
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := databaseNamePrefix + identifier.NewID()
	require.NoError(t, runMaintenanceStatement("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, runMaintenanceStatement("DROP DATABASE "+name+" WITH (FORCE)")) })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// prepareTemplate returns the name of a migrated database. The name holds a hash of the migrations, so test
// processes share the template and never use a stale one.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	name, err := computeTemplateName()
	if err != nil {
		return "", err
	}
	connection, err := connectForMaintenance(ctx)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var isPresent bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&isPresent)
	if err != nil || isPresent {
		return name, err
	}
	return name, buildTemplate(ctx, name)
})

// buildTemplate migrates under another name, so that an interrupted run leaves no incomplete template.
func buildTemplate(ctx context.Context, name string) error {
	draftName := name + "_draft"
	draftURL, err := buildDatabaseURL(draftName)
	if err != nil {
		return err
	}
	if err := runMaintenanceStatement("DROP DATABASE IF EXISTS " + draftName); err != nil {
		return err
	}
	if err := runMaintenanceStatement("CREATE DATABASE " + draftName + " TEMPLATE template0"); err != nil {
		return err
	}
	if _, err := database.Migrate(ctx, draftURL); err != nil {
		return err
	}
	return runMaintenanceStatement("ALTER DATABASE " + draftName + " RENAME TO " + name)
}

func computeTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%stemplate_%x", databaseNamePrefix, hash.Sum(nil)[:6]), nil
}

func runMaintenanceStatement(statement string, arguments ...any) error {
	ctx := context.Background()
	connection, err := connectForMaintenance(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement, arguments...)
	return err
}

func connectForMaintenance(ctx context.Context) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, getMaintenanceURL())
	if err != nil {
		return nil, fmt.Errorf("the tests need PostgreSQL; start it or set TEST_DATABASE_URL: %w", err)
	}
	return connection, nil
}

func getMaintenanceURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultMaintenanceURL)
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(getMaintenanceURL())
	if err != nil {
		return "", fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}
