{% extends "admin/layout.html" %}

{% block title %}Subscribers{% endblock %}

{% block content %}
  {{ ui.render_search(form) }}

  <h2>By status and plan, without sandbox purchases</h2>
  <div class="counts">
    {% for status in ui.STATUS_LABELS %}
      {% set monthly_count, annual_count = counts[status, "monthly"], counts[status, "annual"] %}
      <div class="card">
        {{ ui.render_status(status) }}
        <strong>{{ "{:,}".format(monthly_count + annual_count) }}</strong>
        <p class="caption">{{ "{:,}".format(monthly_count) }} monthly</p>
        <p class="caption">{{ "{:,}".format(annual_count) }} annual</p>
      </div>
    {% endfor %}
  </div>

  <h2>Newest</h2>
  {% if subscriptions %}
    {{ ui.render_subscriptions(subscriptions) }}
  {% else %}
    {{ ui.render_empty_state("No subscribers yet", "They appear here when a store confirms a purchase.") }}
  {% endif %}
{% endblock %}
