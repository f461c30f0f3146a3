// Package config reads and validates the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minTokenSecretLength        = 32
	minTokenSecretDistinctBytes = 10
)

// Database holds the settings of the PostgreSQL connection pool.
type Database struct {
	URL              string        `env:"DATABASE_URL,notEmpty"`
	PoolSize         int           `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	StatementTimeout time.Duration `env:"DATABASE_STATEMENT_TIMEOUT" envDefault:"30s"`
}

// SMTP holds the settings of the mail server. Without Address, no mail is queued or sent.
type SMTP struct {
	Address     string `env:"SMTP_ADDRESS"`
	From        string `env:"SMTP_FROM"`
	Username    string `env:"SMTP_USERNAME"`
	Password    string `env:"SMTP_PASSWORD"`
	ImplicitTLS bool   `env:"SMTP_IMPLICIT_TLS"`
}

// Config holds every setting of a server instance.
type Config struct {
	Database        Database
	SMTP            SMTP
	TokenSecret     string        `env:"TOKEN_SECRET,notEmpty"`
	ListenAddress   string        `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress  string        `env:"METRICS_ADDRESS"`
	TrustedProxies  []string      `env:"TRUSTED_PROXIES"`
	CORSOrigins     []string      `env:"CORS_ORIGINS"`
	LogLevel        slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	ShutdownTimeout time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"20s"`
}

// Load parses and validates the settings that serving needs. environ has the format of os.Environ.
func Load(environ []string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environ)})
	if err != nil {
		return Config{}, err
	}
	return cfg, errors.Join(cfg.Database.validate(), cfg.SMTP.validate(), validateTokenSecret(cfg.TokenSecret))
}

// LoadDatabase parses and validates only the database settings, for commands that serve no requests.
func LoadDatabase(environ []string) (Database, error) {
	cfg, err := env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environ)})
	if err != nil {
		return Database{}, err
	}
	return cfg, cfg.validate()
}

// IsEnabled reports whether a mail server is configured.
func (s SMTP) IsEnabled() bool {
	return s.Address != ""
}

func (d Database) validate() error {

	if d.PoolSize < 1 {
		return fmt.Errorf("DATABASE_POOL_SIZE must be at least 1, is %d", d.PoolSize)
	}
	if d.StatementTimeout < time.Millisecond {
		return fmt.Errorf("DATABASE_STATEMENT_TIMEOUT must be at least 1ms, is %s", d.StatementTimeout)
	}
	return nil
}

func (s SMTP) validate() error {
	if !s.IsEnabled() {
		return nil
	}
	if _, _, err := net.SplitHostPort(s.Address); err != nil {
		return fmt.Errorf("SMTP_ADDRESS must be host:port: %w", err)
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		return fmt.Errorf("SMTP_FROM must be an e-mail address when SMTP_ADDRESS is set: %w", err)
	}
	return nil
}

func validateTokenSecret(secret string) error {
	distinctBytes := map[byte]bool{}
	for _, character := range []byte(secret) {
		distinctBytes[character] = true
	}
	if len(secret) < minTokenSecretLength || len(distinctBytes) < minTokenSecretDistinctBytes {
		return fmt.Errorf("TOKEN_SECRET must be at least %d random characters; generate one with `openssl rand -base64 48`",
			minTokenSecretLength)
	}
	return nil
}
