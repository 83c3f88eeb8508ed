"""Subscriber counts, search, history, re-checks and e-mail erasure."""

from collections import Counter
from datetime import datetime

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import func, or_, select

from ringmark.admin.forms import SearchForm
from ringmark.database import db
from ringmark.stores.base import EntitlementStatus, Plan, StoreUnavailableError
from ringmark.subscriptions.emails import erase_email
from ringmark.subscriptions.models import EventKind, Subscription, SubscriptionEvent
from ringmark.subscriptions.reconciliation import recheck_subscription

blueprint = Blueprint("subscribers", __name__)

MAX_ROW_COUNT = 20
# The upper bound keeps an id within PostgreSQL's integer type.
SUBSCRIPTION_PATH = "/subscriptions/<int(max=2147483647):subscription_id>"
NEWEST_SUBSCRIPTIONS = select(Subscription).order_by(Subscription.id.desc())


@blueprint.app_template_filter()
def format_date(value: datetime) -> str:
    return f"{value.day} {value:%b %Y}"


@blueprint.app_template_filter()
def format_time(value: datetime | None) -> str:
    return f"{format_date(value)}, {value:%H:%M} UTC" if value else "Not set"


@blueprint.get("/")
def show_overview() -> str:
    return render_template(
        "admin/subscribers.html",
        form=SearchForm(),
        counts=count_subscriptions(),
        subscriptions=db.session.scalars(NEWEST_SUBSCRIPTIONS.limit(MAX_ROW_COUNT)).all(),
    )


# A POST, because a query string would put the e-mail in access logs.
@blueprint.post("/search")
def search_subscriptions() -> str:
    form = SearchForm()
    subscriptions = find_subscriptions(form.query.data) if form.validate() else []
    return render_template("admin/search.html", form=form, subscriptions=subscriptions)


@blueprint.get(SUBSCRIPTION_PATH)
def show_subscription(subscription_id: int) -> str:
    subscription = db.get_or_404(Subscription, subscription_id)
    events = db.session.scalars(
        select(SubscriptionEvent)
        .where(SubscriptionEvent.subscription_id == subscription_id)
        .order_by(SubscriptionEvent.id.desc())
    )
    return render_template("admin/subscription.html", subscription=subscription, events=events)


@blueprint.post(f"{SUBSCRIPTION_PATH}/recheck")
def recheck_with_store(subscription_id: int) -> ResponseReturnValue:
    db.get_or_404(Subscription, subscription_id)
    try:
        if recheck_subscription(subscription_id, EventKind.OPERATOR_RECHECK):
            flash("Checked with the store. This is its current state.", "success")
        else:
            flash("The store no longer knows this subscription.", "error")
    except StoreUnavailableError:
        flash("The store didn't answer, so nothing changed. Try again in a moment.", "error")
    return redirect(url_for(".show_subscription", subscription_id=subscription_id))


@blueprint.post(f"{SUBSCRIPTION_PATH}/erase-email")
def erase_subscriber_email(subscription_id: int) -> ResponseReturnValue:
    if email := db.get_or_404(Subscription, subscription_id).email:
        erase_email(email)
    flash("The e-mail has been erased.", "success")
    return redirect(url_for(".show_subscription", subscription_id=subscription_id))


def count_subscriptions() -> Counter[tuple[EntitlementStatus, Plan]]:
    """Sandbox purchases are not counted."""
    rows = db.session.execute(
        select(Subscription.status, Subscription.plan, func.count())
        .where(Subscription.is_sandbox.is_(False))
        .group_by(Subscription.status, Subscription.plan)
    )
    return Counter({(status, plan): row_count for status, plan, row_count in rows})


def find_subscriptions(query: str) -> list[Subscription]:
    is_match = or_(Subscription.email == query.lower(), Subscription.subscription_ref == query)
    return list(db.session.scalars(NEWEST_SUBSCRIPTIONS.where(is_match)))
