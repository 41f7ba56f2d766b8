<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>TeleHF</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      /* In development the styles arrive late, and NativeWind throws unless it already knows this. */
      :root {
        --css-interop-darkMode: media;
      }
      html,
      body,
      #root {
        height: 100%;
        background: var(--page);
      }
      body {
        overflow: hidden;
        /* As React Native for Web sets it on text, here for charts and date fields. */
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        hyphens: auto;
        hyphenate-limit-chars: 14 5 5;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        color: var(--ink);
        font-size: 1.5rem;
        font-weight: bold;
      }
      #splash::before {
        content: '';
        display: block;
        width: 48px;
        height: 48px;
        margin: 0 auto 16px;
        border: 4px solid var(--line);
        border-top-color: var(--primary);
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
      :focus-visible {
        outline: 3px solid var(--link) !important;
        outline-offset: 2px;
      }
      /* A table's row shows the focus of its first cell. */
      [role='row'] :focus-visible {
        outline-color: transparent !important;
      }
      [role='row']:has(:focus-visible) > * {
        box-shadow: inset 0 0 0 2px var(--link);
      }
      [aria-modal] [tabindex='0']:not([role]):focus-visible {
        outline-offset: -3px;
        border-radius: 20px 20px 0 0;
      }
      /* A field shows its focus on the frame around it, and a heading takes it only to be read out. */
      [tabindex='-1']:focus-visible,
      input:focus-visible,
      textarea:focus-visible {
        outline: none !important;
      }
      input:placeholder-shown,
      textarea:placeholder-shown {
        color: var(--muted) !important;
      }
      .printout {
        display: none;
      }
      /* While there is a sheet to print, it takes the app's place on paper. */
      @media print {
        html:has(.printout),
        body:has(.printout) {
          height: auto;
          overflow: visible;
          background: white;
          color-scheme: light;
        }
        body:has(.printout) > :not(.printout) {
          display: none !important;
        }
        .printout {
          display: block;
          color: black;
          hyphens: manual;
          overflow-wrap: anywhere;
        }
      }
      @page {
        margin: 15mm;
      }
    </style>
  </head>
  <body>
    <noscript>TeleHF needs JavaScript.</noscript>
    <!-- The app replaces this once it has loaded, which can take a while on a slow network. -->
    <div id="root"><div id="splash" role="progressbar" aria-label="TeleHF">TeleHF</div></div>
  </body>
</html>
