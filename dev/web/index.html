<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Afterword</title>
    <link rel="icon" href="../../assets/icon/splash.svg" />
    <link rel="stylesheet" href="./phone.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
