from uuid import UUID

from ringmark.stores.base import EntitlementStatus
from ringmark.subscriptions.models import InstallLink, Subscription, SubscriptionEvent
from tests.support.api_client import EMAIL, get_error
from tests.support.concurrency import run_concurrently
from tests.support.databases import read_rows


def test_forged_notification_changes_nothing(app, api, store):
    store.add_subscription()

    assert get_error(api.send_notification(secret="forged")) == (401, "invalid_notification")
    assert read_rows(app, Subscription) == []


def test_replayed_notification_is_not_requeried(api, store):
    store.add_subscription()
    api.send_notification(message_id="1")

    assert api.send_notification(message_id="1").json == {"isDuplicate": True}
    assert store.fetched_tokens == ["token"]


def test_failed_notification_is_processed_on_retry(app, api, store):
    store.add_subscription()
    store.is_available = False
    assert api.send_notification(message_id="1").status_code == 503

    store.is_available = True
    api.send_notification(message_id="1")

    assert len(read_rows(app, Subscription)) == 1


def test_notification_for_unknown_purchase_is_acknowledged(api):
    assert api.send_notification("unknown").status_code == 200


def test_older_store_response_does_not_overwrite_newer(api, store):
    api.subscribe()

    def refund_during_query():
        store.before_reply = lambda: None
        store.update_subscription(status=EntitlementStatus.EXPIRED)
        api.send_notification()

    store.before_reply = refund_during_query

    assert api.send_notification().status_code == 200
    assert api.get_status() == "expired"


def test_concurrent_duplicates_leave_one_row(app, api, store):
    store.add_subscription(account_token=UUID(api.start_checkout().json["accountToken"]))

    responses = run_concurrently(lambda _: api.send_notification(message_id="1"), 10)

    assert sorted(response.json["isDuplicate"] for response in responses) == [False] + [True] * 9
    [subscription] = read_rows(app, Subscription)
    assert (subscription.status, subscription.email) == ("active", EMAIL)
    assert len(read_rows(app, InstallLink)) == 1
    assert len(read_rows(app, SubscriptionEvent)) == 1


def test_history_records_changes_only(app, api, store):
    api.subscribe()
    api.send_notification()
    store.update_subscription(status=EntitlementStatus.GRACE)
    api.send_notification()

    assert [event.status for event in read_rows(app, SubscriptionEvent)] == ["active", "grace"]
