package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"shiftmark/server/internal/clock"
)

const (
	tokenLifetime = 90 * 24 * time.Hour
	// renewalAge limits renewals, each of which writes to the database, to one per token and day.
	renewalAge = 24 * time.Hour
)

// Claims is the content of a token. It names one row of sessions or displays and nothing else, so that status, role
// and revocation always come from the database.
type Claims struct {
	SessionID string `json:"sessionId,omitempty"`
	DisplayID string `json:"displayId,omitempty"`
	jwt.RegisteredClaims
}

// Service issues and verifies tokens.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	secret []byte
	parser *jwt.Parser
}

// NewService returns a service that signs tokens with secret.
func NewService(db *gorm.DB, timeSource clock.Clock, secret string) *Service {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(timeSource.Now),
	)
	return &Service{db: db, clock: timeSource, secret: []byte(secret), parser: parser}
}

// VerifyToken checks the signature and expiry of token, without reading the database.
func (s *Service) VerifyToken(token string) (Claims, error) {
	var claims Claims
	if _, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil }); err != nil {
		return Claims{}, NewUnauthenticatedError()
	}
	return claims, nil
}

// IssueDisplayToken returns a token for a row of displays.
func (s *Service) IssueDisplayToken(displayID string) (string, error) {
	return s.signToken(Claims{DisplayID: displayID}, s.clock.Now().Add(tokenLifetime))
}

func (s *Service) signToken(claims Claims, expiresAt time.Time) (string, error) {
	claims.ExpiresAt = jwt.NewNumericDate(expiresAt)
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}
