<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F6FA" />
    <meta
      name="description"
      content="Build a resume, see how a tracking system reads it, and track your applications."
    />
    <title>ClearVitae</title>
    <link rel="manifest" href="/manifest.webmanifest" />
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
        background: light-dark(#f7f6fa, #1c1b1f);
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* The splash screen, until the app has drawn. */
      #root:empty {
        background: url('/icons/icon-192.png') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>ClearVitae needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
