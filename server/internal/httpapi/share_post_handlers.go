package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/share"
)

// maxFixReportFieldBytes exceeds every valid value, so a truncated one still fails its length check.
const maxFixReportFieldBytes = 8 << 10

func (s *server) PostLinkComment(ctx context.Context, request api.PostLinkCommentRequestObject) (api.PostLinkCommentResponseObject, error) {
	comment, err := s.Links.PostComment(ctx, getLink(ctx), *request.Body)
	return api.PostLinkComment201JSONResponse(comment), err
}

func (s *server) PostLinkSignOff(ctx context.Context, request api.PostLinkSignOffRequestObject) (api.PostLinkSignOffResponseObject, error) {
	signOff, err := s.Links.SignOff(ctx, getLink(ctx), *request.Body)
	return api.PostLinkSignOff201JSONResponse(signOff), err
}

func (s *server) PostLinkFixReport(ctx context.Context, request api.PostLinkFixReportRequestObject) (api.PostLinkFixReportResponseObject, error) {
	report, err := parseFixReport(request.Body)
	if err != nil {
		return nil, apierror.InvalidRequest("The multipart body is incomplete.").WithCause(err)
	}
	report.PinID = request.PinID
	comment, err := s.Links.ReportFix(ctx, getLink(ctx), report)
	if err != nil && report.Photo != nil {
		// A browser that is still sending reports an early response as a lost connection.
		_, _ = io.Copy(io.Discard, report.Photo)
	}
	return api.PostLinkFixReport201JSONResponse(comment), err
}

// parseFixReport reads the fields that precede the photo and leaves the photo's content unread.
func parseFixReport(reader *multipart.Reader) (share.FixReport, error) {
	var report share.FixReport
	for {
		part, err := reader.NextPart()
		// A wrapped io.EOF is a body that ended before its closing boundary.
		if errors.Is(err, io.EOF) && errors.Unwrap(err) == nil {
			return report, nil
		}
		if err != nil {
			return report, err
		}
		if part.FormName() == "photo" {
			report.Photo = part
			return report, nil
		}
		value, err := io.ReadAll(io.LimitReader(part, maxFixReportFieldBytes))
		if err != nil {
			return report, err
		}
		switch part.FormName() {
		case "name":
			report.Name = string(value)
		case "text":
			report.Text = string(value)
		}
	}
}
