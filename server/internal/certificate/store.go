package certificate

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"os"

	"snaglens/server/api"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/report/pdf"
)

// storeCertificate renders and stores the certificate, and then reloads signOff. If a concurrent
// worker commits first, its certificate stands and this one is purged as an unreferenced blob.
func (s *Service) storeCertificate(ctx context.Context, signOff *model.SignOff) error {
	signedList, err := s.loadSnapshot(ctx, *signOff)
	if err != nil {
		return err
	}
	certificate, err := s.loadCertificate(ctx, *signOff, signedList)
	if err != nil {
		return err
	}
	var content bytes.Buffer
	if err := pdf.WriteCertificate(ctx, &content, certificate); err != nil {
		return err
	}
	certificateBlob, err := s.dependencies.Media.Save(ctx, signOff.OrgID, &content)
	if err != nil {
		return err
	}
	columns := map[string]any{"certificate_blob_key": certificateBlob.Key, "snapshot_sha256": certificate.SnapshotSHA256}
	if signedList.isCompleted {
		snapshotBlob, err := s.dependencies.Media.Save(ctx, signOff.OrgID, bytes.NewReader(signedList.content))
		if err != nil {
			return err
		}
		columns["snapshot_blob_key"] = snapshotBlob.Key
	}

	return s.dependencies.Writer.Write(ctx, signOff.OrgID, func(tx *database.OrgTx) error {
		if err := tx.Take(signOff).Error; err != nil || signOff.CertificateBlobKey != nil {
			return err
		}
		columns["server_changed_at"] = tx.NextChangedAt()
		if err := tx.Model(signOff).Updates(columns).Error; err != nil {
			return err
		}
		return insertMails(tx, *signOff)
	})
}

// loadCertificate also reads a deleted project, whose name is empty once it has been purged.
func (s *Service) loadCertificate(ctx context.Context, signOff model.SignOff, signedList snapshot) (pdf.Certificate, error) {
	var names struct {
		OrganisationName, ProjectName, SiteRef, WitnessName string
		LogoBlobKey                                         *string
	}
	err := s.dependencies.DB.WithContext(ctx).Raw(`
		SELECT o.name AS organisation_name, o.logo_blob_key, p.name AS project_name, p.site_ref, u.display_name AS witness_name
		FROM projects p
		JOIN organisations o ON o.id = p.org_id
		LEFT JOIN users u ON u.id = ?
		WHERE p.id = ? AND p.org_id = ?`, signOff.CreatedBy, signOff.ProjectID, signOff.OrgID).Take(&names).Error
	if err != nil {
		return pdf.Certificate{}, fmt.Errorf("load organisation and project: %w", err)
	}
	certificate := pdf.Certificate{
		SignOff:            signOff,
		OrganisationName:   names.OrganisationName,
		WitnessName:        names.WitnessName,
		Snags:              signedList.snags,
		IsSnapshotReadable: signedList.isReadable,
		SnapshotSHA256:     fmt.Sprintf("%x", sha256.Sum256(signedList.content)),
		IssuedAt:           s.dependencies.Now(),
	}
	// The scope name of a project's sign-off is already the project's name.
	if signOff.GalleryID != nil {
		certificate.ProjectName = names.ProjectName
	}
	// A link does not show the site reference, and its visitor receives the certificate.
	if signOff.Method == api.SignOffMethodInPerson {
		certificate.SiteReference = names.SiteRef
	}
	if names.LogoBlobKey != nil {
		certificate.Logo = func(ctx context.Context) (*os.File, error) {
			return s.dependencies.Media.OpenRendition(ctx, signOff.OrgID, *names.LogoBlobKey, api.RenditionSizeReport)
		}
	}
	return certificate, nil
}
