import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url, select, text

from ringmark.database import db


@contextmanager
def create_postgresql_database() -> Iterator[str]:
    """Yield the URL of a new database on the server at TEST_DATABASE_URL, then drop it."""
    server_url = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres"))
    name = f"ringmark_test_{uuid4().hex}"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def read_rows(app, model):
    with app.app_context():
        return db.session.scalars(select(model).order_by(*model.__table__.primary_key)).all()
