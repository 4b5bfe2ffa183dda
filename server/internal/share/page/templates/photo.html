{{template "head" .Head}}
<body class="photo-page">
{{template "bar" .}}
<main class="viewer">
  {{template "stage" .}}
  <section class="panel" aria-labelledby="photo-title">
    <div class="panel-header">
      <h1 id="photo-title"><bdi>{{.Photo.Label}}</bdi></h1>
      <p class="secondary">
        {{if not .GalleryName}}<bdi>{{.Photo.GalleryName}}</bdi> · {{end}}Photo {{.Photo.Number}} of {{len .Photos}} ·
        <time datetime="{{formatTimestamp .Photo.TakenAt}}" data-format="date">{{.Photo.TakenAt.Format "2 January 2006"}}</time>
      </p>
    </div>
    {{- range .Photo.Snags}}
    {{template "snagDetails" buildArguments "Page" $ "Snag" .}}
    {{- else}}
    <div class="card">
      <p class="hint">There are no snags on this photo.</p>
      {{- if not .IsArchived}}
      <a class="button button-large" href="{{.Navigation.BuildListURL "comments" ""}}">{{template "icon" "comment"}}Leave a general comment</a>
      {{- end}}
    </div>
    {{- end}}
  </section>
  {{- if and .AllowFixReports (not .IsArchived)}}
  {{- range .Photo.Snags}}{{template "fixReportSheet" buildArguments "Page" $ "Snag" .}}{{end}}
  {{- end}}
</main>
{{template "overlays" .}}
</body>
</html>

{{- define "stage"}}
<section class="stage" aria-label="Photo">
  <div class="stage-controls">
    <a class="button stage-button" id="close-link" href="{{.Navigation.BuildListURL .Navigation.Tab .Navigation.Filter}}#photo-{{.Photo.ID}}">
      {{- template "icon" "grid"}}{{if eq .Navigation.Tab "list"}}All snags{{else if eq .Navigation.Tab "comments"}}All comments{{else}}All photos{{end -}}
    </a>
    <button class="icon-button stage-button" id="zoom-out" type="button" aria-label="Zoom out">{{template "icon" "minus"}}</button>
    <button class="icon-button stage-button" id="zoom-in" type="button" aria-label="Zoom in">{{template "icon" "plus"}}</button>
  </div>
  <div class="viewport" id="viewport">
    <div class="photo" id="zoom-target">
      <img id="placeholder" src="{{.Photo.ThumbnailURL}}" alt="" fetchpriority="high">
      <img id="display-image" src="{{.Photo.DisplayURL}}" alt="Site photo {{.Photo.Number}}">
      {{template "drawing" .Photo.LinkPhoto}}
      <svg class="pins" id="pins" role="group" aria-label="Pins" data-region>
        {{- range .Photo.Snags}}
        <svg x="{{formatPercentage .X}}" y="{{formatPercentage .Y}}">
          <a class="pin-link" href="{{.URL}}" data-pin-id="{{.ID}}" aria-label="Pin {{.Number}}, {{formatState .State}}{{with .Title}}: {{.}}{{end}}" aria-current="{{eq .ID $.SelectedPinID}}"><circle cy="-27" r="24"/>{{template "marker" .}}</a>
        </svg>
        {{- end}}
      </svg>
    </div>
  </div>
  {{- if or .Previous .Next}}
  <nav class="filmstrip" aria-label="Photos">
    {{- with .Previous}}
    <a class="icon-button stage-button" id="previous-link" href="{{.URL}}" rel="prev" aria-label="Previous photo">{{template "icon" "left"}}</a>
    {{- end}}
    <ul>
      {{- range .Filmstrip}}
      <li><a href="{{.URL}}" aria-current="{{eq .ID $.Photo.ID}}" tabindex="{{if eq .ID $.Photo.ID}}0{{else}}-1{{end}}"><img id="frame-{{.ID}}" src="{{.ThumbnailURL}}" alt="Photo {{.Number}}" loading="lazy" fetchpriority="low"></a></li>
      {{- end}}
    </ul>
    {{- with .Next}}
    <a class="icon-button stage-button" id="next-link" href="{{.URL}}" rel="next" aria-label="Next photo" data-image-url="{{.DisplayURL}}">{{template "icon" "right"}}</a>
    {{- end}}
  </nav>
  {{- end}}
</section>
{{end}}

{{- define "snagDetails"}}
{{- $page := .Page}}
{{- with .Snag}}
<details class="snag" id="snag-{{.ID}}" data-pin-id="{{.ID}}" {{if eq .ID $page.SelectedPinID}}open{{end}}>
  <summary>
    <span class="snag-summary" id="summary-{{.ID}}" data-region>
      {{template "markerIcon" .}}
      <span class="snag-row-text">
        <bdi class="snag-title">{{.Label}}</bdi>
        <span class="secondary">{{.SnagReference}}{{with .Trade}} · <bdi>{{.}}</bdi>{{end}}{{if and .Room (ne .Room $page.Photo.Label)}} · <bdi>{{.Room}}</bdi>{{end}}</span>
      </span>
      {{template "stateTag" .}}
    </span>
  </summary>
  <div class="snag-activity" id="activity-{{.ID}}" data-region>
    <p class="tags">{{template "urgencyTags" .}}</p>
    {{- range .FixPhotos}}
    <figure class="fix-photo">
      <img id="image-{{.ID}}" src="{{.DisplayURL}}" alt="The work after it was fixed" loading="lazy">
      <figcaption>After</figcaption>
    </figure>
    {{- end}}
    {{template "thread" .Comments}}
    {{- if and $page.AllowFixReports (not $page.IsArchived)}}
    {{- if eq .State "open"}}
    <button class="button button-success button-large" type="button" data-opens="fix-{{.ID}}" aria-haspopup="dialog">{{template "icon" "check"}}Mark as fixed</button>
    {{- else if eq .State "readyToCheck"}}
    <p class="hint">The site team will check this fix. If it is sent back, the reason appears here.</p>
    {{- end}}
    {{- end}}
  </div>
  {{template "commentForm" buildArguments "Page" $page "PinID" .ID.String}}
</details>
{{- end}}
{{end}}
