"""Mails restore codes."""

from typing import Any

from celery import shared_task
from flask import render_template
from flask_mail import Message

from ringmark.context import get_adapters, get_settings
from ringmark.database import db
from ringmark.mail import MailDeliveryError
from ringmark.restore.codes import CODE_LIFETIME
from ringmark.subscriptions.entitlements import has_restorable_subscription

# `argsrepr` is what Celery's logs and monitors show in place of the arguments.
REDACTION_OPTIONS: dict[str, Any] = {"argsrepr": "(redacted)"}


def enqueue_restore_mail(email: str, code: str) -> None:
    send_restore_code.apply_async(
        (email, code), expires=CODE_LIFETIME.total_seconds(), **REDACTION_OPTIONS
    )


@shared_task(
    autoretry_for=(MailDeliveryError,),
    retry_backoff=5,
    max_retries=5,
    retry_kwargs=dict(REDACTION_OPTIONS),
)
def send_restore_code(email: str, code: str) -> None:
    """Runs for every requested e-mail, and mails subscribers only."""
    if not has_restorable_subscription(email):
        return
    db.session.close()
    body = render_template(
        "mail/restore_code.txt", code=code, lifetime_minutes=CODE_LIFETIME.seconds // 60
    )
    get_adapters().mailer.send_message(
        Message(
            "Your Ringmark restore code",
            recipients=[email],
            reply_to=get_settings().operator_email,
            body=body,
        )
    )
