import pytest

from ringmark.restore.models import RestoreCode
from ringmark.retention import purge_expired_records
from ringmark.subscriptions.models import Checkout, ProcessedNotification, Subscription
from tests.support.api_client import OTHER_INSTALL_ID
from tests.support.databases import read_rows
from tests.support.stubs import get_time_in

MODELS = (RestoreCode, Checkout, ProcessedNotification, Subscription)


@pytest.mark.parametrize(
    ("day_count", "expected_row_counts"), [(1, [1, 1, 1, 1]), (3, [0, 1, 1, 1]), (31, [0, 0, 0, 1])]
)
def test_purge_deletes_expired_records(app, api, time_machine, day_count, expected_row_counts):
    api.subscribe()
    api.start_checkout(OTHER_INSTALL_ID)
    api.request_code()
    time_machine.move_to(get_time_in(days=day_count))

    purge_expired_records()

    assert [len(read_rows(app, model)) for model in MODELS] == expected_row_counts
