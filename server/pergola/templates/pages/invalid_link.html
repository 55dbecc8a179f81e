{% extends "pages/base.html" %}
{% block content %}
<h1>This link doesn’t work</h1>
<p>Close this page and start again from the Pergola app.</p>
{% endblock %}
