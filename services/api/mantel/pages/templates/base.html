<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex, nofollow">
    <title>{% block title %}{% endblock %} · Mantel</title>
    <link rel="icon" href="{{ url_for('pages.static', filename='icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='page.css') }}">
  </head>
  <body>
    <main>
      {% include "shelf.svg" %}
      {% block content %}{% endblock %}
    </main>
    <footer>{% block footer %}<span class="wordmark">Mantel</span>{% endblock %}</footer>
  </body>
</html>
