package httpapi

import (
	"bytes"
	"context"
	"crypto/rand"
	_ "embed"
	"html/template"

	"snaglens/server/api"
)

//go:embed templates/sign_in_link.html
var signInLinkPageSource string

var signInLinkPage = template.Must(template.New("signInLink").Parse(signInLinkPageSource))

// GetSignInLinkPage neither looks up nor consumes the token, because mail scanners open the link.
func (s *server) GetSignInLinkPage(ctx context.Context, request api.GetSignInLinkPageRequestObject) (api.GetSignInLinkPageResponseObject, error) {
	data := struct{ Token, StyleNonce string }{Token: request.Params.Token, StyleNonce: rand.Text()}
	var page bytes.Buffer
	if err := signInLinkPage.Execute(&page, data); err != nil {
		return nil, err
	}
	c := getGinContext(ctx)
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'nonce-"+data.StyleNonce+"'; base-uri 'none'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Robots-Tag", "noindex")
	return api.GetSignInLinkPage200TextHTMLResponse{Body: &page}, nil
}
