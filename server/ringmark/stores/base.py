"""The interface that every store client implements."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class StoreName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Plan(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"


class EntitlementStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


PREMIUM_STATUSES = (EntitlementStatus.ACTIVE, EntitlementStatus.GRACE)


class StoreError(Exception):
    """Messages are logged and returned to callers, so they hold no token or identifier."""


class StoreUnavailableError(StoreError):
    """The store gave no usable answer. A retry may succeed."""


class InvalidPurchaseError(StoreError):
    """The store knows no such subscription to one of this app's products."""


class InvalidNotificationError(StoreError):
    """A notification is not from the store, or not for this app."""


@dataclass(frozen=True)
class SubscriptionKey:
    """`subscription_ref` is Apple's original transaction id or Google's purchase token."""

    store: StoreName
    subscription_ref: str
    is_sandbox: bool = False


@dataclass(frozen=True)
class SubscriptionState:
    """A store's current view of one subscription. A pending purchase has the status `none`."""

    key: SubscriptionKey
    status: EntitlementStatus
    plan: Plan
    current_period_end: datetime | None
    auto_renews: bool
    account_token: UUID | None = None
    replaced_ref: str | None = None
    needs_acknowledgement: bool = False


@dataclass(frozen=True)
class NotificationEnvelope:
    """A webhook request before verification. Apple sends only a payload."""

    payload: str
    message_id: str = ""
    bearer_token: str | None = None


@dataclass(frozen=True)
class Notification:
    """A verified notification. `key` is None when it concerns no subscription."""

    notification_id: str
    key: SubscriptionKey | None


class Store(Protocol):
    """Any method may raise `StoreUnavailableError`."""

    def verify_notification(self, envelope: NotificationEnvelope) -> Notification:
        """Authenticate a webhook request, or raise `InvalidNotificationError`."""

    def resolve_purchase_token(self, purchase_token: str) -> SubscriptionKey:
        """Identify the subscription behind the app's token, or raise `InvalidPurchaseError`."""

    def fetch_subscription(self, key: SubscriptionKey) -> SubscriptionState:
        """Query the store, or raise `InvalidPurchaseError`."""

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Confirm to the store that the purchase was granted."""


def parse_account_token(value: str | None) -> UUID | None:
    """Return None for a purchase that was made without one of this server's tokens."""
    try:
        return UUID(value or "")
    except ValueError:
        return None
