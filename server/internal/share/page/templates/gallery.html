{{template "head" .Head}}
<body class="gallery-page">
{{template "bar" .}}
<main class="content">
  <div class="summary">
    <div>
      <p class="secondary"><bdi>{{if .GalleryName}}{{.ProjectName}}{{else}}Whole project{{end}}</bdi>{{with .Trade}} · Snags for <bdi>{{.}}</bdi>{{end}}</p>
      <h1><bdi>{{or .GalleryName .ProjectName}}</bdi></h1>
    </div>
    {{- if .Totals.SnagCount}}
    <div class="summary-progress" id="summary-progress" data-region>
      <b>{{.Totals.ResolvedCount}} of {{.Totals.SnagCount}} resolved</b>
      {{- with .UpdatedAt}}
      <span class="secondary">Updated <time datetime="{{formatTimestamp .}}" data-format="day">{{.Format "2 Jan"}}</time></span>
      {{- end}}
      {{template "progress" .Totals}}
    </div>
    {{- end}}
  </div>
  {{template "signOffBanners" .}}
  {{- if and .AllowFixReports .Totals.OpenCount (not .IsArchived)}}
  <p class="banner">{{template "icon" "camera"}}<span>Finished a job? Open the snag and choose <b>Mark as fixed</b>.</span></p>
  {{- end}}
  {{template "toolbar" .}}
  {{- if eq .Navigation.Tab "comments"}}{{template "commentsTab" .}}
  {{- else if not .Photos}}{{template "emptyLink" .}}
  {{- else if eq .Navigation.Tab "list"}}{{template "listTab" .}}
  {{- else}}{{template "photosTab" .}}
  {{- end}}
</main>
{{template "footer"}}
{{template "overlays" .}}
</body>
</html>

{{- define "signOffBanners"}}
{{- range .SignOffs}}
<p class="banner banner-success">
  {{template "icon" "check"}}
  <span>
    <b>Signed off by <bdi>{{.SignerName}}</bdi></b>
    on <time datetime="{{formatTimestamp .CreatedAt}}" data-format="date">{{.CreatedAt.Format "2 January 2006"}}</time>.
    Accepted{{with .OutstandingCount}} with {{.}} outstanding{{end}}.
  </span>
</p>
{{- end}}
{{end}}

{{- define "toolbar"}}
{{- $navigation := .Navigation}}
<div class="toolbar">
  <nav class="chips" id="tabs" aria-label="View" data-region>
    <a class="chip" href="{{$navigation.BuildListURL "photos" $navigation.Filter}}" aria-current="{{eq $navigation.Tab "photos"}}">Photos</a>
    <a class="chip" href="{{$navigation.BuildListURL "list" $navigation.Filter}}" aria-current="{{eq $navigation.Tab "list"}}">List</a>
    <a class="chip" href="{{$navigation.BuildListURL "comments" ""}}" aria-current="{{eq $navigation.Tab "comments"}}">Comments{{with .CommentCount}} {{.}}{{end}}</a>
  </nav>
  {{- if and .Totals.SnagCount (ne $navigation.Tab "comments")}}
  <nav class="segments" aria-label="Filter">
    <a href="{{$navigation.BuildListURL $navigation.Tab ""}}" aria-current="{{eq $navigation.Filter ""}}">All {{.Totals.SnagCount}}</a>
    <a href="{{$navigation.BuildListURL $navigation.Tab "open"}}" aria-current="{{eq $navigation.Filter "open"}}">Open {{.Totals.OpenCount}}</a>
    <a href="{{$navigation.BuildListURL $navigation.Tab "resolved"}}" aria-current="{{eq $navigation.Filter "resolved"}}">Resolved {{.Totals.ResolvedCount}}</a>
  </nav>
  {{- end}}
  <button class="icon-button" id="print-button" type="button" aria-label="Print">{{template "icon" "print"}}</button>
</div>
{{end}}
