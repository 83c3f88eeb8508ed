from threading import Event

import pytest

from ringmark.stores.base import EntitlementStatus, Plan
from tests.support.api_client import NO_ENTITLEMENT, format_time, get_error
from tests.support.stubs import get_time_in


@pytest.fixture
def _renewal_due(api, store, time_machine):
    api.subscribe()
    time_machine.move_to(get_time_in(days=30, minutes=1))
    store.fetched_tokens.clear()


def test_unknown_install_has_no_entitlement(api):
    response = api.refresh()

    assert (response.status_code, response.json) == (200, NO_ENTITLEMENT)


def test_expiry_is_utc_with_zone_suffix(api):
    period_end = get_time_in(days=10)
    api.subscribe(current_period_end=period_end)

    assert api.refresh().json == {
        "status": "active",
        "plan": "monthly",
        "expiresAt": format_time(period_end),
    }


def test_current_subscription_needs_no_store(api, store):
    api.subscribe()
    store.is_available = False

    assert api.get_status() == "active"


def test_cancelled_subscription_expires_without_store(api, store, time_machine):
    api.subscribe(auto_renews=False)
    store.is_available = False
    time_machine.move_to(get_time_in(days=31))

    assert api.get_status() == "expired"


def test_premium_subscription_wins_over_later_refunded_one(api, store):
    api.subscribe()
    store.add_subscription(
        "refunded",
        status=EntitlementStatus.EXPIRED,
        plan=Plan.ANNUAL,
        current_period_end=get_time_in(days=300),
    )

    entitlement = api.submit_purchase("refunded").json

    assert (entitlement["status"], entitlement["plan"]) == ("active", "monthly")


@pytest.mark.usefixtures("_renewal_due")
class TestRenewalDue:
    def test_missed_renewal_is_fetched_once(self, api, store):
        store.update_subscription(current_period_end=get_time_in(days=30))

        assert [api.get_status(), api.get_status()] == ["active", "active"]
        assert store.fetched_tokens == ["token"]

    def test_lapse_is_reported_when_store_confirms_it(self, api, store):
        store.update_subscription(status=EntitlementStatus.EXPIRED)

        assert api.get_status() == "expired"

    def test_unavailable_store_gives_503(self, api, store):
        store.is_available = False

        assert get_error(api.refresh()) == (503, "store_unavailable")

    @pytest.mark.parametrize("setting_overrides", [{"store_timeout_seconds": 0.5}])
    def test_store_that_never_replies_gives_503(self, api, store):
        reply_event = Event()
        store.before_reply = reply_event.wait

        response = api.refresh()
        reply_event.set()

        assert get_error(response) == (503, "store_unavailable")

    def test_token_that_store_forgot_expires(self, api, store):
        store.states.clear()

        assert [api.get_status(), api.get_status()] == ["expired", "expired"]
        assert store.fetched_tokens == ["token"]
