<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Countermark</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
