"""The real client and google-auth, through the API, against the loopback simulator."""

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from ringmark.stores.google_play import GooglePlay
from ringmark.subscriptions.models import Subscription
from tests.support.api_client import format_time, get_error
from tests.support.application import ANNUAL_PRODUCT_ID, PLANS_BY_PRODUCT_ID
from tests.support.concurrency import find_free_port
from tests.support.databases import read_rows
from tests.support.google_play_simulator import (
    create_line_item,
    create_push_headers,
    create_push_message,
)
from tests.support.stubs import get_time_in


@pytest.fixture
def stores(google):
    return {"google": GooglePlay(google.settings, PLANS_BY_PRODUCT_ID, 5)}


@pytest.fixture
def notify(api):
    def send_push(headers=None, **fields):
        message = create_push_message(**fields)
        return api.post("/webhooks/google", headers or create_push_headers(), message=message)

    return send_push


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("ACTIVE", "active"),
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "grace"),
        ("ON_HOLD", "expired"),
        ("PAUSED", "expired"),
        ("EXPIRED", "expired"),
        ("PENDING", "none"),
        ("PENDING_PURCHASE_CANCELED", "none"),
    ],
)
def test_state_maps_to_status(api, google, state, expected_status):
    google.add_purchase(state=state)

    assert api.submit_purchase().json["status"] == expected_status


def test_cancellation_turns_renewal_off(app, api, google):
    google.add_purchase(state="CANCELED", lineItems=[create_line_item(auto_renews=False)])

    api.submit_purchase()

    assert read_rows(app, Subscription)[0].auto_renews is False


def test_deferred_plan_change_keeps_current_plan(api, google):
    expiry_time = get_time_in(days=3)
    line_items = [{"productId": ANNUAL_PRODUCT_ID}, create_line_item(expiry_time=expiry_time)]
    google.add_purchase(lineItems=line_items)

    entitlement = api.submit_purchase().json

    assert (entitlement["plan"], entitlement["expiresAt"]) == ("monthly", format_time(expiry_time))


@pytest.mark.parametrize(
    "reference",
    [{"linkedPurchaseToken": "old"}, {"outOfAppPurchaseContext": {"expiredPurchaseToken": "old"}}],
    ids=["plan-change", "resubscription"],
)
def test_new_token_takes_over_installs(api, google, notify, reference):
    google.add_purchase("old")
    api.submit_purchase("old")
    google.add_purchase(lineItems=[create_line_item(ANNUAL_PRODUCT_ID)], **reference)

    notify()

    assert api.refresh().json["plan"] == "annual"


def test_notification_binds_checkout_by_account_token(api, google, notify):
    account_token = api.start_checkout().json["accountToken"]
    google.add_purchase(externalAccountIdentifiers={"obfuscatedExternalAccountId": account_token})

    notify()

    assert api.get_status() == "active"


def test_test_purchase_is_flagged_as_sandbox(app, api, google):
    google.add_purchase(testPurchase={})

    api.submit_purchase()

    assert read_rows(app, Subscription)[0].is_sandbox is True


def test_acknowledgement_is_retried(api, google):
    google.add_purchase()
    google.fail_next_request("POST", 503)

    assert api.submit_purchase().status_code == 200
    assert google.is_acknowledged()


def test_pending_purchase_is_not_acknowledged(api, google):
    google.add_purchase(state="PENDING")

    api.submit_purchase()

    assert not google.is_acknowledged()


def test_voided_purchase_is_requeried(api, google, notify):
    google.add_purchase()
    api.submit_purchase()
    google.add_purchase(state="EXPIRED")

    notify(voidedPurchaseNotification={"purchaseToken": "token", "productType": 1})

    assert api.get_status() == "expired"


@pytest.mark.parametrize(
    "fields",
    [
        {"testNotification": {"version": "1.0"}},
        {"oneTimeProductNotification": {"purchaseToken": "token"}},
        {"voidedPurchaseNotification": {"purchaseToken": "token", "productType": 2}},
    ],
    ids=str,
)
def test_other_notification_kind_is_acknowledged(app, google, notify, fields):
    google.add_purchase()

    assert notify(**fields).status_code == 200
    assert read_rows(app, Subscription) == []


@pytest.mark.parametrize(
    "token_overrides",
    [
        {"aud": "https://other.example.com"},
        {"aud": None},
        {"iss": "https://issuer.example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"iat": 1000, "exp": 2000},
        {"key": rsa.generate_private_key(65537, 2048)},
    ],
    ids=lambda overrides: "-".join(overrides),
)
def test_push_with_wrong_token_is_rejected(app, google, notify, token_overrides):
    google.add_purchase()

    response = notify(create_push_headers(**token_overrides))

    assert get_error(response) == (401, "invalid_notification")
    assert read_rows(app, Subscription) == []


@pytest.mark.parametrize(
    "authorization",
    ["", "Basic dTpw", "Bearer garbage", "Bearer e30.e30.e30", "Bearer W10.W10.W10"],
)
def test_push_with_malformed_authorization_is_rejected(notify, authorization):
    assert notify({"Authorization": authorization}).status_code == 401


def test_push_for_another_package_is_rejected(notify):
    assert get_error(notify(packageName="com.example.other")) == (401, "invalid_notification")


def test_certificates_are_fetched_once(notify, httpserver):
    notify(testNotification={})
    notify(testNotification={})

    assert [request.path for request, _ in httpserver.log] == ["/certs"]


def test_unavailable_certificates_are_retryable(notify, httpserver):
    httpserver.expect_oneshot_request("/certs").respond_with_data("", 500)

    assert get_error(notify()) == (503, "store_unavailable")


@pytest.mark.parametrize(
    ("status_code", "expected_status_code"), [(400, 422), (410, 422), (403, 503), (500, 503)]
)
def test_api_error_maps_to_response(api, google, status_code, expected_status_code):
    google.fail_next_request("GET", status_code)

    assert api.submit_purchase().status_code == expected_status_code


@pytest.mark.parametrize("token", ["..", "token?x=1", "token#fragment"])
def test_purchase_token_cannot_alter_request_url(api, google, token):
    google.add_purchase()

    assert get_error(api.submit_purchase(token)) == (422, "invalid_purchase")


def test_unknown_product_is_rejected(api, google):
    google.add_purchase(lineItems=[create_line_item("another_product")])

    assert get_error(api.submit_purchase()) == (422, "invalid_purchase")


def test_connection_failure_does_not_log_token(api, google, caplog):
    google.settings.api_url = f"http://127.0.0.1:{find_free_port()}"

    response = api.submit_purchase("secret-token")

    assert get_error(response) == (503, "store_unavailable")
    assert "secret-token" not in caplog.text + response.text
