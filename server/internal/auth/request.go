package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/blake2b"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/model"
	"snaglens/server/internal/ratelimit"
	"snaglens/server/internal/userinput"
)

const codeLifetime = 10 * time.Minute

var errMailFailed = apierror.New(http.StatusBadGateway, api.ErrorCodeMailFailed, "We couldn't send the e-mail. Check the address and try again.")

// RequestSignIn mails a code and a link to emailInput. Earlier codes stay valid until they expire,
// because mail can arrive late or out of order.
func (s *Service) RequestSignIn(ctx context.Context, emailInput, clientIP string) error {
	email, err := userinput.ParseEmail(emailInput)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	linkToken := rand.Text()
	now := s.now()
	signInCode := model.SignInCode{
		ID:            uuid.New(),
		Email:         email,
		CodeHash:      s.hashCredential(code),
		TokenHash:     s.hashCredential(linkToken),
		ClientNetwork: ratelimit.GetNetworkKey(clientIP),
		CreatedAt:     now,
		ExpiresAt:     now.Add(codeLifetime),
	}
	if err := s.insertWithinLimits(ctx, signInCode); err != nil {
		return err
	}

	// A disconnect must not abort the delivery: the mail may arrive anyway, and must then count.
	ctx = context.WithoutCancel(ctx)
	if err := s.mailer.Send(ctx, s.buildSignInMessage(email, code, linkToken)); err != nil {
		return errMailFailed.WithCause(errors.Join(err, s.withdrawCode(ctx, signInCode)))
	}
	return nil
}

// withdrawCode deletes a code whose mail failed, so that it counts towards no limit. A code with
// failed attempts stays: the request limits are what bounds the number of guesses.
func (s *Service) withdrawCode(ctx context.Context, signInCode model.SignInCode) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockEmail(tx, signInCode.Email); err != nil {
			return err
		}
		return tx.Delete(&signInCode, "failed_attempt_count = 0").Error
	})
}

func (s *Service) insertWithinLimits(ctx context.Context, signInCode model.SignInCode) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockEmail(tx, signInCode.Email); err != nil {
			return err
		}
		// The longest window comes first, so that Retry-After is not too early.
		for _, limit := range []struct {
			window ratelimit.Window
			filter model.SignInCode
		}{
			{s.limits.PerAddressDaily, model.SignInCode{Email: signInCode.Email}},
			{s.limits.PerNetwork, model.SignInCode{ClientNetwork: signInCode.ClientNetwork}},
			{s.limits.PerAddress, model.SignInCode{Email: signInCode.Email}},
		} {
			rows := tx.Model(&model.SignInCode{}).Where(limit.filter)
			if err := limit.window.Check(rows, signInCode.CreatedAt, "Too many codes were requested. Try again later."); err != nil {
				return err
			}
		}
		return tx.Create(&signInCode).Error
	})
}

func (s *Service) buildSignInMessage(email, code, linkToken string) mail.Message {
	return mail.Message{
		To:         email,
		Subject:    code + " is your Snaglens sign-in code",
		Heading:    "Sign in to Snaglens",
		Paragraphs: []string{"Enter this code in the app, or open the link below on your phone. It works once, within 10 minutes."},
		Code:       code,
		Action:     &mail.Action{Label: "Sign in on this phone", URL: s.publicURL + "/auth/link?token=" + linkToken},
		Footer:     "If you didn't ask to sign in, you can ignore this e-mail.",
	}
}

// hashCredential is keyed, so a copy of the database does not allow the million codes to be tried.
func (s *Service) hashCredential(credential string) []byte {
	hash := blake2b.Sum256(slices.Concat(s.codeKey, []byte(credential)))
	return hash[:]
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// lockEmail serialises the requests and verifications of one address until tx ends.
func lockEmail(tx *gorm.DB, email string) error {
	return tx.Exec(`SELECT pg_advisory_xact_lock(hashtextextended(?, 0))`, email).Error
}
