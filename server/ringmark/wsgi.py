"""The production entry of gunicorn, `flask` and `celery`."""

from ringmark.production import create_production_app

app = create_production_app()
celery = app.extensions["celery"]
