{% extends "admin/layout.html" %}

{% block title %}Search{% endblock %}

{% block content %}
  {{ ui.render_search(form) }}

  <h2>{{ subscriptions | length }} {{ "match" if subscriptions | length == 1 else "matches" }}</h2>
  {% if subscriptions %}
    {{ ui.render_subscriptions(subscriptions) }}
  {% else %}
    {{ ui.render_empty_state(
      "No subscription found",
      "Enter a whole e-mail, an App Store original transaction id or a Google Play purchase token.",
    ) }}
  {% endif %}
{% endblock %}
