<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Linkperch preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body data-server-port="{{FAKE_SHLINK_PORT}}">
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
