package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/account"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/userinput"
)

const maxFailedAttemptCount = 5

var (
	errCodeInvalid = apierror.New(http.StatusBadRequest, api.ErrorCodeCodeInvalid, "That code or link isn't right. Check the e-mail and try again.")
	errCodeExpired = apierror.New(http.StatusBadRequest, api.ErrorCodeCodeExpired, "That code or link has expired or has been used. Ask for a new one.")
)

// VerifyCode exchanges a mailed code for a session. Whitespace in codeInput is ignored.
func (s *Service) VerifyCode(ctx context.Context, emailInput, codeInput string) (api.SignInResult, error) {
	email, err := userinput.ParseEmail(emailInput)
	if err != nil {
		return api.SignInResult{}, err
	}
	codeHash := s.hashCredential(strings.Join(strings.Fields(codeInput), ""))
	return s.redeemCode(ctx, email, func(code model.SignInCode) bool { return hmac.Equal(code.CodeHash, codeHash) })
}

// VerifyLink exchanges the token of a mailed link for a session.
func (s *Service) VerifyLink(ctx context.Context, linkToken string) (api.SignInResult, error) {
	var linkCode model.SignInCode
	err := s.db.WithContext(ctx).Take(&linkCode, "token_hash = ?", s.hashCredential(linkToken)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.SignInResult{}, errCodeInvalid
	}
	if err != nil {
		return api.SignInResult{}, fmt.Errorf("find sign-in link: %w", err)
	}
	return s.redeemCode(ctx, linkCode.Email, func(code model.SignInCode) bool { return code.ID == linkCode.ID })
}

func (s *Service) redeemCode(ctx context.Context, email string, isMatch func(model.SignInCode) bool) (api.SignInResult, error) {
	var result api.SignInResult
	// A rejection is kept apart from the transaction's error, so that the failed attempt commits.
	var rejection error
	err := s.writer.Transact(ctx, func(tx *database.Tx) error {
		if err := lockEmail(tx.DB, email); err != nil {
			return err
		}
		var codes []model.SignInCode
		if err := tx.Find(&codes, "email = ?", email).Error; err != nil {
			return err
		}
		usableCodes := slices.DeleteFunc(slices.Clone(codes), s.isUnusable)
		if index := slices.IndexFunc(usableCodes, isMatch); index >= 0 {
			var err error
			result, err = s.consumeCode(tx, usableCodes[index])
			return err
		}
		rejection = errCodeInvalid
		if slices.ContainsFunc(codes, isMatch) || (len(codes) > 0 && len(usableCodes) == 0) {
			rejection = errCodeExpired
		}
		// The guess was compared with every usable code, so it counts against each of them.
		return tx.Exec(`UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE email = ? AND expires_at > ?`, email, s.now()).Error
	})
	if err != nil {
		return api.SignInResult{}, fmt.Errorf("redeem sign-in code: %w", err)
	}
	return result, rejection
}

func (s *Service) isUnusable(code model.SignInCode) bool {
	return code.IsConsumed || code.FailedAttemptCount >= maxFailedAttemptCount || !s.now().Before(code.ExpiresAt)
}

func (s *Service) consumeCode(tx *database.Tx, code model.SignInCode) (api.SignInResult, error) {
	if err := tx.Model(&code).Update("is_consumed", true).Error; err != nil {
		return api.SignInResult{}, err
	}
	now := s.now()
	user, isNewUser, err := account.FindOrCreateUser(tx, code.Email, now)
	if err != nil {
		return api.SignInResult{}, err
	}
	session := model.Session{ID: uuid.New(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return api.SignInResult{}, err
	}
	token, err := s.signToken(session)
	return api.SignInResult{Token: token, User: account.ToAPIUser(user), IsNewUser: isNewUser}, err
}
