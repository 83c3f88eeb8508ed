from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from ringmark.database import db


def test_migrations_match_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_downgrade_removes_every_table(app):
    with app.app_context():
        downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        upgrade()

    assert table_names == ["alembic_version"]
