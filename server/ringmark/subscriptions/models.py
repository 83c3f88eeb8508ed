"""Tables of subscriptions, their installs and their history."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringmark.clock import get_current_time
from ringmark.database import Base
from ringmark.stores.base import EntitlementStatus, Plan, StoreName, SubscriptionKey


def create_sparse_index(column_name: str) -> Index:
    """Leave NULLs out. SQLite counts them as one value, and would then scan the table instead."""
    return Index(None, column_name, sqlite_where=column(column_name).is_not(None))


class Subscription(Base):
    __tablename__ = "subscriptions"
    __table_args__ = (
        UniqueConstraint("subscription_ref", "store", "is_sandbox"),
        Index(None, "status", "current_period_end"),
        create_sparse_index("replaced_ref"),
        create_sparse_index("install_id"),
        create_sparse_index("email"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    store: Mapped[StoreName]
    subscription_ref: Mapped[str]
    is_sandbox: Mapped[bool]
    # The `subscription_ref` that this subscription replaced in a Google Play plan change.
    replaced_ref: Mapped[str | None]
    # The purchasing install, and the account token of its checkout.
    install_id: Mapped[UUID | None]
    customer_ref: Mapped[str | None]
    email: Mapped[str | None]
    status: Mapped[EntitlementStatus]
    plan: Mapped[Plan]
    current_period_end: Mapped[datetime | None]
    auto_renews: Mapped[bool]
    # When the store query that produced this state started.
    checked_at: Mapped[datetime]

    links: Mapped[list["InstallLink"]] = relationship(
        order_by="InstallLink.linked_at", cascade="all, delete-orphan"
    )

    @property
    def key(self) -> SubscriptionKey:
        return SubscriptionKey(self.store, self.subscription_ref, self.is_sandbox)


class InstallLink(Base):
    """Grants a subscription to an install."""

    __tablename__ = "install_links"

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    subscription_id: Mapped[int] = mapped_column(
        ForeignKey("subscriptions.id"), primary_key=True, index=True
    )
    linked_at: Mapped[datetime]


class Checkout(Base):
    """Holds an install and its e-mail until a verified purchase carries `account_token`."""

    __tablename__ = "checkouts"

    account_token: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    install_id: Mapped[UUID]
    email: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class ProcessedNotification(Base):
    __tablename__ = "processed_notifications"

    store: Mapped[StoreName] = mapped_column(primary_key=True)
    notification_id: Mapped[str] = mapped_column(primary_key=True)
    processed_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class EventKind(StrEnum):
    NOTIFICATION = "notification"
    PURCHASE = "purchase"
    RECHECK = "recheck"
    OPERATOR_RECHECK = "operator_recheck"
    REPLACEMENT = "replacement"
    RESTORE = "restore"
    EMAIL_CORRECTION = "email_correction"
    EMAIL_ERASURE = "email_erasure"


class SubscriptionEvent(Base):
    """One change to a subscription, with the state that resulted."""

    __tablename__ = "subscription_events"

    id: Mapped[int] = mapped_column(primary_key=True)
    subscription_id: Mapped[int] = mapped_column(ForeignKey("subscriptions.id"), index=True)
    kind: Mapped[EventKind]
    status: Mapped[EntitlementStatus]
    plan: Mapped[Plan]
    current_period_end: Mapped[datetime | None]
    auto_renews: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
