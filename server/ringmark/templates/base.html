<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Ringmark</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    {% for name in ["base", "controls"] + (stylesheets or []) %}
      <link rel="stylesheet" href="{{ url_for('static', filename=name ~ '.css') }}">
    {% endfor %}
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>
