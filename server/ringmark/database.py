"""The database handle, column types and transaction helpers."""

import sqlite3
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime
from enum import StrEnum
from pathlib import Path
from typing import Any

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    DateTime,
    Dialect,
    Enum,
    Executable,
    MetaData,
    Text,
    TypeDecorator,
    event,
    text,
)
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import DeclarativeBase, registry

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
SQLITE_BUSY_TIMEOUT_MS = 10_000
POOL_SIZE = 8
AUTOCOMMIT_BIND = "autocommit"


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime on every database. SQLite stores no time zone."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        return value.astimezone(UTC) if value.tzinfo else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: UtcDateTime,
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=16,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


def init_database(app: Flask, database_url: str) -> None:
    options = {
        "url": database_url,
        # Parameters include install ids and e-mails, which must stay out of logged exceptions.
        "hide_parameters": True,
        # An overflow connection is closed after one use, which costs more than waiting does.
        "pool_size": POOL_SIZE,
        "max_overflow": 0,
    }
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = options | {"pool_pre_ping": True}
    app.config["SQLALCHEMY_BINDS"] = {
        AUTOCOMMIT_BIND: options
        | {"isolation_level": "AUTOCOMMIT", "skip_autocommit_rollback": True}
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        for engine in db.engines.values():
            if engine.dialect.name == "sqlite":
                event.listen(engine, "connect", configure_sqlite_connection)


def configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute(f"PRAGMA busy_timeout = {SQLITE_BUSY_TIMEOUT_MS}")
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.execute("PRAGMA secure_delete = ON")


def fetch_rows(query: Executable, parameters: Mapping[str, Any]) -> Sequence[Sequence[Any]]:
    """Run one SELECT with no session, BEGIN or ROLLBACK, which cost more than a small query."""
    with db.engines[AUTOCOMMIT_BIND].connect() as connection:
        return connection.execute(query, parameters).all()


@contextmanager
def begin_write() -> Iterator[None]:
    """Run the block in a new transaction of `db.session`, and commit it unless the block raises.

    Rows that were loaded earlier are detached. SQLite ignores FOR UPDATE, so there the
    transaction takes the database's write lock before its first read.
    """
    db.session.close()
    with db.session.begin():
        if db.engine.dialect.name == "sqlite":
            db.session.execute(text("BEGIN IMMEDIATE"))
        yield


def insert_if_absent(row: Base) -> bool:
    """Insert `row` and return True, or return False when a unique constraint rejects it."""
    try:
        with db.session.begin_nested():
            db.session.add(row)
    except IntegrityError:
        return False
    return True
