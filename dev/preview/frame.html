<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fumikura</title>
  <link rel="icon" href="data:," />
  <style>
    :root {
      color-scheme: light dark;
    }
    body {
      display: flex;
      flex-wrap: wrap;
      gap: 32px;
      justify-content: center;
      align-items: flex-start;
      margin: 20px 0;
      background: light-dark(#dcdce2, #2a2b2f);
      font:
        13px system-ui,
        sans-serif;
    }
    iframe {
      width: 390px;
      max-width: 100vw;
      height: min(844px, 100vh - 40px);
      border: 0;
      border-radius: 32px;
      box-shadow: 0 8px 40px #0002;
    }
    #panel {
      display: grid;
      gap: 8px;
      width: 300px;
    }
    #panel h1,
    #panel h2 {
      margin: 8px 0 0;
      font-size: 14px;
    }
    #panel label {
      display: flex;
      justify-content: space-between;
      align-items: center;
      gap: 8px;
    }
    #panel select,
    #panel input {
      box-sizing: border-box;
      width: 175px;
      padding: 3px;
    }
    #panel button {
      padding: 5px;
    }
  </style>
  <iframe src="/app" title="Fumikura" allow="autoplay"></iframe>
  <aside id="panel"></aside>
</html>
