package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/internal/event"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
)

const sessionPrincipalQuery = `
	SELECT users.org_id, sessions.id AS session_id, sessions.user_id, users.role, users.status, sessions.device_id,
		devices.revoked_at IS NOT NULL AS is_device_revoked
	FROM sessions
	JOIN users ON users.id = sessions.user_id
	LEFT JOIN devices ON devices.id = sessions.device_id
	WHERE sessions.id = ? AND users.status <> 'deleted'`

const displayPrincipalQuery = `
	SELECT sites.org_id, displays.id AS display_id, displays.site_id
	FROM displays
	JOIN sites ON sites.id = displays.site_id
	WHERE displays.id = ? AND displays.revoked_at IS NULL`

// StartSession stores a session of userID and returns its token. deviceID is nil on a phone that is not the user's.
func (s *Service) StartSession(tx *gorm.DB, userID string, deviceID *string) (sessionID, token string, err error) {
	now := s.clock.Now()
	session := model.Session{
		ID: identifier.NewID(), UserID: userID, DeviceID: deviceID, CreatedAt: now, ExpiresAt: now.Add(tokenLifetime),
	}
	if err := tx.Create(&session).Error; err != nil {
		return "", "", fmt.Errorf("insert session: %w", err)
	}
	token, err = s.signToken(Claims{SessionID: session.ID}, session.ExpiresAt)
	return session.ID, token, err
}

// LoadPrincipal reads the current state of the session or display that claims names.
func (s *Service) LoadPrincipal(ctx context.Context, claims Claims) (Principal, error) {
	query, id := sessionPrincipalQuery, claims.SessionID
	if claims.DisplayID != "" {
		query, id = displayPrincipalQuery, claims.DisplayID
	}
	var principal Principal
	result := s.db.WithContext(ctx).Raw(query, id).Scan(&principal)
	if result.Error != nil {
		return Principal{}, fmt.Errorf("read principal: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Principal{}, NewUnauthenticatedError()
	}
	return principal, nil
}

// RenewToken extends the session or display and returns a new token, or "" while the current one is recent.
func (s *Service) RenewToken(ctx context.Context, claims Claims) (string, error) {
	expiresAt := s.clock.Now().Add(tokenLifetime)
	if expiresAt.Sub(claims.ExpiresAt.Time) < renewalAge {
		return "", nil
	}
	if claims.SessionID != "" {
		err := s.db.WithContext(ctx).Exec(
			"UPDATE sessions SET expires_at = greatest(expires_at, ?) WHERE id = ?", expiresAt, claims.SessionID).Error
		if err != nil {
			return "", fmt.Errorf("extend session: %w", err)
		}
	}
	return s.signToken(claims, expiresAt)
}

// DeleteExpiredSessions deletes the sessions whose every token has expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM sessions WHERE expires_at < ?", s.clock.Now()).Error
}

// EndSession deletes the session of principal and closes the user's sockets.
func EndSession(tx *gorm.DB, principal Principal) error {
	if err := tx.Exec("DELETE FROM sessions WHERE id = ?", principal.SessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return event.Disconnect(tx, principal.UserID)
}

// EndOtherSessions deletes every session of userID but keptSessionID, which may be empty, and closes the user's sockets.
func EndOtherSessions(tx *gorm.DB, userID, keptSessionID string) error {
	if err := tx.Exec("DELETE FROM sessions WHERE user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return event.Disconnect(tx, userID)
}
