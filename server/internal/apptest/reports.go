package apptest

import (
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
)

// RequestReport starts a report job.
func (c *Client) RequestReport(request api.ReportRequest) api.Report {
	c.Server.t.Helper()
	return Decode[api.Report](c.Server.t, c.Post(c.GetOrgPath()+"/reports", request), http.StatusAccepted)
}

// GetReport returns the state of a report job.
func (c *Client) GetReport(reportID uuid.UUID) api.Report {
	c.Server.t.Helper()
	return Decode[api.Report](c.Server.t, c.Get(c.GetOrgPath()+"/reports/"+reportID.String()), http.StatusOK)
}

// WaitForReport polls a report job until it is done or has failed.
func (c *Client) WaitForReport(reportID uuid.UUID) api.Report {
	c.Server.t.Helper()
	var report api.Report
	WaitUntil(c.Server.t, "the report is done or has failed", func() bool {
		report = c.GetReport(reportID)
		return report.Status == api.ReportStatusDone || report.Status == api.ReportStatusFailed
	})
	return report
}

// BuildReport runs a report job and returns its file.
func (c *Client) BuildReport(request api.ReportRequest) []byte {
	c.Server.t.Helper()
	report := c.WaitForReport(c.RequestReport(request).ID)
	require.Equal(c.Server.t, api.ReportStatusDone, report.Status)
	return c.Download("/media/" + *report.BlobKey)
}

// WaitForCertificate returns the first sign-off of the organisation that has a certificate.
func (c *Client) WaitForCertificate() api.SignOff {
	c.Server.t.Helper()
	var signOffs []api.SignOff
	WaitUntil(c.Server.t, "a sign-off has its certificate", func() bool {
		signOffs = slices.DeleteFunc(c.PullAll().SignOffs, func(signOff api.SignOff) bool { return signOff.CertificateBlobKey == nil })
		return len(signOffs) > 0
	})
	return signOffs[0]
}

// Download returns the body of a GET that must succeed.
func (c *Client) Download(path string) []byte {
	c.Server.t.Helper()
	response := c.Get(path)
	RequireStatus(c.Server.t, response, http.StatusOK)
	return response.Body
}
