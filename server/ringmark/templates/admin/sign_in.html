{% extends "base.html" %}
{% import "admin/_macros.html" as ui %}

{% block title %}Sign in{% endblock %}

{% block body %}
  <main class="narrow">
    {% include "_brand.html" %}
    <h1>Operator console</h1>
    <form class="card stack" method="post">
      {{ ui.render_csrf_field() }}
      {{ ui.render_field(form.email, autocomplete="username") }}
      {{ ui.render_field(form.password, autocomplete="current-password") }}
      <button class="button filled">Sign in</button>
    </form>
  </main>
{% endblock %}
