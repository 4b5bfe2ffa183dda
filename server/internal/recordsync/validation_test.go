package recordsync_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
)

func TestAnInvalidCreateNamesItsField(t *testing.T) {
	owner := newOwner(t)
	site, otherSite := owner.CreateSite(), owner.CreateSite()
	validFields := map[api.Entity]fields{
		api.EntityPhoto:     {"galleryId": site.Gallery.ID, "blobKey": site.Photo.BlobKey},
		api.EntityPin:       {"photoId": site.Photo.ID},
		api.EntityPinNote:   {"pinId": site.Pin.ID},
		api.EntityStroke:    {"photoId": site.Photo.ID},
		api.EntityShareLink: {"projectId": site.Project.ID},
		api.EntitySignOff:   {"projectId": site.Project.ID, "blobKey": site.Photo.BlobKey},
	}
	cases := map[string]struct {
		entity api.Entity
		field  string
		value  any
	}{
		"empty text":              {api.EntityProject, "name", ""},
		"blank text":              {api.EntityProject, "name", " \t\n\u00a0"},
		"NUL in text":             {api.EntityPinNote, "text", "a\x00b"},
		"NUL in a blob key":       {api.EntityPhoto, "blobKey", "a\x00b"},
		"text over its limit":     {api.EntityPinNote, "text", strings.Repeat("a", 2001)},
		"null in a create":        {api.EntityProject, "siteRef", nil},
		"number as text":          {api.EntityProject, "name", 7},
		"server-owned field":      {api.EntityPin, "number", 7},
		"fraction above 1":        {api.EntityPin, "x", 1.01},
		"malformed id":            {api.EntityPin, "photoId", "photo-1"},
		"unknown parent":          {api.EntityPin, "photoId", uuid.New()},
		"integer with a fraction": {api.EntityPhoto, "width", json.RawMessage("64.0")},
		"integer overflow":        {api.EntityPhoto, "width", 1e30},
		"impossible date":         {api.EntityPhoto, "takenAt", "2027-02-30T00:00:00Z"},
		"year 0":                  {api.EntityPhoto, "takenAt", "0000-01-01T00:00:00Z"},
		"UTC year 10000":          {api.EntityPhoto, "takenAt", "9999-12-31T23:00:00-12:00"},
		"three coordinates":       {api.EntityStroke, "points", [][]float64{{0, 0, 0}}},
		"too many points":         {api.EntityStroke, "points", slices.Repeat([][]float64{{0, 0}}, 2001)},
		"colour name":             {api.EntityStroke, "colour", "red"},
		"link to foreign gallery": {api.EntityShareLink, "galleryId", otherSite.Gallery.ID},
		"sign-off scope mismatch": {api.EntitySignOff, "galleryId", otherSite.Gallery.ID},
		"malformed address":       {api.EntitySignOff, "signerEmail", "priya"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			create := owner.BuildCreate(testCase.entity, validFields[testCase.entity], fields{testCase.field: testCase.value})

			assertInvalid(t, pushOne(owner, create), testCase.field)
		})
	}
}

func TestAnInvalidUpdateNamesItsFieldAndChangesNothing(t *testing.T) {
	owner := newOwner(t)
	site, otherSite := owner.CreateSite(), owner.CreateSite()
	note, link := owner.CreateNote(site.Pin.ID), owner.CreateProjectLink(site.Project.ID)
	cursor := owner.PullAll().NextSince
	cases := map[string]struct {
		entity api.Entity
		id     uuid.UUID
		field  string
		value  any
	}{
		"null in a required field":    {api.EntityProject, site.Project.ID, "name", nil},
		"new parent":                  {api.EntityPin, site.Pin.ID, "photoId", otherSite.Photo.ID},
		"move to another project":     {api.EntityPhoto, site.Photo.ID, "galleryId", otherSite.Gallery.ID},
		"cover from another gallery":  {api.EntityGallery, site.Gallery.ID, "coverPhotoId", otherSite.Photo.ID},
		"unknown status":              {api.EntityPin, site.Pin.ID, "status", "done"},
		"nullable text over limit":    {api.EntityPinTask, site.Pin.ID, "title", strings.Repeat("a", 121)},
		"due date with a time":        {api.EntityPinTask, site.Pin.ID, "dueDate", "2027-03-01T00:00:00Z"},
		"assignee outside the team":   {api.EntityPinTask, site.Pin.ID, "assigneeUserId", uuid.New()},
		"sharing a note after saving": {api.EntityPinNote, note.ID, "isShared", true},
		"new text of a note":          {api.EntityPinNote, note.ID, "text", "Edited"},
		"new trade of a link":         {api.EntityShareLink, link.ID, "trade", "Tiler"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			update := owner.BuildUpdate(testCase.entity, testCase.id, fields{testCase.field: testCase.value})

			assertInvalid(t, pushOne(owner, update), testCase.field)
			assert.Equal(t, cursor, owner.PullAll().NextSince)
		})
	}
}

func TestAPayloadThatIsNotAnObjectIsInvalid(t *testing.T) {
	owner := newOwner(t)
	for _, payload := range []json.RawMessage{nil, []byte(`[]`), []byte(`"text"`), []byte(`7`)} {
		create := owner.BuildCreate(api.EntityProject)
		create.Payload = payload

		assertInvalid(t, pushOne(owner, create), "payload")
	}
}

func TestAMissingFieldIsNamed(t *testing.T) {
	owner := newOwner(t)

	assertInvalid(t, pushOne(owner, owner.BuildCreate(api.EntityGallery)), "projectId")
}

func TestALinkNeedsAScope(t *testing.T) {
	owner := newOwner(t)

	assertInvalid(t, pushOne(owner, owner.BuildCreate(api.EntityShareLink)), "galleryId or projectId")
}

func TestAStrokeCannotBeEdited(t *testing.T) {
	owner := newOwner(t)
	stroke := owner.CreateStroke(owner.CreateSite().Photo.ID)

	assertInvalid(t, pushOne(owner, owner.BuildUpdate(api.EntityStroke, stroke.ID, fields{"width": 8})), "cannot be edited")
}

func TestAPhotoThatIsNotAnImageNamesItsFormat(t *testing.T) {
	owner := newOwner(t)
	photo := owner.BuildCreate(api.EntityPhoto, fields{"galleryId": owner.CreateSite().Gallery.ID, "blobKey": owner.UploadFile([]byte("%PDF-1.7\n"))})

	assertInvalid(t, pushOne(owner, photo), "application/pdf")
}

func TestTextIsTrimmedAndOtherwiseStoredAsTyped(t *testing.T) {
	owner := newOwner(t)
	text := "gap <3mm & \"rising\", {Łazienka} \\ NULL\n'); --"

	owner.CreateNote(owner.CreateSite().Pin.ID, fields{"text": "  " + text + "\n"})

	assert.Equal(t, text, owner.PullAll().PinNotes[0].Text)
}

func TestLimitsCountCodePointsAfterTrimming(t *testing.T) {
	owner := newOwner(t)
	name := strings.Repeat("🏠", 80)

	assert.Equal(t, name, owner.CreateProject(fields{"name": name + " "}).Name)
}
