from uuid import uuid4

import pytest

from ringmark.stores.base import EntitlementStatus, Plan
from ringmark.subscriptions.models import Checkout, Subscription
from tests.support.api_client import EMAIL, INSTALL_ID, OTHER_INSTALL_ID
from tests.support.console_client import get_text
from tests.support.databases import read_rows


@pytest.fixture
def path(app, api):
    api.subscribe()
    return f"/admin/subscriptions/{read_rows(app, Subscription)[0].id}"


def test_overview_counts_by_status_and_plan(api, console):
    variants = [{}, {}, {"plan": Plan.ANNUAL}, {"status": EntitlementStatus.GRACE}]
    for index, fields in enumerate([*variants, {"is_sandbox": True}]):
        api.subscribe(f"token{index}", str(uuid4()), **fields)

    assert get_text(console.get("/admin/"), ".counts") == (
        "Active 3 2 monthly 1 annual In grace 1 1 monthly 0 annual "
        "Expired 0 0 monthly 0 annual Pending 0 0 monthly 0 annual"
    )


@pytest.mark.parametrize("query", [f" {EMAIL.upper()} ", "token"])
def test_search_finds_email_or_store_reference(api, console, query):
    api.subscribe()
    api.subscribe("other", OTHER_INSTALL_ID, "other@example.com")

    response = console.post("/admin/search", query=query)

    assert get_text(response, ".rows") == f"{EMAIL} Monthly · Google Play Active"


@pytest.mark.parametrize("query", ["%", "' OR 1=1 --", "a\0b"])
def test_search_treats_query_as_text(console, path, query):
    assert "No subscription found" in get_text(console.post("/admin/search", query=query))


def test_subscription_page_shows_no_install_id(console, path):
    page = console.get(path).text

    assert EMAIL in page
    assert INSTALL_ID not in page


@pytest.mark.parametrize("subscription_id", [0, 2**31 - 1, 2**64])
def test_unknown_subscription_is_not_found(console, subscription_id):
    assert console.get(f"/admin/subscriptions/{subscription_id}").status_code == 404


def test_recheck_adds_change_to_history(console, store, path):
    store.update_subscription(status=EntitlementStatus.EXPIRED)

    response = console.post(f"{path}/recheck")

    assert get_text(response, "ol .badge") == "Expired Active"
    assert get_text(response, "ol").startswith("Re-check by an operator")


def test_recheck_reports_unavailable_store(console, store, path):
    store.is_available = False

    assert "The store didn't answer" in get_text(console.post(f"{path}/recheck"), ".notice")


def test_recheck_reports_unknown_subscription(console, store, path):
    store.states.clear()

    assert "no longer knows" in get_text(console.post(f"{path}/recheck"), ".notice")


def test_erasure_removes_every_copy_of_email(app, api, console, path):
    api.subscribe("second", OTHER_INSTALL_ID)
    api.start_checkout(str(uuid4()))

    console.post(f"{path}/erase-email")
    api.send_notification()

    rows = [*read_rows(app, Subscription), *read_rows(app, Checkout)]
    assert [row.email for row in rows] == [None, None, None]


def test_erasure_keeps_entitlement(api, console, path):
    console.post(f"{path}/erase-email")

    assert api.get_status() == "active"
