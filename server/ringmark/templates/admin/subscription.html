{% extends "admin/layout.html" %}
{% set EVENT_LABELS = {
  "notification": "Store notification",
  "purchase": "Purchase sent by the app",
  "recheck": "Automatic re-check",
  "operator_recheck": "Re-check by an operator",
  "replacement": "Replaced by a newer subscription",
  "restore": "Restored by e-mail",
  "email_correction": "E-mail corrected",
  "email_erasure": "E-mail erased",
} %}

{% block title %}Subscription{% endblock %}
{% block heading %}<h1 class="subscriber">{{ subscription.email or "No e-mail" }}</h1>{% endblock %}

{% block content %}
  <div class="columns">
    <section>
      <h2>Subscription</h2>
      <dl class="card rows">
        {% for term, value in [
          ("Status", ui.render_status(subscription.status)),
          ("Plan", subscription.plan | capitalize),
          ("Period end", subscription.current_period_end | format_time),
          ("Renews", "Yes" if subscription.auto_renews else "No"),
          ("Installs", subscription.links | length),
          ("Store", ui.STORE_LABELS[subscription.store] ~ (" sandbox" if subscription.is_sandbox else "")),
          ("Last checked", subscription.checked_at | format_time),
        ] %}
          <div class="row"><dt>{{ term }}</dt><dd>{{ value }}</dd></div>
        {% endfor %}
        <div class="row stacked"><dt>Store reference</dt><dd>{{ subscription.subscription_ref }}</dd></div>
      </dl>
      <div class="actions subscriber-actions">
        {{ ui.render_action("Re-check", url_for(".recheck_with_store", subscription_id=subscription.id), "filled") }}
        {% if subscription.email %}
          {{ ui.render_confirmed_action(
            "erase-email",
            "Erase e-mail",
            url_for(".erase_subscriber_email", subscription_id=subscription.id),
            "Erase this e-mail?",
            "It is removed from every subscription that has it. Premium keeps working, but can no longer be restored by e-mail.",
            "Erase",
          ) }}
        {% endif %}
      </div>
    </section>

    <section>
      <h2>History</h2>
      <ol class="card rows">
        {% for event in events %}
          <li class="row">
            <div class="body">
              {{ EVENT_LABELS[event.kind] }}
              <p class="caption">{{ event.created_at | format_time }}</p>
              <p class="caption">
                {{ event.plan | capitalize }}
                {% if event.current_period_end %}
                  · {{ "renews" if event.auto_renews else "ends" }} {{ event.current_period_end | format_date }}
                {% endif %}
              </p>
            </div>
            {{ ui.render_status(event.status) }}
          </li>
        {% endfor %}
      </ol>
    </section>
  </div>
{% endblock %}
