<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Solo CRM</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/vendor/inter/opsz.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
