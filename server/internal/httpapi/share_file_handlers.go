package httpapi

import (
	"context"
	"errors"
	"fmt"
	"mime"
	"net/http"
	"time"

	"snaglens/server/api"
	"snaglens/server/internal/share"
)

const reportRetrySeconds = "2"

// linkImageCacheControl lets only the visitor's browser keep an image, for as long as its URL lives.
var linkImageCacheControl = fmt.Sprintf("private, max-age=%.0f", share.ImageURLLifetime.Seconds())

func (s *server) GetLinkImage(ctx context.Context, request api.GetLinkImageRequestObject) (api.GetLinkImageResponseObject, error) {
	file, err := s.Links.OpenImage(ctx, getLink(ctx), request.ImageID, request.Params)
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	getGinContext(ctx).Header("Cache-Control", linkImageCacheControl)
	return api.GetLinkImage200ImageJpegResponse{Body: file}, nil
}

func (s *server) GetLinkLogo(ctx context.Context, _ api.GetLinkLogoRequestObject) (api.GetLinkLogoResponseObject, error) {
	file, err := s.Links.OpenLogo(ctx, getLink(ctx))
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	getGinContext(ctx).Header("Cache-Control", linkImageCacheControl)
	return api.GetLinkLogo200ImageJpegResponse{Body: file}, nil
}

func (s *server) DownloadLinkPhoto(ctx context.Context, request api.DownloadLinkPhotoRequestObject) (api.DownloadLinkPhotoResponseObject, error) {
	download, err := s.Links.PreparePhotoDownload(ctx, getLink(ctx), request.PhotoID)
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	return nil, sendLinkDownload(ctx, "image/jpeg", download)
}

func (s *server) DownloadLinkArchive(ctx context.Context, _ api.DownloadLinkArchiveRequestObject) (api.DownloadLinkArchiveResponseObject, error) {
	download, err := s.Links.PrepareArchive(ctx, getLink(ctx))
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	return nil, sendLinkDownload(ctx, "application/zip", download)
}

func (s *server) DownloadLinkReport(ctx context.Context, _ api.DownloadLinkReportRequestObject) (api.DownloadLinkReportResponseObject, error) {
	download, err := s.Links.PrepareReport(ctx, getLink(ctx))
	if errors.Is(err, share.ErrReportsBusy) {
		getGinContext(ctx).Header("Retry-After", reportRetrySeconds)
		return api.DownloadLinkReport202Response{}, nil
	}
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	return nil, sendLinkDownload(ctx, "application/pdf", download)
}

// sendLinkDownload streams download. If that fails part-way it breaks the connection, so that the
// browser reports a failed download and does not keep a truncated file.
func sendLinkDownload(ctx context.Context, contentType string, download share.Download) error {
	c := getGinContext(ctx)
	c.Header("Content-Type", contentType)
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": download.FileName}))
	err := download.Write(c.Writer)
	if err == nil {
		return nil
	}
	if c.Writer.Written() {
		// An expired deadline stops the final chunk. Unlike a panic, it lets the request be logged.
		return errors.Join(err, http.NewResponseController(c.Writer).SetWriteDeadline(time.Now()))
	}
	c.Header("Content-Type", "")
	c.Header("Content-Disposition", "")
	return err
}
