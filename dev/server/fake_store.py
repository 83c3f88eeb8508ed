"""A store that takes no payment. It notifies the server through the real webhook path."""

from base64 import b64decode, b64encode
from dataclasses import replace
from datetime import timedelta
from enum import StrEnum
from pathlib import Path
from threading import Lock
from uuid import UUID, uuid4

import requests
from pydantic import TypeAdapter

from ringmark.clock import get_current_time
from ringmark.stores.base import (
    EntitlementStatus,
    InvalidNotificationError,
    InvalidPurchaseError,
    Notification,
    NotificationEnvelope,
    Plan,
    StoreName,
    SubscriptionKey,
    SubscriptionState,
)

STORE_NAME = StoreName.GOOGLE
PERIODS = {Plan.MONTHLY: timedelta(days=30), Plan.ANNUAL: timedelta(days=365)}
GRACE_PERIOD = timedelta(days=7)
WEBHOOK_TIMEOUT_SECONDS = 10
STATE_FILE_FORMAT = TypeAdapter(dict[str, SubscriptionState])


class Action(StrEnum):
    APPROVE = "approve"
    RENEW = "renew"
    CANCEL = "cancel"
    GRACE = "grace"
    EXPIRE = "expire"
    REFUND = "refund"


def get_next_state(state: SubscriptionState, action: Action) -> SubscriptionState:
    now = get_current_time()
    match action:
        case Action.APPROVE | Action.RENEW:
            period_start = max(now, state.current_period_end or now)
            status, period_end = EntitlementStatus.ACTIVE, period_start + PERIODS[state.plan]
        case Action.GRACE:
            status, period_end = EntitlementStatus.GRACE, now + GRACE_PERIOD
        case Action.CANCEL:
            return replace(state, auto_renews=False)
        case Action.EXPIRE | Action.REFUND:
            status, period_end = EntitlementStatus.EXPIRED, now
    auto_renews = status != EntitlementStatus.EXPIRED
    return replace(state, status=status, current_period_end=period_end, auto_renews=auto_renews)


class FakeStore:
    """Keeps its subscriptions in `state_file`, so that they outlive a restart."""

    def __init__(self, state_file: Path, server_url: str) -> None:
        self._state_file = state_file
        self._webhook_url = f"{server_url}/webhooks/{STORE_NAME}"
        self._webhook_secret = uuid4().hex
        self._lock = Lock()
        self._states = (
            STATE_FILE_FORMAT.validate_json(state_file.read_bytes()) if state_file.exists() else {}
        )

    def create_pending_purchase(self, account_token: UUID, plan: Plan) -> str:
        """Return the purchase token."""
        key = SubscriptionKey(STORE_NAME, f"test-{uuid4().hex}")
        self._publish_state(
            SubscriptionState(key, EntitlementStatus.NONE, plan, None, True, account_token)
        )
        return key.subscription_ref

    def apply_action(self, purchase_token: str, action: Action) -> None:
        self._publish_state(get_next_state(self._get_state(purchase_token), action))

    def find_subscriptions(self, account_tokens: set[UUID]) -> list[SubscriptionState]:
        with self._lock:
            return [s for s in self._states.values() if s.account_token in account_tokens]

    def verify_notification(self, envelope: NotificationEnvelope) -> Notification:
        if envelope.bearer_token != self._webhook_secret:
            raise InvalidNotificationError("the bearer token is not the fake store's")
        key = self.resolve_purchase_token(b64decode(envelope.payload).decode())
        return Notification(envelope.message_id, key)

    def resolve_purchase_token(self, purchase_token: str) -> SubscriptionKey:
        return self._get_state(purchase_token).key

    def fetch_subscription(self, key: SubscriptionKey) -> SubscriptionState:
        return self._get_state(key.subscription_ref)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """No state of this store has `needs_acknowledgement`."""

    def _get_state(self, purchase_token: str) -> SubscriptionState:
        if purchase_token not in self._states:
            raise InvalidPurchaseError("the fake store did not issue this purchaseToken")
        return self._states[purchase_token]

    def _publish_state(self, state: SubscriptionState) -> None:
        purchase_token = state.key.subscription_ref
        with self._lock:
            self._states[purchase_token] = state
            self._state_file.write_bytes(STATE_FILE_FORMAT.dump_json(self._states))
        message = {"data": b64encode(purchase_token.encode()).decode(), "messageId": uuid4().hex}
        requests.post(
            self._webhook_url,
            json={"message": message},
            headers={"Authorization": f"Bearer {self._webhook_secret}"},
            timeout=WEBHOOK_TIMEOUT_SECONDS,
        ).raise_for_status()
