<!doctype html>
<html lang="cy">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F1E5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171E23" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f7f1e5;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid CanvasText;
        outline-offset: 1px;
      }
      main:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171e23;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"><!--guide-cover--></div>
  </body>
</html>
