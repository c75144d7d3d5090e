<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root">
      <p style="margin: 40vh auto 0; font: 16px system-ui; color: #6a5373; text-align: center">
        Starting…<br /><small>The first start takes about a minute.</small>
      </p>
    </div>
    <script>
      // In the phone, the app's own splash shows instead.
      if (frameElement) root.replaceChildren();
    </script>
  </body>
</html>
