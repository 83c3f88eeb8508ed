"""Collects the server's mail in place of SMTP, for the terminal and GET /dev/outbox."""

import re

from flask import Response, jsonify, request
from flask_mail import Message


class Outbox:
    def __init__(self) -> None:
        self._messages: list[dict[str, str | None]] = []

    def send_message(self, message: Message) -> None:
        recipient, body = str(message.recipients[0]), message.body or ""
        match = re.search(r"\b\d{6}\b", body)
        code = match.group() if match else None
        self._messages.append(
            {"email": recipient, "subject": message.subject, "body": body, "code": code}
        )
        print(f"Mail to {recipient}: {message.subject}: {code}", flush=True)

    def list_messages(self) -> Response:
        """Newest first. The `email` query parameter selects one recipient."""
        email = request.args.get("email", "").lower()
        return jsonify(messages=[m for m in self._messages[::-1] if email in ("", m["email"])])
