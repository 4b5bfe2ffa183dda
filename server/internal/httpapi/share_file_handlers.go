package httpapi

import (
	"context"
	"errors"
	"fmt"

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
	return nil, sendDownload(ctx, "image/jpeg", download.FileName, download.Write)
}

func (s *server) DownloadLinkArchive(ctx context.Context, _ api.DownloadLinkArchiveRequestObject) (api.DownloadLinkArchiveResponseObject, error) {
	download, err := s.Links.PrepareArchive(ctx, getLink(ctx))
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	return nil, sendDownload(ctx, "application/zip", download.FileName, download.Write)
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
	return nil, sendDownload(ctx, "application/pdf", download.FileName, download.Write)
}
