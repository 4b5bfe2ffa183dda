{{define "head" -}}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <title>{{.Title}} · Snaglens</title>
  <meta name="description" content="{{.Description}}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Snaglens">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.Description}}">
  <meta name="theme-color" content="#ffffff">
  <link rel="icon" href="{{buildAssetURL "icon.svg"}}">
  <link rel="stylesheet" href="{{buildAssetURL "page.css"}}">
  {{- with .ScriptName}}
  <script type="module" src="{{buildAssetURL .}}"></script>
  {{- end}}
</head>
{{- end}}

{{define "bar"}}
{{template "symbols"}}
<header class="bar">
  <a class="brand" href="{{.Navigation.BasePath}}">
    {{- if .LogoURL}}
    <img class="brand-logo" src="{{.LogoURL}}" alt="" width="64" height="40">
    {{- else}}
    {{template "appIcon"}}
    {{- end}}
    <bdi class="brand-name">{{.OrganisationName}}</bdi>
    <span class="breadcrumb">
      {{- if .GalleryName}}<span>/ <bdi>{{.ProjectName}}</bdi></span>{{end}}
      <span>/ <b><bdi>{{.ScopeName}}</bdi></b></span>
    </span>
  </a>
  {{- if .Totals.SnagCount}}
  <div class="bar-progress" id="bar-progress" data-region>
    <span>{{.Totals.ResolvedCount}} of {{.Totals.SnagCount}} resolved</span>
    {{template "progress" .Totals}}
  </div>
  {{- end}}
  {{- if and .AllowDownload .Photos}}
  <button class="button button-collapsible" type="button" data-opens="downloads" aria-haspopup="dialog">
    {{template "icon" "download"}}<span>Download</span>
  </button>
  {{- end}}
  {{- if and .AllowSignOff (not .IsArchived)}}
  <a class="button button-primary" href="{{.Navigation.BasePath}}/sign-off">Sign off</a>
  {{- end}}
</header>
{{end}}

{{define "progress" -}}
<progress class="progress" value="{{.ResolvedCount}}" max="{{.SnagCount}}" aria-label="Snags resolved"></progress>
{{- end}}

{{define "appIcon" -}}
<img class="app-icon" src="{{buildAssetURL "icon.svg"}}" alt="">
{{- end}}

{{define "footer"}}
<footer class="footer">{{template "appIcon"}}<span>Shared with <b>Snaglens</b></span></footer>
{{end}}

{{define "overlays"}}
{{- if and .AllowDownload .Photos}}
<dialog class="sheet" id="downloads" aria-labelledby="downloads-title">
  {{template "sheetHeader" buildArguments "ID" "downloads" "Title" "Download"}}
  {{- with .PhotoDownloadURL}}
  <a class="option" href="{{.}}">{{template "icon" "image"}}<span><b>This photo</b> Full size, without pins</span></a>
  {{- end}}
  <a class="option" href="{{.Navigation.BasePath}}/photos.zip">
    {{template "icon" "archive"}}<span><b>All photos</b> {{formatCount (len .Photos) "photo"}} in a ZIP file</span>
  </a>
  <a class="option" id="report-link" href="{{.Navigation.BasePath}}/report.pdf" data-file-name="{{.ScopeName}} snag report.pdf">
    {{template "icon" "document"}}<span><b>Snag report</b> A PDF of every snag and its photo</span>
  </a>
  <p class="hint" id="report-status" role="status"></p>
</dialog>
{{- end}}
<p class="toast" id="toast" role="status"></p>
{{end}}

{{define "sheetHeader"}}
<div class="sheet-header">
  <h2 id="{{.ID}}-title">{{.Title}}</h2>
  <button class="icon-button" type="button" data-closes aria-label="Close">{{template "icon" "close"}}</button>
</div>
{{end}}

{{define "emptyState"}}
<div class="empty-state">
  <span class="empty-state-icon">{{template "icon" .Icon}}</span>
  <h2>{{.Title}}</h2>
  <p>{{.Message}}</p>
</div>
{{end}}
