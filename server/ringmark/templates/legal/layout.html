{% extends "base.html" %}

{% block body %}
  <main class="prose">
    {% include "_brand.html" %}
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
    <h2>Contact</h2>
    <p>{{ operator_name }}, <a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
  </main>
{% endblock %}
