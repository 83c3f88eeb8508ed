import pytest
from sqlalchemy.exc import OperationalError

from ringmark.database import db
from tests.support.api_client import INSTALL_ID, get_error

POST_PATHS = [
    "/entitlement/refresh",
    "/checkout",
    "/purchases",
    "/restore",
    "/subscription/email",
    "/webhooks/apple",
    "/webhooks/google",
]
BAD_BODIES = {
    "empty": (b"", 400, "malformed_request"),
    "truncated": (b'{"installId":', 400, "malformed_request"),
    "invalid-utf8": (b'{"email":"\xff"}', 400, "malformed_request"),
    "lone-surrogate": (b'{"email":"\\ud800"}', 400, "malformed_request"),
    "deeply-nested": (b"[" * 100_000, 400, "malformed_request"),
    "oversized": (b" " * (256 * 1024 + 1), 413, "request_too_large"),
    "array": (b"[]", 422, "validation_failed"),
    "null": (b"null", 422, "validation_failed"),
    "wrong-types": (b'{"installId":1,"email":[],"message":2}', 422, "validation_failed"),
}


@pytest.mark.parametrize(("body", "status_code", "code"), BAD_BODIES.values(), ids=BAD_BODIES)
def test_bad_body_gets_error_shape_on_every_route(client, body, status_code, code):
    for path in POST_PATHS:
        response = client.post(path, data=body, content_type="application/json")

        assert get_error(response) == (status_code, code), path
        assert set(response.json) == {"code", "message", "fieldErrors"}


@pytest.mark.parametrize(
    "email", ["no-at-sign", "a@example.com\r\nBcc: b@example.com", "é@example.com"]
)
def test_validation_error_names_field(api, email):
    assert list(api.start_checkout(email=email).json["fieldErrors"]) == ["email"]


def test_unknown_path_gets_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_wrong_method_gets_error_shape(client):
    assert get_error(client.get("/checkout")) == (405, "method_not_allowed")


def test_unexpected_exception_reveals_nothing(api, store):
    store.add_subscription()
    store.before_reply = lambda: 1 / 0

    response = api.submit_purchase()

    assert get_error(response) == (500, "internal_error")
    assert "division" not in response.text


def test_database_failure_gives_503(app, api, client, monkeypatch):
    def refuse_connection():
        raise OperationalError(None, None, ConnectionRefusedError())

    with app.app_context(), monkeypatch.context() as patch:
        for engine in db.engines.values():
            patch.setattr(engine, "raw_connection", refuse_connection)
        responses = [client.get("/health"), api.refresh(INSTALL_ID)]

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}
