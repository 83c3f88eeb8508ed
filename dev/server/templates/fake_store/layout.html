{% extends "base.html" %}

{% block body %}
  <main class="narrow">
    <p class="notice error">Test store. No payment is taken.</p>
    <h1>{{ self.title() }}</h1>
    <form class="card stack" method="post">{% block content %}{% endblock %}</form>
  </main>
{% endblock %}
