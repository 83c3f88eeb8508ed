from uuid import uuid4

import pytest

from ringmark.stores.base import EntitlementStatus
from tests.support.api_client import INSTALL_ID, OTHER_INSTALL_ID


@pytest.fixture
def connect(app):
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


def get_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def test_event_reaches_only_purchasing_install(api, connect):
    socket = connect({"installId": INSTALL_ID})
    other_socket = connect({"installId": OTHER_INSTALL_ID})

    api.subscribe()

    assert get_event_names(socket) == ["entitlement_changed"]
    assert get_event_names(other_socket) == []


def test_event_follows_change_only(api, store, connect):
    api.subscribe()
    socket = connect({"installId": INSTALL_ID})

    api.send_notification()
    store.update_subscription(status=EntitlementStatus.EXPIRED)
    api.send_notification()

    assert get_event_names(socket) == ["entitlement_changed"]


def test_event_reaches_evicted_install(api, connect):
    api.subscribe()
    socket = connect({"installId": INSTALL_ID})

    for _ in range(5):
        api.submit_purchase(install_id=str(uuid4()))

    assert get_event_names(socket) == ["entitlement_changed"]


@pytest.mark.parametrize("auth", [None, {}, {"installId": "x"}, {"installId": 1}, "text"], ids=str)
def test_connection_without_install_id_is_refused(connect, auth):
    assert not connect(auth).is_connected()
