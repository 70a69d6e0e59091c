<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Winchline</title>
    <!-- Linked here because `expo start --no-dev` drops a stylesheet that a module imports. -->
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/simulator.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
