"""POST /restore."""

from typing import Annotated, Self
from uuid import UUID

from apiflask import APIBlueprint
from pydantic import Field, model_validator

from ringmark.api.errors import ApiError, ErrorCode
from ringmark.api.openapi import describe_content
from ringmark.api.schemas import ApiModel, Email, InstallId
from ringmark.database import begin_write
from ringmark.rate_limits import limit_api_rate
from ringmark.restore.codes import (
    CODE_DIGIT_COUNT,
    MAX_WINDOW_CODE_COUNT,
    attempt_code,
    consume_code,
    issue_code,
)
from ringmark.restore.tasks import enqueue_restore_mail
from ringmark.subscriptions.entitlements import (
    NO_ENTITLEMENT,
    find_restorable_subscription,
    get_entitlement,
)
from ringmark.subscriptions.live_updates import emit_entitlement_changed
from ringmark.subscriptions.models import EventKind, Subscription
from ringmark.subscriptions.records import link_install, lock_subscriptions, record_event
from ringmark.subscriptions.schemas import Entitlement

blueprint = APIBlueprint("restore", __name__)


class RestoreRequest(ApiModel):
    """`email` alone requests a code. With `code` and `installId`, it redeems the code."""

    email: Email
    code: Annotated[str, Field(pattern=rf"^[0-9]{{{CODE_DIGIT_COUNT}}}$")] | None = None
    install_id: InstallId | None = None

    @model_validator(mode="after")
    def require_install_id(self) -> Self:
        if self.code is not None and self.install_id is None:
            raise ValueError("installId is required with code")
        return self


@blueprint.post("/restore")
@limit_api_rate
@blueprint.input(RestoreRequest, arg_name="body")
@blueprint.output(Entitlement, description="The code was valid, and the install is linked")
@blueprint.doc(
    operation_id="restoreSubscription",
    responses={
        202: describe_content(
            "A code was requested. The status is `none` for every e-mail",
            "application/json",
            "Entitlement",
        ),
        403: "`invalid_restore_code`: wrong, expired, used, or out of attempts",
        429: "`rate_limited`: per client address, or the e-mail's daily cap on codes",
    },
)
def restore_subscription(body: RestoreRequest) -> tuple[Entitlement, int]:
    """Mail a 6-digit code to a subscriber, or redeem one."""
    if body.code is None or body.install_id is None:
        request_code(body.email)
        return NO_ENTITLEMENT, 202
    if not redeem_code(body.email, body.code, body.install_id):
        raise ApiError(
            403, ErrorCode.INVALID_RESTORE_CODE, "code is wrong, expired, used or out of attempts"
        )
    return get_entitlement(body.install_id), 200


def request_code(email: str) -> None:
    code = issue_code(email)
    if code is None:
        raise ApiError(
            429, ErrorCode.RATE_LIMITED, f"email is limited to {MAX_WINDOW_CODE_COUNT} codes a day"
        )
    enqueue_restore_mail(email, code)


def redeem_code(email: str, code: str, install_id: UUID) -> bool:
    """The code is consumed with the link, so that a store outage does not use it up."""
    summary = find_restorable_subscription(email) if attempt_code(email, code) else None
    if summary is None:
        return False
    with begin_write():
        if not consume_code(email, code):
            return False
        [subscription] = lock_subscriptions(Subscription.id == summary.id)
        changed_install_ids = link_install(subscription, install_id)
        record_event(subscription, EventKind.RESTORE)
    emit_entitlement_changed(changed_install_ids)
    return True
