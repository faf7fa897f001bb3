<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sunberth development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel/panel.css" />
  </head>
  <body>
    <div id="root">Bundling the app. The first time takes about half a minute.</div>
    <script src="/panel/main.bundle?platform=web&dev=true" defer></script>
  </body>
</html>
