package share_test

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

// marker is part of every private text that seedPrivateData stores.
const marker = "leakmarker"

// encodeJPEGWithEXIF returns a JPEG whose EXIF segment holds an empty directory and marker.
func encodeJPEGWithEXIF(t *testing.T) []byte {
	payload := []byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x00\x00\x00\x00\x00" + marker)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	plain := apptest.EncodeJPEG(t, 64, 48)
	return slices.Concat(plain[:2], segmentHeader, payload, plain[2:])
}

// seedPrivateData fills each field that a link must never show, and returns the values to search for.
func seedPrivateData(t *testing.T, f *fixture) []string {
	member := f.server.AddMember(f.owner, marker+"@example.com", api.RoleMember)
	member.Patch("/me", apptest.Fields{"displayName": "Tom Reid"})
	f.owner.Patch(f.owner.GetOrgPath(), apptest.Fields{"logoBlobKey": f.owner.UploadFile(encodeJPEGWithEXIF(t))})
	f.owner.UpdateRecord(api.EntityProject, f.Project.ID, apptest.Fields{"siteRef": marker + " site"})
	f.updateLink(apptest.Fields{"label": marker + " label"})

	photo := f.owner.CreatePhoto(f.Gallery.ID, apptest.Fields{
		"blobKey": f.owner.UploadFile(encodeJPEGWithEXIF(t)), "lat": 51.987654, "lng": -1.876543,
	})
	pin := f.owner.CreateSnag(photo.ID, apptest.Fields{"title": "Cracked tile", "trade": "Tiler", "assigneeUserId": member.User.ID})
	f.owner.CreateSnag(photo.ID, apptest.Fields{"trade": marker + " trade", "title": marker + " title", "room": marker + " room"})
	member.CreateStroke(photo.ID)
	member.CreateNote(pin.ID, apptest.Fields{"text": marker + " internal note"})
	member.CreateNote(pin.ID, apptest.Fields{"text": "A shared note", "isShared": true})
	attachment := member.CreateAttachment(pin.ID, apptest.Fields{
		"fileName": marker + ".jpg", "blobKey": member.UploadFile(encodeJPEGWithEXIF(t)),
	})
	otherGallery := f.owner.CreateGallery(f.Project.ID, apptest.Fields{"name": marker + " gallery"})
	f.owner.CreateSnag(f.owner.CreatePhoto(otherGallery.ID).ID, apptest.Fields{"trade": "Tiler", "title": marker})

	other := f.addVisitor(apptest.Fields{"allowFixReports": true, "allowSignOff": true})
	requireCreated(t, other.postComment(marker+" pin comment", &pin.ID))
	requireCreated(t, other.postComment(marker+" gallery comment", nil))
	requireCreated(t, other.reportFix(pin.ID, marker+" fix comment", encodeJPEGWithEXIF(t)))
	requireCreated(t, other.signOff(other.getView().ListDigest, func(input *api.LinkSignOffCreate) { input.SignerName = marker }))
	requireCreated(t, f.signOff(f.getView().ListDigest, func(input *api.LinkSignOffCreate) { input.SignerEmail = new(marker + "@example.org") }))

	privateValues := []string{
		marker, "Exif", "51.98", "1.8765", f.owner.User.Email, *other.link.Token, photo.BlobKey,
		attachment.ID.String(), member.User.ID.String(), f.owner.OrgID.String(),
	}
	for _, storedAttachment := range f.owner.PullAll().Attachments {
		privateValues = append(privateValues, storedAttachment.BlobKey, storedAttachment.FileName)
	}
	return privateValues
}

// listReadablePaths returns every path that the visitor can GET.
func listReadablePaths(v *visitor) []string {
	view := v.getView()
	paths := []string{view.LogoURL}
	for _, subpath := range []string{"", "?view=list", "?view=comments", "/sign-off", "/photos.zip", "/report.pdf"} {
		paths = append(paths, v.path+subpath)
	}
	for _, photo := range view.Photos {
		paths = append(paths, v.path+"/photos/"+photo.ID.String(), photo.ThumbnailURL, photo.DisplayURL, photo.DownloadURL)
		for _, pin := range photo.Pins {
			for _, fixPhoto := range pin.FixPhotos {
				paths = append(paths, fixPhoto.ThumbnailURL, fixPhoto.DisplayURL)
			}
		}
	}
	return paths
}

// inflatePDFStreams returns the compressed streams of a PDF without their zero bytes, which makes
// its UTF-16 text searchable as ASCII. For any other content it returns nothing.
func inflatePDFStreams(content []byte) string {
	var inflated strings.Builder
	for _, stream := range bytes.Split(content, []byte("stream\n")) {
		if reader, err := zlib.NewReader(bytes.NewReader(stream)); err == nil {
			data, _ := io.ReadAll(reader)
			inflated.Write(bytes.ReplaceAll(data, []byte{0}, nil))
		}
	}
	return inflated.String()
}

func TestNoResponseHeaderOrImageHoldsAPrivateValue(t *testing.T) {
	f := newFixture(t, apptest.Fields{"trade": "Tiler", "allowDownload": true, "allowFixReports": true, "allowSignOff": true})
	privateValues := seedPrivateData(t, f)
	require.Len(t, f.getFirstPin().FixPhotos, 1)

	contentsByName := map[string]string{"JSON": string(f.requestView().Body), "snapshot": string(f.readSnapshot())}
	for _, path := range listReadablePaths(f.visitor) {
		response := f.client.Get(path)
		apptest.RequireStatus(t, response, http.StatusOK)
		contentsByName[path] = fmt.Sprint(response.Header) + string(response.Body) + inflatePDFStreams(response.Body)
	}

	require.Contains(t, contentsByName["JSON"], "A shared note")
	require.Contains(t, contentsByName[f.path+"/report.pdf"], "Cracked tile")
	for name, content := range contentsByName {
		for _, privateValue := range privateValues {
			assert.NotContains(t, content, privateValue, name)
		}
	}
}
