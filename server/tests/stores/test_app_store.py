"""The real client and Apple's real verifier, through the API, against the loopback simulator."""

import pytest

from ringmark.stores.app_store import AppStore
from ringmark.subscriptions.models import Subscription
from tests.support.api_client import EMAIL, format_time, get_error
from tests.support.app_store_simulator import SigningChain, convert_to_milliseconds
from tests.support.application import ANNUAL_PRODUCT_ID, PLANS_BY_PRODUCT_ID
from tests.support.databases import read_rows
from tests.support.stubs import get_time_in

FUTURE, LATER_FUTURE, PAST = get_time_in(days=5), get_time_in(days=9), get_time_in(days=-2)


@pytest.fixture
def stores(apple):
    return {"apple": AppStore(apple.settings, PLANS_BY_PRODUCT_ID, 5)}


@pytest.fixture
def notify(api, apple):
    return lambda payload=None: api.post(
        "/webhooks/apple", signedPayload=payload or apple.create_notification()
    )


@pytest.fixture
def purchase(api, apple):
    return lambda: api.submit_purchase(apple.sign_transaction(), store="apple")


@pytest.mark.parametrize(
    ("status", "dates", "expected_status", "expected_expiry"),
    [
        (1, {"expiresDate": FUTURE}, "active", FUTURE),
        (2, {"expiresDate": PAST}, "expired", PAST),
        (3, {"expiresDate": PAST}, "expired", PAST),
        (4, {"expiresDate": PAST}, "grace", LATER_FUTURE),
        (5, {"expiresDate": FUTURE, "revocationDate": PAST}, "expired", PAST),
    ],
    ids=["active", "expired", "billing-retry", "grace", "refunded"],
)
def test_status_maps_to_entitlement(
    apple, purchase, status, dates, expected_status, expected_expiry
):
    apple.status = status
    apple.transaction |= {name: convert_to_milliseconds(date) for name, date in dates.items()}
    apple.renewal["gracePeriodExpiresDate"] = convert_to_milliseconds(LATER_FUTURE)

    assert purchase().json == {
        "status": expected_status,
        "plan": "monthly",
        "expiresAt": format_time(expected_expiry),
    }


def test_notification_binds_checkout_by_account_token(app, api, apple, notify):
    apple.transaction["appAccountToken"] = api.start_checkout().json["accountToken"].upper()

    notify()

    assert api.get_status() == "active"
    assert read_rows(app, Subscription)[0].email == EMAIL


def test_renewal_on_another_plan_updates_same_row(app, apple, notify):
    notify()
    apple.transaction["productId"] = ANNUAL_PRODUCT_ID
    apple.transaction["expiresDate"] = convert_to_milliseconds(LATER_FUTURE)

    notify()

    [subscription] = read_rows(app, Subscription)
    assert (subscription.plan, subscription.current_period_end) == ("annual", LATER_FUTURE)


def test_cancellation_stays_active_without_renewal(app, apple, purchase):
    apple.renewal["autoRenewStatus"] = 0

    assert purchase().json["status"] == "active"
    assert read_rows(app, Subscription)[0].auto_renews is False


def test_late_notification_does_not_undo_refund(api, apple, notify, purchase):
    late_notification = apple.create_notification()
    apple.status = 5
    purchase()

    assert notify(late_notification).status_code == 200
    assert api.get_status() == "expired"


def test_replayed_notification_is_duplicate(apple, notify):
    payload = apple.create_notification()

    assert [notify(payload).json["isDuplicate"] for _ in range(2)] == [False, True]


def test_sandbox_notification_is_flagged(app, apple, notify):
    apple.environment = "Sandbox"

    notify()

    assert read_rows(app, Subscription)[0].is_sandbox is True


def test_notification_without_transaction_is_acknowledged(app, apple, notify):
    response = notify(apple.create_notification(signedTransactionInfo=None))

    assert response.status_code == 200
    assert read_rows(app, Subscription) == []


@pytest.mark.parametrize(
    "data_overrides",
    [
        {"bundleId": "com.example.other"},
        {"appAppleId": 999},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"signedTransactionInfo": "not.a.jws"},
    ],
    ids=str,
)
def test_notification_with_wrong_data_is_rejected(app, apple, notify, data_overrides):
    response = notify(apple.create_notification(**data_overrides))

    assert get_error(response) == (401, "invalid_notification")
    assert read_rows(app, Subscription) == []


def test_notification_from_untrusted_chain_is_rejected(apple, notify, httpserver):
    payload = apple.create_notification(SigningChain(httpserver.url_for("/ocsp")))

    assert get_error(notify(payload)) == (401, "invalid_notification")


def test_notification_with_altered_payload_is_rejected(apple, notify):
    header, _, signature = apple.create_notification().split(".")
    other_payload = apple.create_notification().split(".")[1]

    assert notify(f"{header}.{other_payload}.{signature}").status_code == 401


def test_notification_from_revoked_certificate_is_rejected(apple, notify):
    apple.chain.is_revoked = True

    assert get_error(notify()) == (401, "invalid_notification")


def test_failed_revocation_check_is_retryable(notify, httpserver):
    httpserver.expect_oneshot_request("/ocsp").respond_with_data("", 500)

    assert get_error(notify()) == (503, "store_unavailable")


@pytest.mark.parametrize(
    ("status_code", "error_code", "expected_error"),
    [
        (404, 4040010, (422, "invalid_purchase")),
        (404, 4040006, (503, "store_unavailable")),
        (401, None, (503, "store_unavailable")),
        (429, 4290000, (503, "store_unavailable")),
        (500, 5000001, (503, "store_unavailable")),
    ],
)
def test_api_error_maps_to_response(apple, purchase, status_code, error_code, expected_error):
    apple.fail_next_query(status_code, error_code)

    assert get_error(purchase()) == expected_error


def test_unsigned_purchase_token_is_rejected(api):
    assert get_error(api.submit_purchase("12345", store="apple")) == (422, "invalid_purchase")


def test_unknown_product_is_rejected(apple, purchase):
    apple.transaction["productId"] = "another_product"

    assert get_error(purchase()) == (422, "invalid_purchase")


def test_client_requires_root_certificate(apple):
    (apple.settings.root_certificate_directory / "root.cer").unlink()

    with pytest.raises(ValueError, match=r"holds no \.cer file"):
        AppStore(apple.settings, PLANS_BY_PRODUCT_ID, 5)
