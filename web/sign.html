<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Paraph</title>
    <script type="module" src="/src/sign/main.tsx"></script>
  </head>
  <body>
    <div id="root">
      <!-- Holds page 1 where the reader will put it, until the script runs. -->
      <div class="signing">
        <div class="signing-header">
          <noscript>Turn on JavaScript to read on and sign.</noscript>
        </div>
        <div class="signing-details"></div>
        <div class="reader">
          <div class="reader-scroller">
            <div class="reader-column"><!--first-page--></div>
          </div>
        </div>
      </div>
    </div>
    <!--page-data-->
  </body>
</html>
