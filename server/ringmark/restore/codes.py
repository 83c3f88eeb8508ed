"""Issues and checks restore codes.

Nothing here depends on whether an e-mail belongs to a subscriber, so neither a response nor its
duration can reveal that.
"""

import hmac
import secrets
from datetime import timedelta

from ringmark.clock import get_current_time
from ringmark.context import get_settings
from ringmark.database import begin_write, db, insert_if_absent
from ringmark.restore.models import RestoreCode

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
CAP_WINDOW = timedelta(days=1)
MAX_WINDOW_CODE_COUNT = 5


def issue_code(email: str) -> str | None:
    """Replace the e-mail's code with a new one. Return None when its daily cap is reached."""
    now = get_current_time()
    email_digest = compute_digest(email)
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    with begin_write():
        insert_if_absent(
            RestoreCode(
                email_digest=email_digest,
                expires_at=now,
                attempt_count=0,
                window_started_at=now,
                window_code_count=0,
            )
        )
        record = db.session.get_one(RestoreCode, email_digest, with_for_update=True)
        if now - record.window_started_at >= CAP_WINDOW:
            record.window_started_at = now
            record.window_code_count = 0
        if record.window_code_count >= MAX_WINDOW_CODE_COUNT:
            return None
        record.window_code_count += 1
        record.code_digest = compute_digest(email, code)
        record.expires_at = now + CODE_LIFETIME
        record.attempt_count = 0
    return code


def attempt_code(email: str, code: str) -> bool:
    """Count one attempt, and return whether `code` is valid. The code stays usable."""
    with begin_write():
        record = lock_record(email)
        if (
            record is None
            or record.expires_at <= get_current_time()
            or record.attempt_count >= MAX_ATTEMPT_COUNT
        ):
            return False
        record.attempt_count += 1
        return is_matching_code(record, email, code)


def consume_code(email: str, code: str) -> bool:
    """Invalidate `code` inside the caller's transaction. Return False if it is already used."""
    record = lock_record(email)
    if record is None or not is_matching_code(record, email, code):
        return False
    record.code_digest = None
    return True


def lock_record(email: str) -> RestoreCode | None:
    return db.session.get(RestoreCode, compute_digest(email), with_for_update=True)


def is_matching_code(record: RestoreCode, email: str, code: str) -> bool:
    return hmac.compare_digest(record.code_digest or "", compute_digest(email, code))


def compute_digest(*parts: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(("restore", *parts)).encode(), "sha256").hexdigest()
