<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Expo serves the phone entry here, which needs native modules. -->
    <script>
      window.stop();
      location.replace('/preview.html');
    </script>
    <title>Pergola</title>
  </head>
  <body></body>
</html>
