"""gunicorn, PostgreSQL, Redis, a Celery worker and an SMTP server, all on loopback."""

import os
from email import message_from_bytes

import pytest
import requests
import socketio

from tests.support.api_client import EMAIL, INSTALL_ID, OTHER_INSTALL_ID
from tests.support.concurrency import find_free_port, is_port_open, wait_until
from tests.support.databases import create_postgresql_database
from tests.support.environment import convert_to_variables, create_production_environment
from tests.support.google_play_simulator import create_push_headers, create_push_message
from tests.support.processes import run_python
from tests.support.smtp_server import run_smtp_server
from tests.support.stubs import extract_code

pytestmark = pytest.mark.production

TIMEOUT_SECONDS = 60
WORKER_COMMAND = "-m celery -A ringmark.wsgi:celery worker --concurrency 1 --loglevel INFO"


@pytest.fixture
def smtp(tmp_path):
    with run_smtp_server(tmp_path / "ca.pem") as server:
        yield server


@pytest.fixture
def variables(google, smtp, tmp_path):
    with create_postgresql_database() as database_url:
        yield create_production_environment(
            google.settings,
            DATABASE_URL=database_url,
            REDIS_URL=os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/15"),
            SSL_CERT_FILE=str(tmp_path / "ca.pem"),
            **convert_to_variables("SMTP", smtp[0]),
        )


@pytest.fixture
def server_url(variables, tmp_path):
    def run_command(command, name):
        return run_python(command.split(), variables, tmp_path / f"{name}.log")

    with run_command("-m flask --app ringmark.wsgi db upgrade", "migration") as migration:
        assert migration.wait() == 0
    port = find_free_port()
    with (
        run_command(f"-m gunicorn --bind 127.0.0.1:{port} --graceful-timeout 2", "gunicorn"),
        run_command(WORKER_COMMAND, "worker"),
    ):
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"


def connect_socket(socket, server_url, **options):
    socket.connect(server_url, auth={"installId": INSTALL_ID}, transports=["websocket"], **options)


def test_notification_leads_to_restore_on_second_install(server_url, google, smtp, tmp_path):
    def post(path, headers=None, **body):
        response = requests.post(
            server_url + path, json=body, headers=headers, timeout=TIMEOUT_SECONDS
        )
        response.raise_for_status()
        return response.json()

    account_token = post("/checkout", installId=INSTALL_ID, email=EMAIL, plan="monthly")[
        "accountToken"
    ]
    google.add_purchase(externalAccountIdentifiers={"obfuscatedExternalAccountId": account_token})
    with socketio.SimpleClient() as socket:
        connect_socket(socket, server_url, wait_timeout=TIMEOUT_SECONDS)
        post("/webhooks/google", create_push_headers(), message=create_push_message())
        assert socket.receive(TIMEOUT_SECONDS) == ["entitlement_changed"]
    assert post("/entitlement/refresh", installId=INSTALL_ID)["status"] == "active"
    wait_until(google.is_acknowledged)

    post("/restore", email=EMAIL)
    [envelope] = wait_until(lambda: smtp[1].envelopes)
    code = extract_code(message_from_bytes(envelope.content).get_payload(decode=True).decode())
    post("/restore", email=EMAIL, code=code, installId=OTHER_INSTALL_ID)

    assert post("/entitlement/refresh", installId=OTHER_INSTALL_ID)["status"] == "active"
    logs = "".join(path.read_text() for path in tmp_path.glob("*.log"))
    assert not any(secret in logs for secret in (EMAIL, INSTALL_ID, account_token))


def test_socket_refuses_foreign_origin(server_url):
    assert requests.get(f"{server_url}/health", timeout=TIMEOUT_SECONDS).ok
    socket = socketio.SimpleClient(websocket_extra_options={"origin": "https://other.example.com"})

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(socket, server_url)
