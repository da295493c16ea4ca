<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Porchlight</title>
    <link rel="icon" href="/static/lamp.svg" />
    <link rel="stylesheet" href="/static/porchlight.css" />
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header class="masthead">
      <span class="brand"><img src="/static/lamp.svg" alt="" width="36" height="36" />Porchlight</span>
      {% block navigation %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav aria-label="About Porchlight">
        <a href="/terms">Terms and community rules</a>
        <a href="/privacy">Privacy</a>
        <a href="/child-safety">Child safety</a>
        <a href="/support">Support</a>
      </nav>
      <p>{{ operator_name }}, {{ operator_address }}</p>
    </footer>
  </body>
</html>
