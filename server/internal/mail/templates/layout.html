<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f5f5f7; color: #111111; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word">
      <tr>
        <td style="padding: 0 24px 16px; color: #b93005; font-size: 20px; font-weight: 700">Snaglens</td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; border-radius: 16px; background: #ffffff">
          <h1 style="margin: 0; font-size: 22px; line-height: 1.3">{{.Heading}}</h1>
          {{range .Paragraphs}}<p style="margin: 12px 0 0">{{.}}</p>{{end}}
          {{with .Code}}<p style="margin: 20px 0 0; padding: 16px; border-radius: 12px; background: #f5f5f7; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{.}}</p>{{end}}
          {{range .Items}}
          <p style="margin: 14px 0 0; padding-top: 14px; border-top: 1px solid #ebebeb">
            <strong>{{.Title}}</strong>{{with .Detail}}<br /><span style="color: #636369">{{.}}</span>{{end}}
          </p>
          {{end}}
          {{with .Action}}<p style="margin: 20px 0 0"><a href="{{.URL}}" style="display: block; padding: 14px; border-radius: 26px; background: #d63a09; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{.Label}}</a></p>{{end}}
        </td>
      </tr>
      {{with .Footer}}
      <tr>
        <td style="padding: 16px 24px 0; color: #636369; font-size: 13px">{{.}}</td>
      </tr>
      {{end}}
    </table>
  </body>
</html>
