package httpapi

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/share"
	"snaglens/server/internal/share/page"
)

const linkKey = "link"

// linkPreviewAgents fetch a link when it is sent, which is not a view by its recipient.
var linkPreviewAgents = regexp.MustCompile(`WhatsApp/|facebookexternalhit|Slackbot|TelegramBot|Twitterbot|Discordbot|LinkedInBot|SkypeUriPreview`)

// resolveLink is the middleware of every /s/ route: it sets their headers and ends the request
// unless the token names a live link.
func (s *server) resolveLink(c *gin.Context) {
	if !strings.HasPrefix(c.FullPath(), "/s/:token") {
		return
	}
	c.Header("Content-Security-Policy", page.ContentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Robots-Tag", "noindex")
	link, err := s.Links.FindLink(c.Request.Context(), c.Param("token"))
	if err != nil {
		apierror.Abort(c, s.presentLinkError(c, err))
		return
	}
	c.Set(linkKey, link)
}

func getLink(ctx context.Context) share.Link {
	return getGinContext(ctx).MustGet(linkKey).(share.Link)
}

// presentLinkError answers a browser's navigation with a page in place of the JSON error. It
// returns the error to pass on, for the log and for any other client.
func (s *server) presentLinkError(ctx context.Context, err error) error {
	c := getGinContext(ctx)
	if c.NegotiateFormat(gin.MIMEJSON, gin.MIMEHTML) != gin.MIMEHTML {
		return err
	}
	apiError := apierror.From(err)
	notice := page.Notice{Title: "That didn't work", Message: apiError.Message}
	if errors.Is(err, share.ErrLinkUnavailable) {
		notice = page.Notice{Title: apiError.Message, Message: "Ask the person who sent it to you for a new link."}
	} else if _, isResolved := c.Get(linkKey); isResolved {
		notice.BackURL = getLink(ctx).GetBasePath()
	}
	document, renderErr := s.LinkPages.RenderNotice(notice)
	if renderErr != nil {
		return renderErr
	}
	c.Data(apiError.Status, htmlContentType, document)
	return err
}

func (s *server) GetLink(ctx context.Context, request api.GetLinkRequestObject) (api.GetLinkResponseObject, error) {
	view, err := s.Links.LoadView(ctx, getLink(ctx))
	if err == nil {
		err = s.recordLinkView(ctx)
	}
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	if getGinContext(ctx).NegotiateFormat(gin.MIMEHTML, gin.MIMEJSON) == gin.MIMEJSON {
		return api.GetLink200JSONResponse(view), nil
	}
	document, err := s.LinkPages.RenderGallery(view, buildNavigation(ctx, request.Params.View, request.Params.Filter))
	return linkPageResponse(document), err
}

func (s *server) GetLinkPhotoPage(ctx context.Context, request api.GetLinkPhotoPageRequestObject) (api.GetLinkPhotoPageResponseObject, error) {
	view, err := s.Links.LoadPhotoView(ctx, getLink(ctx), request.PhotoID)
	if err == nil {
		err = s.recordLinkView(ctx)
	}
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	pinID := uuid.Nil
	if request.Params.Pin != nil {
		pinID = *request.Params.Pin
	}
	navigation := buildNavigation(ctx, request.Params.View, request.Params.Filter)
	document, err := s.LinkPages.RenderPhoto(view, navigation, request.PhotoID, pinID)
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	return linkPageResponse(document), nil
}

func (s *server) GetLinkSignOffPage(ctx context.Context, _ api.GetLinkSignOffPageRequestObject) (api.GetLinkSignOffPageResponseObject, error) {
	if !getLink(ctx).AllowSignOff {
		return nil, s.presentLinkError(ctx, share.ErrSignOffNotAllowed)
	}
	view, err := s.Links.LoadView(ctx, getLink(ctx))
	if err != nil {
		return nil, s.presentLinkError(ctx, err)
	}
	document, err := s.LinkPages.RenderSignOff(view, buildNavigation(ctx, nil, nil))
	return linkPageResponse(document), err
}

// GetLinkAsset serves this build's file under any version, because during a deployment a page may
// come from another build. Only this build's version may be cached.
func (s *server) GetLinkAsset(ctx context.Context, request api.GetLinkAssetRequestObject) (api.GetLinkAssetResponseObject, error) {
	asset, isFound := s.LinkPages.FindAsset(request.FileName)
	if !isFound {
		return nil, apierror.NotFound("There is no such file.")
	}
	if request.Version == s.LinkPages.GetAssetVersion() {
		getGinContext(ctx).Header("Cache-Control", "public, max-age=31536000, immutable")
	}
	return api.GetLinkAsset200AsteriskResponse{
		Body:          bytes.NewReader(asset.Content),
		ContentType:   asset.ContentType,
		ContentLength: int64(len(asset.Content)),
	}, nil
}

func (s *server) recordLinkView(ctx context.Context) error {
	if linkPreviewAgents.MatchString(getGinContext(ctx).Request.UserAgent()) {
		return nil
	}
	return s.Links.RecordView(ctx, getLink(ctx))
}

func buildNavigation(ctx context.Context, tab *api.LinkTab, filter *api.LinkFilter) page.Navigation {
	navigation := page.Navigation{BasePath: getLink(ctx).GetBasePath(), Tab: api.LinkPageTabPhotos}
	if tab != nil {
		navigation.Tab = *tab
	}
	if filter != nil {
		navigation.Filter = *filter
	}
	return navigation
}

const htmlContentType = "text/html; charset=utf-8"

// linkPageResponse replaces the generated HTML responses, which name no charset.
type linkPageResponse []byte

func (r linkPageResponse) VisitGetLinkResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", htmlContentType)
	_, err := writer.Write(r)
	return err
}

func (r linkPageResponse) VisitGetLinkPhotoPageResponse(writer http.ResponseWriter) error {
	return r.VisitGetLinkResponse(writer)
}

func (r linkPageResponse) VisitGetLinkSignOffPageResponse(writer http.ResponseWriter) error {
	return r.VisitGetLinkResponse(writer)
}
