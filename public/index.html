<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Benchtag</title>
    <!-- assets/mark.svg, inline: a browser would fetch a file again at every change of screen. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 100 100'%3E%3Cg transform='rotate(14 50 50)'%3E%3Cpath d='M44 8q6-5 12 0l19 17q3 3 3 7v52q0 9-9 9H31q-9 0-9-9V32q0-4 3-7z' fill='%23F5A623'/%3E%3Ccircle cx='50' cy='25' r='5.500' fill='%230D1B2A'/%3E%3Cpath d='M36 61l10 10 19-21' fill='none' stroke='%230D1B2A' stroke-width='8' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/g%3E%3C/svg%3E"
    />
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
