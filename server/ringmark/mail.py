"""Outgoing mail."""

import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message

from ringmark.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 15


class MailDeliveryError(Exception):
    """The message is logged, so it names no recipient."""


class Mailer(Protocol):
    def send_message(self, message: Message) -> None:
        """Deliver `message`, or raise `MailDeliveryError`."""


class VerifiedConnection(Connection):
    """Adds a timeout and certificate verification, for which Flask-Mail has no setting."""

    def __init__(self, settings: SmtpSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
            host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password.get_secret_value())
        return host


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_message(self, message: Message) -> None:
        message.sender = f"Ringmark <{self._settings.sender}>"
        try:
            with VerifiedConnection(self._settings) as connection:
                connection.send(message)
        except OSError as error:
            # An SMTP reply can quote the recipient, so only the error's type is kept.
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None
