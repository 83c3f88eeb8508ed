"""Runs the development entry as a process, since its fake store calls the webhook over HTTP."""

from urllib.parse import parse_qsl, urlencode, urlsplit
from uuid import uuid4

import pytest
import requests
import socketio

from tests.support.concurrency import find_free_port, is_port_open, wait_until
from tests.support.processes import run_python

ORIGIN = "http://localhost:9999"
RETURN_URL = "ringmark://paywall?from=settings"


@pytest.fixture(scope="module")
def server_url(tmp_path_factory):
    directory, port = tmp_path_factory.mktemp("development"), find_free_port()
    variables = {
        "RINGMARK_DEV_PORT": str(port),
        "RINGMARK_DEV_ALLOWED_ORIGINS": ORIGIN,
        "RINGMARK_DEV_DATA_DIRECTORY": str(directory),
    }
    with run_python(["../dev/server/run_server.py"], variables, directory / "server.log"):
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"


class Install:
    def __init__(self, server_url):
        self.server_url = server_url
        self.id = str(uuid4())
        self.email = f"{self.id}@example.com"

    def post(self, path, **body):
        return requests.post(self.server_url + path, json={"installId": self.id, **body}).json()

    def get_status(self):
        return self.post("/entitlement/refresh")["status"]

    def complete_checkout(self, outcome):
        """Return the query parameters of the return URL."""
        url = self.post("/checkout", plan="monthly", email=self.email)["checkoutUrl"]
        url += "&" + urlencode({"returnUrl": RETURN_URL})
        assert "Test checkout" in requests.get(url).text
        response = requests.post(url, {"outcome": outcome}, allow_redirects=False)
        return dict(parse_qsl(urlsplit(response.headers["Location"]).query))

    def apply_action(self, action):
        url = f"{self.server_url}/dev/store/manage?installId={self.id}"
        requests.post(url, {"action": action}).raise_for_status()


@pytest.fixture
def install(server_url):
    return Install(server_url)


@pytest.mark.parametrize(
    ("outcome", "expected_status"), [("approved", "active"), ("pending", "none")]
)
def test_checkout_returns_valid_purchase_token(install, outcome, expected_status):
    result = install.complete_checkout(outcome)

    assert result["outcome"] == outcome
    assert install.get_status() == expected_status
    assert install.post("/purchases", **result)["status"] == expected_status


def test_declined_checkout_returns_no_token(install):
    assert install.complete_checkout("declined") == {"from": "settings", "outcome": "declined"}


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("cancel", "active"), ("grace", "grace"), ("expire", "expired"), ("refund", "expired")],
)
def test_action_changes_entitlement(install, action, expected_status):
    install.complete_checkout("approved")

    install.apply_action(action)

    assert install.get_status() == expected_status


def test_renewal_extends_period(install):
    install.complete_checkout("approved")
    previous_expiry = install.post("/entitlement/refresh")["expiresAt"]

    install.apply_action("renew")

    assert install.post("/entitlement/refresh")["expiresAt"] > previous_expiry


@pytest.mark.parametrize("origin", [ORIGIN, None], ids=["preview", "phone"])
def test_approving_pending_purchase_emits_event(server_url, install, origin):
    install.complete_checkout("pending")
    with socketio.SimpleClient(websocket_extra_options={"origin": origin}) as socket:
        socket.connect(server_url, auth={"installId": install.id}, transports=["websocket"])

        install.apply_action("approve")

        assert socket.receive(30) == ["entitlement_changed"]
    assert install.get_status() == "active"


def test_outbox_code_restores_subscription(server_url, install):
    install.complete_checkout("approved")
    other_install = Install(server_url)
    other_install.post("/restore", email=install.email)

    [message] = requests.get(f"{server_url}/dev/outbox?email={install.email}").json()["messages"]
    other_install.post("/restore", email=install.email, code=message["code"])

    assert other_install.get_status() == "active"


@pytest.mark.parametrize(("origin", "expected"), [(ORIGIN, ORIGIN), ("http://example.com", None)])
def test_only_configured_origin_is_allowed(server_url, origin, expected):
    headers = requests.get(f"{server_url}/plans", headers={"Origin": origin}).headers

    assert headers.get("Access-Control-Allow-Origin") == expected
