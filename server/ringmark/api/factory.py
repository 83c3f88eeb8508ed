"""The HTTP API: its routes, error handling and OpenAPI document."""

from apiflask import APIFlask

from ringmark.ads import routes as ads
from ringmark.api import health, legal_pages
from ringmark.api.errors import register_error_handlers
from ringmark.api.json_provider import DepthLimitedJsonProvider
from ringmark.api.openapi import configure_openapi
from ringmark.restore import routes as restore
from ringmark.subscriptions import routes as subscriptions
from ringmark.subscriptions import webhooks

MAX_REQUEST_BYTES = 256 * 1024


def create_api() -> APIFlask:
    """Build the routes alone. This needs no settings, so `flask spec` can run on it."""
    app = APIFlask(
        "ringmark",
        title="Ringmark subscription API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
    )
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.json = DepthLimitedJsonProvider(app)
    configure_openapi(app)
    register_error_handlers(app)
    for module in (subscriptions, restore, webhooks, ads, legal_pages, health):
        app.register_blueprint(module.blueprint)
    return app
