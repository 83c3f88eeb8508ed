"""The fields of Google Play's JSON that the server reads."""

from pydantic import AwareDatetime

from ringmark.api.schemas import ApiModel


class PurchaseReference(ApiModel):
    purchase_token: str


class VoidedPurchase(PurchaseReference):
    product_type: int


class DeveloperNotification(ApiModel):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: VoidedPurchase | None = None


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(ApiModel):
    """Present on a resubscription made in the Play Store, until it is acknowledged."""

    expired_purchase_token: str | None = None


class SubscriptionPurchase(ApiModel):
    """SubscriptionPurchaseV2."""

    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()
    test_purchase: dict[str, object] | None = None
