from io import BytesIO
from uuid import uuid4

import pytest

from ringmark.admin.operators import Operator
from tests.support.console_client import (
    OPERATOR_EMAIL,
    OPERATOR_PASSWORD,
    ConsoleClient,
    get_text,
    run_operator_command,
)
from tests.support.databases import read_rows
from tests.support.stubs import get_time_in

SIGN_IN_PATH = "/admin/sign-in"


@pytest.fixture
def console_routes(app):
    """Every method and path under /admin, from the application's own URL map."""
    sample_values = {"subscription_id": 1, "banner_id": uuid4()}
    routes = [
        (method, rule.build(sample_values, append_unknown=False)[1])
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/admin")
        for method in rule.methods
    ]
    assert ("POST", "/admin/subscriptions/1/erase-email") in routes
    return routes


def test_every_route_needs_login(client, console_routes):
    for method, path in console_routes:
        if path != SIGN_IN_PATH:
            response = client.open(path, method=method)

            assert (response.status_code, response.location) == (302, SIGN_IN_PATH), path


def test_every_post_needs_csrf_token(console, console_routes):
    for method, path in console_routes:
        if method == "POST":
            assert console.client.post(path).status_code == 400, path


def test_there_is_no_default_account(app):
    assert read_rows(app, Operator) == []


def test_sign_in_ignores_email_case(browser):
    assert get_text(browser.sign_in(OPERATOR_EMAIL.upper()), "h1") == "Subscribers"


@pytest.mark.parametrize(
    "credentials",
    [{"password": "wrong"}, {"email": "other@example.com"}, {"email": "a\0b"}],
    ids=str,
)
def test_wrong_credentials_get_one_message(browser, credentials):
    response = browser.sign_in(**credentials)

    assert get_text(response, ".error") == "That e-mail and password don't match."
    assert not browser.is_signed_in()


@pytest.mark.parametrize("field_name", ["email", "password"])
def test_file_in_text_field_is_rejected(browser, field_name):
    assert browser.sign_in(**{field_name: (BytesIO(b"x"), "x.txt")}).status_code == 422


def test_attempts_are_limited_per_address(browser):
    for index in range(5):
        browser.sign_in(f"guess{index}@example.com")

    assert get_text(browser.sign_in(), "h1") == "Too many attempts"


def test_attempts_are_limited_per_account(browser):
    for index in range(6):
        browser.client.environ_base["REMOTE_ADDR"] = f"192.0.2.{index}"
        response = browser.sign_in(password="wrong")

    assert response.status_code == 429


def test_session_cookie_is_restricted(console):
    cookie = console.client.get_cookie("session", path="/admin")

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_page_has_security_headers(console):
    headers = console.get("/admin/").headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert headers["Cache-Control"] == "no-store"


def test_session_expires(console, time_machine):
    time_machine.move_to(get_time_in(hours=13))

    assert not console.is_signed_in()


def test_sign_out_invalidates_copied_cookie(app, console):
    other_browser = ConsoleClient(app)
    cookie = console.client.get_cookie("session", path="/admin")
    other_browser.client.set_cookie("session", cookie.value, path="/admin")
    assert other_browser.is_signed_in()

    console.post("/admin/sign-out")

    assert [console.is_signed_in(), other_browser.is_signed_in()] == [False, False]


def test_password_is_stored_hashed(app, browser):
    password_hash = read_rows(app, Operator)[0].password_hash

    assert password_hash.startswith("scrypt:")
    assert OPERATOR_PASSWORD not in password_hash


@pytest.mark.parametrize("command", ["set-password", "delete"])
def test_command_ends_sessions_and_old_password(app, console, command):
    run_operator_command(app, command, password="another long password")

    assert not console.is_signed_in()
    assert console.sign_in().status_code == 422


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["create"], "already has the e-mail"),
        (["create", "not-an-email"], "not a valid e-mail"),
        (["create", "new@example.com", "short"], "at least 12 characters"),
        (["delete", "new@example.com"], "no operator has the e-mail"),
    ],
)
def test_command_rejects_bad_input(app, browser, arguments, expected_message):
    result = run_operator_command(app, *arguments)

    assert result.exit_code != 0
    assert expected_message in result.output
