package media_test

import (
	"image"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"snaglens/server/internal/apptest"
	"snaglens/server/internal/media"
)

// encodeJPEGWithSegment returns a 40 × 30 image that starts with one more segment.
func encodeJPEGWithSegment(t *testing.T, marker byte, payload string) []byte {
	plain := apptest.EncodeJPEG(t, 40, 30)
	return slices.Concat(plain[:2], []byte{0xFF, marker, 0, byte(2 + len(payload))}, []byte(payload), plain[2:])
}

func TestOrientationIsReadFromEXIFWhoseDirectoriesFormACycle(t *testing.T) {
	t.Parallel()
	const (
		header          = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"
		rotatedEntry    = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
		firstDirectory  = "\x00\x01" + rotatedEntry + "\x00\x00\x00\x1a"
		secondDirectory = "\x00\x00\x00\x00\x00\x08"
	)

	response := requestThumbnail(signInOwner(t), encodeJPEGWithSegment(t, 0xE1, header+firstDirectory+secondDirectory))

	assert.Equal(t, image.Pt(30, 40), decodeImage(t, response.Body).Bounds().Size())
}

func TestColourProfileThatDeclaresBillionsOfTagsIsIgnored(t *testing.T) {
	t.Parallel()
	profile := make([]byte, 132)
	copy(profile[16:], "RGB XYZ ")
	copy(profile[36:], "acsp")
	copy(profile[128:], "\xff\xff\xff\xff")

	response := requestThumbnail(signInOwner(t), encodeJPEGWithSegment(t, 0xE2, "ICC_PROFILE\x00\x01\x01"+string(profile)))

	apptest.RequireStatus(t, response, http.StatusOK)
}

func TestRenditionJobDoesNotRetryADamagedImage(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)
	content := apptest.EncodeJPEG(t, 800, 600)
	blobKey := owner.UploadFile(content[:len(content)/2])

	assert.NoError(t, owner.Server.Jobs.RunTask(t.Context(), media.TaskBuildRenditions, blobKey))
}

func TestColourProfileWithAHugeCurveInALookupTableIsIgnored(t *testing.T) {
	t.Parallel()
	profile := make([]byte, 208)
	copy(profile[8:], "\x04\x00\x00\x00mntrRGB XYZ ")
	copy(profile[36:], "acsp")
	copy(profile[68:], "\x00\x00\xf6\xd6\x00\x01\x00\x00\x00\x00\xd3\x2d")
	copy(profile[128:], "\x00\x00\x00\x01A2B0\x00\x00\x00\x90\x00\x00\x00\x40")
	copy(profile[144:], "mAB \x00\x00\x00\x00\x03\x03\x00\x00\x00\x00\x00\x20")
	copy(profile[176:], "curv\x00\x00\x00\x00\xff\xff\xff\xff")

	response := requestThumbnail(signInOwner(t), encodeJPEGWithSegment(t, 0xE2, "ICC_PROFILE\x00\x01\x01"+string(profile)))

	apptest.RequireStatus(t, response, http.StatusOK)
}
