<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <title>Club Scoreboard</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll by themselves. A pull must not reload a board, nor quick taps zoom it. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f6f6f6;
      }
      * {
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Club Scoreboard needs JavaScript.</noscript>
    <div id="root"></div>
    <script defer src="/browser-check.js"></script>
  </body>
</html>
