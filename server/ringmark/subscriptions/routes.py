"""Plans, entitlement refresh, checkout and purchases."""

from apiflask import APIBlueprint

from ringmark.api.errors import ApiError, ErrorCode
from ringmark.api.openapi import RATE_LIMITED_DESCRIPTION
from ringmark.context import get_adapters, get_settings
from ringmark.database import begin_write, db
from ringmark.rate_limits import limit_api_rate
from ringmark.stores.base import PREMIUM_STATUSES, Plan
from ringmark.stores.gateway import call_store
from ringmark.subscriptions.emails import correct_email
from ringmark.subscriptions.entitlements import get_entitlement
from ringmark.subscriptions.models import Checkout, EventKind
from ringmark.subscriptions.schemas import (
    CheckoutRequest,
    CheckoutResponse,
    EmailCorrectionRequest,
    EmailCorrectionResponse,
    Entitlement,
    PlanList,
    PlanOffer,
    PurchaseRequest,
    RefreshRequest,
)
from ringmark.subscriptions.synchronization import synchronize_subscription

blueprint = APIBlueprint("subscriptions", __name__)


@blueprint.get("/plans")
@blueprint.output(PlanList)
@blueprint.doc(operation_id="listPlans")
def list_plans() -> PlanList:
    """List the plans. On a phone, the store's localised price replaces `displayPrice`."""
    settings = get_settings()
    prices = {
        Plan.MONTHLY: settings.monthly_display_price,
        Plan.ANNUAL: settings.annual_display_price,
    }
    return PlanList(
        plans=[
            PlanOffer(plan=plan, product_id=product_id, display_price=prices[plan])
            for product_id, plan in settings.plans_by_product_id.items()
        ]
    )


# The app reads a 4xx here as "no subscription", so this route has no rate limit.
@blueprint.post("/entitlement/refresh")
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output(Entitlement)
@blueprint.doc(operation_id="refreshEntitlement")
def refresh_entitlement(body: RefreshRequest) -> Entitlement:
    """Get an install's entitlement. An unknown install has the status `none`."""
    return get_entitlement(body.install_id)


@blueprint.post("/checkout")
@limit_api_rate
@blueprint.input(CheckoutRequest, arg_name="body")
@blueprint.output(CheckoutResponse)
@blueprint.doc(
    operation_id="startCheckout",
    responses={409: "`already_entitled`", 429: RATE_LIMITED_DESCRIPTION},
)
def start_checkout(body: CheckoutRequest) -> CheckoutResponse:
    """Start a purchase. The e-mail binds to the subscription once the store verifies it."""
    if get_entitlement(body.install_id).status in PREMIUM_STATUSES:
        raise ApiError(409, ErrorCode.ALREADY_ENTITLED, "installId already has a subscription")
    checkout = Checkout(install_id=body.install_id, email=body.email)
    with begin_write():
        db.session.add(checkout)
    return CheckoutResponse(
        checkout_url=get_adapters().create_checkout_url(checkout.account_token, body.plan),
        account_token=checkout.account_token,
    )


@blueprint.post("/purchases")
@limit_api_rate
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output(Entitlement)
@blueprint.doc(
    operation_id="submitPurchase",
    responses={422: "`validation_failed` or `invalid_purchase`", 429: RATE_LIMITED_DESCRIPTION},
)
def submit_purchase(body: PurchaseRequest) -> Entitlement:
    """Verify a purchase token and link the install. A pending purchase grants nothing yet."""
    key = call_store(body.store, lambda store: store.resolve_purchase_token(body.purchase_token))
    synchronize_subscription(key, EventKind.PURCHASE, body.install_id)
    return get_entitlement(body.install_id)


@blueprint.post("/subscription/email")
@limit_api_rate
@blueprint.input(EmailCorrectionRequest, arg_name="body")
@blueprint.output(EmailCorrectionResponse)
@blueprint.doc(
    operation_id="correctEmail",
    responses={403: "`not_purchaser`", 429: RATE_LIMITED_DESCRIPTION},
)
def submit_email_correction(body: EmailCorrectionRequest) -> EmailCorrectionResponse:
    """Set or correct the restore e-mail. Only the purchasing install may."""
    if not correct_email(body.install_id, body.email):
        raise ApiError(403, ErrorCode.NOT_PURCHASER, "installId purchased no subscription")
    return EmailCorrectionResponse(email=body.email)
