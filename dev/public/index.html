<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chairtally</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#e4e2e9, #08080a);
      }
      body {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      #dev-panel {
        display: none;
      }

      /* A browser scrolls a hidden overflow to reach a focused input, which would displace a sheet. */
      #root [role="dialog"] > div {
        overflow: clip !important;
      }
      div:has(> input[type="date"]:focus-visible) {
        border-radius: 12px;
        outline: 2px solid #c2410c;
      }

      /* The transform makes the body the containing block of dialogs, which keeps them in the frame. */
      @media (min-width: 800px) {
        body {
          position: absolute;
          top: 50%;
          left: calc(50% - 355px);
          width: 390px;
          height: min(844px, 100% - 40px);
          transform: translateY(-50%);
          border-radius: 32px;
          box-shadow:
            0 0 0 9px #26242b,
            0 24px 60px #0005;
        }
        #root > div,
        [aria-modal] > div {
          border-radius: 32px;
          overflow: clip;
        }
        #dev-panel {
          display: block;
          position: absolute;
          top: 0;
          left: 430px;
          width: 280px;
          max-height: 100%;
          overflow: auto;
          font:
            13px/1.5 Inter_400Regular,
            system-ui,
            sans-serif;
        }
        #dev-panel h2 {
          margin: 18px 0 6px;
          font-size: 13px;
        }
        #dev-panel p {
          margin: 6px 0;
        }
        #dev-panel .row {
          display: flex;
          align-items: center;
          gap: 6px;
          margin: 6px 0;
        }
        #dev-panel .row > span {
          flex: 1;
        }
        #dev-panel :is(button, select) {
          min-height: 30px;
          padding: 0 10px;
          border: 1px solid #8e8c99;
          border-radius: 8px;
          background: light-dark(#fff, #1f1e24);
          color: inherit;
          font: inherit;
          cursor: pointer;
        }
        #dev-panel select {
          width: 130px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="dev-panel" aria-label="Developer panel"></aside>
  </body>
</html>
