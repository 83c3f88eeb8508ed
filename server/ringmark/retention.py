"""Deletion of records that are no longer needed."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from ringmark.clock import get_current_time
from ringmark.database import begin_write, db
from ringmark.restore.models import RestoreCode
from ringmark.subscriptions.models import Checkout, ProcessedNotification

# Longer than a purchase stays pending, and than either store retries a notification.
RETENTION_PERIOD = timedelta(days=30)
RESTORE_CODE_RETENTION_PERIOD = timedelta(days=2)


@shared_task
def purge_expired_records() -> None:
    now = get_current_time()
    cutoff = now - RETENTION_PERIOD
    with begin_write():
        db.session.execute(delete(Checkout).where(Checkout.created_at < cutoff))
        db.session.execute(
            delete(ProcessedNotification).where(ProcessedNotification.processed_at < cutoff)
        )
        db.session.execute(
            delete(RestoreCode).where(RestoreCode.expires_at < now - RESTORE_CODE_RETENTION_PERIOD)
        )
