from uuid import UUID, uuid4

from ringmark.stores.base import EntitlementStatus
from ringmark.subscriptions.models import InstallLink, Subscription
from tests.support.api_client import EMAIL, INSTALL_ID, OTHER_INSTALL_ID, get_error
from tests.support.concurrency import run_concurrently
from tests.support.databases import read_rows


def test_plans_come_from_settings(client):
    assert client.get("/plans").json["plans"] == [
        {"plan": "monthly", "productId": "ringmark_premium_monthly", "displayPrice": "$2.99"},
        {"plan": "annual", "productId": "ringmark_premium_annual", "displayPrice": "$19.99"},
    ]


def test_checkout_returns_separate_account_token_and_no_url(api):
    checkout = api.post("/checkout", installId=INSTALL_ID, plan="annual").json

    assert checkout["checkoutUrl"] is None
    assert UUID(checkout["accountToken"]) != UUID(INSTALL_ID)


def test_checkout_is_refused_when_entitled(api):
    api.subscribe()

    assert get_error(api.start_checkout()) == (409, "already_entitled")


def test_checkout_is_allowed_after_expiry(api):
    api.subscribe(status=EntitlementStatus.EXPIRED)

    assert api.start_checkout().status_code == 200


def test_purchase_binds_its_own_checkout_without_notification(app, api, store):
    account_token = api.start_checkout(email="Subscriber@Example.com").json["accountToken"]
    api.start_checkout(email="abandoned@example.com")
    store.add_subscription(account_token=UUID(account_token))

    assert api.submit_purchase().json["status"] == "active"
    [subscription] = read_rows(app, Subscription)
    assert (subscription.email, subscription.customer_ref) == (EMAIL, account_token)


def test_pending_purchase_binds_nothing_until_paid(app, api, store):
    api.subscribe(status=EntitlementStatus.NONE)
    assert (api.get_status(), read_rows(app, Subscription)[0].email) == ("none", None)

    store.update_subscription(status=EntitlementStatus.ACTIVE)
    api.send_notification()

    assert (api.get_status(), read_rows(app, Subscription)[0].email) == ("active", EMAIL)


def test_invalid_token_leaves_entitlement_unchanged(api):
    api.subscribe()

    assert get_error(api.submit_purchase("unknown")) == (422, "invalid_purchase")
    assert api.get_status() == "active"


def test_unconfigured_store_gives_503(api):
    assert get_error(api.submit_purchase(store="apple")) == (503, "store_unavailable")


def test_sixth_install_evicts_least_recently_linked(api, store):
    store.add_subscription()
    install_ids = [str(uuid4()) for _ in range(6)]
    for install_id in [*install_ids[:5], install_ids[0], install_ids[5]]:
        api.submit_purchase(install_id=install_id)

    statuses = [api.get_status(install_id) for install_id in install_ids]

    assert statuses == ["active", "none", "active", "active", "active", "active"]


def test_concurrent_purchases_link_five_installs(app, api, store):
    store.add_subscription()

    responses = run_concurrently(lambda _: api.submit_purchase(install_id=str(uuid4())), 10)

    assert {response.status_code for response in responses} == {200}
    assert len(read_rows(app, InstallLink)) == 5


def test_purchasing_install_corrects_email(app, api):
    api.subscribe()

    response = api.post("/subscription/email", installId=INSTALL_ID, email="New@example.com")

    assert response.json == {"email": "new@example.com"}
    assert read_rows(app, Subscription)[0].email == "new@example.com"


def test_other_linked_install_cannot_correct_email(app, api):
    api.subscribe()
    api.submit_purchase(install_id=OTHER_INSTALL_ID)

    response = api.post("/subscription/email", installId=OTHER_INSTALL_ID, email="x@example.com")

    assert get_error(response) == (403, "not_purchaser")
    assert read_rows(app, Subscription)[0].email == EMAIL


def test_renewal_does_not_undo_email_correction(app, api):
    api.subscribe()
    api.post("/subscription/email", installId=INSTALL_ID, email="new@example.com")

    api.send_notification()

    assert read_rows(app, Subscription)[0].email == "new@example.com"
