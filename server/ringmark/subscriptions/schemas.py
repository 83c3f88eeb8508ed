"""Request and response bodies of the subscription routes."""

from uuid import UUID

from pydantic import AwareDatetime, Field

from ringmark.api.schemas import ApiModel, Email, InstallId
from ringmark.stores.base import EntitlementStatus, Plan, StoreName


class PlanOffer(ApiModel):
    plan: Plan
    product_id: str
    display_price: str


class PlanList(ApiModel):
    plans: list[PlanOffer]


class Entitlement(ApiModel):
    status: EntitlementStatus
    plan: Plan | None
    expires_at: AwareDatetime | None


class RefreshRequest(ApiModel):
    install_id: InstallId


class CheckoutRequest(ApiModel):
    install_id: InstallId
    email: Email | None = None
    plan: Plan


class CheckoutResponse(ApiModel):
    checkout_url: str | None = Field(description="Null when the store shows its own sheet.")
    account_token: UUID = Field(description="Passed to the store with the purchase.")


class PurchaseRequest(ApiModel):
    install_id: InstallId
    store: StoreName
    purchase_token: str = Field(
        max_length=32_768,
        pattern=r"^[!-~]+$",
        description="Apple's signed transaction (JWS) or Google's purchase token.",
    )


class EmailCorrectionRequest(ApiModel):
    install_id: InstallId
    email: Email


class EmailCorrectionResponse(ApiModel):
    email: str = Field(description="The address as stored, in lower case.")
