<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fumikura</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/styles.css" />
  <style>
    html,
    body,
    #root {
      display: flex;
      flex-direction: column;
      height: 100%;
      overflow: hidden;
      user-select: none;
    }
    #splash {
      position: fixed;
      inset: 0;
      display: grid;
      place-items: center;
      font:
        14px system-ui,
        sans-serif;
      color: #6e6e75;
    }
    input,
    textarea {
      outline: none;
    }
    * {
      scrollbar-width: none;
    }

    /* A covered screen keeps its layout, as on a phone. At zero height, a list would mount every row. */
    #root [aria-hidden='true'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }
    /* A phone's safe areas, set on the element that the safe-area library measures. */
    body > div[style*='safe-area-inset'] {
      padding: 20px 0 0 !important;
    }
    @media (min-height: 700px) {
      body > div[style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
    }
    @media (max-height: 450px) {
      body > div[style*='safe-area-inset'] {
        padding: 0 47px 21px !important;
      }
    }
  </style>
  <div id="splash">Starting Fumikura…</div>
  <div id="root"></div>
  <script src="/vendor/sql.js/sql-wasm.js"></script>
  <script src="/vendor/onnxruntime/ort.wasm.min.js"></script>
  <script src="/app.js"></script>
</html>
