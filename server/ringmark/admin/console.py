"""Assembles the console, and guards every one of its routes."""

from datetime import timedelta

from flask import Blueprint, Flask, Response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_login import LoginManager, current_user
from flask_wtf import CSRFProtect
from werkzeug.exceptions import HTTPException

from ringmark.admin import banners, sessions, subscribers
from ringmark.admin.commands import operator_commands
from ringmark.admin.operators import find_operator_by_session

URL_PREFIX = "/admin"
SIGN_IN_ENDPOINT = "admin.sessions.sign_in"
SESSION_LIFETIME = timedelta(hours=12)
# Above the image limit, so that the form can report an oversized file and keep its other values.
MAX_UPLOAD_REQUEST_BYTES = 32 * 1024 * 1024

ERROR_MESSAGES = {
    400: ("This form has expired", "Go back, reload the page and try again."),
    404: ("Not found", "It may have been deleted."),
    413: ("That was too large", "Go back and try again. An image can be up to 5 MB."),
    429: ("Too many attempts", "Wait a few minutes, then sign in again."),
}
DEFAULT_ERROR_MESSAGE = ("Something went wrong", "Go back and try again.")

csrf = CSRFProtect()
blueprint = Blueprint("admin", __name__, url_prefix=URL_PREFIX)
for module in (sessions, subscribers, banners):
    blueprint.register_blueprint(module.blueprint)


def init_console(app: Flask) -> None:
    app.config.update(
        SESSION_COOKIE_SECURE=True,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_PATH=URL_PREFIX,
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        # The API uses no cookie, so only `guard_request` checks CSRF tokens.
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
    )
    LoginManager(app).user_loader(find_operator_by_session)
    csrf.init_app(app)
    app.register_blueprint(blueprint)
    app.cli.add_command(operator_commands)


@blueprint.before_request
def guard_request() -> ResponseReturnValue | None:
    if current_user.is_authenticated:
        request.max_content_length = MAX_UPLOAD_REQUEST_BYTES
    elif request.endpoint != SIGN_IN_ENDPOINT:
        return redirect(url_for(SIGN_IN_ENDPOINT))
    csrf.protect()
    return None


@blueprint.after_request
def disable_caching(response: Response) -> Response:
    response.cache_control.no_store = True
    return response


@blueprint.errorhandler(HTTPException)
def show_error(error: HTTPException) -> ResponseReturnValue:
    status_code = error.code or 500
    title, advice = ERROR_MESSAGES.get(status_code, DEFAULT_ERROR_MESSAGE)
    return render_template("admin/error.html", title=title, advice=advice), status_code
