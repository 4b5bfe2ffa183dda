<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Snaglens</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="preview-controls"></div>
    <div id="system-bars" aria-hidden="true"></div>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
    <!-- The body is left unclosed: Expo inserts the phone's entry point before a closing tag. -->
