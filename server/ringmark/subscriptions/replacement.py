"""Google Play gives a plan change a new purchase token, which names the one it replaces."""

from uuid import UUID

from ringmark.stores.base import EntitlementStatus
from ringmark.subscriptions.models import EventKind, Subscription
from ringmark.subscriptions.records import (
    get_install_ids,
    link_install,
    lock_subscriptions,
    record_event,
)


def find_successor(subscription: Subscription) -> Subscription | None:
    """A pending purchase replaces nothing yet."""
    successors = lock_subscriptions(
        Subscription.store == subscription.store,
        Subscription.replaced_ref == subscription.subscription_ref,
        Subscription.status != EntitlementStatus.NONE,
    )
    return successors[-1] if successors else None


def apply_replacements(subscription: Subscription) -> set[UUID]:
    """Move installs to the newest subscription in the chain, whichever was saved first.

    Returns the installs that gained or lost a link.
    """
    changed_install_ids: set[UUID] = set()
    for current in (*find_predecessors(subscription), subscription):
        while successor := find_successor(current):
            changed_install_ids |= transfer_subscription(current, successor)
            current = successor
    return changed_install_ids


def find_predecessors(subscription: Subscription) -> list[Subscription]:
    if subscription.replaced_ref is None:
        return []
    return lock_subscriptions(
        Subscription.store == subscription.store,
        Subscription.subscription_ref == subscription.replaced_ref,
    )


def transfer_subscription(source: Subscription, target: Subscription) -> set[UUID]:
    changed_install_ids = get_install_ids(source)
    newer_links = list(target.links)
    if source.links:
        for link in (*source.links, *newer_links):
            changed_install_ids |= link_install(target, link.install_id)
    target.email = target.email or source.email
    target.install_id = target.install_id or source.install_id
    target.customer_ref = target.customer_ref or source.customer_ref

    source.links = []
    source.email = source.install_id = None
    if source.status != EntitlementStatus.EXPIRED:
        source.status = EntitlementStatus.EXPIRED
        source.auto_renews = False
        record_event(source, EventKind.REPLACEMENT)
    return changed_install_ids
