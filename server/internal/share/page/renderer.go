// Package page renders the client page from api.LinkView. Every view is complete HTML at its own
// URL; the scripts add zoom, forms and the renewal of image URLs.
package page

import (
	"bytes"
	"fmt"
	"html/template"

	"snaglens/server/api"
	"snaglens/server/internal/share/linkview"
)

// ContentSecurityPolicy allows only this origin's files. `blob:` previews a chosen fix photo.
const ContentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; " +
	"img-src 'self' blob:; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

// Renderer holds the parsed templates and the static files.
type Renderer struct {
	assets    assets
	templates *template.Template
}

// NewRenderer parses the embedded templates.
func NewRenderer() (*Renderer, error) {
	loadedAssets, err := loadAssets()
	if err != nil {
		return nil, err
	}
	templates, err := template.New("page").Funcs(buildTemplateFunctions(loadedAssets)).ParseFS(files, "templates/*.html")
	if err != nil {
		return nil, fmt.Errorf("parse page templates: %w", err)
	}
	return &Renderer{assets: loadedAssets, templates: templates}, nil
}

// head is the content of a document's head. Messaging apps preview Title and Description.
type head struct {
	Title       string
	Description string
	ScriptName  string
}

// layout is the data that every view of a live link has.
type layout struct {
	api.LinkView
	Head       head
	Navigation Navigation
	ScopeName  string
	Totals     linkview.Totals
	// PhotoDownloadURL is set on a photo's page.
	PhotoDownloadURL string
}

func buildLayout(view api.LinkView, navigation Navigation, scriptName string) layout {
	totals := linkview.CountSnags(view.Photos...)
	scopeName := linkview.FormatScopeName(view)
	title := scopeName
	if view.GalleryName != "" {
		title += " · " + view.ProjectName
	}
	description := fmt.Sprintf("%s from %s.", linkview.FormatCount(len(view.Photos), "photo"), view.OrganisationName)
	if totals.SnagCount > 0 {
		description += fmt.Sprintf(" %d of %s resolved.", totals.ResolvedCount, linkview.FormatCount(totals.SnagCount, "snag"))
	}
	return layout{
		LinkView:   view,
		Head:       head{Title: title, Description: description, ScriptName: scriptName},
		Navigation: navigation,
		ScopeName:  scopeName,
		Totals:     totals,
	}
}

// Notice is a page that holds only a message, and a way back if BackURL is set.
type Notice struct {
	Title   string
	Message string
	BackURL string
}

// RenderNotice returns the page of notice.
func (r *Renderer) RenderNotice(notice Notice) ([]byte, error) {
	return r.render("notice.html", struct {
		Notice
		Head head
	}{notice, head{Title: notice.Title, Description: notice.Message}})
}

func (r *Renderer) render(templateName string, data any) ([]byte, error) {
	var document bytes.Buffer
	if err := r.templates.ExecuteTemplate(&document, templateName, data); err != nil {
		return nil, fmt.Errorf("render %s: %w", templateName, err)
	}
	return document.Bytes(), nil
}
