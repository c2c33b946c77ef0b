<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Heartwood</title>
  </head>
  <body>
    <div id="launch-screen">Heartwood</div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
