<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Verify a document · Paraph</title>
    <script type="module" src="/src/verify/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to use this page.</noscript>
  </body>
</html>
