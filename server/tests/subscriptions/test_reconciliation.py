import pytest

from ringmark.stores.base import EntitlementStatus
from ringmark.subscriptions.models import Subscription
from ringmark.subscriptions.reconciliation import schedule_rechecks
from tests.support.databases import read_rows
from tests.support.stubs import get_time_in


@pytest.mark.parametrize(
    ("fields", "elapsed", "is_rechecked"),
    [
        ({}, {"days": 20}, False),
        ({}, {"days": 30, "minutes": -30}, True),
        ({"auto_renews": False}, {"days": 31}, True),
        ({"status": EntitlementStatus.EXPIRED}, {"days": 31}, True),
        ({"status": EntitlementStatus.EXPIRED}, {"hours": 12}, False),
        ({"status": EntitlementStatus.EXPIRED}, {"days": 91}, False),
        ({"status": EntitlementStatus.EXPIRED, "auto_renews": False}, {"days": 31}, False),
    ],
    ids=str,
)
def test_schedule_selects_due_subscriptions(
    api, store, time_machine, fields, elapsed, is_rechecked
):
    api.subscribe(**fields)
    store.fetched_tokens.clear()
    time_machine.move_to(get_time_in(**elapsed))

    schedule_rechecks()

    assert bool(store.fetched_tokens) is is_rechecked


def test_missed_renewal_is_saved(app, api, store, time_machine):
    api.subscribe()
    time_machine.move_to(get_time_in(days=30))
    expected_period_end = get_time_in(days=30)
    store.update_subscription(current_period_end=expected_period_end)

    schedule_rechecks()

    assert read_rows(app, Subscription)[0].current_period_end == expected_period_end


def test_unknown_token_does_not_end_paid_period(api, store, time_machine):
    api.subscribe()
    store.states.clear()
    time_machine.move_to(get_time_in(days=30, minutes=-30))

    schedule_rechecks()

    assert api.get_status() == "active"


def test_beat_schedule_names_registered_tasks(app):
    celery = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert schedule_rechecks.name in scheduled_names
    assert scheduled_names <= set(celery.tasks)
