"""Operations on subscription rows. They run inside the caller's `begin_write` block."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from ringmark.clock import get_current_time
from ringmark.database import db
from ringmark.subscriptions.models import EventKind, InstallLink, Subscription, SubscriptionEvent

MAX_INSTALL_COUNT = 5


def lock_subscriptions(*conditions: ColumnElement[bool]) -> list[Subscription]:
    query = select(Subscription).where(*conditions).order_by(Subscription.id).with_for_update()
    return list(db.session.scalars(query))


def record_event(subscription: Subscription, kind: EventKind) -> None:
    db.session.add(
        SubscriptionEvent(
            subscription_id=subscription.id,
            kind=kind,
            status=subscription.status,
            plan=subscription.plan,
            current_period_end=subscription.current_period_end,
            auto_renews=subscription.auto_renews,
        )
    )


def get_install_ids(subscription: Subscription) -> set[UUID]:
    return {link.install_id for link in subscription.links}


def link_install(subscription: Subscription, install_id: UUID) -> set[UUID]:
    """Make `install_id` the newest link. Return the installs that gained or lost their link."""
    previous_install_ids = get_install_ids(subscription)
    links_by_install_id = {link.install_id: link for link in subscription.links}
    link = links_by_install_id.pop(install_id, None) or InstallLink(install_id=install_id)
    link.linked_at = get_current_time()
    subscription.links = [*links_by_install_id.values(), link][-MAX_INSTALL_COUNT:]
    return previous_install_ids ^ get_install_ids(subscription)
