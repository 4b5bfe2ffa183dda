package page

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"fmt"
	"io/fs"
	"path"
)

//go:embed scripts static styles templates
var files embed.FS

const stylesheetName = "page.css"

var contentTypesByExtension = map[string]string{
	".css":   "text/css; charset=utf-8",
	".js":    "text/javascript; charset=utf-8",
	".svg":   "image/svg+xml",
	".txt":   "text/plain; charset=utf-8",
	".woff2": "font/woff2",
}

// Asset is a static file of the client page.
type Asset struct {
	ContentType string
	Content     []byte
}

// assets holds the static files in one flat directory whose name is a digest of their content, so
// that relative imports between scripts are versioned too.
type assets struct {
	version        string
	contentsByName map[string][]byte
}

// loadAssets reads the embedded files. The stylesheets are concatenated in file name order, because
// each separate one would delay the first paint by a request.
func loadAssets() (assets, error) {
	paths, err := fs.Glob(files, "*/*")
	if err != nil {
		return assets{}, fmt.Errorf("list page assets: %w", err)
	}
	contentsByName := make(map[string][]byte)
	digest := sha256.New()
	for _, filePath := range paths {
		content, err := files.ReadFile(filePath)
		if err != nil {
			return assets{}, fmt.Errorf("read page asset %s: %w", filePath, err)
		}
		switch path.Dir(filePath) {
		case "styles":
			contentsByName[stylesheetName] = append(contentsByName[stylesheetName], content...)
		case "scripts", "static":
			contentsByName[path.Base(filePath)] = content
		}
		digest.Write(content)
	}
	return assets{version: hex.EncodeToString(digest.Sum(nil)[:6]), contentsByName: contentsByName}, nil
}

func (a assets) buildURL(fileName string) string {
	return "/link-assets/" + a.version + "/" + fileName
}

// FindAsset returns the static file named fileName.
func (r *Renderer) FindAsset(fileName string) (Asset, bool) {
	content, isFound := r.assets.contentsByName[fileName]
	return Asset{ContentType: contentTypesByExtension[path.Ext(fileName)], Content: content}, isFound
}

// GetAssetVersion returns the path segment under which this build's assets never change.
func (r *Renderer) GetAssetVersion() string {
	return r.assets.version
}
