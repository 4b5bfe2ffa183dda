{{template "head" .Head}}
<body class="notice-page">
{{template "symbols"}}
<main class="empty-state">
  <span class="empty-state-icon">{{template "icon" "unlink"}}</span>
  <h1>{{.Title}}</h1>
  <p>{{.Message}}</p>
  {{- with .BackURL}}
  <a class="button button-primary" href="{{.}}">Back to photos</a>
  {{- end}}
</main>
{{template "footer"}}
</body>
</html>
