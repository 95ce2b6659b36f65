<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Parcel Post Station</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <div id="panel"></div>
    <script src="/config.js"></script>
    <script type="module" src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
