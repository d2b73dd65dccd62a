<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="apple-mobile-web-app-status-bar-style" content="default" />
    <meta name="theme-color" />
    <link rel="manifest" href="/manifest.en.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-180.png" />
    <title>%WEB_TITLE%</title>
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/fonts/pretendardvariable-jp-dynamic-subset.css" />
    <link rel="stylesheet" href="/fonts/pretendardvariable-dynamic-subset.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
