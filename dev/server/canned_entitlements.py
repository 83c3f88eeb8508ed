"""A stateless fake of the API for the app's tests. The first path segment selects the response."""

import time
from datetime import timedelta

import click
from flask import Flask
from flask.typing import ResponseReturnValue
from flask_cors import CORS

from ringmark.api.errors import FRAMEWORK_ERRORS, ErrorCode, ErrorResponse
from ringmark.clock import get_current_time
from ringmark.stores.base import EntitlementStatus, Plan
from ringmark.subscriptions.entitlements import NO_ENTITLEMENT
from ringmark.subscriptions.schemas import Entitlement

# The app gives up after 8 seconds.
SLOW_RESPONSE_SECONDS = 10
EXPIRY_OFFSETS = {
    EntitlementStatus.ACTIVE: timedelta(days=30),
    EntitlementStatus.GRACE: timedelta(days=3),
    EntitlementStatus.EXPIRED: timedelta(days=-10),
}

app = Flask(__name__)
CORS(app)


@app.get("/health")
def get_health() -> ResponseReturnValue:
    return {"database": "ok"}


@app.post("/<any(none, active, grace, expired):status>/entitlement/refresh")
def send_entitlement(status: str) -> ResponseReturnValue:
    entitlement = NO_ENTITLEMENT
    if offset := EXPIRY_OFFSETS.get(EntitlementStatus(status)):
        entitlement = Entitlement(
            status=EntitlementStatus(status),
            plan=Plan.MONTHLY,
            expires_at=get_current_time() + offset,
        )
    return entitlement.model_dump(mode="json", by_alias=True)


@app.route("/slow/<path:_path>", methods=["GET", "POST"])
def send_slow_entitlement(_path: str) -> ResponseReturnValue:
    time.sleep(SLOW_RESPONSE_SECONDS)
    return send_entitlement(EntitlementStatus.ACTIVE)


@app.route("/status-<int(min=400, max=599):status_code>/<path:_path>", methods=["GET", "POST"])
def send_error(status_code: int, _path: str) -> ResponseReturnValue:
    fallback = ErrorCode.SERVICE_UNAVAILABLE if status_code >= 500 else ErrorCode.MALFORMED_REQUEST
    code, message = FRAMEWORK_ERRORS.get(status_code, (fallback, f"canned {status_code}"))
    error = ErrorResponse(code=code, message=message, field_errors={})
    return error.model_dump(mode="json", by_alias=True), status_code


@app.route("/captive-portal/<path:_path>", methods=["GET", "POST"])
def send_captive_portal(_path: str) -> ResponseReturnValue:
    return "<!doctype html><title>Wi-Fi</title><p>Sign in to this network."


@click.command()
@click.option("--port", default=8001, show_default=True)
def main(port: int) -> None:
    app.run("127.0.0.1", port, debug=False)


if __name__ == "__main__":
    main()
