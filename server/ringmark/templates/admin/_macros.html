{% set STATUS_LABELS = {"active": "Active", "grace": "In grace", "expired": "Expired", "none": "Pending"} %}
{% set STORE_LABELS = {"apple": "App Store", "google": "Google Play"} %}

{% macro render_csrf_field() %}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{% endmacro %}

{% macro render_field(field, hint=None) %}
  <div class="field">
    {{ field.label }}
    {{ field(
      aria_invalid="true" if field.errors else false,
      aria_describedby=field.id ~ "-note" if field.errors or hint else false,
      **kwargs
    ) }}
    {% if field.errors %}
      <p class="error" id="{{ field.id }}-note" role="alert">{{ field.errors[0] }}</p>
    {% elif hint %}
      <p class="caption" id="{{ field.id }}-note">{{ hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro render_action(label, url, style="") %}
  <form method="post" action="{{ url }}">
    {{ render_csrf_field() }}
    <button class="button {{ style }}">{{ label }}</button>
  </form>
{% endmacro %}

{% macro render_confirmed_action(id, label, url, question, consequence, confirm_label) %}
  <button class="button danger" popovertarget="{{ id }}">{{ label }}</button>
  <div class="confirmation" id="{{ id }}" popover role="alertdialog" aria-label="{{ question }}">
    <div class="stack">
      <strong>{{ question }}</strong>
      <p>{{ consequence }}</p>
      <div class="actions">
        <button class="button" popovertarget="{{ id }}" popovertargetaction="hide" autofocus>Cancel</button>
        {{ render_action(confirm_label, url, "danger filled") }}
      </div>
    </div>
  </div>
{% endmacro %}

{% macro render_status(status) %}
  <span class="badge status-{{ status }}">{{ STATUS_LABELS[status] }}</span>
{% endmacro %}

{% macro render_empty_state(title, advice) %}
  <p class="card empty"><strong>{{ title }}</strong> {{ advice }}</p>
{% endmacro %}

{% macro render_search(form) %}
  <form class="search" role="search" method="post" action="{{ url_for('admin.subscribers.search_subscriptions') }}">
    {{ render_csrf_field() }}
    {{ render_field(form.query, placeholder="name@example.com", autocapitalize="none", spellcheck="false") }}
    <button class="button filled">Search</button>
  </form>
{% endmacro %}

{% macro render_subscriptions(subscriptions) %}
  <ul class="card rows">
    {% for subscription in subscriptions %}
      <li>
        <a class="row" href="{{ url_for('admin.subscribers.show_subscription', subscription_id=subscription.id) }}">
          <div class="body">
            {{ subscription.email or "No e-mail" }}
            <p class="caption">
              {{ subscription.plan | capitalize }} · {{ STORE_LABELS[subscription.store] }}
              {% if subscription.is_sandbox %}· Sandbox{% endif %}
            </p>
          </div>
          {{ render_status(subscription.status) }}
        </a>
      </li>
    {% endfor %}
  </ul>
{% endmacro %}
