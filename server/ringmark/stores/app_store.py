"""The App Store client, on Apple's app-store-server-library."""

from collections.abc import Callable, Mapping
from datetime import UTC, datetime
from typing import Any, TypeVar
from urllib.parse import urlsplit

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from ringmark.settings import AppStoreSettings
from ringmark.stores.base import (
    EntitlementStatus,
    InvalidNotificationError,
    InvalidPurchaseError,
    Notification,
    NotificationEnvelope,
    Plan,
    StoreError,
    StoreName,
    StoreUnavailableError,
    SubscriptionKey,
    SubscriptionState,
    parse_account_token,
)

PayloadT = TypeVar("PayloadT")

ENTITLEMENT_STATUSES = {
    Status.ACTIVE: EntitlementStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: EntitlementStatus.GRACE,
    Status.BILLING_RETRY: EntitlementStatus.EXPIRED,
    Status.EXPIRED: EntitlementStatus.EXPIRED,
    Status.REVOKED: EntitlementStatus.EXPIRED,
}
UNKNOWN_PURCHASE_ERRORS = (
    APIError.ACCOUNT_NOT_FOUND,
    APIError.INVALID_TRANSACTION_ID,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
)


class ConfigurableApiClient(AppStoreServerAPIClient):
    """The library fixes its address and a 30-second timeout, and has no setting for either."""

    def __init__(
        self, settings: AppStoreSettings, environment: Environment, timeout_seconds: float
    ) -> None:
        super().__init__(
            settings.private_key_file.read_bytes(),
            settings.key_id,
            settings.issuer_id,
            settings.bundle_id,
            environment,
        )
        is_sandbox = environment == Environment.SANDBOX
        self._api_url = settings.sandbox_api_url if is_sandbox else settings.production_api_url
        self._timeout_seconds = timeout_seconds

    def _execute_request(
        self, method: str, url: str, params: Any, headers: Any, json: Any, data: Any
    ) -> requests.Response:
        return requests.request(
            method,
            self._api_url + urlsplit(url).path,
            params=params,
            headers=headers,
            json=json,
            data=data,
            timeout=self._timeout_seconds,
        )


class AppStore:
    """Serves production and the sandbox, where App Review buys against the production server."""

    def __init__(
        self,
        settings: AppStoreSettings,
        plans_by_product_id: Mapping[str, Plan],
        timeout_seconds: float,
    ) -> None:
        directory = settings.root_certificate_directory
        root_certificates = [path.read_bytes() for path in directory.glob("*.cer")]
        if not root_certificates:
            raise ValueError(f"root_certificate_directory {directory} holds no .cer file")
        self._plans_by_product_id = plans_by_product_id
        self._verifiers = {
            environment: SignedDataVerifier(
                root_certificates,
                enable_online_checks=True,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.app_apple_id,
            )
            for environment in (Environment.PRODUCTION, Environment.SANDBOX)
        }
        self._clients = {
            environment: ConfigurableApiClient(settings, environment, timeout_seconds)
            for environment in self._verifiers
        }

    def verify_notification(self, envelope: NotificationEnvelope) -> Notification:
        payload = self._verify(
            SignedDataVerifier.verify_and_decode_notification,
            envelope.payload,
            InvalidNotificationError,
        )
        if payload.notificationUUID is None:
            raise InvalidNotificationError("signedPayload has no notificationUUID")
        signed_transaction = payload.data.signedTransactionInfo if payload.data else None
        if signed_transaction is None:
            return Notification(payload.notificationUUID, None)
        key = self._decode_key(signed_transaction, InvalidNotificationError)
        return Notification(payload.notificationUUID, key)

    def resolve_purchase_token(self, purchase_token: str) -> SubscriptionKey:
        return self._decode_key(purchase_token, InvalidPurchaseError)

    def fetch_subscription(self, key: SubscriptionKey) -> SubscriptionState:
        item = self._fetch_last_transaction(key)
        transaction = self._verify(
            SignedDataVerifier.verify_and_decode_signed_transaction,
            item.signedTransactionInfo or "",
            StoreUnavailableError,
        )
        renewal = self._verify(
            SignedDataVerifier.verify_and_decode_renewal_info,
            item.signedRenewalInfo or "",
            StoreUnavailableError,
        )
        plan = self._plans_by_product_id.get(transaction.productId or "")
        if plan is None:
            raise InvalidPurchaseError(f"productId {transaction.productId} is not a plan")
        if item.status == Status.BILLING_GRACE_PERIOD:
            period_end_ms = renewal.gracePeriodExpiresDate
        elif item.status == Status.REVOKED:
            period_end_ms = transaction.revocationDate or transaction.expiresDate
        else:
            period_end_ms = transaction.expiresDate
        if item.status is None or period_end_ms is None:
            raise StoreUnavailableError(f"App Store status {item.rawStatus} cannot be mapped")
        return SubscriptionState(
            key=key,
            status=ENTITLEMENT_STATUSES[item.status],
            plan=plan,
            current_period_end=datetime.fromtimestamp(period_end_ms / 1000, UTC),
            auto_renews=renewal.autoRenewStatus == AutoRenewStatus.ON,
            account_token=parse_account_token(transaction.appAccountToken),
        )

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """The App Store needs no acknowledgement from a server."""

    def _fetch_last_transaction(self, key: SubscriptionKey) -> LastTransactionsItem:
        client = self._clients[Environment.SANDBOX if key.is_sandbox else Environment.PRODUCTION]
        try:
            response = client.get_all_subscription_statuses(key.subscription_ref)
        except APIException as error:
            is_unknown = error.api_error in UNKNOWN_PURCHASE_ERRORS
            raise (InvalidPurchaseError if is_unknown else StoreUnavailableError)(
                f"App Store answered {error.http_status_code}, errorCode {error.raw_api_error}"
            ) from None
        except requests.RequestException as error:
            raise StoreUnavailableError(f"App Store: {type(error).__name__}") from None
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == key.subscription_ref:
                    return item
        raise InvalidPurchaseError("the transaction is not an auto-renewable subscription")

    def _decode_key(self, signed_transaction: str, error_type: type[StoreError]) -> SubscriptionKey:
        transaction = self._verify(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction, error_type
        )
        if transaction.originalTransactionId is None:
            raise error_type("the signed transaction has no originalTransactionId")
        is_sandbox = transaction.environment == Environment.SANDBOX
        return SubscriptionKey(StoreName.APPLE, transaction.originalTransactionId, is_sandbox)

    def _verify(
        self,
        decode: Callable[[SignedDataVerifier, str], PayloadT],
        signed_data: str,
        error_type: type[StoreError],
    ) -> PayloadT:
        """Try each environment's verifier, since unverified data must not choose one."""
        failures = []
        for environment, verifier in self._verifiers.items():
            try:
                return decode(verifier, signed_data)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's revocation check failed") from None
                failures.append(f"{environment.value}: {error.status.name}")
        raise error_type(f"App Store verification failed ({', '.join(failures)})")
