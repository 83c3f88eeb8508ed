"""Operator accounts and their passwords."""

import secrets
from functools import cache

from flask_login import UserMixin
from sqlalchemy import select
from sqlalchemy.orm import Mapped, mapped_column
from werkzeug.security import check_password_hash, generate_password_hash

from ringmark.database import Base, db


class Operator(UserMixin, Base):  # type: ignore[misc]
    __tablename__ = "operators"

    id: Mapped[int] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # What the session cookie holds. Replacing it ends all of the operator's sessions.
    session_token: Mapped[str] = mapped_column(unique=True)

    def get_id(self) -> str:
        return self.session_token

    def set_password(self, password: str) -> None:
        self.password_hash = generate_password_hash(password)
        self.revoke_sessions()

    def revoke_sessions(self) -> None:
        self.session_token = secrets.token_urlsafe()


def find_operator(email: str) -> Operator | None:
    return db.session.scalar(select(Operator).where(Operator.email == email.lower()))


def find_operator_by_session(session_token: str) -> Operator | None:
    return db.session.scalar(select(Operator).where(Operator.session_token == session_token))


def authenticate_operator(email: str, password: str) -> Operator | None:
    """A hash is checked for an unknown e-mail too, so that both failures take equally long."""
    operator = find_operator(email)
    password_hash = operator.password_hash if operator else get_placeholder_hash()
    return operator if check_password_hash(password_hash, password) else None


@cache
def get_placeholder_hash() -> str:
    return generate_password_hash(secrets.token_urlsafe())
