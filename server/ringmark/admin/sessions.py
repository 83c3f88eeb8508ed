"""Signing in and out."""

from flask import Blueprint, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user, login_user, logout_user

from ringmark.admin.forms import SignInForm, clean_text
from ringmark.admin.operators import Operator, authenticate_operator
from ringmark.context import get_settings
from ringmark.database import begin_write, db
from ringmark.rate_limits import limiter

blueprint = Blueprint("sessions", __name__)


def get_sign_in_rate_limit() -> str:
    return get_settings().sign_in_rate_limit


def get_account_key() -> str:
    return clean_text(request.form.get("email")).lower()[:254] or "-"


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limiter.limit(get_sign_in_rate_limit, methods=["POST"])
@limiter.limit(get_sign_in_rate_limit, methods=["POST"], key_func=get_account_key)
def sign_in() -> ResponseReturnValue:
    if current_user.is_authenticated:
        return redirect(url_for("admin.subscribers.show_overview"))
    form = SignInForm()
    if form.validate_on_submit():
        if operator := authenticate_operator(form.email.data, form.password.data or ""):
            session.clear()
            login_user(operator)
            return redirect(url_for("admin.subscribers.show_overview"))
        form.password.errors = ["That e-mail and password don't match."]
    return render_template("admin/sign_in.html", form=form), 422 if form.errors else 200


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    """The session lives in a signed cookie, so only a new token invalidates copies of it."""
    operator_id = current_user.id
    with begin_write():
        db.session.get_one(Operator, operator_id).revoke_sessions()
    logout_user()
    return redirect(url_for(".sign_in"))
