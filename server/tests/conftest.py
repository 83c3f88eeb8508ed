import pytest
from flask_migrate import upgrade

from ringmark.database import db
from tests.support.api_client import ApiClient
from tests.support.app_store_simulator import AppStoreSimulator
from tests.support.application import build_app
from tests.support.databases import create_postgresql_database
from tests.support.google_play_simulator import GooglePlaySimulator
from tests.support.stubs import StubMailer, StubStore


def pytest_addoption(parser):
    parser.addoption(
        "--postgresql",
        action="store_true",
        help="run in a temporary database on the server at TEST_DATABASE_URL, not on SQLite",
    )


@pytest.fixture(scope="session")
def empty_database_url(request, tmp_path_factory):
    if request.config.getoption("--postgresql"):
        with create_postgresql_database() as url:
            yield url
    else:
        yield f"sqlite:///{tmp_path_factory.mktemp('database') / 'test.sqlite3'}"


@pytest.fixture(scope="session")
def database_url(empty_database_url):
    with build_app(empty_database_url).app_context():
        upgrade()
    return empty_database_url


@pytest.fixture
def store():
    return StubStore()


@pytest.fixture
def stores(store):
    return {"google": store}


@pytest.fixture
def mailer():
    return StubMailer()


@pytest.fixture
def setting_overrides():
    """A test overrides this fixture by parametrizing it."""
    return {}


@pytest.fixture
def app(database_url, stores, mailer, setting_overrides):
    app = build_app(database_url, stores, mailer, **setting_overrides)
    yield app
    with app.app_context():
        with db.engine.begin() as connection:
            for table in reversed(db.metadata.sorted_tables):
                connection.execute(table.delete())
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def api(app, store):
    return ApiClient(app, store)


@pytest.fixture(scope="session")
def httpserver_listen_address():
    return "127.0.0.1", 0


@pytest.fixture
def apple(httpserver, tmp_path):
    yield AppStoreSimulator(httpserver, tmp_path)
    httpserver.check()


@pytest.fixture
def google(httpserver, tmp_path):
    yield GooglePlaySimulator(httpserver, tmp_path)
    httpserver.check()
