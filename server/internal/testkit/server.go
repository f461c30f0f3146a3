// Package testkit runs the server in the test's process, against a PostgreSQL database of its own.
package testkit

import (
	"bytes"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"shiftmark/server/internal/app"
	"shiftmark/server/internal/clock/clocktest"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/job"
)

// StartTime is the time at which a server's clock is stopped initially, a Wednesday.
var StartTime = time.Date(2027, time.January, 13, 8, 0, 0, 0, time.UTC)

// Server is an instance that listens on loopback until the test ends. It runs no job by itself.
type Server struct {
	*app.App
	URL   string
	Clock *clocktest.Clock

	t          testing.TB
	httpServer *httptest.Server
	log        *logBuffer
}

// StartServer starts an instance on a new database. Each of options edits the configuration first.
func StartServer(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	cfg, err := config.Load([]string{
		"DATABASE_URL=" + CreateDatabase(t),
		"DATABASE_POOL_SIZE=4", // Test packages run in parallel and share PostgreSQL's 100 connections.
		"TOKEN_SECRET=a-secret-that-only-the-go-tests-use",
		"LISTEN_ADDRESS=127.0.0.1:0",
	})
	require.NoError(t, err)
	applyEdits(&cfg, options)
	testClock := &clocktest.Clock{}
	testClock.Set(StartTime)
	return startInstance(t, cfg, testClock)
}

// EnableMail is an option that makes the outbox store messages. Nothing is sent unless the test runs the job.
func EnableMail(cfg *config.Config) {
	cfg.SMTP = config.SMTP{Address: "127.0.0.1:0", From: "Shiftmark <shiftmark@example.com>"}
}

// StartInstance starts another instance with the same database, configuration and clock.
func (s *Server) StartInstance() *Server {
	s.t.Helper()
	return startInstance(s.t, s.Config, s.Clock)
}

// RunJob runs the scheduled job with this name once.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	jobs := s.ListJobs()
	index := slices.IndexFunc(jobs, func(candidate job.Job) bool { return candidate.Name == name })
	require.NotEqual(s.t, -1, index, "no job is named %s", name)
	require.NoError(s.t, jobs[index].Run(s.t.Context()))
}

// ReadLog returns the JSON lines that the instance has logged.
func (s *Server) ReadLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.content.String()
}

func startInstance(t testing.TB, cfg config.Config, testClock *clocktest.Clock) *Server {
	t.Helper()
	log := &logBuffer{}
	instance, err := app.New(t.Context(), cfg, app.Options{Clock: testClock, LogOutput: log, BcryptCost: bcrypt.MinCost})
	require.NoError(t, err)
	httpServer := httptest.NewServer(instance.Router)
	server := &Server{App: instance, URL: httpServer.URL, Clock: testClock, t: t, httpServer: httpServer, log: log}
	t.Cleanup(func() {
		httpServer.Close()
		require.NoError(t, instance.Close())
		if t.Failed() {
			server.printLoggedErrors()
		}
	})
	return server
}

func (s *Server) printLoggedErrors() {
	for line := range bytes.Lines([]byte(s.ReadLog())) {
		if bytes.Contains(line, []byte(`"level":"ERROR"`)) {
			s.t.Logf("server log: %s", line)
		}
	}
}

func applyEdits[T any](value *T, edits []func(*T)) {
	for _, edit := range edits {
		edit(value)
	}
}

type logBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(data)
}
