<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Pergola</title>
    <script>
      new BroadcastChannel('auth-redirect').postMessage(location.href);
    </script>
  </head>
  <body></body>
</html>
