"""The development entry: the real server, with a fake store, a mail outbox and a test login."""

import logging
import secrets
from collections.abc import Mapping
from pathlib import Path

from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from fake_store import STORE_NAME, FakeStore
from fake_store_pages import create_checkout_url, create_fake_store_blueprint
from outbox import Outbox
from ringmark.admin.operators import Operator
from ringmark.app import create_app
from ringmark.context import Adapters
from ringmark.database import begin_write, insert_if_absent
from ringmark.settings import Settings

TEST_LOGIN_EMAIL = "operator@example.com"
TEST_LOGIN_PASSWORD = "ringmark-development"
# Every browser test calls from one address.
RATE_LIMIT = "1000/minute"


class DevelopmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="RINGMARK_DEV_")

    port: int = 8000
    lan: bool = False
    allowed_origins: str = "http://localhost:8081,http://127.0.0.1:8081"
    data_directory: Path = Path(__file__).parent / ".data"


def create_development_app() -> Flask:
    development = DevelopmentSettings()
    data_directory = development.data_directory.resolve()
    data_directory.mkdir(parents=True, exist_ok=True)
    origins = development.allowed_origins.split(",")
    store = FakeStore(data_directory / "fake-store.json", f"http://127.0.0.1:{development.port}")
    outbox = Outbox()

    def is_socket_origin_allowed(origin: str, environ: Mapping[str, str]) -> bool:
        """React Native sends the server's own address as the origin."""
        return origin in (*origins, f"http://{environ.get('HTTP_HOST')}")

    app = create_app(
        create_settings(data_directory),
        Adapters({STORE_NAME: store}, outbox, create_checkout_url, is_socket_origin_allowed),
    )
    app.config["SESSION_COOKIE_SECURE"] = False
    CORS(app, origins=origins)
    app.register_blueprint(create_fake_store_blueprint(store))
    app.add_url_rule("/dev/outbox", view_func=outbox.list_messages)
    with app.app_context():
        upgrade()
        seed_test_login()
    return app


def create_settings(data_directory: Path) -> Settings:
    """Addresses are explicit, so that a DATABASE_URL in the shell never gets the test login."""
    return Settings(
        secret_key=SecretStr(secrets.token_hex()),
        operator_name="Ringmark development server",
        operator_email=TEST_LOGIN_EMAIL,
        database_url=f"sqlite:///{data_directory / 'ringmark.sqlite3'}",
        redis_url=None,
        public_url=None,
        api_rate_limit=RATE_LIMIT,
        sign_in_rate_limit=RATE_LIMIT,
    )


def seed_test_login() -> None:
    operator = Operator(email=TEST_LOGIN_EMAIL)
    operator.set_password(TEST_LOGIN_PASSWORD)
    with begin_write():
        insert_if_absent(operator)


def main() -> None:
    logging.basicConfig()
    development = DevelopmentSettings()
    app = create_development_app()
    # The request log would bury the restore codes, and /dev/store's URLs hold install ids.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    url = f"http://localhost:{development.port}"
    print(f"Server: {url}{' (and on the local network)' if development.lan else ''}")
    print(f"Console: {url}/admin/ ({TEST_LOGIN_EMAIL}, {TEST_LOGIN_PASSWORD})", flush=True)
    app.run("0.0.0.0" if development.lan else "127.0.0.1", development.port, debug=False)


if __name__ == "__main__":
    main()
