<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Mac Storage Cleaner</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Japanese has no spaces, and would break in the middle of a word. */
      :lang(ja) {
        word-break: auto-phrase;
      }
      /* Some typefaces would draw the x in a name such as "k3x9" as a multiplication sign. */
      body [dir='ltr'] {
        font-variant-ligatures: no-contextual;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript
      >Mac Storage Cleaner needs JavaScript, and the link that it printed in the terminal where it was
      started.</noscript
    >
    <div id="root"></div>
  </body>
</html>
