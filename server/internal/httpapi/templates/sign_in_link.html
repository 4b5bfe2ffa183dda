<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in to Snaglens</title>
    <style nonce="{{.StyleNonce}}">
      body {
        display: grid;
        min-height: 90vh;
        margin: 0;
        place-items: center;
        color: #111111;
        background: #ffffff;
        font: 17px/1.5 system-ui, sans-serif;
      }
      main {
        max-width: 360px;
        padding: 24px;
        text-align: center;
      }
      h1 {
        margin: 16px 0 8px;
        font-size: 28px;
        line-height: 1.2;
      }
      p {
        margin: 0;
        color: #636369;
      }
      a {
        display: block;
        margin: 28px 0 20px;
        padding: 15px;
        border-radius: 28px;
        color: #ffffff;
        background: #d63a09;
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        background: #b93005;
      }
      small {
        color: #636369;
        font-size: 14px;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 64 64" aria-hidden="true">
        <rect width="64" height="64" rx="16" fill="#d63a09" />
        <path d="M32 54.5 18.8 38.2a17 17 0 1 1 26.4 0z" fill="#ffffff" />
        <circle cx="32" cy="27.5" r="9.2" fill="#d63a09" />
        <circle cx="35.2" cy="24.3" r="2.9" fill="#ffffff" />
      </svg>
      <h1>Sign in to Snaglens</h1>
      <p>Continue in the app on this phone.</p>
      <a href="snaglens://sign-in?token={{.Token}}">Open Snaglens</a>
      <small>Reading this on a computer? Type the 6-digit code from the e-mail into the app instead.</small>
    </main>
  </body>
</html>
