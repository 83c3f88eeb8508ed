"""The table of restore codes."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ringmark.database import Base


class RestoreCode(Base):
    """The latest code for one e-mail, subscriber or not. Both are stored as HMAC digests."""

    __tablename__ = "restore_codes"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    # None once the code has been used.
    code_digest: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int]
    window_started_at: Mapped[datetime]
    window_code_count: Mapped[int]
