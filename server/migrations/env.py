"""Alembic's entry, run by `flask db` inside the application's context."""

from alembic import context
from flask import current_app

from ringmark.database import UtcDateTime, db


def render_item(kind: str, item: object, _context: object) -> str | bool:
    """Keep application imports out of generated migrations. False selects the default."""
    if kind == "type" and isinstance(item, UtcDateTime):
        return "sa.DateTime(timezone=True)"
    return False


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        render_item=render_item,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
