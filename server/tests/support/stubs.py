import re
from dataclasses import replace
from datetime import UTC, datetime, timedelta

from ringmark.mail import MailDeliveryError
from ringmark.stores.base import (
    EntitlementStatus,
    InvalidNotificationError,
    InvalidPurchaseError,
    Notification,
    Plan,
    StoreName,
    StoreUnavailableError,
    SubscriptionKey,
    SubscriptionState,
)

WEBHOOK_SECRET = "webhook-secret"


def get_time_in(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).replace(microsecond=0)


def extract_code(text):
    return re.search(r"code is (\d{6})", text).group(1)


class StubStore:
    """An in-memory store. A notification's payload is the purchase token."""

    def __init__(self):
        self.states = {}
        self.fetched_tokens = []
        self.is_available = True
        # Runs after the state is read and before it is returned, as network delay does.
        self.before_reply = lambda: None

    def add_subscription(self, token="token", is_sandbox=False, **fields):
        self.states[token] = SubscriptionState(
            key=SubscriptionKey(StoreName.GOOGLE, token, is_sandbox),
            status=EntitlementStatus.ACTIVE,
            plan=Plan.MONTHLY,
            current_period_end=get_time_in(days=30),
            auto_renews=True,
        )
        self.update_subscription(token, **fields)

    def update_subscription(self, token="token", **fields):
        self.states[token] = replace(self.states[token], **fields)

    def verify_notification(self, envelope):
        if envelope.bearer_token != WEBHOOK_SECRET:
            raise InvalidNotificationError("wrong bearer token")
        return Notification(envelope.message_id, self.resolve_purchase_token(envelope.payload))

    def resolve_purchase_token(self, purchase_token):
        return SubscriptionKey(StoreName.GOOGLE, purchase_token)

    def fetch_subscription(self, key):
        self.fetched_tokens.append(key.subscription_ref)
        if not self.is_available:
            raise StoreUnavailableError("store is unavailable")
        if key.subscription_ref not in self.states:
            raise InvalidPurchaseError("unknown token")
        state = self.states[key.subscription_ref]
        self.before_reply()
        return state

    def acknowledge_purchase(self, state):
        self.update_subscription(state.key.subscription_ref, needs_acknowledgement=False)


class StubMailer:
    def __init__(self):
        self.messages = []
        self.remaining_failure_count = 0

    def send_message(self, message):
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            raise MailDeliveryError("SMTP is unavailable")
        self.messages.append(message)

    def get_latest_code(self):
        return extract_code(self.messages[-1].body)
