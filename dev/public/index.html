<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
        font-family: system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      /* Inactive tabs stay in the page. This keeps the Tab key from reaching their controls. */
      [aria-hidden='true']:has(button) {
        visibility: hidden;
      }
      #waiting {
        position: fixed;
        inset: 40% 24px auto;
        text-align: center;
      }
      /* A desktop window shows a phone-width column. A narrower one shows the tablet layout. */
      @media (min-width: 800px) {
        #root {
          max-width: 400px;
          outline: 1px solid light-dark(#dae0e5, #2b363d);
          margin: auto;
        }
      }
    </style>
  </head>
  <body>
    <p id="waiting" role="status" hidden>
      Sparekeep is open in another tab. Close that tab to continue here.
    </p>
    <div id="root"></div>
  </body>
</html>
