package report_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/report/pdftest"
)

// fixture is a site with one untitled snag, S-1, and its owner.
type fixture struct {
	apptest.Site
	t      *testing.T
	server *apptest.Server
	owner  *apptest.Client
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := apptest.NewServer(t)
	owner := server.SignIn("maya@example.com")
	return &fixture{Site: owner.CreateSite(), t: t, server: server, owner: owner}
}

func (f *fixture) buildProjectRequest(format api.ReportFormat) api.ReportRequest {
	return api.ReportRequest{Format: format, ProjectID: &f.Project.ID}
}

func (f *fixture) readPDF(request api.ReportRequest) pdftest.Document {
	f.t.Helper()
	request.Format = api.ReportFormatPdf
	return pdftest.Read(f.t, f.owner.BuildReport(request))
}

func (f *fixture) readProjectPDF() pdftest.Document {
	f.t.Helper()
	return f.readPDF(f.buildProjectRequest(api.ReportFormatPdf))
}

func (f *fixture) readWorkbook(request api.ReportRequest) *excelize.File {
	f.t.Helper()
	request.Format = api.ReportFormatXlsx
	workbook, err := excelize.OpenReader(bytes.NewReader(f.owner.BuildReport(request)))
	require.NoError(f.t, err)
	return workbook
}

// reportFix marks pinID as fixed, with a photo, through a new link.
func (f *fixture) reportFix(pinID uuid.UUID, text string) {
	f.t.Helper()
	link := f.owner.CreateProjectLink(f.Project.ID, apptest.Fields{"allowFixReports": true})
	response := f.server.NewAnonymousClient().PostForm("/s/"+*link.Token+"/pins/"+pinID.String()+"/fix-reports",
		map[string]string{"name": "Dan", "text": text}, "photo", apptest.EncodeJPEG(f.t, 40, 30))
	apptest.RequireStatus(f.t, response, http.StatusCreated)
}
