{% extends "fake_store/layout.html" %}

{% block title %}Test checkout{% endblock %}

{% block content %}
  <p>Ringmark Premium, {{ plan }}</p>
  {% if outcome %}
    <p role="status">The purchase is {{ outcome }}. You can close this page.</p>
  {% else %}
    {% for value, label in outcomes.items() %}
      <button class="button {{ 'filled' if loop.first }}" name="outcome" value="{{ value }}">{{ label }}</button>
    {% endfor %}
  {% endif %}
{% endblock %}
