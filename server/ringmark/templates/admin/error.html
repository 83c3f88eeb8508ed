{% extends "base.html" %}

{% block title %}{{ title }}{% endblock %}

{% block body %}
  <main class="narrow">
    {% include "_brand.html" %}
    <h1>{{ title }}</h1>
    <div class="card stack">
      <p>{{ advice }}</p>
      <a class="button" href="{{ url_for('admin.subscribers.show_overview') }}">Open the console</a>
    </div>
  </main>
{% endblock %}
