"""The stores' notification endpoints. A store retries until it gets a 2xx."""

import logging

from apiflask import APIBlueprint
from flask import request
from pydantic import Field

from ringmark.api.schemas import ApiModel
from ringmark.database import begin_write, db, insert_if_absent
from ringmark.stores.base import InvalidPurchaseError, NotificationEnvelope, StoreName
from ringmark.stores.gateway import call_store
from ringmark.subscriptions.models import EventKind, ProcessedNotification
from ringmark.subscriptions.synchronization import synchronize_subscription

logger = logging.getLogger(__name__)
blueprint = APIBlueprint("webhooks", __name__, url_prefix="/webhooks")

ERROR_RESPONSES = {401: "`invalid_notification`"}


class AppleNotification(ApiModel):
    signed_payload: str


class PubSubMessage(ApiModel):
    data: str = Field(description="A real-time developer notification, as Base64 of JSON.")
    message_id: str = Field(max_length=128, pattern=r"^[!-~]+$")


class GoogleNotification(ApiModel):
    message: PubSubMessage


class NotificationReceipt(ApiModel):
    is_duplicate: bool


@blueprint.post("/apple")
@blueprint.input(AppleNotification, arg_name="body")
@blueprint.output(NotificationReceipt)
@blueprint.doc(operation_id="receiveAppleNotification", responses=ERROR_RESPONSES)
def receive_apple_notification(body: AppleNotification) -> NotificationReceipt:
    """Receive an App Store Server Notification, version 2."""
    return process_notification(StoreName.APPLE, NotificationEnvelope(body.signed_payload))


@blueprint.post("/google")
@blueprint.input(GoogleNotification, arg_name="body")
@blueprint.output(NotificationReceipt)
@blueprint.doc(operation_id="receiveGoogleNotification", responses=ERROR_RESPONSES)
def receive_google_notification(body: GoogleNotification) -> NotificationReceipt:
    """Receive a Pub/Sub push, authenticated by the OIDC token in its Authorization header."""
    bearer_token = request.authorization.token if request.authorization else None
    envelope = NotificationEnvelope(body.message.data, body.message.message_id, bearer_token)
    return process_notification(StoreName.GOOGLE, envelope)


def process_notification(
    store_name: StoreName, envelope: NotificationEnvelope
) -> NotificationReceipt:
    """The notification is recorded last, so that a failure before then is retried in full."""
    notification = call_store(store_name, lambda store: store.verify_notification(envelope))
    identity = {"store": store_name, "notification_id": notification.notification_id}
    if db.session.get(ProcessedNotification, identity):
        return NotificationReceipt(is_duplicate=True)
    if notification.key is not None:
        try:
            synchronize_subscription(notification.key, EventKind.NOTIFICATION)
        except InvalidPurchaseError as error:
            logger.warning("ignored a notification from %s: %s", store_name, error)
    with begin_write():
        is_new = insert_if_absent(ProcessedNotification(**identity))
    return NotificationReceipt(is_duplicate=not is_new)
