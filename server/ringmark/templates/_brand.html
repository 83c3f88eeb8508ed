<div class="brand">
  <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="36" height="36">
  Ringmark
</div>
