package httpapi

import (
	"context"
	"io"

	"snaglens/server/api"
)

func (s *server) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	report, err := s.Reports.Create(ctx, request.OrgID, getUserID(ctx), *request.Body)
	return api.CreateReport202JSONResponse(report), err
}

func (s *server) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	report, err := s.Reports.Get(ctx, request.OrgID, getUserID(ctx), request.ReportID)
	return api.GetReport200JSONResponse(report), err
}

func (s *server) ExportProject(ctx context.Context, request api.ExportProjectRequestObject) (api.ExportProjectResponseObject, error) {
	archive, err := s.Exports.Prepare(ctx, request.OrgID, getUserID(ctx), request.ProjectID)
	if err != nil {
		return nil, err
	}
	return nil, sendDownload(ctx, "application/zip", archive.FileName, func(output io.Writer) error {
		return archive.Write(ctx, output)
	})
}
