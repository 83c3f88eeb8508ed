{% extends "admin/layout.html" %}

{% block title %}Banners{% endblock %}

{% block content %}
  <div class="columns">
    <section>
      <h2>New banner</h2>
      <form class="card stack" method="post" enctype="multipart/form-data">
        {{ ui.render_csrf_field() }}
        {{ ui.render_field(
          form.image,
          "1280 × 200 fits best. PNG, JPEG, WebP or GIF, up to 5 MB and 25 megapixels.",
          accept="image/png,image/jpeg,image/webp,image/gif",
          data_max_bytes=max_file_bytes,
          data_too_large_message=too_many_bytes_message,
        ) }}
        {{ ui.render_field(form.alt_text, "Screen readers say this in place of the image.") }}
        {{ ui.render_field(form.link_url, "Opens when someone taps the banner.", placeholder="https://") }}
        <button class="button filled">Upload banner</button>
      </form>
      <script type="module" src="{{ url_for('static', filename='upload.js') }}"></script>
    </section>

    <section>
      <h2>{{ banners | length }} {{ "banner" if banners | length == 1 else "banners" }}</h2>
      {% for banner in banners %}
        <article class="card stack banner">
          <img src="{{ url_for('.preview_image', banner_id=banner.id) }}" alt="{{ banner.alt_text }}">
          <div class="row">
            <div class="body">
              {{ banner.alt_text }}
              <p class="caption"><a href="{{ banner.link_url }}" rel="noreferrer">{{ banner.link_url }}</a></p>
              <p class="caption">{{ banner.created_at | format_date }} · {{ banner.file_name }}</p>
            </div>
            <span class="badge status-{{ 'active' if banner.is_active else 'none' }}">{{ "Live" if banner.is_active else "Paused" }}</span>
          </div>
          <div class="actions">
            {{ ui.render_action(
              "Pause" if banner.is_active else "Resume",
              url_for(".set_banner_active", banner_id=banner.id, is_active=not banner.is_active),
            ) }}
            {{ ui.render_confirmed_action(
              "delete-" ~ banner.id,
              "Delete",
              url_for(".delete_banner", banner_id=banner.id),
              "Delete this banner?",
              "This can't be undone. To stop showing it for a while, pause it instead.",
              "Delete banner",
            ) }}
          </div>
        </article>
      {% else %}
        {{ ui.render_empty_state("No banners yet", "Until you upload one, the free app shows its own Premium banner.") }}
      {% endfor %}
    </section>
  </div>
{% endblock %}
