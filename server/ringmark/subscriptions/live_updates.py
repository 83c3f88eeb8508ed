"""The Socket.IO event that tells an install to refresh its entitlement."""

from collections.abc import Iterable
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from pydantic import ValidationError

from ringmark.context import Adapters
from ringmark.subscriptions.schemas import RefreshRequest

MAX_MESSAGE_BYTES = 1024


def init_live_updates(app: Flask, redis_url: str | None, adapters: Adapters) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="threading",
        message_queue=redis_url,
        # Polling needs sticky sessions, which gunicorn's workers do not have.
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        cors_allowed_origins=adapters.is_socket_origin_allowed,  # type: ignore[arg-type]
    )
    socketio.on_event("connect", join_install_room)


def join_install_room(auth: object = None) -> bool:
    """Returning False refuses the connection."""
    try:
        install_id = RefreshRequest.model_validate(auth).install_id
    except ValidationError:
        return False
    join_room(str(install_id))
    return True


def emit_entitlement_changed(install_ids: Iterable[UUID]) -> None:
    for install_id in install_ids:
        current_app.extensions["socketio"].emit("entitlement_changed", to=str(install_id))
