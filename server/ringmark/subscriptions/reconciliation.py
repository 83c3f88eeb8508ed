"""Re-checks subscriptions with the store, which repairs a missed notification."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import and_, or_, select

from ringmark.clock import get_current_time
from ringmark.database import begin_write, db
from ringmark.stores.base import (
    PREMIUM_STATUSES,
    EntitlementStatus,
    InvalidPurchaseError,
    StoreUnavailableError,
)
from ringmark.subscriptions.models import EventKind, Subscription
from ringmark.subscriptions.records import lock_subscriptions, record_event
from ringmark.subscriptions.synchronization import synchronize_subscription

PERIOD_END_MARGIN = timedelta(hours=1)
PERIOD_END_RECHECK_INTERVAL = timedelta(minutes=30)
# Both stores retry a failed renewal payment for up to 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)
BILLING_RETRY_RECHECK_INTERVAL = timedelta(days=1)


def recheck_subscription(subscription_id: int, kind: EventKind = EventKind.RECHECK) -> bool:
    """Return False when the store no longer knows the subscription."""
    key = db.session.get_one(Subscription, subscription_id).key
    try:
        synchronize_subscription(key, kind)
    except InvalidPurchaseError:
        expire_if_period_ended(subscription_id, kind)
        return False
    return True


def expire_if_period_ended(subscription_id: int, kind: EventKind) -> None:
    """Google forgets a token 60 days after expiry. A paid period is never cut short."""
    now = get_current_time()
    with begin_write():
        for subscription in lock_subscriptions(
            Subscription.id == subscription_id,
            Subscription.current_period_end <= now,
            or_(Subscription.status.in_(PREMIUM_STATUSES), Subscription.auto_renews),
        ):
            subscription.status = EntitlementStatus.EXPIRED
            subscription.auto_renews = False
            subscription.checked_at = now
            record_event(subscription, kind)


@shared_task(autoretry_for=(StoreUnavailableError,), retry_backoff=30, max_retries=2)
def run_recheck(subscription_id: int) -> None:
    recheck_subscription(subscription_id)


@shared_task
def schedule_rechecks() -> None:
    now = get_current_time()
    is_near_period_end = and_(
        Subscription.status.in_(PREMIUM_STATUSES),
        Subscription.current_period_end <= now + PERIOD_END_MARGIN,
        Subscription.checked_at <= now - PERIOD_END_RECHECK_INTERVAL,
    )
    is_in_billing_retry = and_(
        Subscription.status == EntitlementStatus.EXPIRED,
        Subscription.auto_renews,
        Subscription.current_period_end >= now - BILLING_RETRY_PERIOD,
        Subscription.checked_at <= now - BILLING_RETRY_RECHECK_INTERVAL,
    )
    query = select(Subscription.id).where(or_(is_near_period_end, is_in_billing_retry))
    subscription_ids = db.session.scalars(query).all()
    db.session.close()
    for subscription_id in subscription_ids:
        run_recheck.delay(subscription_id)
