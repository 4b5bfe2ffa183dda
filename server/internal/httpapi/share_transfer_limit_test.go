package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"snaglens/server/internal/apptest"
)

func TestSeventeenthLinkTransferIsLimitedUntilAnotherEnds(t *testing.T) {
	server := apptest.NewServer(t)
	owner, visitor := server.SignIn("olivia@example.com"), server.NewAnonymousClient()
	site := owner.CreateSite()
	linkPath := "/s/" + *owner.CreateGalleryLink(site.Gallery.ID, apptest.Fields{"allowDownload": true, "allowFixReports": true}).Token
	fixReportPath := linkPath + "/pins/" + site.Pin.ID.String() + "/fix-reports"

	// The server sends 100 Continue when a handler starts to read the body.
	var uploads []partialRequest
	for range 16 {
		upload := startPartialPost(t, visitor, fixReportPath, http.Header{"Content-Type": {multipartType}, "Expect": {"100-continue"}}, "")
		require.Equal(t, http.StatusContinue, upload.readStatus())
		uploads = append(uploads, upload)
	}

	apptest.RequireStatus(t, visitor.Get(linkPath+"/photos.zip"), http.StatusTooManyRequests)
	apptest.RequireStatus(t, visitor.Get(linkPath), http.StatusOK)
	uploads[0].interrupt()
	apptest.WaitUntil(t, "a download succeeds", func() bool { return visitor.Get(linkPath+"/photos.zip").Status == http.StatusOK })
}
