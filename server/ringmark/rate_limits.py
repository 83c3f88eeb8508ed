"""Rate limits, counted per client address and endpoint."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from ringmark.context import get_settings

limiter = Limiter(get_remote_address)
limit_api_rate = limiter.limit(lambda: get_settings().api_rate_limit)


def init_rate_limits(app: Flask, redis_url: str | None) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = redis_url or "memory://"
    app.config["RATELIMIT_HEADERS_ENABLED"] = True
    limiter.init_app(app)
