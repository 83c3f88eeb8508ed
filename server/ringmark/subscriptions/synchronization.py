"""Copies a store's current state into the subscription record.

Notifications and purchase tokens only say which subscription to query. Saving the answer is
idempotent, so repeated and out-of-order messages converge on the store's state.
"""

from datetime import datetime
from uuid import UUID

from celery import shared_task

from ringmark.clock import get_current_time
from ringmark.database import begin_write, db, insert_if_absent
from ringmark.stores.base import (
    EntitlementStatus,
    StoreUnavailableError,
    SubscriptionKey,
    SubscriptionState,
)
from ringmark.stores.gateway import call_store
from ringmark.subscriptions.live_updates import emit_entitlement_changed
from ringmark.subscriptions.models import Checkout, EventKind, Subscription
from ringmark.subscriptions.records import (
    get_install_ids,
    link_install,
    lock_subscriptions,
    record_event,
)
from ringmark.subscriptions.replacement import apply_replacements, find_successor

STATE_FIELDS = ("status", "plan", "current_period_end", "auto_renews")


def synchronize_subscription(
    key: SubscriptionKey, kind: EventKind, install_id: UUID | None = None
) -> None:
    """Query the store, save its answer, and link `install_id` if one is given."""
    checked_at = get_current_time()
    state = fetch_state(key)
    with begin_write():
        subscription, has_changed = save_state(state, checked_at)
        changed_install_ids = claim_checkout(subscription, state)
        if install_id is not None:
            changed_install_ids |= link_install(subscription, install_id)
        if has_changed:
            record_event(subscription, kind)
            changed_install_ids |= get_install_ids(subscription)
        changed_install_ids |= apply_replacements(subscription)
    emit_entitlement_changed(changed_install_ids)
    if state.needs_acknowledgement:
        acknowledge_purchase.delay(subscription.id)


def fetch_state(key: SubscriptionKey) -> SubscriptionState:
    return call_store(key.store, lambda store: store.fetch_subscription(key))


def save_state(state: SubscriptionState, checked_at: datetime) -> tuple[Subscription, bool]:
    """Return the locked row and whether it changed. An older query never overwrites a newer."""
    key = state.key
    values = {field: getattr(state, field) for field in STATE_FIELDS}
    is_new = insert_if_absent(
        Subscription(
            store=key.store,
            subscription_ref=key.subscription_ref,
            is_sandbox=key.is_sandbox,
            replaced_ref=state.replaced_ref,
            checked_at=checked_at,
            **values,
        )
    )
    [subscription] = lock_subscriptions(
        Subscription.subscription_ref == key.subscription_ref,
        Subscription.store == key.store,
        Subscription.is_sandbox == key.is_sandbox,
    )
    if is_new or checked_at < subscription.checked_at:
        return subscription, is_new

    subscription.checked_at = checked_at
    subscription.replaced_ref = state.replaced_ref or subscription.replaced_ref
    if find_successor(subscription):
        return subscription, False
    has_changed = any(getattr(subscription, field) != value for field, value in values.items())
    for field, value in values.items():
        setattr(subscription, field, value)
    return subscription, has_changed


def claim_checkout(subscription: Subscription, state: SubscriptionState) -> set[UUID]:
    """Bind the checkout's install and e-mail once the purchase is paid.

    The checkout is then deleted, so that a renewal cannot bring back an erased e-mail or an
    evicted install. Returns the installs that gained or lost a link.
    """
    if state.account_token is None or state.status == EntitlementStatus.NONE:
        return set()
    checkout = db.session.get(Checkout, state.account_token, with_for_update=True)
    if checkout is None:
        return set()
    db.session.delete(checkout)
    subscription.install_id = checkout.install_id
    subscription.customer_ref = str(checkout.account_token)
    subscription.email = checkout.email or subscription.email
    return link_install(subscription, checkout.install_id)


# Google refunds a purchase that is not acknowledged in 3 days. The retries span about 2 days.
@shared_task(
    autoretry_for=(StoreUnavailableError,),
    retry_backoff=30,
    retry_backoff_max=1800,
    retry_jitter=False,
    max_retries=100,
)
def acknowledge_purchase(subscription_id: int) -> None:
    key = db.session.get_one(Subscription, subscription_id).key
    state = fetch_state(key)
    if state.needs_acknowledgement:
        call_store(key.store, lambda store: store.acknowledge_purchase(state))
