from itertools import permutations
from uuid import UUID

import pytest

from ringmark.stores.base import EntitlementStatus, Plan
from ringmark.subscriptions.models import Subscription
from tests.support.api_client import EMAIL, OTHER_INSTALL_ID
from tests.support.databases import read_rows


@pytest.mark.parametrize("tokens", list(permutations(["first", "second", "third"])), ids="-".join)
def test_chain_converges_in_any_notification_order(app, api, store, tokens):
    store.add_subscription("first", account_token=UUID(api.start_checkout().json["accountToken"]))
    store.add_subscription("second", replaced_ref="first")
    store.add_subscription("third", replaced_ref="second", plan=Plan.ANNUAL)

    for token in tokens:
        api.send_notification(token)

    assert api.refresh().json["plan"] == "annual"
    assert {s.subscription_ref: (s.status, s.email) for s in read_rows(app, Subscription)} == {
        "first": ("expired", None),
        "second": ("expired", None),
        "third": ("active", EMAIL),
    }


def test_pending_replacement_moves_nothing(api, store):
    api.subscribe("old")
    store.add_subscription("new", replaced_ref="old", status=EntitlementStatus.NONE)

    api.send_notification("new")

    assert api.get_status() == "active"


def test_replaced_token_grants_only_its_successor(api, store):
    api.subscribe("old")
    store.add_subscription("new", replaced_ref="old", status=EntitlementStatus.EXPIRED)
    api.send_notification("new")

    assert api.submit_purchase("old", OTHER_INSTALL_ID).json["status"] == "expired"
