"""Changes to the e-mail that restores a subscription."""

from uuid import UUID

from sqlalchemy import update

from ringmark.database import begin_write, db
from ringmark.subscriptions.models import Checkout, EventKind, Subscription
from ringmark.subscriptions.records import lock_subscriptions, record_event


def correct_email(install_id: UUID, email: str) -> bool:
    """Return False when `install_id` purchased no subscription."""
    with begin_write():
        subscriptions = lock_subscriptions(Subscription.install_id == install_id)
        for subscription in subscriptions:
            if subscription.email != email:
                subscription.email = email
                record_event(subscription, EventKind.EMAIL_CORRECTION)
    return bool(subscriptions)


def erase_email(email: str) -> None:
    """Remove `email` from every subscription and open checkout. Installs keep their links."""
    with begin_write():
        for subscription in lock_subscriptions(Subscription.email == email):
            subscription.email = None
            record_event(subscription, EventKind.EMAIL_ERASURE)
        db.session.execute(update(Checkout).where(Checkout.email == email).values(email=None))
