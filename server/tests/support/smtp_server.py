import ssl
from contextlib import contextmanager

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from ringmark.settings import SmtpSettings
from tests.support.concurrency import find_free_port

REJECTED_RECIPIENT = "rejected@example.com"


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.credentials = []

    def authenticate(self, _server, _session, _envelope, _mechanism, login):
        self.credentials.append((login.login, login.password))
        return AuthResult(success=True)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if REJECTED_RECIPIENT in envelope.rcpt_tos:
            return f"550 {REJECTED_RECIPIENT} does not exist"
        self.envelopes.append(envelope)
        return "250 OK"


@contextmanager
def run_smtp_server(authority_file, security="starttls"):
    """Yield the client's settings and the inbox. `authority_file` gets the CA's certificate."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(authority_file)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    tls_options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        # aiosmtpd counts only STARTTLS as TLS when it decides whether to offer AUTH.
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }
    inbox, port = Inbox(), find_free_port()
    controller = Controller(
        inbox, "127.0.0.1", port, authenticator=inbox.authenticate, **tls_options[security]
    )
    settings = SmtpSettings(
        host="127.0.0.1",
        port=port,
        security=security,
        username="user",
        password="password",
        sender="codes@example.com",
    )
    controller.start()
    try:
        yield settings, inbox
    finally:
        controller.stop()
