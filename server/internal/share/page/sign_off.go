package page

import (
	"snaglens/server/api"
	"snaglens/server/internal/share/linkview"
)

type signOffPage struct {
	layout
	OutstandingSnags []snagItem
	Declaration      string
}

// RenderSignOff returns the page on which a visitor reviews the outstanding snags and signs.
func (r *Renderer) RenderSignOff(view api.LinkView, navigation Navigation) ([]byte, error) {
	navigation.Filter = api.PinStatusOpen
	data := signOffPage{
		layout:           buildLayout(view, navigation, "signOffPage.js"),
		OutstandingSnags: collectSnags(filterPhotoItems(buildPhotoItems(view, navigation), navigation)),
		Declaration:      linkview.FormatDeclaration(view),
	}
	data.Head.Title = "Sign off " + data.Head.Title
	// The bar's Sign off button would lead to this page.
	data.AllowSignOff = false
	return r.render("sign_off.html", data)
}
