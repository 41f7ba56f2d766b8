<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>TeleHF</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: var(--page);
      }
      body {
        overflow: hidden;
        hyphens: auto;
        hyphenate-limit-chars: 14 5 5;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid var(--link) !important;
        outline-offset: 2px;
      }
      /* A field shows its focus on the frame around it. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none !important;
      }
      input:placeholder-shown,
      textarea:placeholder-shown {
        color: var(--muted) !important;
      }
    </style>
  </head>
  <body>
    <noscript>TeleHF needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
