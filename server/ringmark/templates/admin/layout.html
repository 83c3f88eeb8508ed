{% extends "base.html" %}
{% import "admin/_macros.html" as ui %}
{% set stylesheets = ["console"] %}

{% block body %}
  <header class="masthead">
    {% include "_brand.html" %}
    <nav class="tabs">
      {% for label, endpoint in [
        ("Subscribers", "admin.subscribers.show_overview"),
        ("Banners", "admin.banners.manage_banners"),
      ] %}
        <a href="{{ url_for(endpoint) }}" {% if endpoint.startswith(request.blueprint) %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    {{ ui.render_action("Sign out", url_for("admin.sessions.sign_out"), "plain") }}
  </header>
  <main>
    {% block heading %}<h1>{{ self.title() }}</h1>{% endblock %}
    {% for category, message in get_flashed_messages(with_categories=true) %}
      <p class="notice {{ category }}" role="status">{{ message }}</p>
    {% endfor %}
    {% block content %}{% endblock %}
  </main>
{% endblock %}
