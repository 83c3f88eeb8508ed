{% extends "fake_store/layout.html" %}

{% block title %}Test subscription{% endblock %}

{% block content %}
  {% if not state %}
    <p role="status">This install has no subscription.</p>
  {% elif state.status == "none" %}
    <p role="status">{{ state.plan | capitalize }}: pending</p>
    <button class="button filled" name="action" value="approve">Approve</button>
  {% else %}
    <p role="status">{{ state.plan | capitalize }}: {{ state.status }}</p>
    <p class="caption">
      {{ "Renews" if state.auto_renews else "Ends" }} {{ state.current_period_end | format_time }}
    </p>
    {% for value, label in [
      ("renew", "Renew"),
      ("cancel", "Cancel renewal"),
      ("grace", "Fail a payment"),
      ("expire", "Expire"),
      ("refund", "Refund"),
    ] %}
      <button class="button" name="action" value="{{ value }}">{{ label }}</button>
    {% endfor %}
  {% endif %}
{% endblock %}
