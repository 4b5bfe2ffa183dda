package certificate

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/model"
)

const (
	// unsyncedReference is what the app shows for a snag that the server has not numbered.
	unsyncedReference = "New"
	// A device uploads its snapshot unvalidated, so these limits bound the certificate's size.
	maxSnagCount   = 50_000
	maxFieldLength = 120
)

// snapshot is the list that was signed. content is the JSON that the digest covers.
type snapshot struct {
	content    []byte
	isReadable bool
	// isCompleted reports that content differs from the stored blob, because references were filled in.
	isCompleted bool
	snags       []api.SignOffSnag
}

// loadSnapshot reads the snapshot of signOff and fills in missing references. A malformed snapshot
// is not an error: no retry would repair it, and the signature still has to be certified.
func (s *Service) loadSnapshot(ctx context.Context, signOff model.SignOff) (snapshot, error) {
	content, err := s.readBlob(ctx, signOff.OrgID, signOff.SnapshotBlobKey)
	if err != nil {
		return snapshot{}, err
	}
	decoded, isReadable := decodeSnapshot(content)
	loaded := snapshot{content: content, isReadable: isReadable}
	if !isReadable {
		return loaded, nil
	}
	if loaded.isCompleted, err = s.fillReferences(ctx, signOff, decoded.Snags); err != nil {
		return snapshot{}, err
	}
	if loaded.isCompleted {
		loaded.content, err = json.Marshal(decoded)
	}
	loaded.snags = sortSnags(decoded.Snags)
	return loaded, err
}

func (s *Service) readBlob(ctx context.Context, orgID uuid.UUID, key string) ([]byte, error) {
	file, err := s.dependencies.Media.Open(ctx, orgID, key)
	if err != nil {
		return nil, fmt.Errorf("open blob: %w", err)
	}
	defer file.Close()
	return io.ReadAll(file)
}

func decodeSnapshot(content []byte) (decoded api.SignOffSnapshot, isValid bool) {
	if json.Unmarshal(content, &decoded) != nil || decoded.Snags == nil || len(decoded.Snags) > maxSnagCount {
		return decoded, false
	}
	isTooLong := func(text *string) bool { return text != nil && utf8.RuneCountInString(*text) > maxFieldLength }
	for _, snag := range decoded.Snags {
		texts := []*string{snag.SnagReference, &snag.GalleryName, snag.Title, snag.Room, snag.Trade}
		if !snag.State.Valid() || slices.ContainsFunc(texts, isTooLong) {
			return decoded, false
		}
	}
	return decoded, true
}

// fillReferences sets each missing reference, from the pin if the project has it, deleted or not.
func (s *Service) fillReferences(ctx context.Context, signOff model.SignOff, snagsByPinID map[string]api.SignOffSnag) (hasChanges bool, err error) {
	var pins []model.Pin
	err = s.dependencies.DB.WithContext(ctx).Select("id", "snag_number").
		Find(&pins, "project_id = ? AND org_id = ?", signOff.ProjectID, signOff.OrgID).Error
	if err != nil {
		return false, fmt.Errorf("load snag numbers: %w", err)
	}
	referencesByPinID := make(map[string]string, len(pins))
	for _, pin := range pins {
		referencesByPinID[pin.ID.String()] = model.FormatSnagReference(pin.SnagNumber)
	}
	for pinID, snag := range snagsByPinID {
		if snag.SnagReference == nil || *snag.SnagReference == unsyncedReference {
			snag.SnagReference = new(cmp.Or(referencesByPinID[pinID], unsyncedReference))
			snagsByPinID[pinID], hasChanges = snag, true
		}
	}
	return hasChanges, nil
}

// sortSnags orders by gallery and then by reference, which every snag must have.
func sortSnags(snagsByPinID map[string]api.SignOffSnag) []api.SignOffSnag {
	collator := model.NewNameCollator()
	return slices.SortedFunc(maps.Values(snagsByPinID), func(left, right api.SignOffSnag) int {
		return cmp.Or(
			collator.CompareString(left.GalleryName, right.GalleryName),
			collator.CompareString(*left.SnagReference, *right.SnagReference),
		)
	})
}
