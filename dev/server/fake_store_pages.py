"""The fake store's hosted checkout and its management page, under /dev/store."""

from urllib.parse import urlencode, urlsplit
from uuid import UUID

from flask import Blueprint, Response, abort, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from fake_store import STORE_NAME, Action, FakeStore
from ringmark.database import db
from ringmark.stores.base import Plan, SubscriptionState
from ringmark.subscriptions.models import Checkout, InstallLink, Subscription

OUTCOMES = {"approved": "Approve", "declined": "Decline", "pending": "Leave pending"}


def create_checkout_url(account_token: UUID, plan: Plan) -> str:
    return url_for("fake_store.run_checkout", accountToken=account_token, plan=plan, _external=True)


def create_fake_store_blueprint(store: FakeStore) -> Blueprint:
    blueprint = Blueprint(
        "fake_store", __name__, url_prefix="/dev/store", template_folder="templates"
    )

    @blueprint.route("/checkout", methods=["GET", "POST"])
    def run_checkout() -> ResponseReturnValue:
        account_token = request.args.get("accountToken", type=UUID) or abort(400)
        plan = request.args.get("plan", type=Plan) or abort(400)
        if request.method == "GET":
            return render_template("fake_store/checkout.html", plan=plan, outcomes=OUTCOMES)
        result = complete_checkout(store, account_token, plan, request.form["outcome"])
        if return_url := request.args.get("returnUrl"):
            return redirect(append_query(return_url, result), 303)
        return render_template("fake_store/checkout.html", plan=plan, outcome=result["outcome"])

    @blueprint.route("/manage", methods=["GET", "POST"])
    def manage_subscription() -> ResponseReturnValue:
        install_id = request.args.get("installId", type=UUID) or abort(400)
        state = find_latest_subscription(store, install_id)
        if request.method == "GET":
            return render_template("fake_store/manage.html", state=state)
        action = request.form.get("action", type=Action) or abort(400)
        store.apply_action((state or abort(404)).key.subscription_ref, action)
        return redirect(request.full_path, 303)

    @blueprint.after_request
    def allow_return_redirect(response: Response) -> Response:
        """The server's own policy has `form-action 'self'`, which blocks the return to the app."""
        response.headers["Content-Security-Policy"] = "default-src 'self'"
        return response

    return blueprint


def complete_checkout(
    store: FakeStore, account_token: UUID, plan: Plan, outcome: str
) -> dict[str, str]:
    """Return the query parameters of the return URL."""
    if outcome not in OUTCOMES:
        abort(400)
    if outcome == "declined":
        return {"outcome": outcome}
    purchase_token = store.create_pending_purchase(account_token, plan)
    if outcome == "approved":
        store.apply_action(purchase_token, Action.APPROVE)
    return {"outcome": outcome, "store": STORE_NAME, "purchaseToken": purchase_token}


def append_query(url: str, parameters: dict[str, str]) -> str:
    address, separator, fragment = url.partition("#")
    delimiter = "&" if urlsplit(address).query else "?"
    return f"{address}{delimiter}{urlencode(parameters)}{separator}{fragment}"


def find_latest_subscription(store: FakeStore, install_id: UUID) -> SubscriptionState | None:
    """A store knows account tokens only, so the server's tables map the install to them."""
    open_tokens = db.session.scalars(
        select(Checkout.account_token).where(Checkout.install_id == install_id)
    ).all()
    customer_refs = db.session.scalars(
        select(Subscription.customer_ref)
        .join(InstallLink)
        .where(InstallLink.install_id == install_id)
    ).all()
    states = store.find_subscriptions({*open_tokens, *(UUID(ref) for ref in customer_refs if ref)})
    return states[-1] if states else None
