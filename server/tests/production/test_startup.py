import os

import pytest
from pydantic import ValidationError

from ringmark.production import create_production_app
from tests.support.concurrency import find_free_port
from tests.support.environment import convert_to_variables, create_production_environment


@pytest.fixture(autouse=True)
def environment(apple, google, monkeypatch, tmp_path):
    variables = create_production_environment(
        google.settings,
        DATABASE_URL=f"sqlite:///{tmp_path / 'production.sqlite3'}",
        REDIS_URL=f"redis://127.0.0.1:{find_free_port()}",
        **convert_to_variables("APP_STORE", apple.settings),
    )
    monkeypatch.setattr(os, "environ", variables)
    return variables


@pytest.mark.parametrize(
    "name",
    [
        "SECRET_KEY",
        "PUBLIC_URL",
        "REDIS_URL",
        "OPERATOR_NAME",
        "SMTP__HOST",
        "APP_STORE__PRIVATE_KEY_FILE",
        "GOOGLE_PLAY__PUSH_AUDIENCE",
    ],
)
def test_startup_requires_variable(environment, name):
    del environment[name]

    with pytest.raises(ValidationError, match=name.lower().replace("__", ".")):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short-to-sign"),
        ("PUBLIC_URL", "http://ringmark.example.com"),
        ("APP_STORE__ENVIRONMENT", "Xcode"),
        ("APP_STORE__ENVIRONMENT", "LocalTesting"),
    ],
)
def test_startup_rejects_unsafe_value_without_printing_it(environment, name, value):
    environment[name] = value

    with pytest.raises(ValidationError) as error:
        create_production_app()
    assert value not in str(error.value)


def test_startup_requires_a_store(environment):
    for name in list(environment):
        if name.startswith(("APP_STORE", "GOOGLE_PLAY")):
            del environment[name]

    with pytest.raises(ValidationError, match="APP_STORE__"):
        create_production_app()


def test_flask_debug_variable_is_ignored(environment):
    environment["FLASK_DEBUG"] = "1"

    assert create_production_app().debug is False


def test_unreachable_redis_gives_503():
    response = create_production_app().test_client().post("/restore", json={})

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
