{{template "head" .Head}}
<body class="sign-off-page">
{{template "bar" .}}
<main class="content content-narrow">
  <div class="page-header">
    <a class="icon-button" id="close-link" href="{{.Navigation.BasePath}}" aria-label="Back to photos">{{template "icon" "left"}}</a>
    <div>
      <h1>Sign off <bdi>{{.ScopeName}}</bdi></h1>
      <p class="secondary"><bdi>{{if .GalleryName}}{{.ProjectName}}{{else}}Whole project{{end}}</bdi></p>
    </div>
  </div>
  {{template "signOffBanners" .}}
  <div id="sign-off-list" data-region data-list-digest="{{.ListDigest}}">
    <dl class="totals">
      <div class="totals-resolved"><dt>Resolved</dt><dd>{{.Totals.ResolvedCount}}</dd></div>
      <div class="totals-outstanding"><dt>Outstanding</dt><dd>{{.Totals.OpenCount}}</dd></div>
    </dl>
    {{- with .OutstandingSnags}}
    <ul class="snag-list" aria-label="Outstanding snags">
      {{- range .}}<li>{{template "snagRow" .}}</li>{{end}}
    </ul>
    {{- end}}
    <p class="declaration">{{.Declaration}}</p>
  </div>
  {{- if .IsArchived}}
  <p class="hint">Sign-off is closed because this project has been archived.</p>
  {{- else}}
  <form class="form" id="sign-off" method="dialog" novalidate data-url="{{.Navigation.BasePath}}/sign-off">
    {{template "nameField" "sign-off"}}
    {{template "field" buildArguments "FormID" "sign-off" "Name" "company" "Label" "Company" "Limit" "company" "Autocomplete" "organization"}}
    {{template "field" buildArguments "FormID" "sign-off" "Name" "email" "Type" "email" "Label" "E-mail, for your copy of the certificate" "Limit" "email" "Autocomplete" "email"}}
    <div class="field">
      <div class="field-header">
        <span id="signature-label">Signature</span>
        <button class="text-button" id="signature-clear" type="button">Clear</button>
      </div>
      <div class="signature-pad" id="signature" role="application" tabindex="0" aria-labelledby="signature-label" aria-describedby="signature-hint signature-error">
        <svg viewBox="0 0 2 1" aria-hidden="true"><line x1="0.15" y1="0.82" x2="1.85" y2="0.82"/><path/></svg>
      </div>
      <p class="secondary" id="signature-hint">Draw with a finger, a mouse or the arrow keys.</p>
      <p class="error" id="signature-error"></p>
    </div>
    {{template "formError"}}
    <button class="button button-primary button-large">
      <span id="sign-off-outcome" data-region>Accept{{with .Totals.OpenCount}} with {{.}} outstanding{{end}}</span>
    </button>
    <p class="secondary">This records an inspection. It is not a contractual completion certificate.</p>
  </form>
  {{- end}}
</main>
{{template "footer"}}
{{template "overlays" .}}
</body>
</html>
