<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Benchtag</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The splash colour. It shows until the stored theme is known. */
      body {
        overflow: hidden;
        background-color: #0d1b2a;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Benchtag needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
