<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        background: var(--color-border);
      }
      body {
        overflow: clip;
        background: var(--color-background);
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* A phone draws neither scroll bar gutters nor a focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* On a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* simulateFontScale sets the attribute and the variables. */
      [data-scaled-text] {
        font-size: var(--scaled-font-size) !important;
        line-height: var(--scaled-line-height) !important;
      }
      @media (min-width: 600px) {
        html body {
          width: 390px;
          margin: 0 auto;
          box-shadow: 0 0 48px rgb(15 23 42 / 20%);
          /* A transform makes the body the containing block of modals, which have a fixed position. */
          transform: translateZ(0);
        }
      }
      /* The browser scrolls an `overflow: hidden` box to reveal a focused control, which displaces the sheet. */
      div[data-testid='map-screen'],
      div[data-testid='map-screen'] > :has([data-testid='map-sheet']) {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
