"""The application factory."""

from apiflask import APIFlask
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from ringmark.admin.console import init_console
from ringmark.api.factory import create_api
from ringmark.context import Adapters
from ringmark.database import init_database
from ringmark.jobs import init_celery
from ringmark.rate_limits import init_rate_limits
from ringmark.security_headers import add_security_headers
from ringmark.settings import Settings
from ringmark.subscriptions.live_updates import init_live_updates


def create_app(settings: Settings, adapters: Adapters) -> APIFlask:
    app = create_api()
    # DEBUG is set here so that FLASK_DEBUG in the environment cannot turn it on.
    app.config.update(DEBUG=False, SECRET_KEY=settings.secret_key.get_secret_value())
    app.extensions["ringmark.settings"] = settings
    app.extensions["ringmark.adapters"] = adapters

    redis_url = str(settings.redis_url) if settings.redis_url else None
    init_database(app, settings.database_url)
    init_rate_limits(app, redis_url)
    init_celery(app, redis_url)
    init_live_updates(app, redis_url, adapters)
    init_console(app)
    Mail(app)
    app.after_request(add_security_headers)

    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
            app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
        )
    return app
