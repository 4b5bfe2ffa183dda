{{define "galleryLinks"}}
{{- if gt (len .Sections) 1}}
<nav class="gallery-links" aria-label="Galleries">
  {{- range .Sections}}<a class="chip" href="#gallery-{{.ID}}"><bdi>{{.Name}}</bdi></a>{{end}}
</nav>
{{- end}}
{{end}}

{{define "sectionTitle"}}
<h2 class="section-title" id="gallery-{{.ID}}"><bdi>{{.Name}}</bdi></h2>
{{end}}

{{define "photosTab"}}
{{template "galleryLinks" .}}
{{- range .Sections}}
{{- if not $.GalleryName}}{{template "sectionTitle" .}}{{end}}
<ul class="tiles">
  {{- range .Photos}}{{template "tile" .}}{{end}}
</ul>
{{- else}}{{template "noMatches" .}}
{{- end}}
{{end}}

{{define "tile"}}
<li class="tile{{if gt .Height .Width}} tile-portrait{{end}}" id="photo-{{.ID}}">
<a href="{{.URL}}">
<span class="tile-frame"><span class="tile-canvas"><span class="photo">
<img id="image-{{.ID}}" src="{{.ThumbnailURL}}" data-display-src="{{.DisplayURL}}" alt="Site photo {{.Number}}" {{if .IsFirst}}fetchpriority="high"{{else}}loading="lazy"{{end}}>
{{template "drawing" .LinkPhoto}}
<svg class="pins" aria-hidden="true">
{{- range .Snags}}<svg x="{{formatPercentage .X}}" y="{{formatPercentage .Y}}">{{template "marker" .}}</svg>{{end -}}
</svg>
</span></span></span>
<span class="tile-caption"><bdi>{{.Label}}</bdi>
{{- if .Totals.OpenCount}} · {{.Totals.OpenCount}} open{{else if .Totals.SnagCount}} · All resolved{{end -}}
</span>
</a>
{{- with .Snags}}
<ul class="print-legend">
{{- range .}}<li><b>{{.Number}}</b> <span><bdi>{{.Label}}</bdi> ({{.SnagReference}})</span> {{template "stateTag" .}}</li>{{end -}}
</ul>
{{- end}}
</li>
{{end}}

{{define "listTab"}}
{{template "galleryLinks" .}}
{{- range .Sections}}
{{- if not $.GalleryName}}{{template "sectionTitle" .}}{{end}}
<ul class="snag-list">
  {{- range .Photos}}
  {{- range $index, $snag := .Snags}}<li {{if eq $index 0}}id="photo-{{.Photo.ID}}"{{end}}>{{template "snagRow" $snag}}</li>{{end}}
  {{- end}}
</ul>
{{- else}}{{template "noMatches" .}}
{{- end}}
{{end}}

{{define "commentsTab"}}
<div class="comments-tab">
  <section aria-labelledby="general-comments-title">
    <h2 class="section-title" id="general-comments-title">General comments</h2>
    <div class="card">
      <div id="general-thread" data-region>
        {{- if .Comments}}{{template "thread" .Comments}}
        {{- else if not .IsArchived}}<p class="hint">No comments yet. Anything you post goes straight to <bdi>{{.OrganisationName}}</bdi>.</p>
        {{- end}}
      </div>
      {{template "commentForm" buildArguments "Page" .}}
    </div>
  </section>
  <section aria-labelledby="snag-comments-title">
    <h2 class="section-title" id="snag-comments-title">On snags</h2>
    {{- range .CommentedSnags}}
    <div class="snag-thread">{{template "snagRow" .}}{{template "thread" .Comments}}</div>
    {{- else}}
    <p class="hint">No comments on snags yet.{{if not .IsArchived}} Open a photo and choose a pin to ask about it.{{end}}</p>
    {{- end}}
  </section>
</div>
{{end}}

{{define "emptyLink"}}
{{- if .Trade}}
{{template "emptyState" buildArguments "Icon" "check" "Title" "Nothing for you yet" "Message" "Snags appear here as soon as the site team assigns them to your trade."}}
{{- else}}
{{template "emptyState" buildArguments "Icon" "image" "Title" "No photos yet" "Message" "Photos appear here as soon as the site team adds them. Keep this link and check back."}}
{{- end}}
{{end}}

{{define "noMatches"}}
{{- if eq .Navigation.Filter "open"}}
{{template "emptyState" buildArguments "Icon" "check" "Title" "No open snags" "Message" "Everything here has been resolved."}}
{{- else if eq .Navigation.Filter "resolved"}}
{{template "emptyState" buildArguments "Icon" "check" "Title" "Nothing resolved yet" "Message" "Snags move here once the work is done and checked."}}
{{- else}}
{{template "emptyState" buildArguments "Icon" "check" "Title" "No snags" "Message" "Nothing has been pinned on these photos."}}
{{- end}}
{{end}}
