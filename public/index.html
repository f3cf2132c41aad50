<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f1eee6" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0b1714" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      /* The page has the app's color before any script runs, so dark mode never flashes. */
      html {
        background: #f1eee6;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0b1714;
        }
      }
      /* The app fills the window and does its own scrolling. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript
      >Cheerstop works out your leave times on this device. Turn on JavaScript to use it.</noscript
    >
    <div id="root"></div>
  </body>
</html>
