"""SQLite's planner ignores a full index on a column that is mostly NULL."""

import pytest
from sqlalchemy import event, insert, text

from ringmark.database import db
from ringmark.subscriptions.models import Subscription
from tests.support.api_client import EMAIL, INSTALL_ID
from tests.support.stubs import get_time_in


def test_subscription_lookups_use_indexes_on_sqlite(app, api):
    with app.app_context():
        engine = db.engine
    if engine.dialect.name != "sqlite":
        pytest.skip("reads SQLite's query plans")
    statement = insert(Subscription).values(
        store="google",
        is_sandbox=False,
        status="active",
        plan="monthly",
        auto_renews=True,
        checked_at=get_time_in(),
    )
    with engine.begin() as connection:
        connection.execute(statement, [{"subscription_ref": str(index)} for index in range(2000)])
        connection.execute(text("ANALYZE"))
    plan_steps = []

    @event.listens_for(engine, "before_cursor_execute")
    def record_plan(_connection, cursor, sql, parameters, *_):
        if sql.startswith("SELECT"):
            plan_steps.extend(
                row[3] for row in cursor.execute(f"EXPLAIN QUERY PLAN {sql}", parameters)
            )

    api.subscribe()
    api.post("/subscription/email", installId=INSTALL_ID, email=EMAIL)

    assert plan_steps
    assert "SCAN subscriptions" not in plan_steps
