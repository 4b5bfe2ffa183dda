<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Snaglens development inbox</title>
    <style>
      body {
        max-width: 720px;
        margin: 32px auto;
        padding: 0 16px;
        color: #111111;
        font: 16px/1.5 system-ui, sans-serif;
      }
      details {
        padding: 12px 0;
        border-top: 1px solid #ebebeb;
      }
      summary {
        cursor: pointer;
      }
      small {
        display: block;
        color: #636369;
      }
      iframe {
        width: 100%;
        height: 480px;
        margin-top: 12px;
        border: 0;
        border-radius: 12px;
      }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <p>Mail from the development server arrives here and goes no further. <a href="">Refresh</a></p>
    {{range $index, $message := .}}
    <details {{if eq $index 0}}open{{end}}>
      <summary>
        <strong>{{.Subject}}</strong>
        <small>To {{.To}} at {{.ReceivedAt.Format "15:04:05"}}</small>
      </summary>
      <iframe title="{{.Subject}}" sandbox srcdoc="{{.HTML}}"></iframe>
      {{range .Attachments}}
      <p><a download="{{.FileName}}" href="data:application/octet-stream;base64,{{encodeBase64 .Content}}">{{.FileName}}</a></p>
      {{end}}
    </details>
    {{else}}
    <p>No mail yet. Ask for a sign-in code in the app.</p>
    {{end}}
  </body>
</html>
