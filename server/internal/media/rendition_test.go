package media_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

type photoFixture struct {
	File          string
	DisplayWidth  float64
	DisplayHeight float64
}

func decodeImage(t *testing.T, content []byte) image.Image {
	picture, _, err := image.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return picture
}

func encodePNG(t *testing.T, picture image.Image) []byte {
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, picture))
	return buffer.Bytes()
}

func requestThumbnail(client *apptest.Client, content []byte) apptest.Response {
	return client.Get("/media/" + client.UploadFile(content) + "?size=thumbnail")
}

// getMeanDifference returns the mean difference in grey level, from 0 to 255, of two equal-sized images.
func getMeanDifference(first, second image.Image) int {
	total, bounds := 0, first.Bounds()
	for y := range bounds.Dy() {
		for x := range bounds.Dx() {
			difference := int(color.GrayModel.Convert(first.At(x, y)).(color.Gray).Y) - int(color.GrayModel.Convert(second.At(x, y)).(color.Gray).Y)
			total += max(difference, -difference)
		}
	}
	return total / (bounds.Dx() * bounds.Dy())
}

func TestRenditionsHaveTheirLongEdge(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)
	key := owner.UploadFile(apptest.EncodeJPEG(t, 200, 2000))

	for size, expectedHeight := range map[string]int{"thumbnail": 480, "report": 900, "display": 1600} {
		rendition := decodeImage(t, owner.Get("/media/"+key+"?size="+size).Body)
		assert.Equal(t, image.Pt(expectedHeight/10, expectedHeight), rendition.Bounds().Size())
	}
}

func TestUploadBuildsRenditionsInTheBackground(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)

	owner.UploadFile(apptest.EncodeJPEG(t, 40, 30))

	apptest.WaitUntil(t, "three renditions exist", func() bool { return len(findMediaFiles(t, owner, "blobs/*/*.jpg")) == 3 })
}

func TestTransparencyBecomesWhite(t *testing.T) {
	t.Parallel()

	response := requestThumbnail(signInOwner(t), encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.Zero(t, getMeanDifference(decodeImage(t, response.Body), image.White))
}

func TestCameraFilesKeepTheirAspectRatioAndLoseTheirEXIF(t *testing.T) {
	t.Parallel()
	var fixtures []photoFixture
	require.NoError(t, json.Unmarshal(apptest.ReadPhotoFixture(t, "manifest.json"), &fixtures))
	owner := signInOwner(t)
	owner.Server.Redis.Close() // Without Redis, only the requested renditions are built.

	for _, fixture := range fixtures {
		if strings.HasSuffix(fixture.File, ".heic") {
			continue
		}
		response := requestThumbnail(owner, apptest.ReadPhotoFixture(t, fixture.File))

		require.Equal(t, http.StatusOK, response.Status, fixture.File)
		size := decodeImage(t, response.Body).Bounds().Size()
		assert.InEpsilon(t, fixture.DisplayWidth/fixture.DisplayHeight, float64(size.X)/float64(size.Y), 0.01, fixture.File)
		assert.False(t, bytes.Contains(response.Body, []byte("Exif\x00")), fixture.File)
	}
}

func TestEveryEXIFOrientationGivesTheSameUprightImage(t *testing.T) {
	t.Parallel()
	uprightFile := apptest.ReadPhotoFixture(t, "orientation-landscape-1.jpg")
	owner := signInOwner(t)
	owner.Server.Redis.Close()
	expected := decodeImage(t, requestThumbnail(owner, uprightFile).Body)

	for orientation := 2; orientation <= 8; orientation++ {
		content := apptest.ReadPhotoFixture(t, fmt.Sprintf("orientation-landscape-%d.jpg", orientation))

		// The files differ only in a printed digit.
		assert.Less(t, getMeanDifference(expected, decodeImage(t, requestThumbnail(owner, content).Body)), 4, "orientation %d", orientation)
	}
}

func TestRenditionOfHEICNamesTheFormat(t *testing.T) {
	t.Parallel()
	content := apptest.ReadPhotoFixture(t, "phone-iphone-13-pro-max.heic")

	response := requestThumbnail(signInOwner(t), content)

	assert.Contains(t, apptest.RequireError(t, response, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMedia), "image/heic")
}

func TestRenditionOfA100MegapixelPNGNamesTheLimit(t *testing.T) {
	t.Parallel()
	// An all-black image with a stride of 0 needs one row of memory.
	picture := &image.Gray{Pix: make([]byte, 10_000), Rect: image.Rect(0, 0, 10_000, 10_000)}

	response := requestThumbnail(signInOwner(t), encodePNG(t, picture))

	assert.Contains(t, apptest.RequireError(t, response, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMedia), "50 megapixels")
}

func TestRenditionOfATruncatedJPEGDoesNotServeTheStoredFile(t *testing.T) {
	t.Parallel()
	content := apptest.EncodeJPEG(t, 800, 600)

	response := requestThumbnail(signInOwner(t), content[:len(content)/2])

	apptest.RequireError(t, response, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMedia)
}

func writeWithoutMetadata(t *testing.T, content []byte) []byte {
	owner := signInOwner(t)
	owner.Server.Redis.Close()
	var output bytes.Buffer
	require.NoError(t, owner.Server.Services.Media.WriteWithoutMetadata(t.Context(), owner.OrgID, owner.UploadFile(content), &output))
	return output.Bytes()
}

func TestDownloadDropsMetadataWithoutReencoding(t *testing.T) {
	t.Parallel()
	plain := apptest.EncodeJPEG(t, 40, 30)
	metadata := []byte("\xff\xe1\x00\x08secret\xff\xfe\x00\x08secret")
	tagged := bytes.Join([][]byte{plain[:2], metadata, plain[2:], []byte("appended secret")}, nil)

	assert.Equal(t, plain, writeWithoutMetadata(t, tagged))
}

func TestDownloadOfARotatedPhotoIsUpright(t *testing.T) {
	t.Parallel()

	download := writeWithoutMetadata(t, apptest.ReadPhotoFixture(t, "orientation-landscape-6.jpg"))

	assert.Equal(t, image.Pt(1800, 1200), decodeImage(t, download).Bounds().Size())
}

func TestDownloadOfAProgressiveJPEGKeepsEveryScan(t *testing.T) {
	t.Parallel()
	content := apptest.ReadPhotoFixture(t, "progressive-rose.jpg")

	assert.Zero(t, getMeanDifference(decodeImage(t, content), decodeImage(t, writeWithoutMetadata(t, content))))
}
