package inbox

import (
	_ "embed"
	"encoding/base64"
	"encoding/json"
	"html/template"
	"net"
	"net/http"
	"net/url"
)

const pageMessageCount = 50

//go:embed page.html
var pageSource string

var page = template.Must(template.New("inbox").
	Funcs(template.FuncMap{"encodeBase64": base64.StdEncoding.EncodeToString}).
	Parse(pageSource))

// NewHandler serves the web page at / and JSON at /messages. Both filter by the `to` parameter.
func (i *Inbox) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /messages", func(response http.ResponseWriter, request *http.Request) {
		// The preview's sign-in shortcuts read the inbox from another port. Other sites may not.
		if origin := request.Header.Get("Origin"); isLoopbackOrigin(origin) {
			response.Header().Set("Access-Control-Allow-Origin", origin)
		}
		response.Header().Set("Cache-Control", "no-store")
		response.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(response).Encode(i.ListMessages(request.URL.Query().Get("to")))
	})
	mux.HandleFunc("GET /{$}", func(response http.ResponseWriter, request *http.Request) {
		messages := i.ListMessages(request.URL.Query().Get("to"))
		_ = page.Execute(response, messages[:min(len(messages), pageMessageCount)])
	})
	return mux
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}
