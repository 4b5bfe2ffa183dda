package organisation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/userinput"
)

// Create creates an organisation that userID owns.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, nameInput string) (api.Organisation, error) {
	name, err := userinput.ParseName("name", nameInput)
	if err != nil {
		return api.Organisation{}, err
	}
	var organisation model.Organisation
	err = s.writer.Transact(ctx, func(tx *database.Tx) error {
		owner, err := tx.LockUser(userID)
		if err != nil {
			return err
		}
		organisation, err = CreateWithOwner(tx, name, owner, s.now())
		return err
	})
	return toAPIOrganisation(organisation), err
}

// CreateWithOwner inserts an organisation and the membership of its first owner.
func CreateWithOwner(tx *database.Tx, name string, owner model.User, now time.Time) (model.Organisation, error) {
	organisation := model.Organisation{ID: uuid.New(), Name: name, CreatedAt: now.UTC().Truncate(time.Microsecond)}
	if err := tx.Create(&organisation).Error; err != nil {
		return model.Organisation{}, err
	}
	orgTx, err := tx.LockOrganisation(organisation.ID)
	if err != nil {
		return model.Organisation{}, err
	}
	return organisation, orgTx.Create(&model.Membership{
		ID:              newMembershipID(),
		OrgID:           organisation.ID,
		UserID:          &owner.ID,
		Email:           owner.Email,
		DisplayName:     &owner.DisplayName,
		Role:            api.RoleOwner,
		Status:          api.MembershipStatusActive,
		CreatedAt:       orgTx.Now,
		ServerChangedAt: orgTx.NextChangedAt(),
	}).Error
}

// Update changes the name or the logo. Only an owner may.
func (s *Service) Update(ctx context.Context, orgID, userID uuid.UUID, update api.OrganisationUpdate) (api.Organisation, error) {
	organisation := model.Organisation{ID: orgID}
	err := s.writeAsOwner(ctx, orgID, userID, func(tx *database.OrgTx) (err error) {
		if err := tx.Take(&organisation).Error; err != nil {
			return err
		}
		if update.Name != nil {
			if organisation.Name, err = userinput.ParseName("name", *update.Name); err != nil {
				return err
			}
		}
		if update.LogoBlobKey.IsSpecified() {
			if err := releaseBlobs(tx, "key = ?", organisation.LogoBlobKey); err != nil {
				return err
			}
			if organisation.LogoBlobKey, err = resolveLogo(tx, update.LogoBlobKey); err != nil {
				return err
			}
		}
		return tx.Select("name", "logo_blob_key").Updates(&organisation).Error
	})
	if err != nil {
		return api.Organisation{}, err
	}
	s.notifier.NotifyChange(orgID)
	return toAPIOrganisation(organisation), nil
}

func toAPIOrganisation(organisation model.Organisation) api.Organisation {
	return api.Organisation{ID: organisation.ID, Name: organisation.Name, LogoBlobKey: organisation.LogoBlobKey, CreatedAt: organisation.CreatedAt}
}
