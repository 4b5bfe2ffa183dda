package account

import (
	"cmp"
	"errors"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/organisation"
)

const (
	firstOrganisationName = "My organisation"
	fallbackDisplayName   = "New member"
	maxDisplayNameLength  = 60
)

// FindOrCreateUser returns the account of email. It creates a missing one, with its first
// organisation. The caller serialises calls for one email.
func FindOrCreateUser(tx *database.Tx, email string, now time.Time) (user model.User, isCreated bool, err error) {
	err = tx.Clauses(database.LockForUpdate).Take(&user, "email = ? AND deleted_at IS NULL", email).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return user, false, err
	}
	user = model.User{
		ID:                   uuid.New(),
		Email:                email,
		DisplayName:          suggestDisplayName(email),
		ReceivesActivityMail: true,
		CreatedAt:            now.UTC().Truncate(time.Microsecond),
	}
	if err := tx.Create(&user).Error; err != nil {
		return model.User{}, false, err
	}
	_, err = organisation.CreateWithOwner(tx, firstOrganisationName, user, now)
	return user, true, err
}

// ToAPIUser returns the response form of user.
func ToAPIUser(user model.User) api.User {
	return api.User{
		ID:                   user.ID,
		Email:                user.Email,
		DisplayName:          user.DisplayName,
		ReceivesActivityMail: user.ReceivesActivityMail,
		CreatedAt:            user.CreatedAt,
	}
}

// suggestDisplayName turns "sam.taylor+site@example.com" into "Sam Taylor".
func suggestDisplayName(email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	localPart, _, _ = strings.Cut(localPart, "+")
	words := strings.FieldsFunc(localPart, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character) && character != '\''
	})
	name := []rune(cases.Title(language.Und).String(strings.Join(words, " ")))
	return cmp.Or(strings.TrimSpace(string(name[:min(len(name), maxDisplayNameLength)])), fallbackDisplayName)
}
