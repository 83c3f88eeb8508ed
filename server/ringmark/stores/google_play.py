"""The Google Play client, on the Play Developer API and real-time developer notifications."""

import re
from base64 import b64decode
from collections.abc import Mapping
from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import ValidationError

from ringmark.settings import GooglePlaySettings
from ringmark.stores.base import (
    PREMIUM_STATUSES,
    EntitlementStatus,
    InvalidNotificationError,
    InvalidPurchaseError,
    Notification,
    NotificationEnvelope,
    Plan,
    StoreName,
    StoreUnavailableError,
    SubscriptionKey,
    SubscriptionState,
    parse_account_token,
)
from ringmark.stores.google_play_schemas import DeveloperNotification, SubscriptionPurchase
from ringmark.stores.google_push import PushAuthenticator

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
SUBSCRIPTION_PRODUCT_TYPE = 1
# 400 is a token that was never issued; 410, one that expired over 60 days ago.
UNKNOWN_PURCHASE_STATUS_CODES = (400, 404, 410)
# The token becomes a path segment, which must not be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"(?!\.+$).{1,2048}")

ENTITLEMENT_STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": EntitlementStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": EntitlementStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": EntitlementStatus.GRACE,
    "SUBSCRIPTION_STATE_ON_HOLD": EntitlementStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PAUSED": EntitlementStatus.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": EntitlementStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PENDING": EntitlementStatus.NONE,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": EntitlementStatus.NONE,
}


class GooglePlay:
    def __init__(
        self,
        settings: GooglePlaySettings,
        plans_by_product_id: Mapping[str, Plan],
        timeout_seconds: float,
    ) -> None:
        self._settings = settings
        self._plans_by_product_id = plans_by_product_id
        self._timeout_seconds = timeout_seconds
        self._authenticator = PushAuthenticator(settings, timeout_seconds)
        self._session = AuthorizedSession(
            Credentials.from_service_account_file(
                str(settings.service_account_file), scopes=[API_SCOPE]
            )
        )

    def verify_notification(self, envelope: NotificationEnvelope) -> Notification:
        self._authenticator.authenticate_token(envelope.bearer_token)
        try:
            message = DeveloperNotification.model_validate_json(b64decode(envelope.payload))
        except ValueError:
            raise InvalidNotificationError("message.data is not a DeveloperNotification") from None
        if message.package_name != self._settings.package_name:
            raise InvalidNotificationError(f"packageName {message.package_name} is another app's")
        purchase = message.subscription_notification
        voided_purchase = message.voided_purchase_notification
        if voided_purchase and voided_purchase.product_type == SUBSCRIPTION_PRODUCT_TYPE:
            purchase = voided_purchase
        key = SubscriptionKey(StoreName.GOOGLE, purchase.purchase_token) if purchase else None
        return Notification(envelope.message_id, key)

    def resolve_purchase_token(self, purchase_token: str) -> SubscriptionKey:
        """The token is opaque: `fetch_subscription` verifies it, and sets `is_sandbox`."""
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidPurchaseError("purchaseToken is not a Google Play token")
        return SubscriptionKey(StoreName.GOOGLE, purchase_token)

    def fetch_subscription(self, key: SubscriptionKey) -> SubscriptionState:
        token = quote(key.subscription_ref, safe="")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{token}")
        if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES:
            raise InvalidPurchaseError(f"Google Play answered {response.status_code}")
        require_success(response)
        try:
            purchase = SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError:
            raise StoreUnavailableError("Google Play sent no SubscriptionPurchaseV2") from None
        return self._map_purchase(key.subscription_ref, purchase)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        product_ids = {plan: product_id for product_id, plan in self._plans_by_product_id.items()}
        token = quote(state.key.subscription_ref, safe="")
        path = f"subscriptions/{product_ids[state.plan]}/tokens/{token}:acknowledge"
        require_success(self._send_request("POST", path, body={}))

    def _map_purchase(self, token: str, purchase: SubscriptionPurchase) -> SubscriptionState:
        status = ENTITLEMENT_STATUSES.get(purchase.subscription_state)
        if status is None:
            raise StoreUnavailableError(f"{purchase.subscription_state} cannot be mapped")
        items = [i for i in purchase.line_items if i.product_id in self._plans_by_product_id]
        if not items:
            raise InvalidPurchaseError("no productId of the purchase is a plan")
        # A deferred plan change lists both products. The coming one has no expiry time yet.
        item = max(items, key=lambda i: i.expiry_time.timestamp() if i.expiry_time else 0)
        is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        return SubscriptionState(
            key=SubscriptionKey(StoreName.GOOGLE, token, purchase.test_purchase is not None),
            status=status,
            plan=self._plans_by_product_id[item.product_id],
            current_period_end=item.expiry_time,
            auto_renews=any(i.auto_renewing_plan.auto_renew_enabled for i in items),
            account_token=parse_account_token(
                purchase.external_account_identifiers.obfuscated_external_account_id
            ),
            replaced_ref=purchase.linked_purchase_token
            or purchase.out_of_app_purchase_context.expired_purchase_token,
            needs_acknowledgement=is_unacknowledged and status in PREMIUM_STATUSES,
        )

    def _send_request(self, method: str, path: str, body: object = None) -> requests.Response:
        settings = self._settings
        base_url = f"{settings.api_url}/androidpublisher/v3/applications/{settings.package_name}"
        try:
            response: requests.Response = self._session.request(
                method, f"{base_url}/purchases/{path}", json=body, timeout=self._timeout_seconds
            )
        except (requests.RequestException, GoogleAuthError) as error:
            # The error's text quotes the URL, which holds the purchase token.
            raise StoreUnavailableError(f"Google Play: {type(error).__name__}") from None
        return response


def require_success(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"Google Play answered {response.status_code}")
