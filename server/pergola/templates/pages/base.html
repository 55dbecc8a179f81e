<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#F36031">
  <title>Sign in to Pergola</title>
  <link rel="icon" href="assets/mark.svg">
  <link rel="stylesheet" href="assets/sign-in.css">
  {% block head %}{% endblock %}
</head>
<body>
  <header><img src="assets/mark.svg" alt="" width="68" height="45">Pergola</header>
  <main>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
