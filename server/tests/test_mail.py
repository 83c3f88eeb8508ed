import traceback

import pytest
from flask_mail import Message

from ringmark.mail import MailDeliveryError, SmtpMailer
from tests.support.api_client import EMAIL
from tests.support.smtp_server import REJECTED_RECIPIENT, run_smtp_server


@pytest.fixture(params=["starttls", "tls"])
def smtp(request, tmp_path, monkeypatch):
    with run_smtp_server(tmp_path / "ca.pem", request.param) as server:
        monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
        yield server


def send_mail(app, settings, recipient=EMAIL):
    with app.app_context():
        SmtpMailer(settings).send_message(Message("Subject", [recipient], "Body"))


def test_message_is_delivered_with_credentials(app, smtp):
    settings, inbox = smtp

    send_mail(app, settings)

    assert inbox.credentials == [(b"user", b"password")]
    assert [envelope.rcpt_tos for envelope in inbox.envelopes] == [[EMAIL]]


def test_untrusted_certificate_gets_no_credentials(app, smtp, monkeypatch):
    settings, inbox = smtp
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_mail(app, settings)
    assert inbox.credentials == []


def test_delivery_error_names_no_recipient(app, smtp):
    with pytest.raises(MailDeliveryError) as error:
        send_mail(app, smtp[0], REJECTED_RECIPIENT)

    assert REJECTED_RECIPIENT not in "".join(traceback.format_exception(error.value))
