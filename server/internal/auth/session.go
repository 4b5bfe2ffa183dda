package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"snaglens/server/internal/apierror"
	"snaglens/server/internal/model"
)

const sessionLifetime = 30 * 24 * time.Hour

// Identity is the authenticated caller of a request.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Authenticate returns the identity that token proves, or a 401. A database failure is not a 401,
// which would sign the user out.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return []byte(s.jwtKey), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return Identity{}, apierror.ErrUnauthorised
	}
	var identity Identity
	err = s.db.WithContext(ctx).Raw(`SELECT id, user_id FROM sessions WHERE id = ?`, claims.ID).
		Row().Scan(&identity.SessionID, &identity.UserID)
	if errors.Is(err, sql.ErrNoRows) {
		return Identity{}, apierror.ErrUnauthorised
	}
	if err != nil {
		return Identity{}, fmt.Errorf("find session: %w", err)
	}
	return identity, nil
}

// RefreshSession extends the caller's session and returns a JWT with the new expiry. Earlier JWTs
// stay valid until their own expiry, so a lost response does not sign the device out.
func (s *Service) RefreshSession(ctx context.Context, identity Identity) (string, error) {
	session := model.Session{ID: identity.SessionID, UserID: identity.UserID, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := s.db.WithContext(ctx).Select("expires_at").Updates(&session).Error; err != nil {
		return "", fmt.Errorf("extend session: %w", err)
	}
	return s.signToken(session)
}

// SignOut ends the caller's session.
func (s *Service) SignOut(ctx context.Context, identity Identity) error {
	return s.db.WithContext(ctx).Delete(&model.Session{ID: identity.SessionID}).Error
}

func (s *Service) signToken(session model.Session) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.UserID.String(),
		IssuedAt:  jwt.NewNumericDate(s.now()),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString([]byte(s.jwtKey))
}
