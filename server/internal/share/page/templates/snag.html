{{/* The drawing is laid out before the image loads, so it gives the photo its size. */}}
{{define "drawing" -}}
{{- $size := scalePhoto . 4000 -}}
<svg class="drawing" width="{{$size.Width}}" height="{{$size.Height}}" viewBox="{{formatViewBox .}}" aria-hidden="true">
  {{- range .Strokes}}<path d="{{formatStrokePath $ .}}" stroke="{{.Colour}}" stroke-width="{{.Width}}"/>{{end -}}
</svg>
{{- end}}

{{define "marker" -}}
<g class="marker marker-{{.State}}"><use href="#pin-{{.State}}"/><text y="-22">{{.Number}}</text></g>
{{- end}}

{{define "markerIcon" -}}
<svg class="marker-icon" viewBox="-19 -48 42 49" role="img" aria-label="Pin {{.Number}}">{{template "marker" .}}</svg>
{{- end}}

{{define "stateTag" -}}
<span class="tag tag-{{.State}}">{{formatState .State}}</span>
{{- end}}

{{define "urgencyTags" -}}
{{- if ne .Status "resolved"}}
  {{- with .DueDate}}<time class="tag" datetime="{{.}}" data-format="due">Due {{.Format "2 Jan"}}</time>{{end}}
  {{- if isHighPriority .Priority}}<span class="tag tag-open">High priority</span>{{end}}
{{- end}}
{{- end}}

{{define "snagRow"}}
<a class="snag-row" href="{{.URL}}">
  <span class="crop {{formatCropClasses .}}"><img id="crop-{{.ID}}" src="{{.Photo.ThumbnailURL}}" alt="" loading="lazy"></span>
  <span class="snag-row-text">
    <span class="secondary"><b>{{.SnagReference}}</b>{{range .Location}} · <bdi>{{.}}</bdi>{{end}}
      {{- with .Comments}} <span class="comment-count">{{template "icon" "comment"}}<span class="visually-hidden">Comments: </span>{{len .}}</span>{{end -}}
    </span>
    <bdi class="snag-title">{{.Label}}</bdi>
    <span class="tags">
      {{- template "stateTag" .}}
      {{- with .Trade}}<bdi class="tag">{{.}}</bdi>{{end}}
      {{- template "urgencyTags" . -}}
    </span>
  </span>
</a>
{{end}}

{{define "thread"}}
{{- if .}}
<ol class="thread">
  {{- range .}}
  <li class="comment">
    <span class="avatar avatar-{{getAvatarIndex .Name}}" aria-hidden="true">{{formatInitials .Name}}</span>
    <div>
      <p class="comment-header">
        <b><bdi>{{.Name}}</bdi></b>
        {{- if eq .Source "team"}} <span class="tag">Team</span>{{end}}
        {{- if .ReportsFix}} <span class="tag tag-readyToCheck">Marked as fixed</span>{{end}}
        {{- if .RejectsFix}} <span class="tag tag-open">Sent back</span>{{end}}
        <time class="secondary" datetime="{{formatTimestamp .CreatedAt}}" data-format="recent">{{.CreatedAt.Format "2 Jan"}}</time>
      </p>
      {{- with .Text}}<p class="comment-text" dir="auto">{{.}}</p>{{end}}
    </div>
  </li>
  {{- end}}
</ol>
{{- end}}
{{end}}
