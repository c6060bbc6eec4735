<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Countermark in development</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./page/page.css" />
  </head>
  <body>
    <div id="page"></div>
    <script type="module" src="./page/main.tsx"></script>
  </body>
</html>
