<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#050A12" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #050a12;
      }
      #root {
        display: flex;
        flex: 1;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* What the keyboard moves to is scrolled clear of the floating tab bar. */
      [tabindex='0'] {
        scroll-margin-bottom: 110px;
      }
      /* Shows what a mouse is about to press, in a grey that suits both themes. */
      @media (hover: hover) {
        :is([role='button'], [role='link'], [role='radio'], [role='checkbox']):not(
            [aria-disabled='true']
          ):hover::after {
          content: '';
          position: absolute;
          inset: 0;
          border-radius: inherit;
          background: #8090a81f;
          pointer-events: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
